import { concernsUnit, HOUR_MS, SECOND_MS, toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { fieldsToFollow } from "../edits";
import { toChange } from "../settings-draft";
import { settingsPhaseOf } from "../settings-phase";

const now = Date.UTC(2027, 0, 7, 12);
const phaseAfter = (ms, contact) =>
  settingsPhaseOf(
    { status: "pending", requestedAt: toInstant(now - ms) },
    { isLive: true, unitIsOffline: false, ...contact },
    now,
  );

test("a request is unconfirmed after a minute, or when it is dated hours ahead", () => {
  expect(phaseAfter(-SECOND_MS)).toBe("applying");
  expect(phaseAfter(59 * SECOND_MS)).toBe("applying");
  expect(phaseAfter(60 * SECOND_MS)).toBe("unconfirmed");
  expect(phaseAfter(-2 * HOUR_MS)).toBe("unconfirmed");
});

test("no answer is missed from a unit that is offline, or by a phone that is", () => {
  expect(phaseAfter(HOUR_MS, { unitIsOffline: true })).toBe("unitOffline");
  expect(phaseAfter(HOUR_MS, { isLive: false, unitIsOffline: true })).toBe("phoneOffline");
});

test("a change names only the edits, and notifications don't concern the unit", () => {
  expect(toChange({ tiltSens: 2, engine: "push" })).toEqual({
    tiltSens: 2,
    notify: { engine: "push" },
  });
  expect(concernsUnit(toChange({ engine: "push" }))).toBe(false);
  expect(concernsUnit(toChange({ heaterCutoffV: 12 }))).toBe(true);
});

test("only a field that was left alone follows a live update", () => {
  const before = { name: "Van", plate: "A" };
  expect(
    fieldsToFollow({ ...before, name: "Mine" }, before, { name: "Theirs", plate: "B" }),
  ).toEqual(["plate"]);
});
