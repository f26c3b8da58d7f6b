import { randomUUID } from "node:crypto";
import type { FindPlace } from "../geo/find-place";
import { columnsOf, type Queryable } from "../platform/database/database";
import { growFrozenTrip } from "./frozen-trips";
import type { Rework } from "./rework";
import { type KnownTrip, keepFigures, keepIds, overlaps } from "./rules/keep-ids";

type StoredTrip = KnownTrip & {
  vehicleId: string;
  isRedone: boolean;
  predatesIgnition: boolean;
  frozen: boolean;
  mayGrow: boolean;
  settledMs: number;
};

/** The trips that had ended within each reworked stretch, and any frozen or earlier ones that reach into it. */
function readReworkedTrips(tx: Queryable, reworks: Rework[]): Promise<StoredTrip[]> {
  return tx.query(
    `SELECT trip.* FROM unnest($1::uuid[], $2::bigint[], $3::bigint[], $4::bigint[])
       AS redone(id, earliest_ms, from_ms, to_ms), LATERAL (
         SELECT id, vehicle_id AS "vehicleId", start_ms AS "startMs", end_ms AS "endMs",
                predates_ignition AS "predatesIgnition", frozen, settled_ms AS "settledMs",
                erased_km IS NOT NULL AS "mayGrow",
                start_ms >= earliest_ms AND settled_ms > from_ms AND settled_ms <= to_ms AS "isRedone"
         FROM trips WHERE vehicle_id = redone.id AND start_ms <= to_ms AND start_ms >= coalesce(
           (SELECT max(start_ms) FROM trips WHERE vehicle_id = redone.id AND start_ms < earliest_ms), 0)
         ORDER BY start_ms
       ) AS trip
     WHERE "isRedone" OR ("predatesIgnition" OR frozen) AND "endMs" > earliest_ms`,
    [
      reworks.map(({ span }) => span.vehicleId),
      ...columnsOf(reworks, "earliestStartMs", "resumedAtMs", "reachedMs"),
    ],
  );
}

/** A frozen trip settles where what is left of its track does, which is how far that is read. */
function resettle({ trips, finder, resumedAtMs, reachedMs }: Rework, trip: StoredTrip) {
  if (trip.settledMs <= resumedAtMs || trip.settledMs > reachedMs) return [];
  const rest = trips.findLast((each) => overlaps(trip, each));
  return { id: trip.id, settledMs: rest?.settledMs ?? Math.min(trip.settledMs, finder.heardMs) };
}

function changesOf(rework: Rework, stored: StoredTrip[]) {
  const { vehicleId, fromMs, toMs } = rework.span;
  const frozen = stored.filter((trip) => trip.vehicleId === vehicleId && trip.frozen);
  const own = stored.filter((trip) => trip.vehicleId === vehicleId && !trip.frozen);
  const others = rework.trips.filter((each) => !frozen.some((trip) => overlaps(trip, each)));
  const earlier = own.filter((trip) => trip.predatesIgnition);
  const { kept, found } = keepFigures(earlier, others, rework.newFixMs);
  const replaced = own.filter((trip) => !kept.some(({ id }) => id === trip.id));
  const { trips, goneIds } = keepIds(replaced, found, randomUUID);
  const times = [
    ...replaced.flatMap(({ startMs, endMs }) => [startMs, endMs]),
    ...trips.flatMap(({ start, end }) => [start.t, end.t]),
  ];
  return {
    span: { vehicleId, fromMs: Math.min(fromMs, ...times), toMs: Math.max(toMs, ...times) },
    goneIds,
    grown: frozen
      .filter(({ mayGrow, startMs, endMs }) => mayGrow && startMs < toMs && endMs > fromMs)
      .map(({ id }) => ({ id, span: rework.span })),
    trips: trips.map((trip) => ({ ...trip, vehicleId })),
    resettled: kept
      .filter((trip) => trip.isRedone)
      .map(({ id, settledMs = rework.finder.heardMs }) => ({ id, settledMs }))
      .concat(frozen.flatMap((trip) => resettle(rework, trip))),
  };
}

/**
 * Replaces the trips that had ended within each reworked stretch by those found there now. Returns the
 * spans within which fixes or trips have changed.
 */
export async function writeTrips(tx: Queryable, findPlace: FindPlace, reworks: Rework[]) {
  const stored = await readReworkedTrips(tx, reworks);
  const changes = reworks.map((rework) => changesOf(rework, stored));
  const goneIds = changes.flatMap((each) => each.goneIds);
  const resettled = changes.flatMap((each) => each.resettled);
  const grown = changes.flatMap((each) => each.grown);
  const rows = changes
    .flatMap((each) => each.trips)
    .map((trip) => ({
      id: trip.id,
      vehicle_id: trip.vehicleId,
      start_ms: trip.start.t,
      end_ms: trip.end.t,
      distance_km: trip.distanceM / 1000,
      max_kmh: trip.maxKmh,
      carried: trip.carried,
      settled_ms: trip.settledMs,
      open_until_ms: trip.openUntilMs,
      predates_ignition: false,
      frozen: false,
      positions_erased: false,
      start_place: findPlace(trip.start),
      end_place: findPlace(trip.end),
    }));
  const spans = changes.map(({ span }) => span);
  if (rows.length + goneIds.length + resettled.length + grown.length === 0) return spans;

  await tx.query(
    `WITH gone AS (DELETE FROM trips WHERE id = ANY($2)),
     resettled AS (
       UPDATE trips SET settled_ms = kept.settled_ms
       FROM unnest($3::uuid[], $4::bigint[]) AS kept(id, settled_ms)
       WHERE trips.id = ANY($3) AND trips.id = kept.id
     )
     INSERT INTO trips SELECT * FROM json_populate_recordset(NULL::trips, $1)
     ON CONFLICT (id) DO UPDATE SET
       start_ms = excluded.start_ms, end_ms = excluded.end_ms, settled_ms = excluded.settled_ms,
       distance_km = excluded.distance_km, max_kmh = excluded.max_kmh, carried = excluded.carried,
       open_until_ms = excluded.open_until_ms, predates_ignition = false,
       start_place = excluded.start_place, end_place = excluded.end_place`,
    [JSON.stringify(rows), goneIds, ...columnsOf(resettled, "id", "settledMs")],
  );
  for (const { id, span } of grown) await growFrozenTrip(tx, id, span);
  return spans;
}
