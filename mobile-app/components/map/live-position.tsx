import type { Coordinates } from "@vanwarden/contract";
import { AppText, Column, Panel, Row, SPACING, useColors } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import type { VehicleStatus } from "@/domain/vehicle-status";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { DirectionsButton } from "./directions-button";
import { MapPanel } from "./map-panel";
import { positionLook } from "./position-view";

const SPREAD = { justifyContent: "space-between", rowGap: SPACING.xs } as const;

type Props = {
  vehicle: KnownVehicle;
  status: VehicleStatus;
  /** The trip under way. */
  track?: Coordinates[];
  onDirections(to: Coordinates): void;
};

export function LivePosition({ vehicle, status, track, onDirections }: Props) {
  const copy = useCopy();
  const { pins } = useColors();
  const look = positionLook(copy, vehicle, status, pins);

  return (
    <Column grow style={{ paddingBottom: SPACING.md }}>
      <MapPanel
        pins={look ? [look.pin] : []}
        follow={look?.position}
        track={track && { points: track, color: pins.vehicle }}
      />
      {look && (
        <Panel stale={look.stale}>
          <Column gap="xs">
            <Row wrap style={SPREAD}>
              <AppText variant="title">{look.place}</AppText>
              <AppText variant="title">{look.speed}</AppText>
            </Row>
            <Row wrap style={SPREAD}>
              <AppText variant="mono" muted>
                {look.time}
              </AppText>
              <AppText variant="mono" muted selectable>
                {copy.formats.coordinates(look.position)}
              </AppText>
            </Row>
            <AppText variant="mono" muted>
              {joinParts(look.age, look.accuracy)}
            </AppText>
          </Column>
          <DirectionsButton onPress={() => onDirections(look.position)} />
        </Panel>
      )}
    </Column>
  );
}
