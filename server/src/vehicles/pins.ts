import { toPhones } from "../access/topics";
import type { VisibleVehicle } from "../access/vehicle-access";
import { publish } from "../platform/bus/publish";
import type { Queryable } from "../platform/database/database";
import { notFound, Refusal } from "../platform/http/refusal";
import { lockVehicle } from "../state/unit-records";
import { hashUnitSecret, randomPinShift, replacePin, setPin, shiftPin } from "../units/registry";

type Claim = { id: string; unitSerial: string; userId: string; pin: string; secondHand: boolean };

/** Returns a new PIN if another account has had the unit, and so may know the one that was typed. */
export async function handOverPin(tx: Queryable, claim: Claim): Promise<string | undefined> {
  const { id, unitSerial, userId, pin, secondHand } = claim;
  const newOwners = await tx.query(
    `INSERT INTO last_owners AS old VALUES ($1, $2)
     ON CONFLICT (serial) DO UPDATE SET user_id = $2 WHERE old.user_id <> $2 RETURNING 1`,
    [unitSerial, userId],
  );
  if (!secondHand || newOwners.length === 0) return undefined;

  const shift = randomPinShift();
  const newPin = shiftPin(pin, shift);
  await setPin(tx, unitSerial, newPin);
  await awaitConfirmation(tx, id, shift);
  return newPin;
}

function awaitConfirmation(tx: Queryable, vehicleId: string, shift: number | null) {
  return tx.query("UPDATE vehicles SET pin_shift = $2, pin_unconfirmed = true WHERE id = $1", [
    vehicleId,
    shift,
  ]);
}

export async function renewPin(tx: Queryable, vehicle: VisibleVehicle) {
  await lockVehicle(tx, vehicle);
  const pin = await replacePin(tx, vehicle.unitSerial);
  if (!pin) throw notFound();
  await awaitConfirmation(tx, vehicle.id, null);
  await publish(tx, [toPhones.message(["vehicle", vehicle.id])]);
  return { pin };
}

/** It names the PIN, because another phone, or a request that was held up, may have replaced it since. */
export async function confirmPin(tx: Queryable, vehicle: VisibleVehicle, pin: string) {
  await lockVehicle(tx, vehicle);
  const confirmed = await tx.query(
    `UPDATE vehicles SET pin_shift = NULL, pin_unconfirmed = false FROM units
     WHERE id = $1 AND serial = unit_serial AND pin_hash = $2 RETURNING 1`,
    [vehicle.id, hashUnitSecret(vehicle.unitSerial, pin)],
  );
  if (confirmed.length === 0) throw new Refusal("pin_replaced", "That is not the unit's PIN now.");
  await publish(tx, [toPhones.message(["vehicle", vehicle.id])]);
}
