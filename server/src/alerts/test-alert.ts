import { MINUTE_MS, SECOND_MS, toInstant } from "@vanwarden/contract";
import type { Caller } from "../access/sessions";
import { publish } from "../platform/bus/publish";
import type { Queryable } from "../platform/database/database";
import { Refusal } from "../platform/http/refusal";
import { CLOCK_SLACK_MS } from "../platform/outbox";
import { addPushes, pushesQueued } from "./add-pushes";
import { PRIORITY } from "./priority";

const ONE_EVERY_MS = 10 * SECOND_MS;
// It sounds like an alarm, so it must not come when nobody expects it any more.
const RETRY_FOR_MS = MINUTE_MS;

function refuseWhenTooSoon(lastAt: string, now: number) {
  const sinceMs = now - Date.parse(lastAt);
  if (sinceMs >= ONE_EVERY_MS || sinceMs < -CLOCK_SLACK_MS) return;
  throw new Refusal("rate_limited", "A test alert has just been sent. Try again shortly.", {
    retryAfterS: Math.ceil((ONE_EVERY_MS - sinceMs) / SECOND_MS),
  });
}

export async function queueTestAlert(tx: Queryable, { userId, sessionId }: Caller, now: number) {
  const [session] = await tx.query<{ lastAt: string | null; deviceIds: number[] | null }>(
    `SELECT test_alert_at AS "lastAt",
       (SELECT json_agg(id) FROM devices WHERE session_id = $1) AS "deviceIds"
     FROM sessions WHERE id = $1 FOR NO KEY UPDATE`,
    [sessionId],
  );
  if (!session?.deviceIds)
    throw new Refusal("no_push_token", "This sign-in has no push token. Register one first.");
  const { lastAt, deviceIds } = session;
  if (lastAt) refuseWhenTooSoon(lastAt, now);

  await tx.query("UPDATE sessions SET test_alert_at = $2 WHERE id = $1", [
    sessionId,
    toInstant(now),
  ]);
  const push = { userId, deviceIds, priority: PRIORITY.warning, silent: false };
  await addPushes(tx, [{ ...push, isRepeat: false, skipsWaiting: false }], now, RETRY_FOR_MS);
  await publish(tx, [pushesQueued.message(null)]);
}
