import type { Fittings } from "@vanwarden/contract";
import type { Context } from "../context";
import { type Batcher, createBatcher } from "../database/batcher";
import { announce, type Notice } from "../live/notices";

type Hello = { serial: string; fittings: Fittings };
type Greeting = { serial: string; epoch: number; lastSeq: number; hasOutgoing: boolean };

/** Makes a connection its unit's only one. Null when a newer one said hello in the same batch. */
export type Greeter = Batcher<Hello, Greeting | null>;

function greet({ db }: Context, hellos: Hello[]): Promise<(Greeting | null)[]> {
  const newest = new Map(hellos.map((hello) => [hello.serial, hello]));
  return db.transaction(async (tx) => {
    const units = await tx.query<Omit<Greeting, "hasOutgoing"> & { refitted: boolean }>(
      `WITH held AS (
         SELECT serial, said.fittings, said.fittings <> units.fittings AS refitted
         FROM json_to_recordset($1) AS said(serial text, fittings jsonb)
         JOIN units USING (serial) ORDER BY serial FOR NO KEY UPDATE OF units
       )
       UPDATE units SET epoch = epoch + 1, fittings = held.fittings FROM held
       WHERE units.serial = held.serial RETURNING held.serial, epoch, last_seq AS "lastSeq", refitted`,
      [JSON.stringify([...newest.values()])],
    );
    const linked = await tx.query<{
      serial: string;
      id: string;
      userId: string;
      hasOutgoing: boolean;
    }>(
      `SELECT v.unit_serial AS serial, v.id, v.user_id AS "userId",
         t.status = 'pending' OR EXISTS (SELECT FROM commands WHERE vehicle_id = v.id AND open)
           AS "hasOutgoing"
       FROM vehicles v JOIN vehicle_settings t ON t.vehicle_id = v.id WHERE v.unit_serial = ANY($1)`,
      [[...newest.keys()]],
    );
    const vehicles = new Map(linked.map((vehicle) => [vehicle.serial, vehicle]));

    const notices: Notice[] = [];
    const greetings = new Map<Hello | undefined, Greeting>();
    for (const { refitted, ...unit } of units) {
      const vehicle = vehicles.get(unit.serial);
      notices.push(["connected", unit.serial, unit.epoch]);
      if (vehicle && refitted) notices.push(["vehicle", vehicle.userId, vehicle.id]);
      greetings.set(newest.get(unit.serial), {
        ...unit,
        hasOutgoing: vehicle?.hasOutgoing ?? false,
      });
    }
    await announce(tx, notices);
    return hellos.map((hello) => greetings.get(hello) ?? null);
  });
}

export function createGreeter(context: Context): Greeter {
  return createBatcher({
    commit: (hellos: Hello[]) => greet(context, hellos),
    maxWeight: 500,
    lanes: 1,
  });
}
