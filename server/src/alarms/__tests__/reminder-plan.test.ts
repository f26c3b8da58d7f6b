import { HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { planReminders } from "../reminder-plan";

const alarmKnownAt = (...times) => ({ raisedMs: 0, causes: times.map((knownMs) => ({ knownMs })) });

/** Looks whenever it is told to, and gives the minutes at which the push repeats. */
function repeatsOf(alarm, reminders, now) {
  const plan = planReminders(alarm, reminders, now);
  const later = plan.dueMs === null ? [] : repeatsOf(alarm, plan.reminders, plan.dueMs);
  return plan.repeatsNow ? [now / MINUTE_MS, ...later] : later;
}

test("the push repeats after 2, 5 and 15 minutes, whatever joins meanwhile", () => {
  expect(repeatsOf(alarmKnownAt(0, MINUTE_MS), null, 0)).toEqual([2, 5, 15]);
});

test("repeats that were missed go as one", () => {
  expect(repeatsOf(alarmKnownAt(0), null, 9 * MINUTE_MS)).toEqual([9, 15]);
});

test("a cause after the last repeat starts them again", () => {
  const spent = { fromMs: 0, repeats: 3, mailedTo: [] };
  expect(repeatsOf(alarmKnownAt(0, HOUR_MS), spent, HOUR_MS)).toEqual([62, 65, 75]);
});

test("an alarm from a clock that ran ahead repeats from now on", () => {
  const alarm = { ...alarmKnownAt(2 * HOUR_MS), raisedMs: 2 * HOUR_MS };
  const { reminders } = planReminders(alarm, null, 2 * HOUR_MS);
  expect(repeatsOf(alarm, reminders, 0)).toEqual([2, 5, 15]);
});
