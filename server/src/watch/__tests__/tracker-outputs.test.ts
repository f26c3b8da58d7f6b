import { HOUR_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { describe, expect, test } from "vitest";
import { armedTracker, door, trackedVan } from "./tracked-van";

const SIREN_ON = { output: "siren", on: true, holdS: 30 };
const SIREN_OFF = { output: "siren", on: false };
const HEATER_OFF = { output: "heater", on: false };

describe("the siren", () => {
  test("sounds for 30 s, and is switched off by the Disarm that follows", () => {
    const van = armedTracker();
    van.send(door(true));
    expect(van.switches()).toEqual([SIREN_ON]);
    van.command("disarm");
    van.now += HOUR_MS;
    expect(van.switches()).toEqual([SIREN_OFF]);
    van.command("disarm");
    expect(van.switches()).toEqual([]);
  });

  test("still goes off when its start is confirmed only after the Disarm", () => {
    const van = armedTracker();
    van.send(door(true));
    const order = van.state.memory.tracker.orders.siren;
    van.command("disarm");
    van.step({ kind: "switched", order });
    expect(van.switches()).toEqual([SIREN_OFF]);
  });

  test("never sounds long after the alarm", () => {
    const [late, cutOff] = [armedTracker(), armedTracker()];
    cutOff.send(door(true));
    cutOff.now += 3 * MINUTE_MS;
    late.now += 5 * MINUTE_MS;
    late.send({ ...door(true), agoMs: 3 * MINUTE_MS });
    for (const van of [late, cutOff])
      expect([van.shown().alarm, van.switches()]).toEqual([true, []]);
  });

  test("sounds once for gas that began out of signal, when it proves to be still there", () => {
    const van = trackedVan();
    van.now += HOUR_MS;
    const switches = [10 * MINUTE_MS, 0, 0].map((agoMs) => {
      van.send({ gas: true, agoMs });
      return van.switches();
    });
    expect([switches, van.news()]).toEqual([[[], [SIREN_ON], []], [601]]);
  });

  test("belongs to Panic for three minutes, whatever else happens", () => {
    const van = armedTracker();
    van.command("panic_on");
    van.send(door(true));
    van.command("disarm");
    expect([van.shown().panic, van.switches()]).toEqual([true, []]);
    expect(van.wait(van.state.dueMs - van.now)).toEqual([701, 101, 202, 702]);
    expect(van.shown()).toMatchObject({ panic: false, alarm: false });
  });
});

describe("the heater", () => {
  function heatedVan(van = trackedVan()) {
    van.command("heater_start", { minutes: 30 });
    expect(van.news()).toEqual([501]);
    return van;
  }

  test("ends on time, even out of signal", () => {
    const van = heatedVan();
    const endsMs = van.now + 30 * MINUTE_MS;
    expect(Date.parse(van.shown().heaterEndsAt)).toBe(endsMs);
    while (van.state.dueMs) van.wait(van.state.dueMs - van.now);
    expect([van.now, van.shown().heaterOn, van.switches()]).toEqual([endsMs, false, [HEATER_OFF]]);
    expect(van.news()).toEqual([503]);
  });

  test("doesn't put off the watch for silence", () => {
    expect(heatedVan(armedTracker("active_security")).wait(80_000)).toEqual([151]);
  });

  test.each([
    [{ batteryV: 11.7 }, [HEATER_OFF], [523]],
    [{ batteryV: 23.5 }, [HEATER_OFF], [523]],
    [{ gas: true }, [HEATER_OFF, SIREN_ON], [601, 531]],
  ])("is stopped by %j, and shows as on until that is confirmed", (signals, switches, codes) => {
    const van = heatedVan();
    van.send({ batteryV: 11.8 });
    expect(van.switches()).toEqual([]);
    van.send(signals);
    expect(van.shown().heaterOn).toBe(true);
    expect([van.switches(), van.news(), van.shown().heaterOn]).toEqual([switches, codes, false]);
  });

  test("follows the tracker's word on its output, unless that is older than the start", () => {
    const van = heatedVan();
    van.send({ outputsOn: { heater: false }, agoMs: 15_000 });
    expect(van.shown().heaterOn).toBe(true);
    van.send({ outputsOn: { heater: false } });
    expect([van.shown().heaterOn, van.news()]).toEqual([false, [502]]);
  });

  test("is supervised too when someone else switched it on", () => {
    const van = trackedVan();
    van.send({ outputsOn: { heater: true }, batteryV: 11 });
    expect(van.switches()).toEqual([HEATER_OFF]);
  });
});

describe("nothing is left on", () => {
  const HEATER_ON = { output: "heater", on: true, holdS: 1800 };

  test.each([
    ["by SMS", null, 120],
    ["by a start whose reply was lost", HEATER_ON, 30],
  ])("a heater that was switched on %s is stopped in time", (_, change, minutes) => {
    const van = trackedVan();
    const startMs = van.now;
    if (change) van.step({ kind: "switching", change });
    van.send({ outputsOn: { heater: true }, agoMs: 10_000 });
    while (van.state.dueMs) van.wait(van.state.dueMs - van.now);
    expect([van.now - startMs, van.switches()]).toEqual([minutes * MINUTE_MS, [HEATER_OFF]]);
  });

  test("gas stops a heater whose start was never confirmed", () => {
    const van = trackedVan();
    van.step({ kind: "switching", change: HEATER_ON });
    van.send({ gas: true });
    expect([van.switches(), van.switches(), van.news()]).toEqual([
      [HEATER_OFF, SIREN_ON],
      [],
      [601],
    ]);
  });

  test("Disarm stops a siren whose Panic was never confirmed", () => {
    const van = trackedVan();
    van.step({ kind: "switching", change: { ...SIREN_ON, holdS: 180 } });
    van.command("disarm");
    expect(van.switches()).toEqual([SIREN_OFF]);
  });

  test("a siren that outlasts its hold time is switched off", () => {
    const van = armedTracker();
    van.send(door(true));
    van.switches();
    const switches = [10, 20, 30, 40, 50].map(() => {
      van.send({ outputsOn: { siren: true } });
      return van.switches();
    });
    expect(switches).toEqual([[], [], [], [], [SIREN_OFF]]);
  });

  test("the siren is switched off at the end of Panic", () => {
    const van = trackedVan();
    van.command("panic_on");
    van.wait(3 * MINUTE_MS);
    expect(van.switches()).toEqual([SIREN_OFF]);
  });

  test.each([
    ["gets its hold time, and keeps its end", { outputsOn: { heater: false } }, 0, [HEATER_ON], []],
    ["is not lit again in a gas alarm", { gas: true }, 0, [HEATER_OFF, SIREN_ON], [601, 531]],
    ["is stopped if it takes no hold time", {}, MINUTE_MS, [HEATER_OFF], [502]],
  ])("a heater that was on already %s", (_, signals, afterMs, switches, codes) => {
    const van = trackedVan();
    van.command("heater_start", { minutes: 30 });
    van.step({ kind: "was_on_already", change: HEATER_ON });
    const endsAt = codes.length === 0 ? van.shown().heaterEndsAt : null;
    van.now += afterMs;
    van.send(signals);
    expect([van.switches(), van.news()]).toEqual([switches, [501, ...codes]]);
    expect(van.shown().heaterEndsAt).toBe(endsAt);
  });
});

test.each([[{ gas: true }], [door(true)]])(
  "a mode that was queued before %j does not silence it",
  (signals) => {
    const van = armedTracker();
    const command = {
      id: "queued",
      type: "stay_home",
      params: {},
      queued: true,
      sentAt: toInstant(van.now),
    };
    van.send(signals);
    van.step({ kind: "command", command });
    expect(van.switches()).toEqual([SIREN_ON]);
    expect(van.shown()).toMatchObject({ armMode: "stay_home", alarm: true });
  },
);
