import { randomUUID } from "node:crypto";
import {
  MINUTE_MS,
  type NewRental,
  type RentalChange,
  rentalTimeProblems,
} from "@vanwarden/contract";
import { toPhones } from "../access/topics";
import type { VisibleVehicle } from "../access/vehicle-access";
import { publish } from "../platform/bus/publish";
import type { Queryable } from "../platform/database/database";
import { found, invalidField, Refusal } from "../platform/http/refusal";
import type { StepContext } from "../state/step-unit";
import { lockRentals } from "./locks";
import { outdateStatement } from "./outdated-statements";
import { RECORD_COLUMNS, type RentalRecord, toPeriod } from "./read-rentals";
import { moveGuests, removeGuests } from "./rental-guests";
import { speedLimitOf } from "./speed-limit";

const PROBLEMS = {
  before_start: "must lie after the hand-over",
  in_future: "must not lie in the future",
};

/** A caller's "now" may be a little ahead of ours. */
function toPastMs(at: string, now: number): number {
  const ms = Date.parse(at);
  return ms - now <= MINUTE_MS ? Math.min(ms, now) : ms;
}

export async function lockRental(tx: Queryable, vehicleId: string, id: string) {
  await lockRentals(tx, vehicleId);
  return found(
    await tx.query<RentalRecord>(`SELECT ${RECORD_COLUMNS} FROM rentals r WHERE id = $1`, [id]),
  );
}

/** The first other rental that shares any time with this one. */
async function findOverlap(tx: Queryable, { id, vehicleId, startMs, returnedMs }: RentalRecord) {
  const [other] = await tx.query<RentalRecord>(
    `SELECT ${RECORD_COLUMNS} FROM rentals r WHERE vehicle_id = $1 AND id <> $2
       AND (returned_ms > $3) IS NOT FALSE AND (start_ms < $4) IS NOT FALSE
     ORDER BY start_ms LIMIT 1`,
    [vehicleId, id, startMs, returnedMs],
  );
  return other;
}

async function check(tx: Queryable, rental: RentalRecord, now: number) {
  const [wrong] = rentalTimeProblems(rental, now);
  if (wrong) {
    throw invalidField(wrong.field, PROBLEMS[wrong.problem]);
  }
  const other = await findOverlap(tx, rental);
  if (other) {
    throw new Refusal("rental_overlap", "The vehicle has another rental in that time.", {
      rental: toPeriod(other),
    });
  }
}

async function save(tx: Queryable, rental: RentalRecord, now: number, idempotencyKey?: string) {
  const { id, vehicleId, reference, startMs, dueMs, returnedMs, includedKm } = rental;
  await check(tx, rental, now);
  await tx.query(
    `INSERT INTO rentals AS old (id, vehicle_id, reference, start_ms, due_ms, returned_ms,
                                 included_km, idempotency_key, speed_limit_kmh)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, ${speedLimitOf("$2")})
     ON CONFLICT (id) DO UPDATE SET
       reference = $3, start_ms = $4, due_ms = $5, returned_ms = $6, included_km = $7,
       speed_limit_kmh = (CASE WHEN old.returned_ms IS NULL THEN excluded ELSE old END).speed_limit_kmh,
       overdue_alerted = old.overdue_alerted AND $5 <= $9::bigint`,
    [id, vehicleId, reference, startMs, dueMs, returnedMs, includedKm, idempotencyKey, now],
  );
  await tx.query("INSERT INTO statements (rental_id) VALUES ($1) ON CONFLICT DO NOTHING", [id]);
  await outdateStatement(tx, id, now);
  await publish(tx, [toPhones.message(["vehicle", vehicleId])]);
}

type HandOver = { vehicle: VisibleVehicle; body: NewRental; idempotencyKey?: string };

/** Returns the rental's id. */
export async function handOver(tx: Queryable, request: HandOver, now: number): Promise<string> {
  const { vehicle, body, idempotencyKey } = request;
  await lockRentals(tx, vehicle.id);
  const [repeated] = await tx.query<{ id: string }>(
    "SELECT id FROM rentals WHERE vehicle_id = $1 AND idempotency_key = $2",
    [vehicle.id, idempotencyKey],
  );
  if (repeated) return repeated.id;

  const rental: RentalRecord = {
    id: randomUUID(),
    vehicleId: vehicle.id,
    reference: body.reference,
    startMs: body.startAt ? Date.parse(body.startAt) : now,
    dueMs: Date.parse(body.dueAt),
    returnedMs: body.returnedAt ? toPastMs(body.returnedAt, now) : null,
    includedKm: body.includedKm ?? null,
  };
  // A rental that a later one has followed can't still be running.
  const next = await findOverlap(tx, rental);
  if (next && rental.dueMs <= next.startMs && next.startMs <= now)
    rental.returnedMs ??= rental.dueMs;
  await save(tx, rental, now, idempotencyKey);
  return rental.id;
}

export async function correctRental(
  tx: Queryable,
  context: StepContext,
  rental: RentalRecord,
  change: RentalChange,
) {
  const now = context.clock.now();
  const { reference, startAt, dueAt, returnedAt, includedKm } = {
    ...rental,
    ...toPeriod(rental),
    ...change,
  };
  const corrected = {
    ...rental,
    reference,
    includedKm,
    startMs: Date.parse(startAt),
    dueMs: Date.parse(dueAt),
    returnedMs: returnedAt === null ? null : toPastMs(returnedAt, now),
  };
  await save(tx, corrected, now);
  await moveGuests(tx, context, corrected);
}

export async function deleteRental(
  tx: Queryable,
  context: StepContext,
  { id, vehicleId }: RentalRecord,
): Promise<void> {
  await removeGuests(tx, context, id);
  await tx.query("DELETE FROM rentals WHERE id = $1", [id]);
  await publish(tx, [toPhones.message(["vehicle", vehicleId])]);
}
