import {
  type InfiniteData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { type EventPage, type EventQuery, MINUTE_MS } from "@vanwarden/contract";
import type { EventFilter } from "@/domain/event-pages";
import { PAGED } from "./paging";
import { KEYS } from "./query-keys";
import { useServer } from "./use-server";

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
      [KEYS.events(vehicleId), KEYS.fleetEvents]
        .flatMap((queryKey) => client.getQueriesData<InfiniteData<EventPage>>({ queryKey }))
        .flatMap(([, list]) => list?.pages.flatMap(({ items }) => items) ?? [])
        .find((event) => event.id === id),
  });
}
