import { GUARD_LIMITS, type ReportedEvent, WATCH_CODES } from "@vanwarden/contract";
import type { WatchState } from "./watch-state";

/** The unit has been heard, so its time starts again. */
export function renewContact(watch: WatchState, now: number): void {
  const mode = watch.reading?.armMode ?? "disarmed";
  watch.memory.contactLost = false;
  watch.dueMs = mode === "disarmed" ? null : now + GUARD_LIMITS[mode].silenceMs;
}

export function judgeSilence(watch: WatchState, now: number): ReportedEvent[] {
  if (watch.dueMs === null || watch.dueMs > now) return [];
  watch.dueMs = null;
  watch.memory.contactLost = true;
  return [{ code: WATCH_CODES.contactLost }];
}
