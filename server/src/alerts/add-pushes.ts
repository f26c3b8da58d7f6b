import { type EventDetail, toInstant, type ZoneKind } from "@vanwarden/contract";
import { topic } from "../platform/bus/topic";
import type { Queryable } from "../platform/database/database";
import type { FanOut } from "./fan-out";
import { LATE_AFTER_MS, type Priority, TURNS_PER_STEP } from "./priority";

/** Whoever adds pushes publishes this, so that they go at once. */
export const pushesQueued = topic<null>("pushes");

type EventFields = {
  vehicleId: string;
  eventId: string;
  code: number;
  detail: EventDetail;
  zoneKind: ZoneKind;
  zoneLabel: string;
  occurredAt: string | null;
  isReminder: boolean;
};

type NewPush = FanOut &
  Partial<EventFields> & { userId: string; priority: Priority; silent: boolean };

/** Puts each push into the outbox for each of its devices, and gives it its turn. */
export async function addPushes(tx: Queryable, pushes: NewPush[], now: number, retryForMs: number) {
  if (pushes.length === 0) return;
  await tx.execute(
    `WITH wanted AS (
       SELECT push.*, d.id AS device_id, "isRepeat" OR EXISTS (
         SELECT FROM pushes p
         WHERE p.device_id = d.id AND p.vehicle_id = "vehicleId" AND p.code = push.code
           AND p.priority = push.priority AND p.queued_at > $4
       ) AS is_repeat
       FROM ROWS FROM (json_to_recordset($1) AS (
         "userId" uuid, "deviceIds" bigint[], "vehicleId" uuid, "eventId" uuid, code int,
         "zoneKind" text, "zoneLabel" text, "occurredAt" timestamptz, silent boolean,
         priority smallint, "isRepeat" boolean, "skipsWaiting" boolean, "isReminder" boolean, detail json
       )) WITH ORDINALITY AS push,
       LATERAL (SELECT id FROM devices WHERE id = ANY("deviceIds") FOR KEY SHARE) d
     ), starts AS MATERIALIZED (
       SELECT *, greatest((2 * priority + is_repeat::int) * ${TURNS_PER_STEP}, (
         SELECT max(turn) FROM pushes p WHERE p.user_id = "userId" AND p.attempts = 0
           AND (p.priority, p.is_repeat) <= (kind.priority, kind.is_repeat)
       )) AS last_turn
       FROM (SELECT DISTINCT "userId", priority, is_repeat FROM wanted) kind
     )
     INSERT INTO pushes (user_id, device_id, vehicle_id, event_id, code, zone_kind, zone_label, detail,
                         occurred_at, is_reminder,
                         silent, priority, is_repeat, queued_at, due_at, expires_at, turn)
     SELECT "userId", device_id, "vehicleId", "eventId", code, "zoneKind", "zoneLabel", detail,
       "occurredAt", "isReminder" IS TRUE, silent, priority, is_repeat, $2, $2, $3,
       last_turn + row_number() OVER (
         PARTITION BY "userId"
         ORDER BY priority, is_repeat, ordinality, array_position("deviceIds", device_id)
       )
     FROM wanted JOIN starts USING ("userId", priority, is_repeat)
     WHERE NOT (is_repeat AND "skipsWaiting")`,
    [
      JSON.stringify(pushes),
      toInstant(now),
      toInstant(now + retryForMs),
      toInstant(now - LATE_AFTER_MS),
    ],
  );
}
