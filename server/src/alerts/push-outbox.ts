import { categoryOfCode, type Language, toInstant } from "@vanwarden/contract";
import type { Context } from "../platform/context";
import { MAX_PUSHES_PER_SEND, type Push, type PushOutcome, SEND_WITHIN_MS } from "./push-sender";
import { pushMessage } from "./push-text";

// If this process dies with a push in hand, another sends it this much later.
const LEASE_MS = SEND_WITHIN_MS + 2000;

type PushRow = Pick<Push, "id" | "token" | "platform" | "title" | "silent" | "urgent"> & {
  language: Language;
  vehicleId: string;
  eventId: string;
  code: number;
  zoneLabel: string | null;
  occurredAt: string;
  expiresAt: string;
};

function toPush(row: PushRow, now: number): Push {
  const { language, vehicleId, eventId, code, zoneLabel, occurredAt, expiresAt, ...push } = row;
  return {
    ...push,
    message: pushMessage(code, zoneLabel, now - Date.parse(occurredAt), language),
    payload: { eventId, vehicleId, category: categoryOfCode(code) },
    // The platforms hold one notification for an offline phone, and that one must be the alarm.
    holdForS: push.urgent ? Math.ceil((Date.parse(expiresAt) - now) / 1000) : 0,
  };
}

export async function claimPushes({ db, clock }: Context, urgent: boolean): Promise<Push[]> {
  const now = clock.now();
  const rows = await db.query<PushRow>(
    `UPDATE pushes p SET due_at = $2, attempts = attempts + 1 FROM devices d, vehicles v
     WHERE d.id = p.device_id AND v.id = p.vehicle_id AND p.id = ANY(ARRAY(
       SELECT id FROM pushes WHERE urgent = $3 AND due_at <= $1 AND expires_at > $1
       ORDER BY attempts, id LIMIT ${MAX_PUSHES_PER_SEND} FOR UPDATE SKIP LOCKED
     ))
     RETURNING p.id, d.token, d.platform, d.language, v.name AS title, p.silent, p.urgent, p.code,
       p.vehicle_id AS "vehicleId", p.event_id AS "eventId", p.zone_label AS "zoneLabel",
       p.occurred_at AS "occurredAt", p.expires_at AS "expiresAt"`,
    [toInstant(now), toInstant(now + LEASE_MS), urgent],
  );
  return rows.sort((a, b) => a.id - b.id).map((row) => toPush(row, now));
}

/** A failed push is tried again after 1, 2, 4, 8 and 16 seconds, and then every 30. */
export async function settlePushes(
  { db, clock }: Context,
  pushes: Push[],
  outcomes: PushOutcome[],
) {
  const having = (outcome: PushOutcome) =>
    pushes.filter((_, index) => (outcomes[index] ?? "failed") === outcome);
  await db.query(
    `WITH sent AS (DELETE FROM pushes WHERE id = ANY($1))
     UPDATE pushes
     SET due_at = $3::timestamptz + least(30, 2 ^ least(attempts - 1, 5)) * interval '1 second'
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

export async function dropExpiredPushes({ db, clock }: Context): Promise<void> {
  await db.query("DELETE FROM pushes WHERE expires_at <= $1", [toInstant(clock.now())]);
}
