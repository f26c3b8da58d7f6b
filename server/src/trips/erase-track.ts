import type { FindPlace } from "../geo/find-place";
import type { Point } from "../geo/fix";
import { only, type Queryable } from "../platform/database/database";
import { readTrack } from "./read-track";
import { readTrip, readTripsAround, type TripRow } from "./read-trips";
import type { NewSpan, Rework } from "./rework";
import { isNear } from "./rules/evidence";
import { lengthKm, odometerOf } from "./rules/odometer";
import { resumeBefore } from "./track-store";
import { unpackFixes } from "./unpack-fixes";
import { reworkSpans, reworkVehicles } from "./update-trips";
import { writeTrips } from "./write-trips";

const FIXES_PER_STEP = 20_000;

const FREEZE = "frozen = true, open_until_ms = NULL";

/** A trip that crosses an end of the erased span, or lies next to it. */
type Edge = { trip: TripRow; track: Point[] };

async function readEdge(tx: Queryable, trip: TripRow): Promise<Edge> {
  return { trip, track: await readTrack(tx, trip) };
}

async function removeFixes(tx: Queryable, { vehicleId, fromMs, toMs }: NewSpan) {
  await unpackFixes(
    tx,
    [fromMs, toMs].map((ms) => ({ vehicleId, fromMs: ms, toMs: ms })),
  );
  const { finder } = await resumeBefore(tx, vehicleId, toMs);
  const within = (time: string) => `vehicle_id = $1 AND ${time} >= $2 AND ${time} < $3`;
  const { wasOn } = only(
    await tx.query<{ wasOn: boolean | null }>(
      `WITH packs AS (DELETE FROM fix_packs WHERE ${within("to_ms")}),
       checkpoints AS (DELETE FROM track_checkpoints WHERE ${within("at_ms")}),
       removed AS (DELETE FROM fixes WHERE ${within("at_ms")} RETURNING ignition)
       SELECT bool_or(ignition) AS "wasOn" FROM removed`,
      [vehicleId, fromMs, toMs],
    ),
  );
  // "On" tells the finder that the ignition is wired, so that a later tow still counts as carried.
  await tx.query(
    "INSERT INTO fixes (vehicle_id, at_ms, ignition, boundary) VALUES ($1, $2, $3, 'erased')",
    [vehicleId, fromMs, finder.ignition.isWired || wasOn],
  );
}

async function eraseFromTrips(tx: Queryable, { vehicleId, fromMs, toMs }: NewSpan) {
  await tx.query(
    `UPDATE trips SET ${FREEZE}, positions_erased = true,
       start_place = CASE WHEN start_ms < $2 THEN start_place END,
       end_place = CASE WHEN end_ms >= $3 THEN end_place END
     WHERE vehicle_id = $1 AND end_ms >= $2 AND start_ms < $3 AND start_ms >= coalesce(
       (SELECT max(start_ms) FROM trips WHERE vehicle_id = $1 AND start_ms < $2), 0)`,
    [vehicleId, fromMs, toMs],
  );
}

function wouldChange(trip: TripRow, { trips, resumedAtMs, reachedMs }: Rework): boolean {
  if (trip.settledMs <= resumedAtMs || trip.settledMs > reachedMs) return false;
  return !trips.some(
    ({ start, end, distanceM, maxKmh, carried }) =>
      start.t === trip.startMs &&
      end.t === trip.endMs &&
      distanceM / 1000 === trip.distanceKm &&
      maxKmh === trip.maxKmh &&
      carried === trip.carried,
  );
}

/** Otherwise later fixes could lengthen a frozen trip, and their distance would count nowhere. */
async function cutAt(tx: Queryable, findPlace: FindPlace, vehicleId: string, times: number[]) {
  await tx.query(
    `INSERT INTO fixes AS old (vehicle_id, at_ms, boundary) SELECT $1, unnest($2::bigint[]), 'cut'
     ON CONFLICT (vehicle_id, at_ms) DO UPDATE SET boundary = coalesce(old.boundary, 'cut')`,
    [vehicleId, times],
  );
  const spans = times.map((ms) => ({ vehicleId, fromMs: ms, toMs: ms, mayBePacked: true }));
  if (spans.length > 0) await reworkVehicles(tx, findPlace, [spans]);
}

/** A trip that bridged a gap can begin or end at an erased position, although its time lies outside. */
async function eraseLostEnds(tx: Queryable, before: Edge, { trip, track }: Edge) {
  const stays = (was?: Point, is?: Point) => Boolean(was && is && isNear(was, is));
  await tx.query(
    `UPDATE trips SET positions_erased = true,
       start_place = CASE WHEN $2 THEN start_place END, end_place = CASE WHEN $3 THEN end_place END
     WHERE id = $1 AND NOT ($2 AND $3)`,
    [trip.id, stays(before.track[0], track[0]), stays(before.track.at(-1), track.at(-1))],
  );
}

/** Leaves out a gap beside the erased span, whose backlog may yet come. */
async function noteErasedKm(tx: Queryable, before: Edge, { trip, track }: Edge, span: NewSpan) {
  const odometer = odometerOf(trip, before.track);
  await tx.query(
    "UPDATE trips SET erased_km = least(coalesce(erased_km, 0) + $2, distance_km - $3) WHERE id = $1",
    [trip.id, odometer(span.toMs) - odometer(span.fromMs), lengthKm(track)],
  );
}

/**
 * Erases the latest part of a span, and returns where that part began. Going backwards, the checkpoints
 * after the span, which remember its last positions, are reworked only once. Needs `holdTrips`.
 */
export async function eraseTrack(tx: Queryable, findPlace: FindPlace, left: NewSpan) {
  const { vehicleId, toMs } = left;
  const [limit] = await tx.query<{ fromMs: number }>(
    `SELECT at_ms AS "fromMs" FROM fixes WHERE vehicle_id = $1 AND at_ms > $2 AND at_ms < $3
     ORDER BY at_ms DESC OFFSET ${FIXES_PER_STEP} LIMIT 1`,
    [vehicleId, left.fromMs, toMs],
  );
  const span = { ...left, ...limit };
  const edges: Edge[] = [];
  for (const trip of await readTripsAround(tx, span)) edges.push(await readEdge(tx, trip));

  await removeFixes(tx, span);
  await eraseFromTrips(tx, span);
  const rework = only(await reworkSpans(tx, [span]));
  await tx.query(`UPDATE trips SET ${FREEZE} WHERE id = ANY($1)`, [
    edges.filter(({ trip }) => wouldChange(trip, rework)).map(({ trip }) => trip.id),
  ]);
  await writeTrips(tx, findPlace, [rework]);

  for (const edge of edges) {
    const trip = await readTrip(tx, edge.trip.id);
    if (!trip.frozen) continue;
    const outside = [trip.startMs, trip.endMs].filter((ms) => ms < left.fromMs || ms >= toMs);
    if (!edge.trip.frozen) await cutAt(tx, findPlace, vehicleId, outside);
    const after = await readEdge(tx, trip);
    await eraseLostEnds(tx, edge, after);
    await noteErasedKm(tx, edge, after, span);
  }
  return span.fromMs;
}
