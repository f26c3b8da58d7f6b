import { Fragment, type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { SearchField } from "@/components/forms/search-field";
import { Column, EmptyState, Row, SegmentedButtons } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { arrangeFleet, FLEET_FILTERS, type FleetEntry, type FleetFilter } from "./fleet-view";

type Props = {
  entries: FleetEntry[];
  isWide: boolean;
  /** Shows the vehicles that match, in their order. */
  children(ids: string[]): ReactNode;
};

export function FleetBrowser({ entries, isWide, children }: Props) {
  const { t } = useCopy();
  const [filter, setFilter] = useState<FleetFilter>("all");
  const [typed, setTyped] = useState("");
  const search = useDeferredValue(typed);
  const arranged = useMemo(() => arrangeFleet(entries, search), [entries, search]);
  const Controls = isWide ? Row : Column;

  function clear() {
    setTyped("");
    setFilter("all");
  }

  return (
    <>
      <Controls>
        {(entries.length > 1 || typed !== "") && (
          <Column grow={isWide}>
            <SearchField label={t("fleet.search")} value={typed} onChange={setTyped} />
          </Column>
        )}
        <Column grow={isWide}>
          <SegmentedButtons
            label={t("fleet.filter")}
            value={filter}
            onChange={setFilter}
            options={FLEET_FILTERS.map((value) => ({
              value,
              label: `${t(`fleet.filters.${value}`)} ${arranged[value].length}`,
            }))}
          />
        </Column>
      </Controls>
      {arranged[filter].length > 0 ? (
        <Fragment key={`${filter}/${search}`}>{children(arranged[filter])}</Fragment>
      ) : (
        <EmptyState
          icon="magnify"
          title={t("fleet.noMatch")}
          action={{ label: t("common.clearFilters"), tone: "plain", onPress: clear }}
        />
      )}
    </>
  );
}
