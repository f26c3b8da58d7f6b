import type { VehicleState } from "@vanwarden/contract";
import { useConnection } from "@/composition/connection";
import { useClockValue } from "@/composition/use-clock";
import { type Staleness, stalenessOf } from "@/domain/vehicle-status";

export function useStaleness(state: VehicleState | null): Staleness | null {
  const phoneIsLive = useConnection() === "live";
  return useClockValue((now) => stalenessOf(state, now, phoneIsLive));
}
