import type { RouteAnswer, TripSummary } from "@vanwarden/contract";
import { positionOf } from "@/domain/vehicle-status";
import type { Copy } from "@/i18n/copy";
import { withUnit } from "@/i18n/formats";
import { describeMoment } from "@/i18n/phrases";

export function missingPlace({ t }: Copy, { positionsErased }: TripSummary): string {
  return t(positionsErased ? "erased.place" : "trips.unknownPlace");
}

export function tripTitle(copy: Copy, trip: TripSummary): string {
  const { startPlace, endPlace, positionsErased } = trip;
  if (positionsErased && !startPlace && !endPlace) return copy.t("erased.positions");
  return [startPlace, endPlace].map((place) => place?.town ?? missingPlace(copy, trip)).join(" → ");
}

export function tripTimes(copy: Copy, { startAt, endAt }: TripSummary): string {
  return `${copy.formats.time(startAt)} – ${describeMoment(copy, endAt, Date.parse(startAt))}`;
}

export function tripDurationMs({ startAt, endAt }: TripSummary): number {
  return Date.parse(endAt) - Date.parse(startAt);
}

export function describePastPosition({ t, formats }: Copy, found: RouteAnswer<"readPastPosition">) {
  const kind = found.status === "driving" && found.carried ? "carried" : found.status;
  const position = positionOf(found);
  const coordinates = position ? formats.coordinates(position) : "";
  const place = found.place ? formats.address(found.place) : coordinates;
  const [min, max] = [
    formats.kmh(found.minuteKmh?.min ?? null),
    formats.kmh(found.minuteKmh?.max ?? null),
  ];
  const details = {
    unknown: t("lookup.unknownDetail"),
    carried: t("trips.carriedDetail"),
    driving: null,
    parked: null,
  };
  return {
    place,
    headline: found.erased
      ? t("erased.position")
      : t(`lookup.${kind}`, { place, speed: withUnit(formats.kmh(found.kmh)) }),
    detail: found.erased ? t("erased.moment") : details[kind],
    speedRange:
      min.value === max.value ? null : t("lookup.range", { min: min.value, max: withUnit(max) }),
  };
}
