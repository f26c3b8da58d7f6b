import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { describe, expect, test } from "vitest";
import { armedTracker, door, PHONE } from "./tracked-van";
import { armedVan, north } from "./watched-van";

const sailing = (metres) => ({ ...north(metres), kmh: 30 });

/** Gives the codes that these fixes raised. */
function pass(van, fixes, { agoMs = 0 } = {}) {
  for (const fix of fixes) {
    van.now += MINUTE_MS;
    if (van.tracker) van.send({ fix, agoMs });
    else van.report({ fix, agoMs, isBacklog: agoMs > 0, state: { armMode: "armed" } }, 10_000);
  }
  return van.news();
}
const standAt = (metres) => [0, 1, 2, 3].map((more) => north(metres + more));

function during(kind, van, forMs = 2 * HOUR_MS) {
  van.setTemporaryMode(kind, forMs);
  van.news();
  return van;
}

describe.each([
  ["a native unit", armedVan],
  ["a tracker", armedTracker],
  ["a phone", () => armedTracker("arm", PHONE)],
])("with %s", (_, newVan) => {
  test.each([
    ["ferry", 347],
    ["workshop", 345],
  ])("%s mutes movement and silence, ends once, and is followed by a fresh watch", (kind, off) => {
    const van = during(kind, newVan());
    const until = toInstant(van.now + 2 * HOUR_MS);
    expect(pass(van, [600, 1200, 1800, 2400].map(sailing))).toEqual([]);
    expect(van.wait(HOUR_MS)).toEqual([]);
    expect(van.shown()).toMatchObject({ alarm: false, temporaryMode: { kind, until } });
    expect(toInstant(van.state.checkMs)).toBe(until);

    const { events } = van.step({ kind: "deadline", isSilenceShared: false }, HOUR_MS);
    expect(events).toMatchObject([
      { events: [{ code: off, occurredAt: until, source: "server" }] },
    ]);
    expect(van.wait(MINUTE_MS)).toEqual([off]);
    expect([van.shown().temporaryMode, van.state.checkMs]).toEqual([undefined, null]);
    expect(pass(van, standAt(60_000))).toEqual([off]);
    expect(pass(van, standAt(61_000))).toEqual([150]);
  });

  test("the last fix before a crossing without GPS is no anchor after it", () => {
    const van = during("ferry", newVan());
    pass(van, [north(0)]);
    van.now += 8 * MINUTE_MS;
    van.setTemporaryMode(null);
    expect(pass(van, standAt(4000))).toEqual([347]);
  });

  test("a vehicle that stood still when it ended is guarded right there", () => {
    const van = during("ferry", newVan());
    van.now += HOUR_MS;
    pass(van, standAt(30_000));
    van.setTemporaryMode(null);
    expect(pass(van, standAt(31_000))).toEqual([347, 150]);
  });

  test("the crossing's fixes raise nothing when they come after it", () => {
    const van = during("ferry", newVan());
    van.wait(2 * HOUR_MS);
    expect(pass(van, [600, 1200, 1800, 2400].map(sailing), { agoMs: 6 * MINUTE_MS })).toEqual([
      347,
    ]);
    expect(pass(van, standAt(3500))).toEqual([]);
  });

  test("Ferry that is set only after leaving ends the moved state", () => {
    const van = newVan();
    expect(pass(van, [600, 1200, 1800].map(sailing))).toEqual([150]);
    expect(during("ferry", van).shown()).toMatchObject({ alarm: false, moved: false });
  });
});

test("a tracker that is armed after a crossing is not measured from the port that it left", () => {
  const van = during("ferry", armedTracker("disarm"));
  van.wait(2 * HOUR_MS);
  van.command("arm");
  expect(pass(van, standAt(60_000))).toEqual([347, 201]);
});

test.each([armedVan, armedTracker])("silence counts from the end", (newVan) => {
  const van = newVan();
  van.setLimits({ silentForMin: 30 });
  during("ferry", van).wait(2 * HOUR_MS);
  expect(van.wait(9 * MINUTE_MS)).toEqual([347]);
  expect(van.wait(MINUTE_MS)).toEqual([347, 151]);
  expect(van.wait(19 * MINUTE_MS)).toEqual([347, 151]);
  expect(van.wait(MINUTE_MS)).toEqual([347, 151, 365]);
});

describe("a native unit's own shock alarm", () => {
  const ALARMED = { armMode: "armed", alarm: true };

  test("is recorded on a ferry without being an alarm, also while its flag outlasts the crossing", () => {
    const van = during("ferry", armedVan(), 5 * MINUTE_MS);
    expect(van.report({ state: ALARMED, codes: [120, 121] }).events).toMatchObject({
      snapshot: { alarm: false },
      events: [
        { code: 348, detail: { muted: true } },
        { code: 349, detail: { muted: true } },
      ],
    });
    van.report({ state: ALARMED }, 6 * MINUTE_MS);
    expect(van.shown()).toMatchObject({ alarm: false, temporaryMode: undefined });
    van.report({ state: ALARMED, codes: [120] });
    expect(van.shown()).toMatchObject({ alarm: true, alarmCause: { code: 120 } });
  });

  test("never hides a door, before or after it", () => {
    const van = during("ferry", armedVan());
    for (const code of [120, 101, 120]) van.report({ state: ALARMED, codes: [code] });
    expect(van.shown()).toMatchObject({ alarm: true, alarmCause: { code: 101 } });
  });

  test("never hides gas", () => {
    const van = during("ferry", armedVan());
    van.report({ state: ALARMED, codes: [120] });
    van.report({ state: { ...ALARMED, gasAlarm: true }, codes: [601] });
    expect(van.shown()).toMatchObject({ alarm: true, alarmCause: { code: 601 } });
  });

  test.each([
    [HOUR_MS, 348, false],
    [3 * HOUR_MS, 120, true],
  ])("from %s ms ago is judged by its own time", (agoMs, code, alarm) => {
    const van = during("ferry", armedVan());
    van.wait(2 * HOUR_MS);
    van.report({ state: ALARMED, codes: [120], isBacklog: true, agoMs });
    van.report({ state: ALARMED });
    expect([van.codes, van.shown().alarm]).toEqual([[347, code], alarm]);
  });

  test("stays one in the workshop", () => {
    const van = during("workshop", armedVan());
    van.report({ state: ALARMED, codes: [120] });
    expect([van.codes, van.shown().alarm]).toEqual([[120], true]);
  });
});

test("a tracker's towing sensor sounds no siren on a ferry, but its door does", () => {
  const van = during("ferry", armedTracker());
  van.send({ towing: true });
  expect([van.news(), van.shown().alarm, van.switches()]).toEqual([[349], false, []]);
  van.send(door(true));
  expect([van.news(), van.shown().alarm, van.switches().length]).toEqual([[101], true, 1]);
});

test("Workshop mutes the limits until it is over, and Ferry doesn't", () => {
  const van = armedVan("disarmed");
  van.setLimits({ interiorAboveC: 30 });
  function heat() {
    for (const _ of [1, 2])
      van.report({ state: { interiorTempC: 35, batteryV: 11 } }, 10 * MINUTE_MS);
    return van.news();
  }
  during("ferry", van);
  expect(heat()).toEqual([301, 361]);
  during("workshop", van);
  expect([heat(), van.shown().exceeded]).toEqual([[], undefined]);
  van.setTemporaryMode(null);
  expect(heat()).toEqual([345, 301, 361]);
});

test.each([
  [false, []],
  [true, [412]],
])("Ferry at 140 km/h with the ignition %s raises %j", (ignition, codes) => {
  const van = during("ferry", armedVan("disarmed"));
  van.setLimits({ speedAboveKmh: 100 });
  for (const km of [2, 4, 6])
    van.report({ state: { ignition }, fix: { ...north(km * 1000), kmh: 140 } });
  expect(van.codes).toEqual(codes);
});

test("a repeated request records nothing, and another kind ends the first", () => {
  const van = armedVan();
  for (const [kind, hours] of [["ferry", 1], ["ferry", 1], ["ferry", 2], ["workshop", 2], [], []])
    van.setTemporaryMode(kind, hours * HOUR_MS);
  expect(van.codes).toEqual([346, 346, 347, 344, 345]);
  van.report({}, 31 * DAY_MS);
  expect(van.state.memory.temporaryModes).toBeUndefined();
});
