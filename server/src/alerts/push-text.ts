import { DAY_MS, eventTitle, HOUR_MS, type Language, MINUTE_MS } from "@vanwarden/contract";

const LATE_AFTER_MS = 3 * MINUTE_MS;

function describeAge(ageMs: number, language: Language): string {
  const ago = new Intl.RelativeTimeFormat(language);
  if (ageMs < 2 * HOUR_MS) return ago.format(-Math.floor(ageMs / MINUTE_MS), "minute");
  if (ageMs < 2 * DAY_MS) return ago.format(-Math.floor(ageMs / HOUR_MS), "hour");
  return ago.format(-Math.floor(ageMs / DAY_MS), "day");
}

/** A late push says how late it is, or it would read as happening now. */
export function pushMessage(
  code: number,
  zoneLabel: string | null,
  ageMs: number,
  language: Language,
): string {
  const age = ageMs > LATE_AFTER_MS && describeAge(ageMs, language);
  return [eventTitle(code, language), zoneLabel, age].filter(Boolean).join(" · ");
}
