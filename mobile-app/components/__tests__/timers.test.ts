import { DAY_MS, TIMER_CODES } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { commandReceived } from "@/domain/fleet";
import { changeOf, draftOf, readDraft } from "../timers/timer-draft";
import { describeNextStart, describeTimer } from "../timers/timer-view";
import { copy } from "./english";

const local = (...dayAndTime) => new Date(2027, 0, ...dayAndTime).toISOString();
const now = Date.parse(local(8, 21));
const timer = {
  time: "07:00",
  weekdays: [1, 2, 3, 4, 5],
  timeZone: "UTC",
  minutes: 30,
  until: local(20, 23, 59, 59),
};
const read = (typed) => readDraft(copy, { ...draftOf(copy, timer, now), ...typed }, now);

test("a timer that is opened and saved stays as it was", () => {
  expect(read({}).timer).toEqual(timer);
});

test("a time is read as typed, and each wrong entry is named", () => {
  expect(["7", "6.45", "630", "6:30 pm"].map((time) => read({ time }).timer.time)).toEqual([
    "07:00",
    "06:45",
    "06:30",
    "18:30",
  ]);
  const { problems } = read({ time: "25", weekdays: [], lastDay: "7.1.2027" });
  expect(Object.keys(problems)).toEqual(["time", "weekdays", "lastDay"]);
});

test("the last day that the form takes ends within the server's 60 days", () => {
  expect(Date.parse(read({ lastDay: "8.3.2027" }).timer.until)).toBeLessThan(now + 60 * DAY_MS);
  expect(read({ lastDay: "9.3.2027" }).problems.lastDay).toContain("08/03/2027");
});

test("the next start is the earliest that is still to come, and says when it is in doubt", () => {
  const [past, soon, later] = [8, 9, 12].map((day) => ({ nextAt: local(day, 7) }));
  const next = (...timers) => describeNextStart(copy, timers, now);
  expect(next(later, past, soon)).toBe("Next start: Tomorrow, 07:00");
  expect(next({ ...later, skipCode: TIMER_CODES.moved })).toBe("May be skipped: Tue 12 Jan, 07:00");
  expect(next(past, { nextAt: null })).toBeUndefined();
});

test("a timer without a start left does not show as on", () => {
  const view = describeTimer(copy, { ...timer, enabled: true, nextAt: null }, now);
  expect(view).toMatchObject({ isOn: false, schedule: "Mon–Fri · 30\u00a0min · until 20 Jan" });
});

test("a timer's command is not waited for, so it disables no button", () => {
  const vehicles = { van: { id: "van", command: null } };
  commandReceived({ vehicleId: "van", type: "heater_start", status: "pending", fromTimer: true })(
    vehicles,
  );
  expect(vehicles.van.command).toBeNull();
});

test.each([
  [true, 9, { minutes: 45 }],
  [false, 9, { minutes: 45, enabled: true }],
  [true, 7, { time: "07:00", minutes: 45, enabled: true }],
])("saving switches a timer on only if it was off or over: %s, %i", (enabled, lastDay, change) => {
  const shown = { time: "07:00", minutes: 30 };
  const saved = { ...shown, enabled, until: local(lastDay) };
  expect(changeOf(saved, shown, { ...shown, minutes: 45 }, now)).toEqual(change);
});
