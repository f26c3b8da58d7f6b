import { skipToken, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { type TripFilter, toInstant } from "@vanwarden/contract";
import { RETRY_EVERY_MS } from "./account-cache";
import { PAGED } from "./paging";
import { KEYS } from "./query-keys";
import { useServer } from "./use-server";

/** No message announces trips, so the list is asked for again while somebody is looking. */
export function useTrips(id: string, filter: TripFilter, isWatched: boolean) {
  const call = useServer();
  return useInfiniteQuery({
    queryKey: [...KEYS.vehicle(id), "trips", filter],
    queryFn: ({ pageParam }) =>
      call("listTrips", { id, query: { ...filter, cursor: pageParam || undefined } }),
    ...PAGED,
    enabled: isWatched,
    refetchInterval: ({ state }) => RETRY_EVERY_MS * (state.data?.pages.length ?? 1),
  });
}

export function usePastPosition(id: string, atMs: number | null) {
  const call = useServer();
  return useQuery({
    queryKey: [...KEYS.vehicle(id), "position", atMs],
    queryFn:
      atMs === null
        ? skipToken
        : () => call("readPastPosition", { id, query: { at: toInstant(atMs) } }),
  });
}
