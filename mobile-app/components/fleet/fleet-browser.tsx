import { useNavigation } from "@react-navigation/native";
import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { ActionButton, EmptyState, SegmentedButtons, TextField } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { FleetList } from "./fleet-list";
import { FleetMap } from "./fleet-map";
import { arrangeFleet, FLEET_FILTERS, type FleetEntry, type FleetFilter } from "./fleet-view";

export function FleetBrowser({ entries, asMap }: { entries: FleetEntry[]; asMap: boolean }) {
  const { t } = useCopy();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<FleetFilter>("all");
  const [typed, setTyped] = useState("");
  const search = useDeferredValue(typed);
  const arranged = useMemo(() => arrangeFleet(entries, search), [entries, search]);
  const open = useCallback(
    (vehicleId: string) => navigation.navigate("Vehicle", { vehicleId, screen: "Dashboard" }),
    [navigation],
  );
  const Vehicles = asMap ? FleetMap : FleetList;

  function clear() {
    setTyped("");
    setFilter("all");
  }

  return (
    <>
      {(entries.length > 1 || typed !== "") && (
        <TextField
          icon="magnify"
          label={t("fleet.search")}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="none"
          enterKeyHint="search"
          trailing={
            typed !== "" && (
              <ActionButton
                shape="square"
                tone="plain"
                icon="close"
                label={t("fleet.clearSearch")}
                onPress={() => setTyped("")}
              />
            )
          }
        />
      )}
      <SegmentedButtons
        label={t("fleet.filter")}
        value={filter}
        onChange={setFilter}
        options={FLEET_FILTERS.map((value) => ({
          value,
          label: `${t(`fleet.filters.${value}`)} ${arranged[value].length}`,
        }))}
      />
      {arranged[filter].length > 0 ? (
        <Vehicles key={`${filter}/${search}`} ids={arranged[filter]} onOpen={open} />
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
