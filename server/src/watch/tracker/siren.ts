import { MINUTE_MS, SECOND_MS } from "@vanwarden/contract";
import { dropOrder, placeOrder } from "./orders";
import type { TrackerStep } from "./tracker-step";

const ALARM_HOLD_S = 30;
export const PANIC_HOLD_S = 180;
// Any later, it would only startle whoever is there by then.
const SOUNDS_WITHIN_MS = 2 * MINUTE_MS;

export function soundSiren(step: TrackerStep, alarmMs: number): void {
  const { config, reading, tracker, now } = step;
  const expiresMs = alarmMs + SOUNDS_WITHIN_MS;
  // During Panic, the shorter hold time would cut it off.
  if (!config.outputs.includes("siren") || reading.panic || now > expiresMs) return;
  placeOrder(step, { change: { output: "siren", on: true, holdS: ALARM_HOLD_S }, expiresMs });
  tracker.sirenMayBeOn = true;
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
  if (!tracker.sirenMayBeOn || reading.panic) return;
  placeOrder(step, { change: { output: "siren", on: false } });
  tracker.sirenMayBeOn = false;
}

/** The siren has been switched for Panic, or its hold time has run out. */
export function setPanic({ reading, tracker, now }: TrackerStep, isOn: boolean): void {
  if (isOn) dropOrder(tracker, "siren");
  reading.panic = isOn;
  tracker.panicEndsMs = isOn ? now + PANIC_HOLD_S * SECOND_MS : undefined;
}

export function endPanicOnTime(step: TrackerStep): void {
  const { panicEndsMs } = step.tracker;
  if (panicEndsMs === undefined || panicEndsMs > step.now) return;
  setPanic(step, false);
  step.raise([{ code: 702 }], { atMs: panicEndsMs });
}
