import { HOUR_MS, MINUTE_MS, SECOND_MS, toInstant } from "@vanwarden/contract";
import { beforeAll, describe, expect, test } from "vitest";
import { registerPhone } from "../support/accounts";
import { itinerary } from "../support/itinerary";
import { doorAlarm, driveAt, fixAt, reading, withCodes } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();

describe("a guest whose time begins during a trip", () => {
  let guest;
  let id;
  let sinceMs;
  let earlier;
  let shared;

  // 20 km at 120 km/h, and then a kilometre each minute, of which the last 10 are the guest's.
  beforeAll(async () => {
    const vehicle = await world.vehicle();
    const hourMs = Math.floor(world.clock.now() / HOUR_MS - 5) * HOUR_MS;
    sinceMs = hourMs + 15 * MINUTE_MS;
    await vehicle.link.backlog([
      ...driveAt(90, hourMs - 2 * HOUR_MS, 10, 48 - 15 / 111.2),
      ...driveAt(120, hourMs, 10),
      ...driveAt(60, hourMs + 10 * MINUTE_MS, 15, 48 + 20 / 111.2).slice(1),
      ...driveAt(30, hourMs + 2 * HOUR_MS, 10, 48 + 35 / 111.2),
    ]);
    await world.tripsSettled();
    [, shared, earlier] = await vehicle.trips();
    id = vehicle.id;
    guest = await world.person(vehicle, "guest", { from: sinceMs });
  });

  test("gets only their part of it in the list, its totals, its filters and the CSV", async () => {
    const { items, totals } = await guest.call("listTrips", { id });
    expect(items).toHaveLength(2);
    expect(items[1]).toMatchObject({
      id: shared.id,
      startAt: toInstant(sinceMs),
      distanceKm: expect.closeTo(10, 1),
      maxKmh: 60,
    });
    expect(items[1].startAddress).not.toBe(shared.startAddress);
    expect(totals).toMatchObject({ trips: 2, distanceKm: expect.closeTo(15, 1), durationMin: 20 });

    for (const query of [{ overKmh: 70 }, { minKm: 11 }, { to: toInstant(sinceMs) }])
      expect((await guest.call("listTrips", { id, query })).totals.trips).toBe(0);
    const rows = (await guest.call("exportTrips", { id })).trim().split("\n");
    expect(rows).toHaveLength(3);
    expect(rows[2]).toContain("10.00,10.0,60.0,60.0");
  });

  test("gets only their part of its track, and no earlier trip", async () => {
    const { points, ...summary } = await guest.call("readTrip", shared);
    expect(summary).toEqual((await guest.call("listTrips", { id })).items[1]);
    expect([points.length, points[0].t]).toEqual([11, toInstant(sinceMs)]);
    expect((await guest.call("exportTrack", shared)).match(/<trkpt /g)).toHaveLength(11);
    for (const route of ["readTrip", "exportTrack"])
      expect((await guest.attempt(route, earlier)).status).toBe(404);
  });

  test("finds no position from before", async () => {
    const at = (ms) => guest.call("readPastPosition", { id, query: { at: toInstant(ms) } });
    expect(await at(sinceMs - 1)).toMatchObject({ status: "unknown", lat: null, tripId: null });
    expect(await at(sinceMs)).toMatchObject({ status: "driving", kmh: 60, tripId: shared.id });
  });
});

test("a trip that bridges a gap shows a guest no place from before their time", async () => {
  const vehicle = await world.vehicle();
  const plan = itinerary({ startMs: world.clock.now() - 9 * HOUR_MS, ignition: false });
  plan.park(10).park(300, { silent: true }).drive(20, 60, { silent: true }).drive(10, 60).park(20);
  await vehicle.link.backlog(plan.reports());
  await world.tripsSettled();
  const [whole] = await vehicle.trips();
  const guest = await world.person(vehicle, "guest", { from: plan.at(120) });

  const { items, totals } = await guest.call("listTrips", vehicle);
  const { points, ...summary } = await guest.call("readTrip", whole);
  expect([items, totals.distanceKm]).toEqual([[summary], whole.distanceKm]);
  expect(summary.startAddress).not.toBe(whole.startAddress);
  expect(points[0].t).toBe(toInstant(plan.at(330)));
  const query = { at: whole.startAt };
  expect((await guest.call("readPastPosition", { id: vehicle.id, query })).lat).toBeNull();
});

test("a guest gets no trend hour that began before their time", async () => {
  const vehicle = await world.vehicle();
  const hourMs = Math.floor(world.clock.now() / HOUR_MS - 3) * HOUR_MS;
  await vehicle.link.backlog(
    [0, HOUR_MS].map((afterMs) => ({ at: toInstant(hourMs + afterMs), state: reading() })),
  );
  const guest = await world.person(vehicle, "guest", { from: hourMs + MINUTE_MS });
  const firstHour = async (account) => (await account.call("readTrends", vehicle))[0].hour;
  expect(await firstHour(vehicle.account)).toBe(toInstant(hourMs));
  expect(await firstHour(guest)).toBe(toInstant(hourMs + HOUR_MS));
});

test("a guest sees that an alarm is on, but no earlier event, not even one that arrives late", async () => {
  const vehicle = await world.vehicle();
  await vehicle.link.report(doorAlarm());
  const [before] = await vehicle.events();
  world.clock.advance(SECOND_MS);
  const guest = await world.person(vehicle, "guest");
  await registerPhone(guest, "guest");
  const phone = await world.phone(guest);

  await vehicle.link.backlog([{ ...withCodes(601), at: toInstant(world.clock.now() - MINUTE_MS) }]);
  await vehicle.link.report({ ...doorAlarm(), events: [{ code: 301 }] });
  await expect.poll(() => phone.all("event:new")).toMatchObject([{ code: 301 }]);
  await world.jobsDone();
  expect(world.pushesOf(vehicle).map(({ payload }) => payload.category)).not.toContain("gas");

  expect((await vehicle.state()).alarmCause.eventId).toBe(before.id);
  const state = await guest.call("readState", vehicle);
  const { items } = await guest.call("listEvents", {
    id: vehicle.id,
    query: { from: toInstant(0) },
  });
  expect([state.alarm, items.map(({ code }) => code)]).toEqual([true, [301]]);
  const everything = [state, items, phone.heard, await guest.call("listVehicles")];
  everything.push(await guest.call("listFleetEvents"));
  expect(JSON.stringify(everything)).not.toContain(before.id);
  expect((await guest.attempt("readEvent", before)).status).toBe(404);
});

test("a guest sees where the vehicle stands as their time begins, but no older position", async () => {
  const vehicle = await world.vehicle({ fix: fixAt(47.654) });
  world.clock.advance(MINUTE_MS);
  const prompt = await world.person(vehicle, "guest");
  expect((await prompt.call("readState", vehicle)).lat).toBe(47.654);

  world.clock.advance(HOUR_MS);
  const guest = await world.person(vehicle, "guest");
  const phone = await world.phone(guest);
  await vehicle.link.report(doorAlarm());
  await expect.poll(() => phone.all("event:new")).toHaveLength(1);
  const [event] = await vehicle.events();
  const everything = [phone.heard, await guest.call("readEvent", event)];
  for (const route of [
    "readState",
    "listVehicles",
    "listEvents",
    "listFleetEvents",
    "exportEvents",
  ])
    everything.push(await guest.call(route, vehicle));
  expect(JSON.stringify(everything)).not.toMatch(new RegExp(`47\\.654[0,]|${event.place.town}`));

  await vehicle.link.report({ state: reading(), fix: fixAt(47.654) });
  expect((await guest.call("readState", vehicle)).lat).toBe(47.654);
});

test("a guest sees an earlier command only while it is open, and gets neither its sender nor its key", async () => {
  const { id, account, link, statusOf } = await world.vehicle();
  const request = { id, body: { type: "disarm" }, idempotencyKey: "1" };
  const command = await account.call("sendCommand", request);
  await link.next("command");
  world.clock.advance(SECOND_MS);
  const guest = await world.person({ id, account }, "guest");
  const phone = await world.phone(guest);
  const unnamed = { id: command.id, sentBy: null };
  expect(await guest.call("readCommand", command)).toMatchObject(unnamed);
  expect(await guest.call("listVehicles")).toMatchObject([{ openCommand: unnamed }]);

  link.send({ type: "result", id: command.id, ok: true });
  await expect.poll(() => statusOf(command)).toBe("done");
  await expect.poll(() => phone.all("command:update")).toMatchObject([unnamed]);
  expect((await guest.attempt("readCommand", command)).status).toBe(404);
  expect((await guest.call("sendCommand", request)).id).not.toBe(command.id);
});
