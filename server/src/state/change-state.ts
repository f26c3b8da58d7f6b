import type { Queryable } from "../platform/database/database";
import type { WatchChange } from "../watch/watch-input";
import { applyInput, noEffects } from "./effects";
import { lockUnitRecords } from "./unit-records";
import { writeState } from "./write-state";

/** Tells the watch of a change that this transaction has made to these units' vehicles. */
export async function changeState(
  tx: Queryable,
  serials: string[],
  change: WatchChange,
  now: number,
): Promise<void> {
  const records = await lockUnitRecords(tx, serials);
  await writeState(
    tx,
    records.map((record) => applyInput(noEffects(record), change, { now, outage: null })),
  );
}
