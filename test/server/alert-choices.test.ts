import { DEFAULT_ALERT_CHOICES, HOUR_MS, toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { registerPhone } from "../support/accounts";
import { withCodes } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();

async function shared() {
  const vehicle = await world.vehicle();
  const { id } = vehicle;
  async function withPhone(account) {
    const token = account.user.id;
    await registerPhone(account, token);
    return {
      account,
      read: () => account.call("readSettings", { id }),
      save: (body) => account.attempt("saveSettings", { id, body }),
      async pushes() {
        await world.jobsDone();
        const own = world.pushesOf(vehicle).filter((push) => push.token === token);
        return own.map(({ message, silent }) => (silent ? `${message} (silent)` : message)).sort();
      },
    };
  }
  const guest = await world.person(vehicle, "guest", { until: world.clock.now() + HOUR_MS });
  return { ...vehicle, owner: await withPhone(vehicle.account), guest: await withPhone(guest) };
}

test("a guest saves their own alerts, and nothing at all beside a change for the unit", async () => {
  const { owner, guest } = await shared();
  const { version } = await owner.read();
  expect((await guest.save({ shockSens: 1, notify: { heater: "off" } })).status).toBe(403);
  expect(await guest.read()).toMatchObject({ ...DEFAULT_ALERT_CHOICES, shockSens: 5 });

  const notify = { ...DEFAULT_ALERT_CHOICES.notify, alarm: "off" };
  expect((await guest.save({ notify: { alarm: "off" } })).body).toMatchObject({ notify, version });
  expect(await guest.read()).toMatchObject({ notify });
  expect(await owner.read()).toMatchObject(DEFAULT_ALERT_CHOICES);
});

test("a guest may send the unit's settings back unchanged beside their own alerts", async () => {
  const { guest } = await shared();
  const settings = await guest.read();
  const notify = { ...settings.notify, heater: "off" };
  const { version, requestedAt } = settings;
  expect((await guest.save({ ...settings, notify })).body).toMatchObject({
    notify,
    version,
    requestedAt,
  });
  expect((await guest.save({ ...settings, tiltSens: 1 })).status).toBe(403);
  expect((await guest.save({ tiltSens: settings.tiltSens })).status).toBe(403);
});

test("each settings:update carries its receiver's own choices", async () => {
  const { owner, guest } = await shared();
  const phones = [await world.phone(owner.account), await world.phone(guest.account)];
  await guest.save({ notify: { engine: "silent" }, notifyExceptions: { 160: "off" } });
  await owner.save({ tiltSens: 2, notify: { engine: "push" } });

  const heard = () => phones.map((phone) => phone.all("settings:update"));
  await expect
    .poll(() => heard().map((updates) => updates.at(-1)))
    .toMatchObject([
      { tiltSens: 2, notify: { engine: "push" } },
      { tiltSens: 2, notify: { engine: "silent" }, notifyExceptions: { 160: "off" } },
    ]);
  const [toOwner, toGuest] = heard().map((updates) => JSON.stringify(updates));
  expect(toOwner).not.toMatch(/"engine":"silent"|"160"/);
  expect(toGuest).not.toContain('"engine":"push"');
});

test("an exception goes before its category for one person, until null ends it", async () => {
  const { link, owner, guest } = await shared();
  await owner.save({ notifyExceptions: { 160: "off", 401: "push" } });
  await owner.save({ notifyExceptions: { 702: "silent" } });
  await link.report(withCodes(160, 401, 402, 702));
  expect(await owner.pushes()).toEqual(["Ignition on", "Panic off (silent)"]);
  expect(await guest.pushes()).toEqual(["Light knock warning", "Panic off"]);

  const { body } = await owner.save({ notifyExceptions: { 160: null, 702: null } });
  expect(body.notifyExceptions).toEqual({ 401: "push" });
});

test("no exception quiets gas, turns an emergency off or names an unknown code", async () => {
  const { owner } = await shared();
  const notifyExceptions = { 601: "silent", 611: "off", 701: "off", 999: "off" };
  expect((await owner.save({ notifyExceptions })).body.fields).toEqual({
    "notifyExceptions.601": "must stay at push",
    "notifyExceptions.611": "must stay at push",
    "notifyExceptions.701": "can't be off",
    "notifyExceptions.999": "must be a known event code",
  });
  expect((await owner.read()).notifyExceptions).toEqual({});
});

test("pushes to one person use up none of another's three a minute", async () => {
  const { link, owner, guest } = await shared();
  await guest.save({ notifyExceptions: { 160: "off" } });
  await link.report(withCodes(160, 160, 160, 160));
  await guest.save({ notifyExceptions: { 160: null } });
  await link.report(withCodes(160));
  expect(await owner.pushes()).toHaveLength(3);
  expect(await guest.pushes()).toHaveLength(1);
});

test("backlog from before a guest's time is not pushed to them", async () => {
  const { link, owner, guest } = await shared();
  await link.backlog([{ ...withCodes(160), at: toInstant(world.clock.now() - HOUR_MS) }]);
  expect(await owner.pushes()).toHaveLength(1);
  expect(await guest.pushes()).toEqual([]);
});
