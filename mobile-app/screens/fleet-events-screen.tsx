import { useNavigation } from "@react-navigation/native";
import type { VehicleEvent } from "@vanwarden/contract";
import { useCallback, useState } from "react";
import { DayRangeFilter } from "@/components/dates/day-range-filter";
import { EventRow } from "@/components/events/event-row";
import { useToday } from "@/composition/use-clock";
import { useFleetEvents } from "@/composition/use-events";
import { useFleetSelector } from "@/composition/use-fleet";
import { EmptyState, Row, SegmentedButtons } from "@/design-system";
import { type DayRange, toTimeRange } from "@/domain/days";
import { useCopy } from "@/i18n/use-copy";
import { ConnectionNotice } from "./parts/connection-notice";
import { HistoryList } from "./parts/history-list";
import { Screen } from "./parts/screen";

const CHOICES = ["serious", "all"] as const;

const timeOf = (event: VehicleEvent) => event.occurredAt;

function FleetEventRow({ event }: { event: VehicleEvent }) {
  const navigation = useNavigation();
  const { vehicleId } = event;
  const name = useFleetSelector(
    useCallback(({ vehicles }) => vehicles[vehicleId]?.name, [vehicleId]),
  );
  return (
    <EventRow
      event={event}
      vehicleName={name}
      onOpen={(eventId) => navigation.navigate("EventDetail", { vehicleId, eventId })}
    />
  );
}

export function FleetEventsScreen() {
  const { t } = useCopy();
  const today = useToday();
  const [include, setInclude] = useState<(typeof CHOICES)[number]>("serious");
  const [days, setDays] = useState<DayRange | null>(null);
  const query = { include, ...toTimeRange(days) };
  const events = useFleetEvents(query);

  const whenEmpty = days ? (
    <EmptyState
      icon="filter-variant"
      title={t("events.noMatch")}
      action={{ label: t("common.clearFilters"), tone: "plain", onPress: () => setDays(null) }}
    />
  ) : include === "serious" ? (
    <EmptyState icon="check" title={t("fleet.events.calm")} detail={t("fleet.events.calmDetail")} />
  ) : (
    <EmptyState icon="history" title={t("events.empty")} detail={t("events.emptyDetail")} />
  );

  return (
    <Screen title={t("tabs.Events")} subtitle={t("common.allVehicles")}>
      <ConnectionNotice source={events} />
      <SegmentedButtons
        label={t("fleet.filter")}
        value={include}
        onChange={setInclude}
        options={CHOICES.map((value) => ({ value, label: t(`fleet.events.${value}`) }))}
      />
      <Row>
        <DayRangeFilter value={days} today={today} onChange={setDays} />
      </Row>
      <HistoryList
        key={JSON.stringify(query)}
        query={events}
        timeOf={timeOf}
        renderItem={(event) => <FleetEventRow event={event} />}
        whenEmpty={whenEmpty}
      />
    </Screen>
  );
}
