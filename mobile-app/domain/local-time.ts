import { DAY_MS, MINUTE_MS } from "@vanwarden/contract";

// On Hermes, Date keeps the time zone that the app started in, and a motor home leaves it.
// A new Intl formatter asks the system, so all local time is worked out from one.

const CHECK_ZONE_EVERY_MS = 10_000;
// Clocks change only on the quarter hour.
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

function readPhoneClock() {
  const formatter = new Intl.DateTimeFormat("en-US", {
    year: "numeric",
    month: "numeric",
    day: "numeric",
    hour: "numeric",
    minute: "numeric",
    hourCycle: "h23",
  });
  return {
    formatter,
    zone: formatter.resolvedOptions().timeZone,
    offsets: new Map<number, number>(),
  };
}

// Intl crosses into native code, so its answers are kept for as long as the zone stays.
let clock: ReturnType<typeof readPhoneClock> | undefined;
let checkedAt = 0;

function phoneClock() {
  if (!clock || Math.abs(Date.now() - checkedAt) > CHECK_ZONE_EVERY_MS) {
    const latest = readPhoneClock();
    if (clock?.zone !== latest.zone) clock = latest;
    checkedAt = Date.now();
  }
  return clock;
}

export const phoneTimeZone = () => phoneClock().zone;

function offsetAt(at: number): number {
  const { offsets, formatter } = phoneClock();
  const quarter = Math.floor(at / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  let offset = offsets.get(quarter);
  if (offset === undefined) {
    const [month = 1, day, year = 0, ...time] = formatter.format(quarter).split(/\D+/).map(Number);
    offset = Date.UTC(year, month - 1, day, ...time) - quarter;
    offsets.set(quarter, offset);
  }
  return offset;
}

/** What the phone's clock shows at that moment, counted as if it were UTC. */
export function toLocalTime(at: number): number {
  return at + offsetAt(at);
}

/** Usually one moment. None in the hour that the clocks skip, and two in the hour that they repeat. */
export function momentsOfLocalTime(local: number): number[] {
  const offsets = new Set([offsetAt(local - DAY_MS), offsetAt(local + DAY_MS)]);
  return [...offsets].map((offset) => local - offset).filter((at) => toLocalTime(at) === local);
}
