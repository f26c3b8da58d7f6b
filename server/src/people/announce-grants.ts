import { toInstant } from "@vanwarden/contract";
import { publish } from "../platform/bus/publish";
import { topic } from "../platform/bus/topic";
import { columnsOf, type Queryable } from "../platform/database/database";

export const grantsChanged = topic<{ userId: string }>("grants");

export type GrantScope = { ownerId: string; vehicleId: string | null };

/** Tells the owners and the present managers, whose lists show these grants. */
export async function announceGrants(tx: Queryable, changed: GrantScope[], now: number) {
  const people = await tx.query<{ userId: string }>(
    `SELECT unnest($1::uuid[]) AS "userId" UNION
     SELECT user_id FROM unnest($1::uuid[], $2::uuid[]) AS changed(owner_id, vehicle_id)
     JOIN grants g USING (owner_id)
     WHERE role = 'manager' AND user_id IS NOT NULL AND (g.vehicle_id = changed.vehicle_id) IS NOT FALSE
       AND starts_at <= $3 AND (ends_at > $3) IS NOT FALSE`,
    [...columnsOf(changed, "ownerId", "vehicleId"), toInstant(now)],
  );
  await publish(tx, people.map(grantsChanged.message));
}
