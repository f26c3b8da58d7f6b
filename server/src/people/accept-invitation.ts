import { findInvitationCode, type Grant, toInstant } from "@vanwarden/contract";
import { invitationAttempt, limitAttempt } from "../access/attempts";
import type { Call } from "../access/handlers";
import { roleAt } from "../access/vehicle-access";
import type { Context } from "../platform/context";
import { fingerprint } from "../platform/crypto";
import type { Queryable } from "../platform/database/database";
import { Refusal } from "../platform/http/refusal";
import type { StepContext } from "../state/step-unit";
import { giveGrant } from "./change-grants";
import { GOOD_UNTIL, readGrant } from "./read-grants";

/** Looking at a code and using it count against the same limit, and fail in the same way. */
async function withInvitation(
  context: Context,
  { userId, address, body }: Call<"acceptGrant">,
  use?: (tx: Queryable, id: string) => Promise<void>,
): Promise<Grant> {
  const grant = await limitAttempt(context, invitationAttempt(userId, address), async (tx) => {
    const [invitation] = await tx.query<{ id: string; isOwn: boolean }>(
      `SELECT id, $2 IN (owner_id, invited_by) AS "isOwn" FROM grants invitation
       WHERE code_hash = $1 AND ${GOOD_UNTIL} > $3 AND (
         invited_by = owner_id
         OR ${roleAt("$3", "invitation.invited_by", "invitation.vehicle_id")} = 'manager'
       ) FOR NO KEY UPDATE`,
      [fingerprint(findInvitationCode(body.code) ?? ""), userId, toInstant(context.clock.now())],
    );
    if (!invitation) return null;
    if (invitation.isOwn)
      throw new Refusal("own_invitation", "This invitation is yours to give to someone else.");
    await use?.(tx, invitation.id);
    return readGrant(tx, invitation.id);
  });
  if (!grant) throw new Refusal("not_found", "This code is unknown, used or expired.");
  return grant;
}

export function previewInvitation(context: Context, call: Call<"previewGrant">) {
  return withInvitation(context, call);
}

export function acceptInvitation(context: StepContext, call: Call<"acceptGrant">) {
  return withInvitation(context, call, (tx, id) => giveGrant(tx, context, id, call.userId));
}
