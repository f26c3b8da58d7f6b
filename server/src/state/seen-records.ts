import { hash } from "node:crypto";
import { DAY_MS, HOUR_MS } from "@vanwarden/contract";
import type { Context } from "../platform/context";
import type { Queryable } from "../platform/database/database";
import { givenRows } from "../platform/database/given-rows";
import type { TrackerRecord } from "../watch/tracker/tracker-record";
import type { TrackerReport } from "./unit-report";

// A tracker that missed an acknowledgement may then be out of signal for weeks.
const KEPT_FOR_MS = 30 * DAY_MS;
const PACKED_AFTER_MS = DAY_MS;
const RECORDS_PER_STEP = 20_000;
const SHORT_DIGEST = "substr(uuid_send(digest), 1, 6)";

export function toTrackerReport(serial: string, record: TrackerRecord): TrackerReport {
  const { claimedMs, arrivedMs, fix, signals, raw } = record;
  const at = Math.round(Math.min(Math.abs(claimedMs ?? arrivedMs), Number.MAX_SAFE_INTEGER));
  const content = `${serial} ${at} ${fix?.lat} ${fix?.lon} ${JSON.stringify(raw ? [...raw] : signals)}`;
  return { serial, record, key: { at, digest: hash("sha256", content).slice(0, 32) } };
}

const KEYS = givenRows<TrackerReport>({
  at_ms: ["bigint", ({ key }) => key.at],
  digest: ["uuid", ({ key }) => key.digest],
  serial: ["text", ({ serial }) => serial],
});

const NOTE_KEYS = `WITH keys AS (SELECT * FROM ${KEYS.table}), noted AS (
    INSERT INTO seen_records TABLE keys ORDER BY at_ms, digest ON CONFLICT DO NOTHING RETURNING digest
  )
  SELECT digest FROM keys EXCEPT TABLE noted`;

const FIND_PACKED = `SELECT digest FROM (SELECT * FROM ${KEYS.table}) AS keys JOIN seen_hours USING (serial)
  WHERE hour = at_ms / ${HOUR_MS} AND position(${SHORT_DIGEST} IN digests) > 0`;

/** A live record needs no look-up. Half the time allows for clocks that differ. */
function findPacked(tx: Queryable, reports: TrackerReport[]) {
  const old = reports.filter(({ key, record }) => record.arrivedMs - key.at > PACKED_AFTER_MS / 2);
  return old.length > 0 ? tx.query<{ digest: string }>(FIND_PACKED, KEYS.parameters(old)) : [];
}

/** Leaves out the records that were stored before, and notes the others for the same commit. */
export async function dropResent(tx: Queryable, reports: TrackerReport[]) {
  if (reports.length === 0) return reports;
  const byDigest = new Map(reports.map((report) => [report.key.digest, report]));
  // In this order, a record that is being packed just now is found by one of the two.
  const resent = await Promise.all([
    tx.query<{ digest: string }>(NOTE_KEYS, KEYS.parameters(reports)),
    findPacked(tx, reports),
  ]);
  for (const { digest } of resent.flat()) byDigest.delete(digest.replaceAll("-", ""));
  return [...byDigest.values()];
}

/** A row each would take more room than all else of a parked year. True while there may be more. */
export async function packSeenRecords({ db, clock }: Context): Promise<boolean> {
  const hours = await db.query(
    `WITH old AS (
       DELETE FROM seen_records WHERE ctid = ANY(ARRAY(
         SELECT ctid FROM seen_records WHERE at_ms < $1 ORDER BY at_ms LIMIT $2 FOR UPDATE SKIP LOCKED
       )) RETURNING *
     )
     INSERT INTO seen_hours AS packed
     SELECT at_ms / ${HOUR_MS}, serial, string_agg(${SHORT_DIGEST}, '') FROM old GROUP BY 1, 2 ORDER BY 1, 2
     ON CONFLICT (hour, serial) DO UPDATE SET digests = packed.digests || excluded.digests RETURNING 1`,
    [Math.floor((clock.now() - PACKED_AFTER_MS) / HOUR_MS) * HOUR_MS, RECORDS_PER_STEP],
  );
  return hours.length > 0;
}

export async function forgetOldRecords({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db.query(
    `WITH records AS (DELETE FROM seen_records WHERE at_ms < $1 OR at_ms > $2)
     DELETE FROM seen_hours WHERE hour < $1 / ${HOUR_MS}`,
    [now - KEPT_FOR_MS, now + KEPT_FOR_MS],
  );
}
