import { expect, test } from "vitest";
import { itinerary } from "../../../../../test/support/itinerary";
import { coarsenDrift } from "../coarsen";
import { findParking } from "../parking";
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
  return { finder, exact: samples, coarse: coarsenDrift(finder, samples) };
}

function parkingAt(at, finder, samples) {
  const parking = findParking(structuredClone(finder), at);
  parking.take(samples);
  return parking.conclude();
}

test('"Where was it?" gives the very same answers afterwards', () => {
  const { finder, exact, coarse } = coarsenAfterAnHour(
    itinerary({ noiseM: 8 }).park(90, { everyS: 20 }),
  );
  const answers = (samples) => exact.map(({ t }) => parkingAt(t + 7000, finder, samples));
  expect(coarse).not.toEqual(exact);
  expect(answers(exact)).not.toContain(null);
  expect(answers(coarse)).toEqual(answers(exact));
});

const isRounded = ({ lat }) => lat === Number(lat.toFixed(7));

test.each([{}, { speeds: false }])("drift keeps every fix, to a centimetre: %o", (unit) => {
  const { exact, coarse } = coarsenAfterAnHour(
    itinerary({ ...unit, noiseM: 8 })
      .drive(1, 60)
      .park(89, { everyS: 1 }),
  );
  const near = (degrees) => expect.closeTo(degrees, 7);
  expect(coarse).toEqual(exact.map((fix) => ({ ...fix, lat: near(fix.lat), lon: near(fix.lon) })));
  expect(coarse.filter(isRounded).length).toBeGreaterThan(1700);
});

test("fixes that version 1.0.0 stored stay exactly as they are", () => {
  const plan = itinerary({ noiseM: 8 }).park(90, { everyS: 20 });
  for (const sample of plan.samples()) sample.ignition = null;
  const { finder, exact, coarse } = coarsenAfterAnHour(plan);
  expect(coarse).toEqual(exact);
  expect(parkingAt(exact[40].t, finder, coarse).lat).toBe(exact[40].lat);
});

test("fixes that come every two minutes stay exactly as they are", () => {
  const { exact, coarse } = coarsenAfterAnHour(itinerary({ noiseM: 8 }).park(600));
  expect(coarse).toEqual(exact);
});

test("the fixes around a gap stay as they are, since backlog may make them a trip's ends", () => {
  const often = { everyS: 5 };
  const plan = itinerary({ noiseM: 8 }).park(80, often).park(10, { silent: true }).park(10, often);
  const { exact, coarse } = coarsenAfterAnHour(plan);
  const beforeGap = exact.findLastIndex(({ t }) => t < plan.at(85));
  expect(coarse).toEqual(expect.arrayContaining(exact.slice(beforeGap - 5, beforeGap + 7)));
  expect(coarse.some(isRounded)).toBe(true);
});

test("a slow tow is left alone, since it shows in a track", () => {
  const plan = itinerary({ noiseM: 2 }).park(70).carry(1, 5, { everyS: 5 }).park(30, { everyS: 5 });
  const { exact, coarse } = coarsenAfterAnHour(plan);
  expect(coarse).toBe(exact);
});
