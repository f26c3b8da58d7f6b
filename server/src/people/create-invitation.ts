import { randomInt } from "node:crypto";
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  GRANTS_PER_VEHICLE,
  type GrantRole,
  groupCode,
  INVITATION_LIFE_MS,
  type Invitation,
  toInstant,
} from "@vanwarden/contract";
import { fingerprint } from "../platform/crypto";
import type { Queryable } from "../platform/database/database";
import { Refusal } from "../platform/http/refusal";
import { announceGrants } from "./announce-grants";
import { GOOD_UNTIL, readGrant } from "./read-grants";

type Offer = {
  role: GrantRole;
  ownerId: string;
  vehicleId: string | null;
  invitedBy: string;
  fromMs: number;
  untilMs: number | null;
  /** When the code's week begins, where that is not `fromMs`. */
  codeFromMs?: number;
  note?: string | null;
  idempotencyKey?: string;
};

function newCode(): string {
  const pick = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return groupCode(Array.from({ length: CODE_LENGTH }, pick).join(""));
}

/** The caller has checked that `invitedBy` may offer this. */
export async function createInvitation(
  tx: Queryable,
  offer: Offer,
  now: number,
): Promise<Invitation> {
  const { fromMs, untilMs, codeFromMs = fromMs } = offer;
  const code = newCode();
  const note = offer.note || null;
  // The code in a lost answer can't be read back, so a repeated request replaces it.
  await tx.query(
    "DELETE FROM grants WHERE invited_by = $1 AND idempotency_key = $2 AND user_id IS NULL",
    [offer.invitedBy, offer.idempotencyKey],
  );
  const [created] = await tx.query<{ id: string }>(
    `INSERT INTO grants (owner_id, vehicle_id, role, invited_by, starts_at, ends_at, code_hash,
       code_expires_at, note, idempotency_key)
     SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, $10 WHERE ${GRANTS_PER_VEHICLE} > (
       SELECT count(*) FROM grants
       WHERE owner_id = $1 AND vehicle_id IS NOT DISTINCT FROM $2::uuid AND ${GOOD_UNTIL} > $11
     ) RETURNING id`,
    [
      offer.ownerId,
      offer.vehicleId,
      offer.role,
      offer.invitedBy,
      toInstant(fromMs),
      untilMs && toInstant(untilMs),
      fingerprint(code),
      toInstant(Math.min(codeFromMs + INVITATION_LIFE_MS, untilMs ?? Infinity)),
      note,
      offer.idempotencyKey,
      toInstant(now),
    ],
  );
  if (!created) {
    const message = `A vehicle can have ${GRANTS_PER_VEHICLE} people and invitations.`;
    throw new Refusal("too_many_grants", message);
  }
  await announceGrants(tx, [offer], now);
  return { ...(await readGrant(tx, created.id)), note, code };
}
