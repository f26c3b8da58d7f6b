import { skipToken, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { type TripFilter, toInstant } from "@vanwarden/contract";
import { PAGED, pollInterval } from "./paging";
import { KEYS } from "./query-keys";
import { useServer } from "./use-server";

/** No message announces trips, so the list is asked for again while somebody is looking. */
export function useTrips(id: string, filter: TripFilter, isWatched: boolean) {
  const call = useServer();
  return useInfiniteQuery({
    queryKey: [...KEYS.trips(id), filter],
    queryFn: ({ pageParam }) =>
      call("listTrips", { id, query: { ...filter, cursor: pageParam || undefined } }),
    ...PAGED,
    enabled: isWatched,
    refetchInterval: pollInterval,
  });
}

export function usePastPosition(id: string, atMs: number | null) {
  const call = useServer();
  return useQuery({
    queryKey: KEYS.position(id, atMs),
    queryFn:
      atMs === null
        ? skipToken
        : () => call("readPastPosition", { id, query: { at: toInstant(atMs) } }),
  });
}
