import type { QueryClient } from "@tanstack/react-query";
import type { Grant } from "@vanwarden/contract";
import { covers, hasNarrowed } from "@/domain/access";
import type { Fleet } from "@/domain/fleet";
import { forgetPositions } from "./erased-history";
import { KEYS } from "./query-keys";

/** Drops what was fetched about a vehicle once it may no longer be seen, however the phone learns that. */
export function forgetOnLostAccess(client: QueryClient, onForgotten: () => void): void {
  const readVehicles = () => client.getQueryData<Fleet>(KEYS.fleet)?.vehicles ?? {};
  let known = readVehicles();

  client.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.query.queryKey[0] !== KEYS.fleet[0]) return;
    const [before, vehicles] = [known, readVehicles()];
    if (before === vehicles) return;
    known = vehicles;
    const erased = Object.values(vehicles).filter(
      ({ id, erasedAt }) => erasedAt && before[id] && erasedAt !== before[id].erasedAt,
    );
    for (const { id } of erased) forgetPositions(client, id);
    if (erased.length > 0) onForgotten();

    const lost = Object.values(before).filter((vehicle) => {
      const now = vehicles[vehicle.id];
      return !now || (now !== vehicle && hasNarrowed(vehicle, now));
    });
    if (lost.length === 0) return;

    for (const { id } of lost) {
      const queryKey = KEYS.vehicle(id);
      client.removeQueries({ queryKey, type: vehicles[id] ? "inactive" : "all" });
      void client.resetQueries({ queryKey });
    }
    void client.resetQueries({ queryKey: KEYS.acrossVehicles });
    client.setQueryData<Grant[]>(KEYS.ownGrants, (grants) =>
      grants?.filter((grant) => !lost.some((vehicle) => covers(grant, vehicle))),
    );
    void client.invalidateQueries({ queryKey: KEYS.ownGrants });
    onForgotten();
  });
}
