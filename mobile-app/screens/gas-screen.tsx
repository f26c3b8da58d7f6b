import { GasControls } from "@/components/gas/gas-controls";
import { EmptyState } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { VehicleScreen } from "./parts/vehicle-screen";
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
