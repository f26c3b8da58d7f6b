import { useConnection } from "@/composition/connection";
import { useNow } from "@/composition/use-clock";
import { useFleetSnapshot } from "@/composition/use-fleet";
import { AppText, Column, ICON_SIZE, Icon, Row, SPACING, useColors } from "@/design-system";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { MapPanel } from "../map/map-panel";
import { positionOf, stalenessOf } from "../status/vehicle-view";

// Hundreds of pins are redrawn at this pace, not on every update.
const REDRAW_EVERY_MS = 2000;

export function FleetMap({ ids, onOpen }: { ids: string[]; onOpen(id: string): void }) {
  const { t } = useCopy();
  const pinColors = useColors().pins;
  const now = useNow(REDRAW_EVERY_MS);
  const phoneIsLive = useConnection() === "live";
  const vehicles = useFleetSnapshot();

  const kinds = {
    alarm: t("status.alarm"),
    armed: t("modes.names.armed"),
    disarmed: t("modes.names.disarmed"),
    stale: t(phoneIsLive ? "status.offline" : "status.unconfirmed"),
  };

  const pins = ids.flatMap((id) => {
    const { name, state } = vehicles[id] ?? {};
    const position = state && positionOf(state);
    if (!position) return [];
    const mode = state.armMode === "disarmed" ? "disarmed" : "armed";
    const kind = state.alarm ? "alarm" : stalenessOf(state, now, phoneIsLive) ? "stale" : mode;
    return {
      id,
      ...position,
      label: joinParts(name, kinds[kind]),
      color: pinColors[kind],
      urgent: state.alarm,
    };
  });

  return (
    <Column grow style={{ paddingBottom: SPACING.md }}>
      <MapPanel pins={pins} onPinPress={onOpen} />
      <Row wrap style={{ rowGap: SPACING.xs }}>
        {(["alarm", "armed", "disarmed", "stale"] as const).map((kind) => (
          <Row key={kind} gap="xs">
            <Icon name="map-marker" size={ICON_SIZE.small} color={pinColors[kind]} />
            <AppText variant="small">{kinds[kind]}</AppText>
          </Row>
        ))}
        {pins.length < ids.length && (
          <AppText variant="small" muted>
            {t("fleet.unplaced", { n: ids.length - pins.length })}
          </AppText>
        )}
      </Row>
    </Column>
  );
}
