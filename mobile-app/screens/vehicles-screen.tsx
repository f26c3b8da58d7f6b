import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { FleetBrowser } from "@/components/fleet/fleet-browser";
import { ActionButton, EmptyState } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { useFleetEntries } from "./hooks/use-fleet-entries";
import { ConnectionNotice } from "./parts/connection-notice";
import { LiveFleet } from "./parts/live-fleet";
import { NotLoaded } from "./parts/not-loaded";
import { Screen } from "./parts/screen";

export function VehiclesScreen() {
  const { t } = useCopy();
  const navigation = useNavigation();
  const entries = useFleetEntries();
  const [wantsMap, setWantsMap] = useState(false);
  const size = entries?.length ?? 0;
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
        <FleetBrowser entries={entries}>
          {(ids) => <LiveFleet ids={ids} asMap={wantsMap && size > 1} />}
        </FleetBrowser>
      )}
    </Screen>
  );
}
