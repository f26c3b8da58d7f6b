import { useIsFocused } from "@react-navigation/native";
import { LivePosition } from "@/components/map/live-position";
import { usePlaceLookUp } from "@/composition/use-place-look-up";
import { useTripUnderWay } from "@/composition/use-trip-under-way";
import type { KnownVehicle } from "@/domain/fleet";
import { useDirections } from "./hooks/use-directions";
import { useVehicleStatus } from "./hooks/use-vehicle-status";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { OfVehicle } from "./routes";

function VehicleMap({ vehicle }: { vehicle: KnownVehicle }) {
  const status = useVehicleStatus(vehicle);
  const openDirections = useDirections();
  const isFocused = useIsFocused();
  const track = useTripUnderWay(vehicle.id, status, isFocused);
  usePlaceLookUp(vehicle, isFocused);
  return (
    <LivePosition vehicle={vehicle} status={status} track={track} onDirections={openDirections} />
  );
}

export function MapScreen({ vehicleId }: OfVehicle) {
  return (
    <VehicleScreen vehicleId={vehicleId}>
      {(vehicle) => <VehicleMap vehicle={vehicle} />}
    </VehicleScreen>
  );
}
