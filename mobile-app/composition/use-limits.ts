import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { Limits, TemporaryMode } from "@vanwarden/contract";
import { KEYS } from "./query-keys";
import { refetchFleet } from "./use-fleet";
import { useServer } from "./use-server";

export function useLimits(id: string) {
  const call = useServer();
  return useQuery({
    queryKey: KEYS.limits(id),
    queryFn: () => call("readLimits", { id }),
  });
}

export function useSaveLimits(id: string) {
  const call = useServer();
  const client = useQueryClient();
  return async (body: Partial<Limits>) => {
    const saved = await call("saveLimits", { id, body });
    await client.cancelQueries({ queryKey: KEYS.limits(id) });
    client.setQueryData(KEYS.limits(id), saved);
  };
}

/** Starts Ferry or Workshop or, with null, ends it. */
export function useSetTemporaryMode(id: string) {
  const call = useServer();
  const client = useQueryClient();
  return async (body: TemporaryMode | null) => {
    await (body ? call("startTemporaryMode", { id, body }) : call("endTemporaryMode", { id }));
    await refetchFleet(client);
  };
}
