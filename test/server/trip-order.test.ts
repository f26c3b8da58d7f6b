import fc from "fast-check";
import { expect, test } from "vitest";
import { postFixes } from "../../server/src/trips/fix-inbox";
import { conclude, feed, newTripFinder } from "../../server/src/trips/rules/trip-finder";
import { updateTrips } from "../../server/src/trips/update-trips";
import { newVehicle } from "../support/accounts";
import { setUpWorld } from "../support/world";

const world = setUpWorld();

const stretch = fc.record({
  fixes: fc.integer({ min: 1, max: 120 }),
  everyS: fc.constantFrom(1, 5, 60, 120),
  kmh: fc.constantFrom(0, 0, 3, 50, 110),
  gapS: fc.constantFrom(0, 0, 400, 2000),
  jumpKm: fc.constantFrom(0, 0, 0, 0.5, 30),
  strayAt: fc.nat(200),
  knowsSpeed: fc.boolean(),
});

function toFixes(stretches) {
  let [t, lat] = [Date.UTC(2026, 0), 40];
  return stretches.flatMap(({ fixes, everyS, kmh, gapS, jumpKm, strayAt, knowsSpeed }) => {
    t += gapS * 1000;
    lat += jumpKm / 111;
    return Array.from({ length: fixes }, (_, n) => {
      t += everyS * 1000;
      lat += (kmh * everyS) / 3600 / 111;
      return {
        t,
        lat,
        lon: 11 + (n === strayAt ? 0.07 : (n % 3) * 0.0001),
        kmh: knowsSpeed ? kmh : null,
      };
    });
  });
}

/** The same fixes in runs that come shuffled, reversed, interleaved and repeated. */
const delivery = fc
  .array(stretch, { minLength: 2, maxLength: 8 })
  .map(toFixes)
  .chain((fixes) =>
    fc
      .tuple(fc.integer({ min: 2, max: 6 }), fc.constantFrom(1, 1, 2, 3))
      .chain(([parts, strands]) => {
        const runOf = (index) =>
          Math.floor((index * parts) / fixes.length) * strands + (index % strands);
        const runs = Array.from({ length: parts * strands }, (_, run) =>
          fixes.filter((_, index) => runOf(index) === run),
        );
        const all = [...runs, runs[0].toReversed()];
        return fc.record({
          fixes: fc.constant(fixes),
          batches: fc.shuffledSubarray(all, { minLength: all.length }),
        });
      }),
  );

function tripsInOnePass(fixes) {
  const finder = newTripFinder();
  const found = [feed(finder, fixes), conclude(finder)];
  const points = found.flatMap((each) => each.points);
  return found
    .flatMap((each) => each.trips)
    .map(({ start, end, distanceM, maxKmh }) => ({
      distanceKm: distanceM / 1000,
      maxKmh,
      points: points.filter(({ t }) => t >= start.t && t <= end.t),
    }));
}

test("any order, batching or repetition of one set of fixes gives the same trips", async () => {
  const account = await world.account();
  let tripsCompared = 0;

  await fc.assert(
    fc.asyncProperty(delivery, async ({ fixes, batches }) => {
      const vehicle = await newVehicle(account, world.databaseUrl);
      for (const batch of batches) {
        await postFixes(
          world.db,
          batch.map((fix) => ({ ...fix, vehicleId: vehicle.id })),
        );
        await updateTrips(world.db, () => null);
      }
      await world.tripsSettled();

      const stored = [];
      for (const { id } of (await vehicle.trips()).reverse()) {
        const { distanceKm, maxKmh, points } = await account.call("readTrip", { id });
        stored.push({
          distanceKm,
          maxKmh,
          points: points.map((point) => ({ ...point, t: Date.parse(point.t) })),
        });
      }
      expect(stored).toEqual(tripsInOnePass(fixes));
      tripsCompared += stored.length;
    }),
    { seed: 20270107, numRuns: 80 },
  );
  expect(tripsCompared).toBeGreaterThan(80);
}, 120_000);
