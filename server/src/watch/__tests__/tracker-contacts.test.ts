import { DAY_MS, HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { describe, expect, test } from "vitest";
import { armedTracker, door, trackedVan } from "./tracked-van";
import { north } from "./watched-van";

const doorOf = ({ zones }) => zones[0].state;

describe("zones", () => {
  test("a door is only noted while disarmed, and alarms once armed", () => {
    const van = trackedVan();
    for (const isOpen of [true, true, false]) van.send(door(isOpen));
    van.command("arm");
    van.send(door(true));
    van.send(door(true));
    expect(van.news()).toEqual([220, 221, 201, 101]);
    expect(van.shown()).toMatchObject({ alarm: true, alarmCause: { code: 101, zoneId: "door" } });
    expect(doorOf(van.shown())).toBe("triggered");

    van.command("disarm");
    expect(van.shown()).toMatchObject({ armMode: "disarmed", alarm: false, alarmCause: null });
    expect(doorOf(van.shown())).toBe("open");
  });

  test("one that was open at arming alarms only after it has been shut", () => {
    const van = trackedVan();
    van.send(door(true));
    van.command("arm", { force: true });
    for (const isOpen of [true, false, true]) van.send(door(isOpen));
    expect(van.news()).toEqual([220, 201, 221, 101]);
  });

  test("a bypass counts for the time that it lasted", () => {
    const van = armedTracker();
    van.command("zone_off", { zoneId: "rack" });
    expect(van.shown().zones[1].guarded).toBe(false);
    van.command("zone_on", { zoneId: "rack" });
    van.send({ zonesOpen: { rack: true }, agoMs: 15_000 }, { zonesOpen: { rack: false } });
    van.send({ zonesOpen: { rack: true } });
    expect(van.news()).toEqual([241, 240, 230, 231, 106]);
  });

  test("new wiring adds its zones as unknown, and ends the alarm of a contact that is gone", () => {
    const van = trackedVan();
    van.send({ gas: true });
    const zones = [{ id: "hatch", kind: "sunroof", label: "" }];
    van.tracker = { ...van.tracker, zones, hasGasContact: false };
    van.step({ kind: "reconfigured" });
    expect(van.shown()).toMatchObject({ alarm: false, zones: [{ id: "hatch", state: "unknown" }] });
  });
});

describe("a record is judged by the mode at its own time", () => {
  const orders = (items) =>
    items.length === 0
      ? [[]]
      : items.flatMap((item, n) => orders(items.toSpliced(n, 1)).map((rest) => [item, ...rest]));

  test("a door that opened and shut alarms once, in whatever order its frames come", () => {
    const past = [false, true, true, false, false].map((isOpen, second) => ({ isOpen, second }));
    for (const order of orders(past)) {
      const van = armedTracker();
      const startMs = van.now;
      for (const { isOpen, second } of order)
        van.send({ ...door(isOpen), agoMs: van.now + 10_000 - (startMs + 1000 * second) });
      expect(van.news()).toEqual([101, 221]);
      expect([van.shown().alarm, doorOf(van.shown())]).toEqual([true, "closed"]);
    }
  });

  test("a long backlog, newest first, tells of each opening once", () => {
    const van = armedTracker();
    van.now += DAY_MS;
    for (let n = 0; n < 120; n++) van.send({ ...door(n % 6 > 2), agoMs: n * MINUTE_MS });
    expect(van.news().filter((code) => code === 101)).toHaveLength(20);
    expect(van.state.memory.tracker.spans["zone door"].length).toBeLessThan(10);
  });

  test("its event has the time, the place and the zones of that moment", () => {
    const van = armedTracker();
    const { events } = van.send(
      { ...door(false), fix: north(60) },
      { ...door(true), fix: north(30), agoMs: 4000 },
    );
    expect(Date.parse(events[0].events[0].occurredAt)).toBe(van.now - 4000);
    expect(events[0].position.lat).toBe(north(30).lat);
    expect(doorOf(events[0].snapshot)).toBe("triggered");
  });

  test("one from before arming is no alarm", () => {
    const van = armedTracker();
    van.send({ ...door(true), ignition: true, towing: true, agoMs: 15_000 });
    expect(van.news()).toEqual([220, 401]);
    expect([van.shown().alarm, van.switches()]).toEqual([false, []]);
  });

  test("one from before disarming is told, but the alarm is over", () => {
    const van = armedTracker();
    van.command("disarm");
    van.send(door(true));
    van.send({ ...door(true), agoMs: 25_000 });
    expect(van.news()).toEqual([202, 220, 101]);
    expect([van.shown().alarm, van.switches()]).toEqual([false, []]);
  });

  test("an older one fills in only what nothing newer has said", () => {
    const van = trackedVan();
    van.now += HOUR_MS;
    van.send({ batteryV: 13.1, fix: north(50) });
    const { reportedAt, lat } = van.shown();
    van.send({ batteryV: 12, interiorTempC: 8, fix: north(20), agoMs: 30 * MINUTE_MS });
    expect(van.shown()).toMatchObject({ batteryV: 13.1, interiorTempC: 8, reportedAt, lat });
  });

  test("nothing from the last owner's time is kept", () => {
    const van = trackedVan();
    van.handoverMs = van.now + 5000;
    const result = van.send({ ...door(true), fix: north(9), agoMs: 8000 });
    expect(result).toMatchObject({ events: [], measurements: [] });
  });
});

describe("wrong clocks", () => {
  test("a record from the future counts now, and blocks none after it", () => {
    const van = armedTracker();
    van.send({ ...door(true), agoMs: -900 * DAY_MS });
    van.send(door(false));
    expect([van.news(), doorOf(van.shown())]).toEqual([[101, 221], "closed"]);
  });

  test("an unset clock loses no alarm, but its records are old once the clock is right", () => {
    const van = armedTracker();
    const undated = { ...door(true), agoMs: 8000 * DAY_MS };
    van.send(undated);
    expect(van.news()).toEqual([]);
    van.now += 3 * MINUTE_MS;
    van.send(undated);
    expect(van.news()).toEqual([101]);
  });

  test("arming while our own clock ran ahead still guards the present", () => {
    const van = trackedVan();
    van.now += 2 * HOUR_MS;
    van.command("arm");
    van.now -= 2 * HOUR_MS;
    van.send(door(true));
    expect(van.news()).toEqual([201, 101]);
  });
});

describe("other contacts", () => {
  test.each([
    ["ignition", [401], [401, 107]],
    ["towing", [], [121]],
    ["unplugged", [307], [130]],
    ["gsmJammed", [133], [133]],
    ["gpsJammed", [134], [134]],
    ["crash", [710], [710]],
    ["alarmInput", [704], [704]],
  ])("%s raises %j while disarmed, and the alarm %j while armed", (name, calm, alarm) => {
    const outcomes = [trackedVan(), armedTracker()].map((van) => {
      van.send({ [name]: true });
      van.send({ [name]: true });
      return [van.news(), van.shown().alarm, van.switches().length];
    });
    expect(outcomes).toEqual([
      [calm, false, 0],
      [alarm, true, 1],
    ]);
  });

  test("in Stay Home a door alarms, and rocking doesn't", () => {
    const van = armedTracker("stay_home");
    van.send({ towing: true, ...door(true) });
    expect(van.news()).toEqual([101]);
  });

  test("towing and a crash are news again later, though never taken back", () => {
    const van = trackedVan();
    van.send({ towing: true, crash: true });
    van.command("arm");
    van.send({ towing: true });
    van.now += 6 * MINUTE_MS;
    van.send({ towing: true, crash: true });
    expect(van.news()).toEqual([710, 201, 121, 710, 121]);
  });

  test("gas alarms in any mode, until it clears", () => {
    const van = trackedVan();
    van.send({ gas: true });
    expect(van.shown()).toMatchObject({ alarm: true, gasAlarm: true, alarmCause: { code: 601 } });
    van.send({ gas: false });
    expect([van.news(), van.shown().alarm]).toEqual([[601, 611], false]);
  });

  test("a probe's glitch is doubted, its error shows, and an impossible voltage is left out", () => {
    const van = trackedVan();
    const shown = [18, 85, 19, null].map((interiorTempC) => {
      van.send({ interiorTempC, batteryV: 65.535 });
      return van.shown().interiorTempC;
    });
    expect([shown, van.shown().batteryV]).toEqual([[18, 18, 19, null], 12.6]);
  });
});
