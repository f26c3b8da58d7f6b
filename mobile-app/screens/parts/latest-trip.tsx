import { useIsFocused, useNavigation } from "@react-navigation/native";
import { TripRow } from "@/components/trips/trip-row";
import { useToday } from "@/composition/use-clock";
import { useTrips } from "@/composition/use-trips";
import { GroupHeading } from "@/design-system";
import { describeDay, joinParts } from "@/i18n/phrases";
import { useCopy } from "@/i18n/use-copy";
import type { OfVehicle } from "../routes";

/** Takes no room until there is a trip to show. */
export function LatestTrip({ vehicleId }: OfVehicle) {
  const copy = useCopy();
  const navigation = useNavigation();
  const today = useToday();
  const trip = useTrips(vehicleId, {}, useIsFocused()).data?.pages[0]?.items[0];
  if (!trip) return null;

  const day = describeDay(copy, Date.parse(trip.startAt), today);
  return (
    <>
      <GroupHeading title={joinParts(copy.t("tracker.latestTrip"), day)} />
      <TripRow
        trip={trip}
        onOpen={(tripId) => navigation.navigate("TripDetail", { vehicleId, tripId })}
      />
    </>
  );
}
