import { setTimeout as sleep } from "node:timers/promises";
import { openDatabase } from "../../server/src/platform/database/database";
import { hasTripWork } from "../../server/src/trips/new-spans";

/** Resolves once the trip finder has taken every acknowledged fix. */
export async function tripsSettled(databaseUrl: string): Promise<void> {
  const db = openDatabase(databaseUrl, 1);
  while (await hasTripWork(db)) await sleep(20);
  await db.close();
}
