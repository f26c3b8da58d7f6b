import type { Queryable } from "../platform/database/database";
import type { TimeSpan } from "./rules/ignition";
import { without } from "./rules/spans";

/** `ordered` no longer takes positions, and `done` is the part of it whose fixes are gone. */
export async function readErasedSpans(db: Queryable, vehicleId: string) {
  const [row] = await db.query<{ ordered: TimeSpan[] | null; waiting: TimeSpan[] }>(
    `SELECT erased_spans AS ordered, ARRAY(
       SELECT json_build_object('fromMs', from_ms, 'toMs', track_before_ms) FROM erasures
       WHERE vehicle_id = $1
     ) AS waiting FROM vehicles WHERE id = $1`,
    [vehicleId],
  );
  const ordered = row?.ordered ?? [];
  return { ordered, done: without(ordered, row?.waiting ?? []) };
}

/** SQL for whether all positions between these times are erased. */
export function isErasedBetween(vehicleId: string, fromMs: string, toMs: string): string {
  return `EXISTS (
    SELECT FROM vehicles, json_to_recordset(erased_spans) AS span("fromMs" bigint, "toMs" bigint)
    WHERE vehicles.id = ${vehicleId} AND "fromMs" <= ${fromMs} AND "toMs" >= ${toMs})`;
}
