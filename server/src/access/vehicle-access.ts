import type { Queryable } from "../platform/database/database";
import { found } from "../platform/http/refusal";

export type OwnVehicle = { id: string; unitSerial: string; name: string; plate: string | null };

export function requireOwnVehicle(db: Queryable, userId: string, id: string): Promise<OwnVehicle> {
  return db
    .query<OwnVehicle>(
      `SELECT id, unit_serial AS "unitSerial", name, plate FROM vehicles
       WHERE id = $1 AND user_id = $2`,
      [id, userId],
    )
    .then(found);
}

/** Also outdates every copy of the unit's record, so that its next report reads what changes now. */
export async function lockUnit(tx: Queryable, serial: string): Promise<void> {
  await tx.query("UPDATE units SET revision = revision + 1 WHERE serial = $1", [serial]);
}

/** Waits for reports that are being stored, and holds back further ones until the commit. */
export async function lockOwnVehicle(tx: Queryable, userId: string, id: string) {
  await tx.query(
    `SELECT FROM units WHERE serial = (SELECT unit_serial FROM vehicles WHERE id = $1 AND user_id = $2)
     FOR NO KEY UPDATE`,
    [id, userId],
  );
  return requireOwnVehicle(tx, userId, id);
}
