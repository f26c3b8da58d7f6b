import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { Limits, TemporaryMode } from "@vanwarden/contract";
import { KEYS } from "./query-keys";
import { storeAnswer } from "./store-answer";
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
    await storeAnswer(client, KEYS.limits(id), await call("saveLimits", { id, body }));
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
