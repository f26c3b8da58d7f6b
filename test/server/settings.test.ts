import {
  DEFAULT_SETTINGS,
  HOUR_MS,
  SECOND_MS,
  settingsInForce,
  settingsSchema,
} from "@vanwarden/contract";
import { expect, test } from "vitest";
import { resendAllSettings } from "../../server/src/settings/resend-all";
import { setUpWorld } from "../support/world";

const world = setUpWorld();

async function configured(options) {
  const vehicle = await world.vehicle(options);
  const { account, id, link } = vehicle;
  async function answer({ version }, ok) {
    link.send({ type: "settings_result", version, ok });
    await link.report();
    return (await account.call("readSettings", { id })).status;
  }
  const first = await link.next("settings");
  await answer(first, true);
  return {
    ...vehicle,
    first,
    answer,
    read: () => account.call("readSettings", { id }),
    change: (body) => account.call("saveSettings", { id, body }),
    save: (changes) =>
      account.attempt("saveSettings", { id, body: { ...DEFAULT_SETTINGS, ...changes } }),
  };
}

test("a new vehicle's unit is sent the defaults", async () => {
  const { first, account, id } = await configured();
  expect(first).toMatchObject({
    shockSens: 5,
    tiltSens: 5,
    heaterDefaultMin: 30,
    heaterTargetC: 20,
    heaterCutoffV: 11.8,
  });
  expect(settingsSchema.parse(await account.call("readSettings", { id })).status).toBe("synced");
});

test("settings stay pending until the unit confirms that very version", async () => {
  const { save, link, answer, account } = await configured();
  const phone = await world.phone(account);
  expect((await save({ shockSens: 8 })).body.status).toBe("pending");
  const older = await link.next("settings");
  await save({ shockSens: 9 });
  const newer = await link.next("settings");

  expect(await answer(older, true)).toBe("pending");
  expect(await answer(newer, true)).toBe("synced");
  await expect
    .poll(() => phone.all("settings:update").at(-1))
    .toMatchObject({ shockSens: 9, status: "synced" });
});

test("saving again after a refusal asks the unit again, also across a reconnect", async () => {
  const { save, link, answer, card } = await configured();
  await save({ tiltSens: 1 });
  expect(await answer(await link.next("settings"), false)).toBe("failed");
  await link.drop();
  const { body } = await save({ tiltSens: 1 });
  expect(await (await world.link(card)).next("settings")).toMatchObject({
    version: body.version,
    tiltSens: 1,
  });
});

test("a change of notifications alone does not wait for the unit", async () => {
  const { save, first } = await configured();
  expect(
    (await save({ notify: { ...DEFAULT_SETTINGS.notify, engine: "push" } })).body,
  ).toMatchObject({ status: "synced", version: first.version });
});

test("refused values are kept apart from the confirmed ones, which come back at once", async () => {
  const { change, link, answer, read } = await configured();
  await change({ heaterTargetC: 24 });
  await answer(await link.next("settings"), true);
  await change({ heaterTargetC: 30, heaterCutoffV: 12.5 });
  await answer(await link.next("settings"), false);

  const refused = await read();
  expect(refused).toMatchObject({ status: "failed", heaterTargetC: 30, heaterCutoffV: 12.5 });
  expect(settingsInForce(refused)).toMatchObject({ heaterTargetC: 24, heaterCutoffV: 11.8 });
  expect(await change(refused.confirmed)).toMatchObject({ status: "synced", heaterTargetC: 24 });
});

test("a unit that takes one version and refuses the next holds the first", async () => {
  const { change, link, answer, read } = await configured();
  await change({ shockSens: 8 });
  const older = await link.next("settings");
  await change({ shockSens: 9 });
  await answer(older, true);
  await answer(await link.next("settings"), false);
  expect(await read()).toMatchObject({ shockSens: 9, confirmed: { shockSens: 8 } });
});

test("after a lost answer, going back to the confirmed values asks the unit", async () => {
  const { change, link, answer } = await configured();
  await change({ shockSens: 8 });
  await link.next("settings");
  await change({ shockSens: 9 });
  await answer(await link.next("settings"), false);
  expect((await change({ shockSens: 5 })).status).toBe("pending");
  expect(await link.next("settings")).toMatchObject({ shockSens: 5 });
});

test("until a unit has confirmed any, the values on their way count, and refused ones never", async () => {
  const { account, id, link } = await world.vehicle();
  const inForce = async () => settingsInForce(await account.call("readSettings", { id }));
  expect(await inForce()).toMatchObject({ heaterCutoffV: 11.8 });
  link.send({ ...(await link.next("settings")), type: "settings_result", ok: false });
  await link.report();
  expect(await inForce()).toBeNull();
});

test("an unanswered frame comes again on the same connection, until it is answered", async () => {
  const { change, link, answer } = await configured();
  await change({ tiltSens: 2 });
  const missed = await link.next("settings");
  for (const seconds of [15, 30]) {
    world.clock.advance(seconds * SECOND_MS);
    expect(await link.next("settings")).toEqual(missed);
  }
  expect(await answer(missed, true)).toBe("synced");
  world.clock.advance(HOUR_MS);
  await world.jobsDone();
  await world.jobsDone();
  expect(link.received("settings")).toEqual([]);
});

test("a frame sent while the clock was two hours ahead comes again too", async () => {
  const { change, link, answer, read } = await configured();
  world.clock.advance(2 * HOUR_MS);
  const saved = await change({ tiltSens: 2 });
  await link.next("settings");
  world.clock.advance(-2 * HOUR_MS);
  expect(await answer(await link.next("settings"), true)).toBe("synced");
  expect((await read()).updatedAt > saved.updatedAt).toBe(true);
});

test("trying again sends at once and restarts the wait, which a notification change does not", async () => {
  const { change, link } = await configured();
  const { version, requestedAt } = await change({ tiltSens: 2 });
  await link.next("settings");
  world.clock.advance(SECOND_MS);
  expect(await change({ notify: { engine: "push" } })).toMatchObject({ version, requestedAt });
  expect((await change({ tiltSens: 2 })).requestedAt > requestedAt).toBe(true);
  await expect.poll(() => link.received("settings")).toMatchObject([{ version }]);
});

test("two phones that save different settings at once keep each other's", async () => {
  const { change, read, account, id } = await configured();
  await Promise.all([
    change({ shockSens: 1, notify: { engine: "push" } }),
    change({ tiltSens: 9, notify: { heater: "off" } }),
  ]);
  expect(await read()).toMatchObject({
    ...DEFAULT_SETTINGS,
    shockSens: 1,
    tiltSens: 9,
    notify: { ...DEFAULT_SETTINGS.notify, engine: "push", heater: "off" },
  });
  expect((await account.attempt("saveSettings", { id, body: { shock: 1 } })).status).toBe(400);
});

test("after a restore every unit is asked again, for nothing that it has refused", async () => {
  const [synced, refusing] = [await configured(), await configured()];
  await refusing.change({ shockSens: 9 });
  await refusing.answer(await refusing.link.next("settings"), false);

  await world.db.transaction((tx) => resendAllSettings(tx, world.clock.now()));
  for (const { link, answer, first } of [synced, refusing]) {
    const resent = await link.next("settings");
    expect(resent.shockSens).toBe(5);
    expect(await answer({ version: first.version + 1 }, true)).toBe("pending");
    expect(await answer(resent, true)).toBe("synced");
  }
});

test("the confirmed cutoff decides whether the heater starts, and a refused one does not", async () => {
  const { save, command, link, answer } = await configured({ state: { batteryV: 12.1 } });
  expect((await save({ heaterCutoffV: 12.299999 })).body.heaterCutoffV).toBe(12.3);
  await answer(await link.next("settings"), true);
  await save({ heaterCutoffV: 11 });
  await answer(await link.next("settings"), false);
  expect((await command("heater_start", { minutes: 10 })).body).toEqual({
    code: "battery_low",
    message: "Battery too low",
    batteryV: 12.1,
    cutoffV: 12.3,
  });
});

test("values out of range, muted gas and emergencies switched off are refused", async () => {
  const { save } = await configured();
  const notify = (change) => ({ notify: { ...DEFAULT_SETTINGS.notify, ...change } });
  for (const change of [
    { shockSens: 0 },
    { tiltSens: 11 },
    { shockSens: 2.5 },
    { heaterDefaultMin: 33 },
    { heaterTargetC: 14 },
    { heaterTargetC: 31 },
    { heaterCutoffV: 10.9 },
    { heaterCutoffV: 12.6 },
    notify({ gas: "silent" }),
    notify({ gas: "off" }),
    notify({ emergency: "off" }),
  ]) {
    expect([change, (await save(change)).status]).toEqual([change, 400]);
  }
});
