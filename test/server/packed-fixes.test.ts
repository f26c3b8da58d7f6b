import { DAY_MS, toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { compressSamples, decompressSamples } from "../../server/src/trips/compressed-samples";
import { hasFixesToPack } from "../../server/src/trips/pack-fixes";
import { conclude, feed, newTripFinder } from "../../server/src/trips/rules/trip-finder";
import { itinerary } from "../support/itinerary";
import { setUpWorld } from "../support/world";

const world = setUpWorld();

async function settle() {
  await world.tripsSettled();
  await expect.poll(() => hasFixesToPack(world.db)).toBe(false);
}

/** What the rules find in every sample as it was sent. */
function tripsIn(samples) {
  const finder = newTripFinder();
  return [...feed(finder, samples).trips, ...conclude(finder).trips].reverse().map((trip) => ({
    startAt: toInstant(trip.start.t),
    endAt: toInstant(trip.end.t),
    distanceKm: trip.distanceM / 1000,
    maxKmh: trip.maxKmh,
    carried: trip.carried,
  }));
}

test("compressing loses nothing of any kind of sample", () => {
  const samples = [
    { t: 1_700_000_000_001, lat: -16.123456789012, lon: 179.9999999, kmh: 0.37, ignition: true },
    { t: 1_700_000_000_002, ignition: false },
    { t: 1_800_000_000_000, lat: 0, lon: -1e-7, kmh: null, ignition: null, boundary: "cut" },
    { t: 1_800_000_000_001, boundary: "erased" },
    ...itinerary({ startMs: 1.9e12, everyS: 1, noiseM: 5 }).drive(70, 60).samples(),
  ];
  expect(decompressSamples(compressSamples(samples))).toEqual(samples);
});

test("parked days shrink, and give the same trips and answers, also with late backlog", async () => {
  const guarded = { everyS: 20 };
  const plan = itinerary({ startMs: world.clock.now() - 10 * DAY_MS, noiseM: 8 })
    .drive(10, 60)
    .park(990, guarded)
    .drive(50, 50)
    .drive(50, -50)
    .park(1000, guarded)
    .carry(5, 30)
    .park(30);
  const isLate = ({ at }) => at >= toInstant(plan.at(995)) && at < toInstant(plan.at(1125));
  const { id, account, link, trips } = await world.vehicle();
  const lookUp = (minute) =>
    account.call("readPastPosition", { id, query: { at: toInstant(plan.at(minute) + 7000) } });
  async function expectPacked(minutes) {
    await settle();
    for (const minute of minutes) {
      const { lat, lon, t } = plan.samples().find((each) => each.t === plan.at(minute));
      const found = await lookUp(minute);
      expect(found).toMatchObject({
        status: "parked",
        fixAt: toInstant(t),
        lat: expect.closeTo(lat, 7),
        lon: expect.closeTo(lon, 7),
      });
    }
    const [{ samples, bytes }] = await world.db.query(
      "SELECT sum(sample_count) AS samples, sum(length(samples)) AS bytes FROM fix_packs",
    );
    expect(samples).toBeGreaterThan(5000);
    expect(bytes / samples).toBeLessThan(3.5);
  }

  await link.backlog(plan.reports().filter((report) => !isLate(report)));
  await expectPacked([100, 500, 994, 1126, 1700]);
  expect(await lookUp(1060)).toMatchObject({ tripId: null });
  const times = { startAt: toInstant(plan.at(300)), dueAt: toInstant(plan.at(2000)) };
  const body = { reference: "Gap", ...times, returnedAt: times.dueAt };
  expect((await account.call("handOver", { id, body })).statement).toMatchObject({
    countries: ["DE"],
    gaps: [{ from: toInstant(plan.at(995) - 20_000), to: toInstant(plan.at(1125)) }],
  });

  await link.backlog([...plan.reports().filter(isLate), ...plan.reports().slice(1000, 1010)]);
  await expectPacked([100, 305, 997, 1123, 1700]);
  expect(await lookUp(1030)).toMatchObject({ status: "driving", kmh: 50 });
  expect(await trips()).toMatchObject(tripsIn(plan.samples()));
  expect(await trips()).toHaveLength(3);
});
