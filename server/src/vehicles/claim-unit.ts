import { type NewVehicle, toInstant, type Vehicle } from "@vanwarden/contract";
import { limitAttempt, pinAttempt } from "../access/attempts";
import { toPhones, toUnit } from "../access/topics";
import { publish } from "../platform/bus/publish";
import type { Context } from "../platform/context";
import { only, type Queryable } from "../platform/database/database";
import { found, Refusal } from "../platform/http/refusal";
import { createSettings } from "../settings/change-settings";
import { changeState } from "../state/change-state";
import { hashUnitSecret } from "../units/registry";
import { readVisibleVehicles } from "./read-vehicles";

export async function claimUnit(
  context: Context,
  userId: string,
  request: NewVehicle,
): Promise<Vehicle> {
  const { clock } = context;
  const { unitSerial, pin, name, plate } = request;
  const asOwner = { userId, role: "owner", since: null, until: null } as const;
  const readOwn = (tx: Queryable, id: string) =>
    readVisibleVehicles({ db: tx, clock }, [{ id, ...asOwner }]).then(only);

  const vehicle = await limitAttempt(context, pinAttempt(unitSerial, userId), async (tx) => {
    found(await tx.query("SELECT FROM users WHERE id = $1 FOR KEY SHARE", [userId]));
    const [unit] = await tx.query<{ epoch: number; secondHand: boolean }>(
      `SELECT epoch, ever_linked AS "secondHand" FROM units
       WHERE serial = $1 AND pin_hash = $2 FOR NO KEY UPDATE`,
      [unitSerial, hashUnitSecret(unitSerial, pin)],
    );
    if (!unit) return null;

    // Whoever lost the answer tries again, and gets the vehicle as it is.
    const [own] = await tx.query<{ id: string }>(
      "SELECT id FROM vehicles WHERE unit_serial = $1 AND owner_id = $2",
      [unitSerial, userId],
    );
    if (own) return readOwn(tx, own.id);

    const [added] = await tx.query<{ id: string }>(
      `INSERT INTO vehicles (owner_id, unit_serial, name, plate, created_at, second_hand)
       VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (unit_serial) DO NOTHING RETURNING id`,
      [userId, unitSerial, name, plate, toInstant(clock.now()), unit.secondHand],
    );
    if (!added) throw new Refusal("already_linked", "This unit already belongs to an account.");

    const { id } = added;
    await tx.query("UPDATE units SET ever_linked = true WHERE serial = $1", [unitSerial]);
    await tx.query("INSERT INTO readings (vehicle_id) VALUES ($1)", [id]);
    await createSettings(tx, { id, unitSerial }, clock.now());
    await changeState(tx, [unitSerial], { kind: "claimed", epoch: unit.epoch }, clock.now());
    await publish(tx, [toPhones.message(["vehicle", id]), toUnit.message(["claimed", unitSerial])]);
    return readOwn(tx, id);
  });

  if (!vehicle) throw new Refusal("not_found", "Unit not found or PIN wrong");
  return vehicle;
}
