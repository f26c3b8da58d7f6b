import {
  EVENT_CATALOGUE,
  EVENT_CATEGORIES,
  eventTypeOf,
  isUrgent,
  permits,
  type Rental,
  toInstant,
} from "@vanwarden/contract";
import { type Access, sinceMsOf } from "../access/vehicle-access";
import type { Queryable } from "../platform/database/database";
import { found } from "../platform/http/refusal";
import { isErasedBetween } from "../trips/erased-spans";
import { UNSETTLED } from "../trips/rules/trip-finder";
import { workedInUntil } from "../trips/worked-in-until";
import { backlogOwedFrom } from "../units/owed-backlog";
import { AWAITS_TRIP_WORK } from "./outdated-statements";
import { type StatementFacts, toStatement } from "./rules/figures";

export type RentalRecord = {
  id: string;
  vehicleId: string;
  reference: string;
  startMs: number;
  dueMs: number;
  returnedMs: number | null;
  includedKm: number | null;
};

export const RECORD_COLUMNS = `r.id, r.vehicle_id AS "vehicleId", r.reference,
  r.start_ms AS "startMs", r.due_ms AS "dueMs", r.returned_ms AS "returnedMs",
  r.included_km AS "includedKm"`;

export type RentalRow = RentalRecord &
  StatementFacts & { arrival: number; positionsErased: boolean };

const CALM_CODES = Object.keys(EVENT_CATALOGUE)
  .map(Number)
  .filter((code) => eventTypeOf(code)?.calm);

// Counted when read, since an alarm in backlog changes no trip.
const ALARMS = `ARRAY(
  SELECT json_build_object('code', code, 'times', count(*)) FROM events
  WHERE vehicle_id = r.vehicle_id AND category = ANY('{${EVENT_CATEGORIES.filter(isUrgent)}}')
    AND occurred_at >= to_timestamp(r.start_ms / 1000.0)
    AND occurred_at < coalesce(to_timestamp(r.returned_ms / 1000.0), 'infinity')
    AND code <> ALL('{${CALM_CODES}}') AND detail ->> 'muted' IS NULL
  GROUP BY code ORDER BY min(occurred_at))`;

const SELECT_ROWS = `SELECT ${RECORD_COLUMNS}, r.arrival,
    ${isErasedBetween("r.vehicle_id", "r.start_ms", "r.returned_ms")} AS "positionsErased",
    s.figures, ${ALARMS} AS alarms,
    ${workedInUntil("r.vehicle_id")} AS "reportedMs",
    ${backlogOwedFrom("r.vehicle_id")} AS "owedFromMs",
    s.outdated_ms IS NOT NULL OR ${AWAITS_TRIP_WORK} OR EXISTS (
      SELECT FROM fix_inbox WHERE backlog_from IS NOT NULL
        AND (backlog_from ->> r.vehicle_id::text)::bigint <= coalesce(r.returned_ms, ${UNSETTLED})
    ) AS "isOutdated"
  FROM rentals r JOIN statements s ON s.rental_id = r.id`;

/** SQL for the rentals of which this user is a guest. */
const rentalsOfGuest = (userId: string) =>
  `SELECT rental_id FROM grants WHERE user_id = ${userId} AND rental_id IS NOT NULL`;

export function toPeriod({ id, reference, startMs, dueMs, returnedMs }: RentalRecord) {
  const returnedAt = returnedMs === null ? null : toInstant(returnedMs);
  return { id, reference, startAt: toInstant(startMs), dueAt: toInstant(dueMs), returnedAt };
}

export function toRental(row: RentalRow): Rental {
  const { vehicleId, includedKm, positionsErased } = row;
  return { ...toPeriod(row), vehicleId, includedKm, positionsErased, statement: toStatement(row) };
}

export function readRental(db: Queryable, id: string): Promise<RentalRow> {
  return db.query<RentalRow>(`${SELECT_ROWS} WHERE r.id = $1`, [id]).then(found);
}

export async function readRentalAt(db: Queryable, vehicle: Access, atMs: number) {
  const [rental = null] = await db.query<{ id: string; reference: string }>(
    `SELECT id, reference FROM (
       SELECT * FROM rentals WHERE vehicle_id = $3 AND start_ms <= $4 ORDER BY start_ms DESC LIMIT 1
     ) AS r WHERE (returned_ms > $4) IS NOT FALSE
       AND ($1::uuid IS NULL OR start_ms >= $2 AND id IN (${rentalsOfGuest("$1")}))`,
    [
      permits(vehicle.role, "rent_out") ? null : vehicle.userId,
      sinceMsOf(vehicle),
      vehicle.id,
      atMs,
    ],
  );
  return rental;
}

export function askedFor(vehicles: Access[], { vehicleId }: { vehicleId?: string }): Access[] {
  return vehicles.filter(({ id }) => id === (vehicleId ?? id));
}

export const sortKeyOf = ({ startMs, arrival }: RentalRow) => [startMs, arrival];

/**
 * The next rentals after this sort key. They can only be of the vehicles whose next one comes first,
 * so the work does not grow with the history.
 */
export function readRentals(db: Queryable, vehicles: Access[], after: number[], limit: number) {
  const [startMs = UNSETTLED, arrival = 0] = after;
  const managed = vehicles.filter(({ role }) => permits(role, "rent_out"));
  const rented = vehicles.filter(({ role }) => !permits(role, "rent_out"));
  const following = "(start_ms, arrival) < ($1, $2)";
  const inOrder = "ORDER BY start_ms DESC, arrival DESC";
  const nextOf = (vehicleId: string, count: string, fromMs = "0") => `LATERAL (
    SELECT id, start_ms, arrival FROM rentals WHERE vehicle_id = ${vehicleId} AND ${following}
      AND start_ms >= ${fromMs}
    ${inOrder} LIMIT ${count}) AS next`;
  return db.query<RentalRow>(
    `${SELECT_ROWS} WHERE r.id = ANY(ARRAY(
       SELECT id FROM (
         SELECT next.* FROM (
           SELECT id, CASE WHEN count(*) OVER () = $3 THEN min(start_ms) OVER () ELSE 0 END AS from_ms
           FROM (
             SELECT managed.id, start_ms
             FROM unnest($4::uuid[]) AS managed(id), ${nextOf("managed.id", "1")}
             ${inOrder} LIMIT $3
           ) AS leading_vehicles
         ) AS first, ${nextOf("first.id", "$3", "first.from_ms")}
         UNION ALL
         SELECT id, start_ms, arrival FROM rentals
         JOIN unnest($5::uuid[], $6::bigint[]) AS rented(vehicle_id, since_ms) USING (vehicle_id)
         WHERE id = ANY(ARRAY(${rentalsOfGuest("$7")})) AND start_ms >= since_ms AND ${following}
       ) AS candidates ${inOrder} LIMIT $3
     )) ${inOrder}`,
    [
      startMs,
      arrival,
      limit,
      managed.map(({ id }) => id),
      rented.map(({ id }) => id),
      rented.map(sinceMsOf),
      rented[0]?.userId,
    ],
  );
}
