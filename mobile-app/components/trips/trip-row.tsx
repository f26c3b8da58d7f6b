import { useNavigation } from "@react-navigation/native";
import type { TripSummary } from "@vanwarden/contract";
import { memo } from "react";
import { useCopy } from "@/composition/use-copy";
import { Column, Panel, Pill, Row, Words } from "@/design-system";
import { LabelledFigures } from "./labelled-figures";
import { tripDurationMs, tripTimes, tripTitle } from "./trip-view";

export const TripRow = memo(function TripRow({ trip }: { trip: TripSummary }) {
  const copy = useCopy();
  const { t, formats } = copy;
  const navigation = useNavigation();
  return (
    <Panel
      onPress={() =>
        navigation.navigate("TripDetail", { vehicleId: trip.vehicleId, tripId: trip.id })
      }
    >
      <Column gap="hair">
        <Words as="title">{tripTitle(copy, trip)}</Words>
        <Row wrap>
          <Words as="mono" muted>
            {tripTimes(copy, trip)}
          </Words>
          {trip.inProgress && (
            <Pill icon="navigation-variant" tone="safe" label={t("trips.inProgress")} />
          )}
        </Row>
      </Column>
      <LabelledFigures
        figures={[
          [t("trips.distance"), formats.km(trip.distanceKm)],
          [t("trips.duration"), formats.duration(tripDurationMs(trip))],
          [t("trips.top"), formats.kmh(trip.maxKmh)],
        ]}
      />
    </Panel>
  );
});
