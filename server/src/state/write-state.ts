import type { Queryable } from "../platform/database/database";
import { givenRows } from "../platform/database/given-rows";
import type { Effects } from "./effects";
import { differsBeyondLevels, type Levels, levelsOf } from "./levels";
import { type TrackerInputs, withoutInputs } from "./tracker-inputs";
import type { UnitRecord } from "./unit-records";

const toJson = (value: unknown) => (value === null ? null : JSON.stringify(value));

function changedInputs({ before, after }: Effects): TrackerInputs | null {
  const [was, is] = [before.watch.memory.tracker, after.watch.memory.tracker];
  const isSame =
    before.rawValues === after.rawValues && was?.spans === is?.spans && was?.readMs === is?.readMs;
  return isSame ? null : { raw: after.rawValues, spans: is?.spans, readMs: is?.readMs };
}

function changedLevels({ before, after: { watch } }: Effects): Levels | null {
  return watch.reading && watch.reading !== before.watch.reading ? levelsOf(watch.reading) : null;
}

const UNITS = givenRows<Effects>({
  serial: ["text", ({ after }) => after.serial],
  revision: ["bigint", ({ after }) => after.revision],
  epoch: ["bigint", ({ after }) => after.epoch],
  count: ["bigint", ({ after }) => after.storedCount],
  cursor: ["json", ({ after }) => toJson(after.cursor)],
  at: ["bigint", ({ after }) => after.watch.reportedMs],
  due: ["bigint", ({ after }) => after.watch.dueMs],
  checks: ["bigint", ({ after }) => after.watch.checkMs],
  memory: ["json", ({ after }) => toJson(after.vehicleId && withoutInputs(after.watch.memory))],
  inputs: ["json", (effects) => toJson(changedInputs(effects))],
  levels: ["json", (effects) => toJson(changedLevels(effects))],
});

// `due_from_ms` stays while live reports come and half of the time is left, so the row is updated in place.
const WRITE_UNITS = `WITH given AS (SELECT * FROM ${UNITS.table}), saved AS (
    UPDATE units u SET revision = given.revision, epoch = given.epoch, stored_count = count,
      cursor = given.cursor, reported_ms = at, due_ms = due, check_ms = checks, watch = memory,
      inputs = coalesce(given.inputs, u.inputs), levels = coalesce(given.levels, u.levels),
      due_from_ms = CASE WHEN at > reported_ms AND due_from_ms BETWEEN (at + due) / 2 AND due
        THEN due_from_ms ELSE due END,
      connected = u.connected OR u.epoch < given.epoch
    FROM given WHERE u.serial = given.serial AND u.revision = given.revision - 1
    RETURNING given.serial
  )
  SELECT serial FROM given EXCEPT TABLE saved`;

const READINGS = givenRows<UnitRecord>({
  id: ["uuid", ({ vehicleId }) => vehicleId],
  reading: ["json", ({ watch }) => toJson(watch.reading)],
});

const WRITE_READINGS = `UPDATE readings SET reading = given.reading
  FROM ${READINGS.table} WHERE vehicle_id = given.id`;

/**
 * The one writer of live state. It raises each revision, and leaves out any unit whose row has
 * changed since it was read. Returns those that it wrote.
 */
export async function writeState(tx: Queryable, effects: Effects[]): Promise<Effects[]> {
  if (effects.length === 0) return [];
  for (const { before, after } of effects) after.revision = before.revision + 1;
  const rows = UNITS.parameters(effects);
  const outdated = await tx.query<{ serial: string }>(WRITE_UNITS, rows);

  const skipped = new Set(outdated.map(({ serial }) => serial));
  const written = effects.filter(({ after }) => !skipped.has(after.serial));
  await writeReadings(tx, written);
  return written;
}

async function writeReadings(tx: Queryable, effects: Effects[]) {
  const changed = effects
    .filter(({ before, after }) => differsBeyondLevels(before.watch.reading, after.watch.reading))
    .map(({ after }) => after);
  if (changed.length > 0) await tx.execute(WRITE_READINGS, READINGS.parameters(changed));
}
