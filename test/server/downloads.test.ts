import { DAY_MS, toInstant } from "@vanwarden/contract";
import { beforeAll, expect, test } from "vitest";
import { postFixes } from "../../server/src/trips/fix-inbox";
import { waitingFor } from "../support/locks";
import { range } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
let vehicle;
let fixes;
let trip;

beforeAll(async () => {
  vehicle = await world.vehicle();
  const startMs = world.clock.now() - DAY_MS;
  fixes = range(0, 4000).map((n) => ({
    t: startMs + n * 1000,
    lat: 48 + n / 5000,
    lon: 11,
    kmh: 80,
  }));
  await postFixes(
    world.db,
    fixes.map((fix) => ({ ...fix, vehicleId: vehicle.id })),
  );
  await world.tripsSettled();
  [trip] = await vehicle.trips();
});

test("a trip of several chunks arrives whole, for many readers at once", async () => {
  const read = (maxPoints) =>
    vehicle.account.call("readTrip", { id: trip.id, query: { maxPoints } });
  const [thinned, ...wholes] = await Promise.all([read(100), ...range(1, 5).map(() => read())]);
  const points = fixes.map((fix) => ({ ...fix, t: toInstant(fix.t) }));
  for (const whole of wholes) expect(whole).toEqual({ ...trip, points });
  expect(thinned.points.length).toBeLessThanOrEqual(100);
  expect([thinned.points[0], thinned.points.at(-1)]).toEqual([points[0], points.at(-1)]);
});

test("the GPX has every chunk, and leaves out of a stored name what XML can't hold", async () => {
  await world.db.query("UPDATE vehicles SET name = $2 WHERE id = $1", [
    vehicle.id,
    "Big\uFFFF Blue\uFFFE",
  ]);
  const gpx = await vehicle.account.call("exportTrack", trip);
  expect(gpx).toContain("<name>Big Blue</name>");
  expect(gpx.match(/<trkpt /g)).toHaveLength(fixes.length);
});

test("while 50 reads of a track wait for the database, commands and the live feed go on", async () => {
  const { account, id, link, command } = vehicle;
  const phone = await world.phone(account);
  const reads = [
    () => account.attempt("readTrip", trip),
    () => account.attempt("exportTrack", trip),
    () => account.attempt("readPastPosition", { id, query: { at: trip.startAt } }),
  ];
  let answers;
  await world.db.transaction(async (tx) => {
    await tx.query("LOCK track_checkpoints");
    answers = Promise.all(range(1, 50).map((n) => reads[n % reads.length]()));
    await expect.poll(() => waitingFor(tx)).toHaveLength(2);

    expect((await command("panic_on")).status).toBe(201);
    await link.next("command");
    await expect.poll(() => phone.all("command:update")).not.toEqual([]);
  });
  expect(new Set((await answers).map(({ status }) => status))).toEqual(new Set([200]));
});
