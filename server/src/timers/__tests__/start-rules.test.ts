import { HOUR_MS, SECOND_MS, toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { judgeOutcome, judgeStart } from "../start-rules";

const DUE = Date.UTC(2027, 0, 11, 6);
const after = (seconds) => toInstant(DUE + seconds * SECOND_MS);
const north = (metres) => ({ lat: 48 + metres / 111_200, lon: 11 });
const until = after(3600);

function verdict({ state, lateS = 0, heaterType = "original", isConnected = true, ...start }) {
  const reading = { ...north(0), batteryV: 12.6, zones: [], reportedAt: after(-60), ...state };
  const situation = { fittings: { heaterType }, heaterCutoffV: 11.8, reading, isConnected };
  return judgeStart(
    {
      dueMs: DUE,
      spot: north(0),
      situation,
      commands: [],
      serverStartedMs: DUE - HOUR_MS,
      ...start,
    },
    DUE + lateS * SECOND_MS,
  );
}

const silent = { reportedAt: after(-601) };
const arming = [{ type: "arm", status: "delivered" }];

test.each([
  ["start", { state: north(490) }],
  ["moved", { state: north(510) }],
  ["no_position", { state: { lat: null, lon: null } }],
  ["no_position", { spot: null }],
  ["offline", { state: { ...silent, batteryV: 11 } }],
  ["wait", { state: silent, serverStartedMs: DUE - 5000 }],
  ["offline", { isConnected: false }],
  ["wait", { isConnected: false, serverStartedMs: DUE - 5000 }],
  ["battery_low", { state: { batteryV: 11.7 } }],
  ["gas_alarm", { state: { gasAlarm: true } }],
  ["on_ferry", { state: { ...silent, temporaryMode: { kind: "ferry", until } } }],
  ["in_workshop", { state: { temporaryMode: { kind: "workshop", until } } }],
  ["fault", { state: { faults: [529] } }],
  ["start", { state: { faults: [631] } }],
  ["start", { state: { faults: [523] } }],
  ["battery_low", { state: { faults: [523], batteryV: 11.7 } }],
  ["not_fitted", { heaterType: "none" }],
  ["start", { lateS: 299 }],
  ["missed", { lateS: 300 }],
  ["wait", { commands: arming }],
  ["displaced", { commands: arming, lateS: 120 }],
  ["displaced", { commands: [{ type: "heater_stop", status: "done" }], lateS: 20 }],
  ["wait", { state: { heaterOn: true, heaterEndsAt: after(3) } }],
  ["running", { state: { heaterOn: true, heaterEndsAt: after(3) }, lateS: 120 }],
  ["running", { state: { heaterOn: true, heaterEndsAt: until } }],
  ["running", { state: { heaterOn: true, heaterEndsAt: null } }],
])("a due start gives %s with %j", (expected, given) => {
  expect(verdict(given)).toBe(expected);
});

test.each([
  [null, { status: "done" }, false],
  [null, { status: "timeout" }, true],
  ["unconfirmed", { status: "timeout" }, false],
  ["offline", { status: "timeout", dispatchedAt: null }, false],
  ["displaced", { status: "timeout", error: "abandoned" }, false],
  ["displaced", { status: "failed", error: "cancelled", dispatchedAt: null }, false],
  ["on_ferry", { status: "failed", error: "on_ferry", dispatchedAt: null }, false],
  ["battery_low", { status: "failed", error: "battery_low" }, false],
  ["refused", { status: "failed", error: "constructor" }, false],
])("the outcome is %s for %j, with the heater on: %s", (expected, command, heaterOn) => {
  expect(judgeOutcome({ dispatchedAt: after(0), ...command }, { heaterOn })).toBe(expected);
});
