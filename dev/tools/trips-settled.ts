import { setTimeout as sleep } from "node:timers/promises";
import { openDatabase } from "../../server/src/platform/database/database";

/** Resolves once the trip finder has taken every acknowledged fix. */
export async function tripsSettled(databaseUrl: string): Promise<void> {
  const db = openDatabase(databaseUrl, 1);
  while (
    (await db.query("SELECT FROM fix_inbox UNION ALL SELECT FROM new_spans LIMIT 1")).length > 0
  )
    await sleep(20);
  await db.close();
}
