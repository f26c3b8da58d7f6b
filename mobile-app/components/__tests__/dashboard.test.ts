import { MINUTE_MS, NATIVE_CAPABILITIES } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { stalenessOf } from "@/domain/vehicle-status";
import { closedZone } from "../../../dev/unit/motor-home";
import { createFixtures } from "../../../test/fake-server/fixtures";
import { describeVoltages } from "../commands/command-view";
import { PLAN, placeZones } from "../dashboard/zone-places";
import { gasHeadline } from "../gas/gas-view";
import { heaterHeadline } from "../heater/heater-view";
import { securityHeadline } from "../status/headlines";
import { batteryLook } from "../status/vehicle-view";
import { copy } from "./english";

function statusOf(changes, ageMs = 0, phoneIsLive = true) {
  const state = { ...createFixtures(0).readState, ...changes };
  const vehicle = { state, capabilities: NATIVE_CAPABILITIES };
  return { ...vehicle, now: ageMs, staleness: stalenessOf(vehicle, ageMs, phoneIsLive) };
}

test.each([
  ["Armed", "safe", statusOf({}, 10 * MINUTE_MS)],
  ["Offline", "quiet", statusOf({}, 10 * MINUTE_MS + 1)],
  ["Contact lost", "quiet", statusOf({ contactLost: true })],
  ["Not live", "quiet", statusOf({}, 0, false)],
  ["Alarm", "alarm", statusOf({ alarm: true, moved: true }, 60 * MINUTE_MS, false)],
  ["Gas alarm", "alarm", statusOf({ alarm: true, panic: true, gasAlarm: true })],
])("an armed vehicle can read %s, in the %s tone", (title, tone, status) => {
  expect(securityHeadline(copy, status)).toMatchObject({ title, tone });
});

test("a gas sensor without a reading is no all-clear", () => {
  expect(gasHeadline(copy, statusOf({ gasPpm: null }))).toMatchObject({
    title: "No reading",
    tone: "caution",
  });
});

test("a faulty gas valve is no all-clear, live or not, and a heater's fault is none of its own", () => {
  expect(gasHeadline(copy, statusOf({ faults: [630] })).title).toBe("Fault");
  expect(gasHeadline(copy, statusOf({ faults: [630] }, 0, false)).detail).toMatch(/^had a fault/);
  expect(gasHeadline(copy, statusOf({ faults: [521] })).title).toBe("No gas alarm");
});

test("of a unit that sends only positions, nothing else is claimed", () => {
  for (const headline of [securityHeadline, gasHeadline, heaterHeadline]) {
    expect(headline(copy, statusOf({ positionOnly: true }))).toMatchObject({
      title: "Position only",
      detail: "seen just now",
    });
    expect(headline(copy, statusOf({ positionOnly: true }, 11 * MINUTE_MS))).toMatchObject({
      title: "Offline",
      detail: "seen 11 min ago",
    });
  }
});

test("a 24 V battery is judged by doubled limits", () => {
  expect(batteryLook(23)).toEqual({ ...batteryLook(11.5), isLow: true });
  expect(batteryLook(25.4)).toEqual({ ...batteryLook(12.7), isLow: false });
});

test("a voltage just under the cutoff is not rounded up to it", () => {
  expect(describeVoltages(copy, { batteryV: 11.78, cutoffV: 11.8 })).toMatch(/11\.78\sV.*11\.8\sV/);
});

test("zones sit at their real places, never on each other, and an open one is never left out", () => {
  const windows = Array.from({ length: 40 }, (_, n) => closedZone(`window-${n}`, "window", ""));
  const placed = placeZones([
    closedZone("left", "door_fl", ""),
    ...windows,
    { ...closedZone("hood", "hood", ""), state: "open" },
  ]);
  const spotOf = (id) => placed.find(({ zone }) => zone.id === id);

  expect(new Set(placed.map(({ x, y }) => `${x}/${y}`)).size).toBe(placed.length);
  expect(spotOf("left").y).toBe(PLAN.leftWall);
  expect(spotOf("hood").x).toBe(Math.max(...placed.map(({ x }) => x)));
});
