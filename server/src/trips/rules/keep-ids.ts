import type { FoundTrip } from "./trip-finder";

export type KnownTrip = { id: string; startMs: number; endMs: number };

/** A trip that grew, or was joined or split by late fixes, keeps the id of the one that it overlaps. */
export function keepIds(known: KnownTrip[], found: FoundTrip[], newId: () => string) {
  const unclaimed = known.toSorted((a, b) => a.startMs - b.startMs);
  const trips = found.map((trip) => {
    const index = unclaimed.findIndex(
      ({ startMs, endMs }) => startMs <= trip.end.t && endMs >= trip.start.t,
    );
    const [claimed] = index < 0 ? [] : unclaimed.splice(index, 1);
    return { ...trip, id: claimed?.id ?? newId() };
  });
  return { trips, goneIds: unclaimed.map(({ id }) => id) };
}
