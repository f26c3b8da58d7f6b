import { HOUR_MS, MINUTE_MS, NATIVE_CAPABILITIES, toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { registerPhone } from "../support/accounts";
import { openTeltonikaLink, osmandVehicle, teltonikaVehicle } from "../support/trackers";
import { setUpWorld } from "../support/world";

const world = setUpWorld();

const [DOOR, GAS, RACK, SUPPLY_MV, IGNITION] = [2, 3, 381, 66, 239];
const WIRING = {
  zones: [
    { io: DOOR, kind: "side_door", openWhen: 1 },
    { io: RACK, kind: "additional", label: "Bike rack", openWhen: 1 },
  ],
  gasAlarm: { io: GAS, when: 1 },
  outputs: { siren: 1, heater: 2 },
};
const PARKED = { [DOOR]: 0, [RACK]: 0, [GAS]: 0, [IGNITION]: 0, [SUPPLY_MV]: 12_300 };

const SIREN_ON = ["setdigout 1?? 30 ? ?", "DOUT1:1 Timeout:30s"];
const SIREN_OFF = ["setdigout 0??", "DOUT1:0 Timeout:INFINITY"];
const HEATER_ON = ["setdigout ?1? ? 1800 ?", "DOUT2:1 Timeout:1800s"];
const HEATER_OFF = ["setdigout ?0?", "DOUT2:0 Timeout:INFINITY"];

async function parkedVehicle() {
  const vehicle = await teltonikaVehicle(world, { wiring: WIRING });
  await vehicle.link.report({ io: PARKED });
  return vehicle;
}

async function expectSwitch(link, [command, reply]) {
  await expect.poll(() => link.commands).toEqual([command]);
  link.commands.shift();
  if (reply) link.reply(reply);
}

function loseSignal({ link }) {
  link.socket.destroy();
  world.clock.advance(11 * MINUTE_MS);
}

test("a door gives a push and the siren, which a Disarm out of signal ends as soon as it can", async () => {
  const vehicle = await parkedVehicle();
  const { link, account, command, state } = vehicle;
  await registerPhone(account, "guarded");
  const arm = (await command("arm")).body;
  expect(arm).toMatchObject({ status: "done", queued: false });
  expect(await account.call("readCommand", { id: arm.id })).toEqual(arm);
  expect(await vehicle.events()).toMatchObject([
    { code: 201, commandId: arm.id, address: expect.stringContaining("Germany") },
  ]);

  await link.report({ io: { [DOOR]: 1 } });
  expect(await state()).toMatchObject({ alarm: true, alarmCause: { code: 101 } });
  await expectSwitch(link, SIREN_ON);
  await expect.poll(() => world.pushesOf(vehicle)).toHaveLength(1);

  loseSignal(vehicle);
  expect((await command("disarm")).body).toMatchObject({ status: "done", queued: false });
  expect(await state()).toMatchObject({ armMode: "disarmed", alarm: false });
  await world.restart();
  await expectSwitch(await openTeltonikaLink(world, vehicle.imei), SIREN_OFF);
});

test("arming out of signal waits for a live record, and takes only the zones that were accepted", async () => {
  const vehicle = await parkedVehicle();
  const { command, statusOf, state } = vehicle;
  await vehicle.link.report({ io: { [RACK]: 1 } });
  expect((await command("arm")).body.code).toBe("zones_open");
  const anyway = { force: true, acceptedZoneIds: [(await state()).zones[1].id] };

  for (const [door, outcome] of [
    [1, "failed"],
    [0, "done"],
  ]) {
    await vehicle.link.report({ io: { [DOOR]: 0 } });
    loseSignal(vehicle);
    const arm = (await command("arm", anyway)).body;
    expect(arm).toMatchObject({ status: "pending", queued: true });
    vehicle.link = await openTeltonikaLink(world, vehicle.imei);
    await vehicle.link.report({ atMs: world.clock.now() - 5 * MINUTE_MS });
    await vehicle.link.report({ io: { [DOOR]: door } });
    await expect.poll(() => statusOf(arm)).toBe(outcome);
  }
  expect(await state()).toMatchObject({ armMode: "armed", alarm: false });
});

test("Disarm cancels an arming that waits, and leaves another command waiting", async () => {
  const vehicle = await parkedVehicle();
  loseSignal(vehicle);
  const outcomes = [];
  for (const type of ["arm", "heater_stop"]) {
    const waiting = (await vehicle.command(type)).body;
    outcomes.push((await vehicle.command("disarm")).body.status, await vehicle.statusOf(waiting));
  }
  expect(outcomes).toEqual(["done", "failed", "done", "pending"]);
});

test("the heater is done only when confirmed, and stops for a raised cutoff and for gas", async () => {
  const { id, link, account, command, statusOf, state, codes } = await parkedVehicle();
  const save = (heaterCutoffV) => account.call("saveSettings", { id, body: { heaterCutoffV } });
  async function start(reply, outcome) {
    const started = (await command("heater_start", { minutes: 30 })).body;
    await expectSwitch(link, [HEATER_ON[0]]);
    expect([await statusOf(started), (await state()).heaterOn]).toEqual(["pending", false]);
    link.reply(reply);
    await expect.poll(() => statusOf(started)).toBe(outcome);
    expect((await state()).heaterOn).toBe(outcome === "done");
  }

  await start("DOUT2:IGNORED", "failed");
  await start(HEATER_ON[1], "done");
  expect(await save(12.4)).toMatchObject({ status: "synced", confirmed: { heaterCutoffV: 12.4 } });
  await expectSwitch(link, HEATER_OFF);
  await expect.poll(codes).toEqual([523, 501]);

  await save(11.8);
  await start(HEATER_ON[1], "done");
  await link.report({ io: { [GAS]: 1 } });
  await expectSwitch(link, [HEATER_OFF[0], "DOUT2:IGNORED"]);
  await expectSwitch(link, SIREN_ON);
  await expect.poll(() => link.commands, { timeout: 5000 }).toHaveLength(1);
  await expectSwitch(link, HEATER_OFF);
  await expect.poll(codes).toEqual([531, 601, 501, 523, 501]);
});

test("a start whose reply was lost is not sent again into a gas alarm", async () => {
  const { link, imei, account, command } = await parkedVehicle();
  const { id } = (await command("heater_start", { minutes: 30 })).body;
  await expectSwitch(link, [HEATER_ON[0]]);
  await link.report({ io: { [GAS]: 1, 180: 1 } });

  const next = await openTeltonikaLink(world, imei);
  await expectSwitch(next, HEATER_OFF);
  await expectSwitch(next, SIREN_ON);
  await expect
    .poll(() => account.call("readCommand", { id }))
    .toMatchObject({ status: "failed", error: "gas_alarm" });
});

test("a heater that was on already is switched off and on, to give it its hold time", async () => {
  const { link, command, statusOf, state, codes } = await parkedVehicle();
  const started = (await command("heater_start", { minutes: 30 })).body;
  for (const _ of [1, 2]) await expectSwitch(link, [HEATER_ON[0], "DOUT2:Already set to 1"]);
  const { heaterEndsAt } = await state();
  await expectSwitch(link, HEATER_OFF);
  await link.report({ io: { 180: 0 } });
  await expectSwitch(link, HEATER_ON);
  await link.report({ io: { 180: 1 } });
  expect([await statusOf(started), await codes()]).toEqual(["done", [501]]);
  expect(await state()).toMatchObject({ heaterOn: true, heaterEndsAt });
});

test("older backlog moves an alarm to the time and place at which it began", async () => {
  const { link, account, command, events } = await parkedVehicle();
  await command("arm");
  const atMs = world.clock.now() + MINUTE_MS;
  world.clock.advance(9 * MINUTE_MS);
  await link.report({ io: { [DOOR]: 1 } });
  const [{ id }] = await events();
  await link.report({ atMs, lat: 48.0003, io: { [DOOR]: 1 } });

  const occurredAt = toInstant(atMs);
  expect(await events()).toMatchObject([
    { id, code: 101, occurredAt, lat: 48.0003 },
    { code: 201 },
  ]);
  expect(await account.call("listVehicles")).toMatchObject([
    { openAlarm: { eventId: id, openedAt: occurredAt }, state: { alarmCause: { occurredAt } } },
  ]);
});

test("a frame resent after a restart tells nothing twice", async () => {
  const { link, imei, command, codes } = await parkedVehicle();
  await command("arm");
  world.clock.advance(MINUTE_MS);
  const atMs = world.clock.now();
  const frame = [0, 1, 0, 1].map((level, n) => ({ atMs: atMs - 1000 * n, io: { [DOOR]: level } }));
  await link.report(...frame);
  await world.restart();
  expect(await (await openTeltonikaLink(world, imei)).report(...frame)).toBe(4);
  expect(await codes()).toEqual([221, 101, 221, 101, 201]);
});

test("an OsmAnd tracker arms after hours of silence, and alarms only when it moves", async () => {
  const { report, command, codes } = await osmandVehicle(world);
  const reportAt = (lat) => report({ lat, lon: 11, timestamp: world.clock.now() });
  await reportAt(48);
  world.clock.advance(3 * HOUR_MS);
  expect((await command("active_security")).body).toMatchObject({ status: "done", queued: false });
  world.clock.advance(HOUR_MS);
  await world.jobsDone();
  expect(await codes()).toEqual([210]);

  for (const lat of [48.01, 48.0101, 48.0102]) await reportAt(lat);
  expect(await codes()).toEqual([150, 210]);
});

test("a vehicle says what it can do, and refuses the rest", async () => {
  const vehicles = [await world.vehicle(), await parkedVehicle(), await osmandVehicle(world)];
  const [, wired, phone] = vehicles;
  const listed = await Promise.all(vehicles.map(({ account }) => account.call("listVehicles")));
  expect(listed.flat()).toMatchObject([
    { capabilities: NATIVE_CAPABILITIES },
    { hasGasSensor: true, capabilities: { guardedBy: "server", hasSiren: true, hasZones: true } },
    { heaterType: "none", capabilities: { staysConnected: false, measures: [], settings: [] } },
  ]);
  expect((await phone.account.call("readSettings", { id: phone.id })).status).toBe("synced");

  const refused = [
    wired.command("gas_close"),
    phone.command("panic_on"),
    phone.command("heater_stop"),
  ];
  for (const { body } of await Promise.all(refused)) expect(body.code).toBe("not_fitted");
});
