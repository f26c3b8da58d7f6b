import { TripDetail } from "@/components/trips/trip-detail";
import { tripTimes, tripTitle } from "@/components/trips/trip-view";
import { useExport } from "@/composition/use-export";
import { useTrip } from "@/composition/use-history";
import { joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import { ExportButton } from "./parts/export-button";
import { NotLoaded } from "./parts/not-loaded";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

export function TripDetailScreen({ route }: RouteProps<"TripDetail">) {
  const copy = useCopy();
  const { t, formats } = copy;
  const { vehicleId, tripId, at } = route.params;
  const query = useTrip(vehicleId, tripId);
  const { data: trip, error } = query;
  const share = useExport();

  return (
    <VehicleScreen
      vehicleId={vehicleId}
      source={query}
      title={trip ? tripTitle(copy, trip) : t("trips.trip")}
      subtitle={trip && joinParts(formats.shortDay(trip.startAt), tripTimes(copy, trip))}
      trailing={({ name }) =>
        trip && (
          <ExportButton
            label={t("trips.exportGpx")}
            onExport={() =>
              share("exportTrack", { id: tripId }, `${name} ${formats.dayAndTime(trip.startAt)}`)
            }
          />
        )
      }
    >
      {() => (trip ? <TripDetail key={tripId} trip={trip} at={at} /> : <NotLoaded error={error} />)}
    </VehicleScreen>
  );
}
