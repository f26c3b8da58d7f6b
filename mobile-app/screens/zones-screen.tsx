import { UnitOfflineNotice } from "@/components/status/unit-offline-notice";
import { ZoneGroups } from "@/components/zones/zone-groups";
import { useVehicle } from "@/composition/use-fleet";
import { EmptyState, PageScroll } from "@/design-system";
import { offersAdditionalZones } from "@/domain/abilities";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { useCommandSender } from "./hooks/use-command-sender";
import { useVehicleStatus } from "./hooks/use-vehicle-status";
import { LatestCommand } from "./parts/latest-command";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

function Zones({ vehicle }: { vehicle: KnownVehicle }) {
  const status = useVehicleStatus(vehicle);
  const { send, underWay, blocked, refusal } = useCommandSender(vehicle);
  return (
    <>
      <PageScroll>
        <UnitOfflineNotice status={status} />
        <ZoneGroups
          zones={vehicle.state?.zones ?? []}
          offersAdditional={offersAdditionalZones(vehicle)}
          stale={status.staleness !== null}
          disabled={blocked}
          busyZoneId={underWay?.params.zoneId}
          onToggle={({ id, guarded }) => send(guarded ? "zone_off" : "zone_on", { zoneId: id })}
        />
      </PageScroll>
      <LatestCommand vehicle={vehicle} refusal={refusal} />
    </>
  );
}

export function ZonesScreen({ route }: RouteProps<"Zones">) {
  const { t } = useCopy();
  const { vehicleId } = route.params;
  const known = useVehicle(vehicleId);
  const title = t(known && !offersAdditionalZones(known) ? "zones.title" : "zones.additional");
  return (
    <VehicleScreen vehicleId={vehicleId} title={title}>
      {(vehicle) =>
        vehicle.capabilities.hasZones ? (
          <Zones vehicle={vehicle} />
        ) : (
          <EmptyState icon="vector-square" title={t("tracker.noZones")} />
        )
      }
    </VehicleScreen>
  );
}
