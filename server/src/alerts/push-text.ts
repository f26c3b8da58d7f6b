import { eventTitle, type Language, MINUTE_MS, roundAge } from "@vanwarden/contract";

const LATE_AFTER_MS = 3 * MINUTE_MS;

/** A late push says how late it is, or it would read as happening now. */
export function pushMessage(
  code: number,
  zoneLabel: string | null,
  ageMs: number,
  language: Language,
): string {
  const { count, unit } = roundAge(ageMs);
  const age = ageMs > LATE_AFTER_MS && new Intl.RelativeTimeFormat(language).format(-count, unit);
  return [eventTitle(code, language), zoneLabel, age].filter(Boolean).join(" · ");
}
