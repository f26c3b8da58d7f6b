import { randomBytes } from "node:crypto";
import { emailSchema, unitSerialSchema } from "@vanwarden/contract";
import { clearAttempts, clearAttemptsOfGuessers } from "../../access/attempts";
import { hashPassword, replacePassword } from "../../accounts/passwords";
import { findUser } from "../../accounts/users";
import { eraseNow } from "../../erasure/erase-history";
import { removeVehiclesOfUnits } from "../../erasure/remove-vehicles";
import type { Database } from "../../platform/database/database";
import { OperatorError } from "../../platform/process/operator-error";
import { replacePin } from "../../units/registry";

/** Returns the unit's new PIN. */
export async function resetUnit(db: Database, typedSerial: string): Promise<string> {
  const serial = unitSerialSchema.catch("").parse(typedSerial);
  const { pin, removed } = await db.transaction(async (tx) => {
    const pin = await replacePin(tx, serial);
    if (!pin) throw new OperatorError(`No unit has the serial ${typedSerial}.`);
    await clearAttemptsOfGuessers(tx, serial);
    return { pin, removed: await removeVehiclesOfUnits(tx, [serial], Date.now()) };
  });
  await eraseNow(db, removed);
  return pin;
}

/** Returns the account's new password. */
export async function resetPassword(db: Database, typedEmail: string): Promise<string> {
  const email = emailSchema.catch("").parse(typedEmail);
  const password = randomBytes(10).toString("hex");
  const hash = await hashPassword(password);
  return db.transaction(async (tx) => {
    const user = await findUser(tx, email);
    if (!user) throw new OperatorError(`No account has the email ${typedEmail}.`);
    await replacePassword(tx, user, hash);
    await clearAttempts(tx, user.id);
    return password;
  });
}
