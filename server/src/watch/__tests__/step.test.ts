import { HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { describe, expect, test } from "vitest";
import { upgradeMemory } from "../upgrade-memory";
import { newWatchState } from "../watch-state";
import { armedVan, north } from "./watched-van";

const tow = (van) => [600, 900, 1200, 1500].map((metres) => van.report({ fix: north(metres) }));

test("a tow raises one alarm, which names its event and ends with the mode", () => {
  const van = armedVan();
  tow(van);
  expect(van.codes).toEqual([150]);
  expect(van.shown()).toMatchObject({ alarm: true, alarmCause: { eventId: "event-0" } });
  van.report({ state: {} });
  expect(van.shown()).toMatchObject({ alarm: false, alarmCause: null });
});

test("a tow is seen when a stalled link delivers it late, together with the arming", () => {
  const van = armedVan("disarmed");
  van.report({ agoMs: 8 * MINUTE_MS, state: { armMode: "armed" } }, 9 * MINUTE_MS);
  for (const n of [1, 2, 3]) van.report({ agoMs: (8 - n) * MINUTE_MS, fix: north(n * 700) }, 0);
  expect(van.codes).toEqual([150]);
});

test.each([
  ["active_security", 90_000],
  ["stay_home", 10 * MINUTE_MS],
  ["disarmed", null],
])("the next deadline in %s is in %s ms", (mode, ms) => {
  const van = armedVan(mode);
  expect(van.state.dueMs).toBe(ms && van.now + ms);
});

test("removing a vehicle forgets it, and its next owner gets none of its backlog", () => {
  const van = armedVan();
  van.step({ kind: "removed" });
  expect(van.state).toEqual(newWatchState());

  van.handoverMs = van.now;
  van.step({ kind: "claimed", epoch: 1 });
  for (const agoMs of [HOUR_MS, -HOUR_MS]) {
    const { measurement } = van.report({ isBacklog: true, agoMs, fix: north(0), codes: [101] });
    expect(measurement).toBeNull();
  }
  expect(van.codes).toEqual([]);
});

test("memory of the first format keeps its position and guard", () => {
  const { memory, reportedMs } = armedVan().state;
  const { version, lastFix, heardMs, ...unchanged } = memory;
  expect(upgradeMemory({ ...unchanged, pin: lastFix }, reportedMs)).toEqual(memory);
});

describe("after our clock ran two hours ahead", () => {
  function jumped(report = {}) {
    const van = armedVan();
    const { measurement } = van.report(
      { agoMs: 2 * HOUR_MS, fix: north(0), ...report },
      2 * HOUR_MS + 5000,
    );
    van.now -= 2 * HOUR_MS;
    return { van, measurement };
  }

  test("a unit's own clock still dates its fixes", () => {
    const { van, measurement } = jumped();
    expect(measurement.fix.t).toBe(van.now);
  });

  test("a tow is seen, even if the unit was armed then and its clock is of no use", () => {
    const { van } = jumped({ agoMs: 9 * HOUR_MS, state: { armMode: "stay_home" } });
    tow(van);
    expect(van.codes).toEqual([150]);
    expect(van.shown().lat).toBe(north(1500).lat);
  });

  test("a silence counts from now", () => {
    const { van } = jumped();
    expect(van.wait(1000)).toEqual([]);
    expect(van.wait(10 * MINUTE_MS)).toEqual([151]);
  });

  test("a later alarm or repair is still the latest", () => {
    const state = { armMode: "armed", alarm: true };
    const { van } = jumped({ state, codes: [101, 632] });
    van.report({ state, codes: [102, 635] });
    expect(van.shown()).toMatchObject({ alarmCause: { code: 102 }, faults: undefined });
  });
});
