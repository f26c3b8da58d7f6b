import type { FindPlace } from "../geo/find-place";
import { type Database, only, type Queryable } from "../platform/database/database";
import { applyInput, noEffects } from "./effects";
import { lockUnitRecords } from "./unit-records";
import { writeHistory } from "./write-history";
import { writeState } from "./write-state";

const VEHICLES_PER_STEP = 200;

/** Moves every deadline on by the time during which no server could have heard the unit. */
async function excuseDowntime(tx: Queryable, now: number) {
  const { beatMs } = only(
    await tx.query<{ beatMs: number | null }>(
      `SELECT beat_ms AS "beatMs" FROM service_pulse FOR UPDATE`,
    ),
  );
  if (beatMs === null || beatMs >= now) return;
  await tx.query(
    `UPDATE units
     SET due_ms = due_ms + $2 - greatest($1, reported_ms), revision = revision + 1
     WHERE due_ms IS NOT NULL AND reported_ms < $2`,
    [beatMs, now],
  );
}

async function raiseLostContacts(
  tx: Queryable,
  findPlace: FindPlace,
  now: number,
): Promise<boolean> {
  const units = await tx.query<{ serial: string }>(
    "SELECT serial FROM units WHERE due_ms <= $1 LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED",
    [now, VEHICLES_PER_STEP],
  );
  if (units.length === 0) return false;

  const records = await lockUnitRecords(
    tx,
    units.map(({ serial }) => serial),
  );
  const effects = records.map((record) => applyInput(noEffects(record), { kind: "deadline" }, now));
  await writeHistory(tx, { findPlace, now }, await writeState(tx, effects));
  return units.length === VEHICLES_PER_STEP;
}

/** The check for armed vehicles that have gone silent. It answers true when more are waiting. */
export function createSilenceWatch(db: Database, findPlace: FindPlace) {
  // A server that has just started, or had lost the database, was not listening.
  let wasListening = false;

  return async (now: number): Promise<boolean> => {
    const resumes = !wasListening;
    wasListening = false;
    const more = await db.transaction(async (tx) => {
      if (resumes) await excuseDowntime(tx, now);
      await tx.query("UPDATE service_pulse SET beat_ms = greatest(beat_ms, $1)", [now]);
      return raiseLostContacts(tx, findPlace, now);
    });
    wasListening = true;
    return more;
  };
}
