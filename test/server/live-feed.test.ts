import { MINUTE_MS } from "@vanwarden/contract";
import { describe, expect, onTestFinished, test } from "vitest";
import { createSocketFeed } from "../../mobile-app/infrastructure/socket-feed";
import { measured, toPhones } from "../../server/src/access/topics";
import { createPhoneFeed } from "../../server/src/live/phone-feed";
import { subscribe } from "../../server/src/platform/bus/subscribe";
import { readVehiclesByIds } from "../../server/src/vehicles/read-vehicles";
import { startFakeServer } from "../fake-server/fake-server";
import { recordingLog } from "../support/log";
import { letIn, offerOf } from "../support/people";
import { doorAlarm, fixAt, range, reading, zonesWith } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
const { log } = recordingLog();
const position = (n) => ({ fix: fixAt(48 + n / 100_000) });

/** The app's own end of the socket. */
async function openApp(url, token) {
  const app = { states: [], connects: 0 };
  const messages = { "state:update": (state) => app.states.push(state) };
  const onConnected = (isUp) => {
    if (isUp) app.connects += 1;
  };
  onTestFinished(createSocketFeed(url)(token, { messages, onConnected }));
  await expect.poll(() => app.connects).toBe(1);
  return app;
}

test("positions are gathered, the last arrives, and only who asks gets them small", async () => {
  const { account, link, state } = await world.vehicle();
  const plain = await world.phone(account);
  const small = await world.phone({ ...account, smallStates: true });
  const app = await openApp(world.url, account.token);
  await link.report(position(0));
  await expect.poll(() => plain.heard.at(-1)?.message.lat).toBe(48);
  for (const n of range(1, 30)) await link.report(position(n));

  const newest = await state();
  await expect.poll(() => app.states.at(-1)).toStrictEqual(newest);
  await expect.poll(() => plain.all("state:update")).toStrictEqual(app.states);
  expect(plain.heard.length).toBeLessThan(15);
  await expect.poll(() => small.all("state:small").at(-1)?.[0][1]).toBe(newest.revision);
  expect(small.all("state:update")).toHaveLength(1);
  expect(JSON.stringify(small.heard.at(-1).message).length).toBeLessThan(
    JSON.stringify(newest).length / 10,
  );
});

test("a guest's state stays trimmed when it comes small", async () => {
  const vehicle = await world.vehicle();
  await vehicle.link.report(doorAlarm());
  world.clock.advance(MINUTE_MS);
  const guest = await openApp(world.url, (await world.person(vehicle, "guest")).token);
  const owner = await openApp(world.url, vehicle.account.token);
  for (const { fix } of [position(1), position(2)]) {
    await vehicle.link.report({ fix });
    const shown = { alarm: true, lat: fix.lat };
    await expect.poll(() => guest.states.at(-1)).toMatchObject({ ...shown, alarmCause: null });
    await expect
      .poll(() => owner.states.at(-1))
      .toMatchObject({ ...shown, alarmCause: { code: 101 } });
  }
});

test("small states stop with the access, and a new role begins with a whole one", async () => {
  const vehicle = await world.vehicle();
  const manager = await world.person(vehicle, "manager");
  const phone = await world.phone({ ...manager, smallStates: true });
  const owner = await openApp(world.url, vehicle.account.token);
  async function move(n) {
    await vehicle.link.report(position(n));
    await expect.poll(() => owner.states.at(-1)?.lat).toBe(position(n).fix.lat);
  }

  for (const n of [1, 2]) await move(n);
  await vehicle.account.call("endGrant", manager.grant);
  await move(3);
  await letIn(vehicle.account, manager, offerOf(world.clock, vehicle, "manager"));
  await move(4);
  await expect
    .poll(() => phone.heard.map(({ name }) => name).filter((name) => /^state|removed/.test(name)))
    .toEqual(["state:update", "state:small", "vehicle:removed", "state:update"]);
});

test("the app connects anew when a small state fits none that it has", async () => {
  const fake = await startFakeServer();
  onTestFinished(fake.stop);
  const app = await openApp(fake.url, "token");
  fake.io.emit("state:small", [["unknown", 2, 0, null]]);
  await expect.poll(() => app).toEqual({ states: [], connects: 2 });
});

test("only what is merely measured may wait", async () => {
  const { id, link } = await world.vehicle();
  const lanes = [];
  const listener = await subscribe(world.databaseUrl, log, {
    subscriptions: [
      toPhones.subscription(([kind, of]) => kind === "state" && of === id && lanes.push("urgent")),
      measured.subscription((ids) => ids.includes(id) && lanes.push("gathered")),
    ],
    onLost() {},
    async onListening() {},
  });
  onTestFinished(listener.stop);
  const changes = {
    gathered: {
      batteryV: 12.6,
      engineTempC: 7,
      interiorTempC: 12,
      outsideTempC: 5,
      gsmLevel: 3,
      gpsSats: 5,
    },
    urgent: {
      zones: zonesWith("trunk", { state: "open" }),
      ...{ ignition: true, armMode: "armed", heaterOn: true, gasPpm: 40, gasValveOpen: true },
      ...{ alarm: true, panic: true, gasAlarm: true },
    },
  };

  const state = reading();
  for (const [lane, fields] of Object.entries(changes))
    for (const [field, value] of Object.entries(fields)) {
      state[field] = value;
      await link.report({ state, ...position(0) });
      await expect.poll(() => lanes, { message: field }).toEqual([lane]);
      lanes.length = 0;
    }
});

describe("while a gathered state is being read", () => {
  /** A feed whose gathered lane has read a state of this vehicle, and gets its answer when `resume` is called. */
  async function heldFeed({ id }) {
    const sent = [];
    const phones = {
      hasAny: () => true,
      isConnected: () => true,
      of: () => ({ emit: (name) => sent.push(name) }),
      sendStates: (_, [{ state }]) => sent.push(state.revision),
      sendRemoval: () => sent.push("vehicle:removed"),
    };
    const held = { sent, urgentTrips: 0 };
    const gathered = {
      query: world.db.query,
      async together(work) {
        const answer = await world.db.together(work);
        await new Promise((resolve) => {
          held.resume = () => new Promise((done) => resolve(setImmediate(done)));
        });
        return answer;
      },
    };
    const urgent = {
      together(work) {
        held.urgentTrips += 1;
        return world.db.together(work);
      },
    };
    const { clock } = world;
    const contexts = { urgent: { db: urgent, clock, log }, gathered: { db: gathered, clock, log } };
    held.feed = createPhoneFeed(contexts, phones, readVehiclesByIds);
    held.feed.onMeasured([id]);
    await expect.poll(() => held.resume).toBeDefined();
    return held;
  }

  test("an alarm passes it in one round trip, and the older state never follows", async () => {
    const vehicle = await world.vehicle();
    const held = await heldFeed(vehicle);
    await vehicle.link.report(doorAlarm());
    const { revision, alarmCause } = await vehicle.state();
    for (const kind of ["vehicle", "state", "event"])
      held.feed.onMessage([kind, vehicle.id, alarmCause.eventId]);

    await expect.poll(() => held.sent).toHaveLength(3);
    await held.resume();
    expect(held).toMatchObject({ sent: [revision, "vehicle:update", "event:new"], urgentTrips: 1 });
  });

  test("a command's result takes the state with it", async () => {
    const vehicle = await world.vehicle();
    const { feed, sent } = await heldFeed(vehicle);
    feed.onMessage(["command", vehicle.id, { status: "done" }]);
    await expect.poll(() => sent).toEqual([(await vehicle.state()).revision, "command:update"]);
  });

  test("an end of access keeps it from being sent", async () => {
    const { id, account } = await world.vehicle();
    const { feed, sent, resume } = await heldFeed({ id });
    await account.call("removeVehicle", { id });
    feed.onMessage(["access_ended", id, { userId: account.user.id }]);
    await expect.poll(() => sent).toHaveLength(1);
    await resume();
    expect(sent).toEqual(["vehicle:removed"]);
  });
});
