import type { Access } from "../access/vehicle-access";
import type { FindPlace } from "../geo/find-place";
import type { Point } from "../geo/fix";
import type { Database, Queryable } from "../platform/database/database";
import { readTrack } from "./read-track";
import { type Cut, readTrips, type TripRow } from "./read-trips";
import { cutTrip } from "./rules/odometer";
import { inOneSnapshot } from "./snapshot";

/** A trip and its track, as if nothing had happened before `sinceMs`. Needs one snapshot. */
export async function readPartSince(
  tx: Queryable,
  findPlace: FindPlace,
  whole: TripRow,
  sinceMs: number,
): Promise<{ trip: TripRow; track: Point[] }> {
  const wholeTrack = await readTrack(tx, whole);
  if (whole.startMs >= sinceMs) return { trip: whole, track: wholeTrack };

  const { points, km, maxKmh } = cutTrip(whole, wholeTrack, { fromMs: sinceMs, toMs: Infinity });
  const startPlace = points[0] ? findPlace(points[0]) : null;
  return {
    trip: { ...whole, startMs: sinceMs, startPlace, distanceKm: km, maxKmh },
    track: points,
  };
}

/** Undefined for someone who sees all of the history. */
export async function readCut(db: Database, findPlace: FindPlace, { id, since }: Access) {
  if (!since) return undefined;
  const sinceMs = Date.parse(since);
  return inOneSnapshot(db, async (tx): Promise<Cut> => {
    const [last] = await readTrips(tx, id, {}, { beforeMs: sinceMs, limit: 1 });
    if (!last || last.endMs <= sinceMs) return { sinceMs };
    return { sinceMs, underWay: (await readPartSince(tx, findPlace, last, sinceMs)).trip };
  });
}
