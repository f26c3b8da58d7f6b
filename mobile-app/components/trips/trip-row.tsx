import { useNavigation } from "@react-navigation/native";
import type { TripSummary } from "@vanwarden/contract";
import { memo } from "react";
import { AppText, Column, Panel, Pill, Row } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { StatRow } from "./stat-row";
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
      <Column gap="xs">
        <AppText variant="title">{tripTitle(copy, trip)}</AppText>
        <Row wrap>
          <AppText variant="mono" muted>
            {tripTimes(copy, trip)}
          </AppText>
          {trip.inProgress && (
            <Pill icon="navigation-variant" tone="safe" label={t("trips.inProgress")} />
          )}
        </Row>
      </Column>
      <StatRow
        stats={[
          [t("trips.distance"), formats.km(trip.distanceKm)],
          [t("trips.duration"), formats.duration(tripDurationMs(trip))],
          [t("trips.top"), formats.kmh(trip.maxKmh)],
        ]}
      />
    </Panel>
  );
});
