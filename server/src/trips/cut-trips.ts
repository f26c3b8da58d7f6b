import { OFFLINE_AFTER_MS } from "@vanwarden/contract";
import type { Access } from "../access/vehicle-access";
import type { FindPlace } from "../geo/find-place";
import type { Point } from "../geo/fix";
import type { Database, Queryable } from "../platform/database/database";
import { readTrack } from "./read-track";
import { type Cut, readTrips, type TripRow } from "./read-trips";
import { cutTrip } from "./rules/odometer";
import { UNSETTLED } from "./rules/trip-finder";
import { inOneSnapshot } from "./snapshot";
import { readSamplesAfter } from "./track-store";

/**
 * From when a guest may see a track. Until their first fix, its points only bridge a gap, and so lie
 * where someone else has been.
 */
export async function readTrackFromMs(tx: Queryable, vehicleId: string, sinceMs: number) {
  if (sinceMs === 0) return 0;
  const start = { vehicleId, atMs: sinceMs - OFFLINE_AFTER_MS };
  for await (const samples of readSamplesAfter(tx, start)) {
    const first = samples.find((sample) => "lat" in sample);
    if (first) return Math.max(sinceMs, first.t);
  }
  return UNSETTLED;
}

/** A trip and its track, as if nothing had happened before `sinceMs`. Needs one snapshot. */
export async function readPartSince(
  tx: Queryable,
  findPlace: FindPlace,
  whole: TripRow,
  sinceMs: number,
): Promise<{ trip: TripRow; track: Point[] }> {
  const wholeTrack = await readTrack(tx, whole);
  const trackFromMs = await readTrackFromMs(tx, whole.vehicleId, sinceMs);
  if (whole.startMs >= trackFromMs) return { trip: whole, track: wholeTrack };

  const { km, maxKmh } = cutTrip(whole, wholeTrack, { fromMs: sinceMs, toMs: Infinity });
  const track = wholeTrack.filter(({ t }) => t >= trackFromMs);
  const startMs = Math.max(whole.startMs, sinceMs);
  const startPlace = track[0] ? findPlace(track[0]) : null;
  return { trip: { ...whole, startMs, startPlace, distanceKm: km, maxKmh }, track };
}

/** Undefined for someone who sees all of the history. */
export async function readCut(db: Database, findPlace: FindPlace, { id, since }: Access) {
  if (!since) return undefined;
  const sinceMs = Date.parse(since);
  return inOneSnapshot(db, async (tx): Promise<Cut> => {
    for (const beforeMs of new Set([sinceMs, await readTrackFromMs(tx, id, sinceMs)])) {
      const [last] = await readTrips(tx, id, {}, { beforeMs, limit: 1 });
      if (last && last.endMs > sinceMs)
        return { sinceMs, underWay: (await readPartSince(tx, findPlace, last, sinceMs)).trip };
    }
    return { sinceMs };
  });
}
