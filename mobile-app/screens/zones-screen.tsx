import { VehicleScreen } from "@/components/shell/vehicle-screen";
import { ZoneGroups } from "@/components/zones/zone-groups";
import { useCopy } from "@/composition/use-copy";
import type { RouteProps } from "./routes";

export function ZonesScreen({ route }: RouteProps<"Zones">) {
  const { t } = useCopy();
  return (
    <VehicleScreen vehicleId={route.params.vehicleId} title={t("zones.additional")}>
      {(vehicle) => <ZoneGroups vehicle={vehicle} />}
    </VehicleScreen>
  );
}
