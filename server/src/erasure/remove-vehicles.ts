import { failCommandsOfVehicles } from "../commands/command-store";
import { announce } from "../platform/bus/publish";
import { only, type Queryable } from "../platform/database/database";

// Years of history go in steps, each well within a statement's time limit.
const LARGE_TABLES = ["events", "fixes", "track_checkpoints", "trend_hours", "trips", "commands"];
const ROWS_PER_STEP = 10_000;

/** From this commit on, nothing of these vehicles can be reached. Returns their ids, for erasing. */
async function unlink(tx: Queryable, condition: string, value: string): Promise<string[]> {
  await tx.query(
    `UPDATE units SET revision = revision + 1, watch = NULL, reported_ms = NULL, contact_due_ms = NULL
     WHERE serial IN (SELECT unit_serial FROM vehicles WHERE ${condition})`,
    [value],
  );
  const vehicles = await tx.query<{ id: string; userId: string }>(
    `SELECT id, user_id AS "userId" FROM vehicles WHERE ${condition}`,
    [value],
  );
  const ids = vehicles.map(({ id }) => id);

  await failCommandsOfVehicles(tx, ids, "vehicle_removed");
  await tx.query(
    `WITH unsent AS (DELETE FROM pushes WHERE vehicle_id = ANY($1)),
          unsorted AS (DELETE FROM new_spans WHERE vehicle_id = ANY($1))
     UPDATE vehicles SET user_id = NULL, unit_serial = NULL, name = '', plate = NULL
     WHERE id = ANY($1)`,
    [ids],
  );
  await announce(
    tx,
    vehicles.map(({ id, userId }) => ["removed", userId, id]),
  );
  return ids;
}

export function unlinkUnit(tx: Queryable, serial: string) {
  return unlink(tx, "unit_serial = $1", serial);
}

export function unlinkVehiclesOfUser(tx: Queryable, userId: string) {
  return unlink(tx, "user_id = $1", userId);
}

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
  const [removed] = await db.query<{ id: string }>(
    "SELECT id FROM vehicles WHERE user_id IS NULL LIMIT 1",
  );
  if (removed) await eraseNow(db, [removed.id]);
  return removed !== undefined;
}
