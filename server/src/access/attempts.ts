import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import type { Context } from "../platform/context";
import { fingerprint } from "../platform/crypto";
import type { Queryable } from "../platform/database/database";
import { Refusal } from "../platform/http/refusal";

type Party = "subject" | "source";
type Limit = { per: readonly Party[]; failures: number; withinMs: number };

/** `subject` is what is guessed at, and `source` who guesses. */
type Attempt = Record<Party, string> & { limits: readonly Limit[]; queueBy: readonly Party[] };

export function passwordAttempt(email: string, address: string): Attempt {
  return {
    subject: email,
    source: address,
    queueBy: ["subject"],
    // The tight limit is per address, so that a stranger can't easily lock the owner out.
    limits: [
      { per: ["subject", "source"], failures: 10, withinMs: 15 * MINUTE_MS },
      { per: ["subject"], failures: 200, withinMs: 15 * MINUTE_MS },
    ],
  };
}

export function pinAttempt(serial: string, userId: string): Attempt {
  return {
    subject: serial,
    source: userId,
    queueBy: ["source", "subject"],
    limits: [
      { per: ["subject"], failures: 10, withinMs: DAY_MS },
      { per: ["source"], failures: 10, withinMs: HOUR_MS },
    ],
  };
}

async function refuseWhenSpent(tx: Queryable, attempt: Attempt, limit: Limit, now: number) {
  const [oldest] = await tx.query<{ failedAt: string }>(
    `SELECT failed_at AS "failedAt" FROM failed_attempts
     WHERE failed_at > $1 AND ${limit.per.map((party, n) => `${party} = $${n + 3}`).join(" AND ")}
     ORDER BY failed_at DESC OFFSET $2 LIMIT 1`,
    [
      toInstant(now - limit.withinMs),
      limit.failures - 1,
      ...limit.per.map((party) => fingerprint(attempt[party])),
    ],
  );
  if (!oldest) return;
  const retryAfterS = Math.ceil((Date.parse(oldest.failedAt) + limit.withinMs - now) / 1000);
  throw new Refusal("rate_limited", "Too many failed attempts. Try again later.", { retryAfterS });
}

/**
 * Runs `check` in a transaction and counts a null result as a failed attempt. Attempts queue in the
 * database, so the limits hold against parallel ones on any number of processes.
 */
export function limitAttempt<Result>(
  { db, clock }: Context,
  attempt: Attempt,
  check: (tx: Queryable) => Promise<Result | null>,
): Promise<Result | null> {
  return db.transaction(async (tx) => {
    for (const party of attempt.queueBy) {
      await tx.query("SELECT pg_advisory_xact_lock($1)", [
        fingerprint(attempt[party]).readBigInt64BE(),
      ]);
    }
    const now = clock.now();
    for (const limit of attempt.limits) await refuseWhenSpent(tx, attempt, limit, now);

    const result = await check(tx);
    if (result === null) {
      await tx.query("INSERT INTO failed_attempts VALUES ($1, $2, $3)", [
        fingerprint(attempt.subject),
        fingerprint(attempt.source),
        toInstant(now),
      ]);
    }
    return result;
  });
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
export async function clearAttemptsAround(tx: Queryable, subject: string): Promise<void> {
  await tx.query(
    "DELETE FROM failed_attempts WHERE source IN (SELECT source FROM failed_attempts WHERE subject = $1)",
    [fingerprint(subject)],
  );
}
