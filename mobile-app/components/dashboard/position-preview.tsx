import { View } from "react-native";
import {
  AppText,
  Column,
  Icon,
  Row,
  SIZE,
  SPACING,
  Stripes,
  Tappable,
  useColors,
} from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import type { VehicleStatus } from "@/domain/vehicle-status";
import { useCopy } from "@/i18n/use-copy";
import { MapPanel } from "../map/map-panel";
import { positionLook } from "../map/position-view";

type Props = { vehicle: KnownVehicle; status: VehicleStatus; onPress(): void };

/** Takes the plan's place on a vehicle without zones: where it stands is what there is to see. */
export function PositionPreview({ vehicle, status, onPress }: Props) {
  const { pins, muted } = useColors();
  const look = positionLook(useCopy(), vehicle, status, pins);

  return (
    <View>
      <MapPanel
        square
        height={SIZE.previewMap}
        pins={look ? [look.pin] : []}
        follow={look?.position}
      />
      {look && (
        <Tappable onPress={onPress}>
          {look.stale && <Stripes />}
          <Row style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}>
            <Column gap="xs" grow>
              <AppText variant="strong">{look.title}</AppText>
              <AppText variant="mono" muted>
                {look.detail}
              </AppText>
            </Column>
            <Icon name="chevron-right" color={muted} />
          </Row>
        </Tappable>
      )}
    </View>
  );
}
