import type { Fittings, VehicleState } from "@vanwarden/contract";
import { useCopy } from "@/composition/use-copy";
import { FactLine, GroupHeading, Panel, TitledPanel } from "@/design-system";
import { inline } from "@/i18n/formats";
import { SensorTiles } from "../dashboard/sensor-tiles";
import { describeValve } from "../gas/gas-view";
import { ZoneLine } from "../zones/zone-line";

export function EventSnapshot({
  snapshot,
  fittings,
}: {
  snapshot: VehicleState;
  fittings: Fittings;
}) {
  const copy = useCopy();
  const { t, formats } = copy;
  const onOrOff = (isOn: boolean) => t(isOn ? "common.on" : "common.off");

  return (
    <>
      <GroupHeading title={t("sensors.title")} />
      <SensorTiles reading={snapshot} hasOutsideTemp={fittings.hasOutsideTemp} />
      <Panel>
        <FactLine label={t("sensors.mode")} value={t(`modes.names.${snapshot.armMode}`)} />
        <FactLine label={t("status.alarm")} value={onOrOff(snapshot.alarm)} />
        <FactLine label={t("status.panic")} value={onOrOff(snapshot.panic)} />
        <FactLine label={t("sensors.ignition")} value={onOrOff(snapshot.ignition)} />
        {fittings.heaterType !== "none" && (
          <FactLine label={t("heater.title")} value={onOrOff(snapshot.heaterOn)} />
        )}
        {fittings.hasGasSensor && (
          <FactLine label={t("gas.title")} value={inline(formats.ppm(snapshot.gasPpm))} />
        )}
        {snapshot.gasValveOpen !== null && (
          <FactLine label={t("gas.valve")} value={describeValve(copy, snapshot.gasValveOpen)} />
        )}
        <FactLine label={t("sensors.gsm")} value={`${snapshot.gsmLevel}/5`} />
        <FactLine label={t("sensors.gps")} value={formats.number(snapshot.gpsSats)} />
      </Panel>
      {snapshot.zones.length > 0 && (
        <TitledPanel title={t("zones.title")}>
          {snapshot.zones.map((zone) => (
            <ZoneLine key={zone.id} zone={zone} />
          ))}
        </TitledPanel>
      )}
    </>
  );
}
