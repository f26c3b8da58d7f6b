import type { Fix, Point } from "../geo/fix";
import { only, type Queryable } from "../platform/database/database";
import { PACKED_FIXES_SQL, unpackFixes } from "./packed-fixes";
import type { TripRow } from "./read-trips";
import { resumeFinder } from "./rework";
import { conclude, feed, UNSETTLED } from "./rules/trip-finder";
import { readCheckpointsBefore, readPagesAfter } from "./track-store";

/** The points since the last checkpoint are not stored, but found again from their few fixes. */
async function readTail(tx: Queryable, vehicleId: string): Promise<Point[]> {
  const checkpoints = await readCheckpointsBefore(tx, [{ vehicleId, atMs: UNSETTLED }]);
  const { finder, atMs } = resumeFinder(checkpoints.get(vehicleId));
  const { fixes } = only(await readPagesAfter(tx, [{ vehicleId, atMs }], UNSETTLED));
  return [...feed(finder, fixes).points, ...conclude(finder).points];
}

/** Needs the snapshot that `trip` was read in, or a growing trip would not match its points. */
export async function readTrack(tx: Queryable, trip: TripRow): Promise<Point[]> {
  const { packed, lastMs } = only(
    await tx.query<{ packed: Buffer; lastMs: number }>(
      `SELECT coalesce(string_agg(points, '' ORDER BY at_ms), '') AS packed,
              coalesce(max(at_ms), 0) AS "lastMs"
       FROM track_checkpoints WHERE vehicle_id = $1 AND at_ms >= $2 AND at_ms <= coalesce(
         (SELECT min(at_ms) FROM track_checkpoints WHERE vehicle_id = $1 AND at_ms >= $3), $3)`,
      [trip.vehicleId, trip.startMs, trip.settledMs],
    ),
  );
  const tail = lastMs < trip.settledMs ? await readTail(tx, trip.vehicleId) : [];
  return (unpackFixes(packed) as Point[])
    .concat(tail)
    .filter(({ t }) => t >= trip.startMs && t <= trip.endMs);
}

export async function readFixesAround(
  tx: Queryable,
  vehicleId: string,
  at: number,
): Promise<Fix[]> {
  const rows = await tx.query<{ packed: Buffer }>(
    `SELECT ${PACKED_FIXES_SQL} AS packed FROM (
       (SELECT * FROM fixes WHERE vehicle_id = $1 AND at_ms <= $2 ORDER BY at_ms DESC LIMIT 8)
       UNION ALL
       (SELECT * FROM fixes WHERE vehicle_id = $1 AND at_ms > $2 ORDER BY at_ms LIMIT 8)
     ) AS nearby`,
    [vehicleId, at],
  );
  return unpackFixes(only(rows).packed);
}
