import { SIZE, useColors } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import type { VehicleStatus } from "@/domain/vehicle-status";
import { useCopy } from "@/i18n/use-copy";
import { MapPanel } from "../map/map-panel";
import { positionLook } from "../map/position-view";

type Props = { vehicle: KnownVehicle; status: VehicleStatus };

/** Takes the plan's place on a vehicle without zones: where it stands is what there is to see. */
export function PositionPreview({ vehicle, status }: Props) {
  const look = positionLook(useCopy(), vehicle, status, useColors().pins);
  return (
    <MapPanel
      square
      height={SIZE.previewMap}
      pins={look ? [look.pin] : []}
      follow={look?.position}
    />
  );
}
