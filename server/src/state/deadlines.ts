import { GUARD_LIMITS, MINUTE_MS } from "@vanwarden/contract";
import type { FindPlace } from "../geo/find-place";
import type { Database, Queryable } from "../platform/database/database";
import { FURTHEST_CHECK_MS } from "../watch/checks";
import {
  type FleetUnit,
  findSharedOutage,
  sharesSilence,
  TOGETHER_WITHIN_MS,
} from "../watch/shared-silence";
import type { Listening } from "../watch/silence";
import { applyInput, noEffects } from "./effects";
import { STATE_TABLES } from "./read-state";
import { lockUnitRecords } from "./unit-records";
import { writeHistory } from "./write-history";
import { writeState } from "./write-state";

const UNITS_PER_STEP = 200;
// Serials are random, so the first ones are a fair sample of a larger fleet.
const FLEET_SAMPLE = 2000;
const FURTHEST_DEADLINE_MS = GUARD_LIMITS.armed.silenceMs + MINUTE_MS;

/** Also takes deadlines further off than any can be: on hold, or set while our clock ran ahead. */
async function lockDueUnits(tx: Queryable, now: number) {
  const rows = await tx.query<{ serial: string }>(
    `WITH due AS (
       SELECT serial FROM units WHERE due_from_ms <= $1 AND due_ms <= $1
       LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED
     ), far AS (
       SELECT serial FROM units WHERE due_from_ms > $2
       ORDER BY due_from_ms DESC LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED
     ), checks AS (
       SELECT serial FROM units WHERE check_ms <= $1
       ORDER BY check_ms LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED
     ), far_checks AS (
       SELECT serial FROM units WHERE check_ms > $4
       ORDER BY check_ms DESC LIMIT $3 FOR NO KEY UPDATE SKIP LOCKED
     ) TABLE due UNION TABLE far UNION TABLE checks UNION TABLE far_checks`,
    [now, now + FURTHEST_DEADLINE_MS, UNITS_PER_STEP, now + FURTHEST_CHECK_MS],
  );
  return lockUnitRecords(
    tx,
    rows.map(({ serial }) => serial),
  );
}

function readFleet(tx: Queryable, heardSinceMs: number): Promise<FleetUnit[]> {
  return tx.query(
    `SELECT u.serial, u.connected, u.reconnected_ms AS "reconnectedMs",
       r.reading ->> 'armMode' AS "armMode",
       coalesce((u.watch ->> 'heardMs')::bigint, u.reported_ms) AS "heardMs",
       u.watch -> 'lastFix' AS position, u.equipment IS NOT NULL AS "isTracker"
     FROM ${STATE_TABLES}
     WHERE u.reported_ms >= $1 AND u.equipment ->> 'staysConnected' IS DISTINCT FROM 'false'
     ORDER BY u.serial LIMIT ${FLEET_SAMPLE}`,
    [heardSinceMs],
  );
}

/** Steps the watch of the vehicles whose deadline has come. True when more may be waiting. */
export function runDeadlines(db: Database, findPlace: FindPlace, listening: Listening) {
  const { now } = listening;
  return db.transaction(async (tx): Promise<boolean> => {
    const records = await lockDueUnits(tx, now);
    if (records.length === 0) return false;

    const earliestMs = Math.min(...records.map(({ watch }) => watch.memory.heardMs));
    // Most checks are of units that have been heard meanwhile.
    const isAnySilent =
      now - earliestMs > TOGETHER_WITHIN_MS ||
      records.some(
        ({ watch: { dueMs, memory } }) => memory.excused || (dueMs !== null && dueMs <= now),
      );
    const fleet = isAnySilent ? await readFleet(tx, earliestMs - TOGETHER_WITHIN_MS) : [];
    const changed = records
      .map((record) => {
        const { heardMs, lastFix } = record.watch.memory;
        const unit = { serial: record.serial, heardMs, position: lastFix };
        const isSilenceShared = sharesSilence(unit, fleet, now);
        const shared = findSharedOutage(unit, fleet);
        const outage =
          shared && shared.toMs > (listening.outage?.toMs ?? 0) ? shared : listening.outage;
        return applyInput(
          noEffects(record),
          { kind: "deadline", isSilenceShared },
          { now, outage },
        );
      })
      .filter(
        ({ before, after }) =>
          after.watch.dueMs !== before.watch.dueMs || after.watch.checkMs !== before.watch.checkMs,
      );
    await writeHistory(tx, { findPlace, now }, await writeState(tx, changed));
    return changed.length >= UNITS_PER_STEP;
  });
}
