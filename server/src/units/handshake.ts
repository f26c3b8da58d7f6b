import type { Fittings } from "@vanwarden/contract";
import { announce, type Notice } from "../platform/bus/publish";
import type { Context } from "../platform/context";

type Hello = { serial: string; fittings: Fittings };
type Greeting = { serial: string; epoch: number; lastSeq: number; refitted: boolean };

/** Makes each connection its unit's only one. Of two in one batch, the older gets no greeting. */
export function greet({ db }: Context, hellos: Hello[]): Promise<(Greeting | undefined)[]> {
  const newest = new Map(hellos.map((hello) => [hello.serial, hello]));
  return db.transaction(async (tx) => {
    const units = await tx.query<Greeting>(
      `WITH held AS (
         SELECT serial, said.fittings, said.fittings <> units.fittings AS refitted
         FROM json_to_recordset($1) AS said(serial text, fittings jsonb)
         JOIN units USING (serial) ORDER BY serial FOR NO KEY UPDATE OF units
       )
       UPDATE units SET epoch = epoch + 1, revision = revision + 1, fittings = held.fittings
       FROM held WHERE units.serial = held.serial
       RETURNING held.serial, epoch, last_seq AS "lastSeq", refitted`,
      [JSON.stringify([...newest.values()])],
    );
    const refitted = await tx.query<{ id: string; userId: string }>(
      `SELECT id, user_id AS "userId" FROM vehicles WHERE unit_serial = ANY($1)`,
      [units.filter((unit) => unit.refitted).map(({ serial }) => serial)],
    );
    await announce(tx, [
      ...units.map(({ serial, epoch }): Notice => ["connected", serial, epoch]),
      ...refitted.map(({ id, userId }): Notice => ["vehicle", userId, id]),
    ]);
    const greetings = new Map(units.map((unit) => [newest.get(unit.serial), unit]));
    return hellos.map((hello) => greetings.get(hello));
  });
}
