import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode, useCallback, useContext, useRef, useState } from "react";
import { cardView } from "@/components/fleet/card-view";
import { type CardProps, FleetList } from "@/components/fleet/fleet-list";
import { FleetMap } from "@/components/fleet/fleet-map";
import { VehicleCard } from "@/components/fleet/vehicle-card";
import { useConnection } from "@/composition/connection";
import { useClockView, useNow } from "@/composition/use-clock";
import { useFleetSnapshot, useVehicle } from "@/composition/use-fleet";
import { usePlaceLookUp } from "@/composition/use-place-look-up";
import { useRefresh } from "@/composition/use-refresh";
import { ActionButton, AppText, InViewContext, Row } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import type { ChosenFrame, MapFrame } from "@/domain/ports/map-scene";
import { useCopy } from "@/i18n/use-copy";
import { useStaleness } from "../hooks/use-staleness";

// Hundreds of pins are redrawn at this pace, not on every update.
const REDRAW_EVERY_MS = 2000;

function useOpenVehicle() {
  const navigation = useNavigation();
  return useCallback(
    (vehicleId: string) => navigation.navigate("Vehicle", { vehicleId, screen: "Dashboard" }),
    [navigation],
  );
}

type AgingProps = { vehicle: KnownVehicle; isDetailed: boolean; onPress(): void };

function AgingCard({ vehicle, isDetailed, onPress }: AgingProps) {
  const copy = useCopy();
  const staleness = useStaleness(vehicle);
  const view = useClockView((now) =>
    cardView(copy, vehicle, { ...vehicle, staleness, now }, isDetailed),
  );
  return <VehicleCard vehicle={vehicle} view={view} stale={staleness !== null} onPress={onPress} />;
}

/** Apart from the card, so that covering the list renders no card. */
function PlaceLookUp({ vehicle }: { vehicle: KnownVehicle }) {
  usePlaceLookUp(vehicle, useContext(InViewContext));
  return null;
}

/** Follows its own vehicle, so that an update renders no other card. */
const LiveCard = memo(function LiveCard({ id, isDetailed, onOpen }: CardProps) {
  const vehicle = useVehicle(id);
  if (!vehicle) return null;
  return (
    <>
      <AgingCard vehicle={vehicle} isDetailed={isDetailed} onPress={() => onOpen(id)} />
      <PlaceLookUp vehicle={vehicle} />
    </>
  );
});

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
