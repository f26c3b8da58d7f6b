import {
  HOUR_MS,
  type Place,
  type TripFilter,
  type TripPage,
  type TripSummary,
  toInstant,
} from "@vanwarden/contract";
import { only, type Queryable } from "../platform/database/database";
import { found } from "../platform/http/refusal";
import { UNSETTLED } from "./rules/trip-finder";
import { TRIP_ENDS_AFTER_MS } from "./rules/trip-splitter";

export type TripRow = {
  id: string;
  vehicleId: string;
  startMs: number;
  endMs: number;
  settledMs: number;
  distanceKm: number;
  maxKmh: number;
  startPlace: Place | null;
  endPlace: Place | null;
};

const TRIP_COLUMNS = `id, vehicle_id AS "vehicleId", start_ms AS "startMs", end_ms AS "endMs",
  settled_ms AS "settledMs", distance_km AS "distanceKm", max_kmh AS "maxKmh",
  start_place AS "startPlace", end_place AS "endPlace"`;

const MATCHES_FILTER =
  "vehicle_id = $1 AND end_ms >= $2 AND start_ms < $3 AND distance_km >= $4 AND max_kmh > $5";

function filterValues(vehicleId: string, filter: TripFilter, beforeMs = UNSETTLED) {
  const { from, to, minKm = 0, overKmh = -1 } = filter;
  const untilMs = Math.min(beforeMs, to ? Date.parse(to) : beforeMs);
  return [vehicleId, from ? Date.parse(from) : 0, untilMs, minKm, overKmh];
}

export function toTripSummary(row: TripRow, now: number): TripSummary {
  const { startMs, endMs, settledMs, ...trip } = row;
  return {
    ...trip,
    startAt: toInstant(startMs),
    endAt: toInstant(endMs),
    startAddress: trip.startPlace?.en ?? null,
    endAddress: trip.endPlace?.en ?? null,
    avgKmh: trip.distanceKm / ((endMs - startMs) / HOUR_MS),
    inProgress: settledMs === UNSETTLED && now - endMs < TRIP_ENDS_AFTER_MS,
  };
}

export function readTrips(
  db: Queryable,
  vehicleId: string,
  filter: TripFilter,
  page: { beforeMs: number | undefined; limit: number },
): Promise<TripRow[]> {
  return db.query(
    `SELECT ${TRIP_COLUMNS} FROM trips WHERE ${MATCHES_FILTER} ORDER BY start_ms DESC LIMIT $6`,
    [...filterValues(vehicleId, filter, page.beforeMs), page.limit],
  );
}

export function readTripTotals(db: Queryable, vehicleId: string, filter: TripFilter) {
  return db
    .query<TripPage["totals"]>(
      `SELECT count(*) AS trips, coalesce(sum(distance_km), 0) AS "distanceKm",
              coalesce(sum((end_ms - start_ms)::float8), 0) / 60000 AS "durationMin"
       FROM trips WHERE ${MATCHES_FILTER}`,
      filterValues(vehicleId, filter),
    )
    .then(only);
}

export function readTrip(db: Queryable, id: string): Promise<TripRow> {
  return db.query<TripRow>(`SELECT ${TRIP_COLUMNS} FROM trips WHERE id = $1`, [id]).then(found);
}

export async function readTripAt(db: Queryable, vehicleId: string, at: number) {
  const [latest] = await readTrips(db, vehicleId, {}, { beforeMs: at + 1, limit: 1 });
  return latest && latest.endMs >= at ? latest : null;
}
