import { LivePosition } from "@/components/map/live-position";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { OfVehicle } from "./routes";

export function MapScreen({ vehicleId }: OfVehicle) {
  return (
    <VehicleScreen vehicleId={vehicleId}>
      {(vehicle) => <LivePosition vehicle={vehicle} />}
    </VehicleScreen>
  );
}
