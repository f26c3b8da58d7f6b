import { GasControls } from "@/components/gas/gas-controls";
import { VehicleScreen } from "@/components/shell/vehicle-screen";
import { useCopy } from "@/composition/use-copy";
import { EmptyState } from "@/design-system";
import type { RouteProps } from "./routes";

export function GasScreen({ route }: RouteProps<"Gas">) {
  const { t } = useCopy();
  return (
    <VehicleScreen vehicleId={route.params.vehicleId} title={t("gas.title")}>
      {(vehicle) =>
        vehicle.hasGasSensor ? (
          <GasControls vehicle={vehicle} />
        ) : (
          <EmptyState icon="propane-tank" title={t("gas.none")} />
        )
      }
    </VehicleScreen>
  );
}
