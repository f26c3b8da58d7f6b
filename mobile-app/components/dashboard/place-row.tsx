import { StatusRow, useColors } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import type { VehicleStatus } from "@/domain/vehicle-status";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { positionLook } from "../map/position-view";

type Props = { vehicle: KnownVehicle; status: VehicleStatus; onPress(): void };

/** The place, with the speed while the vehicle moves, or the position's age once it is old. */
export function PlaceRow({ vehicle, status, onPress }: Props) {
  const { pins } = useColors();
  const look = positionLook(useCopy(), vehicle, status, pins);
  if (!look) return null;

  const aside = look.stale ? look.age : (look.speed ?? "");
  return (
    <StatusRow
      icon="map-marker"
      label={look.place}
      aside={aside}
      spokenLabel={joinParts(look.time, look.place, aside)}
      stale={look.stale}
      onPress={onPress}
    />
  );
}
