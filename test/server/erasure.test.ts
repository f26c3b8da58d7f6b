import { DAY_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { hasErasures } from "../../server/src/erasure/erase-positions";
import { postFixes } from "../../server/src/trips/fix-inbox";
import { hasFixesToPack } from "../../server/src/trips/pack-fixes";
import { itinerary } from "../support/itinerary";
import { columnsHolding } from "../support/stored-values";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
let roads = 0;

/** Each test has a road of its own. Its coordinates are negative, so no time or distance looks like one. */
function planFrom(daysAgo, unit) {
  const origin = { lat: -21 - 2 * roads, lon: -49 - roads++ };
  return itinerary({ origin, bearing: 45, startMs: world.clock.now() - daysAgo * DAY_MS, ...unit });
}

async function settle() {
  await expect.poll(() => hasErasures(world.db)).toBe(false);
  await world.tripsSettled();
  await expect.poll(() => hasFixesToPack(world.db)).toBe(false);
}

const figuresOf = ({ id, startAt, endAt, distanceKm, maxKmh, carried }) =>
  [id, startAt, endAt, distanceKm, maxKmh, carried].join();

async function vanWith(plan, reports = plan.reports()) {
  const vehicle = await world.vehicle();
  const { id, account, link } = vehicle;
  const at = (minutes) => toInstant(plan.at(minutes));
  const send = (more) => link.backlog(more).then(settle);
  await send(reports);
  return {
    ...vehicle,
    at,
    send,
    figures: async () => (await vehicle.trips()).map(figuresOf),
    tracks: async () =>
      Promise.all(
        (await vehicle.trips()).reverse().map(({ id }) => account.call("readTrip", { id })),
      ),
    lookUp: (minutes) => account.call("readPastPosition", { id, query: { at: at(minutes) } }),
    rent: (from, to) =>
      account.call("handOver", {
        id,
        body: { reference: "R", startAt: at(from), dueAt: at(to), returnedAt: at(to) },
      }),
    reread: (rentals) => Promise.all(rentals.map(({ id }) => account.call("readRental", { id }))),
    erase: ({ id }) => account.call("eraseRentalPositions", { id }).then(settle),
  };
}

const fixesBetween = (plan, from, to) =>
  plan.samples().filter(({ t, lat }) => lat && t >= plan.at(from) && t < plan.at(to));

test("an erased rental leaves no coordinate or address anywhere, and everything else as it was", async () => {
  // Hand-over at minute 70 and return at 560 both fall inside a trip.
  const plan = planFrom(3, { noiseM: 4 })
    .drive(20, 60)
    .park(30)
    .drive(50, 60)
    .park(400, { everyS: 20 })
    .drive(20, 120)
    .park(30)
    .drive(40, 60)
    .park(30)
    .carry(5, 30)
    .park(30);
  const withEvents = (reports) =>
    reports.map((report, n) => (n % 150 ? report : { ...report, events: [{ code: 201 }] }));
  const van = await vanWith(plan, withEvents(plan.reports()));
  const rentals = [await van.rent(0, 70), await van.rent(70, 560), await van.rent(560, 650)];
  const isInside = (at) => at >= van.at(70) && at < van.at(560);
  const [figures, tracks, events] = [await van.figures(), await van.tracks(), await van.events()];
  const addresses = [tracks[1].endAddress, tracks[2].endAddress, tracks[2].endPlace.de];
  const holders = () => columnsHolding(world.db, fixesBetween(plan, 70, 560), addresses);
  expect(await holders()).toEqual([
    ...["events.lat", "events.lon", "events.place", "events.snapshot", "fix_packs.samples"],
    ...["fixes.lat", "fixes.lon", "track_checkpoints.finder", "track_checkpoints.points"],
    ...["trips.end_place", "trips.start_place"],
  ]);

  async function expectErased() {
    expect(await holders()).toEqual([]);
    expect(await van.figures()).toEqual(figures);
    expect(await van.reread(rentals)).toEqual(
      rentals.map((rental, n) => ({ ...rental, positionsErased: n === 1 })),
    );
    const left = await van.tracks();
    expect(left.map(({ points }) => points)).toEqual(
      tracks.map(({ points }) => points.filter(({ t }) => !isInside(t))),
    );
    expect(left.map((trip) => [trip.positionsErased, trip.startAddress, trip.endAddress])).toEqual([
      [undefined, tracks[0].startAddress, tracks[0].endAddress],
      [true, tracks[1].startAddress, null],
      [true, null, null],
      [true, null, tracks[3].endAddress],
      [undefined, tracks[4].startAddress, tracks[4].endAddress],
    ]);
  }

  await van.erase(rentals[1]);
  await expectErased();
  const erased = { lat: null, address: null, snapshot: { lat: null, positionErased: true } };
  expect(await van.events()).toMatchObject(
    events.map((event) => (isInside(event.occurredAt) ? { id: event.id, ...erased } : event)),
  );
  expect(await van.lookUp(300)).toMatchObject({ status: "unknown", erased: true, lat: null });
  expect(await van.account.call("exportTrips", { id: van.id })).toContain(",erased,erased,");
  expect(await van.account.call("exportEvents", { id: van.id })).toContain(",erased,,,");
  expect(await van.account.call("exportTrack", tracks[2])).toMatch(/erased.*<trkseg>\s<\/trkseg>/);
  for (const minute of [69, 561]) expect((await van.lookUp(minute)).status).toBe("driving");

  await van.send(withEvents(plan.reports()));
  await van.erase(rentals[1]);
  await expectErased();
});

test("the last position goes from the state, a timer, later events and a trip that bridged a gap", async () => {
  const plan = planFrom(1).drive(10, 60).park(20);
  const van = await vanWith(plan);
  const { id, account, link } = van;
  const until = toInstant(world.clock.now() + DAY_MS);
  const timer = {
    time: "07:00",
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    timeZone: "UTC",
    minutes: 30,
    until,
  };
  await account.call("addHeaterTimer", { id, body: timer });
  await link.report({
    state: { ...plan.reports()[0].state, armMode: "armed" },
    events: [{ code: 201 }],
  });
  const holders = () => columnsHolding(world.db, fixesBetween(plan, 0, 31));
  expect(await holders()).toEqual(expect.arrayContaining(["heater_timers.spot", "units.watch"]));

  await van.erase(await van.rent(0, 40));
  await link.report({ events: [{ code: 202 }] });
  await van.send(plan.reports());
  expect(await holders()).toEqual([]);
  expect(await van.state()).toMatchObject({ lat: null, armMode: "armed" });

  const bridged = planFrom(1)
    .drive(10, 60)
    .park(20)
    .park(60, { silent: true })
    .drive(5, 60, { fixes: false })
    .drive(10, 60)
    .park(20);
  const other = await vanWith(bridged);
  const [figures, [{ endAddress }]] = [await other.figures(), await other.tracks()];
  await other.erase(await other.rent(0, 40));
  await other.send(bridged.reports());
  expect(await columnsHolding(world.db, fixesBetween(bridged, 0, 40), [endAddress])).toEqual([]);
  expect(await other.figures()).toEqual(figures);
});

test("an earlier event loses the later position that version 1.0.0 gave it", async () => {
  const plan = planFrom(1).drive(10, 60).park(20);
  const van = await vanWith(plan, [{ at: toInstant(plan.at(-60)), events: [{ code: 201 }] }]);
  const [{ lat, lon, t }] = fixesBetween(plan, 5, 6);
  await world.db.query("UPDATE events SET snapshot = snapshot::jsonb || $2 WHERE vehicle_id = $1", [
    van.id,
    { lat, lon, fixAt: toInstant(t) },
  ]);
  expect(await columnsHolding(world.db, [{ lat, lon }])).toEqual(["events.snapshot"]);
  await van.erase(await van.rent(0, 30));
  expect(await columnsHolding(world.db, [{ lat, lon }])).toEqual([]);
});

test("a drive that goes on after the erasure, and the next renter's late backlog, still count", async () => {
  const plan = planFrom(1).drive(30, 60).park(60).drive(10, 60).park(30);
  const sentBy = (minute) => plan.reports().filter(({ at }) => at <= toInstant(plan.at(minute)));
  const van = await vanWith(plan, sentBy(20));
  const rentals = [await van.rent(0, 10), await van.rent(10, 120)];
  const [frozen] = await van.figures();
  await van.erase(rentals[0]);
  await van.send(plan.reports());

  expect((await van.figures()).at(-1)).toBe(frozen);
  const [first, next] = await van.reread(rentals);
  expect(first.statement).toEqual(rentals[0].statement);
  const untouched = await (await vanWith(plan)).rent(10, 120);
  expect(next.statement.drivenKm).toBeCloseTo(untouched.statement.drivenKm, 6);
});

test("the next renter's late backlog counts also inside the trip that the erasure crosses", async () => {
  const plan = planFrom(1).drive(20, 60).drive(35, 140).drive(15, -60).drive(20, 60).park(30);
  const isLate = ({ at }) => at > toInstant(plan.at(5)) && at < toInstant(plan.at(55));
  const van = await vanWith(
    plan,
    plan.reports().filter((report) => !isLate(report)),
  );
  const rentals = [await van.rent(0, 10), await van.rent(10, 90)];
  await van.erase(rentals[0]);
  expect(await van.reread(rentals)).toMatchObject(rentals.map(({ statement }) => ({ statement })));
  await van.send(plan.reports().filter(isLate).reverse());

  const [first, next] = await van.reread(rentals);
  expect(first.statement).toEqual(rentals[0].statement);
  expect(next.statement).toMatchObject({
    status: "final",
    drivenKm: expect.closeTo(80, 0),
    maxKmh: 140,
    speeding: { times: 1 },
    gaps: [],
  });
  expect(await van.trips()).toMatchObject([
    { distanceKm: expect.closeTo(first.statement.drivenKm + next.statement.drivenKm), maxKmh: 140 },
  ]);
});

test("a cut through erased positions is an estimate, and undoing it brings the statement back", async () => {
  const plan = planFrom(1).drive(35, 140).park(30).drive(35, 140).drive(30, 60).park(30);
  const van = await vanWith(plan);
  const [erased, next] = [await van.rent(0, 50), await van.rent(50, 110)];
  await van.erase(erased);
  const correct = async ({ id }, body) =>
    (await van.account.call("correctRental", { id, body })).statement;

  expect(await correct(erased, { returnedAt: van.at(10) })).toMatchObject({ status: "estimated" });
  expect(await correct(erased, { returnedAt: van.at(50) })).toEqual(erased.statement);
  expect(await correct(next, { startAt: van.at(70) })).toMatchObject({
    status: "final",
    drivenKm: expect.closeTo(20, 0),
    maxKmh: 60,
    speeding: { times: 0 },
  });
});

test("a silence that runs through erased rentals stays in every statement", async () => {
  const plan = planFrom(1)
    .park(20)
    .park(150, { silent: true })
    .drive(5, 60, { silent: true })
    .park(60);
  const van = await vanWith(plan);
  const rentals = [await van.rent(10, 100), await van.rent(100, 140), await van.rent(140, 200)];
  for (const rental of rentals.slice(0, 2)) await van.erase(rental);
  expect(rentals.map(({ statement }) => statement.gaps.length)).toEqual([1, 1, 1]);
  expect(await van.reread(rentals)).toMatchObject(rentals.map(({ statement }) => ({ statement })));
});

test("a long erasure goes on after a restart, and clears the checkpoints of the parked weeks after it", async () => {
  const plan = planFrom(30, { everyS: 1, ignition: false })
    .drive(60, 10)
    .park(10)
    .carry(0.02, 0.6)
    .park(6 * 24 * 60, { everyS: 20 });
  const van = await vanWith(plan, plan.reports().slice(0, 1));
  const fixes = plan.samples().map((sample) => ({ ...sample, vehicleId: van.id }));
  while (fixes.length > 0) await postFixes(world.db, fixes.splice(0, 10_000), world.clock.now());
  await settle();
  const [rental, figures] = [await van.rent(0, 371), await van.figures()];
  const answer = van.account.attempt("eraseRentalPositions", { id: rental.id }).catch(() => {});
  await expect.poll(() => hasErasures(world.db), { interval: 5 }).toBe(true);
  await Promise.all([world.restart(), answer]);
  await settle();
  expect(await columnsHolding(world.db, fixesBetween(plan, 0, 371))).toEqual([]);
  expect(await van.figures()).toEqual(figures);
});

test("positions are kept for ever, or for as long as the owner says", async () => {
  const plan = planFrom(32)
    .drive(10, 60)
    .park(20)
    .park(3 * 24 * 60, { silent: true })
    .carry(0.02, 0.6, { silent: true })
    .park(20)
    .drive(10, 60)
    .park(20);
  const van = await vanWith(plan);
  const { id, account } = van;
  const [rental, figures] = [await van.rent(0, 4390), await van.figures()];
  const erasedTrips = async () => (await van.trips()).filter((trip) => trip.positionsErased).length;
  const keepFor = (keepPositionsDays) =>
    account.attempt("setRetention", { id, body: { keepPositionsDays } });
  expect((await keepFor(0)).status).toBe(400);
  expect(await erasedTrips()).toBe(0);

  expect((await keepFor(30)).body.keepPositionsDays).toBe(30);
  await expect.poll(erasedTrips).toBe(1);
  expect(await columnsHolding(world.db, fixesBetween(plan, 0, 30))).toEqual([]);
  world.clock.advance(2 * DAY_MS + MINUTE_MS);
  await expect.poll(erasedTrips).toBe(2);
  expect(await columnsHolding(world.db, fixesBetween(plan, 0, 5000))).toEqual([]);
  expect(await van.figures()).toEqual(figures);
  expect(await van.reread([rental])).toEqual([{ ...rental, positionsErased: true }]);
  expect((await keepFor(null)).body).not.toHaveProperty("keepPositionsDays");
});
