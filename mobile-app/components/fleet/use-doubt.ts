import type { VehicleState } from "@vanwarden/contract";
import { useConnection } from "@/composition/connection";
import { useClocked } from "@/composition/use-clock";
import { type Doubt, doubtAbout } from "./vehicle-view";

export function useDoubt(state: VehicleState | null): Doubt | null {
  const phoneIsLive = useConnection() === "live";
  return useClocked((now) => doubtAbout(state, now, phoneIsLive));
}
