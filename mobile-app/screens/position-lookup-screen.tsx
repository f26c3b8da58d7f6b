import { useNavigation } from "@react-navigation/native";
import { toInstant } from "@vanwarden/contract";
import { useState } from "react";
import { MomentForm } from "@/components/trips/moment-form";
import { PastPosition } from "@/components/trips/past-position";
import { useConnection } from "@/composition/connection";
import { usePastPosition } from "@/composition/use-trips";
import { AppText, FormScroll } from "@/design-system";
import { timeZoneName } from "@/i18n/formats";
import { useCopy } from "@/i18n/use-copy";
import { useDirections } from "./hooks/use-directions";
import { NotLoaded } from "./parts/not-loaded";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

function LookupResult({ vehicleId, at }: { vehicleId: string; at: number }) {
  const navigation = useNavigation();
  const { data, error, isFetchedAfterMount } = usePastPosition(vehicleId, at);
  const openDirections = useDirections();
  // Backlog changes answers, so a saved one shows only while the app says that it is not live.
  const isCurrent = useConnection() !== "live" || (isFetchedAfterMount && !error);
  const openTrip = (tripId: string) =>
    navigation.navigate("TripDetail", { vehicleId, tripId, at: toInstant(at) });
  return data && isCurrent ? (
    <PastPosition
      at={at}
      found={data}
      onOpenTrip={openTrip}
      onOpenRental={(rentalId) => navigation.navigate("Rental", { vehicleId, rentalId })}
      onDirections={openDirections}
    />
  ) : (
    <NotLoaded error={error} />
  );
}

export function PositionLookupScreen({ route }: RouteProps<"PositionLookup">) {
  const { t, formats } = useCopy();
  const { vehicleId } = route.params;
  const [{ moments, count }, setAsked] = useState({ moments: [] as number[], count: 0 });
  return (
    <VehicleScreen vehicleId={vehicleId} title={t("lookup.title")}>
      {() => (
        <FormScroll>
          <AppText muted>{t("lookup.intro", { zone: timeZoneName(formats.timeZone) })}</AppText>
          <MomentForm onLookUp={(asked) => setAsked({ moments: asked, count: count + 1 })} />
          {moments.map((at) => (
            <LookupResult key={`${count}/${at}`} vehicleId={vehicleId} at={at} />
          ))}
        </FormScroll>
      )}
    </VehicleScreen>
  );
}
