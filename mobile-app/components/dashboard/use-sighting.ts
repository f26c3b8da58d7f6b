import { useNow } from "@/composition/use-clock";
import type { KnownVehicle } from "@/domain/fleet";
import { useDoubt } from "../fleet/use-doubt";
import type { Sighting } from "./status-view";

export function useSighting({ state }: KnownVehicle, stepMs?: number): Sighting {
  return { state, doubt: useDoubt(state), now: useNow(stepMs) };
}
