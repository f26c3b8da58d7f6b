import { MINUTE_MS } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { stalenessOf } from "@/domain/vehicle-status";
import { createFormats } from "@/i18n/formats";
import { createTranslator } from "@/i18n/translator";
import { closedZone } from "../../../dev/unit/motor-home";
import { createFixtures } from "../../../test/fake-server/fixtures";
import { describeVoltages } from "../commands/command-view";
import { PLAN, placeZones } from "../dashboard/zone-places";
import { gasHeadline } from "../gas/gas-view";
import { securityHeadline } from "../status/headlines";

const copy = {
  t: createTranslator("en").t,
  language: "en",
  formats: createFormats("en", "en-GB", true, "UTC"),
};

function statusOf(changes, ageMs = 0, phoneIsLive = true) {
  const state = { ...createFixtures(0).readState, ...changes };
  return { state, now: ageMs, staleness: stalenessOf(state, ageMs, phoneIsLive) };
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
