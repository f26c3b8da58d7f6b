import type { TimeRange } from "@vanwarden/contract";

/** Whole days in the phone's time zone, both included. Any time of day stands for its day. */
export type DayRange = { first: number; last: number };

/** By the calendar, not by 24 hours: the day that the clocks change has 23 or 25. */
export function startOfDay(at: number, daysLater = 0): number {
  const date = new Date(at);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + daysLater).getTime();
}

export function toTimeRange(days: DayRange | null): TimeRange {
  if (!days) return {};
  return {
    from: new Date(startOfDay(days.first)).toISOString(),
    to: new Date(startOfDay(days.last, 1)).toISOString(),
  };
}
