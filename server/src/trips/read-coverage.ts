import { MINUTE_MS } from "@vanwarden/contract";
import { only, type Queryable } from "../platform/database/database";
import type { TimeSpan } from "./rules/ignition";
import { UNSETTLED } from "./rules/trip-finder";
import { readSamplesAfter } from "./track-store";

// A parked tracker may report only once an hour.
export const SILENT_AFTER_MS = 90 * MINUTE_MS;

type Coverage = { reportedMs: number | null; silences: TimeSpan[] };

const IS_REPORT = "num_nonnulls(lat, ignition) > 0 AND boundary IS DISTINCT FROM 'erased'";

const heardInPackAfter = (vehicleId: string, ms: string) => `unnest((
  SELECT heard_ms FROM fix_packs p WHERE vehicle_id = ${vehicleId} AND p.to_ms > ${ms}
  ORDER BY p.to_ms LIMIT 1)) AS at_ms`;

const latestUpTo = (vehicleId: string, ms: string) => `greatest(
  (SELECT max(at_ms) FROM fixes WHERE vehicle_id = ${vehicleId} AND at_ms <= ${ms} AND ${IS_REPORT}),
  (SELECT max(p.to_ms) FROM fix_packs p WHERE vehicle_id = ${vehicleId} AND p.to_ms <= ${ms}),
  (SELECT max(at_ms) FROM ${heardInPackAfter(vehicleId, ms)} WHERE at_ms <= ${ms}))`;

const firstAfter = (vehicleId: string, ms: string) => `least(${UNSETTLED},
  (SELECT min(at_ms) FROM fixes WHERE vehicle_id = ${vehicleId} AND at_ms > ${ms} AND ${IS_REPORT}),
  (SELECT min(at_ms) FROM ${heardInPackAfter(vehicleId, ms)} WHERE at_ms > ${ms}))`;

async function readFirstFix(tx: Queryable, vehicleId: string, { fromMs, toMs }: TimeSpan) {
  for await (const samples of readSamplesAfter(tx, { vehicleId, atMs: fromMs - 1 })) {
    for (const sample of samples) {
      if (sample.t >= toMs) return null;
      if ("lat" in sample) return sample;
    }
  }
  return null;
}

/** How well the unit's reports cover this span. Its silences may reach beyond it. */
export async function readCoverage(tx: Queryable, vehicleId: string, span: TimeSpan) {
  const coverage = only(
    await tx.query<Coverage>(
      `WITH RECURSIVE hops(start_ms, end_ms) AS (
         SELECT NULL::bigint, coalesce(${latestUpTo("$1", "$2")}, $2)
         UNION ALL
         SELECT end_ms,
           greatest(${latestUpTo("$1", `end_ms + ${SILENT_AFTER_MS}`)}, ${firstAfter("$1", "end_ms")})
         FROM hops WHERE end_ms < $3
       )
       SELECT ${latestUpTo("$1", String(UNSETTLED))} AS "reportedMs",
         ARRAY(SELECT json_build_object('fromMs', start_ms, 'toMs', end_ms) FROM hops
               WHERE end_ms - start_ms > ${SILENT_AFTER_MS}) AS silences`,
      [vehicleId, span.fromMs, span.toMs],
    ),
  );
  return { ...coverage, firstFix: await readFirstFix(tx, vehicleId, span) };
}

/** SQL for the time of a vehicle's latest report that has been worked into its trips. */
export function workedInUntil(vehicleId: string): string {
  const waitingFrom = `(SELECT from_ms FROM new_spans WHERE vehicle_id = ${vehicleId})`;
  return latestUpTo(vehicleId, `coalesce(${waitingFrom} - 1, ${UNSETTLED})`);
}
