import type { Queryable } from "../database/database";
import type { Fix } from "./rules/fix";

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

/** Moves fixes from the inbox to their vehicles. Of two for one moment, the same one always wins. */
export async function fileFixes(tx: Queryable): Promise<{ spans: NewSpan[]; more: boolean }> {
  const waiting = await tx.query<{ id: number; fits: boolean }>(
    `SELECT id, sum(pg_column_size(fixes)) OVER (ORDER BY id) <= $1 AS fits
     FROM fix_inbox ORDER BY id LIMIT 20000`,
    [MAX_BYTES_AT_ONCE],
  );
  if (waiting.length === 0) return { spans: [], more: false };

  const ids = waiting.filter(({ fits }) => fits).map(({ id }) => id);
  const spans = await tx.query<NewSpan>(
    `WITH taken AS (DELETE FROM fix_inbox WHERE id = ANY($1) RETURNING fixes),
     posted AS (
       SELECT DISTINCT ON ("vehicleId", t) fix.* FROM taken,
         json_to_recordset(fixes) AS fix("vehicleId" uuid, t bigint, lat float8, lon float8, kmh float8)
       ORDER BY "vehicleId", t, lat, lon, kmh
     ),
     owned AS (
       SELECT id FROM vehicles
       WHERE id = ANY(ARRAY(SELECT DISTINCT "vehicleId" FROM posted)) AND user_id IS NOT NULL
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
     SELECT vehicle_id AS "vehicleId", min(at_ms) AS "fromMs", max(at_ms) AS "toMs"
     FROM filed GROUP BY vehicle_id`,
    [ids],
  );
  return { spans, more: ids.length < waiting.length };
}
