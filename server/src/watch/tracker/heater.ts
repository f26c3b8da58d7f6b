import {
  HEATER_MINUTES,
  MINUTE_MS,
  TRACKER_CODES,
  toInstant,
  voltageScale,
} from "@vanwarden/contract";
import { dropOrder, placeOrder, setHoldEnd } from "./orders";
import type { TrackerStep } from "./tracker-step";

const CODES = TRACKER_CODES.heater;
const OFF = { output: "heater", on: false } as const;

export function heaterEndsMs({ reading }: TrackerStep): number | undefined {
  return reading.heaterEndsAt ? Date.parse(reading.heaterEndsAt) : undefined;
}

/** The tracker has said that at `atMs` its heater output was on, to end at `endsMs`, or else off. */
export function setHeater({ reading, tracker }: TrackerStep, atMs: number, endsMs?: number): void {
  reading.heaterOn = endsMs !== undefined;
  reading.heaterEndsAt = endsMs === undefined ? null : toInstant(endsMs);
  tracker.readMs = { ...tracker.readMs, heaterOn: atMs };
  setHoldEnd(tracker, "heater", undefined);
  dropOrder(tracker, "heater");
}

/** Records show what no reply does: a restart, a command by SMS, or a switch whose reply was lost. */
export function followHeaterOutput(step: TrackerStep, isOn: boolean, atMs: number): void {
  const { reading, tracker } = step;
  const order = tracker.orders.heater;
  if (atMs < (tracker.readMs.heaterOn ?? 0) || order?.change.on === !isOn) return;

  if (isOn === reading.heaterOn) {
    tracker.readMs = { ...tracker.readMs, heaterOn: atMs };
  } else if (isOn) {
    // One that we did not start may have no hold time at all.
    const holdEndsMs = tracker.holdEndsMs?.heater ?? atMs;
    setHeater(step, atMs, holdEndsMs > atMs ? holdEndsMs : atMs + HEATER_MINUTES.max * MINUTE_MS);
  } else {
    const isOver = atMs >= Number(heaterEndsMs(step)) - MINUTE_MS;
    const code = order?.cause ?? (isOver ? CODES.over : CODES.stopped);
    setHeater(step, atMs);
    step.raise([{ code, source: "unit" }], { atMs });
  }
}

/** The hold time should have ended it. It is switched off as well, in case the timer was lost. */
export function endHeaterOnTime(step: TrackerStep): void {
  const atMs = heaterEndsMs(step);
  if (atMs === undefined || atMs > step.now) return;
  setHeater(step, atMs);
  placeOrder(step, { change: OFF });
  step.raise([{ code: CODES.over }], { atMs });
}

function reasonToStop({ reading, tracker, config, now }: TrackerStep) {
  const { gasAlarm, batteryV } = reading;
  if (gasAlarm) return CODES.gas;
  if (batteryV !== null && batteryV < config.heaterCutoffV * voltageScale(batteryV))
    return CODES.low;
  const hasNoHoldTime = now > Number(tracker.orders.heater?.expiresMs);
  return hasNoHoldTime ? CODES.stopped : undefined;
}

/** The heater shows as on until the tracker confirms that it is off. */
export function superviseHeater(step: TrackerStep): void {
  const { reading, tracker, now } = step;
  const mayBeOn = reading.heaterOn || now < Number(tracker.holdEndsMs?.heater);
  if (!mayBeOn || tracker.orders.heater?.change.on === false) return;
  const cause = reasonToStop(step);
  if (cause) placeOrder(step, { change: OFF, cause: reading.heaterOn ? cause : undefined });
}
