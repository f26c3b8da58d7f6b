import { DAY_MS, permits, toInstant } from "@vanwarden/contract";
import { toPhones } from "../access/topics";
import { readAccessOfUser } from "../access/vehicle-access";
import { publish } from "../platform/bus/publish";
import type { Queryable } from "../platform/database/database";
import type { StepContext } from "../state/step-unit";
import { endAccess } from "./end-access";
import { GOOD_UNTIL } from "./read-grants";

// An end that was entered wrongly can be moved for this long.
const KEEP_ENDED_MS = 30 * DAY_MS;

/** Brings everything into line with the role that the person has now, which another grant may give. */
async function followAccess(
  tx: Queryable,
  context: StepContext,
  userId: string,
  vehicleIds: string[],
) {
  // Two of their grants that end at once must not each count on the other.
  await tx.query("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", [userId]);
  const access = await readAccessOfUser(tx, userId, context.clock.now());
  await tx.query(
    `DELETE FROM grants
     WHERE invited_by = $1 AND user_id IS NULL AND vehicle_id = ANY($2) AND vehicle_id <> ALL($3)`,
    [
      userId,
      vehicleIds,
      access.filter(({ role }) => permits(role, "invite_guests")).map(({ id }) => id),
    ],
  );

  const held = new Set(access.map(({ id }) => id));
  const lost = vehicleIds.filter((id) => !held.has(id));
  if (lost.length > 0) await endAccess(tx, context, userId, lost);
  await publish(
    tx,
    vehicleIds.map((id) =>
      toPhones.message([held.has(id) ? "access_changed" : "access_ended", id, { userId }]),
    ),
  );
}

/** The only way that a held grant changes. `statement` updates or deletes rows of `grants`. */
async function changeGrants(
  tx: Queryable,
  context: StepContext,
  statement: string,
  values: unknown[],
): Promise<void> {
  const people = await tx.query<{ userId: string; vehicleIds: string[] }>(
    `WITH changed AS (${statement} RETURNING user_id, owner_id, vehicle_id)
     SELECT user_id AS "userId", array_agg(DISTINCT covered.id) AS "vehicleIds"
     FROM changed g, LATERAL (
       SELECT id FROM vehicles WHERE id = g.vehicle_id UNION ALL
       SELECT id FROM vehicles WHERE g.vehicle_id IS NULL AND owner_id = g.owner_id
     ) covered
     WHERE user_id IS NOT NULL GROUP BY user_id ORDER BY user_id`,
    values,
  );
  for (const { userId, vehicleIds } of people) await followAccess(tx, context, userId, vehicleIds);
}

/** `assignments` read their values from $3 on. */
function updateGrants(
  tx: Queryable,
  context: StepContext,
  ids: string[],
  assignments: string[] = [],
  values: unknown[] = [],
) {
  return changeGrants(
    tx,
    context,
    `UPDATE grants SET ${["followed_at = $2", ...assignments].join(", ")} WHERE id = ANY($1)`,
    [ids, toInstant(context.clock.now()), ...values],
  );
}

export async function giveGrant(tx: Queryable, context: StepContext, id: string, userId: string) {
  const [given] = await tx.query<{ hasBegun: boolean }>(
    `UPDATE grants SET user_id = $2, followed_at = $3 WHERE id = $1
     RETURNING starts_at <= $3 AS "hasBegun"`,
    [id, userId, toInstant(context.clock.now())],
  );
  if (given?.hasBegun) await updateGrants(tx, context, [id]);
}

export function moveGrants(
  tx: Queryable,
  context: StepContext,
  ids: string[],
  { from, until }: { from: string; until: string | null },
) {
  return updateGrants(tx, context, ids, ["starts_at = $3", "ends_at = $4"], [from, until]);
}

/** Ends these grants for good, used or not. */
export function endGrants(tx: Queryable, context: StepContext, ids: string[]) {
  return changeGrants(tx, context, "DELETE FROM grants WHERE id = ANY($1)", [ids]);
}

export function endGrantsOfUser(tx: Queryable, context: StepContext, userId: string) {
  return changeGrants(tx, context, "DELETE FROM grants WHERE user_id = $1", [userId]);
}

export async function endAllInvitations(tx: Queryable): Promise<number> {
  return (await tx.query("DELETE FROM grants WHERE user_id IS NULL RETURNING id")).length;
}

/**
 * Follows up the next grant whose start or end has come. Access itself goes by the clock, and never
 * waits for this. True while there may be more.
 */
export async function followDueGrant(context: StepContext): Promise<boolean> {
  const findNext = (db: Queryable) =>
    db.query<{ id: string }>(
      "SELECT id FROM grants WHERE due_at <= $1 ORDER BY due_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED",
      [toInstant(context.clock.now())],
    );
  if ((await findNext(context.db)).length === 0) return false;

  await context.db.transaction(async (tx) => {
    const [due] = await findNext(tx);
    if (due) await updateGrants(tx, context, [due.id]);
  });
  return true;
}

export async function dropOldGrants({ db, clock }: StepContext): Promise<void> {
  await db.query(`DELETE FROM grants WHERE due_at IS NULL AND ${GOOD_UNTIL} < $1`, [
    toInstant(clock.now() - KEEP_ENDED_MS),
  ]);
}
