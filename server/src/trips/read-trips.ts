import {
  conversionsOf,
  HOUR_MS,
  type Place,
  type TripFilter,
  type TripPage,
  type TripSummary,
  toInstant,
} from "@vanwarden/contract";
import { only, type Queryable } from "../platform/database/database";
import { found } from "../platform/http/refusal";
import type { NewSpan } from "./rework";
import { UNSETTLED } from "./rules/trip-finder";

export type TripRow = {
  id: string;
  vehicleId: string;
  startMs: number;
  endMs: number;
  settledMs: number;
  openUntilMs: number | null;
  distanceKm: number;
  maxKmh: number;
  carried: boolean;
  frozen: boolean;
  positionsErased: boolean;
  startPlace: Place | null;
  endPlace: Place | null;
};

/** Where a guest's history begins, with their part of the trip that was under way by their first fix. */
export type Cut = { sinceMs: number; underWay?: TripRow };

type Selection = TripFilter & { cut?: Cut };

const CUT_TRIPS = `(
  SELECT * FROM trips WHERE start_ms >= $6 AND id IS DISTINCT FROM $7 UNION ALL
  SELECT part.* FROM trips, jsonb_populate_record(trips, $8) part WHERE trips.id = $7
) AS trips`;

const TRIP_COLUMNS = `id, vehicle_id AS "vehicleId", start_ms AS "startMs", end_ms AS "endMs",
  settled_ms AS "settledMs", distance_km AS "distanceKm", max_kmh AS "maxKmh",
  frozen, positions_erased AS "positionsErased",
  carried, open_until_ms AS "openUntilMs", start_place AS "startPlace", end_place AS "endPlace"`;

const MATCHES_FILTER =
  "vehicle_id = $1 AND end_ms >= $2 AND start_ms < $3 AND distance_km >= $4 AND max_kmh >= $5";

function filterValues(vehicleId: string, filter: TripFilter, beforeMs = UNSETTLED) {
  const { from, to, minKm = 0, overKmh = -1 } = filter;
  const untilMs = Math.min(beforeMs, to ? Date.parse(to) : beforeMs);
  // A list shows tenths of a distance and whole speeds, and must agree with its filters.
  const { km, kmh } = conversionsOf(filter);
  const leastKm = Math.min(minKm, km.toMetric((Math.ceil(km.fromMetric(minKm) * 10) - 0.5) / 10));
  const leastKmh = kmh.toMetric(Math.floor(kmh.fromMetric(overKmh)) + 0.5);
  return [vehicleId, from ? Date.parse(from) : 0, untilMs, leastKm, leastKmh];
}

function selectTrips(vehicleId: string, { cut, ...filter }: Selection, beforeMs?: number) {
  const values: unknown[] = filterValues(vehicleId, filter, beforeMs);
  if (!cut) return { source: `trips WHERE ${MATCHES_FILTER}`, values };

  const { sinceMs, underWay } = cut;
  const part = underWay && {
    start_ms: underWay.startMs,
    start_place: underWay.startPlace,
    distance_km: underWay.distanceKm,
    max_kmh: underWay.maxKmh,
  };
  return {
    source: `${CUT_TRIPS} WHERE ${MATCHES_FILTER}`,
    values: [...values, sinceMs, underWay?.id, part],
  };
}

export function toTripSummary(row: TripRow, now: number): TripSummary {
  const { startMs, endMs, settledMs, openUntilMs, frozen, ...trip } = row;
  return {
    ...trip,
    startAt: toInstant(startMs),
    endAt: toInstant(endMs),
    startAddress: trip.startPlace?.en ?? null,
    endAddress: trip.endPlace?.en ?? null,
    avgKmh: trip.distanceKm / ((endMs - startMs) / HOUR_MS),
    positionsErased: trip.positionsErased || undefined,
    inProgress: settledMs === UNSETTLED && now < (openUntilMs ?? 0),
  };
}

export function readTrips(
  db: Queryable,
  vehicleId: string,
  filter: Selection,
  page: { beforeMs: number | undefined; limit: number },
): Promise<TripRow[]> {
  const { source, values } = selectTrips(vehicleId, filter, page.beforeMs);
  return db.query(
    `SELECT ${TRIP_COLUMNS} FROM ${source} ORDER BY start_ms DESC LIMIT $${values.length + 1}`,
    [...values, page.limit],
  );
}

export function readTripTotals(db: Queryable, vehicleId: string, filter: Selection) {
  const { source, values } = selectTrips(vehicleId, filter);
  return db
    .query<TripPage["totals"]>(
      `SELECT count(*) AS trips,
         coalesce(sum(distance_km) FILTER (WHERE NOT carried), 0) AS "distanceKm",
         coalesce(sum(distance_km) FILTER (WHERE carried), 0) AS "carriedKm",
         coalesce(sum((end_ms - start_ms)::float8) FILTER (WHERE NOT carried), 0) / 60000
           AS "durationMin"
       FROM ${source}`,
      values,
    )
    .then(only);
}

export function readTrip(db: Queryable, id: string): Promise<TripRow> {
  return db.query<TripRow>(`SELECT ${TRIP_COLUMNS} FROM trips WHERE id = $1`, [id]).then(found);
}

/** At each end of a span, the trip that may cross it and the next one outside. */
export function readTripsAround(db: Queryable, { vehicleId, fromMs, toMs }: NewSpan) {
  const nearest = (side: string, order: string, count: number) =>
    `(SELECT id FROM trips WHERE vehicle_id = $1 AND start_ms ${side} ORDER BY start_ms ${order} LIMIT ${count})`;
  return db.query<TripRow>(
    `SELECT ${TRIP_COLUMNS} FROM trips WHERE id = ANY(ARRAY(
       ${nearest("< $2", "DESC", 2)} UNION ${nearest("< $3", "DESC", 1)} UNION ${nearest(">= $3", "ASC", 2)}
     )) ORDER BY start_ms`,
    [vehicleId, fromMs, toMs],
  );
}
