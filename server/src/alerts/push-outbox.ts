import { DAY_MS, toInstant } from "@vanwarden/contract";
import type { Context } from "../platform/context";
import { composePush, type OutboxRow } from "./compose-push";
import { LATE_AFTER_MS, PRIORITY, TURNS_PER_STEP } from "./priority";
import { type Push, type PushOutcome, SEND_WITHIN_MS } from "./push-sender";

/** A time further ahead than this was written while a clock was wrong, and holds nothing up. */
export const CLOCK_SLACK_MS = 10_000;

// If this process dies with a push in hand, another sends it this much later.
const LEASE_MS = SEND_WITHIN_MS + 2000;
const LONGEST_PAUSE_MS = 30_000;
const MOST_STEPS_FOR_RETRIES = 5;

const ALARM_PRIORITIES = `(${PRIORITY.alarm}, ${PRIORITY.lateAlarm})`;

// The platforms hold one notification for an offline phone, and that one must be the newest alarm.
const MAY_BE_HELD = `p.priority IN ${ALARM_PRIORITIES} AND (p.occurred_at >= $7 OR NOT EXISTS (
  SELECT FROM (
    SELECT d.newest_alarm_at UNION ALL
    SELECT occurred_at FROM pushes WHERE device_id = d.id AND priority IN ${ALARM_PRIORITIES}
  ) AS alarm(occurred_at) WHERE alarm.occurred_at > coalesce(p.occurred_at, $8)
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
         WHERE (attempts = 0 OR due_at <= $1 OR due_at > $2) AND expires_at > $1 AND id <> ALL($3)
         ORDER BY priority >= ${PRIORITY.routine}, turn, id LIMIT $4 FOR UPDATE SKIP LOCKED
       ) due
     ), leased AS (
       UPDATE pushes SET due_at = $6, attempts = attempts + 1,
         turn = turn + CASE WHEN attempts < ${MOST_STEPS_FOR_RETRIES} THEN ${TURNS_PER_STEP} ELSE 0 END
       WHERE id = ANY(ARRAY(SELECT id FROM next WHERE is_new_alarm OR place <= $5)) RETURNING *
     )
     SELECT p.id, d.token, d.platform, d.language, p.silent, p.attempts > 1 AS "isRetry",
       CASE WHEN ${MAY_BE_HELD} THEN p.expires_at END AS "holdUntil",
       (SELECT json_build_object(
          'eventId', p.event_id, 'vehicleId', v.id, 'vehicleName', v.name, 'code', p.code,
          'occurredAt', p.occurred_at, 'zone', CASE WHEN p.zone_kind IS NOT NULL
            THEN json_build_object('kind', p.zone_kind, 'label', p.zone_label) END
        ) FROM vehicles v WHERE v.id = p.vehicle_id) AS event
     FROM leased p JOIN next USING (id) JOIN devices d ON d.id = p.device_id ORDER BY place`,
    [
      toInstant(now),
      toInstant(now + LONGEST_PAUSE_MS + CLOCK_SLACK_MS),
      inHand,
      room.inAll,
      room.forAny,
      toInstant(now + LEASE_MS),
      toInstant(now - LATE_AFTER_MS),
      toInstant(now - DAY_MS),
    ],
  );
  return rows.map((row) => composePush(row, now));
}

/** A failed push is tried again after 1, 2, 4, 8 and 16 seconds, and then every 30. */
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
     UPDATE pushes SET due_at = $3::timestamptz
       + least(${LONGEST_PAUSE_MS}, 1000 * 2 ^ least(attempts - 1, 5)) * interval '1 ms'
     WHERE id = ANY($2)`,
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

/** How long the oldest push has been waiting for the relay to take it, or 0 when none is. */
export async function oldestPushAgeMs({ db, clock }: Context): Promise<number> {
  const now = clock.now();
  const [oldest] = await db.query<{ queuedAt: string }>(
    `SELECT queued_at AS "queuedAt" FROM pushes
     WHERE queued_at <= $1 AND expires_at > $1 ORDER BY id LIMIT 1`,
    [toInstant(now)],
  );
  return oldest ? now - Date.parse(oldest.queuedAt) : 0;
}

export async function dropExpiredPushes({ db, clock }: Context): Promise<void> {
  await db.query("DELETE FROM pushes WHERE expires_at <= $1", [toInstant(clock.now())]);
}
