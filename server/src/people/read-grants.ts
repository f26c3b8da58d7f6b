import {
  type Grant,
  type GrantQuery,
  PERMISSION_TO_GRANT,
  permits,
  type Role,
  toInstant,
} from "@vanwarden/contract";
import { personWithId } from "../access/person";
import { accessAt } from "../access/vehicle-access";
import { only, type Queryable } from "../platform/database/database";

/** SQL for when a grant ends, or its code expires unused. */
export const GOOD_UNTIL =
  "least(ends_at, CASE WHEN user_id IS NULL THEN code_expires_at END, 'infinity')";

const GRANT_COLUMNS = `g.id, g.role, g.vehicle_id AS "vehicleId",
  (SELECT name FROM vehicles WHERE id = g.vehicle_id) AS "vehicleName",
  ${personWithId("g.owner_id")} AS owner, ${personWithId("g.user_id")} AS "user",
  g.starts_at AS "from", g.ends_at AS until,
  CASE WHEN g.user_id IS NULL THEN g.code_expires_at END AS "codeExpiresAt"`;

/** A grant as the invited person sees it. */
export async function readGrant(db: Queryable, id: string): Promise<Grant> {
  return only(
    await db.query<Grant>(`SELECT ${GRANT_COLUMNS}, NULL AS note FROM grants g WHERE id = $1`, [
      id,
    ]),
  );
}

/** The person's own grants, and all that cover a vehicle which they own or manage now. */
export async function readVisibleGrants(
  db: Queryable,
  userId: string,
  { id, vehicleId, mine }: GrantQuery & { id?: string },
  now: number,
): Promise<{ grant: Grant; mayEnd: boolean }[]> {
  const rows = await db.query<Grant & { callerRole: Role | null }>(
    `WITH managed AS MATERIALIZED (
       SELECT v.id, v.owner_id FROM ${accessAt("$2")} a JOIN vehicles v ON v.id = a.vehicle_id
       WHERE a.user_id = $1 AND a.role = 'manager' AND NOT $5 AND (v.id = $4) IS NOT FALSE
     ), near AS (
       SELECT * FROM grants WHERE user_id = $1 UNION
       SELECT * FROM grants
       WHERE NOT $5 AND owner_id = ANY(ARRAY(SELECT DISTINCT owner_id FROM managed) || $1::uuid)
     )
     SELECT ${GRANT_COLUMNS}, g.note, caller.role AS "callerRole"
     FROM near g, LATERAL (SELECT CASE
       WHEN g.owner_id = $1 THEN 'owner'
       WHEN g.vehicle_id IS NULL OR g.vehicle_id IN (SELECT id FROM managed) THEN 'manager'
     END) AS caller(role)
     WHERE (g.user_id = $1 OR caller.role IS NOT NULL) AND (g.id = $3) IS NOT FALSE
       AND ${GOOD_UNTIL} > $2
       AND ($4 IS NULL OR g.vehicle_id = $4
         OR g.vehicle_id IS NULL AND g.owner_id = (SELECT owner_id FROM vehicles WHERE id = $4))
     ORDER BY g.role = 'guest', g.starts_at, g.id`,
    [userId, toInstant(now), id, vehicleId, mine === "true"],
  );
  return rows.map(({ callerRole, note, ...grant }) => {
    const mayGive = callerRole !== null && permits(callerRole, PERMISSION_TO_GRANT[grant.role]);
    return {
      grant: { ...grant, note: mayGive ? note : null },
      mayEnd: mayGive || grant.user?.id === userId,
    };
  });
}
