import { useNow } from "@/composition/use-clock";
import type { KnownVehicle } from "@/domain/fleet";
import type { VehicleStatus } from "@/domain/vehicle-status";
import { useStaleness } from "./use-staleness";

export function useVehicleStatus(vehicle: KnownVehicle, stepMs?: number): VehicleStatus {
  const { state, capabilities, openAlarm } = vehicle;
  return { state, capabilities, openAlarm, staleness: useStaleness(vehicle), now: useNow(stepMs) };
}
