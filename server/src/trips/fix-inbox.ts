import { HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import type { Queryable } from "../platform/database/database";
import type { Sample } from "./rules/fix-cleaner";

export type VehicleSample = Sample & { vehicleId: string };

// About 40,000 fixes, which one statement files well within its time limit.
const MAX_BYTES_AT_ONCE = 5_000_000;

/** Where each vehicle's backlog begins, so that nothing which it will change passes for final. */
function backlogFrom(fixes: VehicleSample[], now: number): Record<string, number> | null {
  let earliest: Record<string, number> | null = null;
  for (const { vehicleId, t } of fixes) {
    if (t > now - MINUTE_MS) continue;
    earliest ??= {};
    earliest[vehicleId] = Math.min(t, earliest[vehicleId] ?? t);
  }
  return earliest;
}

/** One row for a whole batch keeps the units' wait for their acknowledgement short. */
export async function postFixes(tx: Queryable, fixes: VehicleSample[], now: number): Promise<void> {
  if (fixes.length === 0) return;
  await tx.execute("INSERT INTO fix_inbox (fixes, posted_ms, backlog_from) VALUES ($1, $2, $3)", [
    JSON.stringify(fixes),
    now,
    backlogFrom(fixes, now),
  ]);
}

/** Of two fixes for one moment, the same one always wins, and so does an ignition that is on. */
export const ON_SAME_MOMENT = `
  ON CONFLICT (vehicle_id, at_ms) DO UPDATE SET
    (lat, lon, kmh) = (
      VALUES (old.lat, old.lon, old.kmh), (excluded.lat, excluded.lon, excluded.kmh)
      ORDER BY 1, 2, 3 LIMIT 1),
    ignition = greatest(old.ignition, excluded.ignition), predates_ignition = false
  WHERE ARRAY[excluded.lat, excluded.lon, excluded.kmh] < ARRAY[old.lat, old.lon, old.kmh]
    OR NOT old.predates_ignition
      AND greatest(old.ignition, excluded.ignition) IS DISTINCT FROM old.ignition`;

export const ON_WAITING_SPAN = `
  ON CONFLICT (vehicle_id) DO UPDATE SET
    from_ms = least(old.from_ms, excluded.from_ms), to_ms = greatest(old.to_ms, excluded.to_ms),
    hours = ARRAY(SELECT DISTINCT unnest(old.hours || excluded.hours))`;

/** Moves fixes from the inbox to their vehicles, and notes the spans to rework. True when more are waiting. */
export async function fileFixes(tx: Queryable): Promise<boolean> {
  const waiting = await tx.query<{ id: number; fits: boolean }>(
    `SELECT id, sum(pg_column_size(fixes)) OVER (ORDER BY id) <= $1 AS fits FROM fix_inbox
     WHERE (SELECT pg_try_advisory_xact_lock(hashtext('fix_inbox'), 0)) ORDER BY id LIMIT 20000`,
    [MAX_BYTES_AT_ONCE],
  );
  if (waiting.length === 0) return false;

  const ids = waiting.filter(({ fits }) => fits).map(({ id }) => id);
  await tx.query(
    `WITH taken AS (DELETE FROM fix_inbox WHERE id = ANY($1) RETURNING fixes, posted_ms),
     posted AS (
       SELECT DISTINCT ON ("vehicleId", t) "vehicleId", t, lat, lon, kmh,
              bool_or(ignition) OVER (PARTITION BY "vehicleId", t)
       FROM taken, json_to_recordset(fixes::json)
         AS fix("vehicleId" uuid, t bigint, lat float8, lon float8, kmh float8, ignition boolean)
       ORDER BY "vehicleId", t, lat, lon, kmh
     ),
     owned AS (
       SELECT id FROM vehicles
       WHERE id = ANY(ARRAY(SELECT DISTINCT "vehicleId" FROM posted)) AND NOT removed
       FOR KEY SHARE
     ),
     filed AS (
       INSERT INTO fixes AS old
       SELECT * FROM posted WHERE ("vehicleId" IN (SELECT id FROM owned)) IS TRUE
       ${ON_SAME_MOMENT}
       RETURNING vehicle_id, at_ms
     )
     INSERT INTO new_spans AS old (vehicle_id, from_ms, to_ms, hours, posted_ms)
     SELECT vehicle_id, min(at_ms), max(at_ms), array_agg(DISTINCT at_ms / ${HOUR_MS}),
            (SELECT min(posted_ms) FROM taken)
     FROM filed GROUP BY vehicle_id
     ${ON_WAITING_SPAN}`,
    [ids],
  );
  return ids.length < waiting.length;
}
