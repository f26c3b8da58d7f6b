import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback, useRef, useState } from "react";
import { FleetList } from "@/components/fleet/fleet-list";
import { FleetMap } from "@/components/fleet/fleet-map";
import { useConnection } from "@/composition/connection";
import { useNow } from "@/composition/use-clock";
import { useFleetSnapshot } from "@/composition/use-fleet";
import { useRefresh } from "@/composition/use-refresh";
import { ActionButton, AppText, Row } from "@/design-system";
import type { ChosenFrame, MapFrame } from "@/domain/ports/map-scene";
import { useCopy } from "@/i18n/use-copy";
import { LiveCard } from "./live-card";

// Hundreds of pins are redrawn at this pace, not on every update.
const REDRAW_EVERY_MS = 2000;

function useOpenVehicle() {
  const navigation = useNavigation();
  return useCallback(
    (vehicleId: string) => navigation.navigate("Vehicle", { vehicleId, screen: "Dashboard" }),
    [navigation],
  );
}

type ListProps = { ids: string[]; columns: number; header?: ReactNode; isDetailed?: boolean };

function LiveFleetList({ isDetailed = false, ...list }: ListProps) {
  const pull = useRefresh();
  const openVehicle = useOpenVehicle();
  return (
    <FleetList {...list} isDetailed={isDetailed} pull={pull} Card={LiveCard} onOpen={openVehicle} />
  );
}

type MapProps = { ids: string[]; chosenFrame: ChosenFrame; onList(ids: string[]): void };

function LiveFleetMap({ ids, ...map }: MapProps) {
  const now = useNow(REDRAW_EVERY_MS);
  const phoneIsLive = useConnection() === "live";
  const openVehicle = useOpenVehicle();
  const fleet = useFleetSnapshot();
  const vehicles = ids.flatMap((id) => fleet[id] ?? []);
  return (
    <FleetMap
      vehicles={vehicles}
      now={now}
      phoneIsLive={phoneIsLive}
      onOpen={openVehicle}
      {...map}
    />
  );
}

/** Vehicles that stand too close for the map to tell apart are listed in its place. */
function MapOrYard({ ids, columns, chosenFrame }: ListProps & { chosenFrame: ChosenFrame }) {
  const { t } = useCopy();
  const [yard, setYard] = useState(new Set<string>());
  const here = ids.filter((id) => yard.has(id));
  if (here.length === 0)
    return (
      <LiveFleetMap ids={ids} chosenFrame={chosenFrame} onList={(some) => setYard(new Set(some))} />
    );

  return (
    <>
      <Row>
        <AppText role="heading" variant="title" grow>
          {t("map.here", { n: here.length })}
        </AppText>
        <ActionButton
          shape="square"
          tone="plain"
          icon="close"
          label={t("map.backToMap")}
          onPress={() => setYard(new Set())}
        />
      </Row>
      <LiveFleetList ids={here} columns={columns} />
    </>
  );
}

export function LiveFleet({ asMap, ...list }: ListProps & { asMap: boolean }) {
  const chosenFrame = useRef<MapFrame>(null);
  return asMap ? <MapOrYard {...list} chosenFrame={chosenFrame} /> : <LiveFleetList {...list} />;
}
