import { memo, useCallback, useContext } from "react";
import { cardView } from "@/components/fleet/card-view";
import type { CardProps } from "@/components/fleet/fleet-list";
import { VehicleCard } from "@/components/fleet/vehicle-card";
import { useClockView } from "@/composition/use-clock";
import { useVehicle } from "@/composition/use-fleet";
import { usePlaceLookUp } from "@/composition/use-place-look-up";
import { InViewContext } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { useCopy } from "@/i18n/use-copy";
import { useStaleness } from "../hooks/use-staleness";

type AgingProps = { vehicle: KnownVehicle; isDetailed: boolean; onPress(): void };

function AgingCard({ vehicle, isDetailed, onPress }: AgingProps) {
  const copy = useCopy();
  const staleness = useStaleness(vehicle);
  const view = useClockView((now) =>
    cardView(copy, vehicle, { ...vehicle, staleness, now }, isDetailed),
  );
  return <VehicleCard view={view} onPress={onPress} />;
}

/** Apart from the card, so that covering the list renders no card. */
function PlaceLookUp({ vehicle }: { vehicle: KnownVehicle }) {
  usePlaceLookUp(vehicle, useContext(InViewContext));
  return null;
}

/** Follows its own vehicle, so that an update renders no other card. */
export const LiveCard = memo(function LiveCard({ id, isDetailed, onOpen }: CardProps) {
  const vehicle = useVehicle(id);
  const open = useCallback(() => onOpen(id), [onOpen, id]);
  if (!vehicle) return null;
  return (
    <>
      <AgingCard vehicle={vehicle} isDetailed={isDetailed} onPress={open} />
      <PlaceLookUp vehicle={vehicle} />
    </>
  );
});
