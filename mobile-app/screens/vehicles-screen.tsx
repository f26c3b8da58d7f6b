import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { FleetBrowser } from "@/components/fleet/fleet-browser";
import { FleetSummary } from "@/components/fleet/fleet-summary";
import { useConnection } from "@/composition/connection";
import { useRentsOut } from "@/composition/use-rentals";
import { ActionButton, Column, EmptyState, PageScroll, SIZE } from "@/design-system";
import { useCopy } from "@/i18n/use-copy";
import { useFleetEntries } from "./hooks/use-fleet-entries";
import { useWaitingGrants } from "./hooks/use-waiting-grants";
import { ConnectionNotice } from "./parts/connection-notice";
import { InvitationButton } from "./parts/invitation-button";
import { LiveFleet } from "./parts/live-fleet";
import { NotLoaded } from "./parts/not-loaded";
import { Screen } from "./parts/screen";
import { WaitingGrants } from "./parts/waiting-grants";

export function VehiclesScreen() {
  const { t } = useCopy();
  const navigation = useNavigation();
  const entries = useFleetEntries();
  const waiting = useWaitingGrants();
  const [wantsMap, setWantsMap] = useState(false);
  const size = entries?.length ?? 0;
  const rentsOut = useRentsOut();
  const isLive = useConnection() === "live";
  const width = Math.min(SIZE.wide, useWindowDimensions().width);
  const columns = Math.max(1, Math.min(size, Math.floor(width / SIZE.narrow)));
  const add = {
    icon: "plus",
    label: t("fleet.add"),
    onPress: () => navigation.navigate("AddVehicle"),
  } as const;

  return (
    <Screen
      isRoot
      wide={columns > 1}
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
        <PageScroll>
          <WaitingGrants grants={waiting} />
          <EmptyState
            icon="rv-truck"
            title={t("fleet.empty")}
            detail={waiting.length > 0 ? undefined : t("fleet.emptyDetail")}
            action={add}
          >
            <InvitationButton />
          </EmptyState>
        </PageScroll>
      )}
      {entries && size > 0 && (
        <FleetBrowser entries={entries} isWide={columns > 1}>
          {(ids) => (
            <LiveFleet
              ids={ids}
              asMap={wantsMap && size > 1}
              columns={columns}
              isDetailed={size <= 2}
              header={
                (size > 1 || waiting.length > 0) && (
                  <Column>
                    <WaitingGrants grants={waiting} />
                    {size > 1 && (
                      <FleetSummary
                        entries={entries}
                        isLive={isLive}
                        onEvents={() => navigation.navigate("FleetEvents")}
                        onRentals={rentsOut ? () => navigation.navigate("FleetRentals") : undefined}
                      />
                    )}
                  </Column>
                )
              }
            />
          )}
        </FleetBrowser>
      )}
    </Screen>
  );
}
