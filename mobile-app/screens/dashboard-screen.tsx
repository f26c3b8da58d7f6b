import { Dashboard } from "@/components/dashboard/dashboard";
import { SignalReadout } from "@/components/dashboard/signal-readout";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { OfVehicle } from "./routes";

export function DashboardScreen({ vehicleId }: OfVehicle) {
  return (
    <VehicleScreen vehicleId={vehicleId} trailing={({ state }) => <SignalReadout state={state} />}>
      {(vehicle) => <Dashboard vehicle={vehicle} />}
    </VehicleScreen>
  );
}
