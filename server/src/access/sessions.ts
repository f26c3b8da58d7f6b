import { DAY_MS, toInstant } from "@vanwarden/contract";
import { publish } from "../platform/bus/publish";
import type { Context } from "../platform/context";
import { fingerprint, randomSecret } from "../platform/crypto";
import type { Queryable } from "../platform/database/database";
import { signedOut } from "./topics";

export type Caller = { userId: string; sessionId: string; token: string };

// Long enough to outlast a winter: a phone that is silently signed out misses alarms.
const DISUSE_LIMIT_MS = 365 * DAY_MS;

export async function openSession(tx: Queryable, userId: string, now: number): Promise<string> {
  const token = randomSecret();
  await tx.query("INSERT INTO sessions (user_id, token_hash, used_at) VALUES ($1, $2, $3)", [
    userId,
    fingerprint(token),
    toInstant(now),
  ]);
  return token;
}

export async function identify({ db, clock }: Context, token: string): Promise<Caller | null> {
  const now = clock.now();
  const [session] = await db.query<Omit<Caller, "token"> & { usedAt: string }>(
    `SELECT id AS "sessionId", user_id AS "userId", used_at AS "usedAt"
     FROM sessions WHERE token_hash = $1 AND used_at > $2`,
    [fingerprint(token), toInstant(now - DISUSE_LIMIT_MS)],
  );
  if (!session) return null;

  const { usedAt, ...caller } = session;
  if (now - Date.parse(usedAt) > DAY_MS) {
    await db.query("UPDATE sessions SET used_at = $2 WHERE id = $1", [
      caller.sessionId,
      toInstant(now),
    ]);
  }
  return { ...caller, token };
}

async function endSessions(tx: Queryable, condition: string, values: unknown[]) {
  const ended = await tx.query<{ id: string }>(
    `DELETE FROM sessions WHERE ${condition} RETURNING id`,
    values,
  );
  await publish(
    tx,
    ended.map(({ id }) => signedOut.message({ sessionId: id })),
  );
  return ended.length;
}

export function endSession(tx: Queryable, sessionId: string) {
  return endSessions(tx, "id = $1", [sessionId]);
}

export function endSessionsOfUser(tx: Queryable, userId: string, keptId: string | null = null) {
  return endSessions(tx, "user_id = $1 AND id IS DISTINCT FROM $2", [userId, keptId]);
}

export function endAllSessions(tx: Queryable) {
  return endSessions(tx, "true", []);
}

export function endDisusedSessions({ db, clock }: Context) {
  return endSessions(db, "used_at <= $1", [toInstant(clock.now() - DISUSE_LIMIT_MS)]);
}
