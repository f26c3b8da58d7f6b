import { type QueryClient, queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import {
  type Fleet,
  type FleetChange,
  type KnownVehicle,
  mergeListing,
  vehicleRemoved,
} from "@/domain/fleet";
import { ignoreIfGone } from "@/domain/request-error";
import { KEYS } from "./query-keys";
import { useServer } from "./use-server";

export function knownVehicles(client: QueryClient) {
  return client.getQueryData<Fleet>(KEYS.fleet)?.vehicles ?? {};
}

/** The vehicles as of this render, for a component that sets its own pace. */
export function useFleetSnapshot() {
  return knownVehicles(useQueryClient());
}

/** Joins a fetch that is under way, since restarting it could starve a slow link. */
export function refetchFleet(client: QueryClient): Promise<void> {
  return client.refetchQueries({ queryKey: KEYS.fleet }, { cancelRefetch: false });
}

export function useFleetQuery() {
  const call = useServer();
  return queryOptions({
    queryKey: KEYS.fleet,
    async queryFn({ client }): Promise<Fleet> {
      const listing = await call("listVehicles", {});
      return { vehicles: mergeListing(knownVehicles(client), listing), heardAt: Date.now() };
    },
  });
}

/** Reads a part of the fleet, and renders again only when that part changes. `select` must be stable. */
export function useFleetSelector<Part>(select: (fleet: Fleet) => Part): Part | undefined {
  // The connection alone decides when to fetch.
  return useQuery({ ...useFleetQuery(), select, enabled: false }).data;
}

/** Undefined until the fleet has loaded, and null when it has no such vehicle. */
export function useVehicle(id: string): KnownVehicle | null | undefined {
  return useFleetSelector(useCallback((fleet) => fleet.vehicles[id] ?? null, [id]));
}

const hasSeveral = ({ vehicles }: Fleet) => Object.keys(vehicles).length > 1;

export function useHasSeveralVehicles(): boolean {
  return useFleetSelector(hasSeveral) ?? false;
}

export function changeFleet(client: QueryClient, changes: FleetChange[], heardAt?: number): void {
  client.setQueryData<Fleet>(KEYS.fleet, (fleet) => {
    if (!fleet) return undefined;
    const vehicles = { ...fleet.vehicles };
    for (const change of changes) change(vehicles);
    return { vehicles, heardAt: heardAt ?? fleet.heardAt };
  });
}

export function useChangeFleet() {
  const client = useQueryClient();
  return useCallback((change: FleetChange) => changeFleet(client, [change]), [client]);
}

export function useRemoveVehicle() {
  const client = useQueryClient();
  const call = useServer();
  return async (id: string) => {
    await call("removeVehicle", { id }).catch(ignoreIfGone);
    changeFleet(client, [vehicleRemoved(id)]);
  };
}
