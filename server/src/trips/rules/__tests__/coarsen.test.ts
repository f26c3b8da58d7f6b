import { expect, test } from "vitest";
import { itinerary } from "../../../../../test/support/itinerary";
import { coarsenDrift } from "../coarsen";
import { feed, newTripFinder } from "../trip-finder";

function coarsenAfterAnHour(plan) {
  const [finder, samples] = [newTripFinder(), plan.samples()];
  feed(
    finder,
    samples.splice(
      0,
      samples.findIndex(({ t }) => t >= plan.at(60)),
    ),
  );
  return { exact: samples, coarse: coarsenDrift(finder, samples) };
}

test.each([
  ["drifts", { noiseM: 8 }],
  ["drifts without speeds", { noiseM: 8, speeds: false }],
  ["repeats its position", {}],
])("a parked phone that %s every second keeps a fix every 15", (_, unit) => {
  const { exact, coarse } = coarsenAfterAnHour(
    itinerary(unit).drive(1, 60).park(89, { everyS: 1 }),
  );
  expect([exact.length, coarse.length]).toEqual([1801, 205]);
});

test("fixes that come every two minutes stay exactly as they are", () => {
  const { exact, coarse } = coarsenAfterAnHour(itinerary({ noiseM: 8 }).park(600));
  expect(coarse).toEqual(exact);
});

test("a change of the ignition stays, and so do the fixes around a gap", () => {
  const often = { everyS: 5 };
  const plan = itinerary({ noiseM: 8 })
    .park(70, often)
    .idle(0.1, often)
    .park(9.9, often)
    .park(10, { silent: true })
    .park(10, often);
  const { exact, coarse } = coarsenAfterAnHour(plan);
  const beforeGap = exact.findLastIndex(({ t }) => t < plan.at(85));
  const kept = [
    exact.find(({ ignition }) => ignition),
    ...exact.slice(beforeGap - 5, beforeGap + 7),
  ];
  expect(coarse).toEqual(expect.arrayContaining(kept));
  expect(coarse.length).toBeLessThan(exact.length / 2);
});

test("a slow tow is left alone, since it shows in a track", () => {
  const plan = itinerary({ noiseM: 2 }).park(70).carry(1, 5, { everyS: 5 }).park(30, { everyS: 5 });
  const { exact, coarse } = coarsenAfterAnHour(plan);
  expect(coarse).toBe(exact);
});
