import { hash } from "node:crypto";
import { DAY_MS } from "@vanwarden/contract";
import type { Context } from "../platform/context";
import type { Queryable } from "../platform/database/database";
import { givenRows } from "../platform/database/given-rows";
import type { TrackerRecord } from "../watch/tracker/tracker-record";
import type { TrackerReport } from "./unit-report";

// A tracker that missed an acknowledgement may then be out of signal for weeks.
const KEPT_FOR_MS = 30 * DAY_MS;

export function toTrackerReport(serial: string, record: TrackerRecord): TrackerReport {
  const { claimedMs, arrivedMs, fix, signals, raw } = record;
  const at = Math.round(Math.min(Math.abs(claimedMs ?? arrivedMs), Number.MAX_SAFE_INTEGER));
  const content = JSON.stringify([serial, at, fix?.lat, fix?.lon, raw ? [...raw] : signals]);
  return { serial, record, key: { at, digest: hash("sha256", content).slice(0, 32) } };
}

const KEYS = givenRows<TrackerReport>({
  at_ms: ["bigint", ({ key }) => key.at],
  digest: ["uuid", ({ key }) => key.digest],
});

const NOTE_KEYS = `WITH keys AS (SELECT * FROM ${KEYS.table}), noted AS (
    INSERT INTO seen_records TABLE keys ORDER BY at_ms, digest ON CONFLICT DO NOTHING RETURNING digest
  )
  SELECT digest FROM keys EXCEPT TABLE noted`;

/** Leaves out the records that were stored before, and notes the others for the same commit. */
export async function dropResent(tx: Queryable, reports: TrackerReport[]) {
  if (reports.length === 0) return reports;
  const byDigest = new Map(reports.map((report) => [report.key.digest, report]));
  const resent = await tx.query<{ digest: string }>(NOTE_KEYS, KEYS.parameters(reports));
  for (const { digest } of resent) byDigest.delete(digest.replaceAll("-", ""));
  return [...byDigest.values()];
}

export async function forgetOldRecords({ db, clock }: Context): Promise<void> {
  const now = clock.now();
  await db.query("DELETE FROM seen_records WHERE at_ms < $1 OR at_ms > $2", [
    now - KEPT_FOR_MS,
    now + KEPT_FOR_MS,
  ]);
}
