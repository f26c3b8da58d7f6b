import { once } from "node:events";
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant, vehicleStateSchema } from "@vanwarden/contract";
import { expect, onTestFinished, test } from "vitest";
import { WebSocket } from "ws";
import { dial } from "../../dev/unit/dial";
import { doorAlarm, fixAt, range, reading, withCodes } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
const ago = (ms) => toInstant(world.clock.now() - ms);

test("a wrong key gets 401, and an unknown path 404", async () => {
  const { card } = await world.unheardVehicle();
  await expect(world.link({ ...card, key: "wrong" })).rejects.toThrow("401");
  await expect(once(new WebSocket(`${world.url}/elsewhere`), "open")).rejects.toThrow("404");
});

test("a report before hello closes the link", async () => {
  const socket = dial(world.url, (await world.unheardVehicle()).card);
  await once(socket, "open");
  socket.send(JSON.stringify({ type: "report", seq: 1, at: ago(0) }));
  expect((await once(socket, "close"))[0]).toBe(1008);
});

test("a newer connection replaces the older, and is told the last report stored", async () => {
  const { card, link } = await world.vehicle();
  await link.report({ seq: 41 });
  expect((await world.link(card)).welcome.lastSeq).toBe(41);
  expect(await link.closed).toBe(4000);
});

test("a frame over 64 KiB closes the link with 1009", async () => {
  const { link } = await world.vehicle();
  link.post({ padding: "x".repeat(65_536) });
  expect(await link.closed).toBe(1009);
});

test("an unusable frame is refused with its reason, and the link stays up", async () => {
  const { link } = await world.vehicle();
  link.socket.send("{");
  expect(await link.next("refused")).toMatchObject({
    seq: null,
    reason: expect.stringContaining("JSON"),
  });
  expect(await link.report({ state: "broken" })).toMatchObject({ type: "refused", seq: 2 });
  expect(await link.report()).toEqual({ type: "ack", seq: 3 });
});

test("an alarm behind more events than one report may hold is kept", async () => {
  const vehicle = await world.vehicle();
  await vehicle.link.report(withCodes(...Array(1200).fill(401), 601));
  expect(await vehicle.codes({ category: "gas" })).toEqual([601]);
});

test("a voltage that stays unreadable is shown as unknown, not as the last one", async () => {
  const vehicle = await world.vehicle();
  world.clock.advance(6 * MINUTE_MS);
  await vehicle.link.report({ state: reading({ batteryV: "n/a" }) });
  expect((await vehicle.state()).batteryV).toBeNull();
});

test("odd values cost nothing else in a report, least of all its events", async () => {
  const vehicle = await world.vehicle({ state: { armMode: "armed" } });
  await vehicle.link.report({
    at: "0000-00-00",
    fix: { lat: 91, lon: "east" },
    state: reading({
      armMode: "turbo",
      alarm: true,
      batteryV: "low",
      interiorTempC: 1e99,
      engineTempC: 1e-60,
      gsmLevel: 31,
      heaterEndsAt: "0000-01-01T00:00:00Z",
      zones: [{ id: "roof", kind: "hatch", label: "Ro\u0000of\ud800", state: "ajar" }, null],
    }),
    events: [null, { code: "x" }, { code: 101, zoneId: 7, commandId: "none" }],
  });

  expect(await vehicle.events()).toMatchObject([
    { code: 101, lat: null, address: null, commandId: null },
  ]);
  expect(vehicleStateSchema.parse(await vehicle.state())).toMatchObject({
    armMode: "armed",
    alarm: true,
    batteryV: 12.7,
    interiorTempC: null,
    gsmLevel: 5,
    lat: null,
    zones: [{ id: "roof", kind: "additional", label: "Roof", state: "unknown", guarded: true }],
  });
});

test("a report that the database refuses fails alone, and its batch is stored", async () => {
  await world.db.query("ALTER TABLE events ADD CONSTRAINT poisoned CHECK (code <> 666)");
  onTestFinished(() => world.db.query("ALTER TABLE events DROP CONSTRAINT poisoned"));
  const [poisoner, ...others] = await Promise.all(range(1, 4).map(() => world.vehicle()));

  const sent = [
    poisoner.link.backlog([201, 666, 202].map((code) => withCodes(code))),
    ...others.map(({ link }) => link.report(doorAlarm())),
  ];
  await Promise.all(sent);
  expect(poisoner.link.received("refused")).toMatchObject([{ seq: 3 }]);
  expect(await poisoner.codes()).toEqual([202, 201]);
  for (const other of others) expect(await other.codes()).toEqual([101]);
});

test("backlog adds to history with its own time and snapshot, and never sets live state", async () => {
  const vehicle = await world.vehicle({ fix: fixAt(48) });
  const before = await vehicle.state();
  const at = ago(HOUR_MS);
  await vehicle.link.backlog([{ ...doorAlarm(), at, fix: fixAt(48.1) }]);

  expect(await vehicle.state()).toEqual({ ...before, revision: expect.any(Number) });
  expect(await vehicle.events()).toMatchObject([
    { occurredAt: at, lat: 48.1, snapshot: { armMode: "armed", alarm: true, lat: 48.1 } },
  ]);
});

test.each([
  ["live, from the future", false, -HOUR_MS, 48],
  ["live, three minutes old", false, 3 * MINUTE_MS, 48],
  ["backlog, from the future", true, -HOUR_MS, null],
  ["backlog, two years old", true, 730 * DAY_MS, null],
])("a report that is %s gets its time of arrival", async (_, backlog, ageMs, lat) => {
  const vehicle = await world.vehicle();
  await vehicle.link.report({ ...doorAlarm(), backlog, at: ago(ageMs), fix: fixAt(48) });
  const [event] = await vehicle.events();
  expect(Math.abs(Date.parse(event.occurredAt) - world.clock.now())).toBeLessThan(30_000);
  expect(event.lat).toBe(lat);
});

test("reports without a fix keep a vehicle online, and its position keeps its own time", async () => {
  const vehicle = await world.vehicle({ fix: fixAt(48) });
  const { fixAt: fixTime } = await vehicle.state();
  world.clock.advance(4 * HOUR_MS);
  const at = ago(0);
  await vehicle.link.report({ at });
  expect(await vehicle.state()).toMatchObject({ reportedAt: at, fixAt: fixTime, lat: 48 });
});

test.each([
  ["at 0,0", fixAt(0, 0)],
  ["less accurate than 100 m", { ...fixAt(48.0001), accuracyM: 101 }],
  ["out of reach", fixAt(49)],
])("a fix that is %s moves no pin", async (_, fix) => {
  const vehicle = await world.vehicle({ fix: fixAt(48) });
  await vehicle.link.report({ fix });
  expect(await vehicle.state()).toMatchObject({ lat: 48, lon: 11 });
});

test("a fresh unit's fix on the prime meridian is accepted", async () => {
  const vehicle = await world.vehicle({ fix: fixAt(51.48, 0) });
  expect(await vehicle.state()).toMatchObject({ lat: 51.48, lon: 0 });
});
