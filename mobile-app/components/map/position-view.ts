import { OFFLINE_AFTER_MS } from "@vanwarden/contract";
import type { KnownVehicle } from "@/domain/fleet";
import { isDriving, positionOf, type VehicleStatus } from "@/domain/vehicle-status";
import type { Copy } from "@/i18n/copy";
import { withUnit } from "@/i18n/formats";
import { describeAge, describeMoment, joinParts } from "@/i18n/phrases";

type PinColors = Record<"alarm" | "stale" | "vehicle", string>;

/** A vehicle's last position as a pin and in words. Null when it has none. */
export function positionLook(
  copy: Copy,
  { id, name }: Pick<KnownVehicle, "id" | "name">,
  { state, staleness, now }: VehicleStatus,
  colors: PinColors,
) {
  const { t, formats } = copy;
  const position = state && positionOf(state);
  if (!position || state.fixAt === null) return null;

  const { fixAt, accuracyM } = state;
  // A unit can be online for hours without a fix.
  const stale = staleness !== null || now - Date.parse(fixAt) > OFFLINE_AFTER_MS;
  const color = colors[state.alarm ? "alarm" : stale ? "stale" : "vehicle"];
  return {
    position,
    stale,
    pin: { id, label: name, color, accuracyM: accuracyM ?? 0, ...position },
    title: t("map.from", { time: describeMoment(copy, fixAt, now) }),
    detail: joinParts(
      describeAge(copy, fixAt, now),
      accuracyM !== null && t("map.accuracy", { metres: withUnit(formats.metres(accuracyM)) }),
      !stale && isDriving(state, now) && withUnit(formats.kmh(state.kmh)),
    ),
  };
}
