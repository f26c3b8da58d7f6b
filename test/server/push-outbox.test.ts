import { HOUR_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { beforeEach, expect, test } from "vitest";
import { claimPushes, pushOutbox, settlePushes } from "../../server/src/alerts/push-outbox";
import { newVehicle } from "../support/accounts";
import { withCodes } from "../support/reports";
import { setUpWorld } from "../support/world";

// Without a sender pushes stay in the outbox, and the test takes them out as a server would.
const world = setUpWorld({ pushSender: null });
beforeEach(() => world.db.query("DELETE FROM pushes"));

const take = (count = 100) => claimPushes(world, { forAny: count, inAll: count }, []);
const messages = (pushes) => pushes.map(({ message }) => message);
const gasAlarms = (count) => withCodes(...Array(count).fill(601));

async function watched(phones = 1) {
  const vehicle = await world.vehicle();
  await world.db.query(
    `INSERT INTO devices (token, session_id, platform, language, registered_at)
     SELECT id || '-' || n, id, 'ios', 'en', used_at FROM sessions, generate_series(1, $2) n
     WHERE user_id = $1`,
    [vehicle.account.user.id, phones],
  );
  return vehicle;
}

test("fresh alarms go first, whatever came before them", async () => {
  const { link } = await watched();
  await link.backlog([{ ...withCodes(306, 120), at: toInstant(world.clock.now() - HOUR_MS) }]);
  await link.report(withCodes(305, 610, 601, 601));
  await link.report(withCodes(601, 121));
  expect(messages(await take())).toEqual([
    "Gas alarm",
    "Tilt or towing alarm",
    "Gas alarm",
    "Gas alarm",
    "Gas level rising",
    "Shock alarm · 1 hour ago",
    "Shore power connected",
    "Shore power disconnected · 1 hour ago",
  ]);
});

test("room that is kept for new alarms goes to nothing else", async () => {
  const { link } = await watched();
  await link.report(withCodes(305, 610, 601, 601, 121));
  const taken = await claimPushes(world, { forAny: 0, inAll: 10 }, []);
  expect(messages(taken)).toEqual(["Gas alarm", "Tilt or towing alarm"]);
});

test("accounts take turns, on the first try and after an outage", async () => {
  const [large, small] = [await watched(90), await watched(2)];
  await large.link.report(gasAlarms(1));
  await small.link.report(gasAlarms(1));

  for (const _ of ["first try", "retry"]) {
    const pushes = await take();
    const order = pushes.slice(0, 4).map(({ payload }) => payload.vehicleId);
    expect(order).toEqual([large.id, small.id, large.id, small.id]);
    await settlePushes(world, pushes, []);
    world.clock.advance(1000);
  }
});

test("another account's repeat, warning, late alarm and retry don't wait for the end of a flood", async () => {
  const [flooding, other] = [await watched(500), await watched()];
  await other.link.report(withCodes(121));
  await settlePushes(world, await take(), ["failed"]);
  world.clock.advance(1000);

  await flooding.link.report(gasAlarms(4));
  await other.link.report(withCodes(121, 610));
  await other.link.backlog([{ ...withCodes(120), at: toInstant(world.clock.now() - HOUR_MS) }]);
  expect((await take(100)).filter(({ payload }) => payload.vehicleId === other.id)).toHaveLength(4);
});

test("1,000 gas events for 500 tokens are all stored, alert every token, and let a second van's in", async () => {
  const flooding = await watched(500);
  await flooding.link.report(gasAlarms(999));
  await flooding.link.report(gasAlarms(1));
  const stored = await world.db.query("SELECT FROM events WHERE vehicle_id = $1", [flooding.id]);
  expect(stored).toHaveLength(1000);
  expect(await world.db.query("SELECT FROM pushes")).toHaveLength(2000);

  const sibling = await newVehicle(flooding.account, world.databaseUrl);
  await (await world.link(sibling.card)).report(gasAlarms(1));
  const told = (await take(1500)).map(({ token, payload }) => `${token} ${payload.vehicleId}`);
  expect(new Set(told).size).toBe(1000);
});

test("a phone that has had its pushes gets the next gas alarm, however many wait for others", async () => {
  const { link } = await watched(500);
  await link.report(gasAlarms(4));
  const pushes = await take(2000);
  const { token } = pushes[0];
  await settlePushes(
    world,
    pushes,
    pushes.map((push) => (push.token === token ? "sent" : "failed")),
  );

  await link.report(gasAlarms(1));
  expect((await take()).filter(({ isRetry }) => !isRetry)).toMatchObject([{ token }]);
});

test("a flood that has waited an hour doesn't stand in for a new gas alarm", async () => {
  const { link } = await watched(500);
  await link.report(gasAlarms(4));
  await settlePushes(world, await take(2000), []);
  world.clock.advance(HOUR_MS);
  await link.report(gasAlarms(1));
  expect(messages(await take(1))).toEqual(["Gas alarm"]);
});

test("pushes that were queued, leased or put off while the clock ran ahead go once it is back", async () => {
  const { link } = await watched();
  world.clock.advance(2 * HOUR_MS);
  await link.report(withCodes(120, 121, 601));
  await take(1);
  await settlePushes(world, await take(1), ["failed"]);
  world.clock.advance(-2 * HOUR_MS);

  expect(messages(await take()).sort()).toEqual([
    "Gas alarm",
    "Shock alarm",
    "Tilt or towing alarm",
  ]);
  expect(await take()).toEqual([]);
});

test("a clock that jumps ahead doesn't make a process send again what it is still sending", async () => {
  await (await watched()).link.report(gasAlarms(1));
  const [{ id }] = await take();
  world.clock.advance(2 * HOUR_MS);
  expect(await claimPushes(world, { forAny: 1, inAll: 1 }, [id])).toEqual([]);
});

test("the oldest push ages until it is sent, also while it is retried", async () => {
  const { link } = await watched();
  await link.report(gasAlarms(1));
  world.clock.advance(MINUTE_MS);
  await link.report(withCodes(120));
  const pushes = await take();
  await settlePushes(world, pushes, ["failed", "failed"]);
  expect(await pushOutbox.oldestAgeMs(world)).toBeCloseTo(MINUTE_MS, -4);

  await settlePushes(world, pushes, ["sent", "sent"]);
  expect(await pushOutbox.oldestAgeMs(world)).toBe(0);
});
