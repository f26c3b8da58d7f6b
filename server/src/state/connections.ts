import { columnsOf, type Queryable } from "../platform/database/database";
import { noEffects } from "./effects";
import { lockUnitRecords, type UnitRecord } from "./unit-records";
import { writeState } from "./write-state";

/** Counts a new connection of each unit, from which on no older one can store anything. */
export async function beginConnections(tx: Queryable, serials: string[]): Promise<UnitRecord[]> {
  const effects = (await lockUnitRecords(tx, serials)).map(noEffects);
  for (const { after } of effects) Object.assign(after, { epoch: after.epoch + 1, storedCount: 0 });
  return (await writeState(tx, effects)).map(({ after }) => after);
}

/** Notes that these connections have closed, unless newer ones have taken over. */
export async function endConnections(db: Queryable, ended: Pick<UnitRecord, "serial" | "epoch">[]) {
  await db.query(
    `UPDATE units SET connected = false WHERE serial IN (
       SELECT serial FROM unnest($1::text[], $2::bigint[]) AS ended(serial, epoch)
       JOIN units USING (serial, epoch) ORDER BY serial FOR NO KEY UPDATE OF units
     )`,
    columnsOf(ended, "serial", "epoch"),
  );
  return ended;
}
