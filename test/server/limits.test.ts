import { DAY_MS, DEFAULT_LIMITS, HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { doorAlarm, fixAt, reading } from "../support/reports";
import { osmandVehicle, teltonikaVehicle } from "../support/trackers";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
const { instantIn } = world.clock;
const save = ({ id, account }, body) => account.attempt("saveLimits", { id, body });
const start = ({ id, account }, kind, until = instantIn(2 * HOUR_MS)) =>
  account.attempt("startTemporaryMode", { id, body: { kind, until } });
const end = ({ id, account }) => account.attempt("endTemporaryMode", { id });
const guestOf = async (vehicle, until) => ({
  id: vehicle.id,
  account: await world.person(vehicle, "guest", { until: Date.parse(until) }),
});

async function everyMinute(count, report) {
  for (let n = 1; n <= count; n++) {
    world.clock.advance(MINUTE_MS);
    await report(n);
  }
}

test("limits are saved in parts, and what can't work is refused with its cause", async () => {
  const vehicle = await world.vehicle();
  await save(vehicle, { interiorAboveC: 30, countries: ["de ", "AT"] });
  for (const [body, cause] of [
    [{ interiorBelowC: 30 }, "interiorBelowC"],
    [{ batteryBelowV: 16 }, "batteryBelowV"],
    [{ silentForMin: 1 }, "silentForMin"],
    [{ countries: ["Germany"] }, "countries"],
    [{ interiorAbove: 20 }, "interiorAbove"],
  ])
    expect(await save(vehicle, body)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(cause) },
    });
  expect(await vehicle.account.call("readLimits", { id: vehicle.id })).toEqual({
    ...DEFAULT_LIMITS,
    interiorAboveC: 30,
    countries: ["DE", "AT"],
  });
  expect((await save(vehicle, { interiorAboveC: null, countries: [] })).body).toEqual(
    DEFAULT_LIMITS,
  );
  expect((await save(await osmandVehicle(world), { interiorAboveC: 30 })).body.code).toBe(
    "not_fitted",
  );
});

test("a limit that was set sounds in the person's units, and the default sent back with it stays silent", async () => {
  const vehicle = await world.withPhone(world.vehicle());
  await vehicle.account.call("changeProfile", { body: { temperatureIn: "fahrenheit" } });
  await save(vehicle, { ...DEFAULT_LIMITS, interiorAboveC: 29.44 });
  await everyMinute(12, (n) =>
    vehicle.link.report({
      state: reading({ interiorTempC: 46, batteryV: 11.5 }),
      events: n === 5 ? [{ code: 361 }] : [],
    }),
  );
  expect(await vehicle.pushes()).toMatchObject([
    { message: expect.stringMatching(/^Too warm inside · 115 °F, limit 85 °F/), silent: false },
    { message: "Battery low · 11.5 V, limit 11.9 V", silent: true },
  ]);
  expect((await vehicle.state()).exceeded).toEqual(["interiorAboveC", "batteryBelowV"]);
});

test("a Teltonika's probe alerts for frost, and a phone for its speed and its country", async () => {
  const tracker = await teltonikaVehicle(world, { wiring: { temperatures: { interior: 72 } } });
  const phone = await world.withPhone(osmandVehicle(world));
  await save(tracker, { interiorBelowC: 4 });
  await save(phone, { speedAboveKmh: 100, countries: ["AT"] });
  await everyMinute(3, async (n) => {
    await tracker.link.report({ io: { 72: 15 } });
    await phone.report({ lat: 48 + n * 0.02, lon: 11, speed: 72, timestamp: instantIn(0) });
  });
  expect(await tracker.events()).toMatchObject([{ code: 360, detail: { value: 1.5, limit: 4 } }]);
  expect(await phone.pushes()).toMatchObject([
    { message: "High speed · 133 km/h, limit 100 km/h", silent: false },
    { message: "Left the allowed countries · Germany", silent: false },
  ]);
});

test("a disarmed vehicle's silence alerts, but not for the time without a server", async () => {
  const vehicle = await world.withPhone(world.vehicle());
  await save(vehicle, { silentForMin: 120 });
  await world.jobsDone();
  await world.restart(5 * HOUR_MS);
  await world.after(HOUR_MS);
  expect(await vehicle.pushes()).toEqual([]);
  await world.after(HOUR_MS + MINUTE_MS);
  expect(await vehicle.pushes()).toMatchObject([
    { message: "Silent for too long · 7 h, limit 2 h", silent: false },
  ]);
});

test("a shock on a ferry neither pushes nor opens an alarm, but a door does both", async () => {
  const vehicle = await world.vehicle({ state: { armMode: "armed" }, fix: fixAt(54.5) });
  const openAlarm = async () => (await vehicle.account.call("listVehicles", {}))[0].openAlarm;
  await start(vehicle, "ferry");
  const { pushes } = await world.withPhone(vehicle);
  await everyMinute(4, (n) =>
    vehicle.link.report({
      state: reading({ armMode: "armed", alarm: true }),
      fix: fixAt(54.5 + n * 0.005, 11, 33),
      events: [{ code: 120 }],
    }),
  );
  await world.after(HOUR_MS);
  expect([await pushes(), await openAlarm(), (await vehicle.state()).alarm]).toEqual([
    [],
    null,
    false,
  ]);

  await vehicle.link.report(doorAlarm());
  expect(await pushes()).toMatchObject([{ silent: false }]);
  expect(await openAlarm()).toMatchObject({ code: 101 });
});

test("Workshop is recorded by name, fails a queued heater start, and ends once across a restart", async () => {
  const vehicle = await world.vehicle();
  await vehicle.link.drop();
  world.clock.advance(HOUR_MS);
  const { id } = (await vehicle.command("heater_start", { minutes: 30 })).body;
  for (const until of [instantIn(-1000), instantIn(31 * DAY_MS)])
    expect((await start(vehicle, "workshop", until)).status).toBe(400);
  expect((await start(vehicle, "ferry", instantIn(5 * DAY_MS))).status).toBe(400);

  const until = instantIn(5 * DAY_MS);
  for (const _ of ["sent", "repeated"])
    expect((await start(vehicle, "workshop", until)).body).toEqual({ kind: "workshop", until });
  expect(await vehicle.account.call("readCommand", { id })).toMatchObject({
    status: "failed",
    error: "in_workshop",
  });
  expect((await vehicle.command("heater_start", { minutes: 30 })).body.code).toBe("in_workshop");

  await world.restart(6 * DAY_MS);
  await world.jobsDone();
  expect((await end(vehicle)).status).toBe(204);
  expect(await vehicle.events()).toMatchObject([
    { code: 345, occurredAt: until, by: null },
    { code: 344, detail: { until }, by: { displayName: "Test account" } },
  ]);
});

test("a guest may use Ferry, but neither start, replace nor end Workshop, nor set limits", async () => {
  const vehicle = await world.vehicle();
  const guest = await guestOf(vehicle, instantIn(DAY_MS));
  const statuses = async (...calls) => (await Promise.all(calls)).map(({ status }) => status);
  expect(await statuses(await start(guest, "ferry"), end(guest))).toEqual([200, 204]);
  expect(await statuses(start(guest, "workshop"), save(guest, { countries: null }))).toEqual([
    403, 403,
  ]);
  await start(vehicle, "workshop");
  expect(await statuses(start(guest, "ferry"), end(guest))).toEqual([403, 403]);
});

test("a guest's Ferry ends with their access, and the owner's doesn't", async () => {
  const vehicle = await world.vehicle();
  const until = instantIn(HOUR_MS);
  const revoke = ({ account: { grant } }) => vehicle.account.call("endGrant", { id: grant.id });
  const guest = await guestOf(vehicle, until);
  expect((await start(guest, "ferry")).body.until).toBe(until);
  await revoke(guest);
  expect((await vehicle.state()).temporaryMode).toBeUndefined();

  const next = await guestOf(vehicle, until);
  await start(vehicle, "ferry");
  await revoke(next);
  expect(await vehicle.codes()).toEqual([346, 347, 346]);
});
