import { MINUTE_MS } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { about } from "../../../../../test/support/about";
import { itinerary, UNITS } from "../../../../../test/support/itinerary";
import { odometerOf } from "../../../trips/rules/odometer";
import { conclude, feed, newTripFinder } from "../../../trips/rules/trip-finder";
import { countriesAlong } from "../countries";
import { addUp } from "../figures";
import { measureLeg } from "../legs";

function tripsOf(plan) {
  const finder = newTripFinder();
  const found = [feed(finder, plan.samples()), conclude(finder)];
  const points = found.flatMap((each) => each.points);
  return found
    .flatMap((each) => each.trips)
    .map(({ start, end, distanceM, maxKmh, carried }) => ({
      ...{ startMs: start.t, endMs: end.t, distanceKm: distanceM / 1000, maxKmh, carried },
      track: points.filter(({ t }) => t >= start.t && t <= end.t),
    }));
}

function figuresOf(plan, fromMinute = -1, toMinute = 1e6, limitKmh = 130) {
  const terms = { fromMs: plan.at(fromMinute), toMs: plan.at(toMinute), limitKmh };
  const legs = tripsOf(plan)
    .filter(({ startMs, endMs }) => startMs < terms.toMs && endMs > terms.fromMs)
    .map((trip) => measureLeg(trip, trip.track, terms));
  return addUp(legs, { gaps: [], parkedIn: [] });
}

test.each(Object.entries(UNITS))("a trip is cut at the exact time, %s", (_name, unit) => {
  const plan = itinerary(unit).drive(30, 60).drive(60, 120);
  const [first, second] = [figuresOf(plan, -1, 22.51), figuresOf(plan, 22.51)];
  expect([first.drivenKm, second.drivenKm]).toEqual([about(22.51), about(67.49)]);
  expect(first.drivenKm + second.drivenKm).toBeCloseTo(tripsOf(plan)[0].distanceKm, 9);
  expect(first.maxKmh).toBeLessThan(65);
  expect(second.maxKmh).toEqual(about(120));
  expect([...first.gaps, ...second.gaps]).toEqual([]);
});

test("a train's distance and speed are not the driver's", () => {
  const plan = itinerary().drive(20, 80).park(30).carry(160, 160).drive(20, 80);
  expect(figuresOf(plan)).toMatchObject({
    drivenKm: about(40),
    carriedKm: about(160),
    maxKmh: 80,
    speeding: { times: 0 },
  });
  expect(figuresOf(plan, 75).carriedKm).toEqual(about(80));
});

test("speeding takes 30 s, hovering counts once, and each renter answers for their own part", () => {
  const plan = itinerary().drive(20, 120).drive(0.7, 135).drive(20, 120);
  expect(figuresOf(plan).speeding).toEqual({ times: 0, ms: 0 });

  const racing = itinerary().drive(14, 140).drive(1, 125).drive(14, 140).drive(20, 120);
  racing.drive(28, 140);
  expect(figuresOf(racing).speeding).toEqual({ times: 2, ms: about(24 * MINUTE_MS) });
  expect(figuresOf(racing, 15).speeding).toEqual({ times: 1, ms: about(12 * MINUTE_MS) });
  expect(figuresOf(racing, -1, 1e6, 140).speeding.times).toBe(0);
});

test("a stretch without positions is a gap for each rental that it touches", () => {
  const plan = itinerary().drive(10, 60).drive(20, 60, { fixes: false }).drive(10, 60);
  const minutesOf = ({ gaps }) => gaps.map(({ fromMs, toMs }) => (toMs - fromMs) / MINUTE_MS);
  expect(minutesOf(figuresOf(plan, -1, 15))).toEqual([about(5.05)]);
  expect(minutesOf(figuresOf(plan, 15))).toEqual([about(15)]);
  expect(minutesOf(figuresOf(plan, 31))).toEqual([]);
});

test("countries come in the order of the visit, and a border road visits none", () => {
  const southOfRosenheim = { origin: { lat: 47.85, lon: 12.1 }, bearing: 180 };
  const plan = itinerary(southOfRosenheim).drive(130, 60);
  expect(figuresOf(plan).countries).toEqual(["DE", "AT", "IT"]);
  expect(figuresOf(plan, 50, 70).countries).toEqual(["AT"]);

  const [freiburg, besideTheRhine] = [
    { lat: 48, lon: 7.85 },
    { lat: 48.5735, lon: 7.797 },
  ];
  expect(countriesAlong([freiburg, besideTheRhine])).toEqual(["DE"]);
});

test("a trip keeps its stored distance when its track measures otherwise, or is erased", () => {
  const plan = itinerary().drive(30, 60).drive(60, 120);
  const [trip] = tripsOf(plan);
  const halfway = plan.at(30);
  expect(odometerOf({ ...trip, distanceKm: 99 }, trip.track)(halfway)).toEqual(about(33));

  const withOnly = (kept) => odometerOf(trip, trip.track.filter(kept))(halfway);
  expect(withOnly(({ t }) => t >= halfway)).toEqual(about(30));
  expect(withOnly(({ t }) => t < halfway)).toEqual(about(30));
  expect(withOnly(() => false)).toEqual(about(45));
});
