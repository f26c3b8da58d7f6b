import { DAY_MS, HOUR_MS } from "@vanwarden/contract";
import { type Attempt, countAttempt } from "../access/attempts";
import { type CodeTarget, queueCode } from "../mail/codes";
import type { Queryable } from "../platform/database/database";
import { Refusal } from "../platform/http/refusal";

// Both count alike for addresses with and without an account.

function sendingAttempt({ email, purpose }: CodeTarget, address: string): Attempt {
  return {
    subject: `${purpose} code to ${email}`,
    source: `${purpose} code for ${address}`,
    queueBy: ["source", "subject"],
    limits: [
      { per: ["subject"], attempts: 20, withinMs: DAY_MS },
      // So that one stranger can't use up the owner's day.
      { per: ["subject", "source"], attempts: 10, withinMs: DAY_MS },
      { per: ["subject"], attempts: 5, withinMs: HOUR_MS },
      { per: ["source"], attempts: 100, withinMs: HOUR_MS },
    ],
    countsSuccess: true,
  };
}

/** Each code has its own tries. This bounds guessing across accounts. */
export function codeAttempt(address: string): Attempt {
  return {
    subject: "mailed code",
    source: address,
    queueBy: ["source"],
    limits: [{ per: ["subject", "source"], attempts: 200, withinMs: HOUR_MS }],
    countsSuccess: true,
  };
}

export function sendCode(tx: Queryable, target: CodeTarget, address: string, now: number) {
  return countAttempt(tx, sendingAttempt(target, address), now, () => queueCode(tx, target, now));
}

/** For a request that is answered the same whether or not its mail may go. */
export function ignoreLimit(error: unknown): void {
  if (!(error instanceof Refusal && error.failure.code === "rate_limited")) throw error;
}
