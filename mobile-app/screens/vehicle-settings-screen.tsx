import { type RouteProp, useRoute } from "@react-navigation/native";
import { SettingsEditor } from "@/components/settings/settings-editor";
import { useSettings } from "@/composition/use-settings";
import { NotLoaded } from "./parts/not-loaded";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { OfVehicle, VehicleTabRoutes } from "./routes";

export function VehicleSettingsScreen({ vehicleId }: OfVehicle) {
  const { params } = useRoute<RouteProp<VehicleTabRoutes, "Settings">>();
  const settings = useSettings(vehicleId);
  const { data, error } = settings;
  return (
    <VehicleScreen vehicleId={vehicleId} source={settings}>
      {(vehicle) =>
        data ? (
          <SettingsEditor vehicle={vehicle} settings={data} jumpTo={params} />
        ) : (
          <NotLoaded error={error} />
        )
      }
    </VehicleScreen>
  );
}
