import { toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { createFixtures } from "../../../test/fake-server/fixtures";
import { isOutcomeOutdated } from "../command-outcome";

const { addVehicle: vehicle, readState: state, sendCommand: command } = createFixtures(0);

test.each([
  [true, "arm", "rejected", { armMode: "armed" }],
  [false, "arm", "rejected", { armMode: "armed", reportedAt: state.reportedAt }],
  [false, "stay_home", "rejected", { armMode: "armed" }],
  [false, "stay_home", "ignition_on", { ignition: true }],
  [true, "stay_home", "ignition_on", { ignition: false }],
  [false, "heater_start", "battery_low", { batteryV: 11.2 }],
  [true, "heater_start", "battery_low", { batteryV: 12.7 }],
  [false, "gas_close", null, { gasValveOpen: true }],
  [true, "gas_close", null, { gasValveOpen: false }],
  [false, "disarm", null, { armMode: "disarmed", positionOnly: true }],
])("outdated is %s for %s that ended with %s, after %j", (outdated, type, error, changes) => {
  const known = {
    ...vehicle,
    command: { ...command, type, error, status: error ? "failed" : "timeout" },
    state: { ...state, reportedAt: toInstant(1000), ...changes },
  };
  expect(isOutcomeOutdated(known, 11.8)).toBe(outdated);
});
