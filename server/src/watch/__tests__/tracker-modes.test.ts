import { DAY_MS, HOUR_MS } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { sharesSilence } from "../shared-silence";
import { armedTracker, PHONE, trackedVan } from "./tracked-van";
import { north } from "./watched-van";

test("arming fails while the ignition is on", () => {
  const van = trackedVan();
  van.send({ ignition: true });
  expect(van.command("arm").failure).toBe("ignition_on");
  expect([van.shown().armMode, van.news()]).toEqual(["disarmed", [401, 213]]);
});

test("Disarm ends the alarm of a lost contact, and doesn't pass for a report", () => {
  const van = armedTracker("active_security");
  const { reportedAt } = van.shown();
  expect(van.wait(89_000)).toEqual([]);
  expect([van.wait(1000), van.shown().alarm]).toEqual([[151], true]);
  van.command("disarm");
  expect(van.shown()).toMatchObject({ alarm: false, contactLost: false, reportedAt });
  expect(van.state.dueMs).toBeNull();
});

test("a phone's silence is no alarm", () => {
  const van = armedTracker("active_security", PHONE);
  van.send({ fix: north(0) });
  expect([van.state.dueMs, van.wait(DAY_MS)]).toEqual([null, []]);
});

test("a phone is guarded from where it last stood, hours before arming", () => {
  const van = trackedVan(PHONE);
  van.now += 5 * HOUR_MS;
  van.command("arm");
  for (const metres of [600, 610, 620]) van.send({ fix: north(metres) });
  expect([van.news(), van.shown().moved, van.switches()]).toEqual([[201, 150], true, []]);
});

test("a drive from before arming that arrives late is no theft", () => {
  const van = trackedVan(PHONE);
  van.now += 5 * HOUR_MS;
  van.command("arm");
  van.send({ fix: { ...north(4000), kmh: 60 }, agoMs: 3 * HOUR_MS });
  van.send({ fix: north(9000), agoMs: 2 * HOUR_MS });
  for (const metres of [9000, 9010, 9005]) van.send({ fix: north(metres) });
  expect(van.news()).toEqual([201]);
});

test("connected trackers that report slowly excuse nobody's silence", () => {
  const unit = { serial: "0", heardMs: 0, position: null };
  const fleet = (connected) =>
    Array(30).fill({ ...unit, armMode: "armed", isTracker: true, connected });
  expect(sharesSilence(unit, fleet(true), 240_000)).toBe(false);
  expect(sharesSilence(unit, fleet(false), 240_000)).toBe(true);
});
