import { toPhones } from "../access/topics";
import { publish } from "../platform/bus/publish";
import type { Queryable } from "../platform/database/database";
import { changeState } from "../state/change-state";
import { fittingsOf } from "../watch/tracker/capabilities";
import type { Equipment } from "../watch/tracker/equipment";

/** Makes a unit a tracker with this equipment, or changes what it has. */
export async function equipTracker(
  tx: Queryable,
  serial: string,
  equipment: Equipment,
  now: number,
): Promise<void> {
  const vehicles = await tx.query<{ id: string }>(
    `WITH equipped AS (UPDATE units SET equipment = $2, fittings = $3 WHERE serial = $1)
     SELECT id FROM vehicles WHERE unit_serial = $1`,
    [serial, equipment, fittingsOf(equipment)],
  );
  await changeState(tx, [serial], { kind: "reconfigured" }, now);
  await publish(
    tx,
    vehicles.map(({ id }) => toPhones.message(["vehicle", id])),
  );
}
