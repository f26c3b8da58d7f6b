import { randomInt } from "node:crypto";
import { hash } from "@node-rs/argon2";
import { MAIL_CODE, MINUTE_MS, toInstant } from "@vanwarden/contract";
import type { Context } from "../platform/context";
import type { Queryable } from "../platform/database/database";
import type { CodePurpose } from "./code-text";
import { addMails } from "./mail-outbox";

const VALID_FOR_MS = MAIL_CODE.minutes * MINUTE_MS;

export type CodeTarget = { email: string; purpose: CodePurpose };
export type StoredCode = { id: number; userId: string; hash: string };

/**
 * Replaces the code of this address and queues its mail: a reset for a confirmed address, and a
 * confirmation for any other. The same statements run whether or not there is such an account.
 */
export async function queueCode(tx: Queryable, { email, purpose }: CodeTarget, now: number) {
  await tx.query(
    "DELETE FROM mail_codes WHERE user_id = (SELECT id FROM users WHERE email = $1) AND purpose = $2",
    [email, purpose],
  );
  const codes = await tx.query<{ codeId: number; userId: string; email: string }>(
    `INSERT INTO mail_codes (user_id, purpose, email, expires_at)
     SELECT id, $2, email, $3 FROM users WHERE email = $1 AND email_confirmed = ($2 = 'reset')
     FOR KEY SHARE
     RETURNING id AS "codeId", user_id AS "userId", email`,
    [email, purpose, toInstant(now + VALID_FOR_MS)],
  );
  await addMails(tx, codes, now, VALID_FOR_MS);
}

/**
 * Drawn anew for each try at sending, so that no table ever holds it. The hash is a slow one, since
 * eight digits are soon tried out against a dump. Null when the code has ended meanwhile.
 */
export async function drawCode(db: Queryable, id: number): Promise<string | null> {
  const code = String(randomInt(10 ** MAIL_CODE.digits)).padStart(MAIL_CODE.digits, "0");
  const stored = await db.query("UPDATE mail_codes SET code_hash = $2 WHERE id = $1 RETURNING id", [
    id,
    await hash(code),
  ]);
  return stored.length > 0 ? code : null;
}

/** Counts a try before anything is compared, so that parallel guesses get no more of them. */
export async function countTry(tx: Queryable, { email, purpose }: CodeTarget, now: number) {
  const [stored] = await tx.query<StoredCode>(
    `UPDATE mail_codes SET tries = tries + 1
     WHERE user_id = (SELECT id FROM users WHERE email = $1) AND email = $1 AND purpose = $2
       AND code_hash IS NOT NULL AND tries < ${MAIL_CODE.tries} AND expires_at > $3
     RETURNING id, user_id AS "userId", code_hash AS hash`,
    [email, purpose, toInstant(now)],
  );
  return stored;
}

/** False when another request has used or ended it first. */
export async function redeemCode(tx: Queryable, { id }: StoredCode): Promise<boolean> {
  return (await tx.query("DELETE FROM mail_codes WHERE id = $1 RETURNING id", [id])).length > 0;
}

/** Ends an account's codes, or those for one purpose, with their waiting mail. */
export async function endCodes(tx: Queryable, userId: string, purpose?: CodePurpose) {
  await tx.query("DELETE FROM mail_codes WHERE user_id = $1 AND purpose = coalesce($2, purpose)", [
    userId,
    purpose,
  ]);
}

export async function endAllCodes(tx: Queryable): Promise<number> {
  return (await tx.query("DELETE FROM mail_codes RETURNING id")).length;
}

export async function dropExpiredCodes({ db, clock }: Context): Promise<void> {
  await db.query("DELETE FROM mail_codes WHERE expires_at <= $1", [toInstant(clock.now())]);
}
