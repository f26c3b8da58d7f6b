import { type CommandRequest, MINUTE_MS, SECOND_MS } from "@vanwarden/contract";
import type { OutputSwitch } from "./equipment";
import { heaterEndsMs, setHeater } from "./heater";
import { dropOrder, placeOrder, setHoldEnd } from "./orders";
import { PANIC_HOLD_S } from "./siren";
import type { Order } from "./tracker-memory";
import type { TrackerStep } from "./tracker-step";

const HOLD_SET_WITHIN_MS = MINUTE_MS;

/** What the tracker must confirm before the command is done. Null when the server alone does it. */
export function switchFor({ type, params }: CommandRequest): OutputSwitch | null {
  switch (type) {
    case "panic_on":
      return { output: "siren", on: true, holdS: PANIC_HOLD_S };
    case "panic_off":
      return { output: "siren", on: false };
    case "heater_start":
      return { output: "heater", on: true, holdS: Number(params.minutes) * 60 };
    case "heater_stop":
      return { output: "heater", on: false };
    default:
      return null;
  }
}

/** An output may be on from the moment that its switch is sent, even if no reply ever comes. */
export function noteSwitch({ tracker, now }: TrackerStep, change: OutputSwitch): void {
  if (change.on) setHoldEnd(tracker, change.output, now + change.holdS * SECOND_MS);
}

/** An output that was on already may have kept an old hold time, or have none. */
export function renewHold(step: TrackerStep, change: OutputSwitch): void {
  if (!step.tracker.orders[change.output])
    placeOrder(step, { change, expiresMs: step.now + HOLD_SET_WITHIN_MS });
}

export function confirmOrder(step: TrackerStep, { id, change, cause }: Order): void {
  if (step.tracker.orders[change.output]?.id !== id) return;
  dropOrder(step.tracker, change.output);
  if (change.output === "siren") noteSwitch(step, change);
  else setHeater(step, step.now, change.on ? heaterEndsMs(step) : undefined);
  if (cause) step.raise([{ code: cause }]);
}
