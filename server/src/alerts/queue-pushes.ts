import {
  categoryOfCode,
  DAY_MS,
  isUrgent,
  MINUTE_MS,
  type NotifyMatrix,
  toInstant,
} from "@vanwarden/contract";
import type { Incident } from "../events/event-batch";
import type { Queryable } from "../platform/database/database";

const PUSHES_PER_CODE_AND_MINUTE = 3;
const RETRY_FOR_MS = DAY_MS;

type Audience = { vehicleId: string; notify: NotifyMatrix; recentCodes: number[] };

function isHeldBack(code: number, { recentCodes }: Audience): boolean {
  const category = categoryOfCode(code);
  if (category === "gas" || category === "emergency") return false;
  return recentCodes.filter((recent) => recent === code).length >= PUSHES_PER_CODE_AND_MINUTE;
}

async function readAudiences(tx: Queryable, incidents: Incident[], now: number) {
  const rows = await tx.query<Audience>(
    `SELECT t.vehicle_id AS "vehicleId", t.notify, ARRAY(
       SELECT code FROM events
       WHERE vehicle_id = t.vehicle_id AND pushed_at > $2 AND category NOT IN ('gas', 'emergency')
     ) AS "recentCodes"
     FROM vehicle_settings t WHERE t.vehicle_id = ANY($1)`,
    [incidents.map(({ snapshot }) => snapshot.vehicleId), toInstant(now - MINUTE_MS)],
  );
  return new Map(rows.map((row) => [row.vehicleId, row]));
}

/** Writes a push for each of the owner's phones, and returns the ids of the events that notify. */
export async function queuePushes(
  tx: Queryable,
  incidents: Incident[],
  now: number,
): Promise<Set<string>> {
  const audiences = await readAudiences(tx, incidents, now);

  const pushes = incidents.flatMap(({ userId, snapshot: { vehicleId, zones }, events }) =>
    events.flatMap(({ eventId, code, zoneId, occurredAt }) => {
      const audience = audiences.get(vehicleId);
      const category = categoryOfCode(code);
      if (!audience || audience.notify[category] === "off" || isHeldBack(code, audience)) return [];

      audience.recentCodes.push(code);
      const zone = zones.find(({ id }) => id === zoneId)?.label;
      const silent = audience.notify[category] === "silent";
      return {
        userId,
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
       "userId" uuid, "vehicleId" uuid, "eventId" uuid, code int, zone text,
       "occurredAt" timestamptz, silent boolean, urgent boolean
     )) WITH ORDINALITY AS push
     JOIN sessions s ON s.user_id = push."userId" JOIN devices d ON d.session_id = s.id
     ORDER BY ordinality FOR KEY SHARE OF d
     RETURNING event_id AS "eventId"`,
    [JSON.stringify(pushes), toInstant(now), toInstant(now + RETRY_FOR_MS)],
  );
  return new Set(queued.map(({ eventId }) => eventId));
}
