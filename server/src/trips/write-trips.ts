import { randomUUID } from "node:crypto";
import type { FindPlace } from "../geo/find-place";
import { columnsOf, type Queryable } from "../platform/database/database";
import type { Rework } from "./rework";
import { type KnownTrip, keepIds } from "./rules/keep-ids";

/** Replaces the trips that had ended within each reworked stretch by those found there now. */
export async function writeTrips(tx: Queryable, findPlace: FindPlace, reworks: Rework[]) {
  const known = await tx.query<KnownTrip & { vehicleId: string }>(
    `SELECT trip.* FROM unnest($1::uuid[], $2::bigint[], $3::bigint[], $4::bigint[])
       AS redone(id, earliest_ms, from_ms, to_ms), LATERAL (
         SELECT id, vehicle_id AS "vehicleId", start_ms AS "startMs", end_ms AS "endMs" FROM trips
         WHERE vehicle_id = redone.id AND start_ms BETWEEN earliest_ms AND to_ms
           AND settled_ms > from_ms AND settled_ms <= to_ms
         ORDER BY start_ms
       ) AS trip`,
    [
      reworks.map(({ span }) => span.vehicleId),
      ...columnsOf(reworks, "earliestStartMs", "resumedAtMs", "reachedMs"),
    ],
  );

  const gone: string[] = [];
  const rows = reworks.flatMap(({ span: { vehicleId }, trips: found }) => {
    const own = known.filter((trip) => trip.vehicleId === vehicleId);
    const { trips, goneIds } = keepIds(own, found, randomUUID);
    gone.push(...goneIds);
    return trips.map((trip) => ({
      id: trip.id,
      vehicle_id: vehicleId,
      start_ms: trip.start.t,
      end_ms: trip.end.t,
      distance_km: trip.distanceM / 1000,
      max_kmh: trip.maxKmh,
      settled_ms: trip.settledMs,
      start_place: findPlace(trip.start),
      end_place: findPlace(trip.end),
    }));
  });
  if (rows.length + gone.length === 0) return;

  await tx.query(
    `WITH gone AS (DELETE FROM trips WHERE id = ANY($2))
     INSERT INTO trips SELECT * FROM json_populate_recordset(NULL::trips, $1)
     ON CONFLICT (id) DO UPDATE SET
       start_ms = excluded.start_ms, end_ms = excluded.end_ms, settled_ms = excluded.settled_ms,
       distance_km = excluded.distance_km, max_kmh = excluded.max_kmh,
       start_place = excluded.start_place, end_place = excluded.end_place`,
    [JSON.stringify(rows), gone],
  );
}
