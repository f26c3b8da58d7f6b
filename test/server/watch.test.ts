import { HOUR_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { describe, expect, test } from "vitest";
import { fixAt, range, reading } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
const north = (metres) => fixAt(48 + metres / 111_200);
const armed = (armMode = "armed") => world.vehicle({ state: { armMode }, fix: north(0) });

async function reportEvery(ms, { link }, reports) {
  for (const report of reports) {
    world.clock.advance(ms);
    await link.report(report);
  }
}
const moveBy = (vehicle, ...metres) =>
  reportEvery(
    MINUTE_MS,
    vehicle,
    metres.map((each) => ({ fix: north(each) })),
  );

describe("moved while armed", () => {
  test("wild fixes raise nothing and move no pin, but a tow raises one alert", async () => {
    const vehicle = await armed();
    await reportEvery(10_000, vehicle, [{ fix: fixAt(0, 11) }, { fix: fixAt(0, 48) }]);
    expect(await vehicle.state()).toMatchObject({ lat: 48, lon: 11 });
    await reportEvery(10_000, vehicle, [{ fix: fixAt(48, 11) }]);
    await moveBy(vehicle, 600, 900);
    expect(await vehicle.codes()).toEqual([]);

    await moveBy(vehicle, 1200, 1500, 1800, 2100);
    expect(await vehicle.codes()).toEqual([150]);
    expect(await vehicle.state()).toMatchObject({
      alarm: true,
      moved: true,
      alarmCause: { code: 150 },
    });

    await vehicle.link.report({ state: reading() });
    expect(await vehicle.state()).toMatchObject({ alarm: false, moved: false });
  });

  test.each([
    ["active_security", [150]],
    ["armed", []],
    ["stay_home", []],
  ])("200 m in %s raises %j", async (mode, codes) => {
    const vehicle = await armed(mode);
    await moveBy(vehicle, 200, 201, 202);
    expect(await vehicle.codes()).toEqual(codes);
  });

  test("the three fixes must come in a row, and lie beyond their own accuracy", async () => {
    const vehicle = await armed();
    await moveBy(vehicle, 600, 610, 0, 600, 610, 0);
    await reportEvery(
      MINUTE_MS,
      vehicle,
      [550, 551, 552].map((metres) => ({ fix: { ...north(metres), accuracyM: 80 } })),
    );
    expect(await vehicle.codes()).toEqual([]);
  });

  test("armed long after its last fix, it is measured from the next", async () => {
    const vehicle = await world.vehicle({ fix: north(0) });
    await reportEvery(11 * MINUTE_MS, vehicle, [{ state: reading({ armMode: "armed" }) }]);
    await moveBy(vehicle, 5000, 5001, 5002, 5003);
    expect(await vehicle.codes()).toEqual([]);
    await moveBy(vehicle, 5600, 5700, 5800);
    expect(await vehicle.codes()).toEqual([150]);
  });

  test("a vehicle that was disarmed, driven and armed again out of reach has not been moved", async () => {
    const vehicle = await armed();
    const disarmedAt = toInstant(world.clock.now() + MINUTE_MS);
    await reportEvery(8 * MINUTE_MS, vehicle, [
      { state: reading({ armMode: "armed" }), fix: north(4000) },
    ]);
    await vehicle.link.backlog([{ at: disarmedAt, state: reading(), fix: north(0) }]);
    await moveBy(vehicle, 4001, 4002, 4003);
    expect(await vehicle.codes()).toEqual([]);
  });

  /** Reports a minute apart, which waited while the unit was out of reach for half an hour. */
  function outOfReach(reports) {
    const from = world.clock.now();
    world.clock.advance(30 * MINUTE_MS);
    return reports.map((report, n) => ({ ...report, at: toInstant(from + (n + 1) * MINUTE_MS) }));
  }
  const isArmed = { state: reading({ armMode: "armed" }) };
  const nineKm = range(1, 9).map((km) => ({ fix: north(km * 1000) }));

  test("the owner's own drive raises nothing when it arrives late, without a present fix", async () => {
    const vehicle = await armed();
    const backlog = outOfReach([
      { state: reading(), fix: north(0) },
      ...nineKm,
      { ...isArmed, fix: north(9000) },
    ]);
    await vehicle.link.report(isArmed);
    await vehicle.link.backlog(backlog);
    await moveBy(vehicle, 9001, 9002, 9003);
    expect(await vehicle.codes()).toEqual([]);
  });

  test("a vehicle that was armed and towed out of reach raises the alert, and undated backlog can't end it", async () => {
    const vehicle = await world.vehicle({ fix: north(0) });
    const backlog = outOfReach([{ ...isArmed, fix: north(0) }, ...nineKm]);
    await vehicle.link.report({ ...isArmed, fix: north(9000) });
    await vehicle.link.backlog(backlog);
    await moveBy(vehicle, 9001, 9002, 9003);
    await vehicle.link.backlog([{ state: reading(), at: "2007-01-01T00:00:00Z" }]);
    expect(await vehicle.state()).toMatchObject({ moved: true, alarmCause: { code: 150 } });
  });
});

describe("contact lost", () => {
  async function codesAfter(ms, vehicle) {
    world.clock.advance(ms);
    await world.jobsDone();
    return vehicle.codes();
  }

  test("Active Security raises an alarm after 90 silent seconds, once for each silence", async () => {
    const vehicle = await armed("active_security");
    expect(await codesAfter(80_000, vehicle)).toEqual([]);
    expect(await codesAfter(10_000, vehicle)).toEqual([151]);
    expect(await vehicle.state()).toMatchObject({
      alarm: true,
      contactLost: true,
      alarmCause: { code: 151 },
    });
    expect(await codesAfter(HOUR_MS, vehicle)).toEqual([151]);

    await vehicle.link.report();
    expect(await vehicle.state()).toMatchObject({ alarm: false, contactLost: false });
    expect(await codesAfter(90_000, vehicle)).toEqual([151, 151]);
  });

  test("Armed alerts after 10 minutes, and Disarmed never", async () => {
    const [vehicle, disarmed] = [await armed(), await world.vehicle()];
    expect(await codesAfter(9 * MINUTE_MS, vehicle)).toEqual([]);
    expect(await codesAfter(MINUTE_MS, vehicle)).toEqual([151]);
    expect(await vehicle.state()).toMatchObject({ alarm: false, contactLost: true });
    expect(await disarmed.codes()).toEqual([]);
  });

  test("time without a server is no silence, but the silence before it still counts", async () => {
    const vehicle = await armed();
    await codesAfter(6 * MINUTE_MS, vehicle);
    await world.restart(3 * HOUR_MS);
    expect(await codesAfter(0, vehicle)).toEqual([]);
    expect(await codesAfter(3 * MINUTE_MS, vehicle)).toEqual([]);
    expect(await codesAfter(1.5 * MINUTE_MS, vehicle)).toEqual([151]);
  });
});

describe("battery low", () => {
  const hold = (vehicle, batteryV, minutes) =>
    reportEvery(
      MINUTE_MS,
      vehicle,
      range(1, minutes).map(() => ({ state: reading({ batteryV }) })),
    );

  test("a voltage that swings around the warning level warns once, until it has recovered", async () => {
    const vehicle = await world.vehicle();
    for (const volts of [11.85, 11.95, 11.85, 11.95, 11.85, 11.95]) await hold(vehicle, volts, 11);
    expect(await vehicle.codes()).toEqual([301]);
    await hold(vehicle, 12.5, 1);
    await hold(vehicle, 11.5, 11);
    expect(await vehicle.codes()).toEqual([301, 301]);
  });

  test("dips shorter than 10 minutes don't add up", async () => {
    const vehicle = await world.vehicle();
    for (const volts of [11.2, 12, 11.2]) await hold(vehicle, volts, 8);
    expect(await vehicle.codes()).toEqual([]);
  });
});
