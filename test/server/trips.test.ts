import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  tripPageSchema,
  tripSchema,
} from "@vanwarden/contract";
import { expect, test } from "vitest";
import { geodesicM } from "../../server/src/geo/distance";
import { drivesInARow } from "../support/itinerary";
import { fixAt, range, reading, stepsFrom } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
const minutesOf = ({ startAt, endAt }) => (Date.parse(endAt) - Date.parse(startAt)) / MINUTE_MS;

async function tripsAfter(vehicle, reports) {
  await vehicle.link.backlog(reports);
  await world.tripsSettled();
  return vehicle.trips();
}

test("six silent minutes and a restart leave one trip, which keeps its id", async () => {
  const vehicle = await world.vehicle();
  const step = stepsFrom(world.clock.now() - HOUR_MS);
  const [begun] = await tripsAfter(vehicle, range(0, 10).map(step));
  await world.restart();
  const trips = await tripsAfter(
    { ...vehicle, link: await world.link(vehicle.card) },
    range(16, 26).map(step),
  );

  expect(trips).toMatchObject([{ id: begun.id, distanceKm: expect.closeTo(28.9, 1) }]);
  expect(minutesOf(trips[0])).toBe(26);
});

test("a trip whose unit loses power is in progress for 15 minutes, and then ends at its last fix", async () => {
  const vehicle = await world.vehicle();
  const steps = range(0, 20).map(stepsFrom(world.clock.now() - 20 * MINUTE_MS));
  const trip = { distanceKm: expect.closeTo(22.2, 1), endAt: steps[20].at };
  await tripsAfter(vehicle, steps);
  world.clock.advance(14 * MINUTE_MS);
  expect(await vehicle.trips()).toMatchObject([{ ...trip, inProgress: true }]);
  world.clock.advance(MINUTE_MS);
  expect(await vehicle.trips()).toMatchObject([{ ...trip, inProgress: false }]);
});

test("a fix at 0,0 joins no track, and the voltage beside it is kept", async () => {
  const vehicle = await world.vehicle();
  const step = stepsFrom(world.clock.now());
  for (const n of range(0, 10)) {
    await vehicle.link.report(
      n === 1 ? { fix: fixAt(0, 0), state: reading({ batteryV: 12.4 }) } : step(n),
    );
    world.clock.advance(MINUTE_MS);
  }
  await world.tripsSettled();
  expect(await vehicle.trips()).toMatchObject([{ distanceKm: expect.closeTo(11.1, 1) }]);
  expect((await vehicle.state()).batteryV).toBe(12.4);
});

test("shuffled and repeated backlog gives one clean trip, and the pin never steps back", async () => {
  const vehicle = await world.vehicle();
  const step = stepsFrom(world.clock.now() - HOUR_MS);
  const pins = [];
  for (const n of [0, 1, 5, 4, 3, 2, 6, 2, 3, 4]) {
    await vehicle.link.backlog([step(n)]);
    pins.push((await vehicle.state()).lat);
  }
  await world.tripsSettled();
  const trips = await vehicle.trips();

  expect(pins).toEqual([0, 1, 5, 5, 5, 5, 6, 6, 6, 6].map((n) => step(n).fix.lat));
  expect(trips).toMatchObject([{ distanceKm: expect.closeTo(6.67, 2) }]);
  expect((await vehicle.account.call("readTrip", { id: trips[0].id })).points).toHaveLength(7);
});

test("late fixes that bridge a gap join two trips under the earlier one's id", async () => {
  const vehicle = await world.vehicle();
  const start = world.clock.now() - DAY_MS;
  const outAndBack = range(0, 60).map((n) => ({
    ...stepsFrom(start)(n),
    fix: fixAt(48.3 - Math.abs(30.5 - n) * 0.01, 11, 67),
  }));
  const halves = await tripsAfter(vehicle, [...outAndBack.slice(0, 20), ...outAndBack.slice(42)]);
  expect(halves).toHaveLength(2);
  expect(await tripsAfter(vehicle, outAndBack.slice(20, 42))).toMatchObject([
    { id: halves[1].id, endAt: halves[0].endAt },
  ]);
});

test("distance is the geodesic sum of the points, and the average is distance over hours", async () => {
  const vehicle = await world.vehicle();
  const start = world.clock.now() - DAY_MS;
  let along = 0;
  const winding = range(0, 2999).map((n) => {
    const kmh = 85 + Math.max(0, 20 - Math.abs(n - 1234));
    along += kmh / 85;
    return {
      at: toInstant(start + n * 1000),
      fix: fixAt(48 + along * 0.0002, 11 + Math.sin(along / 200) * 0.02, kmh),
    };
  });
  const [{ id }] = await tripsAfter(vehicle, winding);
  const trip = tripSchema.parse(await vehicle.account.call("readTrip", { id }));
  const lengthKm = ({ points }) =>
    points.slice(1).reduce((sum, point, n) => sum + geodesicM(points[n], point), 0) / 1000;

  expect(trip.points).toHaveLength(3000);
  expect(trip.distanceKm).toBeCloseTo(lengthKm(trip), 6);
  expect(trip.avgKmh).toBeCloseTo(trip.distanceKm / (minutesOf(trip) / 60), 6);

  for (const maxPoints of [3, 10, 200]) {
    const thin = await vehicle.account.call("readTrip", { id, query: { maxPoints } });
    expect(thin.points.length).toBeLessThanOrEqual(maxPoints);
    expect([thin.points[0], thin.points.at(-1)]).toEqual([trip.points[0], trip.points.at(-1)]);
    expect([thin.maxKmh, Math.max(...thin.points.map(({ kmh }) => kmh))]).toEqual([105, 105]);
    if (maxPoints === 200) expect(lengthKm(thin) / trip.distanceKm).toBeCloseTo(1, 2);
  }
});

test("filters and totals cover every page", async () => {
  const vehicle = await world.vehicle();
  const start = world.clock.now() - 10 * DAY_MS;
  await tripsAfter(
    vehicle,
    drivesInARow(range(0, 59).map((n) => [[60, 100, 120][n % 3], start + n * 2 * HOUR_MS, 10])),
  );
  const list = async (query) =>
    tripPageSchema.parse(await vehicle.account.call("listTrips", { id: vehicle.id, query }));

  const first = await list({});
  const second = await list({ cursor: first.nextCursor });
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(60);
  expect(second).toMatchObject({
    nextCursor: null,
    totals: { trips: 60, durationMin: 600, distanceKm: expect.closeTo(933.3, 0) },
  });
  expect((await list({ overKmh: 100 })).items.map(({ maxKmh }) => maxKmh)).toEqual(
    Array(20).fill(120),
  );
  expect((await list({ minKm: first.items[1].distanceKm })).totals.trips).toBe(40);

  const overlapping = await list({
    from: toInstant(start + 5 * MINUTE_MS),
    to: toInstant(start + 2 * HOUR_MS),
  });
  expect(overlapping.items).toMatchObject([
    { startAt: toInstant(start), startAddress: expect.stringMatching(/, Germany$/) },
  ]);
});
