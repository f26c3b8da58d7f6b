import { useQuery } from "@tanstack/react-query";
import { type Trip, type TripSummary, toInstant } from "@vanwarden/contract";
import { RETRY_EVERY_MS } from "./account-cache";
import { KEYS } from "./query-keys";
import { useServer } from "./use-server";

// Native maps slow down, and then crash, on much longer lines.
const TRACK_POINTS = 1000;

const FIGURES: (keyof TripSummary)[] = [
  "id",
  "startAt",
  "endAt",
  "distanceKm",
  "maxKmh",
  "carried",
  "inProgress",
  "positionsErased",
];

/** Backlog can change a trip, or merge it into another, so this follows whichever covers its time. */
export function useTrip(vehicleId: string, tripId: string) {
  const call = useServer();
  const read = (id: string) => call("readTrip", { id, query: { maxPoints: TRACK_POINTS } });

  // The list is cheap, and a long track is not.
  async function follow(shown: Trip, isInvalid?: boolean) {
    const query = { from: toInstant(Date.parse(shown.startAt) + 1), to: shown.endAt };
    const { items } = await call("listTrips", { id: vehicleId, query });
    const current = items.find(({ id }) => id === shown.id) ?? items.at(-1);
    const isUnchanged = current && FIGURES.every((name) => current[name] === shown[name]);
    const mayHaveLostMore = isInvalid && current?.positionsErased;
    return isUnchanged && !mayHaveLostMore ? shown : read((current ?? shown).id);
  }

  return useQuery({
    queryKey: KEYS.trip(vehicleId, tripId),
    queryFn({ client, queryKey }) {
      const shown = client.getQueryData<Trip>(queryKey);
      const isInvalid = client.getQueryState(queryKey)?.isInvalidated;
      return shown ? follow(shown, isInvalid) : read(tripId);
    },
    refetchInterval: 2 * RETRY_EVERY_MS,
  });
}
