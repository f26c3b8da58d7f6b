import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, TIMER_CODES, toInstant } from "@vanwarden/contract";
import { afterEach, expect, onTestFinished, test } from "vitest";
import { startLocalServer } from "../../dev/tools/local-server";
import { registerPhone } from "../support/accounts";
import { fixAt, reading, withCodes } from "../support/reports";
import { teltonikaVehicle } from "../support/trackers";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
const { clock } = world;
afterEach(() => world.db.query("DELETE FROM heater_timers"));

const parked = () => world.vehicle({ fix: fixAt(48) });
const goTo = (at, laterMs = 0) => clock.advance(Date.parse(at) + laterMs - clock.now());
const dayAfter = (at, days = 1) => toInstant(Date.parse(at) + days * DAY_MS);

/** It starts daily, first within five minutes. */
const soon = (changes) => ({
  time: toInstant(clock.now() + 5 * MINUTE_MS).slice(11, 16),
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  timeZone: "UTC",
  minutes: 30,
  until: toInstant(clock.now() + 30 * DAY_MS),
  ...changes,
});
const addTimer = ({ id, account }, changes, person = account) =>
  person.call("addHeaterTimer", { id, body: soon(changes) });
const timersOf = ({ id, account }, person = account) => person.call("listHeaterTimers", { id });
const startsOf = ({ id }) =>
  world.db.query("SELECT status, error FROM commands WHERE vehicle_id = $1 AND from_timer", [id]);
const expectSkip = (vehicle, reason) =>
  expect
    .poll(async () => (await vehicle.codes({ category: "heater" }))[0])
    .toBe(TIMER_CODES[reason]);

async function sentStart(vehicle) {
  const timer = await addTimer(vehicle);
  goTo(timer.nextAt);
  return { timer, start: await vehicle.link.next("command") };
}

test("timers are added as typed, changed, switched and deleted, and three are the most", async () => {
  const vehicle = await parked();
  const { id, account } = vehicle;
  const typed = { time: " 7.05", weekdays: [5, 1, 5], timeZone: "europe/berlin " };
  const input = { id, body: soon(typed), idempotencyKey: "once" };
  const timer = await account.call("addHeaterTimer", input);
  expect(timer).toMatchObject({ time: "07:05", weekdays: [1, 5], enabled: true, skipCode: null });
  expect(await account.call("addHeaterTimer", input)).toEqual(timer);

  const change = (body) => account.call("changeHeaterTimer", { id: timer.id, body });
  expect(await change({ enabled: false })).toMatchObject({ nextAt: null });
  expect(await change({ minutes: 45 })).toMatchObject({ minutes: 45, nextAt: null });
  expect(await change({ enabled: true })).toEqual({ ...timer, minutes: 45 });

  const add = (changes) => account.attempt("addHeaterTimer", { id, body: soon(changes) });
  const brief = { until: toInstant(clock.now() + MINUTE_MS) };
  const answers = await Promise.all([add(brief), add(brief), add(brief)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, 409]);
  clock.advance(2 * MINUTE_MS);
  expect((await add()).status).toBe(201);
  await account.call("deleteHeaterTimer", { id: timer.id });
  expect(await timersOf(vehicle)).toHaveLength(2);

  for (const wrong of [
    { time: "24:00" },
    { weekdays: [] },
    { timeZone: "Berlin" },
    { minutes: 125 },
    { until: toInstant(clock.now() - 1) },
    { until: toInstant(clock.now() + 60 * DAY_MS + MINUTE_MS) },
  ])
    expect(Object.keys((await add(wrong)).body.fields)).toEqual(Object.keys(wrong));
  await expect(addTimer(await world.vehicle({ fittings: { heaterType: "none" } }))).rejects.toThrow(
    "not_fitted",
  );
});

test("two servers start the heater once, also when the clock is set back", async () => {
  const second = await startLocalServer({ databaseUrl: world.databaseUrl, clock });
  onTestFinished(second.stop);
  const vehicle = await parked();
  const { link, account } = vehicle;
  const { timer, start } = await sentStart(vehicle);
  expect(start).toMatchObject({ command: "heater_start", params: { minutes: 30 } });
  await link.report({ events: [{ code: 501, commandId: start.id }], state: reading() });
  link.send({ type: "result", id: start.id, ok: true });
  await expect.poll(() => vehicle.statusOf(start)).toBe("done");
  expect(await vehicle.events()).toMatchObject([
    { code: 501, source: "timer", by: { id: account.user.id } },
  ]);

  goTo(timer.nextAt, -3 * MINUTE_MS);
  const again = await account.call("changeHeaterTimer", { id: timer.id, body: { enabled: true } });
  expect(again.nextAt).toBe(dayAfter(timer.nextAt));
  expect(await startsOf(vehicle)).toHaveLength(1);
});

test("a start is made up for within five minutes of a restart, and no later", async () => {
  const [early, late] = [await parked(), await parked()];
  const missed = await addTimer(early);
  clock.advance(2 * MINUTE_MS);
  const { nextAt } = await addTimer(late);
  await late.link.report({ state: reading() });
  await world.restart(Date.parse(nextAt) + 4.5 * MINUTE_MS - clock.now());

  const start = await (await world.link(late.card)).next("command");
  expect(Date.parse(start.expiresAt)).toBe(Date.parse(nextAt) + 5 * MINUTE_MS);
  await expectSkip(early, "missed");
  expect(await startsOf(early)).toEqual([]);
  expect(await timersOf(early)).toMatchObject([{ nextAt: dayAfter(missed.nextAt) }]);
});

test("a clock that leaps past a timer's end and back costs one start", async () => {
  const vehicle = await parked();
  const { nextAt } = await addTimer(vehicle);
  clock.advance(40 * DAY_MS);
  await expectSkip(vehicle, "missed");
  clock.advance(-40 * DAY_MS);
  await expect.poll(() => timersOf(vehicle)).toMatchObject([{ nextAt: dayAfter(nextAt) }]);
});

test("a skip sounds for whoever set the timer, and a move stops it until it is switched on there", async () => {
  const vehicle = await parked();
  const { id, link, account } = vehicle;
  const guest = await world.person(vehicle, "guest", {
    until: clock.now() + 5 * DAY_MS,
  });
  for (const [token, person] of Object.entries({ owner: account, guest }))
    await registerPhone(person, token);
  await guest.call("saveSettings", { id, body: { notify: { heater: "off" } } });
  const timer = await addTimer(vehicle, {}, guest);

  clock.advance(MINUTE_MS);
  await link.report({ fix: fixAt(48.005) });
  expect(await timersOf(vehicle)).toMatchObject([{ skipCode: TIMER_CODES.moved }]);
  goTo(timer.nextAt);
  await expect.poll(() => world.pushesOf(vehicle)).toHaveLength(2);
  const message = "Heater timer skipped: the vehicle has moved";
  expect(
    Object.fromEntries(world.pushesOf(vehicle).map((push) => [push.token, push])),
  ).toMatchObject({
    guest: { message, silent: false },
    owner: { message, silent: true },
  });

  await guest.call("changeHeaterTimer", { id: timer.id, body: { enabled: true } });
  goTo(dayAfter(timer.nextAt), -MINUTE_MS);
  await link.report({ state: reading() });
  clock.advance(MINUTE_MS);
  await expect.poll(() => startsOf(vehicle)).toHaveLength(1);
});

test("a start that is refused, unanswered or never reaches the unit is told, and not tried again", async () => {
  const [refusing, mute, cutOff] = [await parked(), await parked(), await parked()];
  await cutOff.link.drop();
  const { time, nextAt } = await addTimer(cutOff);
  for (const vehicle of [refusing, mute]) await addTimer(vehicle, { time });
  goTo(nextAt);
  const { id } = await refusing.link.next("command");
  refusing.link.send({ type: "result", id, ok: false, error: "no_fuel" });
  await expectSkip(refusing, "refused");

  await expectSkip(cutOff, "offline");
  expect(await startsOf(cutOff)).toEqual([]);

  await mute.link.next("command");
  const link = await world.link(mute.card);
  await link.report({ state: reading() });
  clock.advance(61 * SECOND_MS);
  await expectSkip(mute, "unconfirmed");
  await mute.command("arm");
  expect(await link.next("command")).toMatchObject({ command: "arm" });
});

test("after a gas alarm, no timer lights the heater until a person has closed it", async () => {
  const vehicle = await parked();
  const { link, account } = vehicle;
  await link.report(withCodes(603, 611));
  goTo((await addTimer(vehicle)).nextAt);
  await expectSkip(vehicle, "gas_alarm");
  await account.call("closeAlarm", (await account.call("listVehicles"))[0].openAlarm);
  expect(await timersOf(vehicle)).toMatchObject([{ skipCode: null }]);
});

test("a person's command displaces a timer's, unless it is refused itself", async () => {
  const vehicle = await parked();
  const { start } = await sentStart(vehicle);
  expect((await vehicle.command("zone_on", { zoneId: "none" })).status).toBe(422);
  expect(await vehicle.statusOf(start)).toBe("pending");

  expect((await vehicle.command("disarm")).status).toBe(201);
  expect(await vehicle.link.next("command")).toMatchObject({ command: "disarm" });
  expect(await startsOf(vehicle)).toEqual([{ status: "timeout", error: "abandoned" }]);
  clock.advance(61 * SECOND_MS);
  await expectSkip(vehicle, "displaced");
});

test("a tracker's heater is switched by a timer", async () => {
  const vehicle = await teltonikaVehicle(world, { wiring: { outputs: { heater: 2 } } });
  await vehicle.link.report({ io: { 66: 12_600 } });
  goTo((await addTimer(vehicle)).nextAt);
  await expect.poll(() => vehicle.link.commands).toEqual(["setdigout ?1? ? 1800 ?"]);
  vehicle.link.reply("DOUT2:1 Timeout:1800s");
  await expect.poll(vehicle.events).toMatchObject([{ code: 501, source: "timer" }]);
});

test("Panic overtakes a tracker's unanswered start, whose late reply still counts", async () => {
  const vehicle = await teltonikaVehicle(world, { wiring: { outputs: { siren: 1, heater: 2 } } });
  const { link, command, statusOf, state } = vehicle;
  await link.report({ io: { 66: 12_600 } });
  goTo((await addTimer(vehicle)).nextAt);
  await expect.poll(() => link.commands).toHaveLength(1);

  const panic = (await command("panic_on")).body;
  await expect.poll(() => link.commands[1], { timeout: 8000 }).toBe("setdigout 1?? 180 ? ?");
  link.reply("DOUT2:1 Timeout:1800s");
  link.reply("DOUT1:1 Timeout:180s");
  await expect.poll(state).toMatchObject({ heaterOn: true, panic: true });
  expect([await statusOf(panic), link.commands.length]).toEqual(["done", 2]);
});

test("a guest sees every timer and changes only their own, and each person's end with their access", async () => {
  const vehicle = await parked();
  const until = toInstant(clock.now() + HOUR_MS);
  const guest = await world.person(vehicle, "guest", { until: Date.parse(until) });
  const manager = await world.person(vehicle, "manager");
  const owners = await addTimer(vehicle);
  const guests = await addTimer(vehicle, {}, guest);
  await addTimer(vehicle, {}, manager);
  expect(guests.until).toBe(until);
  expect(await timersOf(vehicle, guest)).toHaveLength(3);

  const switchOff = async (person, { id }) =>
    (await person.attempt("changeHeaterTimer", { id, body: { enabled: false } })).status;
  expect(await switchOff(guest, owners)).toBe(403);
  expect((await guest.attempt("deleteHeaterTimer", { id: owners.id })).status).toBe(403);
  expect([await switchOff(guest, guests), await switchOff(manager, guests)]).toEqual([200, 200]);

  await vehicle.account.call("endGrant", { id: manager.grant.id });
  expect(await timersOf(vehicle)).toHaveLength(2);
  goTo(until);
  await expect.poll(() => timersOf(vehicle)).toMatchObject([{ id: owners.id }]);
});
