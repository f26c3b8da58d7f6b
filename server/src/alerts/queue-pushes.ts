import {
  categoryOfCode,
  DAY_MS,
  isUrgent,
  MINUTE_MS,
  type NotifyMatrix,
  toInstant,
  type VehicleState,
} from "@vanwarden/contract";
import { ACCESS } from "../access/vehicle-access";
import { topic } from "../platform/bus/topic";
import type { Queryable } from "../platform/database/database";
import type { EventBatch } from "../watch/event-batch";

export const pushesQueued = topic<null>("pushes");

const NEVER_THROTTLED = ["gas", "emergency"];
const PUSHES_PER_CODE_AND_MINUTE = 3;
const RETRY_FOR_MS = DAY_MS;

type AlertChoices = { vehicleId: string; notify: NotifyMatrix; recentCodes: number[] };

function isHeldBack(code: number, { recentCodes }: AlertChoices): boolean {
  if (NEVER_THROTTLED.includes(categoryOfCode(code))) return false;
  return recentCodes.filter((recent) => recent === code).length >= PUSHES_PER_CODE_AND_MINUTE;
}

async function readAlertChoices(tx: Queryable, batches: EventBatch<VehicleState>[], now: number) {
  const rows = await tx.query<AlertChoices>(
    `SELECT t.vehicle_id AS "vehicleId", t.notify, ARRAY(
       SELECT code FROM events
       WHERE vehicle_id = t.vehicle_id AND pushed_at > $2 AND category NOT IN ('${NEVER_THROTTLED.join("', '")}')
     ) AS "recentCodes"
     FROM vehicle_settings t WHERE t.vehicle_id = ANY($1)`,
    [batches.map(({ snapshot }) => snapshot.vehicleId), toInstant(now - MINUTE_MS)],
  );
  return new Map(rows.map((row) => [row.vehicleId, row]));
}

/** Writes a push for each phone of the vehicle's people, and returns the ids of the events that notify. */
export async function queuePushes(
  tx: Queryable,
  batches: EventBatch<VehicleState>[],
  now: number,
): Promise<Set<string>> {
  const choicesByVehicle = await readAlertChoices(tx, batches, now);

  const pushes = batches.flatMap(({ snapshot: { vehicleId, zones }, events }) =>
    events.flatMap(({ eventId, code, zoneId, occurredAt }) => {
      const choices = choicesByVehicle.get(vehicleId);
      const category = categoryOfCode(code);
      if (!choices || choices.notify[category] === "off" || isHeldBack(code, choices)) return [];

      choices.recentCodes.push(code);
      const zone = zones.find(({ id }) => id === zoneId)?.label;
      const silent = choices.notify[category] === "silent";
      return {
        vehicleId,
        eventId,
        code,
        zone,
        occurredAt,
        silent,
        urgent: isUrgent(category),
      };
    }),
  );
  if (pushes.length === 0) return new Set();

  const queued = await tx.query<{ eventId: string }>(
    `INSERT INTO pushes (device_id, vehicle_id, event_id, code, zone_label, occurred_at, silent,
                         urgent, due_at, expires_at)
     SELECT d.id, "vehicleId", "eventId", code, zone, "occurredAt", silent, urgent, $2, $3
     FROM ROWS FROM (json_to_recordset($1) AS (
       "vehicleId" uuid, "eventId" uuid, code int, zone text,
       "occurredAt" timestamptz, silent boolean, urgent boolean
     )) WITH ORDINALITY AS push
     JOIN ${ACCESS} a ON a.vehicle_id = push."vehicleId"
     JOIN sessions s ON s.user_id = a.user_id JOIN devices d ON d.session_id = s.id
     ORDER BY ordinality FOR KEY SHARE OF d
     RETURNING event_id AS "eventId"`,
    [JSON.stringify(pushes), toInstant(now), toInstant(now + RETRY_FOR_MS)],
  );
  return new Set(queued.map(({ eventId }) => eventId));
}
