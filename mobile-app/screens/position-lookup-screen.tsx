import { useState } from "react";
import { MomentForm } from "@/components/trips/moment-form";
import { PastPosition } from "@/components/trips/past-position";
import { AppText, FormScroll } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { RouteProps } from "./routes";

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
            <PastPosition key={at} vehicleId={vehicleId} at={at} />
          ))}
        </FormScroll>
      )}
    </VehicleScreen>
  );
}
