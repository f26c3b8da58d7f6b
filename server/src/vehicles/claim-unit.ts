import { type NewVehicle, type RouteAnswer, toInstant } from "@vanwarden/contract";
import { limitAttempt, pinAttempt } from "../access/attempts";
import { toPhones, toUnit } from "../access/topics";
import { publish } from "../platform/bus/publish";
import type { Context } from "../platform/context";
import { only, type Queryable } from "../platform/database/database";
import { found, Refusal } from "../platform/http/refusal";
import { createSettings } from "../settings/change-settings";
import { changeState } from "../state/change-state";
import { hashUnitSecret, shiftPin } from "../units/registry";
import { handOverPin } from "./pins";
import { readVisibleVehicles } from "./read-vehicles";

export async function claimUnit(
  context: Context,
  userId: string,
  request: NewVehicle,
): Promise<RouteAnswer<"addVehicle">> {
  const { clock } = context;
  const { unitSerial, pin, name, plate } = request;
  const asOwner = { userId, role: "owner", since: null, until: null } as const;
  const readOwn = (tx: Queryable, id: string) =>
    readVisibleVehicles({ db: tx, clock }, [{ id, ...asOwner }]).then(only);

  const vehicle = await limitAttempt(context, pinAttempt(unitSerial, userId), async (tx) => {
    found(await tx.query("SELECT FROM users WHERE id = $1 FOR KEY SHARE", [userId]));
    const [unit] = await tx.query<{ epoch: number; secondHand: boolean; pinHash: Buffer }>(
      `SELECT epoch, ever_linked AS "secondHand", pin_hash AS "pinHash" FROM units
       WHERE serial = $1 AND (pin_hash = $2 OR EXISTS (
         SELECT FROM vehicles WHERE unit_serial = $1 AND owner_id = $3
       )) FOR NO KEY UPDATE`,
      [unitSerial, hashUnitSecret(unitSerial, pin), userId],
    );
    if (!unit) return null;
    const isPinOfUnit = (each: string) => unit.pinHash.equals(hashUnitSecret(unitSerial, each));

    // Whoever lost the answer tries again, and gets the vehicle as it is.
    const [own] = await tx.query<{ id: string; pinShift: number | null }>(
      `SELECT id, pin_shift AS "pinShift" FROM vehicles WHERE unit_serial = $1 AND owner_id = $2`,
      [unitSerial, userId],
    );
    if (!isPinOfUnit(pin)) {
      const newPin = shiftPin(pin, own?.pinShift ?? 0);
      return own && isPinOfUnit(newPin) ? { ...(await readOwn(tx, own.id)), newPin } : null;
    }
    if (own) return readOwn(tx, own.id);

    const [added] = await tx.query<{ id: string }>(
      `INSERT INTO vehicles (owner_id, unit_serial, name, plate, created_at, second_hand)
       VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (unit_serial) DO NOTHING RETURNING id`,
      [userId, unitSerial, name, plate, toInstant(clock.now()), unit.secondHand],
    );
    if (!added) throw new Refusal("already_linked", "This unit already belongs to an account.");

    const { id } = added;
    await tx.query("UPDATE units SET ever_linked = true WHERE serial = $1", [unitSerial]);
    const newPin = await handOverPin(tx, { id, unitSerial, userId, pin, ...unit });
    await tx.query("INSERT INTO readings (vehicle_id) VALUES ($1)", [id]);
    await createSettings(tx, { id, unitSerial }, clock.now());
    await changeState(tx, [unitSerial], { kind: "claimed", epoch: unit.epoch }, clock.now());
    await publish(tx, [toPhones.message(["vehicle", id]), toUnit.message(["claimed", unitSerial])]);
    return { ...(await readOwn(tx, id)), newPin };
  });

  if (!vehicle) throw new Refusal("not_found", "Unit not found or PIN wrong");
  return vehicle;
}
