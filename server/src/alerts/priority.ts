import { categoryOfCode, eventTypeOf, isUrgent, MINUTE_MS } from "@vanwarden/contract";

/** The outbox stores these numbers. From `routine` on, a push waits until no more urgent one is due. */
export const PRIORITY = { alarm: 0, warning: 1, lateAlarm: 2, routine: 3, lateOther: 4 } as const;
export type Priority = (typeof PRIORITY)[keyof typeof PRIORITY];

/**
 * Each account's pushes are numbered, and the lowest turn goes next. A repeat, a retry or a lower
 * priority starts steps of this many turns later: behind everyone's new alarms, but not behind all
 * of one account's flood.
 */
export const TURNS_PER_STEP = 20;

export const LATE_AFTER_MS = 3 * MINUTE_MS;

/** Undated backlog, which has no time, may be of any age. */
export function isLate(occurredAt: string | null, now: number): boolean {
  return occurredAt === null || now - Date.parse(occurredAt) > LATE_AFTER_MS;
}

export function priorityOf(code: number, late: boolean): Priority {
  const urgent = isUrgent(categoryOfCode(code));
  if (urgent && !eventTypeOf(code)?.calm) return late ? PRIORITY.lateAlarm : PRIORITY.alarm;
  if (late) return PRIORITY.lateOther;
  return urgent ? PRIORITY.warning : PRIORITY.routine;
}
