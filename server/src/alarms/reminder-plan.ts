import { MINUTE_MS, SECOND_MS } from "@vanwarden/contract";
import { CLOCKS_DIFFER_MS } from "../platform/context";
import { type AlarmRecord, openCauses } from "../watch/alarm-record";

const FIRST_REPEAT_MS = 2 * MINUTE_MS;
const MAIL_AFTER_MS = 5 * MINUTE_MS;
const LAST_REPEAT_MS = 15 * MINUTE_MS;
const REPEATS_MS = [FIRST_REPEAT_MS, MAIL_AFTER_MS, LAST_REPEAT_MS];
// By the first of these a dead token has shown, and by the second a relay that takes nothing.
const CHECKS_MS = [3 * SECOND_MS, 35 * SECOND_MS, ...REPEATS_MS];
/** A check further off than this was planned by a clock that ran ahead. */
export const FURTHEST_REMINDER_MS = LAST_REPEAT_MS + CLOCKS_DIFFER_MS;

/** What has gone out since `fromMs`. */
export type Reminders = { fromMs: number; repeats: number; mailedTo: string[] };

/** For an alarm that is nobody's again. Its first repeat goes at once. */
export function resumedReminders(now: number): Reminders {
  return { fromMs: now - FIRST_REPEAT_MS, repeats: 0, mailedTo: [] };
}

function inForce(alarm: AlarmRecord, stored: Reminders | null, now: number): Reminders {
  const isAhead = (ms: number) => ms > now + CLOCKS_DIFFER_MS;
  const sent = stored ?? { fromMs: alarm.raisedMs, repeats: 0, mailedTo: [] };
  if (isAhead(sent.fromMs)) return { ...sent, fromMs: now, repeats: 0 };

  const knownTimes = openCauses(alarm).map(({ knownMs }) => knownMs);
  const latestMs = Math.max(...knownTimes.filter((ms) => !isAhead(ms)));
  const startsAgain = stored && latestMs > sent.fromMs + LAST_REPEAT_MS;
  return startsAgain ? { ...sent, fromMs: latestMs, repeats: 0 } : sent;
}

/** What is due for an alarm that nobody has taken. Repeats missed in an outage go as one. */
export function planReminders(alarm: AlarmRecord, sent: Reminders | null, now: number) {
  const before = inForce(alarm, sent, now);
  const ageMs = now - before.fromMs;
  const repeats = Math.max(before.repeats, REPEATS_MS.filter((ms) => ms <= ageMs).length);
  const nextMs = CHECKS_MS.find((ms) => ms > ageMs);
  return {
    repeatsNow: repeats > before.repeats,
    mailsAll: ageMs >= MAIL_AFTER_MS,
    reminders: { ...before, repeats },
    dueMs: nextMs ? before.fromMs + nextMs : null,
  };
}
