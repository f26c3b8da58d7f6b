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
  ignition: fc.constantFrom(true, true, false, false, undefined),
  stateEvery: fc.constantFrom(1, 24),
  receiver: fc.constantFrom("good", "good", "good", "frozen", "blind"),
});

function toSamples(stretches) {
  let [t, lat] = [Date.UTC(2026, 0), 40];
  return stretches.flatMap(({ fixes, everyS, kmh, gapS, jumpKm, strayAt, receiver, ...unit }) => {
    t += gapS * 1000;
    lat += jumpKm / 111;
    const frozen = receiver === "frozen" && { lat, lon: 11 };
    return Array.from({ length: fixes }, (_, n) => {
      t += everyS * 1000;
      lat += (kmh * everyS) / 3600 / 111;
      const lon = 11 + (n === strayAt ? 0.07 : (n % 3) * 0.0001);
      const fix = { lat, lon, kmh: unit.knowsSpeed ? kmh : null, ...frozen };
      const ignition = n % unit.stateEvery === 0 ? unit.ignition : undefined;
      return receiver === "blind"
        ? { t, ignition: unit.ignition ?? false }
        : { t, ...fix, ignition };
    });
  });
}

const fixesOf = (run) => run.flatMap(({ ignition, ...fix }) => ("lat" in fix ? [fix] : []));
const ignitionOf = (run) =>
  run.flatMap(({ t, ignition }) => (ignition === undefined ? [] : [{ t, ignition }]));

/** The same samples in runs that come shuffled, reversed, interleaved, repeated, and split by kind. */
const delivery = fc
  .tuple(
    fc.array(stretch, { minLength: 2, maxLength: 8 }).map(toSamples),
    fc.integer({ min: 2, max: 5 }),
    fc.constantFrom(1, 1, 2, 3),
  )
  .chain(([fixes, parts, strands]) => {
    const runOf = (index) =>
      Math.floor((index * parts) / fixes.length) * strands + (index % strands);
    const runs = Array.from({ length: parts * strands }, (_, run) =>
      fixes.filter((_, index) => runOf(index) === run),
    );
    const split = strands === 1 ? [...runs.map(fixesOf), ...runs.map(ignitionOf)] : runs;
    const all = [...split, runs[0].toReversed()];
    return fc.record({
      fixes: fc.constant(fixes),
      batches: fc.shuffledSubarray(all, { minLength: all.length }),
    });
  });

function tripsInOnePass(fixes) {
  const finder = newTripFinder();
  const found = [feed(finder, fixes), conclude(finder)];
  const points = found.flatMap((each) => each.points);
  return found
    .flatMap((each) => each.trips)
    .map(({ start, end, distanceM, maxKmh, carried }) => ({
      carried,
      distanceKm: distanceM / 1000,
      maxKmh,
      points: points.filter(({ t }) => t >= start.t && t <= end.t),
    }));
}

test("any order, batching or repetition of fixes and ignition gives the same trips", async () => {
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
        const { carried, distanceKm, maxKmh, points } = await account.call("readTrip", { id });
        stored.push({
          carried,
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
});
