import { additionalZonesOf, type Zone, zoneName } from "@vanwarden/contract";
import { AppText, Panel, TitledPanel, Toggle } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { ZoneRow } from "./zone-row";

type Props = {
  zones: Zone[];
  offersAdditional: boolean;
  stale: boolean;
  disabled: boolean;
  busyZoneId?: string;
  onToggle(zone: Zone): void;
};

export function ZoneGroups(props: Props) {
  const { zones, offersAdditional, stale, disabled, busyZoneId, onToggle } = props;
  const copy = useCopy();
  const { t } = copy;
  const additional = additionalZonesOf(zones);
  const openings = zones.filter((zone) => !additional.includes(zone));

  return (
    <>
      {offersAdditional && (
        <Panel stale={stale}>
          {additional.map((zone) => (
            <ZoneRow key={zone.id} zone={zone} stale={stale}>
              <Toggle
                label={t("zones.guard", { zone: zoneName(zone, copy.language) })}
                isOn={zone.guarded}
                busy={busyZoneId === zone.id}
                disabled={disabled}
                onPress={() => onToggle(zone)}
              />
            </ZoneRow>
          ))}
          <AppText variant="small" muted>
            {t(additional.length > 0 ? "zones.guardHint" : "zones.none")}
          </AppText>
        </Panel>
      )}
      {openings.length > 0 && (
        <TitledPanel title={t("zones.openings")}>
          {openings.map((zone) => (
            <ZoneRow key={zone.id} zone={zone} stale={stale} />
          ))}
        </TitledPanel>
      )}
    </>
  );
}
