import type { Fix } from "../geo/fix";
import type { Queryable } from "../platform/database/database";

export type VehicleFix = Fix & { vehicleId: string };

/** The times between which a vehicle got new fixes. */
export type NewSpan = { vehicleId: string; fromMs: number; toMs: number };

// About 40,000 fixes, which one statement files well within its time limit.
const MAX_BYTES_AT_ONCE = 5_000_000;

/** One row for a whole batch keeps the units' wait for their acknowledgement short. */
export async function postFixes(tx: Queryable, fixes: VehicleFix[]): Promise<void> {
  if (fixes.length === 0) return;
  await tx.query("INSERT INTO fix_inbox (fixes) VALUES ($1)", [JSON.stringify(fixes)]);
}

/**
 * Moves fixes from the inbox to their vehicles, and notes the spans to rework. Of two fixes for one
 * moment, the same one always wins. True when more are waiting.
 */
export async function fileFixes(tx: Queryable): Promise<boolean> {
  const waiting = await tx.query<{ id: number; fits: boolean }>(
    `SELECT id, sum(pg_column_size(fixes)) OVER (ORDER BY id) <= $1 AS fits FROM fix_inbox
     WHERE (SELECT pg_try_advisory_xact_lock(hashtext('fix_inbox'), 0)) ORDER BY id LIMIT 20000`,
    [MAX_BYTES_AT_ONCE],
  );
  if (waiting.length === 0) return false;

  const ids = waiting.filter(({ fits }) => fits).map(({ id }) => id);
  await tx.query(
    `WITH taken AS (DELETE FROM fix_inbox WHERE id = ANY($1) RETURNING fixes),
     posted AS (
       SELECT DISTINCT ON ("vehicleId", t) fix.* FROM taken, json_to_recordset(fixes::json)
         AS fix("vehicleId" uuid, t bigint, lat float8, lon float8, kmh float8)
       ORDER BY "vehicleId", t, lat, lon, kmh
     ),
     owned AS (
       SELECT id FROM vehicles
       WHERE id = ANY(ARRAY(SELECT DISTINCT "vehicleId" FROM posted)) AND NOT removed
       FOR KEY SHARE
     ),
     filed AS (
       INSERT INTO fixes SELECT * FROM posted WHERE ("vehicleId" IN (SELECT id FROM owned)) IS TRUE
       ON CONFLICT (vehicle_id, at_ms) DO UPDATE
         SET lat = excluded.lat, lon = excluded.lon, kmh = excluded.kmh
         WHERE (excluded.lat, excluded.lon, coalesce(excluded.kmh, 'infinity'))
             < (fixes.lat, fixes.lon, coalesce(fixes.kmh, 'infinity'))
       RETURNING vehicle_id, at_ms
     )
     INSERT INTO new_spans AS old (vehicle_id, from_ms, to_ms)
     SELECT vehicle_id, min(at_ms), max(at_ms) FROM filed GROUP BY vehicle_id
     ON CONFLICT (vehicle_id) DO UPDATE
       SET from_ms = least(old.from_ms, excluded.from_ms), to_ms = greatest(old.to_ms, excluded.to_ms)`,
    [ids],
  );
  return ids.length < waiting.length;
}

/** Until the commit, no other process reworks these vehicles, and no further fixes appear for them. */
export function takeNewSpans(tx: Queryable, limit: number): Promise<NewSpan[]> {
  return tx.query(
    `DELETE FROM new_spans WHERE vehicle_id = ANY(ARRAY(
       SELECT vehicle_id FROM new_spans ORDER BY turn LIMIT $1 FOR UPDATE SKIP LOCKED
     )) RETURNING vehicle_id AS "vehicleId", from_ms AS "fromMs", to_ms AS "toMs"`,
    [limit],
  );
}

export async function sendFirstSpanToTheBack(db: Queryable): Promise<void> {
  await db.query(
    "UPDATE new_spans SET turn = DEFAULT WHERE turn = (SELECT min(turn) FROM new_spans)",
  );
}
