import { LivePosition } from "@/components/map/live-position";
import type { KnownVehicle } from "@/domain/fleet";
import { useDirections } from "./hooks/use-directions";
import { useVehicleStatus } from "./hooks/use-vehicle-status";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { OfVehicle } from "./routes";

function VehicleMap({ vehicle }: { vehicle: KnownVehicle }) {
  const status = useVehicleStatus(vehicle);
  const openDirections = useDirections();
  return <LivePosition vehicle={vehicle} status={status} onDirections={openDirections} />;
}

export function MapScreen({ vehicleId }: OfVehicle) {
  return (
    <VehicleScreen vehicleId={vehicleId}>
      {(vehicle) => <VehicleMap vehicle={vehicle} />}
    </VehicleScreen>
  );
}
