import { PRIVATE_RANGES } from "../../platform/address-ranges";
import type { Database } from "../../platform/database/database";
import { isDuplicate } from "../../platform/database/errors";
import { OperatorError } from "../../platform/process/operator-error";
import { POSITION_ONLY } from "../../protocols/osmand/endpoint";
import { equipmentOf, type Wiring, wiringSchema } from "../../protocols/teltonika/wiring";
import { equipTracker } from "../../units/equip-tracker";
import type { UnitCard } from "../../units/registry";
import {
  changeInstallation,
  findByImeis,
  registerTracker,
  replaceKey,
} from "../../units/tracker-registry";
import { findUnit } from "./find-unit";

export type Installation = { wiring?: Wiring; allowedFrom?: string[] };

export function addOsmand(db: Database): Promise<UnitCard> {
  return db.transaction(async (tx) => {
    const card = await registerTracker(tx, { protocol: "osmand" });
    await equipTracker(tx, card.serial, POSITION_ONLY, Date.now());
    return card;
  });
}

export async function addTeltonika(db: Database, imei: string, installation: Installation) {
  const { wiring = wiringSchema.parse({}), allowedFrom = PRIVATE_RANGES } = installation;
  try {
    return await db.transaction(async (tx) => {
      const card = await registerTracker(tx, { protocol: "teltonika", imei, wiring, allowedFrom });
      await equipTracker(tx, card.serial, equipmentOf(wiring), Date.now());
      return card;
    });
  } catch (error) {
    const [other] = isDuplicate(error) ? await findByImeis(db, [imei]) : [];
    if (!other) throw error;
    throw new OperatorError(
      `The IMEI ${imei} is already registered, with the serial ${other.serial}: change it with set-tracker, or get a new PIN with reset-unit.`,
    );
  }
}

export function changeTeltonika(db: Database, typedSerial: string, installation: Installation) {
  const { wiring } = installation;
  return db.transaction(async (tx) => {
    const { serial, imei } = await findUnit(tx, typedSerial);
    if (!imei)
      throw new OperatorError(`${serial} is no Teltonika, so it takes no --wiring or --from.`);
    await changeInstallation(tx, imei, installation);
    if (wiring) await equipTracker(tx, serial, equipmentOf(wiring), Date.now());
  });
}

/** Returns the tracker's new key. */
export async function resetKey(db: Database, typedSerial: string): Promise<string> {
  const { serial, protocol } = await findUnit(db, typedSerial);
  if (protocol !== "osmand") throw new OperatorError(`${serial} is no OsmAnd tracker.`);
  return replaceKey(db, serial);
}
