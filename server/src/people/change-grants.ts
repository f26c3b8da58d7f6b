import { DAY_MS, toInstant } from "@vanwarden/contract";
import { CLOCKS_DIFFER_MS } from "../platform/context";
import { only, type Queryable } from "../platform/database/database";
import type { StepContext } from "../state/step-unit";
import { announceGrants, type GrantScope } from "./announce-grants";
import { applyAccess } from "./apply-access";
import { GOOD_UNTIL } from "./read-grants";

// An end that was entered wrongly can be moved for this long.
const KEEP_ENDED_MS = 30 * DAY_MS;

const SCOPE_COLUMNS = `owner_id AS "ownerId", vehicle_id AS "vehicleId"`;

/** The only way that a held grant changes. `statement` updates or deletes rows of `grants`. */
async function changeGrants(
  tx: Queryable,
  context: StepContext,
  statement: string,
  values: unknown[],
): Promise<void> {
  const changed = await tx.query<GrantScope & { userId: string | null; vehicleIds: string[] }>(
    `WITH changed AS (${statement} RETURNING user_id, owner_id, vehicle_id)
     SELECT user_id AS "userId", ${SCOPE_COLUMNS}, ARRAY(
       SELECT id FROM vehicles WHERE id = g.vehicle_id UNION ALL
       SELECT id FROM vehicles WHERE g.vehicle_id IS NULL AND owner_id = g.owner_id
     ) AS "vehicleIds"
     FROM changed g ORDER BY user_id`,
    values,
  );
  for (const { userId, vehicleIds } of changed)
    if (userId) await applyAccess(tx, context, userId, vehicleIds);
  await announceGrants(tx, changed, context.clock.now());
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
    `UPDATE grants SET ${["applied_at = $2", ...assignments].join(", ")} WHERE id = ANY($1)`,
    [ids, toInstant(context.clock.now()), ...values],
  );
}

/** Uses up the invitation's code. */
export async function giveGrant(tx: Queryable, context: StepContext, id: string, userId: string) {
  const now = context.clock.now();
  const given = await tx.query<GrantScope & { hasBegun: boolean }>(
    `UPDATE grants SET user_id = $2, code_hash = NULL, applied_at = $3 WHERE id = $1
     RETURNING ${SCOPE_COLUMNS}, starts_at <= $3 AS "hasBegun"`,
    [id, userId, toInstant(now)],
  );
  if (only(given).hasBegun) await updateGrants(tx, context, [id]);
  else await announceGrants(tx, given, now);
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
 * Applies the next grant whose start or end has come, or that a clock which ran ahead has applied.
 * Access itself goes by the clock, and never waits for this. True while there may be more.
 */
export async function applyDueGrant(context: StepContext): Promise<boolean> {
  const findNext = (db: Queryable) =>
    db.query<{ id: string; hasBegun: boolean }>(
      `WITH due AS (
         SELECT * FROM grants WHERE due_at <= $1 ORDER BY due_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED
       ), early AS (
         SELECT * FROM grants WHERE applied_at > $2 ORDER BY applied_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED
       ) SELECT id, starts_at <= $1 AS "hasBegun" FROM (TABLE due UNION ALL TABLE early) AS next LIMIT 1`,
      [0, CLOCKS_DIFFER_MS].map((ms) => toInstant(context.clock.now() + ms)),
    );
  if ((await findNext(context.db)).length === 0) return false;

  await context.db.transaction(async (tx) => {
    const [due] = await findNext(tx);
    if (!due) return;
    if (due.hasBegun) return updateGrants(tx, context, [due.id]);
    // It may be this clock that is behind, so nothing that the person has under way is ended.
    await tx.query("UPDATE grants SET applied_at = $2 WHERE id = $1", [
      due.id,
      toInstant(context.clock.now()),
    ]);
  });
  return true;
}

export async function dropOldGrants({ db, clock }: StepContext): Promise<void> {
  await db.query(`DELETE FROM grants WHERE due_at IS NULL AND ${GOOD_UNTIL} < $1`, [
    toInstant(clock.now() - KEEP_ENDED_MS),
  ]);
}
