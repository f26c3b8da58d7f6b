import { HOUR_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { afterAll, expect, test, vi } from "vitest";
import { newVehicle } from "../support/accounts";
import { fixAt, range, reading } from "../support/reports";
import { setUpWorld } from "../support/world";

const SLOW_START_MS = 6000;
const world = setUpWorld({
  // The server's first thread seems to take this long to load.
  beforeStart() {
    const { now } = Date;
    process.once("worker", () =>
      vi.spyOn(Date, "now").mockImplementation(() => now() + SLOW_START_MS),
    );
  },
});
afterAll(() => vi.restoreAllMocks());

async function connect(van) {
  van.link = await world.link(van.card);
  await van.link.report({ state: reading({ armMode: van.armMode }), fix: fixAt(van.lat) });
  return van;
}

test("a slow start of the server is no outage", async () => {
  await world.jobsDone();
  expect(vi.isMockFunction(Date.now)).toBe(true);
  expect(await world.db.query("SELECT outage FROM service_pulse")).toEqual([{ outage: null }]);
});

test("when the proxy is down, only vans that may be jammed lose contact", async () => {
  const account = await world.account();
  const van = async (lat, armMode = "active_security") =>
    connect({ ...(await newVehicle(account, world.databaseUrl)), lat, armMode });
  const [returning, stolen, ...depot] = await Promise.all([van(40), van(41), van(42), van(42.01)]);
  const parked = await Promise.all(range(1, 16).map((n) => van(50 + n / 10, "disarmed")));
  const codes = () => Promise.all([returning, stolen, ...depot].map((each) => each.codes()));

  await Promise.all([returning, stolen, ...depot, ...parked].map(({ link }) => link.drop()));
  await expect.poll(() => world.db.query("SELECT FROM units WHERE connected")).toEqual([]);
  await world.after(95_000);
  await world.after(10 * MINUTE_MS);
  expect(await codes()).toEqual([[370], [370], [151], [151]]);
  expect(await returning.state()).toMatchObject({ alarm: false });

  await Promise.all([returning, ...parked].map(connect));
  await world.after(0);
  await world.after(0);
  await world.after(70_000);
  await returning.link.report();
  expect(await stolen.codes()).toEqual([370]);
  await world.after(21_000);
  expect(await codes()).toEqual([[370], [151, 370], [151], [151]]);
});

test("after the server's clock ran two hours ahead, the position follows and a tow is seen", async () => {
  const vehicle = await world.vehicle({ state: { armMode: "armed" }, fix: fixAt(48) });
  const at = toInstant(world.clock.now() + 1);
  world.clock.advance(2 * HOUR_MS);
  await vehicle.link.report({ at, fix: fixAt(48) });
  await world.after(-2 * HOUR_MS);

  for (const lat of [48.006, 48.007, 48.008]) {
    world.clock.advance(MINUTE_MS);
    await vehicle.link.report({ fix: fixAt(lat) });
  }
  expect(await vehicle.state()).toMatchObject({ lat: 48.008, moved: true, contactLost: false });
});
