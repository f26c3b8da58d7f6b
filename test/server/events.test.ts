import { DAY_MS, eventPageSchema, HOUR_MS, toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { doorAlarm, fixAt, range, withCodes } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();

test("an event reaches the phone whole, with its address and snapshot", async () => {
  const { account, id, link } = await world.vehicle();
  const phone = await world.phone(account);
  await link.report({ ...doorAlarm(), fix: fixAt(45.905, 6.127) });

  const page = await account.call("listEvents", { id });
  expect(eventPageSchema.parse(page)).toEqual(page);
  expect(page.items).toMatchObject([
    {
      category: "alarm",
      zoneId: "door_fl",
      address: "Annecy, France",
      snapshot: doorAlarm().state,
    },
  ]);
  await expect.poll(() => phone.all("event:new")).toEqual(page.items);
  expect(await account.call("readEvent", { id: page.items[0].id })).toEqual(page.items[0]);
});

test("the hundreds give the category, and any other code is service", async () => {
  const vehicle = await world.vehicle();
  await vehicle.link.report(withCodes(699, 199, 42, 9999, -5));
  expect(await vehicle.codes({ category: "gas" })).toEqual([699]);
  expect(await vehicle.codes({ category: "alarm" })).toEqual([199]);
  expect(await vehicle.codes({ category: "service" })).toEqual([-5, 9999, 42]);
});

test("paging skips and repeats nothing when many events share one time and more arrive", async () => {
  const { account, id, link } = await world.vehicle();
  const codes = range(0, 169).map((n) => 100 + ((n * 37) % 700));
  await link.report(withCodes(...codes));

  const pages = [await account.call("listEvents", { id })];
  while (pages.at(-1).nextCursor) {
    await link.report(withCodes(201));
    pages.push(
      await account.call("listEvents", { id, query: { cursor: pages.at(-1).nextCursor } }),
    );
  }
  expect(pages.map(({ items }) => items.length)).toEqual([50, 50, 50, 20]);
  expect(pages.flatMap(({ items }) => items.map(({ code }) => code))).toEqual(codes.reverse());
});

test("a range includes its start and excludes its end, at any offset", async () => {
  const vehicle = await world.vehicle();
  const noon = Math.floor(world.clock.now() / DAY_MS - 1) * DAY_MS + 12 * HOUR_MS;
  await vehicle.link.backlog(
    [2, 0, 1, -1].map((hours) => ({
      ...withCodes(202 + hours),
      at: toInstant(noon + hours * HOUR_MS),
    })),
  );
  const day = toInstant(noon).slice(0, 10);
  expect(await vehicle.codes({ from: `${day}T14:00:00+02:00`, to: `${day}T14:00:00Z` })).toEqual([
    203, 202,
  ]);
  expect(await vehicle.codes({ from: `${day}T15:00:00 02:00`, to: "", category: "" })).toEqual([
    204, 203,
  ]);
});

test.each([
  ["listEvents", { category: "gossip" }, "category"],
  ["listEvents", { cursor: "1; DROP" }, "cursor"],
  ["listEvents", { from: "2027-01-02T00:00:00Z", to: "2027-01-01T00:00:00Z" }, "to"],
  ["listTrips", { minKm: "far" }, "minKm"],
  ["exportTrips", { overKmh: "-1" }, "overKmh"],
  ["exportTrips", { timeZone: "Mars/Olympus" }, "timeZone"],
  ["readPastPosition", {}, "at"],
  ["readPastPosition", { at: "2027-02-30T00:00:00Z" }, "at"],
  ["readTrends", { from: "yesterday" }, "from"],
])("%s refuses %j and names the parameter", async (route, query, name) => {
  const { account, id } = await world.unheardVehicle();
  expect(await account.attempt(route, { id, query })).toMatchObject({
    status: 400,
    body: { code: "invalid", message: expect.stringMatching(`^${name}: `) },
  });
});
