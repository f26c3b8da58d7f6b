import type { Queryable } from "../platform/database/database";
import type { Effects } from "./effects";

/**
 * The one writer of live state. It raises each revision, and leaves out any unit whose row has
 * changed since it was read. Returns those that it wrote.
 */
export async function writeState(tx: Queryable, effects: Effects[]): Promise<Effects[]> {
  if (effects.length === 0) return [];
  const rows = effects.map(({ before, after }) => {
    after.revision = before.revision + 1;
    const { serial, revision, epoch, storedCount: count, cursor, watch } = after;
    const memory = after.vehicleId && watch.memory;
    return {
      serial,
      revision,
      epoch,
      count,
      cursor,
      at: watch.reportedMs,
      due: watch.dueMs,
      checks: watch.checkMs ?? undefined,
      memory,
    };
  });
  const outdated = await tx.query<{ serial: string }>(
    `WITH given AS (
       SELECT * FROM json_to_recordset($1) AS given(serial text, revision bigint, epoch bigint,
         count bigint, cursor json, at bigint, due bigint, checks bigint, memory json)
     ),
     saved AS (
       UPDATE units u SET revision = given.revision, epoch = given.epoch, stored_count = count,
         cursor = given.cursor, reported_ms = at, due_ms = due, check_ms = checks, watch = memory,
         connected = u.connected OR u.epoch < given.epoch
       FROM given WHERE u.serial = given.serial AND u.revision = given.revision - 1
       RETURNING given.serial
     )
     SELECT serial FROM given EXCEPT SELECT serial FROM saved`,
    [JSON.stringify(rows)],
  );

  const skipped = new Set(outdated.map(({ serial }) => serial));
  const written = effects.filter(({ after }) => !skipped.has(after.serial));
  await writeReadings(tx, written);
  return written;
}

/** Readings are large and change seldom, so they have a table of their own. */
async function writeReadings(tx: Queryable, effects: Effects[]) {
  const rows = effects
    .filter(({ before, after }) => after.watch.reading !== before.watch.reading)
    .map(({ after }) => ({ id: after.vehicleId, reading: after.watch.reading }));
  if (rows.length === 0) return;
  await tx.query(
    `UPDATE readings SET reading = given.reading
     FROM json_to_recordset($1) AS given(id uuid, reading json) WHERE vehicle_id = given.id`,
    [JSON.stringify(rows)],
  );
}
