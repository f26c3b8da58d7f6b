import type { VehicleStatus } from "@/components/status/headlines";
import { useNow } from "@/composition/use-clock";
import type { KnownVehicle } from "@/domain/fleet";
import { useStaleness } from "./use-staleness";

export function useVehicleStatus({ state }: KnownVehicle, stepMs?: number): VehicleStatus {
  return { state, staleness: useStaleness(state), now: useNow(stepMs) };
}
