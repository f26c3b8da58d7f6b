import type { Context } from "../context";
import type { Queryable } from "../database/database";
import { storeIncidents } from "../events/store-incidents";
import { announce, type Notice } from "../live/notices";
import { addTrendSamples } from "../trends/trend-store";
import { postFixes } from "../trips/fix-inbox";
import { STATE_COLUMNS } from "../vehicles/vehicle-state";
import type { Findings, LiveVehicle } from "./findings";

/** By serial. The units must have been locked by an earlier statement, or this could read stale rows. */
export async function readLiveVehicles(tx: Queryable, serials: string[]) {
  const vehicles = await tx.query<LiveVehicle>(
    `SELECT v.unit_serial AS serial, v.user_id AS "userId", ${STATE_COLUMNS},
       s.contact_due_ms AS "contactDueMs",
       CASE WHEN v.handover_epoch IS NOT NULL THEN json_build_object(
         'atMs', extract(epoch FROM v.created_at) * 1000, 'epoch', v.handover_epoch
       ) END AS handover,
       EXISTS (
         SELECT FROM commands WHERE vehicle_id = v.id AND open AND queued AND dispatched_at IS NULL
       ) AS "hasQueuedCommand"
     FROM vehicles v JOIN vehicle_states s ON s.vehicle_id = v.id WHERE v.unit_serial = ANY($1)`,
    [serials],
  );
  return new Map(vehicles.map((vehicle) => [vehicle.serial, vehicle]));
}

async function writeStates(tx: Queryable, { changed, newReadings }: Findings): Promise<Notice[]> {
  if (changed.size === 0) return [];
  const rows = [...changed].map((vehicle) => ({
    vehicle_id: vehicle.vehicleId,
    revision: vehicle.revision,
    reading: newReadings.has(vehicle) ? vehicle.reading : undefined,
    watch: vehicle.watch,
    reported_ms: vehicle.reportedMs,
    contact_due_ms: vehicle.contactDueMs,
  }));
  await tx.query(
    `UPDATE vehicle_states s SET
       revision = given.revision, reading = coalesce(given.reading, s.reading), watch = given.watch,
       reported_ms = given.reported_ms, contact_due_ms = given.contact_due_ms
     FROM json_populate_recordset(NULL::vehicle_states, $1) AS given
     WHERE s.vehicle_id = given.vehicle_id`,
    [JSON.stringify(rows)],
  );
  return [...changed].map(({ userId, vehicleId }) => ["state", userId, vehicleId]);
}

export async function writeFindings(tx: Queryable, context: Context, findings: Findings) {
  const stateNotices = await writeStates(tx, findings);
  const eventNotices = await storeIncidents(tx, context, findings.incidents);
  await postFixes(tx, findings.fixes);
  await addTrendSamples(tx, findings.samples);
  await announce(tx, stateNotices.concat(eventNotices));
}
