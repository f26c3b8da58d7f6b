import type { Coordinates } from "@vanwarden/contract";
import { AppText, Column, GroupHeading, Panel, SIZE, useColors } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import type { VehicleStatus } from "@/domain/vehicle-status";
import { standsAt } from "@/domain/whereabouts";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { DirectionsButton } from "../map/directions-button";
import { MapPanel } from "../map/map-panel";
import { positionLook } from "../map/position-view";

type Props = {
  vehicle: KnownVehicle;
  status: VehicleStatus;
  /** Where the event happened. That has a map already, so the same spot gets no second one. */
  eventPosition: Coordinates | null;
  onDirections(to: Coordinates): void;
};

export function PresentPosition({ vehicle, status, eventPosition, onDirections }: Props) {
  const copy = useCopy();
  const look = positionLook(copy, vehicle, status, useColors().pins);
  const isElsewhere = !standsAt(vehicle, eventPosition);
  return (
    <Column gap="sm">
      <GroupHeading title={copy.t("alarms.whereNow")} />
      {isElsewhere && (
        <MapPanel height={SIZE.smallMap} pins={look ? [look.pin] : []} follow={look?.position} />
      )}
      {look && (
        <Panel stale={look.stale}>
          <Column gap="xs">
            <AppText variant="strong" selectable>
              {look.place}
            </AppText>
            <AppText variant="mono" muted>
              {joinParts(look.time, look.age, look.speed)}
            </AppText>
          </Column>
          {isElsewhere && (
            <DirectionsButton tone="quiet" onPress={() => onDirections(look.position)} />
          )}
        </Panel>
      )}
    </Column>
  );
}
