import { DAY_MS, HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { newVehicle } from "../support/accounts";
import { range, withCodes } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
const ago = (ageMs, code) => ({ ...withCodes(code), at: world.clock.instantIn(-ageMs) });

async function watched() {
  const { pushes, ...vehicle } = await world.withPhone(world.vehicle());
  return {
    ...vehicle,
    messages: async () => (await pushes()).map(({ message }) => message),
    /** The platforms keep the last push that may wait, and no other. */
    keptForOfflinePhone: async () =>
      (await pushes()).findLast(({ holdForS }) => holdForS > 0)?.message,
  };
}

test.each([
  ["three weeks", 21 * DAY_MS],
  ["two minutes", 2 * MINUTE_MS],
  ["an impossible time", 1024 * 7 * DAY_MS],
])("alarms from %s ago don't use up a live one's push", async (_, ageMs) => {
  const vehicle = await watched();
  await vehicle.link.backlog(range(1, 5).map(() => ago(ageMs, 102)));
  expect(await vehicle.messages()).toHaveLength(3);
  await vehicle.link.report(withCodes(102));
  expect((await vehicle.messages()).slice(3)).toEqual(["Trunk opened while armed"]);
});

test("alarms from weeks ago don't use up the push of one from this morning", async () => {
  const vehicle = await watched();
  await vehicle.link.backlog(range(1, 30).map((n) => ago(21 * DAY_MS - n * HOUR_MS, 120)));
  await vehicle.link.backlog([ago(2 * HOUR_MS, 120)]);
  expect((await vehicle.messages()).slice(3)).toEqual(["Shock alarm · 2 hours ago"]);
});

test.each([
  ["Panic on", 701, 702],
  ["Gas alarm", 601, 622],
  ["Shock alarm", 120, 160],
])("an offline phone keeps '%s' when a calm event follows", async (message, alarm, calm) => {
  const vehicle = await watched();
  await vehicle.link.report(withCodes(alarm));
  await vehicle.link.report(withCodes(calm));
  expect(await vehicle.messages()).toHaveLength(2);
  expect(await vehicle.keptForOfflinePhone()).toBe(message);
});

test("an old alarm waits for an offline phone, but not in place of a newer one of any vehicle", async () => {
  const vehicle = await watched();
  await vehicle.link.backlog([ago(3 * HOUR_MS, 120)]);
  expect(await vehicle.keptForOfflinePhone()).toBe("Shock alarm · 3 hours ago");

  await vehicle.link.report(withCodes(601));
  await vehicle.link.backlog([ago(HOUR_MS, 121), ago(-DAY_MS, 109)]);
  expect(await vehicle.messages()).toHaveLength(4);
  expect(await vehicle.keptForOfflinePhone()).toBe("Gas alarm");

  const second = await newVehicle(vehicle.account, world.databaseUrl);
  await (await world.link(second.card)).backlog([ago(10 * MINUTE_MS, 121)]);
  await world.allSent();
  expect(world.pushesOf(second)).toMatchObject([{ urgent: true, holdForS: 0 }]);
});

test("alarms pushed while the clock ran two hours ahead don't throttle the next", async () => {
  const vehicle = await watched();
  world.clock.advance(2 * HOUR_MS);
  await vehicle.link.report(withCodes(120, 120, 120));
  await world.allSent();
  world.clock.advance(-2 * HOUR_MS);
  await vehicle.link.report(withCodes(120, 121));
  expect(await vehicle.messages()).toHaveLength(5);
  expect(await vehicle.keptForOfflinePhone()).toBe("Tilt or towing alarm");
});
