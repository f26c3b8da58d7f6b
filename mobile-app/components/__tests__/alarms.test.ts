import { expect, test } from "vitest";
import { emergencyNumberIn } from "@/domain/emergency-number";
import { createFixtures } from "../../../test/fake-server/fixtures";
import { silencingCommand } from "../alarms/alarm-view";
import { markerKind } from "../fleet/marker-view";
import { securityHeadline } from "../status/headlines";
import { copy } from "./english";

const now = Date.now();
const { addVehicle: vehicle, readAlarm: openAlarm } = createFixtures(now);
const statusOf = (state, staleness = null) => ({
  ...vehicle,
  openAlarm,
  state: { ...vehicle.state, ...state },
  staleness,
  now,
});

test("an open alarm stays red after the unit has gone quiet, with its cause and taker", () => {
  const status = statusOf({ armMode: "disarmed" });
  expect(securityHeadline(copy, status)).toMatchObject({
    tone: "alarm",
    detail: expect.stringMatching(/^Shock alarm · \d.* · Disarmed$/),
    advice: "Fixture account is on it",
  });
  expect(securityHeadline(copy, statusOf({}, "offline")).detail).not.toContain("Armed");
  expect(markerKind(status, now, true)).toBe("alarm");
});

test.each([
  [{ alarm: true, armMode: "stay_home" }, null, "stay_home"],
  [{ alarm: true, armMode: "disarmed" }, null, null],
  [{ alarm: true, panic: true }, null, null],
  [{ alarm: true, gasAlarm: true }, null, null],
  [{ alarm: true }, "offline", null],
  [{ alarm: false }, null, null],
])("Silence for %o, %s, sends %s", (state, staleness, command) => {
  expect(silencingCommand(statusOf(state, staleness))).toBe(command);
});

test("the emergency number also works from another country", () => {
  expect(["FR", "GB", "US", undefined].map((country) => emergencyNumberIn(country))).toEqual([
    "112",
    "112",
    "911",
    "112",
  ]);
});
