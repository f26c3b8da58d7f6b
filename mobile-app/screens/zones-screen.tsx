import { ZoneGroups } from "@/components/zones/zone-groups";
import { useCopy } from "@/i18n/use-copy";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

export function ZonesScreen({ route }: RouteProps<"Zones">) {
  const { t } = useCopy();
  return (
    <VehicleScreen vehicleId={route.params.vehicleId} title={t("zones.additional")}>
      {(vehicle) => <ZoneGroups vehicle={vehicle} />}
    </VehicleScreen>
  );
}
