import type { TripSummary } from "@vanwarden/contract";
import { memo } from "react";
import { AppText, Column, Panel, Pill, Row } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { StatRow } from "../common/stat-row";
import { tripDurationMs, tripTimes, tripTitle } from "./trip-view";

type Props = { trip: TripSummary; onOpen(tripId: string): void };

export const TripRow = memo(function TripRow({ trip, onOpen }: Props) {
  const copy = useCopy();
  const { t, formats } = copy;
  return (
    <Panel onPress={() => onOpen(trip.id)}>
      <Column gap="xs">
        <AppText variant="title">{tripTitle(copy, trip)}</AppText>
        <Row wrap>
          <AppText variant="mono" muted>
            {tripTimes(copy, trip)}
          </AppText>
          {trip.carried && <Pill icon="ferry" tone="quiet" label={t("trips.carried")} />}
          {trip.inProgress && (
            <Pill icon="navigation-variant" tone="safe" label={t("trips.inProgress")} />
          )}
        </Row>
      </Column>
      <StatRow
        stats={[
          [t("trips.distance"), formats.km(trip.distanceKm)],
          [t("common.duration"), formats.duration(tripDurationMs(trip))],
          [t("trips.top"), formats.kmh(trip.maxKmh)],
        ]}
      />
    </Panel>
  );
});
