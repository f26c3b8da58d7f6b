import { HOUR_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { armedVan, north, watchedVan } from "./watched-van";

test("an alarm without a fix has the last position, with that position's time", () => {
  const van = armedVan();
  const fixAt = toInstant(van.now);
  expect(van.report({ codes: [101] }, 1000).events).toMatchObject({
    position: { lat: 48 },
    snapshot: { fixAt },
  });
});

test("a late alarm without a fix has the position before it, never a later one", () => {
  const van = armedVan();
  const past = (agoMs, report) => van.report({ isBacklog: true, agoMs, ...report }, 0).events;
  expect(past(2 * HOUR_MS, { codes: [101] }).position).toBeNull();
  past(HOUR_MS, { fix: north(9000) });
  expect(past(HOUR_MS - 1000, { codes: [101] })).toMatchObject({
    position: { lat: north(9000).lat },
    snapshot: { fixAt: toInstant(van.now - HOUR_MS) },
  });
});

test("an inaccurate fix shows as a wide circle for want of a recent good one, and never alarms", () => {
  const van = watchedVan();
  const accuracyAfter = (fix, afterMs) => {
    van.report({ state: { armMode: "armed" }, fix }, afterMs);
    return van.shown().accuracyM;
  };
  expect(accuracyAfter(north(0, 120))).toBe(120);
  expect(accuracyAfter(north(0))).toBe(5);
  expect([4, 4, 4].map((min) => accuracyAfter(north(900, 120), min * MINUTE_MS))).toEqual([
    5, 5, 120,
  ]);
  expect(van.codes).toEqual([]);
});

function readInside(readings, isBacklog = false) {
  const van = watchedVan();
  const steps = readings.map((interiorTempC) =>
    van.report({ state: { interiorTempC }, codes: [401], isBacklog }),
  );
  return {
    shown: steps.map(({ events }) => events.snapshot.interiorTempC),
    trend: steps.map(({ measurement }) => measurement.state.interiorTempC),
  };
}

test.each([85, 200.3, -55])("a cabin that reads %s once has it in neither state nor trend", (c) => {
  for (const isBacklog of [false, true]) {
    expect(readInside([c, 14.5, c, 14.6, c], isBacklog)).toEqual({
      shown: [null, 14.5, 14.5, 14.6, 14.6],
      trend: [null, 14.5, null, 14.6, null],
    });
  }
});

test("a leap that the next reading bears out is believed", () => {
  expect(readInside([14.5, 60, 110, 120]).shown).toEqual([14.5, 14.5, 110, 120]);
});

test("a 24 V vehicle's battery is low at twice the voltage, and recovers at twice", () => {
  const van = watchedVan();
  const codesAt = (batteryV) => {
    for (let minute = 0; minute < 11; minute++) van.report({ state: { batteryV } });
    return van.codes.splice(0);
  };
  expect([25.4, 22.4, 24.2, 22.4, 25.4, 22.4].map(codesAt)).toEqual([[], [301], [], [], [], [301]]);
});

test.each([HOUR_MS, 0, -HOUR_MS])(
  "a 30-minute heater run has 30 left on a clock %s ms behind",
  (agoMs) => {
    const van = watchedVan();
    const heaterEndsAt = toInstant(van.now - agoMs + 30 * MINUTE_MS);
    van.report({ agoMs, state: { heaterOn: true, heaterEndsAt } }, 0);
    expect(van.shown().heaterEndsAt).toBe(toInstant(van.now + 30 * MINUTE_MS));
  },
);

test.each([
  [633, { gasPpm: null }, { state: { gasPpm: 0 } }],
  [634, { gasPpm: 0 }, { codes: [635] }],
  [630, { gasValveOpen: true }, { state: { gasValveOpen: false } }],
  [631, { gasValveOpen: false }, { codes: [620] }],
  [529, { heaterOn: false }, { codes: [506] }],
])(
  "fault %s stays until the part works, and backlog can't bring it back",
  (code, state, repair) => {
    const van = watchedVan();
    van.report({ state, codes: [code] });
    van.report({ state });
    expect(van.shown().faults).toEqual([code]);
    van.report(repair);
    van.report({ isBacklog: true, agoMs: HOUR_MS, state, codes: [code] });
    expect(van.shown().faults).toBeUndefined();
  },
);
