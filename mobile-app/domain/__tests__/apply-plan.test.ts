import {
  DEFAULT_LIMITS,
  DEFAULT_SETTINGS,
  NATIVE_CAPABILITIES,
  settingsChangeSchema,
} from "@vanwarden/contract";
import { expect, test } from "vitest";
import { planFor } from "../apply-plan";

const plan = (names, target) =>
  planFor(
    {
      settings: { ...DEFAULT_SETTINGS, notifyExceptions: { 305: "push", 401: "push" } },
      limits: { ...DEFAULT_LIMITS, interiorBelowC: 4, speedAboveKmh: 110 },
      chosen: new Set(names),
    },
    { role: "manager", heaterType: "original", capabilities: NATIVE_CAPABILITIES, ...target },
  );

test("a vehicle known to have no heater gets the other settings", () => {
  const { settings, skipped } = plan(["shockSens", "heaterTargetC"], { heaterType: "none" });
  expect([settings, skipped]).toEqual([{ shockSens: 5 }, ["heaterTargetC"]]);
  expect(plan(["heaterTargetC"], { heaterType: "none", state: null }).skipped).toEqual([]);
});

test("a limit that a tracker can't measure is skipped, unless it is off", () => {
  const capabilities = { measures: [], settings: [] };
  const { limits, skipped } = plan(["interiorAboveC", "interiorBelowC", "speedAboveKmh"], {
    capabilities,
  });
  expect([limits, skipped]).toEqual([
    { interiorAboveC: null, speedAboveKmh: 110 },
    ["interiorBelowC"],
  ]);
});

test("a guest's vehicle takes only the chosen category, whose exceptions replace its own", () => {
  const { settings, limits, skipped } = plan(["shockSens", "speedAboveKmh", "service"], {
    role: "guest",
  });
  expect([limits, skipped]).toEqual([{}, ["shockSens", "speedAboveKmh"]]);
  expect(settingsChangeSchema.parse(settings)).toEqual({
    notify: { service: "silent" },
    notifyExceptions: expect.objectContaining({ 305: "push", 306: null }),
  });
  expect(settings.notifyExceptions).not.toHaveProperty("401");
});
