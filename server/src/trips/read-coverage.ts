import { type Coordinates, MINUTE_MS } from "@vanwarden/contract";
import { only, type Queryable } from "../platform/database/database";
import type { TimeSpan } from "./rules/ignition";
import { UNSETTLED } from "./rules/trip-finder";

// A parked tracker may report only once an hour.
const SILENT_AFTER_MS = 90 * MINUTE_MS;

type Coverage = { reportedMs: number | null; firstFix: Coordinates | null; silences: TimeSpan[] };

/** How well the unit's reports cover this span. Its silences may reach beyond it. */
export async function readCoverage(tx: Queryable, vehicleId: string, span: TimeSpan) {
  const latestUpTo = (ms: string) =>
    `(SELECT max(at_ms) FROM fixes WHERE vehicle_id = $1 AND at_ms <= ${ms})`;
  return only(
    await tx.query<Coverage>(
      `WITH RECURSIVE hops(from_ms, to_ms) AS (
         SELECT NULL::bigint, coalesce(${latestUpTo("$2")}, $2)
         UNION ALL
         SELECT to_ms, greatest(${latestUpTo(`to_ms + ${SILENT_AFTER_MS}`)}, coalesce(
           (SELECT min(at_ms) FROM fixes WHERE vehicle_id = $1 AND at_ms > to_ms), ${UNSETTLED}))
         FROM hops WHERE to_ms < $3
       )
       SELECT ${latestUpTo(String(UNSETTLED))} AS "reportedMs",
         (SELECT json_build_object('lat', lat, 'lon', lon) FROM fixes
          WHERE vehicle_id = $1 AND at_ms >= $2 AND at_ms < $3 AND lat IS NOT NULL
          ORDER BY at_ms LIMIT 1) AS "firstFix",
         ARRAY(SELECT json_build_object('fromMs', from_ms, 'toMs', to_ms) FROM hops
               WHERE to_ms - from_ms > ${SILENT_AFTER_MS}) AS silences`,
      [vehicleId, span.fromMs, span.toMs],
    ),
  );
}

/** SQL for the time of a vehicle's latest report that has been worked into its trips. */
export function workedInUntil(vehicleId: string): string {
  return `(SELECT max(at_ms) FROM fixes WHERE vehicle_id = ${vehicleId} AND at_ms < coalesce(
    (SELECT from_ms FROM new_spans WHERE vehicle_id = ${vehicleId}), ${UNSETTLED}))`;
}
