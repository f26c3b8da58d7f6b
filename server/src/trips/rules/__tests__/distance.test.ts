import { describe, expect, test } from "vitest";
import { about } from "../../../../../test/support/about";
import { itinerary, UNITS } from "../../../../../test/support/itinerary";
import { carried, driven, tripsOn } from "./found-trips";

describe.each(Object.entries(UNITS))("a unit that reports %s", (_, unit) => {
  const parked = (changes) => itinerary({ ...unit, ...changes }).park(10);

  test.each([
    ["fixes", {}],
    ["no fixes", { fixes: false }],
    ["no reports", { silent: true }],
  ])("a ferry with %s at sea is carried", (_, atSea) => {
    const plan = parked().drive(20, 80).park(31).carry(105, 35, atSea).drive(20, 80).park(20);
    const trips = tripsOn(plan);
    expect(trips).toMatchObject([driven(20), carried(105), driven(20)]);
    expect(trips.map(({ top }) => top)).toEqual([about(80), about(35), about(80)]);
  });

  test("a ferry that leaves at once is a trip of its own, too", () => {
    const plan = parked().drive(20, 80).park(3).carry(4, 15).drive(20, 80).park(20);
    expect(tripsOn(plan)).toMatchObject([driven(20), carried(4), driven(20)]);
  });

  test("ten minutes of engine on the car deck don't make a crossing driven", () => {
    const below = { fixes: false };
    const plan = parked().drive(20, 80).park(30).idle(5, below).carry(105, 35, below);
    expect(tripsOn(plan.idle(5, below).drive(20, 80).park(20))).toMatchObject([
      driven(20),
      carried(105),
      driven(20),
    ]);
  });

  test.each([
    [1, 35],
    [5, 35],
    [1, 120],
  ])("%i minutes of ignition aboard at %i km/h are carried too", (minutes, kmh) => {
    const km = (minutes * kmh) / 60;
    const plan = parked().drive(10, 80).park(20).carry(40, kmh).drive(km, kmh).carry(40, kmh);
    expect(tripsOn(plan.park(20))).toMatchObject([driven(10), carried(80 + km)]);
  });

  test.each([6, 15])("%i km from the ferry at its own speed are driven", (km) => {
    const plan = parked().drive(10, 80).park(20).carry(36, 36).drive(km, 36);
    expect(tripsOn(plan)).toMatchObject([driven(10), carried(36), driven(km)]);
    expect(tripsOn(plan.park(20))).toMatchObject([driven(10), carried(36), driven(km)]);
  });

  test("a drive that begins between two fixes is told from the crossing", () => {
    const plan = parked().drive(10, 80).park(20).carry(35.5, 35).drive(5, 80, { fixes: false });
    const trips = tripsOn(plan.drive(15, 80).park(20));
    expect(trips).toMatchObject([driven(10), carried(35.5), driven(20)]);
  });

  test("a tow truck's speed is not the driver's", () => {
    const trips = tripsOn(parked().drive(15, 50).carry(30, 90).drive(15, 50).park(20));
    expect(trips).toMatchObject([driven(15), carried(30), driven(15)]);
    expect(trips.map(({ top }) => top)).toEqual([about(50), about(90), about(50)]);
  });

  test("with no ignition, or one that has never been on, everything is driven", () => {
    const unwired = parked({ ignition: false }).drive(20, 80).park(30).carry(105, 35).park(20);
    expect(tripsOn(unwired)).toMatchObject([driven(20), driven(105)]);
    expect(tripsOn(parked().carry(105, 35).park(20))).toMatchObject([driven(105)]);
  });

  test("an ignition that drops out for seconds leaves one trip", () => {
    const plan = parked().drive(10, 60).carry(0.1, 60).drive(10, 60).park(1).drive(10, 60);
    expect(tripsOn(plan.park(20))).toMatchObject([driven(30.1)]);
  });

  describe.each([true, false])("with ignition: %s", (ignition) => {
    test("a position that is frozen for 18 minutes leaves one whole trip", () => {
      const plan = parked({ ignition }).drive(10, 80).drive(24, 80, { frozen: true });
      const trips = tripsOn(plan.drive(10, 80).park(20));
      expect(trips).toMatchObject([driven(44)]);
      expect(trips[0].top).toBeLessThan(82);
    });

    test.each([{ fixes: false }, { frozen: true }])(
      "a morning's first 5 km with %j count, and the night doesn't",
      (blind) => {
        const plan = parked({ ignition }).drive(10, 60).park(1).park(600, blind);
        const trips = tripsOn(plan.drive(5, 60, blind).drive(10, 60).park(20));
        expect(trips).toMatchObject([driven(10), driven(15)]);
        expect(trips[1].minutes).toBeLessThan(20);
      },
    );

    test("300 km without fixes after a night without fixes don't take in the night", () => {
      const plan = parked({ ignition }).drive(10, 60).park(1).park(600, { fixes: false });
      const trips = tripsOn(plan.drive(300, 100, { fixes: false }).drive(50, 100).park(20));
      expect(trips).toMatchObject([driven(10), driven(350)]);
      expect(trips[1].minutes).toBeLessThan(ignition ? 215 : 490);
    });
  });

  test("an evening's last 5 km without fixes belong to the evening", () => {
    const plan = parked().drive(15, 60).drive(5, 60, { fixes: false }).park(600, { fixes: false });
    expect(tripsOn(plan.drive(10, 60).park(20))).toMatchObject([
      { ...driven(20), minutes: about(20) },
      { ...driven(10), minutes: about(10) },
    ]);
  });

  test("a drive without any fix is a trip from ignition on to off", () => {
    const blind = { fixes: false };
    const plan = parked().park(300, blind).drive(30, 60, blind).park(300, blind).park(20);
    expect(tripsOn(plan)).toMatchObject([{ ...driven(30), minutes: 30, top: about(60) }]);
  });

  test("a hundred drives without any fix are still driven", () => {
    const plan = parked();
    for (let n = 0; n < 100; n++) plan.drive(10, 120, { fixes: false }).park(60, { fixes: false });
    expect(tripsOn(plan.park(20))).toMatchObject([{ ...driven(1000), minutes: about(500) }]);
  });

  test("an hour and a half in a queue is part of one trip", () => {
    const plan = parked().drive(15, 90);
    for (let n = 0; n < 15; n++) plan.idle(5.6).drive(0.04, 6);
    expect(tripsOn(plan.drive(15, 90).park(20))).toMatchObject([{ km: expect.closeTo(30.6, 0.7) }]);
  });

  test.each([
    ["50 minutes with the ignition on", (plan) => plan.idle(50), [30]],
    ["70 minutes with it on", (plan) => plan.idle(70), [15, 15]],
    ["10 with it off and 30 with it on", (plan) => plan.park(10).idle(30), [30]],
    ["20 with it on and 2 with it off", (plan) => plan.idle(20).park(2), [15, 15]],
    ["30 with it on and no fixes", (plan) => plan.idle(30, { fixes: false }), [30]],
  ])("standing for %s", (_, stand, kilometres) => {
    const plan = stand(parked().drive(15, 90)).drive(15, 90).park(20);
    expect(tripsOn(plan)).toMatchObject(kilometres.map(driven));
  });
});

test("a fast driver's short stop is not carried, also without speeds", () => {
  const plan = itinerary({ everyS: 120, speeds: false }).drive(27, 140).park(1, { fixes: false });
  expect(tripsOn(plan.park(3).drive(20, 140))).toMatchObject([driven(47)]);
});

describe("where the ignition changes between two fixes", () => {
  const blind = { fixes: false };

  test.each([30, 120, 300])(
    "a stop from 140 km/h without speeds is driven, every %i s",
    (everyS) => {
      const plan = itinerary({ everyS, speeds: false }).idle(1).park(10).drive(7, 140, blind);
      plan.drive(13, 140).park(2, blind).drive(20, 140).park(20);
      expect(tripsOn(plan)).toMatchObject([driven(40)]);
    },
  );

  test.each([3, 6, 8])("%i minutes of it aboard are carried", (minutes) => {
    const plan = itinerary({ everyS: 300 }).drive(10, 80).park(20).carry(36, 36);
    plan
      .drive(0.6 * minutes, 36)
      .carry(3, 36, blind)
      .carry(33, 36)
      .park(20);
    expect(tripsOn(plan)).toMatchObject([driven(10), carried(72 + 0.6 * minutes)]);
  });
});
