import { HOUR_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { armedTracker, door, PARKED, PHONE, trackedVan } from "./tracked-van";
import { north } from "./watched-van";

/** Sends frames of `[minute, signals]` after an hour out of signal. Gives `[minute, code]` as stored. */
function sendBacklog(van, frames) {
  const startMs = van.now;
  van.now += HOUR_MS;
  const stored = [];
  for (const frame of frames) {
    const { events, redated = [] } = van.send(
      ...frame.map(([minute, signals]) => {
        return { ...signals, agoMs: van.now + 10_000 - startMs - minute * MINUTE_MS };
      }),
    );
    for (const { code, toldAt, occurredAt } of redated.flatMap((batch) => batch.events))
      stored.find((each) => each.code === code && each.occurredAt === toldAt).occurredAt =
        occurredAt;
    stored.push(...structuredClone(events.flatMap((batch) => batch.events)));
  }
  return stored
    .map(({ code, occurredAt }) => [(Date.parse(occurredAt) - startMs) / MINUTE_MS, code])
    .sort(([a], [b]) => a - b);
}

const inFrames = (records, size) =>
  records.flatMap((_, n) => (n % size === 0 ? [records.slice(n, n + size)] : []));

test("each opening and closing has its own time, however the backlog is ordered and cut", () => {
  const orders = [
    (records) => records,
    (records) => records.toReversed(),
    (records) => [...records.slice(-1), ...records.slice(0, -1)],
  ];
  const property = fc.property(
    fc.array(fc.boolean(), { maxLength: 40, size: "max" }),
    fc.constantFrom(...orders),
    fc.integer({ min: 1, max: 12 }),
    (states, order, size) => {
      const records = states.map((isOpen, n) => [n + 1, door(isOpen)]);
      const changes = states.flatMap((isOpen, n) =>
        isOpen === (states[n - 1] ?? false) ? [] : [[n + 1, isOpen ? 101 : 221]],
      );
      expect(sendBacklog(armedTracker(), inFrames(order(records), size))).toEqual(changes);
    },
  );
  fc.assert(property, { seed: 15, numRuns: 200 });
});

test("an alarm that proves to have begun earlier is redated, and sounds once", () => {
  const van = armedTracker();
  const occurredAt = toInstant(van.now + 5 * MINUTE_MS);
  const frames = [60, 30, 5].map((minute) => [[minute, { ignition: true }]]);
  expect(sendBacklog(van, frames)).toEqual([
    [5, 401],
    [5, 107],
  ]);
  expect(van.shown().alarmCause).toMatchObject({ code: 107, occurredAt });
  expect(van.state.memory.alarm.causes).toMatchObject([{ code: 107, occurredAt }]);
  expect(van.switches()).toHaveLength(1);
});

test("a break-in is still known for one after many commands out of signal", () => {
  const van = armedTracker();
  van.now += HOUR_MS;
  for (let n = 0; n < 8; n++)
    for (const type of ["zone_off", "zone_on"]) van.command(type, { zoneId: "rack" });
  van.news();
  van.send({ ...door(true), agoMs: HOUR_MS });
  expect(van.news()).toEqual([101]);
});

describe("a move while armed", () => {
  const at = (minute, metres) => [[minute, { fix: north(metres) }]];

  test("alarms although the vehicle is back when its newest record comes", () => {
    const van = armedTracker();
    const frames = [at(60, 0), at(40, 900), at(30, 2000), at(20, 2000), at(10, 900), at(5, 0)];
    expect([sendBacklog(van, frames), van.shown().moved]).toEqual([[[20, 150]], true]);
  });

  test("is not made of stray fixes in backlog", () => {
    const frames = [at(60, 0), at(40, 900), at(30, 900), at(20, 0), at(10, 900), at(5, 0)];
    expect(sendBacklog(armedTracker(), frames)).toEqual([]);
  });

  test.each([
    ["is told after the Disarm, but is over", [-30, -20, -10, -5], [[-10, 150]]],
    ["is none after the Disarm", [5, 10, 20, 30], []],
    ["is none before the arming", [-100, -30, -20, -10], []],
  ])("that comes late %s", (_, minutes, events) => {
    const van = trackedVan(PHONE);
    for (const type of ["arm", "disarm"]) {
      van.now += HOUR_MS;
      van.command(type);
    }
    expect(
      sendBacklog(
        van,
        minutes.map((minute) => at(minute, 3000)),
      ),
    ).toEqual(events);
    expect(van.shown().alarm).toBe(false);
    for (const _ of [1, 2]) sendBacklog(van, [at(60, 3000)]);
    expect(van.state.memory.endedGuard).toBeUndefined();
  });
});

test("a low battery alerts although every record comes a few minutes late", () => {
  const van = trackedVan();
  for (const _ of [1, 2]) sendBacklog(van, [[[55, { batteryV: 11.2 }]]]);
  expect(van.news()).toEqual([301]);
});

test("a value that records have long left out is no longer shown", () => {
  const van = trackedVan();
  van.send({ interiorTempC: 21 });
  const shown = [1, 2].map(() => {
    sendBacklog(van, [[[60, { batteryV: 12.5 }]]]);
    return van.shown().interiorTempC;
  });
  expect([shown, van.shown().batteryV]).toEqual([[21, null], 12.5]);
});

test("a temperature after a long gap is not doubted by the one before it", () => {
  const van = trackedVan();
  van.send({ interiorTempC: 12 });
  sendBacklog(van, [[[60, { interiorTempC: 46 }]]]);
  expect(van.shown().interiorTempC).toBe(46);
});

test("a record that changes nothing leaves the stored reading alone", () => {
  const van = armedTracker();
  van.send(PARKED);
  // The step's input is frozen, so this is still that object.
  expect(Object.isFrozen(van.state.reading)).toBe(true);
});
