import { useMemo } from "react";
import { TripDetail } from "@/components/trips/trip-detail";
import { tripTimes, tripTitle } from "@/components/trips/trip-view";
import { useExport } from "@/composition/use-export";
import { useTrip } from "@/composition/use-trip";
import { usePastPosition } from "@/composition/use-trips";
import { EmptyState } from "@/design-system";
import { isNotFound } from "@/domain/request-error";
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
  const isGone = isNotFound(query.error);
  const trip = isGone ? undefined : query.data;
  const { data: found } = usePastPosition(vehicleId, at ? Date.parse(at) : null);
  const lookup = useMemo(() => (at && found ? { at, found } : undefined), [at, found]);
  const share = useExport();

  async function exportTrack(vehicleName: string) {
    // Backlog may just have merged it into another trip.
    const { data } = await query.refetch({ throwOnError: true });
    if (data)
      await share(
        "exportTrack",
        { id: data.id },
        `${vehicleName} ${formats.dayAndTime(data.startAt)}`,
      );
  }

  const withoutTrip = isGone ? (
    <EmptyState icon="road-variant" title={t("trips.gone")} detail={t("trips.goneDetail")} />
  ) : (
    <NotLoaded error={query.error} />
  );

  return (
    <VehicleScreen
      vehicleId={vehicleId}
      source={isGone ? undefined : query}
      title={trip ? tripTitle(copy, trip) : t("trips.trip")}
      subtitle={trip && joinParts(formats.shortDay(trip.startAt), tripTimes(copy, trip))}
      trailing={({ name }) =>
        Boolean(trip?.points.length) && (
          <ExportButton label={t("trips.exportGpx")} onExport={() => exportTrack(name)} />
        )
      }
    >
      {() => (trip ? <TripDetail key={trip.id} trip={trip} lookup={lookup} /> : withoutTrip)}
    </VehicleScreen>
  );
}
