import { AppText, Column, ICON_SIZE, Icon, Row, SPACING, useColors } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import type { ChosenFrame } from "@/domain/ports/map-scene";
import { positionOf, stalenessOf } from "@/domain/vehicle-status";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { MapPanel } from "../map/map-panel";

type Props = {
  vehicles: KnownVehicle[];
  now: number;
  phoneIsLive: boolean;
  chosenFrame: ChosenFrame;
  onOpen(id: string): void;
};

export function FleetMap({ vehicles, now, phoneIsLive, chosenFrame, onOpen }: Props) {
  const { t } = useCopy();
  const pinColors = useColors().pins;

  const kinds = {
    alarm: t("status.alarm"),
    armed: t("modes.names.armed"),
    disarmed: t("modes.names.disarmed"),
    stale: t(phoneIsLive ? "status.offline" : "status.unconfirmed"),
  };

  const pins = vehicles.flatMap((vehicle) => {
    const { id, name, state } = vehicle;
    const position = state && positionOf(state);
    if (!position) return [];
    const mode = state.armMode === "disarmed" ? "disarmed" : "armed";
    const kind = state.alarm ? "alarm" : stalenessOf(vehicle, now, phoneIsLive) ? "stale" : mode;
    return {
      id,
      ...position,
      label: joinParts(
        name,
        kind === "disarmed" && state.positionOnly ? t("status.positionOnly") : kinds[kind],
      ),
      color: pinColors[kind],
      urgent: state.alarm,
    };
  });

  return (
    <Column grow style={{ paddingBottom: SPACING.md }}>
      <MapPanel pins={pins} chosenFrame={chosenFrame} onPinPress={onOpen} />
      <Row wrap style={{ rowGap: SPACING.xs }}>
        {(["alarm", "armed", "disarmed", "stale"] as const).map((kind) => (
          <Row key={kind} gap="xs">
            <Icon name="map-marker" size={ICON_SIZE.small} color={pinColors[kind]} />
            <AppText variant="small">{kinds[kind]}</AppText>
          </Row>
        ))}
        {pins.length < vehicles.length && (
          <AppText variant="small" muted>
            {t("fleet.unplaced", { n: vehicles.length - pins.length })}
          </AppText>
        )}
      </Row>
    </Column>
  );
}
