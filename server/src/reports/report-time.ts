import { DAY_MS, MINUTE_MS, type Report } from "@vanwarden/contract";

const OLDEST_LIVE_MS = 2 * MINUTE_MS;
const OLDEST_BACKLOG_MS = 365 * DAY_MS;

/** Units' clocks go wrong, so a time that can't be right gives way to the time of arrival. */
export function timeOfReport({ at, backlog }: Report, arrivedMs: number) {
  const claimedMs = at ? Date.parse(at) : Number.NaN;
  const ageMs = arrivedMs - claimedMs;
  const trusted = ageMs >= 0 && ageMs <= (backlog ? OLDEST_BACKLOG_MS : OLDEST_LIVE_MS);
  return { atMs: trusted ? claimedMs : arrivedMs, trusted };
}
