import { MINUTE_MS, toInstant, voltageScale } from "@vanwarden/contract";
import { dropOrder, placeOrder } from "./orders";
import type { TrackerStep } from "./tracker-step";

export const HEATER_CODES = { started: 501, stopped: 502, over: 503, low: 523, gas: 531 } as const;

const OFF = { output: "heater", on: false } as const;

export function heaterEndsMs({ reading }: TrackerStep): number | undefined {
  return reading.heaterEndsAt ? Date.parse(reading.heaterEndsAt) : undefined;
}

/** The tracker has said that its heater output was in this state at `atMs`. */
export function setHeater(step: TrackerStep, isOn: boolean, atMs: number, minutes?: number): void {
  const { reading, tracker } = step;
  reading.heaterOn = isOn;
  reading.heaterEndsAt = minutes ? toInstant(atMs + minutes * MINUTE_MS) : null;
  tracker.readMs = { ...tracker.readMs, heaterOn: atMs };
  dropOrder(tracker, "heater");
}

/** Records show what no reply does: a restart, a command by SMS, or a switch whose reply was lost. */
export function followHeaterOutput(step: TrackerStep, isOn: boolean, atMs: number): void {
  const { reading, tracker } = step;
  const order = tracker.orders.heater;
  if (atMs < (tracker.readMs.heaterOn ?? 0) || (isOn && order)) return;
  tracker.readMs = { ...tracker.readMs, heaterOn: atMs };
  if (isOn === reading.heaterOn) return;

  const isOver = atMs >= Number(heaterEndsMs(step)) - MINUTE_MS;
  const code = order?.cause ?? (isOver ? HEATER_CODES.over : HEATER_CODES.stopped);
  setHeater(step, isOn, atMs);
  if (!isOn) step.raise([{ code, source: "unit" }], { atMs });
}

/** The hold time should have ended it. It is switched off as well, in case the timer was lost. */
export function endHeaterOnTime(step: TrackerStep): void {
  const atMs = heaterEndsMs(step);
  if (atMs === undefined || atMs > step.now) return;
  setHeater(step, false, atMs);
  placeOrder(step, { change: OFF });
  step.raise([{ code: HEATER_CODES.over }], { atMs });
}

/** The heater shows as on until the tracker confirms that it is off. */
export function superviseHeater(step: TrackerStep): void {
  const { heaterOn, gasAlarm, batteryV } = step.reading;
  if (!heaterOn || step.tracker.orders.heater) return;
  const isLow = batteryV !== null && batteryV < step.config.heaterCutoffV * voltageScale(batteryV);
  if (gasAlarm || isLow)
    placeOrder(step, { change: OFF, cause: gasAlarm ? HEATER_CODES.gas : HEATER_CODES.low });
}
