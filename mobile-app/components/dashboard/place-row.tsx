import {
  AppText,
  ICON_SIZE,
  Icon,
  Row,
  SPACING,
  Stripes,
  Tappable,
  useColors,
} from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import type { VehicleStatus } from "@/domain/vehicle-status";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { positionLook } from "../map/position-view";

type Props = { vehicle: KnownVehicle; status: VehicleStatus; onPress(): void };

/** The place, with the speed while the vehicle moves, or the position's age once it is old. */
export function PlaceRow({ vehicle, status, onPress }: Props) {
  const { pins, muted } = useColors();
  const look = positionLook(useCopy(), vehicle, status, pins);
  if (!look) return null;

  return (
    <Tappable
      aria-label={joinParts(look.time, look.place, look.stale ? look.age : look.speed)}
      onPress={onPress}
      style={{ justifyContent: "center" }}
    >
      {look.stale && <Stripes />}
      <Row gap="sm" style={{ paddingHorizontal: SPACING.lg }}>
        <Icon name="map-marker" size={ICON_SIZE.small} color={muted} />
        <AppText variant="control" grow numberOfLines={1}>
          {look.place}
        </AppText>
        <AppText variant="mono" muted>
          {look.stale ? look.age : look.speed}
        </AppText>
        <Icon name="chevron-right" color={muted} />
      </Row>
    </Tappable>
  );
}
