import { tzOffset } from "@date-fns/tz";
import { DAY_MS, MINUTE_MS, type NewHeaterTimer } from "@vanwarden/contract";

type Schedule = Omit<NewHeaterTimer, "minutes">;

/** Days are counted from 1 January 1970, a Thursday. */
const weekdayOf = (day: number) => ((day + 3) % 7) + 1;

/** The first start after `afterMs`. Each day has at most one, whatever the clocks do on it. */
export function nextStart({ time, weekdays, timeZone, until }: Schedule, afterMs: number) {
  const offsetAt = (ms: number) => tzOffset(timeZone, new Date(ms)) * MINUTE_MS;
  const sinceMidnightMs = Date.parse(`1970-01-01T${time}Z`);

  function startOn(day: number): number {
    const local = day * DAY_MS + sinceMidnightMs;
    const isRight = (ms: number) => ms + offsetAt(ms) === local;
    const byOldClock = local - offsetAt(local - DAY_MS);
    const byNewClock = local - offsetAt(local + DAY_MS);
    // In the doubled hour both are right, and in the skipped hour neither.
    return isRight(byNewClock) && !isRight(byOldClock) ? byNewClock : byOldClock;
  }

  const today = Math.floor((afterMs + offsetAt(afterMs)) / DAY_MS);
  // Where the clocks skip the hour before midnight, yesterday's start falls on today.
  for (let day = today - 1; day <= today + 7; day++) {
    const startMs = weekdays.includes(weekdayOf(day)) ? startOn(day) : 0;
    if (startMs > afterMs) return startMs <= Date.parse(until) ? startMs : null;
  }
  return null;
}
