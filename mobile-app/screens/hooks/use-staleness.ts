import { useConnection } from "@/composition/connection";
import { useClockValue } from "@/composition/use-clock";
import { type ReportingVehicle, type Staleness, stalenessOf } from "@/domain/vehicle-status";

export function useStaleness(vehicle: ReportingVehicle): Staleness | null {
  const phoneIsLive = useConnection() === "live";
  return useClockValue((now) => stalenessOf(vehicle, now, phoneIsLive));
}
