import { toInstant } from "@vanwarden/contract";
import { accessAt } from "../access/vehicle-access";
import type { Queryable } from "../platform/database/database";
import { CLOCK_SLACK_MS } from "../platform/outbox";
import { choicesOf } from "./alert-choices";
import type { Listener } from "./alert-level";
import type { AccountLoad } from "./fan-out";
import { NEVER_THROTTLED, THROTTLE_SPAN_MS, type TimedEvent } from "./throttle";

const DEVICES_PER_ACCOUNT = 1000;

export type Recipient = AccountLoad & {
  userId: string;
  vehicles: (Listener & { vehicleId: string; pushed: (TimedEvent & { to: number[] | null })[] })[];
};

/** The people who hear of these vehicles, with all that decides about their pushes. */
export function readRecipients(tx: Queryable, vehicleIds: string[], now: number) {
  return tx.query<Recipient>(
    `SELECT a.user_id AS "userId",
       json_agg(json_build_object('vehicleId', a.vehicle_id, 'since', a.since, 'role', a.role,
                                  'choices', ${choicesOf("a")}, 'pushed', ARRAY(
         SELECT json_build_object('code', code, 'isLate', pushed_late, 'to', pushed_to,
                                  'occurredMs', extract(epoch FROM occurred_at) * 1000)
         FROM events WHERE vehicle_id = a.vehicle_id AND pushed_at > $2 AND pushed_at < $3
           AND category NOT IN ('${NEVER_THROTTLED.join("', '")}')
       ))) AS vehicles,
       to_json(ARRAY(
         SELECT d.id FROM sessions s JOIN devices d ON d.session_id = s.id
         WHERE s.user_id = a.user_id ORDER BY d.registered_at DESC LIMIT ${DEVICES_PER_ACCOUNT}
       )) AS "deviceIds",
       (SELECT coalesce(json_object_agg(priority, count), '{}') FROM (
         SELECT priority, count(*) FROM pushes WHERE user_id = a.user_id GROUP BY priority
       ) counts) AS waiting
     FROM ${accessAt("$4")} a WHERE a.vehicle_id = ANY($1) GROUP BY a.user_id`,
    [
      vehicleIds,
      toInstant(now - THROTTLE_SPAN_MS),
      toInstant(now + CLOCK_SLACK_MS),
      toInstant(now),
    ],
  );
}
