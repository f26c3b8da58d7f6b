import { describe, expect, test } from "vitest";
import { conclude, feed, newTripFinder } from "../trip-finder";

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, n) => first + n);
const at = (minutes, lat, kmh = 0, lon = 11) => ({
  t: Math.round(minutes * 60_000),
  lat,
  lon,
  kmh,
});
const step = (n) => at(n, 48 + 0.01 * n, 67);
const north = (metres) => 48 + metres / 111_200;
const later = (minutes) => (fix) => ({ ...fix, t: fix.t + minutes * 60_000 });
/** A fix a second at 90 km/h. */
const cruise = (seconds, kmh = 90) => range(0, seconds).map((s) => at(s / 60, north(25 * s), kmh));

function tripsOf(fixes) {
  const finder = newTripFinder();
  return [...feed(finder, fixes).trips, ...conclude(finder).trips].map((trip) => ({
    from: trip.start.t / 60_000,
    to: trip.end.t / 60_000,
    km: trip.distanceM / 1000,
    top: trip.maxKmh,
  }));
}
const about = (value) => expect.closeTo(value, 1);

describe("standing", () => {
  test("eight hours of drift are no trip", () => {
    expect(tripsOf(range(0, 480).map((n) => at(n, n % 2 ? 48.0003 : 48)))).toEqual([]);
  });

  test.each([0, 1, 15, 29, 30])(
    "a parked vehicle's stray fix at place %i of 30 is no trip",
    (stray) => {
      expect(tripsOf(range(0, 30).map((n) => at(2 * n, north(n === stray ? 5000 : 0))))).toEqual(
        [],
      );
    },
  );

  test("movement that never gets 200 m from its start is no trip", () => {
    expect(
      tripsOf(range(0, 200).map((n) => at(n / 12, north(90 - 90 * Math.cos(n / 5)), 10))),
    ).toEqual([]);
  });

  test.each([
    [14, [[0, 34]]],
    [
      15,
      [
        [0, 10],
        [25, 35],
      ],
    ],
  ])("a drifting halt of %i minutes gives the trips %j, and no distance", (minutes, spans) => {
    const halt = range(1, minutes).map((n) => at(10 + n, n % 2 && n < minutes ? 48.1003 : 48.1));
    const trips = tripsOf([
      ...range(0, 10).map(step),
      ...halt,
      ...range(11, 20).map(step).map(later(minutes)),
    ]);
    expect(trips.map(({ from, to }) => [from, to])).toEqual(spans);
    expect(trips.reduce((sum, { km }) => sum + km, 0)).toBeCloseTo(22.24, 2);
  });

  test("a trip between two stands keeps nearly all of its first and last 100 m", () => {
    const crawl = range(1, 200).map((s) => at(20 + s / 60, north(5 * s), 18));
    const trips = tripsOf([
      ...range(0, 20).map((n) => at(n, 48)),
      ...crawl,
      ...range(24, 50).map((n) => at(n, north(1000))),
    ]);
    expect(trips).toHaveLength(1);
    expect(trips[0].km).toBeGreaterThan(0.94);
  });
});

describe("gaps", () => {
  const withGap = (minutes, steps) => [
    ...range(0, 10).map(step),
    ...range(10 + steps, 20 + steps)
      .map(step)
      .map(later(minutes - steps)),
  ];

  test("a long gap crossed at speed belongs to the trip", () => {
    expect(tripsOf(withGap(40, 30))).toMatchObject([{ km: about(55.6) }]);
  });

  test("a move without fixes counts when it begins where the vehicle had been parked", () => {
    const arrived = range(35, 45).map((n) => at(2 * n, north(12_000)));
    expect(tripsOf([at(0, 48), at(60, 48), ...arrived])).toMatchObject([
      { from: 60, to: 70, km: about(12) },
    ]);
  });

  test("a tow counts in full, although every fix reports rest", () => {
    expect(tripsOf(range(0, 10).map((n) => ({ ...step(n), kmh: 0 })))).toMatchObject([
      { km: about(11.1) },
    ]);
  });

  test("a long gap crossed slowly ends it, and goes to the next trip", () => {
    expect(tripsOf(withGap(16, 2))).toMatchObject([
      { to: 10, km: about(11.1) },
      { from: about(24), km: about(13.34) },
    ]);
  });
});

describe("wrong fixes", () => {
  test("a fix that implies over 250 km/h joins no track", () => {
    expect(
      tripsOf(
        range(0, 4)
          .map(step)
          .with(2, at(2, 48.3, 67)),
      ),
    ).toMatchObject([{ km: expect.closeTo(4.45, 2) }]);
  });

  test("a stray beside the road joins no track, even though it is within reach", () => {
    expect(
      tripsOf(
        range(0, 4)
          .map(step)
          .with(2, at(2, 48.02, 67, 11.047)),
      ),
    ).toMatchObject([{ km: expect.closeTo(4.45, 2) }]);
  });

  test.each([100, 150, 300])("a stray %i m aside does not set a derived top speed", (metres) => {
    const fixes = cruise(300, null).filter((_, s) => s % 5 === 0);
    expect(tripsOf(fixes.with(30, { ...fixes[30], lon: 11 + metres / 74_600 }))).toMatchObject([
      { top: about(90) },
    ]);
  });

  test("a stray just before leaving or just after arriving is not billed", () => {
    const parked = range(-10, -2).map((n) => at(n, 48));
    const strayed = [
      ...parked,
      at(0, 48, 0, 11.027),
      ...range(1, 9).map(step),
      at(10, 48.1),
      at(12, 48.145),
    ];
    expect(tripsOf(strayed)).toMatchObject([{ km: about(11.1) }]);
  });

  test("a position that freezes for seven minutes leaves one whole trip", () => {
    const frozen = cruise(1200).map((fix, s) =>
      s > 300 && s < 720 ? { ...fix, lat: north(7500) } : fix,
    );
    expect(tripsOf(frozen)).toMatchObject([{ km: about(30) }]);
  });

  test("three fixes that agree overrule a wrong first one", () => {
    expect(tripsOf([at(-1, 10), ...range(0, 10).map(step)])).toMatchObject([
      { from: 0, km: about(11.1) },
    ]);
  });

  test("a receiver that starts in another country and then corrects itself has made no trip", () => {
    expect(tripsOf(range(0, 40).map((n) => at(n, n < 10 ? 40 : 48)))).toEqual([]);
  });

  test("a position that freezes in a tunnel and then catches up costs no distance and adds no speed", () => {
    const frozen = cruise(300, null).map((fix, s) =>
      s > 100 && s < 135 ? { ...fix, lat: north(2500) } : fix,
    );
    expect(tripsOf(frozen)).toMatchObject([{ km: about(7.5), top: about(90) }]);
  });

  test("a few seconds of fixes far beside the road add no distance", () => {
    const displaced = cruise(300).map((fix, s) =>
      s > 100 && s < 106 ? { ...fix, lon: 11.04 } : fix,
    );
    expect(tripsOf(displaced)).toMatchObject([{ km: about(7.5), top: 90 }]);
  });
});

describe("top speed", () => {
  const reporting = (fixes, speeds) =>
    fixes.map((fix, n) => ({ ...fix, kmh: speeds[n] ?? fix.kmh }));

  test.each([[{ 5: 180 }], [{ 0: 180 }], [{ 10: 180 }], [{ 5: 200, 6: 200 }], [{ 5: 95 }]])(
    "the glitch %j is replaced",
    (glitch) => {
      expect(tripsOf(reporting(range(0, 10).map(step), glitch))).toMatchObject([{ top: 67 }]);
    },
  );

  test("a burst that the track bears out is kept", () => {
    const fixes = range(0, 10)
      .map((n) => step(n < 5 ? n : n + 1))
      .map((fix, n) => ({ ...fix, t: n * 60_000 }));
    expect(tripsOf(reporting(fixes, { 5: 135 }))).toMatchObject([{ top: 135 }]);
  });

  test("without reported speeds, noise and a jump don't inflate it", () => {
    const noisy = cruise(300, null).map((fix, s) => ({
      ...fix,
      lat: fix.lat + ((s % 2) * 6 + (s > 150 ? 35 : 0)) / 111_200,
    }));
    expect(tripsOf(noisy)[0].top).toBeLessThan(96);
  });
});
