import { HOUR_MS } from "@vanwarden/contract";
import type { Context } from "../platform/context";
import type { Queryable } from "../platform/database/database";
import { ON_WAITING_SPAN } from "./fix-inbox";
import type { NewSpan, Rework } from "./rework";

/** `mayBePacked` spares a vehicle that reports live a search for packs. */
export type TakenSpan = NewSpan & { mayBePacked: boolean };
type Row = TakenSpan & { hours: number[] };

/** One span for each run of hours that follow one another. */
function toSpans({ vehicleId, fromMs, toMs, hours, mayBePacked }: Row): TakenSpan[] {
  const spans: TakenSpan[] = [];
  hours.sort((a, b) => a - b);
  for (const [index, hour] of hours.entries()) {
    const begun = hours[index - 1] === hour - 1 ? spans.pop() : undefined;
    spans.push({
      vehicleId,
      mayBePacked,
      fromMs: begun?.fromMs ?? Math.max(fromMs, hour * HOUR_MS),
      toMs: Math.min(toMs, (hour + 1) * HOUR_MS - 1),
    });
  }
  return spans;
}

/**
 * The new spans of each of the next vehicles, in time order. Until the commit, no other process
 * reworks these vehicles, and no further fixes appear for them.
 */
export async function takeNewSpans(tx: Queryable, limit: number): Promise<TakenSpan[][]> {
  const rows = await tx.query<Row>(
    `DELETE FROM new_spans WHERE vehicle_id = ANY(ARRAY(
       SELECT vehicle_id FROM new_spans ORDER BY turn LIMIT $1 FOR UPDATE SKIP LOCKED
     )) RETURNING vehicle_id AS "vehicleId", from_ms AS "fromMs", to_ms AS "toMs", hours,
       from_ms <= (SELECT max(to_ms) FROM fix_packs WHERE vehicle_id = new_spans.vehicle_id)
         AS "mayBePacked"`,
    [limit],
  );
  return rows.map(toSpans);
}

/** Keeps trip work and new fixes off this vehicle until the commit. False while it has work waiting. */
export async function holdTrips(tx: Queryable, vehicleId: string): Promise<boolean> {
  const held = await tx.query(
    `INSERT INTO new_spans (vehicle_id, from_ms, to_ms, hours)
     SELECT id, 0, 0, '{}' FROM vehicles WHERE id = $1 AND NOT removed FOR KEY SHARE
     ON CONFLICT DO NOTHING RETURNING 1`,
    [vehicleId],
  );
  if (held.length > 0) await tx.query("DELETE FROM new_spans WHERE vehicle_id = $1", [vehicleId]);
  return held.length > 0;
}

/** Has a later step carry on where this rework paused. */
export async function resumeLater(tx: Queryable, { span, reachedMs }: Rework): Promise<void> {
  await tx.query(
    `INSERT INTO new_spans AS old (vehicle_id, from_ms, to_ms, hours)
     VALUES ($1, $2, $2, ARRAY[$2::bigint / ${HOUR_MS}]) ${ON_WAITING_SPAN}`,
    [span.vehicleId, reachedMs + 1],
  );
}

export async function hasTripWork(db: Queryable): Promise<boolean> {
  const rows = await db.query("SELECT FROM fix_inbox UNION ALL SELECT FROM new_spans LIMIT 1");
  return rows.length > 0;
}

/** How long the oldest fix has waited to be worked into trips. */
export async function oldestTripWorkAgeMs({ db, clock }: Context): Promise<number> {
  const [oldest] = await db.query<{ ms: number | null }>(
    "SELECT least(min(posted_ms), (SELECT min(posted_ms) FROM fix_inbox)) AS ms FROM new_spans",
  );
  return oldest?.ms ? Math.max(0, clock.now() - oldest.ms) : 0;
}

export async function sendFirstSpanToTheBack(db: Queryable): Promise<void> {
  await db.query(
    "UPDATE new_spans SET turn = DEFAULT WHERE turn = (SELECT min(turn) FROM new_spans)",
  );
}
