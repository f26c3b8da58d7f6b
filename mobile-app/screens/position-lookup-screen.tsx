import { useNavigation } from "@react-navigation/native";
import { toInstant } from "@vanwarden/contract";
import { useState } from "react";
import { MomentForm } from "@/components/trips/moment-form";
import { PastPosition } from "@/components/trips/past-position";
import { usePastPosition } from "@/composition/use-history";
import { AppText, FormScroll } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { NotLoaded } from "./parts/not-loaded";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

function LookupResult({ vehicleId, at }: { vehicleId: string; at: number }) {
  const navigation = useNavigation();
  const { data, error } = usePastPosition(vehicleId, at);
  const openTrip = (tripId: string) =>
    navigation.navigate("TripDetail", { vehicleId, tripId, at: toInstant(at) });
  return data ? (
    <PastPosition at={at} found={data} onOpenTrip={openTrip} />
  ) : (
    <NotLoaded error={error} />
  );
}

export function PositionLookupScreen({ route }: RouteProps<"PositionLookup">) {
  const { t, formats } = useCopy();
  const { vehicleId } = route.params;
  const [moments, setMoments] = useState<number[]>([]);
  return (
    <VehicleScreen vehicleId={vehicleId} title={t("lookup.title")}>
      {() => (
        <FormScroll>
          <AppText muted>
            {t("lookup.intro", { zone: formats.timeZone.replaceAll("_", " ") })}
          </AppText>
          <MomentForm onLookUp={setMoments} />
          {moments.map((at) => (
            <LookupResult key={at} vehicleId={vehicleId} at={at} />
          ))}
        </FormScroll>
      )}
    </VehicleScreen>
  );
}
