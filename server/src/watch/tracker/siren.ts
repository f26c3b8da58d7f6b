import { MINUTE_MS, SECOND_MS, TRACKER_CODES } from "@vanwarden/contract";
import { dropOrder, placeOrder, setHoldEnd } from "./orders";
import type { TrackerStep } from "./tracker-step";

const OFF = { output: "siren", on: false } as const;
const ALARM_HOLD_S = 30;
export const PANIC_HOLD_S = 180;
// Any later, it would only startle whoever is there by then.
const SOUNDS_WITHIN_MS = 2 * MINUTE_MS;
// The tracker's clock and ours may differ by this much.
const OVERDUE_AFTER_MS = 10 * SECOND_MS;

export function soundSiren(step: TrackerStep, alarmMs: number): void {
  const { config, reading, tracker, now } = step;
  const expiresMs = alarmMs + SOUNDS_WITHIN_MS;
  // During Panic, the shorter hold time would cut it off.
  if (!config.outputs.includes("siren") || reading.panic || now > expiresMs) return;
  placeOrder(step, { change: { output: "siren", on: true, holdS: ALARM_HOLD_S }, expiresMs });
  setHoldEnd(tracker, "siren", expiresMs + ALARM_HOLD_S * SECOND_MS);
}

/** Gas that is still there wakes the sleepers once, in any mode, however long ago it began. */
export function soundSirenForGas(step: TrackerStep): void {
  const { tracker, now } = step;
  const spans = tracker.spans.gas ?? [];
  const leak = spans.at(-1);
  if (!leak?.on || leak.alarmed || now - leak.toMs > SOUNDS_WITHIN_MS) return;
  tracker.spans = { ...tracker.spans, gas: spans.with(-1, { ...leak, alarmed: true }) };
  soundSiren(step, leak.toMs);
}

/** Panic has its own command to end it. */
export function silenceSiren(step: TrackerStep): void {
  const { tracker, reading } = step;
  if (!tracker.holdEndsMs?.siren || reading.panic) return;
  placeOrder(step, { change: OFF });
  setHoldEnd(tracker, "siren", undefined);
}

/** A restart of the tracker may lose a hold time, and a command by SMS may have none. */
export function followSirenOutput(step: TrackerStep, isOn: boolean, atMs: number): void {
  const { tracker } = step;
  const endsMs = tracker.holdEndsMs?.siren;
  if (endsMs === undefined) {
    if (isOn) setHoldEnd(tracker, "siren", atMs + PANIC_HOLD_S * SECOND_MS);
  } else if (atMs > endsMs + OVERDUE_AFTER_MS) {
    if (isOn) silenceSiren(step);
    else setHoldEnd(tracker, "siren", undefined);
  }
}

/** The siren has been switched for Panic, or its hold time has run out. */
export function setPanic({ reading, tracker, now }: TrackerStep, isOn: boolean): void {
  dropOrder(tracker, "siren");
  reading.panic = isOn;
  tracker.panicEndsMs = isOn ? now + PANIC_HOLD_S * SECOND_MS : undefined;
  setHoldEnd(tracker, "siren", tracker.panicEndsMs);
}

/** The hold time should have ended it. It is switched off as well, in case the timer was lost. */
export function endPanicOnTime(step: TrackerStep): void {
  const { panicEndsMs } = step.tracker;
  if (panicEndsMs === undefined || panicEndsMs > step.now) return;
  setPanic(step, false);
  placeOrder(step, { change: OFF });
  step.raise([{ code: TRACKER_CODES.panic.off }], { atMs: panicEndsMs });
}
