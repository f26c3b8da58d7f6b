import { DAY_MS, HOUR_MS, MINUTE_MS, pastPositionSchema, toInstant } from "@vanwarden/contract";
import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";
import { drivesInARow } from "../support/itinerary";
import { driveAt, fixAt, range, reading, stepsFrom } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
const start = Math.floor(Date.now() / DAY_MS - 60) * DAY_MS;

async function withHistory(reports, names) {
  const vehicle = await world.vehicle({ names });
  await vehicle.link.backlog(reports);
  await world.tripsSettled();
  return vehicle;
}

test("a moment is answered with driving, parked, or plainly no data", async () => {
  const step = stepsFrom(start);
  const parked = range(1, 30).map((n) => ({
    at: step(30 + 2 * n).at,
    fix: fixAt(n === 15 ? 48.35 : 48.3),
  }));
  const { account, id, trips } = await withHistory([
    ...range(0, 10).map(step),
    ...range(20, 30).map(step),
    ...parked,
  ]);
  const [trip] = await trips();
  const at = async (minutes) =>
    pastPositionSchema.parse(
      await account.call("readPastPosition", { id, query: { at: step(minutes).at } }),
    );

  expect(await at(4.5)).toMatchObject({
    status: "driving",
    lat: expect.closeTo(48.045, 5),
    kmh: 67,
    tripId: trip.id,
    address: expect.stringContaining("Germany"),
  });
  expect(await at(61)).toMatchObject({ status: "parked", lat: 48.3, kmh: 0, tripId: null });
  expect(await at(15)).toMatchObject({ status: "unknown", kmh: null, tripId: trip.id });
  for (const minutes of [-1, 600, 200_000])
    expect(await at(minutes)).toMatchObject({
      status: "unknown",
      lat: null,
      address: null,
      tripId: null,
    });
});

test("the CSV holds every filtered trip, and a name like a formula stays text", async () => {
  const drives = drivesInARow(
    range(0, 299).map((n) => [n === 0 ? 120 : 60, start + n * HOUR_MS, 5]),
  );
  const { account, id } = await withHistory(drives, { name: "=1+1", plate: '@"A",B' });
  const rows = async (query, delimiter) =>
    parse(await account.call("exportTrips", { id, query }), { columns: true, delimiter });

  expect(new Set((await rows({})).map((row) => row.Start)).size).toBe(300);
  expect(await rows({ overKmh: 100 })).toMatchObject([
    {
      Vehicle: "'=1+1",
      Plate: `'@"A",B`,
      Start: `${toInstant(start).slice(0, 10)} 00:00:00`,
      "Time zone": "UTC",
      "Distance (km)": "10.00",
      "Top speed (km/h)": "120.0",
    },
  ]);
  expect(await rows({ overKmh: 100, locale: "de-DE", timeZone: "Asia/Tokyo" }, ";")).toMatchObject([
    {
      Beginn: expect.stringMatching(/ 09:00:00$/),
      "Strecke (km)": "10,00",
      Von: expect.stringContaining("Deutschland"),
    },
  ]);
  const { headers } = await account.attempt("exportTrips", { id });
  expect([headers.get("Transfer-Encoding"), headers.get("Content-Type")]).toEqual([
    "chunked",
    "text/csv; charset=utf-8",
  ]);
});

test("the GPX has every point, and a name like markup stays text", async () => {
  const { account, trips } = await withHistory(driveAt(60, start, 10), { name: "<b>&" });
  const gpx = await account.call("exportTrack", { id: (await trips())[0].id });
  expect(gpx).toContain('<gpx version="1.1"');
  expect(gpx).toContain("<name>&lt;b&gt;&amp;</name>");
  expect(gpx.match(/<trkpt /g)).toHaveLength(11);
});

test("trends keep each hour's minimum, mean and maximum, in whatever order readings come", async () => {
  const sample = (minutes, batteryV) => ({
    at: toInstant(start + minutes * MINUTE_MS),
    state: reading({ batteryV, outsideTempC: null }),
  });
  const { account, id, link } = await withHistory([sample(70, 11), sample(10, 12), sample(120, 9)]);
  await link.backlog([sample(59, 13), sample(0, 12.2)]);

  expect(
    await account.call("readTrends", {
      id,
      query: { from: toInstant(start), to: toInstant(start + 2 * HOUR_MS) },
    }),
  ).toMatchObject([
    {
      hour: toInstant(start),
      batteryV: { min: 12, mean: 12.4, max: 13 },
      interiorTempC: { mean: 11 },
      outsideTempC: null,
    },
    { hour: toInstant(start + HOUR_MS), batteryV: { min: 11, mean: 11, max: 11 } },
  ]);
});
