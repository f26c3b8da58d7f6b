import { randomInt } from "node:crypto";
import type { Context } from "../platform/context";
import { fingerprint, randomSecret } from "../platform/crypto";
import type { Queryable } from "../platform/database/database";

export type UnitCard = { serial: string; pin: string; key: string };

const UNITS_PER_STATEMENT = 10_000;

export function hashUnitSecret(serial: string, secret: string): Buffer {
  return fingerprint(`${serial}:${secret}`);
}

function randomPin(): string {
  return String(randomInt(10_000)).padStart(4, "0");
}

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

/** Null when there is no such unit. */
export async function replacePin(tx: Queryable, serial: string): Promise<string | null> {
  const pin = randomPin();
  const units = await tx.query("UPDATE units SET pin_hash = $2 WHERE serial = $1 RETURNING 1", [
    serial,
    hashUnitSecret(serial, pin),
  ]);
  return units.length > 0 ? pin : null;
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
