import type { Coordinates } from "@vanwarden/contract";
import { AppText, Column, Panel, SPACING, useColors } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import type { VehicleStatus } from "@/domain/vehicle-status";
import { useCopy } from "@/i18n/use-copy";
import { DirectionsButton } from "./directions-button";
import { MapPanel } from "./map-panel";
import { positionLook } from "./position-view";

type Props = { vehicle: KnownVehicle; status: VehicleStatus; onDirections(to: Coordinates): void };

export function LivePosition({ vehicle, status, onDirections }: Props) {
  const copy = useCopy();
  const look = positionLook(copy, vehicle, status, useColors().pins);

  return (
    <Column grow style={{ paddingBottom: SPACING.md }}>
      <MapPanel pins={look ? [look.pin] : []} follow={look?.position} />
      {look && (
        <Panel stale={look.stale}>
          <Column gap="xs">
            <AppText variant="title">{look.title}</AppText>
            <AppText variant="mono" muted>
              {look.detail}
            </AppText>
            <AppText variant="mono" muted selectable>
              {copy.formats.coordinates(look.position)}
            </AppText>
          </Column>
          <DirectionsButton onPress={() => onDirections(look.position)} />
        </Panel>
      )}
    </Column>
  );
}
