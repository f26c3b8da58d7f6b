import { randomInt } from "node:crypto";
import type { Context } from "../platform/context";
import { fingerprint, randomSecret } from "../platform/crypto";
import type { Queryable } from "../platform/database/database";

export type UnitCard = { serial: string; pin: string; key: string };

const UNITS_PER_STATEMENT = 10_000;
const PINS = 10_000;

export function hashUnitSecret(serial: string, secret: string): Buffer {
  return fingerprint(`${serial}:${secret}`);
}

export function shiftPin(pin: string, shift: number): string {
  return String((Number(pin) + shift) % PINS).padStart(4, "0");
}

/** Leads to any other PIN with the same chance. */
export const randomPinShift = () => randomInt(1, PINS);

const randomPin = () => shiftPin("0000", randomInt(PINS));

export async function registerUnits(tx: Queryable, count: number): Promise<UnitCard[]> {
  let registered: UnitCard[] = [];
  // A serial that is taken is drawn again in the next round.
  while (registered.length < count) {
    const length = Math.min(UNITS_PER_STATEMENT, count - registered.length);
    // No leading zero, which a spreadsheet would drop.
    const serials = new Set(Array.from({ length }, () => String(randomInt(1e9, 1e10))));
    const cards = [...serials].map((serial) => ({ serial, pin: randomPin(), key: randomSecret() }));
    const rows = await tx.query<{ serial: string }>(
      `INSERT INTO units (serial, pin_hash, key_hash)
       SELECT * FROM unnest($1::text[], $2::bytea[], $3::bytea[])
       ON CONFLICT DO NOTHING RETURNING serial`,
      [
        [...serials],
        cards.map(({ serial, pin }) => hashUnitSecret(serial, pin)),
        cards.map(({ serial, key }) => hashUnitSecret(serial, key)),
      ],
    );
    const added = new Set(rows.map(({ serial }) => serial));
    registered = registered.concat(cards.filter(({ serial }) => added.has(serial)));
  }
  return registered;
}

/** False when that changes nothing. */
export async function setPin(tx: Queryable, serial: string, pin: string): Promise<boolean> {
  const changed = await tx.query(
    "UPDATE units SET pin_hash = $2 WHERE serial = $1 AND pin_hash <> $2 RETURNING 1",
    [serial, hashUnitSecret(serial, pin)],
  );
  return changed.length > 0;
}

/** Never draws the PIN that the unit has. Null when there is no such unit. */
export async function replacePin(tx: Queryable, serial: string): Promise<string | null> {
  const pin = randomPin();
  if (await setPin(tx, serial, pin)) return pin;
  const units = await tx.query("SELECT FROM units WHERE serial = $1", [serial]);
  return units.length > 0 ? replacePin(tx, serial) : null;
}

export type Login = Omit<UnitCard, "pin">;

export async function checkLogins({ db }: Context, logins: Login[]): Promise<boolean[]> {
  const rows = await db.query<{ isRight: boolean }>(
    `SELECT (SELECT key_hash = hash FROM units WHERE serial = given.serial) IS TRUE AS "isRight"
     FROM unnest($1::text[], $2::bytea[]) WITH ORDINALITY AS given(serial, hash, turn) ORDER BY turn`,
    [
      logins.map(({ serial }) => serial),
      logins.map(({ serial, key }) => hashUnitSecret(serial, key)),
    ],
  );
  return rows.map(({ isRight }) => isRight);
}
