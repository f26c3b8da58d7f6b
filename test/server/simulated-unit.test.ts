import { MINUTE_MS } from "@vanwarden/contract";
import { expect, onTestFinished, test } from "vitest";
import { disturb, moveZone, setIgnition } from "../../dev/unit/security";
import { SimulatedUnit } from "../../dev/unit/simulated-unit";
import { setUpWorld } from "../support/world";

const world = setUpWorld();

async function simulate() {
  const vehicle = await world.unheardVehicle();
  const unit = new SimulatedUnit({ serverUrl: world.url, card: vehicle.card, clock: world.clock });
  onTestFinished(() => unit.stop());
  unit.start();
  await unit.settled();
  return {
    ...vehicle,
    unit,
    async run(type, params, status = "done") {
      const { body } = await vehicle.command(type, params);
      await expect.poll(() => vehicle.statusOf(body)).toBe(status);
      return body;
    },
    async after(change) {
      unit.firmware.act(change);
      await unit.settled();
      return vehicle.state();
    },
  };
}

test("all twelve commands take effect, and their events name them", async () => {
  const vehicle = await simulate();
  const bikeRack = (guarded) => ({
    zones: expect.arrayContaining([expect.objectContaining({ id: "bike_rack", guarded })]),
  });
  for (const [type, params, effect] of [
    ["arm", {}, { armMode: "armed" }],
    ["active_security", {}, { armMode: "active_security" }],
    ["stay_home", {}, { armMode: "stay_home" }],
    ["disarm", {}, { armMode: "disarmed" }],
    ["panic_on", {}, { panic: true, alarm: true, alarmCause: { code: 701 } }],
    ["panic_off", {}, { panic: false, alarm: false, alarmCause: null }],
    ["heater_start", { minutes: 20 }, { heaterOn: true }],
    ["heater_stop", {}, { heaterOn: false, heaterEndsAt: null }],
    ["zone_off", { zoneId: "bike_rack" }, bikeRack(false)],
    ["zone_on", { zoneId: "bike_rack" }, bikeRack(true)],
    ["gas_open", {}, { gasValveOpen: true }],
    ["gas_close", {}, { gasValveOpen: false }],
  ]) {
    const command = await vehicle.run(type, params);
    expect(await vehicle.state()).toMatchObject(effect);
    expect((await vehicle.events())[0].commandId).toBe(command.id);
  }
});

test("a zone left open by Arm anyway is guarded once it has shut", async () => {
  const vehicle = await simulate();
  await vehicle.after((board) => moveZone(board, "trunk", true));
  await vehicle.run("arm", { force: true });
  expect((await vehicle.after((board) => moveZone(board, "trunk", false))).alarm).toBe(false);
  expect(await vehicle.after((board) => moveZone(board, "trunk", true))).toMatchObject({
    alarm: true,
    alarmCause: { code: 102, zoneId: "trunk" },
  });
});

test("a shock raises the alarm when armed, but not in Stay Home", async () => {
  const vehicle = await simulate();
  await vehicle.run("stay_home");
  expect((await vehicle.after((board) => disturb(board, "shock"))).alarm).toBe(false);
  await vehicle.run("arm");
  expect((await vehicle.after((board) => disturb(board, "shock"))).alarm).toBe(true);
});

test("the unit refuses to arm with the ignition on", async () => {
  const vehicle = await simulate();
  await vehicle.after((board) => setIgnition(board, true));
  const { id } = await vehicle.run("arm", {}, "failed");
  expect((await vehicle.account.call("readCommand", { id })).error).toBe("ignition_on");
});

test("the heater ends at its start time plus its duration, having drained the battery", async () => {
  const vehicle = await simulate();
  const { sentAt } = await vehicle.run("heater_start", { minutes: 45 });
  expect(
    (Date.parse((await vehicle.state()).heaterEndsAt) - Date.parse(sentAt)) / MINUTE_MS,
  ).toBeCloseTo(45, 0);
  world.clock.advance(46 * MINUTE_MS);
  await expect.poll(() => vehicle.codes()).toEqual([503, 501]);
  expect((await vehicle.state()).batteryV).toBeLessThan(12.7);
});

test("an alarm raised without signal arrives afterwards, and explains the live alarm", async () => {
  const vehicle = await simulate();
  await vehicle.run("arm");
  vehicle.unit.radio.switchOff();
  vehicle.unit.firmware.act((board) => moveZone(board, "side_door", true));
  vehicle.unit.radio.switchOn();
  await vehicle.unit.settled();

  const [event] = await vehicle.events();
  expect(event.code).toBe(101);
  expect(await vehicle.state()).toMatchObject({ alarm: true, alarmCause: { eventId: event.id } });
});
