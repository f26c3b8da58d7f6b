import type { Fittings } from "@vanwarden/contract";
import { toPhones, toUnit } from "../access/topics";
import { publish } from "../platform/bus/publish";
import type { Context } from "../platform/context";
import { beginConnections } from "../state/connections";
import { NOTE_OWED_BACKLOG } from "./owed-backlog";

/** A tracker names no fittings, which follow from its wiring. */
type Hello = { serial: string; fittings?: Fittings };

/** Makes each connection its unit's only one. Of two in one batch, the older gets no record. */
export function handshake({ db, clock }: Context, hellos: Hello[]) {
  const newest = new Map(hellos.map((hello) => [hello.serial, hello]));
  return db.transaction(async (tx) => {
    const units = await beginConnections(tx, [...newest.keys()]);
    await tx.execute(
      `UPDATE units SET reconnected_ms = $2, ${NOTE_OWED_BACKLOG} WHERE serial = ANY($1) AND epoch > 1`,
      [[...newest.keys()], clock.now()],
    );
    const refitted = await tx.query<{ id: string }>(
      `WITH refitted AS (
         UPDATE units u SET fittings = said.fittings
         FROM json_to_recordset($1) AS said(serial text, fittings jsonb)
         WHERE u.serial = said.serial AND u.fittings <> said.fittings RETURNING u.serial
       ) SELECT id FROM refitted JOIN vehicles ON unit_serial = serial`,
      [JSON.stringify([...newest.values()])],
    );
    await publish(tx, [
      ...units.map(({ serial, epoch }) => toUnit.message(["connected", serial, epoch])),
      ...refitted.map(({ id }) => toPhones.message(["vehicle", id])),
    ]);
    const records = new Map(units.map((unit) => [newest.get(unit.serial), unit]));
    return hellos.map((hello) => records.get(hello));
  });
}
