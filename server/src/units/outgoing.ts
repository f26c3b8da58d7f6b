import type { UnitSettings } from "@vanwarden/contract";
import type { Context } from "../platform/context";
import type { TrackerMemory } from "../watch/tracker/tracker-memory";

/** The version that the unit has not answered yet. Trying again changes only `requestedAt`. */
export type PendingSettings = { version: number; values: UnitSettings; requestedAt: string };

type Outgoing = {
  serial: string;
  settings: PendingSettings | null;
  hasCommand: boolean;
  orders: TrackerMemory["orders"] | null;
};

const ORDERS = `(SELECT watch #> '{tracker,orders}' FROM units
  WHERE serial = v.unit_serial AND equipment IS NOT NULL)`;

/** What is waiting for each of these units. Nothing waits for one without an owner. */
export async function readOutgoing({ db }: Context, serials: string[]) {
  const rows = await db.query<Outgoing>(
    `SELECT v.unit_serial AS serial,
       CASE WHEN t.status = 'pending' THEN
         json_build_object('version', t.version, 'values', t.unit_values, 'requestedAt', t.requested_at)
       END AS settings,
       EXISTS (SELECT FROM commands WHERE vehicle_id = v.id AND open) AS "hasCommand",
       ${ORDERS} AS orders
     FROM vehicles v JOIN vehicle_settings t ON t.vehicle_id = v.id WHERE v.unit_serial = ANY($1)`,
    [serials],
  );
  const bySerial = new Map(rows.map((row) => [row.serial, row]));
  return serials.map((serial) => bySerial.get(serial));
}

export function readUnitsWithOutgoing({ db }: Context) {
  return db.query<{ serial: string; isNew: boolean }>(
    `SELECT v.unit_serial AS serial, r.reading IS NULL AS "isNew" FROM vehicles v
     JOIN readings r ON r.vehicle_id = v.id JOIN vehicle_settings t ON t.vehicle_id = v.id
     WHERE t.status = 'pending' OR v.id IN (SELECT vehicle_id FROM commands WHERE open)
       OR ${ORDERS}::text <> '{}'`,
  );
}
