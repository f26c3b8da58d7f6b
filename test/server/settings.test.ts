import { DEFAULT_SETTINGS, settingsSchema } from "@vanwarden/contract";
import { expect, test } from "vitest";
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

test("the saved cutoff decides whether the heater starts", async () => {
  const { save, command } = await configured({ state: { batteryV: 12.1 } });
  expect((await save({ heaterCutoffV: 12.299999 })).body.heaterCutoffV).toBe(12.3);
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
