import { NATIVE_CAPABILITIES as capabilities } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { createFixtures } from "../../../test/fake-server/fixtures";
import { zonesWith } from "../../../test/support/reports";
import { covers, questionBefore } from "../commands/command-question";
import { describeCommand } from "../commands/command-view";
import { copy } from "./english";

const { sendCommand: command, readState: state } = createFixtures(0);
const trunkOpen = { ...state, armMode: "disarmed", zones: zonesWith("trunk", { state: "open" }) };
const beforeArming = (changes, isOffline = false) =>
  questionBefore(copy, "arm", { state: { ...trunkOpen, ...changes }, capabilities, isOffline });

test.each([
  ["nothing was done", { status: "timeout", dispatchedAt: null }],
  ["may still have acted", { status: "timeout" }],
  ["may still have acted", { status: "pending", dispatchedAt: null }],
])("a timeout says '%s' when the phone last heard %j", (words, heard) => {
  expect(describeCommand(copy, { ...command, ...heard }, "timeout", 0).detail).toContain(words);
});

test("an answer stops counting when the zones, the mode or the contact change behind it", () => {
  const asked = beforeArming({});
  expect(covers(asked, beforeArming({ batteryV: 12 }))).toBe(true);
  expect(covers(asked, beforeArming({ zones: zonesWith("hood", { state: "open" }) }))).toBe(false);
  expect(covers(asked, beforeArming({ armMode: "stay_home" }))).toBe(false);
  expect(covers(asked, beforeArming({}, true))).toBe(false);
  expect(covers(beforeArming({}, true), asked)).toBe(true);
});
