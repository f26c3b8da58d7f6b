import { HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { describe, expect, test } from "vitest";
import { upgradeMemory } from "../upgrade-memory";
import { PHONE, trackedVan } from "./tracked-van";
import { north, watchedVan } from "./watched-van";

function limited(limits, van = watchedVan()) {
  if (!van.tracker) van.report({ state: {}, fix: north(0) });
  van.setLimits(limits);
  return van;
}

/** Gives the codes that these readings raised. */
function read(van, name, values, everyMs = MINUTE_MS) {
  for (const value of values) {
    van.now += everyMs - 10_000;
    if (van.tracker) van.send({ [name]: value });
    else van.report({ state: { [name]: value } }, 10_000);
  }
  return van.news();
}
const inside = (van, ...celsius) => read(van, "interiorTempC", celsius);
const volts = (van, ...values) => read(van, "batteryV", values, 5 * MINUTE_MS);

describe.each([
  ["a native unit", watchedVan],
  ["a tracker", trackedVan],
])("with %s", (_, newVan) => {
  test("heat takes two readings in a row, and alerts once however it hovers", () => {
    const van = limited({ interiorAboveC: 30 }, newVan());
    expect(inside(van, 20, 85, 20, 31, 30, 20, 46)).toEqual([]);
    expect(inside(van, 46)).toEqual([361]);
    expect(van.shown()).toMatchObject({
      exceeded: ["interiorAboveC"],
      interiorTempC: 46,
      alarm: false,
    });
    expect(inside(van, 29, 29, 31, 31, 20, 31, 31, 28, 28, 32, 32)).toEqual([]);
    expect(inside(van, 25, 25)).toEqual([]);
    expect(van.state.memory.episodes).toBeUndefined();
    expect(inside(van, 31, 31)).toEqual([361]);
  });

  test("a limit of 0 °C is a limit", () => {
    const van = limited({ interiorBelowC: 0 }, newVan());
    expect(inside(van, 0, 0, -1, -1, 1, -1, -1)).toEqual([360]);
  });

  test("a watched probe that stops reading alerts once, however it flickers", () => {
    expect(inside(limited({}, newVan()), null, null, null, 46, 46)).toEqual([]);
    const van = limited({ interiorBelowC: 4 }, newVan());
    expect(inside(van, null, 9, null)).toEqual([]);
    expect(inside(van, null, 9, 9, null, null)).toEqual([362]);
    van.setLimits({ interiorBelowC: null });
    expect(van.shown().exceeded).toBeUndefined();
  });

  test.each([
    [{}, 11.8, [301]],
    [{}, 23.6, [301]],
    [{}, 12.7, []],
    [{ batteryBelowV: 12.8 }, 12.7, [301]],
    [{ batteryBelowV: 12.8 }, 25.4, [301]],
    [{ batteryBelowV: 25.6 }, 25.4, [301]],
    [{ batteryBelowV: 24 }, 25.4, []],
    [{ batteryBelowV: null }, 10, []],
  ])("with %j, ten minutes at %s V raise %j", (limits, value, codes) => {
    const van = limited(limits, newVan());
    expect(volts(van, value, value)).toEqual([]);
    expect(volts(van, value, value)).toEqual(codes);
  });

  test("a changed limit alerts again only for a new episode", () => {
    const van = limited({}, newVan());
    inside(van, 40, 40);
    van.setLimits({ interiorAboveC: 30 });
    expect(inside(van, 40, 40)).toEqual([361]);
    van.setLimits({ interiorAboveC: 35, speedAboveKmh: 100 });
    expect(van.shown().exceeded).toEqual(["interiorAboveC"]);
    expect(inside(van, 40, 40)).toEqual([]);
    van.setLimits({ interiorAboveC: 41 });
    expect(van.shown().exceeded).toBeUndefined();
    expect(inside(van, 42, 42)).toEqual([361]);
    van.setLimits({ interiorAboveC: null });
    expect(van.state.memory.episodes).toBeUndefined();
  });
});

test("a cabin that stays just within its limit for hours can alert again", () => {
  const van = limited({ interiorAboveC: 30 });
  expect(read(van, "interiorTempC", [31, 31, 29, 29, 29, 31, 31], HOUR_MS)).toEqual([361, 361]);
});

test("only a limit that a person has set asks for sound", () => {
  const alertWith = (limits) => {
    const van = limited(limits);
    van.report({ state: { batteryV: 11.5 } });
    return van.report({ state: { batteryV: 11.4 } }, 10 * MINUTE_MS).events.events;
  };
  expect(alertWith({ interiorAboveC: 30 })).toMatchObject([{ isRequested: false }]);
  expect(alertWith({ batteryBelowV: 12 })).toMatchObject([
    { isRequested: true, source: "server", detail: { value: 11.4, limit: 12 } },
  ]);
});

test("a battery that had warned before the upgrade does not warn again", () => {
  const van = watchedVan();
  const { version, lastFix, heardMs, ...memory } = van.state.memory;
  const released = { ...memory, pin: null, batteryLowSinceMs: van.now, batteryWarned: true };
  van.state.memory = upgradeMemory(released, van.now);
  expect(volts(van, 11.5, 11.5, 11.5, 12.3, 11.5, 11.5, 11.5)).toEqual([]);
  expect(volts(van, 12.5, 11.5, 11.5, 11.5)).toEqual([301]);
});

test("a unit that raises the same code makes no second alert", () => {
  const van = limited({ interiorAboveC: 30 });
  const hot = () => van.report({ state: { interiorTempC: 35 }, codes: [361] }).events.events;
  expect(hot()).toMatchObject([{ code: 361, isRequested: true }]);
  expect(hot()).toMatchObject([{ code: 361, source: "unit", detail: { muted: true } }]);
  expect(van.report({ state: { interiorTempC: 35 } }).events).toBeNull();
});

test("yesterday's heat in backlog neither alerts nor ends today's episode", () => {
  const van = limited({ interiorAboveC: 30 });
  const past = (interiorTempC) =>
    van.report({ isBacklog: true, agoMs: 20 * HOUR_MS, state: { interiorTempC } });
  for (const celsius of [35, 35, 35]) past(celsius);
  expect(inside(van, 35)).toEqual([]);
  expect(inside(van, 35)).toEqual([361]);
  for (const celsius of [15, 15, 15]) past(celsius);
  expect(inside(van, 35, 35)).toEqual([]);
});

test("a unit whose clock is years ahead alerts all the same", () => {
  const van = limited({ interiorAboveC: 30 });
  for (const _ of [1, 2]) van.report({ agoMs: -1e11, state: { interiorTempC: 35 } });
  expect(van.codes).toEqual([361]);
});

test("a tracker's readings count in the order of their times, also when they come some minutes late", () => {
  const van = limited({ interiorAboveC: 30 }, trackedVan());
  const at = (minutesAgo, interiorTempC) => ({ agoMs: minutesAgo * MINUTE_MS, interiorTempC });
  van.now += HOUR_MS;
  van.send(at(20, 20));
  van.send(at(30, 35), at(40, 35));
  expect(van.news()).toEqual([]);
  van.send(at(3, 35), at(8, 35));
  expect(van.news()).toEqual([361]);
});

test("a probe that a tracker leaves out of its records for a quarter of an hour has stopped", () => {
  const van = limited({ interiorAboveC: 30 }, trackedVan());
  expect(read(van, "interiorTempC", [undefined, undefined, undefined, 20], 5 * MINUTE_MS)).toEqual(
    [],
  );
  expect(volts(van, 12.6, 12.6, 12.6, 12.6)).toEqual([362]);
});

describe.each([
  ["a native unit", watchedVan],
  ["a phone", () => trackedVan(PHONE)],
])("the speed of %s", (_, newVan) => {
  /** `drive` takes the seconds between fixes, and their speeds. */
  function driver(shown = (kmh) => kmh) {
    const van = limited({ speedAboveKmh: 100 }, newVan());
    let metres = 0;
    function pass(seconds, kmh, averageKmh = kmh) {
      metres += (averageKmh / 3.6) * seconds;
      const fix = { ...north(metres), kmh: shown(kmh) };
      van.now += seconds * 1000 - 10_000;
      if (van.tracker) van.send({ fix });
      else van.report({ fix }, 10_000);
      return van.news();
    }
    return { pass, drive: (seconds, ...speeds) => speeds.flatMap((kmh) => pass(seconds, kmh)) };
  }

  test("alerts after 30 seconds, and once however it hovers", () => {
    const { drive } = driver();
    expect(drive(10, 120, 120, 120, 95, 120, 120, 120)).toEqual([]);
    expect(drive(10, 120)).toEqual([412]);
    expect(drive(60, 95, 95, 95, 95, 110, 110, 60, 110, 110)).toEqual([]);
    expect(drive(60, 60, 60, 60, 110, 110)).toEqual([412]);
  });

  test("at sparse fixes counts only if the distance bears it out", () => {
    const { pass } = driver();
    expect([pass(600, 120, 70), pass(600, 120, 70), pass(600, 120, 70)].flat()).toEqual([]);
    expect([pass(600, 120), pass(600, 120)].flat()).toEqual([412]);
    expect([pass(86_400, 120, 1), pass(30, 120)].flat()).toEqual([412]);
  });

  test("is derived when fixes carry none, but not from one stray fix", () => {
    const { drive } = driver(() => null);
    expect(drive(60, 0, 150, -150, 0)).toEqual([]);
    expect(drive(60, 120, 120, 120)).toEqual([412]);
  });
});

describe("silence", () => {
  test.each([
    ["native unit", watchedVan],
    ["tracker", trackedVan],
    ["phone", () => trackedVan(PHONE)],
  ])("of a disarmed %s alerts once for each silence", (_, newVan) => {
    const van = limited({ silentForMin: 30 }, newVan());
    expect(van.state.checkMs).toBe(van.now + 30 * MINUTE_MS);
    expect(van.wait(29 * MINUTE_MS)).toEqual([]);
    expect(van.wait(MINUTE_MS)).toEqual([365]);
    expect([van.shown().exceeded, van.state.checkMs]).toEqual([["silentForMin"], null]);
    expect(van.wait(HOUR_MS)).toEqual([365]);

    if (van.tracker) van.send({ fix: north(0) });
    else van.report();
    expect(van.shown().exceeded).toBeUndefined();
    expect(van.wait(30 * MINUTE_MS)).toEqual([365, 365]);
  });

  test("has a check that reports leave where it is", () => {
    const van = limited({ silentForMin: 30 });
    const { checkMs } = van.state;
    van.report({}, 20 * MINUTE_MS);
    expect(van.state).toMatchObject({ checkMs, dueMs: null });
    expect(van.wait(10 * MINUTE_MS)).toEqual([]);
    expect(van.state.checkMs).toBe(checkMs + 20 * MINUTE_MS);
  });

  test("does not count the time that we could not listen", () => {
    const van = limited({ silentForMin: 30 });
    van.outage = { fromMs: van.now + MINUTE_MS, toMs: van.now + 5 * HOUR_MS };
    expect(van.wait(5 * HOUR_MS + 28 * MINUTE_MS)).toEqual([]);
    expect(van.wait(MINUTE_MS)).toEqual([365]);
  });

  test("that most units share is ours, until they have had time to return", () => {
    const van = limited({ silentForMin: 30 });
    van.wait(30 * MINUTE_MS, true);
    van.wait(3 * HOUR_MS, true);
    expect(van.wait(4 * MINUTE_MS)).toEqual([]);
    expect(van.wait(MINUTE_MS)).toEqual([365]);
  });

  test("is counted anew after our clock has run ahead", () => {
    const van = limited({ silentForMin: 30 });
    van.report({}, 1000 * HOUR_MS);
    expect(van.wait(-1000 * HOUR_MS)).toEqual([]);
    expect(van.state.checkMs).toBe(van.now + 30 * MINUTE_MS);
  });
});

test("limits that are kept add nothing to what each report writes", () => {
  const memoryWith = (limits) => {
    const van = limited(limits);
    van.report({ state: {}, fix: north(0) });
    return JSON.stringify(van.state.memory);
  };
  const all = { interiorAboveC: 30, interiorBelowC: 4, speedAboveKmh: 100, silentForMin: 60 };
  expect(memoryWith(all)).toBe(memoryWith({}));
});

test.each([
  [[0, 10, 20], []],
  [[0, 600, 1200], []],
  [[0, 10, 20, 30, 40, 50, 60, 70], [412]],
  [[70, 60, 50, 40, 30, 20, 10, 0], [412]],
])("speeding at the seconds %j, which comes behind a newer fix, raises %j", (seconds, codes) => {
  const van = limited({ speedAboveKmh: 100 }, trackedVan());
  const startMs = van.now - HOUR_MS;
  const batches = seconds.flatMap(
    (second) =>
      van.send({ fix: { ...north(9000), kmh: 130 }, agoMs: van.now - startMs - second * 1000 })
        .events,
  );
  expect([van.codes, van.shown().exceeded]).toEqual([codes, undefined]);
  expect(batches.map(({ position }) => position.lat)).toEqual(codes.map(() => north(9000).lat));
});
