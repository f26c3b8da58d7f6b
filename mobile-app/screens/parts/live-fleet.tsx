import { useNavigation } from "@react-navigation/native";
import { memo, useCallback, useRef, useState } from "react";
import { type CardProps, FleetList } from "@/components/fleet/fleet-list";
import { FleetMap } from "@/components/fleet/fleet-map";
import { describeContact } from "@/components/fleet/fleet-view";
import { VehicleCard } from "@/components/fleet/vehicle-card";
import { useConnection } from "@/composition/connection";
import { useClockValue, useNow } from "@/composition/use-clock";
import { useFleetSnapshot, useVehicle } from "@/composition/use-fleet";
import { useRefresh } from "@/composition/use-refresh";
import { ActionButton, AppText, Row } from "@/design-system";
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

function AgingCard({ vehicle, onPress }: { vehicle: KnownVehicle; onPress(): void }) {
  const copy = useCopy();
  const staleness = useStaleness(vehicle);
  const contact = useClockValue((now) => describeContact(copy, { ...vehicle, staleness, now }));
  return (
    <VehicleCard vehicle={vehicle} staleness={staleness} contact={contact} onPress={onPress} />
  );
}

/** Follows its own vehicle, so that an update renders no other card. */
const LiveCard = memo(function LiveCard({ id, onOpen }: CardProps) {
  const vehicle = useVehicle(id);
  return vehicle && <AgingCard vehicle={vehicle} onPress={() => onOpen(id)} />;
});

function LiveFleetList({ ids }: { ids: string[] }) {
  const pull = useRefresh();
  const openVehicle = useOpenVehicle();
  return <FleetList ids={ids} pull={pull} Card={LiveCard} onOpen={openVehicle} />;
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
function MapOrYard({ ids, chosenFrame }: Omit<MapProps, "onList">) {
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
      <LiveFleetList ids={here} />
    </>
  );
}

export function LiveFleet({ ids, asMap }: { ids: string[]; asMap: boolean }) {
  const chosenFrame = useRef<MapFrame>(null);
  return asMap ? <MapOrYard ids={ids} chosenFrame={chosenFrame} /> : <LiveFleetList ids={ids} />;
}
