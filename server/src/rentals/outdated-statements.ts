import { columnsOf, type Queryable } from "../platform/database/database";
import type { NewSpan } from "../trips/rework";
import { holdRentals } from "./locks";

/** `changes` is SQL for rentals, each with the time from which it has changed. */
async function outdate(tx: Queryable, changes: string, values: unknown[], now: number) {
  await tx.query(
    `UPDATE statements SET revision = revision + 1, outdated_ms = coalesce(outdated_ms, $1),
       changed_from_ms = least(changed_from_ms, from_ms)
     FROM (SELECT id, min(ms) AS from_ms FROM (${changes}) AS change(id, ms) GROUP BY id) AS changed
     WHERE rental_id = changed.id`,
    [now, ...values],
  );
}

export function outdateStatement(tx: Queryable, rentalId: string, now: number) {
  return outdate(tx, "SELECT $2::uuid, 0", [rentalId], now);
}

/**
 * For the transaction that changes these vehicles' trips within these spans. The first report after a
 * return counts too, since it ends the rental's last silence.
 */
export async function outdateStatementsWithin(tx: Queryable, spans: NewSpan[], now: number) {
  await holdRentals(
    tx,
    spans.map(({ vehicleId }) => vehicleId),
  );
  await outdate(
    tx,
    `SELECT r.id, from_ms
     FROM unnest($2::uuid[], $3::bigint[], $4::bigint[]) AS span(id, from_ms, to_ms), LATERAL (
       SELECT id FROM rentals
       WHERE vehicle_id = span.id AND start_ms <= to_ms
         AND ((returned_ms > from_ms) IS NOT FALSE OR returned_ms > (
           SELECT (figures ->> 'reportedMs')::bigint FROM statements WHERE rental_id = rentals.id))
         AND start_ms >= coalesce(
           (SELECT max(start_ms) FROM rentals WHERE vehicle_id = span.id AND start_ms <= from_ms), 0)
       ORDER BY start_ms
     ) AS r`,
    columnsOf(spans, "vehicleId", "fromMs", "toMs"),
    now,
  );
}

export async function hasOutdatedStatements(db: Queryable): Promise<boolean> {
  const rows = await db.query("SELECT FROM statements WHERE outdated_ms IS NOT NULL LIMIT 1");
  return rows.length > 0;
}

/** Those of returned rentals first, since a bill may wait for them. */
export function readOutdatedStatements(db: Queryable, limit: number) {
  return db.query<{ id: string; isReturned: boolean }>(
    `SELECT rental_id AS id,
       (SELECT returned_ms IS NOT NULL FROM rentals WHERE id = rental_id) AS "isReturned"
     FROM statements WHERE outdated_ms IS NOT NULL ORDER BY 2 DESC, outdated_ms LIMIT $1`,
    [limit],
  );
}

/** SQL for whether reports that concern the rental `r` are filed, but not yet worked into trips. */
export const AWAITS_TRIP_WORK = `EXISTS (SELECT FROM new_spans n WHERE n.vehicle_id = r.vehicle_id
  AND n.to_ms >= r.start_ms AND (n.from_ms <= r.returned_ms) IS NOT FALSE)`;
