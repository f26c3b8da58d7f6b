import { HOUR_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { alarmSince } from "../alarm-record";
import { armedVan, north, watchedVan } from "./watched-van";

function openAlarm({ state: { memory } }, since = null) {
  const seen = memory.alarm && alarmSince(memory.alarm, since);
  return seen && !seen.closing ? seen.summary : null;
}

function done(van, type, { sentMs = van.now, since = null, queued = false } = {}) {
  const command = { type, params: {}, queued, sentAt: toInstant(sentMs), sentBy: { id: "owner" } };
  return van.step({ kind: "command", command, since }, 1000);
}

test.each([101, 135, 199, 601, 699, 701, 712])("code %i opens an alarm", (code) => {
  const van = armedVan();
  const { events } = van.report({ codes: [code] });
  expect(openAlarm(van)).toMatchObject({ code, id: events.events[0].alarmId });
});

test("warnings, all-clears and what a ferry mutes open none", () => {
  const van = armedVan();
  van.report({ codes: [160, 201, 301, 610, 611, 702] });
  van.setTemporaryMode("ferry", HOUR_MS);
  van.report({ codes: [120, 121] });
  expect(openAlarm(van)).toBeNull();
});

test("no fob, key, keypad or timeout closes it, nor the mode sent again", () => {
  const van = armedVan();
  van.report({ codes: [101] });
  const opened = openAlarm(van);
  van.report({ state: { armMode: "disarmed" }, codes: [202, 204, 206, 208, 214, 216, 702] });
  done(van, "arm");
  expect(openAlarm(van)).toEqual(opened);
});

test("each command closes its own kind, and gas stays", () => {
  const van = armedVan();
  for (const code of [101, 703, 150]) van.report({ codes: [code] });
  expect(openAlarm(van).code).toBe(703);
  done(van, "panic_off");
  expect(openAlarm(van).code).toBe(150);
  van.report({ codes: [601, 611] });
  done(van, "disarm");
  expect(openAlarm(van).code).toBe(601);
});

test("a queued Disarm leaves what its sender could not know, even if it happened earlier", () => {
  const van = armedVan();
  van.report({ codes: [120] });
  const sentMs = van.now + 5 * MINUTE_MS;
  van.report({ codes: [101], isBacklog: true, agoMs: 4 * MINUTE_MS }, 8 * MINUTE_MS);
  done(van, "disarm", { sentMs, queued: true });
  expect(openAlarm(van).code).toBe(101);
  const { alarm } = done(van, "disarm");
  expect(alarmSince(alarm, null).closing).toEqual({ atMs: van.now, how: "disarm", byId: "owner" });
  expect(van.state.memory.alarm).toBeUndefined();
});

test.each([
  ["on its way", false, 0, false],
  ["queued", true, 0, true],
  ["on its way, and the backlog is old", false, 5 * MINUTE_MS, true],
])("a door comes to light while Disarm is %s", (_, queued, agoMs, staysOpen) => {
  const van = armedVan();
  const sentMs = van.now;
  van.report({ codes: [101], isBacklog: agoMs > 0, agoMs }, 1000);
  done(van, "disarm", { sentMs, queued });
  expect(openAlarm(van) !== null).toBe(staysOpen);
});

test("a guest sees and closes only what happened in their time", () => {
  const van = armedVan();
  van.report({ codes: [101] });
  const since = toInstant(van.now + 1);
  done(van, "disarm", { since });
  expect(openAlarm(van, since)).toBeNull();
  van.report({ codes: [104] });
  expect(openAlarm(van, since)).toMatchObject({ code: 104, openedAt: toInstant(van.now) });
  van.step({ kind: "close_alarm", byId: "guest", since });
  expect([openAlarm(van, since), openAlarm(van).code]).toEqual([null, 101]);
});

test("a graver cause, or one after hours of quiet, raises it anew", () => {
  const van = armedVan();
  const raises = (code, afterMs) => {
    van.report({ codes: [code] }, afterMs);
    return van.state.memory.alarm.raisedMs === van.now;
  };
  expect([raises(101), raises(120), raises(601), raises(602)]).toEqual([true, false, true, false]);
  expect(raises(104, 4 * HOUR_MS)).toBe(true);
  expect(raises(107)).toBe(false);
  expect(openAlarm(van).code).toBe(104);
});

test("a flapping sensor neither grows what is remembered, nor crowds out a door", () => {
  const van = armedVan();
  for (let n = 0; n < 50; n++) van.report({ codes: [120, n === 25 ? 101 : 170 + (n % 30)] });
  const codes = van.state.memory.alarm.causes.map(({ code }) => code);
  expect(codes).toEqual([120, 170, 101, 120, 189]);
});

const fixes = (...metres) => metres.map((each) => ({ fix: north(each) }));
const outing = [8, 6, 4].map((minutes) => ({
  fix: north(2000),
  isBacklog: true,
  agoMs: minutes * MINUTE_MS,
}));

test.each([
  ["where it stood", [{}, { fix: north(40) }], false],
  ["without a fix", [{ state: { armMode: "armed" } }], true],
  ["only by backlog", [{ fix: north(0), isBacklog: true, agoMs: 1000 }], true],
  ["with two poor fixes first", fixes(400, 300, 0), false],
  ["elsewhere, and later where it stood", fixes(400, 400, 400, 0), true],
  ["with a fix that took 90 seconds", [{ fix: north(0), agoMs: 90_000 }], false],
  ["after an outing with the fob", [{ state: {}, codes: [204] }, ...outing, ...fixes(0)], true],
  ["driving off", [{ fix: { ...north(40), kmh: 30 } }], true],
  ["with a forced door", [{ fix: north(0), codes: [101] }], true],
])("lost contact, and the van is heard again %s", (_, reports, staysOpen) => {
  const van = armedVan();
  expect(van.wait(11 * MINUTE_MS)).toEqual([151]);
  for (const report of reports) van.report(report);
  expect(openAlarm(van) !== null).toBe(staysOpen);
});

test("lost contact stays open if nobody knows where the van stood", () => {
  const van = watchedVan();
  van.report({ state: { armMode: "armed" } });
  van.wait(11 * MINUTE_MS);
  van.report({ fix: north(0) });
  expect(openAlarm(van).code).toBe(151);
});

test.each([
  ["still without one", {}, {}, false],
  ["with the engine running", { ignition: true }, {}, true],
  ["and then finds one elsewhere", {}, { fix: north(9000) }, true],
  ["and then finds a rough one", {}, { fix: north(9000, 800) }, true],
])("a van under a roof has no fix, and is heard again %s", (_, change, later, staysOpen) => {
  const van = armedVan();
  const state = { armMode: "armed", ...change };
  for (const _ of [1, 2, 3]) van.report({}, 5 * MINUTE_MS);
  van.wait(11 * MINUTE_MS);
  van.report({ state });
  expect(openAlarm(van).code).toBe(151);
  for (const report of [later, {}, {}]) van.report({ state, ...report });
  expect(openAlarm(van) !== null).toBe(staysOpen);
});
