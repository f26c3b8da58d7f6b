import { describe, expect, test } from "vitest";
import { about } from "../../../../../test/support/about";
import { itinerary, UNITS } from "../../../../../test/support/itinerary";
import { tripsOn } from "./found-trips";

describe.each(Object.entries(UNITS))("a unit that reports %s", (_, unit) => {
  const parked = () => itinerary(unit).park(10);

  test.each([0, 28, 54, 62, 100, 120, 161, 185, 360])(
    "100 km/h reported as %i is 100",
    (reports) => {
      const plan = parked().drive(100 / 3, 100, { reports });
      expect(tripsOn(plan)).toMatchObject([{ km: about(33.3), top: about(100) }]);
      expect(tripsOn(plan.park(20))).toMatchObject([{ km: about(33.3), top: about(100) }]);
    },
  );

  test.each([1, 3, 10])("%i fixes in a row at 185 set no top speed", (fixes) => {
    const wrongKm = (fixes * (unit.everyS ?? 5)) / 36;
    const plan = parked().drive(25, 100).drive(wrongKm, 100, { reports: 185 }).drive(25, 100);
    expect(tripsOn(plan.park(20))).toMatchObject([{ top: about(100) }]);
  });
});

test.each([
  { everyS: 1 },
  { everyS: 1, noiseM: 3 },
  { everyS: 5, noiseM: 6 },
  { everyS: 30 },
  { everyS: 60 },
  { everyS: 300 },
  { everyS: 1, speeds: false },
  { everyS: 5, speeds: false },
])("a real half minute at 150 counts for %j", (unit) => {
  const plan = itinerary(unit)
    .drive(885 / 36, 100)
    .drive(1.25, 150)
    .drive(25, 100);
  expect(tripsOn(plan)).toMatchObject([{ top: about(150) }]);
});
