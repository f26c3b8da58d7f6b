import { DAY_MS, toInstant } from "@vanwarden/contract";
import { roleAt } from "../access/vehicle-access";
import type { Context } from "../platform/context";
import { outboxOf } from "../platform/outbox";
import { composePush, type OutboxRow } from "./compose-push";
import { LATE_AFTER_MS, PRIORITY, TURNS_PER_STEP } from "./priority";
import { type Push, type PushOutcome, SEND_WITHIN_MS } from "./push-sender";

export const pushOutbox = outboxOf("pushes", SEND_WITHIN_MS);

const MOST_STEPS_FOR_RETRIES = 5;

const ALARM_PRIORITIES = `(${PRIORITY.alarm}, ${PRIORITY.lateAlarm})`;

// The platforms hold one notification for an offline phone, and that one must be the newest alarm.
const MAY_BE_HELD = `p.priority IN ${ALARM_PRIORITIES} AND (p.occurred_at >= $5 OR NOT EXISTS (
  SELECT FROM (
    SELECT d.newest_alarm_at UNION ALL
    SELECT occurred_at FROM pushes WHERE device_id = d.id AND priority IN ${ALARM_PRIORITIES}
  ) AS alarm(occurred_at) WHERE alarm.occurred_at > coalesce(p.occurred_at, $6)
))`;

/** How many pushes to take. The first `forAny` may be of any kind, and the rest only new alarms. */
export type Room = { forAny: number; inAll: number };

/** Leases the pushes that are next. `inHand` names those that this process is still sending. */
export async function claimPushes({ db, clock }: Context, room: Room, inHand: number[]) {
  const now = clock.now();
  const rows = await db.query<OutboxRow>(
    `WITH next AS (
       SELECT *, row_number() OVER () AS place FROM (
         SELECT id, turn <= ${TURNS_PER_STEP} AS is_new_alarm FROM pushes
         WHERE ${pushOutbox.isDue("$1")} AND id <> ALL($2)
         ORDER BY priority >= ${PRIORITY.routine}, turn, id LIMIT $3 FOR UPDATE SKIP LOCKED
       ) due
     ), leased AS (
       UPDATE pushes SET ${pushOutbox.lease("$1")},
         turn = turn + CASE WHEN attempts < ${MOST_STEPS_FOR_RETRIES} THEN ${TURNS_PER_STEP} ELSE 0 END
       WHERE id = ANY(ARRAY(SELECT id FROM next WHERE is_new_alarm OR place <= $4)) RETURNING *
     )
     SELECT p.id, d.token, d.platform, d.language, p.silent, p.attempts > 1 AS "isRetry",
       CASE WHEN ${MAY_BE_HELD} THEN p.expires_at END AS "holdUntil",
       (SELECT json_build_object('distanceIn', distance_in, 'temperatureIn', temperature_in)
        FROM users WHERE id = p.user_id) AS system,
       (SELECT json_build_object(
          'eventId', p.event_id, 'vehicleId', v.id, 'vehicleName', v.name, 'code', p.code,
          'detail', p.detail, 'occurredAt', p.occurred_at, 'zone', CASE WHEN p.zone_kind IS NOT NULL
            THEN json_build_object('kind', p.zone_kind, 'label', p.zone_label) END
        ) FROM vehicles v WHERE v.id = p.vehicle_id) AS event
     FROM leased p JOIN next USING (id) JOIN devices d ON d.id = p.device_id
     WHERE p.vehicle_id IS NULL OR ${roleAt("$1", "p.user_id", "p.vehicle_id")} IS NOT NULL
     ORDER BY place`,
    [
      toInstant(now),
      inHand,
      room.inAll,
      room.forAny,
      toInstant(now - LATE_AFTER_MS),
      toInstant(now - DAY_MS),
    ],
  );
  return rows.map((row) => composePush(row, now));
}

export async function settlePushes(
  { db, clock }: Context,
  pushes: Push[],
  outcomes: PushOutcome[],
) {
  const having = (outcome: PushOutcome) =>
    pushes.filter((_, index) => (outcomes[index] ?? "failed") === outcome);
  // A locked device is online, is being removed, or is being told of another alarm just now.
  await db.query(
    `WITH sent AS (
       DELETE FROM pushes WHERE id = ANY($1) RETURNING device_id, priority, occurred_at
     ), alarms AS (
       SELECT device_id, max(occurred_at) AS newest FROM sent
       WHERE priority IN ${ALARM_PRIORITIES} GROUP BY device_id
     ), alarmed AS (
       UPDATE devices
       SET newest_alarm_at = greatest(newest_alarm_at, (SELECT newest FROM alarms WHERE device_id = id))
       WHERE id = ANY(ARRAY(
         SELECT id FROM devices WHERE id = ANY(ARRAY(SELECT device_id FROM alarms))
         FOR NO KEY UPDATE SKIP LOCKED
       ))
     )
     UPDATE pushes SET ${pushOutbox.pause("$3")} WHERE id = ANY($2)`,
    [
      having("sent").map(({ id }) => id),
      having("failed").map(({ id }) => id),
      toInstant(clock.now()),
    ],
  );
  const deadTokens = having("dead_token").map(({ token }) => token);
  if (deadTokens.length > 0)
    await db.query("DELETE FROM devices WHERE token = ANY($1)", [deadTokens]);
}
