import { useCopy } from "@/composition/use-copy";
import { Panel, Scroller, TitledPanel, Toggle, Words } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { CommandStrip } from "../commands/command-strip";
import { useCommander } from "../commands/use-commander";
import { SilenceNotice } from "../fleet/silence-notice";
import { useDoubt } from "../fleet/use-doubt";
import { ZoneLine } from "./zone-line";
import { zoneName } from "./zone-view";

export function ZoneGroups({ vehicle }: { vehicle: KnownVehicle }) {
  const copy = useCopy();
  const { t } = copy;
  const { send, underWay, blocked } = useCommander(vehicle);
  const stale = useDoubt(vehicle.state) !== null;
  const openings = vehicle.state?.zones.filter(({ kind }) => kind !== "additional") ?? [];

  return (
    <>
      <Scroller>
        <SilenceNotice state={vehicle.state} />
        <Panel stale={stale}>
          {vehicle.additionalZones.map((zone) => (
            <ZoneLine key={zone.id} zone={zone} stale={stale}>
              <Toggle
                label={t("zones.guard", { zone: zoneName(copy, zone) })}
                isOn={zone.guarded}
                busy={underWay?.params.zoneId === zone.id}
                disabled={blocked}
                onPress={() => send(zone.guarded ? "zone_off" : "zone_on", { zoneId: zone.id })}
              />
            </ZoneLine>
          ))}
          <Words as="small" muted>
            {t(vehicle.additionalZones.length > 0 ? "zones.guardHint" : "zones.none")}
          </Words>
        </Panel>
        {openings.length > 0 && (
          <TitledPanel title={t("zones.openings")}>
            {openings.map((zone) => (
              <ZoneLine key={zone.id} zone={zone} stale={stale} />
            ))}
          </TitledPanel>
        )}
      </Scroller>
      <CommandStrip vehicle={vehicle} />
    </>
  );
}
