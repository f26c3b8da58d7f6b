import { toInstant, type ZoneKind } from "@vanwarden/contract";
import { topic } from "../platform/bus/topic";
import type { Queryable } from "../platform/database/database";
import type { FanOut } from "./fan-out";
import type { Priority } from "./priority";

/** Whoever adds pushes publishes this, so that they go at once. */
export const pushesQueued = topic<null>("pushes");

type EventFields = {
  vehicleId: string;
  eventId: string;
  code: number;
  zoneKind: ZoneKind;
  zoneLabel: string;
  occurredAt: string | null;
};

type NewPush = FanOut &
  Partial<EventFields> & { userId: string; priority: Priority; silent: boolean };

/** Puts each push into the outbox for each of its devices, behind those of the same account. */
export async function addPushes(tx: Queryable, pushes: NewPush[], now: number, retryForMs: number) {
  if (pushes.length === 0) return;
  await tx.query(
    `WITH wanted AS (
       SELECT push.*, d.id AS device_id, "isRepeat" OR EXISTS (
         SELECT FROM pushes p
         WHERE p.device_id = d.id AND p.vehicle_id = "vehicleId" AND p.code = push.code
           AND p.priority = push.priority AND p.expires_at > $2
       ) AS is_repeat
       FROM ROWS FROM (json_to_recordset($1) AS (
         "userId" uuid, "deviceIds" bigint[], "vehicleId" uuid, "eventId" uuid, code int,
         "zoneKind" text, "zoneLabel" text, "occurredAt" timestamptz, silent boolean,
         priority smallint, "isRepeat" boolean, "skipsWaiting" boolean
       )) WITH ORDINALITY AS push,
       LATERAL (SELECT id FROM devices WHERE id = ANY("deviceIds") FOR KEY SHARE) d
     )
     INSERT INTO pushes (user_id, device_id, vehicle_id, event_id, code, zone_kind, zone_label,
                         occurred_at, silent, priority, is_repeat, queued_at, due_at, expires_at, turn)
     SELECT "userId", device_id, "vehicleId", "eventId", code, "zoneKind", "zoneLabel",
       "occurredAt", silent, priority, is_repeat, $2, $2, $3,
       row_number() OVER (PARTITION BY "userId", priority, is_repeat
                          ORDER BY ordinality, array_position("deviceIds", device_id))
       + coalesce((
         SELECT max(turn) FROM pushes p
         WHERE p.user_id = "userId" AND p.priority = w.priority AND p.is_repeat = w.is_repeat
       ), 0)
     FROM wanted w WHERE NOT (is_repeat AND "skipsWaiting")`,
    [JSON.stringify(pushes), toInstant(now), toInstant(now + retryForMs)],
  );
}
