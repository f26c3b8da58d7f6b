import type { TripSummary } from "@vanwarden/contract";
import type { Copy } from "@/i18n/copy";
import { describeMoment } from "@/i18n/phrases";

export function tripTitle({ t }: Copy, { startPlace, endPlace }: TripSummary): string {
  return [startPlace, endPlace].map((place) => place?.town ?? t("trips.unknownPlace")).join(" → ");
}

export function tripTimes(copy: Copy, { startAt, endAt }: TripSummary): string {
  return `${copy.formats.time(startAt)} – ${describeMoment(copy, endAt, Date.parse(startAt))}`;
}

export function tripDurationMs({ startAt, endAt }: TripSummary): number {
  return Date.parse(endAt) - Date.parse(startAt);
}
