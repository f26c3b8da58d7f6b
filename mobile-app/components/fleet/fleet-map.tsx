import { useConnection } from "@/composition/connection";
import { useNow } from "@/composition/use-clock";
import { useCopy } from "@/composition/use-copy";
import { useFleetSnapshot } from "@/composition/use-fleet";
import { Column, GAP, ICON, Pictogram, Row, useInks, Words } from "@/design-system";
import { dotted } from "@/i18n/phrases";
import { MapPanel } from "../map/map-panel";
import { doubtAbout, positionOf } from "./vehicle-view";

// Hundreds of pins are redrawn at this pace, not on every update.
const REDRAW_EVERY_MS = 2000;

export function FleetMap({ ids, onOpen }: { ids: string[]; onOpen(id: string): void }) {
  const { t } = useCopy();
  const inks = useInks().pins;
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
    const kind = state.alarm ? "alarm" : doubtAbout(state, now, phoneIsLive) ? "stale" : mode;
    return {
      id,
      ...position,
      label: dotted(name, kinds[kind]),
      color: inks[kind],
      urgent: state.alarm,
    };
  });

  return (
    <Column grow style={{ paddingBottom: GAP.near }}>
      <MapPanel pins={pins} onPinPress={onOpen} />
      <Row wrap style={{ rowGap: GAP.hair }}>
        {(["alarm", "armed", "disarmed", "stale"] as const).map((kind) => (
          <Row key={kind} gap="hair">
            <Pictogram name="map-marker" size={ICON.small} color={inks[kind]} />
            <Words as="small">{kinds[kind]}</Words>
          </Row>
        ))}
        {pins.length < ids.length && (
          <Words as="small" muted>
            {t("fleet.unplaced", { n: ids.length - pins.length })}
          </Words>
        )}
      </Row>
    </Column>
  );
}
