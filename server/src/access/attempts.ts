import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { CLOCKS_DIFFER_MS, type Context } from "../platform/context";
import { fingerprint } from "../platform/crypto";
import type { Queryable } from "../platform/database/database";
import { Refusal } from "../platform/http/refusal";

type Party = "subject" | "source";
type Limit = { per: readonly Party[]; attempts: number; withinMs: number };

/** `subject` is what is tried, and `source` who tries. */
export type Attempt = Record<Party, string> & {
  limits: readonly Limit[];
  queueBy: readonly Party[];
  /** Otherwise only a failure counts. */
  countsSuccess?: true;
};

const OWN_PASSWORD_LIMIT: Limit = {
  per: ["subject", "source"],
  attempts: 10,
  withinMs: 15 * MINUTE_MS,
};

export function signInAttempt(email: string, address: string): Attempt {
  return {
    subject: email,
    source: address,
    queueBy: ["subject"],
    // The tight limit is per address, so that a stranger can't easily lock the owner out.
    limits: [OWN_PASSWORD_LIMIT, { ...OWN_PASSWORD_LIMIT, per: ["subject"], attempts: 200 }],
  };
}

/** A signed-in phone has its own count, which nobody else can use up. */
export function passwordAttempt(email: string, sessionId: string): Attempt {
  return { subject: email, source: sessionId, queueBy: ["subject"], limits: [OWN_PASSWORD_LIMIT] };
}

export function registrationAttempt(address: string): Attempt {
  return {
    subject: "registration",
    source: address,
    queueBy: ["source"],
    limits: [{ per: ["subject", "source"], attempts: 100, withinMs: HOUR_MS }],
    countsSuccess: true,
  };
}

export function pinAttempt(serial: string, userId: string): Attempt {
  return {
    subject: serial,
    source: userId,
    queueBy: ["source", "subject"],
    limits: [
      { per: ["subject"], attempts: 10, withinMs: DAY_MS },
      { per: ["source"], attempts: 10, withinMs: HOUR_MS },
    ],
  };
}

export function invitationAttempt(userId: string, address: string): Attempt {
  return {
    subject: `invitations from ${address}`,
    source: `invitations for ${userId}`,
    queueBy: ["source", "subject"],
    // Accounts cost nothing to make, so an address has a limit too.
    limits: [
      { per: ["source"], attempts: 10, withinMs: HOUR_MS },
      { per: ["subject"], attempts: 100, withinMs: HOUR_MS },
    ],
  };
}

export async function refuseOverLimit(db: Queryable, attempt: Attempt, now: number) {
  for (const { per, attempts, withinMs } of attempt.limits) {
    const [oldest] = await db.query<{ failedAt: string }>(
      `SELECT failed_at AS "failedAt" FROM failed_attempts
       WHERE failed_at > $1 AND failed_at < $2
         AND ${per.map((party, n) => `${party} = $${n + 4}`).join(" AND ")}
       ORDER BY failed_at DESC OFFSET $3 LIMIT 1`,
      [
        toInstant(now - withinMs),
        toInstant(now + CLOCKS_DIFFER_MS),
        attempts - 1,
        ...per.map((party) => fingerprint(attempt[party])),
      ],
    );
    if (!oldest) continue;
    const retryAfterS = Math.ceil((Date.parse(oldest.failedAt) + withinMs - now) / 1000);
    throw new Refusal("rate_limited", "Too many attempts. Try again later.", { retryAfterS });
  }
}

/**
 * Runs `check` and counts a null result as a failed attempt. Attempts queue in the database, so the
 * limits hold against parallel ones on any number of processes.
 */
export async function countAttempt<Result>(
  tx: Queryable,
  attempt: Attempt,
  now: number,
  check: (tx: Queryable) => Promise<Result>,
): Promise<Result> {
  for (const party of attempt.queueBy) {
    await tx.query("SELECT pg_advisory_xact_lock($1)", [
      fingerprint(attempt[party]).readBigInt64BE(),
    ]);
  }
  await refuseOverLimit(tx, attempt, now);

  const result = await check(tx);
  if (result === null || attempt.countsSuccess) {
    await tx.query("INSERT INTO failed_attempts VALUES ($1, $2, $3)", [
      fingerprint(attempt.subject),
      fingerprint(attempt.source),
      toInstant(now),
    ]);
  }
  return result;
}

/** The same, in a transaction of its own. */
export function limitAttempt<Result>(
  { db, clock }: Context,
  attempt: Attempt,
  check: (tx: Queryable) => Promise<Result>,
): Promise<Result> {
  return db.transaction((tx) => countAttempt(tx, attempt, clock.now(), check));
}

/** Clears the counts against, or by, these emails, serials and accounts. */
export async function clearAttempts(tx: Queryable, ...parties: string[]): Promise<void> {
  await tx.query("DELETE FROM failed_attempts WHERE subject = ANY($1) OR source = ANY($1)", [
    parties.map(fingerprint),
  ]);
}

export async function dropOldAttempts({ db, clock }: Context): Promise<void> {
  await db.query("DELETE FROM failed_attempts WHERE failed_at < $1", [
    toInstant(clock.now() - DAY_MS),
  ]);
}

/** Clears the counts of everyone who guessed at this, as its owner will have after losing the card. */
export async function clearAttemptsOfGuessers(tx: Queryable, subject: string): Promise<void> {
  await tx.query(
    "DELETE FROM failed_attempts WHERE source IN (SELECT source FROM failed_attempts WHERE subject = $1)",
    [fingerprint(subject)],
  );
}
