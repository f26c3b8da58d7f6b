import { DAY_MS, HOUR_MS, type TimeRange } from "@vanwarden/contract";
import { momentsOfLocalTime, toLocalTime } from "./local-time";

/** Whole days in the phone's time zone, both included. Any time of day stands for its day. */
export type DayRange = { first: number; last: number };

/** By the calendar, not by 24 hours: the day that the clocks change has 23 or 25. */
export function startOfDay(at: number, daysLater = 0): number {
  const midnight = (Math.floor(toLocalTime(at) / DAY_MS) + daysLater) * DAY_MS;
  // Where the clocks skip midnight, that day starts at one.
  return Math.min(...[midnight, midnight + HOUR_MS].flatMap(momentsOfLocalTime));
}

export function yearOf(at: number): number {
  return new Date(toLocalTime(at)).getUTCFullYear();
}

export function toTimeRange(days: DayRange | null): TimeRange {
  if (!days) return {};
  return {
    from: new Date(startOfDay(days.first)).toISOString(),
    to: new Date(startOfDay(days.last, 1)).toISOString(),
  };
}
