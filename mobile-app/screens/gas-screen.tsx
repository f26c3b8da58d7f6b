import { GasControls } from "@/components/gas/gas-controls";
import { EmptyState } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { useCommandSender } from "./hooks/use-command-sender";
import { useVehicleStatus } from "./hooks/use-vehicle-status";
import { CallButton } from "./parts/call-button";
import { LatestCommand } from "./parts/latest-command";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

function Gas({ vehicle }: { vehicle: KnownVehicle }) {
  const status = useVehicleStatus(vehicle);
  const sender = useCommandSender(vehicle);
  return (
    <>
      <GasControls status={status} sender={sender} callButton={<CallButton vehicle={vehicle} />} />
      <LatestCommand vehicle={vehicle} refusal={sender.refusal} />
    </>
  );
}

export function GasScreen({ route }: RouteProps<"Gas">) {
  const { t } = useCopy();
  return (
    <VehicleScreen vehicleId={route.params.vehicleId} title={t("gas.title")}>
      {(vehicle) =>
        vehicle.hasGasSensor ? (
          <Gas vehicle={vehicle} />
        ) : (
          <EmptyState icon="propane-tank" title={t("gas.none")} />
        )
      }
    </VehicleScreen>
  );
}
