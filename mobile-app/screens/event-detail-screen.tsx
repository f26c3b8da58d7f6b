import { useNavigation } from "@react-navigation/native";
import { EventDetail } from "@/components/events/event-detail";
import { useEvent } from "@/composition/use-history";
import { useCopy } from "@/i18n/use-copy";
import { useDirections } from "./hooks/use-directions";
import { NotLoaded } from "./parts/not-loaded";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

export function EventDetailScreen({ route }: RouteProps<"EventDetail">) {
  const { t } = useCopy();
  const { vehicleId, eventId } = route.params;
  const { data, error } = useEvent(vehicleId, eventId);
  const navigation = useNavigation();
  const openDirections = useDirections();
  const openDashboard = () =>
    navigation.navigate("Vehicle", { vehicleId, screen: "Dashboard" }, { pop: true });
  return (
    <VehicleScreen vehicleId={vehicleId} title={t("events.event")}>
      {(vehicle) =>
        data ? (
          <EventDetail
            key={eventId}
            event={data}
            vehicle={vehicle}
            onDashboard={openDashboard}
            onDirections={openDirections}
          />
        ) : (
          <NotLoaded error={error} />
        )
      }
    </VehicleScreen>
  );
}
