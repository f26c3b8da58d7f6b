import type { Query, QueryClient } from "@tanstack/react-query";
import { KEYS } from "./query-keys";

const WITH_POSITIONS = new Set<unknown>(["events", "event", "alarm", "trips", "trip", "position"]);

/** Erased positions go from this phone too, and from the lists across vehicles. */
export function forgetPositions(client: QueryClient, vehicleId: string): void {
  const predicate = ({ queryKey: [, , kind] }: Query) => WITH_POSITIONS.has(kind);
  for (const queryKey of [KEYS.vehicle(vehicleId), KEYS.acrossVehicles]) {
    client.removeQueries({ queryKey, predicate, type: "inactive" });
    void client.resetQueries({ queryKey, predicate });
  }
}
