import { hash, verify } from "@node-rs/argon2";
import type { User } from "@vanwarden/contract";
import { type Attempt, clearAttempts, refuseOverLimit } from "../access/attempts";
import { endSessionsOfUser } from "../access/sessions";
import { endCodes } from "../mail/codes";
import type { Context } from "../platform/context";
import type { Queryable } from "../platform/database/database";
import { createFairQueue } from "../platform/fair-queue";

// Half of Node's helper threads, which name look-ups for new connections need too.
const HASHES_AT_ONCE = 2;

export type StoredPassword = { userId: string; hash: string; changedBy: string | null };

export const hashPassword = (password: string) => hash(password);

/** `stored`, if it is the hash of `secret`. With nothing stored, it takes as long as when wrong. */
export async function ifMatching<Stored extends { hash: string }>(
  stored: Stored | undefined,
  secret: string,
): Promise<Stored | null> {
  if (!stored) return hash(secret).then(() => null);
  return (await verify(stored.hash, secret)) ? stored : null;
}

/** The stored password of this email, if `password` is it. */
export async function verifyPassword(db: Queryable, email: string, password: string) {
  const [stored] = await db.query<StoredPassword>(
    `SELECT id AS "userId", password_hash AS hash, password_changed_by AS "changedBy"
     FROM users WHERE email = $1`,
    [email],
  );
  return ifMatching(stored, password);
}

export async function storePassword(tx: Queryable, stored: StoredPassword): Promise<void> {
  await tx.query("UPDATE users SET password_hash = $2, password_changed_by = $3 WHERE id = $1", [
    stored.userId,
    stored.hash,
    stored.changedBy,
  ]);
  await endCodes(tx, stored.userId, "reset");
}

/** For a forgotten password: signs every phone out, and lifts any lock on signing in. */
export async function replacePassword(
  tx: Queryable,
  { id, email }: Pick<User, "id" | "email">,
  hash: string,
): Promise<void> {
  await storePassword(tx, { userId: id, hash, changedBy: null });
  await endSessionsOfUser(tx, id);
  await clearAttempts(tx, email);
}

export type HashingQueue = ReturnType<typeof createHashingQueue>;

/**
 * Hashing is slow, so it takes turns and holds no connection or lock. Its result may only be acted
 * on within `limitAttempt`, which checks the limits again: past them, right and wrong look the same.
 */
export function createHashingQueue({ db, clock }: Context) {
  const inTurn = createFairQueue(HASHES_AT_ONCE);
  return <Result>(attempt: Attempt, hashing: () => Promise<Result>) =>
    inTurn(attempt.source, () => refuseOverLimit(db, attempt, clock.now()).then(hashing));
}
