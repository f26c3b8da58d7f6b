import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import {
  type EventPage,
  type EventQuery,
  MINUTE_MS,
  type TripFilter,
  toInstant,
} from "@vanwarden/contract";
import type { EventFilter } from "@/domain/event-pages";
import { RETRY_EVERY_MS } from "./account-cache";
import { KEYS } from "./query-keys";
import { useServer } from "./use-server";

export const PAGED = {
  initialPageParam: "",
  getNextPageParam: ({ nextCursor }: { nextCursor: string | null }) => nextCursor,
};

export function useEvents(id: string, filter: EventQuery) {
  const call = useServer();
  return useInfiniteQuery({
    queryKey: [...KEYS.events(id), filter],
    queryFn: ({ pageParam }) =>
      call("listEvents", { id, query: { ...filter, cursor: pageParam || undefined } }),
    ...PAGED,
  });
}

export function useFleetEvents(filter: EventFilter) {
  const call = useServer();
  return useInfiniteQuery({
    queryKey: [...KEYS.fleetEvents, filter],
    queryFn: ({ pageParam }) =>
      call("listFleetEvents", { query: { ...filter, cursor: pageParam || undefined } }),
    ...PAGED,
  });
}

export function useEvent(vehicleId: string, id: string) {
  const call = useServer();
  const client = useQueryClient();
  return useQuery({
    queryKey: KEYS.event(vehicleId, id),
    queryFn: () => call("readEvent", { id }),
    // A list has it whole, but older backlog or an erasure may change it later.
    staleTime: MINUTE_MS,
    initialData: () =>
      client
        .getQueriesData<InfiniteData<EventPage>>({ queryKey: KEYS.events(vehicleId) })
        .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
        .find((event) => event.id === id),
  });
}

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
