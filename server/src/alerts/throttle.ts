import { categoryOfCode, MINUTE_MS } from "@vanwarden/contract";

export const NEVER_THROTTLED = ["gas", "emergency"];
export const THROTTLE_SPAN_MS = MINUTE_MS;
const PUSHES_PER_CODE = 3;

export type TimedEvent = { code: number; occurredMs: number; isLate: boolean };

/** `pushed` holds the vehicle's events that this person got within the span. Much older ones don't count. */
export function isThrottled(event: TimedEvent, pushed: TimedEvent[], now: number): boolean {
  const { code, occurredMs, isLate } = event;
  if (NEVER_THROTTLED.includes(categoryOfCode(code))) return false;

  // A late event yields to those of up to twice its age, so a long backlog makes only a few pushes.
  const sinceMs = occurredMs - Math.max(THROTTLE_SPAN_MS, isLate ? now - occurredMs : 0);
  const alike = pushed.filter(
    (other) => other.code === code && other.isLate === isLate && other.occurredMs > sinceMs,
  );
  return alike.length >= PUSHES_PER_CODE;
}
