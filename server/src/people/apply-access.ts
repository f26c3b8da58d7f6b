import { permits, toInstant } from "@vanwarden/contract";
import { toPhones } from "../access/topics";
import { accessAt, readAccessOfUser } from "../access/vehicle-access";
import { failUnsentCommandsOf } from "../commands/cancel-command";
import { HIDDEN_CODES } from "../events/read-events";
import { endFerriesOf } from "../limits/temporary-mode";
import { publish } from "../platform/bus/publish";
import type { Queryable } from "../platform/database/database";
import type { StepContext } from "../state/step-unit";
import { endLinksOfPerson } from "../theft/theft-store";
import { deleteTimers } from "../timers/timer-store";

function dropForbiddenPushes(tx: Queryable, userId: string, vehicleIds: string[], now: number) {
  return tx.query(
    `DELETE FROM pushes p WHERE user_id = $1 AND vehicle_id = ANY($2) AND NOT EXISTS (
       SELECT FROM ${accessAt("$3")} a WHERE a.user_id = $1 AND a.vehicle_id = p.vehicle_id
         AND (role <> 'guest' OR coalesce(occurred_at, queued_at) >= since AND code <> ALL($4::int[]))
     )`,
    [userId, vehicleIds, toInstant(now), HIDDEN_CODES.get("guest")],
  );
}

/** Ends all that a person has under way on vehicles where they no longer have a role. */
async function endAccess(
  tx: Queryable,
  context: StepContext,
  userId: string,
  vehicleIds: string[],
) {
  await deleteTimers(tx, "user_id = $1 AND vehicle_id = ANY($2)", [userId, vehicleIds]);
  await endLinksOfPerson(tx, userId, vehicleIds);
  await endFerriesOf(tx, context, userId, vehicleIds);
  await failUnsentCommandsOf(tx, userId, vehicleIds);
}

/** Brings everything into line with the role that the person has now, which another grant may give. */
export async function applyAccess(
  tx: Queryable,
  context: StepContext,
  userId: string,
  vehicleIds: string[],
): Promise<void> {
  // Two of their grants that end at once must not each count on the other.
  await tx.query("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", [userId]);
  const now = context.clock.now();
  const access = await readAccessOfUser(tx, userId, now);

  const mayInviteTo = access.filter(({ role }) => permits(role, "invite_guests"));
  await tx.query(
    `DELETE FROM grants
     WHERE invited_by = $1 AND user_id IS NULL AND vehicle_id = ANY($2) AND vehicle_id <> ALL($3)`,
    [userId, vehicleIds, mayInviteTo.map(({ id }) => id)],
  );
  await dropForbiddenPushes(tx, userId, vehicleIds, now);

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
