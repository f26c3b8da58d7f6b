import { readFile } from "node:fs/promises";
import { DAY_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import pg from "pg";
import { expect, test } from "vitest";
import { apiClient } from "../../dev/tools/api-client";
import { about } from "../support/about";
import { itinerary } from "../support/itinerary";
import { fixAt, reading } from "../support/reports";
import { columnsHolding } from "../support/stored-values";
import { setUpWorld } from "../support/world";
import released from "./formats/1.json";

const dumpedMs = Date.parse(released.dumpedAt);
const { id, card } = released.vehicles.offline;
let stored;

const world = setUpWorld({
  async beforeStart(databaseUrl) {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    for (const file of ["1.sql", "1-trips.sql"]) {
      await client.query(await readFile(new URL(`formats/${file}`, import.meta.url), "utf8"));
    }
    await client.query(
      `INSERT INTO public.events (id, vehicle_id, occurred_at, code, category, snapshot)
       VALUES (gen_random_uuid(), $1, $2, 401, 'engine', '{}')`,
      [id, toInstant(dumpedMs - DAY_MS)],
    );
    ({ rows: stored } = await client.query(
      `SELECT id, distance_km AS "distanceKm", max_kmh AS "maxKmh", false AS carried
       FROM public.trips WHERE vehicle_id = $1 ORDER BY start_ms`,
      [id],
    ));
    await client.end();
    world.clock.advance(dumpedMs + DAY_MS - world.clock.now());
  },
});

const call = (route, input) => apiClient(world.url, released.token).call(route, input);

async function tripsAfter(reports) {
  if (reports) await (await world.link(card)).backlog(reports);
  await world.tripsSettled();
  const { items } = await call("listTrips", { id });
  return Promise.all(items.reverse().map((trip) => call("readTrip", { id: trip.id })));
}

test("trips that today's rules would find otherwise keep their figures and a track", async () => {
  const trips = await tripsAfter();
  expect(trips).toMatchObject(stored);
  expect(trips.map(({ maxKmh }) => maxKmh)).toEqual([185, 185, 185, 185, 0]);
  expect(trips.map(({ points }) => points.length)).toEqual([21, 21, 21, 11, 7]);
});

test("two rentals that meet inside such a trip add up to the stored distances", async () => {
  const trips = await tripsAfter();
  const edges = [trips[0].startAt, trips[1].points[5].t, toInstant(dumpedMs)];
  const driven = [];
  for (const [startAt, dueAt] of [edges, edges.slice(1)]) {
    const body = { reference: "B-1", startAt, dueAt, returnedAt: dueAt };
    driven.push((await call("handOver", { id, body })).statement.drivenKm);
  }
  expect(driven[0]).toEqual(about(stored[0].distanceKm + stored[1].distanceKm / 4));
  const total = stored.reduce((sum, { distanceKm }) => sum + distanceKm, 0);
  expect(driven[0] + driven[1]).toBeCloseTo(total, 9);
});

test("they stay when the vehicle moves on, and an ignition event from before shows that it is towed", async () => {
  const before = await tripsAfter();
  const origin = before.at(-1).points.at(-1);
  const tow = itinerary({ origin, startMs: dumpedMs + MINUTE_MS })
    .park(60)
    .carry(30, 60)
    .park(60);
  const trips = await tripsAfter(tow.reports());
  expect(trips).toMatchObject([...stored, { carried: true, distanceKm: about(30) }]);
  expect(trips.map(({ points }) => points.length)).toEqual([21, 21, 21, 11, 7, 16]);
});

test("a fix that was stored before changes nothing when it comes again", async () => {
  const before = await tripsAfter();
  const { t, lat } = before[1].points[5];
  const again = { at: t, fix: fixAt(lat, 11, 185), state: reading({ ignition: true }) };
  expect(await tripsAfter([again])).toEqual(before);
});

test("a late fix brings today's rules to its own trip alone, and its ignition to no other", async () => {
  const [first, ...others] = await tripsAfter();
  const [from, to] = first.points.slice(5);
  const trips = await tripsAfter([
    {
      at: toInstant(Date.parse(from.t) + MINUTE_MS / 2),
      fix: fixAt((from.lat + to.lat) / 2, 11, 185),
      state: reading({ ignition: true }),
    },
    { at: toInstant(Date.parse(first.endAt) + 1000), state: reading({ ignition: false }) },
  ]);
  expect(trips[0]).toMatchObject({ ...stored[0], distanceKm: about(33.3), maxKmh: about(100) });
  expect(trips[0].points).toHaveLength(22);
  expect(trips.slice(1)).toMatchObject(
    others.map((trip) => ({ ...trip, points: trip.points.map(({ kmh, ...place }) => place) })),
  );
});

test("erasing the first half of a stored drive clears its checkpoints, and keeps its figures", async () => {
  const { id } = released.vehicles.driving;
  const read = async () => call("readTrip", (await call("listTrips", { id })).items[0]);
  const { points, startAt, endAt, distanceKm, maxKmh } = await read();
  const half = Math.floor(points.length / 2);
  const body = { reference: "B-2", startAt, dueAt: endAt, returnedAt: points[half].t };
  await call("eraseRentalPositions", await call("handOver", { id, body }));
  expect(await read()).toMatchObject({
    startAt,
    distanceKm,
    maxKmh,
    points: points.slice(half + 1),
  });

  for (const other of await call("listVehicles"))
    if (other.id !== id) await call("removeVehicle", other);
  // The road runs due north, so only the latitude tells its points apart.
  const erased = points.slice(1, half + 1).map(({ lat }) => ({ lat, lon: lat }));
  expect(await columnsHolding(world.db, erased)).toEqual([]);
});
