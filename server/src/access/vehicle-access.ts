import type { Role } from "@vanwarden/contract";
import type { Queryable } from "../platform/database/database";

/** Who has which role on which vehicle. Routes, sockets and pushes all ask this and nothing else. */
export const ACCESS = `(
  SELECT id AS vehicle_id, owner_id AS user_id, 'owner' AS role FROM vehicles WHERE NOT removed
)`;

const VEHICLE_ID_OF = {
  vehicles: "$2",
  commands: "(SELECT vehicle_id FROM commands WHERE id = $2)",
  events: "(SELECT vehicle_id FROM events WHERE id = $2)",
  trips: "(SELECT vehicle_id FROM trips WHERE id = $2)",
};

/** The first part of a path whose `:id` belongs to a vehicle. */
export type Resource = keyof typeof VEHICLE_ID_OF;

type Access = { id: string; role: Role };
export type VisibleVehicle = Access & { unitSerial: string; name: string; plate: string | null };

export function readAccessOfUser(db: Queryable, userId: string): Promise<Access[]> {
  return db.query(`SELECT vehicle_id AS id, role FROM ${ACCESS} a WHERE user_id = $1`, [userId]);
}

/** The vehicle to which this thing belongs, or no row when the user has no role on it. */
export function readAccessThrough(db: Queryable, userId: string, resource: Resource, id: string) {
  return db.query<VisibleVehicle>(
    `SELECT v.id, a.role, v.unit_serial AS "unitSerial", v.name, v.plate
     FROM ${ACCESS} a JOIN vehicles v ON v.id = a.vehicle_id
     WHERE a.user_id = $1 AND a.vehicle_id = ${VEHICLE_ID_OF[resource]}`,
    [userId, id],
  );
}

/** The users who may hear of each vehicle now. */
export async function readAudiences(db: Queryable, vehicleIds: string[]) {
  const rows = await db.query<{ id: string; userIds: string[] }>(
    `SELECT vehicle_id AS id, json_agg(user_id) AS "userIds" FROM ${ACCESS} a
     WHERE vehicle_id = ANY($1) GROUP BY vehicle_id`,
    [vehicleIds],
  );
  return new Map(rows.map(({ id, userIds }) => [id, userIds]));
}
