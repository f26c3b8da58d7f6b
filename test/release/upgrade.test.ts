import { readFile } from "node:fs/promises";
import { MINUTE_MS } from "@vanwarden/contract";
import { parse } from "csv-parse/sync";
import pg from "pg";
import { expect, test } from "vitest";
import { apiClient } from "../../dev/tools/api-client";
import { linkCard, PASSWORD } from "../support/accounts";
import { dump } from "../support/dump";
import { doorAlarm, fixAt, range, reading, stepsFrom } from "../support/reports";
import { setUpWorld } from "../support/world";
import released from "./formats/1.json";

// `1.json` holds what the release answered just before its database was dumped into `1.sql`.
const dumpedMs = Date.parse(released.dumpedAt);
const { alarmed, offline, driving, unfiled, removed } = released.vehicles;

async function restore(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(await readFile(new URL("formats/1.sql", import.meta.url), "utf8"));
  await client.end();
  world.clock.advance(dumpedMs - world.clock.now());
}

const world = setUpWorld({ beforeStart: restore });
const call = (route, input) => apiClient(world.url, released.token).call(route, input);
const list = async (route, { id }) => (await call(route, { id })).items;
const rowsOf = (csv) => parse(csv, { columns: true, bom: true });

/** A revision may rise at any time, but a phone would ignore a lower one. */
const withRisingRevisions = (body) =>
  JSON.parse(JSON.stringify(body), (key, was) =>
    key === "revision" ? expect.toSatisfy((revision) => revision >= was) : was,
  );

test.each(released.answers)("$route keeps its answer", async ({ route, input, body }) => {
  const answer = await call(route, input);
  if (route === "exportTrips") expect(rowsOf(answer)).toMatchObject(rowsOf(body));
  else expect({ answer }).toMatchObject({ answer: withRisingRevisions(body) });
});

test("the password still signs in", async () => {
  const { user } = await call("signIn", { body: { email: released.email, password: PASSWORD } });
  expect(user.email).toBe(released.email);
});

test("the stored matrix is the owner's alone, and their email is unconfirmed", async () => {
  const { code } = await call("createGrant", { body: { role: "manager", vehicleId: offline.id } });
  const partner = await world.account();
  await partner.call("acceptGrant", { body: { code } });
  expect((await call("readSettings", offline)).notify.engine).toBe("silent");
  expect((await partner.call("readSettings", offline)).notify.engine).toBe("off");
  expect(await call("readProfile")).toMatchObject({ emailConfirmed: false, language: "en" });
});

test("the unsent push goes, once", async () => {
  world.clock.advance(2000);
  await world.jobsDone();
  expect(world.pushesOf(alarmed)).toMatchObject([
    { token: "phone-of-format-1", title: "In alarm", payload: { category: "alarm" } },
  ]);
});

test("the alarm that is sounding is open, and no other", async () => {
  const [event] = await list("listEvents", alarmed);
  const open = (await call("listVehicles")).flatMap(({ openAlarm }) => openAlarm ?? []);
  expect(open).toMatchObject([{ id: event.alarmId, eventId: event.id, code: 101 }]);
  expect(await call("readAlarm", open[0])).toMatchObject({ openedAt: event.occurredAt });
});

test("synced settings count as confirmed, and pending ones don't", async () => {
  expect(await call("readSettings", alarmed)).toMatchObject({ confirmed: { heaterCutoffV: 11.8 } });
  const pending = await call("readSettings", offline);
  expect(pending).toMatchObject({ confirmed: null, requestedAt: pending.updatedAt });
});

test("the pending settings and the queued command reach their unit", async () => {
  const link = await world.link(offline.card);
  const settings = await link.next("settings");
  expect(settings).toMatchObject({ shockSens: 9, heaterCutoffV: 12.1 });
  link.send({ type: "settings_result", version: settings.version, ok: true });

  await link.report({ state: reading() });
  expect(await link.next("command")).toMatchObject({ id: released.commandId, command: "arm" });
  link.send({ type: "result", id: released.commandId, ok: true });
  await link.report();
  expect(await call("readCommand", { id: released.commandId })).toMatchObject({ status: "done" });
  expect(await call("readSettings", offline)).toMatchObject({ status: "synced", shockSens: 9 });
});

test("the unfiled fixes become a trip", async () => {
  await world.tripsSettled();
  expect(await list("listTrips", unfiled)).toMatchObject([{ distanceKm: expect.closeTo(10, 1) }]);
});

test("the van in alarm is still watched from where it was armed, and since its battery sank", async () => {
  const link = await world.link(alarmed.card);
  expect(link.welcome.lastSeq).toBe(8);
  const state = { ...doorAlarm().state, batteryV: 11.7 };
  await link.report({ state });
  expect(await call("readState", alarmed)).toMatchObject({ alarmCause: { code: 101 } });

  for (const lat of [48.006, 48.007, 48.008]) {
    world.clock.advance(MINUTE_MS);
    await link.report({ state, fix: fixAt(lat) });
  }
  const codes = (await list("listEvents", alarmed)).map(({ code }) => code);
  expect(codes).toEqual([150, 301, 101]);

  const [moved, , door] = await list("listEvents", alarmed);
  expect(moved.alarmId).toBe(door.alarmId);
  expect(await call("closeAlarm", { id: door.alarmId })).toMatchObject({ closedWith: "close" });
});

test("the trip under way carries on under its id, and the one before it stays as it was", async () => {
  const [underWay, earlier] = await list("listTrips", driving);
  const link = await world.link(driving.card);
  world.clock.advance(10 * MINUTE_MS);
  await link.backlog(range(41, 50).map(stepsFrom(dumpedMs - 40 * MINUTE_MS)));
  await world.tripsSettled();
  expect(await list("listTrips", driving)).toMatchObject([
    { id: underWay.id, startAt: underWay.startAt, distanceKm: expect.closeTo(55.6, 1) },
    earlier,
  ]);
  expect((await call("readTrip", underWay)).points).toHaveLength(51);
});

test("the half-erased vehicle is erased to the end, and its unit can be added again", async () => {
  await expect.poll(() => dump(world.db)).not.toContain(removed.id);
  expect(await linkCard(await world.account(), removed.card)).toMatchObject({
    state: null,
    newPin: expect.any(String),
  });
});

test("an owner from before keeps the PIN when adding the unit again", async () => {
  await call("removeVehicle", unfiled);
  expect(await linkCard({ call }, unfiled.card)).not.toHaveProperty("newPin");
});
