import { useQuery } from "@tanstack/react-query";
import { DAY_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { useMemo, useState } from "react";
import { positionOf, type VehicleStatus } from "@/domain/vehicle-status";
import { extendTrack, type LivePoint, liveSpeed } from "@/domain/whereabouts";
import { RETRY_EVERY_MS } from "./account-cache";
import { KEYS } from "./query-keys";
import { useServer } from "./use-server";

const TRACK_POINTS = 500;

/** The track of the trip under way, up to the live position. It is fetched seldom, and grows in between. */
export function useTripUnderWay(id: string, status: VehicleStatus, isWatched: boolean) {
  const call = useServer();
  const { state, now } = status;
  const isMoving = liveSpeed(status) !== null;

  const { data: trip } = useQuery({
    queryKey: KEYS.tripUnderWay(id),
    async queryFn() {
      const { items } = await call("listTrips", { id, query: { from: toInstant(now - DAY_MS) } });
      const [latest] = items;
      return latest?.inProgress
        ? call("readTrip", { id: latest.id, query: { maxPoints: TRACK_POINTS } })
        : null;
    },
    enabled: isWatched,
    gcTime: 0,
    refetchInterval: (query) => (isMoving && !query.state.data ? RETRY_EVERY_MS : MINUTE_MS),
  });

  const [livePoints, setLivePoints] = useState<LivePoint[]>([]);
  const position = state && positionOf(state);
  if (position && state.fixAt && state.fixAt !== livePoints.at(-1)?.t)
    setLivePoints([...livePoints.slice(-TRACK_POINTS), { ...position, t: state.fixAt }]);

  return useMemo(() => (trip ? extendTrack(trip, livePoints) : undefined), [trip, livePoints]);
}
