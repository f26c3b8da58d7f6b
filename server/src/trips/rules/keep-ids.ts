import type { FoundTrip } from "./trip-finder";

export type KnownTrip = { id: string; startMs: number; endMs: number };

// Strictly, because a carried trip shares its ends with the driven ones around it.
export function overlaps({ startMs, endMs }: KnownTrip, { start, end }: FoundTrip): boolean {
  return startMs < end.t && endMs > start.t;
}

/** A trip that grew, or was joined or split by late fixes, keeps the id of the one that it overlaps. */
export function keepIds(known: KnownTrip[], found: FoundTrip[], newId: () => string) {
  const unclaimed = known.toSorted((a, b) => a.startMs - b.startMs);
  const trips = found.map((trip) => {
    const index = unclaimed.findIndex((each) => overlaps(each, trip));
    const [claimed] = index < 0 ? [] : unclaimed.splice(index, 1);
    return { ...trip, id: claimed?.id ?? newId() };
  });
  return { trips, goneIds: unclaimed.map(({ id }) => id) };
}

/**
 * Trips that earlier rules found may have been billed. Each stays, in place of what today's rules
 * find there, unless a new fix falls into either. It settles when its track has been found again.
 */
export function keepFigures<Trip extends KnownTrip>(
  earlier: Trip[],
  found: FoundTrip[],
  newFixMs: number[],
) {
  const hasNewFix = (fromMs: number, toMs: number) =>
    newFixMs.some((t) => t >= fromMs && t <= toMs);
  const kept = earlier.flatMap((trip) => {
    const again = found.filter((each) => overlaps(trip, each));
    if (hasNewFix(trip.startMs, trip.endMs)) return [];
    if (again.some(({ start, end }) => hasNewFix(start.t, end.t))) return [];
    return [{ ...trip, settledMs: again.at(-1)?.settledMs }];
  });
  return { kept, found: found.filter((each) => !kept.some((trip) => overlaps(trip, each))) };
}
