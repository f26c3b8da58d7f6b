import { DEFAULT_LIMITS, describeDetail, NATIVE_CAPABILITIES } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { findCountries } from "../country-search";
import { leavingSteps } from "../leaving-steps";
import { offeredLimits, presetsFor } from "../limit-draft";

const PHONE = { ...NATIVE_CAPABILITIES, guardedBy: "server", measures: [], hasZones: false };

test("a unit is offered what it can measure, and what is still set from an earlier wiring", () => {
  expect(offeredLimits(PHONE, DEFAULT_LIMITS)).toEqual([
    "speedAboveKmh",
    "silentForMin",
    "countries",
  ]);
  expect(offeredLimits(PHONE, { ...DEFAULT_LIMITS, interiorBelowC: 0 })[0]).toBe("interiorBelowC");
  expect(presetsFor({ ...PHONE, measures: ["batteryV"] }, DEFAULT_LIMITS)).toMatchObject([
    { name: "lithium" },
  ]);
});

test("switching Lithium battery off brings the default back, rather than no alert", () => {
  const presets = presetsFor(NATIVE_CAPABILITIES, { ...DEFAULT_LIMITS, batteryBelowV: 12.8 });
  expect(presets.at(-1)).toEqual({ name: "lithium", isOn: true, change: { batteryBelowV: 11.9 } });
});

test.each([
  ["at", "AT"],
  ["UK", "GB"],
  ["daenem", "DK"],
  ["Dänem", "DK"],
  [" norw", "NO"],
  ["Frankreich", "FR"],
])("%j finds %s first", (typed, code) => {
  expect(findCountries(typed, "en")[0]).toBe(code);
});

test("Ferry offers only the commands that the vehicle takes, and Workshop only the heater's", () => {
  const state = { armMode: "armed", heaterOn: true, gasValveOpen: true };
  const van = { capabilities: NATIVE_CAPABILITIES, heaterType: "original", hasGasSensor: true };
  const types = (...situation) => leavingSteps(...situation).map(({ type }) => type);
  expect(types("ferry", van, state)).toEqual(["heater_stop", "stay_home", "gas_close"]);
  expect(types("ferry", van, { ...state, gasValveOpen: null })).toEqual([
    "heater_stop",
    "stay_home",
  ]);
  expect(types("workshop", van, state)).toEqual(["heater_stop"]);
  expect(types("ferry", { capabilities: PHONE, heaterType: "none" }, state)).toEqual([]);
});

test.each([
  [412, { value: 131, limit: 120.7 }, "en", { distanceIn: "miles" }, "81 mph, limit 75 mph"],
  [301, { value: 11.85, limit: 11.9 }, "de", {}, "11,85 V, Grenze 11,9 V"],
  [365, { value: 90, limit: 30 }, "en", {}, "1.5 h, limit 30 min"],
  [366, { country: "AT" }, "de", {}, "Österreich"],
])("event %s with %j reads in the person's words", (code, detail, language, system, text) => {
  expect(describeDetail({ code, detail }, language, system)).toBe(text);
});
