import { describe, expect, test } from "vitest";
import { about } from "../../../../../test/support/about";
import { itinerary, UNITS } from "../../../../../test/support/itinerary";
import { findParking } from "../parking";
import { whereOnTrack } from "../past-position";
import { conclude, feed, newTripFinder } from "../trip-finder";

function lookUp(plan, minutes) {
  const [at, finder] = [plan.at(minutes), newTripFinder()];
  const found = [feed(finder, plan.samples()), conclude(finder)];
  const trip = found
    .flatMap(({ trips }) => trips)
    .find(({ start, end }) => start.t <= at && end.t >= at);
  const track = found
    .flatMap(({ points }) => points)
    .filter(({ t }) => t >= trip?.start.t && t <= trip?.end.t);
  const onTrack = whereOnTrack(track, at);
  if (onTrack !== "standing") return onTrack;
  const parking = findParking(newTripFinder(), at);
  parking.take(plan.samples());
  return parking.conclude();
}

const PARKED = { status: "parked", kmh: 0 };
const BLIND = { fixes: false };

describe.each(Object.entries(UNITS))("a unit that reports %s", (_, unit) => {
  /** Parked until minute 10, then under way until minute 20. */
  const underWay = (changes) =>
    itinerary({ ...unit, ...changes })
      .park(10)
      .drive(20, 120);

  describe.each([true, false])("with ignition: %s", (ignition) => {
    test("nothing is known after a last fix at speed", () => {
      expect(lookUp(underWay({ ignition }), 34)).toBeNull();
      expect(lookUp(underWay({ ignition }).drive(20, 120, { reports: 0 }), 34)).toBeNull();
    });

    test("a last fix at rest speaks for a quarter of an hour", () => {
      const plan = underWay({ ignition }).park(10);
      expect([lookUp(plan, 44), lookUp(plan, 46)]).toMatchObject([PARKED, null]);
    });

    test("a frozen position is not parked", () => {
      const plan = underWay({ ignition }).drive(24, 80, { frozen: true }).drive(20, 80).park(20);
      expect([22, 29, 36].map((minutes) => lookUp(plan, minutes))).toEqual([null, null, null]);
    });

    test("12 hours without a fix, and then the same spot, are parked", () => {
      const plan = underWay({ ignition }).park(10).park(720, BLIND).drive(20, 80);
      expect(lookUp(plan, 400)).toMatchObject(PARKED);
    });
  });

  test("but not if the ignition was on in between", () => {
    const plan = underWay().park(10).park(300, BLIND).idle(120, BLIND).park(300, BLIND).park(10);
    expect([100, 400, 700].map((minutes) => lookUp(plan, minutes))).toEqual([null, null, null]);
  });

  test("standing with the engine on needs fixes to show it", () => {
    const halt = (options) => underWay().idle(6).idle(40, options).idle(6).drive(20, 80);
    expect([lookUp(halt({}), 45), lookUp(halt(BLIND), 45)]).toMatchObject([PARKED, null]);
  });

  test("a crossing without fixes is not parked, while it lasts or afterwards", () => {
    const atSea = () => underWay().park(30).carry(105, 35, BLIND);
    expect([lookUp(atSea(), 120), lookUp(atSea().drive(20, 80), 120)]).toEqual([null, null]);
  });

  test("strays don't move a parked vehicle", () => {
    const plan = underWay().park(30).park(25, { asideM: 5000 }).park(30);
    const { lat, lon } = lookUp(plan, 40);
    expect(lookUp(plan, 62)).toMatchObject({
      lat: expect.closeTo(lat, 3),
      lon: expect.closeTo(lon, 3),
    });
  });
});

test("a position that is still frozen at speed is not parked", () => {
  expect(lookUp(itinerary().drive(10, 80).drive(24, 80, { frozen: true }), 20)).toBeNull();
});

test.each([5, 300])(
  "nor is one without speeds, every %i s, before or after it catches up",
  (everyS) => {
    const plan = itinerary({ everyS, speeds: false }).drive(21, 60).drive(7, 60, { frozen: true });
    expect(lookUp(plan, 24)).toBeNull();
    expect(lookUp(plan.drive(20, 60), 24)).toBeNull();
  },
);

test("between sparse fixes, only a minute that has one is answered", () => {
  const plan = itinerary({ everyS: 290 }).drive(40, 80);
  expect([lookUp(plan, 8), lookUp(plan, 9)]).toMatchObject([
    null,
    { kmh: 80, fixMs: plan.at(580 / 60) },
  ]);
});

test("a position between two fixes on either side of 180° lies between them", () => {
  const plan = itinerary({ everyS: 120, origin: { lat: 0, lon: 179.995 }, bearing: 90 });
  expect(lookUp(plan.drive(6.4, 64), 1)).toMatchObject({
    lon: expect.closeTo(-179.9954, 3),
    kmh: about(64),
  });
});
