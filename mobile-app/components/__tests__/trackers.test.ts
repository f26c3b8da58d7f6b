import { DAY_MS, EVENT_CATEGORIES, HOUR_MS } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { modesOf, offersAdditionalZones, offersArming } from "@/domain/abilities";
import { categoriesOf } from "@/domain/event-codes";
import { commandReceived } from "@/domain/fleet";
import { isLongQuiet, stalenessOf } from "@/domain/vehicle-status";
import { createFixtures } from "../../../test/fake-server/fixtures";
import { zonesWith } from "../../../test/support/reports";
import { questionBefore } from "../commands/command-question";
import { snapshotRows } from "../events/snapshot-view";
import { toEntry } from "../fleet/fleet-view";
import { gasHeadline } from "../gas/gas-view";
import { heaterHeadline } from "../heater/heater-view";
import { positionLook } from "../map/position-view";
import { securityHeadline } from "../status/headlines";
import { explainMode } from "../status/vehicle-view";
import { copy } from "./english";

const { addVehicle: native, sendCommand: command } = createFixtures(0);
const tracker = { guardedBy: "server", settings: [] };
const wired = {
  ...native,
  state: { ...native.state, gasPpm: null, gasValveOpen: null },
  capabilities: {
    ...tracker,
    staysConnected: true,
    measures: ["ignition", "batteryV", "gsmLevel", "gpsSats"],
    hasZones: true,
    hasSiren: true,
  },
};
const unwired = {
  ...wired,
  hasGasSensor: false,
  heaterType: "none",
  additionalZones: [],
  state: { ...wired.state, zones: [] },
  capabilities: { ...wired.capabilities, hasZones: false, hasSiren: false },
};
const phone = {
  ...unwired,
  capabilities: { ...unwired.capabilities, staysConnected: false, measures: [] },
};

function statusOf({ state, capabilities }, changes = {}, now = 0, phoneIsLive = true) {
  const vehicle = { state: { ...state, ...changes }, capabilities };
  return { ...vehicle, now, staleness: stalenessOf(vehicle, now, phoneIsLive) };
}

test("a phone that stands still stays armed, but its position is marked as old", () => {
  const status = statusOf(phone, {}, 3 * HOUR_MS);
  expect(securityHeadline(copy, status)).toMatchObject({ title: "Armed", detail: "seen 3 h ago" });
  expect(positionLook(copy, phone, status, {}).stale).toBe(true);
  expect([phone, wired].map((each) => toEntry(each, status.now).offline)).toEqual([false, true]);
});

test("only a phone that has been quiet for over a day asks to be checked", () => {
  expect(isLongQuiet(statusOf(phone, {}, DAY_MS))).toBe(false);
  expect(isLongQuiet(statusOf(phone, {}, DAY_MS + 1))).toBe(true);
  expect(isLongQuiet(statusOf(wired, {}, DAY_MS + 1))).toBe(false);
  expect(isLongQuiet(statusOf(phone, {}, DAY_MS + 1, false))).toBe(false);
});

test("a phone can't be armed before its first report, while a Teltonika's arming can wait for it", () => {
  const unheard = [phone, wired, native].map((vehicle) => ({ ...vehicle, state: null }));
  expect([phone, ...unheard].map(offersArming)).toEqual([true, false, true, true]);
});

test("a tracker vouches only for the openings that are wired", () => {
  const detail = (vehicle) => securityHeadline(copy, statusOf(vehicle)).detail;
  expect([native, wired, unwired].map(detail)).toEqual([
    "All closed · seen just now",
    "Wired zones closed · seen just now",
    "seen just now",
  ]);
});

test("a position without an accuracy claims none", () => {
  expect(positionLook(copy, phone, statusOf(phone, { accuracyM: null }), {}).accuracy).toBe(false);
});

test("a silent tracker's mode is current, unless it is this phone that is cut off", () => {
  const detail = (phoneIsLive) =>
    securityHeadline(copy, statusOf(wired, { armMode: "disarmed" }, HOUR_MS, phoneIsLive)).detail;
  expect(detail(true)).toMatch(/^Disarmed/);
  expect(detail(false)).toMatch(/^was disarmed/);
});

test.each([
  ["a native unit", "disarm", "The vehicle is offline", native],
  ["a Teltonika", "disarm", undefined, wired],
  ["a Teltonika", "zone_off", undefined, wired],
  ["a Teltonika", "arm", "The vehicle is offline", wired],
  ["a Teltonika", "heater_start", "The vehicle is offline", wired],
  ["a phone", "arm", undefined, phone],
])("while %s is silent, the question before %s is: %s", (_kind, type, title, vehicle) => {
  expect(questionBefore(copy, type, { ...vehicle, isOffline: true })?.title).toBe(title);
});

test("a tracker's disarm leaves the waiting heater command on show", () => {
  const heater = { ...command, id: "heater", type: "heater_stop" };
  const vehicles = { [wired.id]: { ...wired, command: heater } };
  commandReceived({ ...command, status: "done" })(vehicles);
  expect(vehicles[wired.id].command).toBe(heater);
});

test("the modes' help promises no sensor that the vehicle lacks", () => {
  const help = ({ capabilities }) =>
    modesOf(capabilities).map((mode) => explainMode(copy, mode, capabilities));
  expect(help(native).join()).toMatch(/shock and tilt/);
  expect(help(wired).join()).not.toMatch(/shock|tilt/);
  expect(help(unwired).join()).not.toMatch(/shock|tilt|opening/);
  expect(help(phone)).toEqual([
    "Alerts after a move of 500\u00a0m.",
    "Alerts after a move of 150\u00a0m.",
  ]);

  const trunkOpen = statusOf(wired, { zones: zonesWith("trunk", { state: "open" }) });
  expect(questionBefore(copy, "arm", trunkOpen).body).toContain(help(wired)[0]);
});

test("a gas contact needs no reading to be clear, and a switched heater is not said to heat", () => {
  expect(gasHeadline(copy, statusOf(wired))).toMatchObject({ title: "No gas alarm", tone: "safe" });
  expect(heaterHeadline(copy, statusOf(wired, { heaterOn: true }), "").title).toBe("Switched on");
});

test("a snapshot lists only what the vehicle senses", () => {
  const rows = (vehicle, changes) =>
    Object.fromEntries(
      snapshotRows(copy, { ...vehicle.state, ...changes }, vehicle).map(({ label, value }) => [
        label,
        value,
      ]),
    );
  expect(rows(phone)).toEqual({ Mode: "Armed", Alarm: "Off" });
  expect(Object.keys(rows(unwired))).toEqual([
    "Mode",
    "Alarm",
    "Ignition",
    "Mobile signal",
    "GPS satellites",
  ]);
  expect(rows(wired, { gasAlarm: true }).Gas).toBe("Gas alarm");
  expect(rows(native).Gas).toMatch(/ppm/);
});

test("a tracker offers no filter, notification or zone screen that would stay empty", () => {
  expect(categoriesOf(phone)).toEqual(["alarm", "security", "service", "engine"]);
  expect(categoriesOf(unwired)).toEqual(["alarm", "security", "service", "engine", "emergency"]);
  expect(categoriesOf(wired)).toEqual(EVENT_CATEGORIES);
  expect([wired, unwired].map(offersAdditionalZones)).toEqual([true, false]);
});
