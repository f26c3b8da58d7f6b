import { toInstant } from "@vanwarden/contract";
import type { Context } from "./context";

/** A time further ahead than this was written while a clock was wrong, and holds nothing up. */
export const CLOCK_SLACK_MS = 10_000;

const LONGEST_PAUSE_MS = 30_000;
// If a process dies with a message in hand, another sends it this long after the time to send it.
const LEASE_MARGIN_MS = 2000;

const later = (now: string, ms: number | string) => `${now}::timestamptz + ${ms} * interval '1 ms'`;

/**
 * A message is written in the transaction of its cause, leased while it is sent, and tried again
 * until it expires. Pushes and mail have a table each, so that neither waits behind the other.
 * `isDue`, `lease` and `pause` give SQL, in which `now` is a parameter.
 */
export function outboxOf(table: "pushes" | "mails", sendWithinMs: number) {
  return {
    isDue: (now: string) => `expires_at > ${now} AND (attempts = 0 OR due_at <= ${now}
      OR due_at > ${later(now, LONGEST_PAUSE_MS + CLOCK_SLACK_MS)})`,

    lease: (now: string) =>
      `attempts = attempts + 1, due_at = ${later(now, sendWithinMs + LEASE_MARGIN_MS)}`,

    /** For 1, 2, 4, 8 and 16 seconds, and then for 30. */
    pause: (now: string) =>
      `due_at = ${later(now, `least(${LONGEST_PAUSE_MS}, 1000 * 2 ^ least(attempts - 1, 5))`)}`,

    /** How long the oldest message has been waiting to be taken, or 0 when none is. */
    async oldestAgeMs({ db, clock }: Context): Promise<number> {
      const now = clock.now();
      const [oldest] = await db.query<{ queuedAt: string }>(
        `SELECT queued_at AS "queuedAt" FROM ${table}
         WHERE queued_at <= $1 AND expires_at > $1 ORDER BY id LIMIT 1`,
        [toInstant(now)],
      );
      return oldest ? now - Date.parse(oldest.queuedAt) : 0;
    },

    async dropExpired({ db, clock, log }: Context): Promise<void> {
      const { length: count } = await db.query(
        `DELETE FROM ${table} WHERE expires_at <= $1 RETURNING id`,
        [toInstant(clock.now())],
      );
      if (count > 0) log.warn({ count }, `Gave up on ${table} that could not be sent in time.`);
    },
  };
}
