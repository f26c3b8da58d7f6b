import type { VehicleState } from "@vanwarden/contract";
import { type Staleness, stalenessOf } from "@/components/status/vehicle-view";
import { useConnection } from "@/composition/connection";
import { useClockValue } from "@/composition/use-clock";

export function useStaleness(state: VehicleState | null): Staleness | null {
  const phoneIsLive = useConnection() === "live";
  return useClockValue((now) => stalenessOf(state, now, phoneIsLive));
}
