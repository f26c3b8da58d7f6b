import { unitSerialSchema } from "@vanwarden/contract";
import type { Queryable } from "../../platform/database/database";
import { OperatorError } from "../../platform/process/operator-error";
import type { Wiring } from "../../protocols/teltonika/wiring";
import type { RawValues } from "../../state/tracker-inputs";
import type { TrackerProtocol } from "../../units/tracker-registry";

type Unit = {
  serial: string;
  protocol: TrackerProtocol | "native";
  hasOwner: boolean;
  heardMs: number | null;
  raw: RawValues | null;
} & ({ imei: string; allowedFrom: string[]; wiring: Wiring } | { imei: null });

export async function findUnit(db: Queryable, typedSerial: string): Promise<Unit> {
  const [unit] = await db.query<Unit>(
    `SELECT serial, coalesce(protocol, 'native') AS protocol, imei, wiring,
       allowed_from AS "allowedFrom", inputs->'raw' AS raw,
       coalesce(cursor->'heardMs', to_json(reported_ms)) AS "heardMs",
       EXISTS (SELECT FROM vehicles WHERE unit_serial = serial) AS "hasOwner"
     FROM units LEFT JOIN trackers USING (serial) WHERE serial = $1`,
    [unitSerialSchema.catch("").parse(typedSerial)],
  );
  if (!unit) throw new OperatorError(`No unit has the serial ${typedSerial}.`);
  return unit;
}
