import { AppText, PageScroll, Panel, TitledPanel, Toggle } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { useCommandSender } from "@/screens/hooks/use-command-sender";
import { useStaleness } from "@/screens/hooks/use-staleness";
import { CommandNotice } from "../commands/command-notice";
import { UnitOfflineNotice } from "../status/unit-offline-notice";
import { ZoneRow } from "./zone-row";
import { zoneName } from "./zone-view";

export function ZoneGroups({ vehicle }: { vehicle: KnownVehicle }) {
  const copy = useCopy();
  const { t } = copy;
  const { send, underWay, blocked } = useCommandSender(vehicle);
  const stale = useStaleness(vehicle.state) !== null;
  const openings = vehicle.state?.zones.filter(({ kind }) => kind !== "additional") ?? [];

  return (
    <>
      <PageScroll>
        <UnitOfflineNotice state={vehicle.state} />
        <Panel stale={stale}>
          {vehicle.additionalZones.map((zone) => (
            <ZoneRow key={zone.id} zone={zone} stale={stale}>
              <Toggle
                label={t("zones.guard", { zone: zoneName(copy, zone) })}
                isOn={zone.guarded}
                busy={underWay?.params.zoneId === zone.id}
                disabled={blocked}
                onPress={() => send(zone.guarded ? "zone_off" : "zone_on", { zoneId: zone.id })}
              />
            </ZoneRow>
          ))}
          <AppText variant="small" muted>
            {t(vehicle.additionalZones.length > 0 ? "zones.guardHint" : "zones.none")}
          </AppText>
        </Panel>
        {openings.length > 0 && (
          <TitledPanel title={t("zones.openings")}>
            {openings.map((zone) => (
              <ZoneRow key={zone.id} zone={zone} stale={stale} />
            ))}
          </TitledPanel>
        )}
      </PageScroll>
      <CommandNotice vehicle={vehicle} />
    </>
  );
}
