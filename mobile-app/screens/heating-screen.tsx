import { useNavigation } from "@react-navigation/native";
import { HeaterControls } from "@/components/heater/heater-controls";
import { EmptyState } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

export function HeatingScreen({ route }: RouteProps<"Heater">) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const { vehicleId } = route.params;
  const openSettings = () =>
    navigation.navigate(
      "Vehicle",
      { vehicleId, screen: "Settings", params: { section: "heater" } },
      { pop: true },
    );

  return (
    <VehicleScreen vehicleId={vehicleId} title={t("heater.title")}>
      {(vehicle) =>
        vehicle.heaterType === "none" ? (
          <EmptyState icon="fire-off" title={t("heater.types.none")} />
        ) : (
          <HeaterControls vehicle={vehicle} onSettings={openSettings} />
        )
      }
    </VehicleScreen>
  );
}
