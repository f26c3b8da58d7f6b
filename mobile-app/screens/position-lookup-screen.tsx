import { useState } from "react";
import { VehicleScreen } from "@/components/shell/vehicle-screen";
import { MomentForm } from "@/components/trips/moment-form";
import { PastPosition } from "@/components/trips/past-position";
import { useCopy } from "@/composition/use-copy";
import { AppText, FormScroll } from "@/design-system";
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
