import { HOUR_MS, isSerious, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { readEventPage } from "../../server/src/events/read-events";
import { readFleetEventPage } from "../../server/src/events/read-fleet-events";
import { newVehicles } from "../support/accounts";
import { range, withCodes } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();

async function allEvents(account, query = {}) {
  const { items, nextCursor } = await account.call("listFleetEvents", { query });
  return nextCursor
    ? [...items, ...(await allEvents(account, { ...query, cursor: nextCursor }))]
    : items;
}
const codesOf = async (...args) => (await allEvents(...args)).map(({ code }) => code);

test("the database and the contract call the same codes serious", async () => {
  const rows = await world.db.query(
    "SELECT code FROM generate_series(0, 9999) AS code WHERE is_serious(code)",
  );
  expect(rows.map(({ code }) => code)).toEqual(range(0, 9999).filter(isSerious));
});

test("the fleet's events can be narrowed to the serious ones, and are never a stranger's", async () => {
  const [own, strangers] = await Promise.all([world.vehicle(), world.vehicle()]);
  await strangers.link.report(withCodes(101));
  await own.link.report(withCodes(120, 160, 203, 520, 699));

  expect(await codesOf(own.account, { include: "serious" })).toEqual([699, 520, 120]);
  expect(await codesOf(own.account)).toEqual([699, 520, 203, 160, 120]);
  expect(await codesOf(own.account, { category: "alarm" })).toEqual([160, 120]);
  expect(await codesOf(await world.account())).toEqual([]);
});

test("pages over more vehicles than fit on one lose and repeat nothing", async () => {
  const account = await world.account();
  const vehicles = await newVehicles(account, world.databaseUrl, 55);
  // One vehicle alone fills a page, and many events share their time.
  await world.db.query(
    `INSERT INTO events (id, vehicle_id, occurred_at, code, category, snapshot, source)
     SELECT gen_random_uuid(), id, $2::timestamptz - (n * place % 17) * interval '1 min', 301, 'service', '{}', 'unit'
     FROM unnest($1::uuid[]) WITH ORDINALITY AS v(id, place),
       generate_series(1, CASE place WHEN 17 THEN 70 ELSE 2 END) AS n`,
    [vehicles.map(({ id }) => id), toInstant(world.clock.now())],
  );
  const stored = await world.db.query(
    "SELECT id FROM events WHERE vehicle_id = ANY($1) ORDER BY occurred_at DESC, arrival DESC",
    [vehicles.map(({ id }) => id)],
  );
  expect(stored).toHaveLength(178);
  expect(await allEvents(account)).toMatchObject(stored);
});

test("no filter reads through a long history that has nothing for it", async () => {
  const { id } = await world.unheardVehicle();
  await world.db.query(
    `INSERT INTO events (id, vehicle_id, occurred_at, code, category, snapshot, source)
     SELECT gen_random_uuid(), $1, to_timestamp(n), 201, 'security', '{}', 'unit'
     FROM generate_series(1, 10000) AS n`,
    [id],
  );
  await world.db.query("ANALYZE events");
  const plans = [];
  const explaining = {
    async query(sql, values) {
      plans.push(await world.db.query(`EXPLAIN (ANALYZE, COSTS OFF, TIMING OFF) ${sql}`, values));
      return [];
    },
  };
  const access = { id, role: "owner", since: null };
  for (const query of [{}, { include: "serious" }, { category: "gas" }]) {
    await readEventPage(explaining, access, query);
    await readFleetEventPage(explaining, [access], query);
  }
  expect(JSON.stringify(plans)).not.toMatch(/(rows=|Filter: )\d{4}/);
});

test("a guest gets only the events of their own time", async () => {
  const vehicle = await world.vehicle();
  await vehicle.link.report(withCodes(520));
  world.clock.advance(MINUTE_MS);
  const now = world.clock.now();
  const guest = await world.person(vehicle, "guest", {
    from: now,
    until: now + HOUR_MS,
  });
  world.clock.advance(MINUTE_MS);
  await vehicle.link.report(withCodes(521));
  expect(await codesOf(guest, { from: toInstant(0) })).toEqual([521]);
});

test("positions are named in their order, and the open sea is not", async () => {
  const account = await world.account();
  const find = (positions) => account.attempt("findPlaces", { body: { positions } });
  const annecy = { lat: 45.9, lon: 6.12 };
  expect((await find([{ lat: -50, lon: -130 }, annecy])).body).toMatchObject([
    null,
    { town: "Annecy" },
  ]);
  expect((await find([{ lat: 91, lon: 0 }])).body.code).toBe("invalid");
  expect((await find(Array(51).fill(annecy))).body.code).toBe("invalid");
});
