import { type Role, toInstant } from "@vanwarden/contract";
import type { Queryable } from "../platform/database/database";
import { found } from "../platform/http/refusal";
import { IS_SINCE, type Resource, VEHICLE_ID_OF } from "./resources";

/**
 * SQL for who has which role on which vehicle at the parameter `now`. Routes, sockets and pushes all
 * ask this and nothing else. It has one row for each person and vehicle.
 */
export function accessAt(now: string): string {
  const granted = (onVehicle: string) => `
    SELECT v.id, g.user_id, g.role, CASE WHEN g.role = 'guest' THEN g.starts_at END, g.ends_at, g.id,
      v.created_at
    FROM grants g JOIN vehicles v ON v.owner_id = g.owner_id AND ${onVehicle}
    WHERE g.user_id IS NOT NULL AND g.starts_at <= ${now} AND (g.ends_at > ${now}) IS NOT FALSE`;
  return `(
    SELECT DISTINCT ON (vehicle_id, user_id) * FROM (
      SELECT id, owner_id, 'owner', NULL::timestamptz, NULL::timestamptz, NULL::uuid, created_at
      FROM vehicles WHERE NOT removed
      UNION ALL ${granted("g.vehicle_id = v.id")}
      UNION ALL ${granted("g.vehicle_id IS NULL")}
    ) AS held(vehicle_id, user_id, role, since, until, grant_id, vehicle_added_at)
    ORDER BY vehicle_id, user_id, role = 'owner' DESC, since NULLS FIRST, until DESC
  )`;
}

/** SQL for one person's role on one vehicle, which is null when they have none. */
export function roleAt(now: string, userId: string, vehicleId: string): string {
  return `(SELECT role FROM ${accessAt(now)} access
    WHERE access.user_id = ${userId} AND access.vehicle_id = ${vehicleId})`;
}

/** Nothing from before `since` may show. It is null for those who see all of the history. */
export type Viewer = { userId: string; role: Role; since: string | null; until: string | null };
export type Access = Viewer & { id: string };
export type VisibleVehicle = Access & {
  /** Null for the owner. */
  grantId: string | null;
  ownerId: string;
  unitSerial: string;
  name: string;
  plate: string | null;
};

export function sinceMsOf({ since }: Viewer): number {
  return since ? Date.parse(since) : 0;
}

const ACCESS_COLUMNS = `a.vehicle_id AS id, a.user_id AS "userId", a.role, a.since, a.until`;

/** The oldest vehicle first. */
export function readAccessOfUser(db: Queryable, userId: string, now: number): Promise<Access[]> {
  return db.query(
    `SELECT ${ACCESS_COLUMNS} FROM ${accessAt("$2")} a WHERE user_id = $1
     ORDER BY a.vehicle_added_at, a.vehicle_id`,
    [userId, toInstant(now)],
  );
}

/** The vehicle to which this thing belongs, or no row when the user has no role on it. */
export function readAccessThrough(
  db: Queryable,
  userId: string,
  thing: { resource: Resource; id: string },
  now: number,
) {
  return db.query<VisibleVehicle>(
    `SELECT ${ACCESS_COLUMNS}, a.grant_id AS "grantId", v.owner_id AS "ownerId",
       v.unit_serial AS "unitSerial", v.name, v.plate
     FROM ${accessAt("$3")} a JOIN vehicles v ON v.id = a.vehicle_id
     WHERE a.user_id = $1 AND a.vehicle_id = ${VEHICLE_ID_OF[thing.resource]}
       AND (a.since IS NULL OR ${IS_SINCE[thing.resource] ?? true})`,
    [userId, thing.id, toInstant(now)],
  );
}

/** Refuses if the access has ended since its check, and makes its end wait for the commit. */
export async function holdAccess(tx: Queryable, { grantId }: VisibleVehicle): Promise<void> {
  if (!grantId) return;
  const held = "SELECT FROM grants WHERE id = $1 AND (applied_at < ends_at) IS NOT FALSE FOR SHARE";
  found(await tx.query(held, [grantId]));
}

/** Those who may hear of each vehicle now. */
export async function readAudiences(db: Queryable, vehicleIds: string[], now: number) {
  const rows = await db.query<Access>(
    `SELECT ${ACCESS_COLUMNS} FROM ${accessAt("$2")} a WHERE vehicle_id = ANY($1)`,
    [vehicleIds, toInstant(now)],
  );
  const audiences = new Map<string, Viewer[]>(rows.map(({ id }) => [id, []]));
  for (const row of rows) audiences.get(row.id)?.push(row);
  return audiences;
}
