import { OFFLINE_AFTER_MS } from "@vanwarden/contract";
import type { KnownVehicle } from "@/domain/fleet";
import { isInAlarm, positionOf, type VehicleStatus } from "@/domain/vehicle-status";
import { liveSpeed, placeOf } from "@/domain/whereabouts";
import type { Copy } from "@/i18n/copy";
import { withUnit } from "@/i18n/formats";
import { describeAge, describeMoment } from "@/i18n/phrases";

type PinColors = Record<"alarm" | "stale" | "vehicle", string>;

/** The coordinates stand in at sea, and while this phone can't ask for the place. */
export function describePlace(
  { formats }: Copy,
  vehicle: KnownVehicle,
  { staleness }: VehicleStatus,
) {
  const place = placeOf(vehicle);
  if (place) return formats.address(place);
  const position = vehicle.state && positionOf(vehicle.state);
  const isComing = place === undefined && staleness !== "unconfirmed";
  return position && !isComing ? formats.coordinates(position) : null;
}

/** A unit can be online for hours without a fix. */
export function isFixOld(fixAt: string, now: number): boolean {
  return now - Date.parse(fixAt) > OFFLINE_AFTER_MS;
}

export function describeSpeed({ formats }: Copy, status: VehicleStatus): string | null {
  const kmh = liveSpeed(status);
  return kmh === null ? null : withUnit(formats.kmh(kmh));
}

/** A vehicle's last position as a pin and in words. Null when it has none. */
export function positionLook(
  copy: Copy,
  vehicle: KnownVehicle,
  status: VehicleStatus,
  colors: PinColors,
) {
  const { t, formats } = copy;
  const { id, name } = vehicle;
  const { state, staleness, now } = status;
  const position = state && positionOf(state);
  if (!position || state.fixAt === null) return null;

  const { fixAt, accuracyM } = state;
  const stale = staleness !== null || isFixOld(fixAt, now);
  const color = colors[isInAlarm(vehicle) ? "alarm" : stale ? "stale" : "vehicle"];
  return {
    position,
    stale,
    pin: { id, label: name, color, accuracyM: accuracyM ?? 0, ...position },
    place: describePlace(copy, vehicle, status) ?? t("map.locating"),
    speed: describeSpeed(copy, status),
    age: describeAge(copy, fixAt, now),
    time: t("map.from", { time: describeMoment(copy, fixAt, now) }),
    accuracy:
      accuracyM !== null && t("map.accuracy", { metres: withUnit(formats.metres(accuracyM)) }),
  };
}
