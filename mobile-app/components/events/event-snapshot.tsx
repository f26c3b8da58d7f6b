import type { Fittings, VehicleState } from "@vanwarden/contract";
import { DetailRow, GroupHeading, Panel, TitledPanel } from "@/design-system";
import { withUnit } from "@/i18n/formats";
import { useCopy } from "@/i18n/use-copy";
import { describeValve } from "../gas/gas-view";
import { SensorTiles } from "../status/sensor-tiles";
import { ZoneRow } from "../zones/zone-row";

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
        <DetailRow label={t("sensors.mode")} value={t(`modes.names.${snapshot.armMode}`)} />
        <DetailRow label={t("status.alarm")} value={onOrOff(snapshot.alarm)} />
        <DetailRow label={t("status.panic")} value={onOrOff(snapshot.panic)} />
        <DetailRow label={t("sensors.ignition")} value={onOrOff(snapshot.ignition)} />
        {fittings.heaterType !== "none" && (
          <DetailRow label={t("heater.title")} value={onOrOff(snapshot.heaterOn)} />
        )}
        {fittings.hasGasSensor && (
          <DetailRow label={t("gas.title")} value={withUnit(formats.ppm(snapshot.gasPpm))} />
        )}
        {snapshot.gasValveOpen !== null && (
          <DetailRow label={t("gas.valve")} value={describeValve(copy, snapshot.gasValveOpen)} />
        )}
        <DetailRow label={t("sensors.gsm")} value={`${snapshot.gsmLevel}/5`} />
        <DetailRow label={t("sensors.gps")} value={formats.number(snapshot.gpsSats)} />
      </Panel>
      {snapshot.zones.length > 0 && (
        <TitledPanel title={t("zones.title")}>
          {snapshot.zones.map((zone) => (
            <ZoneRow key={zone.id} zone={zone} />
          ))}
        </TitledPanel>
      )}
    </>
  );
}
