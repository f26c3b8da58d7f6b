import { toInstant } from "@vanwarden/contract";
import { endSomeSessions } from "../../access/sessions";
import { failCommandsOfVehicles } from "../../commands/command-store";
import type { Database, Queryable } from "../../platform/database/database";

// No statement may run into the time limit, however large the fleet.
const ROWS_AT_ONCE = 1000;
// Past any version given out since the dump, so that a unit's late answer to one confirms nothing.
const VERSION_LEAP = 10_000;
const BEFORE_ANY_ID = "00000000-0000-0000-0000-000000000000";

function resendSettings(tx: Queryable, vehicleIds: string[], now: number) {
  return tx.query(
    `WITH leapt AS (
       UPDATE units SET settings_version = settings_version + $2
       FROM vehicles v WHERE v.unit_serial = serial AND v.id = ANY($1)
       RETURNING v.id, settings_version
     )
     UPDATE vehicle_settings SET version = settings_version, status = 'pending', updated_at = $3
     FROM leapt WHERE vehicle_id = leapt.id`,
    [vehicleIds, VERSION_LEAP, toInstant(now)],
  );
}

async function* vehicleIdPages(db: Queryable) {
  for (let lastId: string | undefined = BEFORE_ANY_ID; lastId;) {
    const rows: { id: string }[] = await db.query(
      "SELECT id FROM vehicles WHERE id > $1 AND NOT removed ORDER BY id LIMIT $2",
      [lastId, ROWS_AT_ONCE],
    );
    yield rows.map(({ id }) => id);
    lastId = rows.at(-1)?.id;
  }
}

/** Ends what a dump has brought back to life, and returns what the operator has to know. */
export async function afterRestore(db: Database, now: number): Promise<string> {
  const done = { signIns: 0, commands: 0, vehicles: 0 };
  for (let ended = ROWS_AT_ONCE; ended === ROWS_AT_ONCE; done.signIns += ended) {
    ended = await endSomeSessions(db, ROWS_AT_ONCE);
  }
  for await (const ids of vehicleIdPages(db)) {
    done.commands += (await failCommandsOfVehicles(db, ids, "cancelled")).length;
    await resendSettings(db, ids, now);
    done.vehicles += ids.length;
  }
  return `Sign-ins ended: ${done.signIns}
Open commands ended: ${done.commands}
Vehicles whose settings will be sent again: ${done.vehicles}

Still to do:
- Repeat the sales and removals since the dump. Former owners have those vehicles back until you run reset-unit for each. Give the new PIN to today's owner.
- Passwords changed and accounts deleted since the dump are back too. Run reset-password for each.
- Tell every user to sign in again. A signed-out phone gets no alarms.`;
}
