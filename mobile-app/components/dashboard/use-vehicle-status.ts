import { useNow } from "@/composition/use-clock";
import type { KnownVehicle } from "@/domain/fleet";
import { useStaleness } from "../fleet/use-staleness";
import type { VehicleStatus } from "./status-view";

export function useVehicleStatus({ state }: KnownVehicle, stepMs?: number): VehicleStatus {
  return { state, staleness: useStaleness(state), now: useNow(stepMs) };
}
