import { describe, expect, test } from "vitest";
import { about } from "../../../../../test/support/about";
import { itinerary, UNITS } from "../../../../../test/support/itinerary";
import { carried, driven, tripsOn } from "./found-trips";

describe.each(Object.entries(UNITS))("a unit that reports %s", (_, unit) => {
  const arrived = (changes) =>
    itinerary({ ...unit, ...changes })
      .park(10)
      .drive(20, 80)
      .park(30);

  test.each([
    [2, { asideM: 5000 }],
    [10, { asideM: 5000 }],
    [25, { asideM: 5000 }],
    [300, { asideM: 5000 }],
    [25, { asideM: 400 }],
    [25, { asideM: 80_000 }],
    [25, { asideM: 3000, reports: 40 }],
  ])("%i minutes of strays at %j with the ignition off are no trip", (minutes, strays) => {
    expect(tripsOn(arrived().park(minutes, strays).park(30))).toMatchObject([driven(20)]);
  });

  test("nor are strays that scatter", () => {
    const plan = arrived();
    for (const asideM of [5000, 3000, -2000, 4000, 900]) plan.park(5, { asideM });
    expect(tripsOn(plan.park(30))).toMatchObject([driven(20)]);
  });

  test("nor are they while they last", () => {
    expect(tripsOn(arrived().park(10, { asideM: 5000 }))).toMatchObject([driven(20)]);
  });

  test("strays that last until the next drive are not billed", () => {
    const plan = arrived().park(25, { asideM: 5000 }).drive(20, 80).park(20);
    expect(tripsOn(plan)).toMatchObject([driven(20), driven(20)]);
  });

  test("a tow to a yard and back is two carried trips", () => {
    const plan = arrived().carry(30, 40).park(120).carry(30, -40).park(30);
    expect(tripsOn(plan)).toMatchObject([driven(20), carried(30), carried(30)]);
  });

  test("a tow that no fix saw counts once the vehicle stays there", () => {
    const plan = arrived().carry(5, 40, { fixes: false }).park(40);
    expect(tripsOn(plan)).toMatchObject([driven(20), carried(5)]);
  });

  test("an errand that no fix saw under way counts, because the engine ran", () => {
    const blind = { fixes: false };
    const plan = arrived().drive(4, 60, blind).park(25).drive(4, -60, blind).park(30);
    expect(tripsOn(plan)).toMatchObject([driven(20), driven(4), driven(4)]);
  });

  test("there and straight back counts in full", () => {
    const plan = arrived().drive(5, 60).drive(5, -60).park(30);
    expect(tripsOn(plan)).toMatchObject([driven(20), driven(10)]);
  });

  test.each([{}, { reports: 0 }])("so does a turn with no ignition to go by, at %j", (leg) => {
    const plan = arrived({ ignition: false }).drive(20, 60, leg).drive(20, -60, leg).park(30);
    expect(tripsOn(plan)).toMatchObject([driven(20), driven(40)]);
  });
});

test.each([5, 120, 300])(
  "five strays at rest %i s apart are no trip without an ignition",
  (everyS) => {
    const plan = itinerary({ everyS, ignition: false }).idle(30);
    expect(tripsOn(plan.idle(everyS / 12, { asideM: 5000 }).idle(30))).toEqual([]);
  },
);

test("nor are they without speeds, where the fixes are too close together to hide a drive", () => {
  const plan = itinerary({ ignition: false, speeds: false }).park(30);
  expect(tripsOn(plan.park(10, { asideM: 1500 }).park(30))).toEqual([]);
});

test("one fix under way between two at home is a trip, even without an ignition", () => {
  const plan = itinerary({ everyS: 300, ignition: false }).idle(30);
  const trips = tripsOn(plan.drive(4, 48, { reports: 0 }).drive(4, -48).idle(30));
  expect(trips).toMatchObject([driven(8)]);
});

test("an ignition that is left on vouches for no stray", () => {
  const plan = itinerary({ everyS: 120 }).idle(60).idle(2, { asideM: 800 }).idle(30);
  expect(tripsOn(plan.idle(10, { asideM: 800 }).idle(30))).toEqual([]);
});

test.each([
  [1, true],
  [5, true],
  [5, false],
  [30, true],
])(
  "three minutes of fixes beside the road add nothing, every %i s with speeds: %s",
  (everyS, speeds) => {
    const plan = itinerary({ everyS, speeds }).drive(10, 80).drive(4, 80, { asideM: 1500 });
    expect(tripsOn(plan.drive(10, 80))).toMatchObject([{ ...driven(24), top: about(80) }]);
  },
);

describe.each([5, 30])("with a fix every %i s, but none as the ignition goes off", (everyS) => {
  const parked = () => itinerary({ everyS }).idle(1).park(20);
  const switchOff = (plan) => plan.park(2, { fixes: false });

  test.each([
    ["first fixes", () => switchOff(parked().drive(0.25, 60, { asideM: 800 }).drive(29.75, 60))],
    ["last fixes", () => switchOff(parked().drive(29.9, 60).drive(0.25, 60, { asideM: 800 }))],
    ["first minutes at rest", () => switchOff(parked().drive(30, 60)).park(6, { asideM: 3000 })],
  ])("strays in a trip's %s are neither driven nor carried", (_, plan) => {
    expect(tripsOn(plan().park(30))).toMatchObject([driven(30)]);
  });
});

describe.each([120, 180, 300])("with a fix every %i s", (everyS) => {
  const parked = () => itinerary({ everyS }).idle(1).park(30);
  const step = everyS / 60;

  describe.each([2000, 3000, 5000])("a stray at rest, %i m away, adds nothing", (asideM) => {
    test("as the ignition goes off", () => {
      const plan = parked().drive(30, 60).park(step, { asideM }).park(30);
      expect(tripsOn(plan)).toMatchObject([driven(30)]);
    });

    test("as the ignition comes on", () => {
      const plan = parked()
        .drive(step, 60, { asideM, reports: 0 })
        .drive(30 - step, 60);
      expect(tripsOn(plan.park(30))).toMatchObject([driven(30)]);
    });
  });

  describe("a stray at rest, further away than an errand gets, adds nothing", () => {
    const asideM = 1400 * step;

    test("while the engine warms up", () => {
      const plan = parked()
        .idle(step)
        .idle(step, { asideM })
        .idle(2 * step);
      expect(tripsOn(plan.drive(30, 60).park(30))).toMatchObject([driven(30)]);
    });

    test("while it idles after a short drive", () => {
      const plan = parked()
        .drive(step, 60)
        .idle(2 * step)
        .idle(step, { asideM })
        .idle(step);
      expect(tripsOn(plan.park(30))).toMatchObject([driven(step)]);
    });
  });

  test.each(["idle", "park"])("an errand counts with one fix, taken as it stops to %s", (stop) => {
    const plan = parked()
      .idle(step + 0.5)
      .drive(step - 1, 60)
      [stop](1)
      .drive(step - 1, -60);
    expect(tripsOn(plan.idle(2 * step).park(30))).toMatchObject([driven(2 * step - 2)]);
  });
});

test.each([
  [5, (plan) => plan.drive(0.5, 60, { asideM: 1000, reports: 0 }).drive(19.5, 60)],
  [30, (plan) => plan.idle(0.3, { asideM: 1000 }).drive(20, 60)],
])("strays that last into a drive's first seconds add nothing, every %i s", (everyS, setOff) => {
  const plan = itinerary({ everyS }).idle(1).park(30).park(2, { asideM: 1000 });
  expect(tripsOn(setOff(plan).park(30))).toMatchObject([driven(20)]);
});
