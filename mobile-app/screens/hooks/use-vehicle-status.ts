import { useNow } from "@/composition/use-clock";
import type { KnownVehicle } from "@/domain/fleet";
import type { VehicleStatus } from "@/domain/vehicle-status";
import { useStaleness } from "./use-staleness";

export function useVehicleStatus({ state }: KnownVehicle, stepMs?: number): VehicleStatus {
  return { state, staleness: useStaleness(state), now: useNow(stepMs) };
}
