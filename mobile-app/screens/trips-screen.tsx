import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { TripSummary } from "@vanwarden/contract";
import { useCallback } from "react";
import { TripFilters } from "@/components/trips/trip-filters";
import { TripRow } from "@/components/trips/trip-row";
import { useToday } from "@/composition/use-clock";
import { useExport } from "@/composition/use-export";
import { useTrips } from "@/composition/use-trips";
import { EmptyState } from "@/design-system";
import { csvOptionsOf, withUnit } from "@/i18n/formats";
import { useCopy } from "@/i18n/use-copy";
import { useTripFilter } from "./hooks/use-trip-filter";
import { ExportButton } from "./parts/export-button";
import { HistoryList } from "./parts/history-list";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { OfVehicle } from "./routes";

const SHORTEST_TRIP_M = 200;

const timeOf = (trip: TripSummary) => trip.startAt;

export function TripsScreen({ vehicleId }: OfVehicle) {
  const { t, formats } = useCopy();
  const navigation = useNavigation();
  const { entries, filter, isValid, isSet, enter, clear } = useTripFilter();
  const trips = useTrips(vehicleId, filter, useIsFocused() && isValid);
  const share = useExport();
  const today = useToday();
  const openTrip = useCallback(
    (tripId: string) => navigation.navigate("TripDetail", { vehicleId, tripId }),
    [navigation, vehicleId],
  );
  const totals = isValid ? trips.data?.pages[0]?.totals : undefined;
  const csv = {
    id: vehicleId,
    query: { ...filter, ...csvOptionsOf(formats) },
  };

  const clearFilters = { label: t("common.clearFilters"), tone: "plain", onPress: clear } as const;
  const whenEmpty = isSet ? (
    <EmptyState icon="filter-variant" title={t("trips.noMatch")} action={clearFilters} />
  ) : (
    <EmptyState
      icon="road-variant"
      title={t("trips.empty")}
      detail={t("trips.emptyDetail", { distance: withUnit(formats.metres(SHORTEST_TRIP_M)) })}
    />
  );

  return (
    <VehicleScreen
      vehicleId={vehicleId}
      source={trips}
      trailing={({ name }) =>
        Boolean(totals?.trips) && (
          <ExportButton
            label={t("trips.exportCsv")}
            onExport={() => share("exportTrips", csv, `${name} ${t("tabs.Trips")}`)}
          />
        )
      }
    >
      {() => (
        <>
          <TripFilters
            entries={entries}
            today={today}
            onEnter={enter}
            totals={totals}
            onLookUp={() => navigation.navigate("PositionLookup", { vehicleId })}
          />
          {isValid ? (
            <HistoryList
              key={JSON.stringify(filter)}
              query={trips}
              timeOf={timeOf}
              renderItem={(trip) => <TripRow trip={trip} onOpen={openTrip} />}
              whenEmpty={whenEmpty}
            />
          ) : (
            <EmptyState
              icon="filter-variant"
              title={t("trips.checkFilter")}
              action={clearFilters}
            />
          )}
        </>
      )}
    </VehicleScreen>
  );
}
