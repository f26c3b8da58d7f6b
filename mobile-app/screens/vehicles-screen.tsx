import { useNavigation } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { FleetBrowser } from "@/components/fleet/fleet-browser";
import { toEntries } from "@/components/fleet/fleet-view";
import { useNow } from "@/composition/use-clock";
import { useFleetSelector } from "@/composition/use-fleet";
import { ActionButton, EmptyState } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { ConnectionNotice } from "./parts/connection-notice";
import { LiveFleetList, LiveFleetMap } from "./parts/live-fleet";
import { NotLoaded } from "./parts/not-loaded";
import { Screen } from "./parts/screen";

export function VehiclesScreen() {
  const { t } = useCopy();
  const navigation = useNavigation();
  const now = useNow();
  const entries = useFleetSelector(useCallback(({ vehicles }) => toEntries(vehicles, now), [now]));
  const [wantsMap, setWantsMap] = useState(false);
  const size = entries?.length ?? 0;
  const Vehicles = wantsMap && size > 1 ? LiveFleetMap : LiveFleetList;
  const add = {
    icon: "plus",
    label: t("fleet.add"),
    onPress: () => navigation.navigate("AddVehicle"),
  } as const;

  return (
    <Screen
      isRoot
      title={t("tabs.Vehicles")}
      trailing={
        <>
          {size > 1 && (
            <ActionButton
              shape="square"
              tone="plain"
              icon={wantsMap ? "format-list-bulleted" : "map"}
              label={t(wantsMap ? "fleet.showList" : "fleet.showMap")}
              onPress={() => setWantsMap(!wantsMap)}
            />
          )}
          {size > 0 && <ActionButton shape="square" {...add} />}
        </>
      }
    >
      <ConnectionNotice />
      {!entries && <NotLoaded />}
      {entries && size === 0 && (
        <EmptyState
          icon="rv-truck"
          title={t("fleet.empty")}
          detail={t("fleet.emptyDetail")}
          action={add}
        />
      )}
      {entries && size > 0 && (
        <FleetBrowser entries={entries}>{(ids) => <Vehicles ids={ids} />}</FleetBrowser>
      )}
    </Screen>
  );
}
