import { DAY_MS, GUARD_LIMITS, type ReportedEvent, WATCH_CODES } from "@vanwarden/contract";
import { presentTemporaryMode } from "./temporary/mode-at";
import type { WatchState } from "./watch-state";

/** A time during which no server could listen. */
export type Outage = { fromMs: number; toMs: number };

export type Listening = { now: number; outage: Outage | null };

/** After an outage, every unit has at least this long to connect again. */
export const RECONNECT_MS = 30_000;

function silenceLimitOf({ reading, memory }: WatchState): number | null {
  const mode = reading?.armMode ?? "disarmed";
  return mode === "disarmed" || presentTemporaryMode(memory) ? null : GUARD_LIMITS[mode].silenceMs;
}

/** A unit that was on schedule gets its full time again. One that was already late keeps its silence. */
function excuseOutage({ memory }: WatchState, limitMs: number, outage: Outage | null) {
  if (!outage || outage.toMs <= memory.heardMs) return null;
  const silentMs = outage.fromMs - memory.heardMs;
  const wasOnSchedule = silentMs <= limitMs / 2;
  const leftMs = wasOnSchedule ? limitMs : Math.max(RECONNECT_MS, limitMs - silentMs);
  return { wasOnSchedule, dueMs: outage.toMs + leftMs };
}

/** The owner is told once for each silence that the fault is ours. */
function notWatched({ memory }: WatchState): ReportedEvent[] {
  return memory.excused ? [] : [{ code: WATCH_CODES.notWatched }];
}

export function restartSilence(watch: WatchState, now: number): void {
  const limitMs = silenceLimitOf(watch);
  watch.memory.excused = undefined;
  watch.dueMs = limitMs === null || watch.memory.contactLost ? null : now + limitMs;
}

/** The unit has been heard, so its time starts again. */
export function renewContact(watch: WatchState, { now, outage }: Listening): ReportedEvent[] {
  const { memory, dueMs } = watch;
  const lapsedInOutage = outage && dueMs !== null && dueMs > outage.fromMs && dueMs <= outage.toMs;
  const events = lapsedInOutage ? notWatched(watch) : [];
  memory.heardMs = now;
  restartSilence(watch, now);
  return events;
}

/** `isShared`: most other units fell silent at the same time. */
export function judgeSilence(
  watch: WatchState,
  isShared: boolean,
  { now, outage }: Listening,
): ReportedEvent[] {
  const { memory, dueMs } = watch;
  const limitMs = silenceLimitOf(watch);
  if (dueMs === null || limitMs === null) return [];

  function postpone(excused: "while_shared" | "until_due", untilMs: number, tells = true) {
    const events = tells ? notWatched(watch) : [];
    memory.excused = excused;
    watch.dueMs = untilMs;
    return events;
  }

  if (memory.excused === "while_shared" && !isShared) return postpone("until_due", now + limitMs);
  // Only a clock that has gone back leaves a deadline further off than the limit.
  if (memory.excused !== "while_shared") watch.dueMs = Math.min(dueMs, now + limitMs);
  if (dueMs > now) return [];
  const excuse = excuseOutage(watch, limitMs, outage);
  if (excuse && excuse.dueMs > now)
    return postpone("until_due", excuse.dueMs, excuse.wasOnSchedule);
  if (isShared) return postpone("while_shared", now + DAY_MS);

  watch.dueMs = null;
  memory.contactLost = true;
  return [{ code: WATCH_CODES.contactLost }];
}
