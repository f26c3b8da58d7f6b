import { DAY_MS, HOUR_MS, MINUTE_MS, pastPositionSchema, toInstant } from "@vanwarden/contract";
import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";
import { updateTrips } from "../../server/src/trips/update-trips";
import { about } from "../support/about";
import { drivesInARow, itinerary } from "../support/itinerary";
import { range, reading } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
const startMs = Math.floor(Date.now() / DAY_MS - 60) * DAY_MS;
const plan = (unit) => itinerary({ startMs, ...unit });

/** Does the work itself, rather than wait up to two seconds for the server's next round. */
async function settle() {
  await updateTrips(world.db, () => null);
  await world.tripsSettled();
}

async function withHistory(reports) {
  const { account, id, link } = await world.vehicle();
  const vehicle = {
    id,
    link,
    call: (route, query) => account.call(route, { id, query }),
    lookUp: async (minutes) =>
      pastPositionSchema.parse(
        await vehicle.call("readPastPosition", { at: toInstant(startMs + minutes * MINUTE_MS) }),
      ),
    async send(backlog) {
      await link.backlog(backlog);
      await settle();
    },
  };
  await vehicle.send(reports);
  return vehicle;
}

test("a ferry is listed, exported and looked up as carried, and totalled apart", async () => {
  const reports = plan().drive(20, 80).park(30).carry(105, 35).drive(20, 80).reports();
  const vehicle = await withHistory(reports.map(({ at, fix }) => ({ at, fix })));
  expect((await vehicle.call("listTrips")).totals).toMatchObject({
    distanceKm: about(145),
    carriedKm: 0,
  });

  await vehicle.send(
    reports
      .filter(({ state }) => state)
      .map(({ at, state }) => ({ at, state }))
      .reverse(),
  );
  expect(await vehicle.call("listTrips")).toMatchObject({
    items: [{ carried: false }, { carried: true, maxKmh: 35 }, { carried: false }],
    totals: { trips: 3, distanceKm: about(40), durationMin: 30, carriedKm: about(105) },
  });
  const rows = parse(await vehicle.call("exportTrips"), { columns: true });
  expect(rows.map((row) => [row["Distance (km)"], row.Carried])).toEqual([
    ["20.00", ""],
    ["105.00", "yes"],
    ["20.00", ""],
  ]);
  expect(await vehicle.lookUp(120)).toMatchObject({ carried: true, kmh: 35 });
});

test("filters agree with the rounded figures that a list shows", async () => {
  const trips = plan({ everyS: 30 }).drive(9.97, 100.4).park(30).drive(9.94, 100.5).park(30);
  const vehicle = await withHistory(trips.reports());
  const topSpeeds = async (filter) =>
    (await vehicle.call("listTrips", filter)).items.map(({ maxKmh }) => maxKmh);

  expect(await topSpeeds({ minKm: 10 })).toEqual([100.4]);
  expect(await topSpeeds({ minKm: 10.01 })).toEqual([]);
  expect(await topSpeeds({ overKmh: 100 })).toEqual([100.5]);
  expect(await topSpeeds({ overKmh: 99.9 })).toEqual([100.5, 100.4]);
});

test("a look-up gives the range of its minute, also for a vehicle that sets off within it", async () => {
  const trip = plan()
    .park(10.5)
    .drive((290 / 3600) * 80, 80)
    .drive(2 / 3, 120)
    .drive(10, 80);
  const { lookUp } = await withHistory(trip.reports());
  expect(await lookUp(15)).toMatchObject({ kmh: 80, minuteKmh: { min: 80, max: 120 } });
  expect(await lookUp(16)).toMatchObject({ minuteKmh: { min: 80, max: 80 } });
  expect(await lookUp(10)).toMatchObject({ status: "parked", minuteKmh: { min: 0, max: 80 } });
  expect(await lookUp(9)).toMatchObject({ status: "parked", minuteKmh: null, tripId: null });
  expect(await lookUp(37)).toMatchObject({ status: "unknown", lat: null });
});

test("12 hours without a fix are parked, until backlog shows that the engine ran", async () => {
  const night = plan().drive(10, 60).park(10).park(720, { fixes: false }).park(10);
  const { lookUp, send } = await withHistory(night.reports());
  expect(await lookUp(100)).toMatchObject({ status: "parked" });
  await send([{ at: toInstant(night.at(601)), state: reading({ ignition: true }) }]);
  expect(await lookUp(100)).toMatchObject({ status: "unknown" });
  expect(await lookUp(700)).toMatchObject({ status: "unknown" });
});

test("a present state and a fix from long ago leave the history between them alone", async () => {
  const history = drivesInARow(range(0, 299).map((n) => [60, startMs + n * HOUR_MS, 9]));
  const vehicle = await withHistory(history);
  const versions = async () =>
    (
      await world.db.query(
        `SELECT xmin || '/' || at_ms AS version FROM track_checkpoints WHERE vehicle_id = $1
         UNION ALL SELECT xmin || '/' || id FROM trips WHERE vehicle_id = $1`,
        [vehicle.id],
      )
    ).map(({ version }) => version);
  const before = await versions();

  // Holds back the filing, so that both are new at once.
  await world.db.transaction(async (tx) => {
    await tx.query("SELECT pg_advisory_xact_lock(hashtext('fix_inbox'), 0)");
    await vehicle.link.report({ state: reading(), fix: history.at(-1).fix });
    await vehicle.link.backlog([{ at: toInstant(startMs + 1000), fix: history[0].fix }]);
  });
  await settle();

  const rewritten = (await versions()).filter((version) => !before.includes(version));
  expect(before.length).toBeGreaterThan(310);
  expect(rewritten.length).toBeGreaterThan(0);
  expect(rewritten.length).toBeLessThan(50);
});

test("a trip is in progress while its engine idles, and over once the ferry has left", async () => {
  const queue = plan({ startMs: world.clock.now() - 50 * MINUTE_MS - 1000 })
    .drive(10, 60)
    .idle(40);
  const idling = await withHistory(queue.reports());
  await idling.link.report({ state: reading({ ignition: true }) });
  const ferry = plan({ startMs: world.clock.now() - 20 * MINUTE_MS })
    .drive(10, 60)
    .carry(4, 30);
  const atSea = await withHistory(ferry.reports());

  expect((await idling.call("listTrips")).items).toMatchObject([{ inProgress: true }]);
  expect((await atSea.call("listTrips")).items).toMatchObject([
    { carried: true, inProgress: true },
    { carried: false, inProgress: false },
  ]);
});
