import { DAY_MS, DEFAULT_SETTINGS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { apiClient } from "../../dev/tools/api-client";
import { PASSWORD, registerPhone } from "../support/accounts";
import { doorAlarm, fixAt, reading, withCodes } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
const watched = (options) => world.withPhone(world.vehicle(options));

test("a push names the vehicle and what happened, in the phone's language", async () => {
  const vehicle = await watched();
  await registerPhone(vehicle.account, "german-phone", { language: "de-AT" });
  await vehicle.link.report(doorAlarm());

  const payload = {
    eventId: (await vehicle.events())[0].id,
    vehicleId: vehicle.id,
    category: "alarm",
  };
  expect((await vehicle.pushes()).sort((a, b) => a.message.localeCompare(b.message))).toMatchObject(
    [
      { title: "Big Blue", message: "Door opened while armed · Front left door", payload },
      { title: "Big Blue", message: "Tür im scharfen Zustand geöffnet · Tür vorn links", payload },
    ],
  );
});

test("by default alarm, gas and emergency sound, service and heater are silent, and the rest is off", async () => {
  const vehicle = await watched();
  await vehicle.link.report(withCodes(305, 501, 201, 401, 120, 601, 701));
  expect((await vehicle.pushes()).map(({ payload, silent }) => [payload.category, silent])).toEqual(
    [
      ["alarm", false],
      ["gas", false],
      ["emergency", false],
      ["service", true],
      ["heater", true],
    ],
  );
  expect(await vehicle.events()).toHaveLength(7);
});

test("the matrix works from the moment it is saved, and gas pushes whatever it says", async () => {
  const vehicle = await watched();
  const notify = {
    alarm: "off",
    security: "push",
    service: "off",
    engine: "off",
    heater: "off",
    gas: "push",
    emergency: "silent",
  };
  await vehicle.account.call("saveSettings", {
    id: vehicle.id,
    body: { ...DEFAULT_SETTINGS, notify },
  });
  await vehicle.link.report(withCodes(101, 201, 698, 701));
  expect((await vehicle.pushes()).map(({ message, silent }) => [message, silent])).toEqual([
    ["Service event #698", false],
    ["Panic on", true],
    ["Armed", false],
  ]);
});

test("one code is pushed three times a minute, but gas and emergency are never held back", async () => {
  const vehicle = await watched();
  const count = async (message) =>
    (await vehicle.pushes()).filter((push) => push.message === message).length;
  await vehicle.link.report(withCodes(120, 120, 601, 601, 701, 701));
  await vehicle.link.report(withCodes(120, 120, 120, 601, 601, 701, 701, 121));
  expect(
    await Promise.all(["Shock alarm", "Gas alarm", "Panic on", "Tilt or towing alarm"].map(count)),
  ).toEqual([3, 4, 4, 1]);

  world.clock.advance(MINUTE_MS);
  await vehicle.link.report(withCodes(120));
  expect(await count("Shock alarm")).toBe(4);
});

test("two phones that each register twice get one push each for a repeated report", async () => {
  const vehicle = await watched();
  const { token } = await vehicle.account.call("signIn", {
    body: { email: vehicle.account.user.email, password: PASSWORD },
  });
  const second = apiClient(world.url, token);
  await Promise.all([
    registerPhone(vehicle.account, vehicle.id),
    registerPhone(second, "second"),
    registerPhone(second, "second"),
  ]);

  await vehicle.link.report({ ...doorAlarm(), seq: 7 });
  await vehicle.link.report({ ...doorAlarm(), seq: 7 });
  expect(await vehicle.codes()).toEqual([101]);
  expect((await vehicle.pushes()).map((push) => push.token).sort()).toEqual([vehicle.id, "second"]);
});

test("a push token belongs to the sign-in that last registered it, until that signs out", async () => {
  const [first, second] = [await watched(), await world.vehicle()];
  await registerPhone(second.account, first.id);
  await Promise.all([first.link.report(doorAlarm()), second.link.report(doorAlarm())]);
  expect(await first.pushes()).toEqual([]);
  expect(world.pushesOf(second)).toHaveLength(1);

  await second.account.call("signOut");
  await second.link.report(doorAlarm());
  await world.allSent();
  expect(world.pushesOf(second)).toHaveLength(1);
});

test("a live door alarm dated 1,024 weeks ago is pushed, and listed first", async () => {
  const vehicle = await watched();
  await vehicle.link.report(withCodes(201));
  await vehicle.link.report({
    ...doorAlarm(),
    at: toInstant(world.clock.now() - 1024 * 7 * DAY_MS),
  });
  expect(await vehicle.codes({ from: toInstant(world.clock.now() - MINUTE_MS) })).toEqual([
    101, 201,
  ]);
  expect(await vehicle.pushes()).toMatchObject([
    { message: "Door opened while armed · Front left door" },
  ]);
});

test("a door alarm at unchanged coordinates and a gas alarm without a fix both alert", async () => {
  const vehicle = await watched({ fix: fixAt(48) });
  await vehicle.link.report({ ...doorAlarm(), fix: fixAt(48) });
  await vehicle.link.report(withCodes(601));
  expect(await vehicle.events()).toMatchObject([
    { code: 601, lat: 48 },
    { code: 101, lat: 48 },
  ]);
  expect(await vehicle.pushes()).toHaveLength(2);
});

test.each([
  ["intact", 5],
  ["lost", 3],
])("a unit that returns with its counter %s loses none of three alarms", async (_, nextSeq) => {
  const vehicle = await watched();
  await vehicle.link.report(withCodes(101));
  await vehicle.link.drop();

  const link = await world.link(vehicle.card);
  expect(link.welcome.lastSeq).toBe(2);
  await link.report({ seq: nextSeq, state: reading({ batteryV: 12.1 }) });
  await link.backlog([withCodes(102), withCodes(103)]);
  expect(await vehicle.codes()).toEqual([103, 102, 101]);
  expect((await vehicle.state()).batteryV).toBe(12.1);
  expect(await vehicle.pushes()).toHaveLength(3);
});
