import { type IncidentContext, storeIncidents } from "../events/store-events";
import { announce, type Notice } from "../platform/bus/publish";
import type { Queryable } from "../platform/database/database";
import { addTrendSamples } from "../trends/trend-store";
import { postFixes } from "../trips/fix-inbox";
import type { Findings } from "./effects";

async function writeReadings(tx: Queryable, findings: Findings[]) {
  if (findings.length === 0) return;
  await tx.query(
    `UPDATE readings SET reading = given.reading
     FROM json_to_recordset($1) AS given(id uuid, reading json) WHERE vehicle_id = given.id`,
    [
      JSON.stringify(
        findings.map(({ vehicle }) => ({ id: vehicle.vehicleId, reading: vehicle.reading })),
      ),
    ],
  );
}

/** Writes what was found for many vehicles, with one statement for each kind. */
export async function writeFindings(tx: Queryable, context: IncidentContext, findings: Findings[]) {
  await writeReadings(
    tx,
    findings.filter(({ hasNewReading }) => hasNewReading),
  );
  await postFixes(
    tx,
    findings.flatMap(({ fixes }) => fixes),
  );
  await addTrendSamples(
    tx,
    findings.flatMap(({ samples }) => samples),
  );
  const eventNotices = await storeIncidents(
    tx,
    context,
    findings.flatMap(({ incidents }) => incidents),
  );
  const stateNotices = findings.map(
    ({ vehicle }): Notice => ["state", vehicle.userId, vehicle.vehicleId],
  );
  await announce(tx, stateNotices.concat(eventNotices));
}
