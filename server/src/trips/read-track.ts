import type { Point } from "../geo/fix";
import { only, type Queryable } from "../platform/database/database";
import { decodePoints } from "./binary-fixes";
import type { TripRow } from "./read-trips";
import { conclude, feed, UNSETTLED } from "./rules/trip-finder";
import { readPagesAfter, readSamplesAfter, resumeBefore } from "./track-store";

/** The points since the last checkpoint are not stored, but found again from their few fixes. */
async function readTail(tx: Queryable, vehicleId: string): Promise<Point[]> {
  const { finder, atMs } = await resumeBefore(tx, vehicleId, UNSETTLED);
  const { samples } = only(await readPagesAfter(tx, [{ vehicleId, atMs }], UNSETTLED));
  return [...feed(finder, samples).points, ...conclude(finder).points];
}

/** For a trip that earlier rules found where today's find none. */
async function readRawTrack(tx: Queryable, { vehicleId, startMs, endMs }: TripRow) {
  const points: Point[] = [];
  for await (const samples of readSamplesAfter(tx, { vehicleId, atMs: startMs - 1 })) {
    for (const { t, ...sample } of samples) {
      if (t > endMs) return points;
      if ("lat" in sample)
        points.push({ t, lat: sample.lat, lon: sample.lon, kmh: sample.kmh ?? 0 });
    }
  }
  return points;
}

/** Needs the snapshot that `trip` was read in, or a growing trip would not match its points. */
export async function readTrack(tx: Queryable, trip: TripRow): Promise<Point[]> {
  const { bytes, lastMs } = only(
    await tx.query<{ bytes: Buffer; lastMs: number }>(
      `SELECT coalesce(string_agg(points, '' ORDER BY at_ms), '') AS bytes,
              coalesce(max(at_ms), 0) AS "lastMs"
       FROM track_checkpoints WHERE vehicle_id = $1 AND at_ms >= $2 AND at_ms <= coalesce(
         (SELECT min(at_ms) FROM track_checkpoints WHERE vehicle_id = $1 AND at_ms >= $3), $3)`,
      [trip.vehicleId, trip.startMs, trip.settledMs],
    ),
  );
  const tail = lastMs < trip.settledMs ? await readTail(tx, trip.vehicleId) : [];
  const track = decodePoints(bytes)
    .concat(tail)
    .filter(({ t }) => t >= trip.startMs && t <= trip.endMs);
  return track.length > 1 ? track : readRawTrack(tx, trip);
}
