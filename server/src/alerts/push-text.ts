import {
  describeDetail,
  type EventDetail,
  eventTitle,
  type Language,
  METRIC,
  type MeasurementSystem,
  type NamedZone,
  roundAge,
  zoneName,
} from "@vanwarden/contract";
import { isLate } from "./priority";

export const TEST_TITLE = "Vanwarden";
export const TEST_MESSAGE: Record<Language, string> = {
  en: "Test alert · An alarm sounds like this",
  de: "Testalarm · So klingt ein Alarm",
};

export type PushedEvent = {
  code: number;
  zone: NamedZone | null;
  detail?: EventDetail;
  occurredAt: string | null;
};

function describeAge(ageMs: number, language: Language): string {
  const { count, unit } = roundAge(ageMs);
  return new Intl.RelativeTimeFormat(language).format(-count, unit);
}

/** A late push says how late it is, or it would read as happening now. */
export function pushMessage(
  { code, zone, detail, occurredAt }: PushedEvent,
  now: number,
  language: Language,
  system: MeasurementSystem = METRIC,
) {
  return [
    eventTitle(code, language),
    zone && zoneName(zone, language),
    describeDetail({ code, detail }, language, system),
    occurredAt && isLate(occurredAt, now) && describeAge(now - Date.parse(occurredAt), language),
  ]
    .filter(Boolean)
    .join(" · ");
}
