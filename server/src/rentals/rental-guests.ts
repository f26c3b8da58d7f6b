import { INVITATION_LIFE_MS, type Invitation, toInstant } from "@vanwarden/contract";
import type { VisibleVehicle } from "../access/vehicle-access";
import { endGrants, moveGrants } from "../people/change-grants";
import { createInvitation } from "../people/create-invitation";
import type { Queryable } from "../platform/database/database";
import { Refusal } from "../platform/http/refusal";
import type { StepContext } from "../state/step-unit";
import { type RentalRecord, toPeriod } from "./read-rentals";

type Request = { vehicle: VisibleVehicle; idempotencyKey?: string };

const idsOf = (grants: { id: string }[]) => grants.map(({ id }) => id);

export async function inviteRenter(
  tx: Queryable,
  { vehicle, idempotencyKey }: Request,
  rental: RentalRecord,
  now: number,
): Promise<Invitation> {
  if (rental.returnedMs !== null) throw new Refusal("rental_returned", "This rental has ended.");
  const offer = {
    role: "guest",
    ownerId: vehicle.ownerId,
    vehicleId: vehicle.id,
    invitedBy: vehicle.userId,
    fromMs: rental.startMs,
    untilMs: null,
    codeFromMs: Math.max(rental.startMs, now),
    note: rental.reference,
    idempotencyKey,
  } as const;
  const invitation = await createInvitation(tx, offer, now);
  await tx.query("UPDATE grants SET rental_id = $2 WHERE id = $1", [invitation.id, rental.id]);
  return invitation;
}

/** Keeps the guests' time that of their rental, and an unused code good for a postponed one. */
export async function moveGuests(tx: Queryable, context: StepContext, rental: RentalRecord) {
  const grants = await tx.query<{ id: string }>(
    `UPDATE grants SET note = $2, code_expires_at = greatest(code_expires_at, $3)
     WHERE rental_id = $1 RETURNING id`,
    [rental.id, rental.reference, toInstant(rental.startMs + INVITATION_LIFE_MS)],
  );
  const { startAt: from, returnedAt: until } = toPeriod(rental);
  await moveGrants(tx, context, idsOf(grants), { from, until });
}

export async function removeGuests(tx: Queryable, context: StepContext, rentalId: string) {
  const grants = await tx.query<{ id: string }>("SELECT id FROM grants WHERE rental_id = $1", [
    rentalId,
  ]);
  await endGrants(tx, context, idsOf(grants));
}
