import { only, type Queryable } from "../platform/database/database";

// Years of history go in steps, each well within a statement's time limit.
const LARGE_TABLES = ["events", "fixes", "track_checkpoints", "trend_hours", "trips", "commands"];
const ROWS_PER_STEP = 10_000;

/** Erases one step of these removed vehicles' history, which for most is all of it. */
export async function eraseNow(db: Queryable, ids: string[]): Promise<void> {
  for (const table of LARGE_TABLES) {
    const { erased } = only(
      await db.query<{ erased: number }>(
        `WITH step AS (
           DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
             SELECT ctid FROM ${table} WHERE vehicle_id = ANY($1) LIMIT $2
           )) RETURNING 1
         ) SELECT count(*) AS erased FROM step`,
        [ids, ROWS_PER_STEP],
      ),
    );
    if (erased === ROWS_PER_STEP) return;
  }
  await db.query("DELETE FROM vehicles WHERE id = ANY($1)", [ids]);
}

/** Carries on where a removal stopped. True while there is more. */
export async function eraseRemovedVehicles(db: Queryable): Promise<boolean> {
  const [removed] = await db.query<{ id: string }>("SELECT id FROM vehicles WHERE removed LIMIT 1");
  if (removed) await eraseNow(db, [removed.id]);
  return removed !== undefined;
}
