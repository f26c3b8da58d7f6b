import { EventDetail } from "@/components/events/event-detail";
import { NotLoaded } from "@/components/shell/not-loaded";
import { VehicleScreen } from "@/components/shell/vehicle-screen";
import { useCopy } from "@/composition/use-copy";
import { useEvent } from "@/composition/use-history";
import type { RouteProps } from "./routes";

export function EventDetailScreen({ route }: RouteProps<"EventDetail">) {
  const { t } = useCopy();
  const { vehicleId, eventId } = route.params;
  const { data, error } = useEvent(vehicleId, eventId);
  return (
    <VehicleScreen vehicleId={vehicleId} title={t("events.event")}>
      {(vehicle) =>
        data ? (
          <EventDetail key={eventId} event={data} vehicle={vehicle} />
        ) : (
          <NotLoaded error={error} />
        )
      }
    </VehicleScreen>
  );
}
