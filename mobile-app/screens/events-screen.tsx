import { useNavigation } from "@react-navigation/native";
import type { EventCategory, VehicleEvent } from "@vanwarden/contract";
import { useCallback, useState } from "react";
import { DayRangeFilter } from "@/components/dates/day-range-filter";
import { EventRow } from "@/components/events/event-row";
import { useToday } from "@/composition/use-clock";
import { useEvents } from "@/composition/use-events";
import { useExport } from "@/composition/use-export";
import { EmptyState, Row, SegmentedButtons } from "@/design-system";
import { type DayRange, toTimeRange } from "@/domain/days";
import { categoriesOf } from "@/domain/event-codes";
import { csvOptionsOf } from "@/i18n/formats";
import { useCopy } from "@/i18n/use-copy";
import { ExportButton } from "./parts/export-button";
import { HistoryList } from "./parts/history-list";
import { VehicleScreen } from "./parts/vehicle-screen";
import type { OfVehicle } from "./routes";

type Filter = { category: EventCategory | "all"; days: DayRange | null };
const EVERYTHING: Filter = { category: "all", days: null };

const timeOf = (event: VehicleEvent) => event.occurredAt;

export function EventsScreen({ vehicleId }: OfVehicle) {
  const { t, formats } = useCopy();
  const share = useExport();
  const [{ category, days }, setFilter] = useState(EVERYTHING);
  const query = { category: category === "all" ? undefined : category, ...toTimeRange(days) };
  const events = useEvents(vehicleId, query);
  const today = useToday();
  const navigation = useNavigation();
  const openEvent = useCallback(
    (eventId: string) => navigation.navigate("EventDetail", { vehicleId, eventId }),
    [navigation, vehicleId],
  );

  const csv = { id: vehicleId, query: { ...query, ...csvOptionsOf(formats) } };
  const whenEmpty =
    query.category || days ? (
      <EmptyState
        icon="filter-variant"
        title={t("events.noMatch")}
        action={{
          label: t("common.clearFilters"),
          tone: "plain",
          onPress: () => setFilter(EVERYTHING),
        }}
      />
    ) : (
      <EmptyState icon="history" title={t("events.empty")} detail={t("events.emptyDetail")} />
    );

  return (
    <VehicleScreen
      vehicleId={vehicleId}
      source={events}
      trailing={({ name }) =>
        Boolean(events.data?.pages[0]?.items.length) && (
          <ExportButton
            label={t("trips.exportCsv")}
            onExport={() => share("exportEvents", csv, `${name} ${t("tabs.Events")}`)}
          />
        )
      }
    >
      {(vehicle) => (
        <>
          <SegmentedButtons
            wraps
            label={t("events.category")}
            value={category}
            onChange={(chosen) => setFilter({ category: chosen, days })}
            options={(["all", ...categoriesOf(vehicle)] as const).map((value) => ({
              value,
              label: t(`events.categories.${value}`),
            }))}
          />
          <Row>
            <DayRangeFilter
              value={days}
              today={today}
              onChange={(chosen) => setFilter({ category, days: chosen })}
            />
          </Row>
          <HistoryList
            key={JSON.stringify(query)}
            query={events}
            timeOf={timeOf}
            renderItem={(event) => <EventRow event={event} onOpen={openEvent} />}
            whenEmpty={whenEmpty}
          />
        </>
      )}
    </VehicleScreen>
  );
}
