import { HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { describe, expect, test } from "vitest";
import { findSharedOutage, sharesSilence } from "../shared-silence";
import { armedVan, north } from "./watched-van";

function afterOutage(ms) {
  const van = armedVan("active_security");
  van.outage = { fromMs: van.now + 15_000, toMs: van.now + ms };
  van.now += ms;
  return van;
}

test("after an outage a unit has its full time again, and its owner is told once", () => {
  const van = afterOutage(95_000);
  expect(van.wait(0)).toEqual([370]);
  expect(van.wait(89_000)).toEqual([370]);
  expect(van.wait(1000)).toEqual([370, 151]);
});

test("an outage is on record also when the unit's report comes first", () => {
  const van = afterOutage(95_000);
  van.report({}, 0);
  van.report({}, 20_000);
  expect(van.wait(0)).toEqual([370]);
});

test("an outage shorter than the unit's time leaves no trace", () => {
  const van = afterOutage(25_000);
  van.report({}, 5000);
  expect(van.wait(90_000)).toEqual([151]);
});

test("a shared silence is excused for as long as it lasts, and then for the full time", () => {
  const van = armedVan("active_security");
  expect(van.wait(95_000, true)).toEqual([370]);
  expect(van.wait(30 * HOUR_MS, true)).toEqual([370]);
  van.wait(1000);
  expect(van.wait(89_000)).toEqual([370]);
  expect(van.wait(1000)).toEqual([370, 151]);
});

test("a unit whose backlog is being stored is not silent", () => {
  const van = armedVan("active_security");
  for (const agoMs of [HOUR_MS, HOUR_MS]) van.report({ isBacklog: true, agoMs });
  expect(van.wait(MINUTE_MS)).toEqual([]);
});

describe("a silence is shared", () => {
  let made = 0;
  const units = (count, silentS, { apartM = 5000, ...others } = {}) =>
    Array.from({ length: count }, () => ({
      serial: String(++made),
      heardMs: -silentS * 1000,
      position: north(made * apartM),
      armMode: "active_security",
      connected: true,
      ...others,
    }));
  const parked = { armMode: "disarmed" };

  test("until the time at which most units had connected again", () => {
    const back = (count, s) => units(count, 1, { reconnectedMs: -s * 1000 });
    const outageWith = (...groups) => {
      const fleet = [units(1, 90), ...groups].flat();
      return findSharedOutage(fleet[0], fleet);
    };
    expect(outageWith(back(9, 20), back(10, 11))).toEqual({ fromMs: -90_000, toMs: -11_000 });
    expect(outageWith(back(9, 20), back(10, 500))).toBeNull();
  });

  test.each([
    [
      "by all that are due, while nobody is heard",
      true,
      [units(1, 90), units(10, 160, parked), units(14, 100, parked)],
    ],
    ["by most of 20", true, [units(11, 90), units(9, 5)]],
    [
      "by parked units whose connections closed",
      true,
      [units(1, 90), units(25, 90, { ...parked, connected: false })],
    ],
    ["whatever fell silent long before", true, [units(20, 90), units(50, 3600)]],
    ["not by 19", false, [units(19, 90)]],
    ["not by half", false, [units(15, 90), units(15, 5)]],
    ["not by parked units that are not yet due", false, [units(1, 90), units(25, 90, parked)]],
    ["not within a jammer's reach", false, [units(25, 90, { apartM: 20 })]],
    [
      "not by two in one yard, whatever the rest do",
      false,
      [units(2, 90, { apartM: 20 }), units(25, 90)],
    ],
    ["not by a unit that outlasted the rest", false, [units(1, 90), units(50, 3600)]],
  ])("%s", (_, isShared, groups) => {
    const fleet = groups.flat();
    expect(sharesSilence(fleet[0], fleet, 0)).toBe(isShared);
  });
});
