import { WATCH_CODES } from "@vanwarden/contract";
import type { Context } from "../context";
import { only, type Queryable } from "../database/database";
import { newFindings, recordEvents } from "../reports/findings";
import { readLiveVehicles, writeFindings } from "../reports/live-vehicles";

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
    `UPDATE vehicle_states SET contact_due_ms = contact_due_ms + $2 - greatest($1, reported_ms)
     WHERE contact_due_ms IS NOT NULL AND reported_ms < $2`,
    [beatMs, now],
  );
}

async function raiseLostContacts(tx: Queryable, context: Context, now: number): Promise<boolean> {
  const units = await tx.query<{ serial: string }>(
    `SELECT u.serial FROM vehicle_states s
     JOIN vehicles v ON v.id = s.vehicle_id JOIN units u ON u.serial = v.unit_serial
     WHERE s.contact_due_ms <= $1 LIMIT $2 FOR NO KEY UPDATE OF u SKIP LOCKED`,
    [now, VEHICLES_PER_STEP],
  );
  if (units.length === 0) return false;

  const findings = newFindings();
  const vehicles = await readLiveVehicles(
    tx,
    units.map(({ serial }) => serial),
  );
  for (const vehicle of vehicles.values()) {
    // A report may have got in just before the lock.
    if (vehicle.contactDueMs === null || vehicle.contactDueMs > now) continue;
    vehicle.contactDueMs = null;
    vehicle.watch.contactLost = true;
    vehicle.revision += 1;
    findings.changed.add(vehicle);
    recordEvents(findings, vehicle, [{ code: WATCH_CODES.contactLost }], {
      atMs: now,
      fix: vehicle.watch.pin,
    });
  }
  await writeFindings(tx, context, findings);
  return units.length === VEHICLES_PER_STEP;
}

/** The check for armed vehicles that have gone silent. It answers true when more are waiting. */
export function createSilenceWatch(context: Context): () => Promise<boolean> {
  // A server that has just started, or had lost the database, was not listening.
  let wasListening = false;

  return async () => {
    const resumes = !wasListening;
    wasListening = false;
    const more = await context.db.transaction(async (tx) => {
      const now = context.clock.now();
      if (resumes) await excuseDowntime(tx, now);
      await tx.query("UPDATE service_pulse SET beat_ms = greatest(beat_ms, $1)", [now]);
      return raiseLostContacts(tx, context, now);
    });
    wasListening = true;
    return more;
  };
}
