import { expect, test } from "vitest";
import { registerPhone } from "../support/accounts";
import { doorAlarm, withCodes } from "../support/reports";
import { openSite } from "../support/site";

async function setUp(settings) {
  const site = await openSite();
  const server = await site.server(settings);
  const vehicle = await site.vehicle(server);
  const register = (token, platform) => registerPhone(vehicle.account, token, { platform });
  const tokens = (entries) =>
    entries.map((entry) => entry.tokens[0].replace(`-${vehicle.id}`, "")).sort();
  return { site, relay: site.relay, server, vehicle, register, tokens };
}

test("each platform gets its own payload, and only an alarm is held for an offline phone", async () => {
  const { relay, vehicle, register } = await setUp();
  expect(await register("iphone", "ios")).toEqual({ delivers: true });
  await vehicle.link.report(withCodes(305, 120));
  await expect.poll(() => relay.delivered).toHaveLength(4);

  const [{ id: eventId }] = await vehicle.events({ category: "alarm" });
  const payload = { eventId, vehicleId: vehicle.id, category: "alarm" };
  const entry = (platform, message) =>
    relay.delivered.find((each) => each.platform === platform && each.message === message);
  const common = { notif_id: expect.any(String), title: "Big Blue", message: "Shock alarm" };
  const nowS = Date.now() / 1000;

  expect(entry(1, "Shock alarm")).toEqual({
    ...common,
    platform: 1,
    tokens: ["iphone"],
    topic: "com.vanwarden.app",
    production: true,
    push_type: "alert",
    priority: "high",
    sound: "default",
    interruption_level: "time-sensitive",
    collapse_id: eventId,
    expiration: expect.closeTo(nowS + 86_400, -2),
    data: { body: payload },
  });
  expect(entry(2, "Shock alarm")).toEqual({
    ...common,
    platform: 2,
    tokens: [`phone-${vehicle.id}`],
    data: { ...payload, tag: eventId },
    android: {
      priority: "high",
      ttl: expect.stringMatching(/^86\d{3}s$/),
      notification: { channel_id: "alarm", tag: eventId, sound: "default" },
    },
  });

  const routine = entry(1, "Shore power connected");
  expect([routine.sound, routine.interruption_level, routine.expiration <= nowS]).toEqual([
    undefined,
    "passive",
    true,
  ]);
  expect(entry(2, "Shore power connected").android).toMatchObject({
    ttl: "0s",
    notification: { channel_id: "silent" },
  });
});

test("a test alert takes an alarm's channel, but is not held and replaces no notification", async () => {
  const { relay, vehicle, register } = await setUp();
  await register("iphone", "ios");
  await vehicle.account.call("sendTestAlert");
  await expect
    .poll(() => relay.delivered.toSorted((a, b) => a.platform - b.platform))
    .toMatchObject([
      { sound: "default", interruption_level: "time-sensitive", collapse_id: "test" },
      { android: { ttl: "0s", notification: { channel_id: "alarm", tag: "test" } } },
    ]);
});

test("a push still arrives when the server is killed between the commit and the push", async () => {
  const { site, relay, server, vehicle } = await setUp();
  relay.mode = "hanging";
  await vehicle.link.report(doorAlarm());
  await expect.poll(() => relay.seen).toHaveLength(1);
  await server.stop("SIGKILL");

  relay.mode = "up";
  await site.server();
  await expect.poll(() => relay.delivered).toHaveLength(1);
});

test("a push outlasts a restart and a relay outage, which is logged once", async () => {
  const { site, relay, server, vehicle } = await setUp();
  relay.mode = "down";
  await vehicle.link.report(doorAlarm());
  await expect.poll(() => relay.seen.length).toBeGreaterThan(1);
  await server.stop();
  expect(server.output().match(/Could not hand android pushes/g)).toHaveLength(1);

  relay.mode = "up";
  await site.server();
  await expect.poll(() => relay.delivered).toHaveLength(1);
});

test("failures inside a 200 are retried, a dead token is dropped, and neither holds up another", async () => {
  const { site, relay, server, vehicle, register, tokens } = await setUp();
  await Promise.all([
    register("dead", "android"),
    register("flaky", "android"),
    register("iphone", "ios"),
  ]);
  relay.errors = { dead: "Requested entity was not found.", flaky: "Internal error" };
  relay.platformsOff = [1];
  await vehicle.link.report(doorAlarm());
  await expect.poll(() => relay.seen.length).toBeGreaterThanOrEqual(4);
  expect(tokens(relay.delivered)).toEqual(["phone"]);

  Object.assign(relay, { errors: {}, platformsOff: [] });
  await expect.poll(() => tokens(relay.delivered)).toEqual(["flaky", "iphone", "phone"]);
  expect(await site.db.query("SELECT FROM devices WHERE token = 'dead'")).toEqual([]);
  expect(server.output().match(/Could not deliver android pushes/g)).toHaveLength(1);
});

test("two servers give a slow relay only a little at a time, so another's alarm overtakes a flood", async () => {
  const { site, relay, vehicle } = await setUp();
  const other = await site.vehicle(await site.server());
  relay.msPerPush = 100;
  await vehicle.link.report(withCodes(...Array(600).fill(601)));
  await expect.poll(() => relay.delivered.length).toBeGreaterThan(60);

  await other.link.report(doorAlarm());
  await expect.poll(() => relay.seen.some(({ data }) => data.vehicleId === other.id)).toBe(true);
  // At 40 a second, that is four seconds' work.
  expect(relay.longestQueue).toBeLessThan(160);

  relay.msPerPush = 0;
  await expect.poll(() => site.db.query("SELECT FROM pushes")).toEqual([]);
  expect(relay.seen).toHaveLength(601);
});

test("waiting pushes end with the vehicle's removal, and don't follow a token to another account", async () => {
  const { site, relay, server, vehicle } = await setUp();
  const other = await site.vehicle(server);
  relay.mode = "down";
  await Promise.all([vehicle.link.report(doorAlarm()), other.link.report(doorAlarm())]);
  expect(await site.db.query("SELECT FROM pushes")).toHaveLength(2);

  await vehicle.account.call("removeVehicle", { id: vehicle.id });
  await registerPhone(vehicle.account, `phone-${other.id}`, { platform: "android" });
  expect(await site.db.query("SELECT FROM pushes")).toEqual([]);
});

test("a server without a relay says so at start-up, and tells the app", async () => {
  const { server, vehicle, register } = await setUp({ PUSH_RELAY_URL: "" });
  expect(server.output()).toContain("alerts won't reach a closed app");
  expect(await register("iphone", "ios")).toEqual({ delivers: false });
  expect((await vehicle.account.attempt("sendTestAlert")).body.code).toBe("no_push_relay");
});
