import type { VehicleState } from "@vanwarden/contract";
import { DetailRow, GroupHeading, Panel, TitledPanel } from "@/design-system";
import { type EquippedVehicle, sendsOnlyPositions } from "@/domain/abilities";
import { useCopy } from "@/i18n/use-copy";
import { SensorTiles } from "../status/sensor-tiles";
import { ZoneRow } from "../zones/zone-row";
import { snapshotRows } from "./snapshot-view";

type Props = { snapshot: VehicleState; vehicle: EquippedVehicle };

export function EventSnapshot({ snapshot, vehicle }: Props) {
  const copy = useCopy();
  const { t } = copy;

  return (
    <>
      {!sendsOnlyPositions(vehicle.capabilities) && <GroupHeading title={t("sensors.title")} />}
      <SensorTiles reading={snapshot} vehicle={vehicle} />
      <Panel>
        {snapshotRows(copy, snapshot, vehicle).map((row) => (
          <DetailRow key={row.label} {...row} />
        ))}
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
