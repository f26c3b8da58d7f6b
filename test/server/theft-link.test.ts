import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { afterRestore } from "../../server/src/entry/admin/after-restore";
import { PASSWORD } from "../support/accounts";
import { dump } from "../support/dump";
import { recordingLog } from "../support/log";
import { driveAt, fixAt, reading } from "../support/reports";
import { setUpWorld } from "../support/world";

const { log, lines } = recordingLog();
const world = setUpWorld({ log });
const { clock } = world;

const report = ({ id, account }, person = account) => person.call("makeTheftLink", { id });
const open = ({ path }, headers) => fetch(world.url + path, { headers });
const pageOf = async (link, headers) => (await open(link, headers)).text();
const statusesOf = (...links) => Promise.all(links.map(async (link) => (await open(link)).status));
const trailOf = async (link) => /points="(.*?)"/.exec(await pageOf(link))?.[1].split(" ") ?? [];

test("the page names the vehicle as text, tells its age in both languages, and gives nothing away", async () => {
  const names = { name: "<script>Blue</script>", plate: 'M-"A" <1>' };
  const vehicle = await world.vehicle({ names, fix: fixAt(48.137, 11.575, 62) });
  const link = await report(vehicle);
  expect(link.path).toMatch(/^\/stolen\/[0-9a-f]{32}$/);

  const answer = await open(link);
  const page = await answer.text();
  for (const text of [
    "&lt;script&gt;Blue",
    "M-&quot;A&quot; &lt;1&gt;",
    "48.13700, 11.57500",
    "62 km/h",
  ])
    expect(page).toContain(text);
  expect(page).toMatch(/<html lang="en">.*seconds? ago.*Kennzeichen.*Germany.*Deutschland/s);
  expect(page).not.toMatch(/<script|src=|href=|url\(|may have moved/);
  const { id, card, account } = vehicle;
  for (const text of [id, card.serial, account.user.email, account.user.displayName])
    expect(page).not.toContain(text);
  expect(Object.fromEntries(answer.headers)).toMatchObject({
    "cache-control": "no-store",
    "referrer-policy": "no-referrer",
    "x-robots-tag": expect.stringContaining("noindex"),
    "content-security-policy": expect.stringContaining("default-src 'none'"),
  });
  expect(
    await statusesOf({ path: `${link.path.toUpperCase()}.` }, { path: link.path.slice(0, -1) }),
  ).toEqual([200, 404]);

  clock.advance(3 * HOUR_MS);
  expect(await pageOf(link, { "Accept-Language": "fr, de-AT;q=0.8" })).toMatch(
    /<html lang="de">.*vor 3 Stunden.*3 hours ago.*may have moved/s,
  );
  expect(lines.join() + (await dump(world.db))).not.toContain(link.path.slice(-32));
});

test("the trail begins with the link, and stays small however long the drive", async () => {
  const vehicle = await world.vehicle();
  const earlier = driveAt(60, clock.now() + MINUTE_MS, 10, 47.9);
  clock.advance(HOUR_MS);
  const link = await report(vehicle);
  expect(await pageOf(link)).toContain("Position not available");
  await vehicle.link.backlog(earlier);
  await vehicle.link.report({ fix: fixAt(48) });
  await world.tripsSettled();
  expect(await pageOf(link)).toContain("No movement recorded");

  const flight = driveAt(50, clock.now() + MINUTE_MS, 1500);
  clock.advance(1502 * MINUTE_MS);
  await vehicle.link.backlog(flight);
  await vehicle.link.report({ fix: flight.at(-1).fix });
  await world.tripsSettled();
  await expect.poll(async () => (await trailOf(link)).length).toBeGreaterThan(50);
  expect((await trailOf(link)).length).toBeLessThan(402);
});

test("the trail starts where the vehicle stood, and lists where it has been since", async () => {
  const vehicle = await world.vehicle({ fix: fixAt(47.9) });
  const moveTo = (lat) => {
    clock.advance(10 * MINUTE_MS);
    return vehicle.link.report({ fix: fixAt(lat) });
  };
  await moveTo(48);
  const link = await report(vehicle);
  await moveTo(48.1);
  await world.tripsSettled();
  expect((await pageOf(link)).match(/4\d\.\d{5}/g)).toEqual(["48.10000", "48.00000"]);
});

test("a link stops when it is replaced or ended, after seven days, and with its vehicle", async () => {
  const vehicle = await world.vehicle();
  const { id, account } = vehicle;
  const isStolen = async () => Boolean((await account.call("listVehicles"))[0].stolen);
  const [first, second] = [await report(vehicle), await report(vehicle)];
  expect(await statusesOf(first, second)).toEqual([404, 200]);
  expect(await account.call("readTheftLink", { id })).toEqual(second);
  await account.call("endTheftLink", { id });
  await account.call("endTheftLink", { id });
  expect(await pageOf(second)).toBe(await pageOf({ path: "/stolen/guessed" }));

  const third = await report(vehicle);
  clock.advance(7 * DAY_MS - MINUTE_MS);
  expect([await statusesOf(third), await isStolen()]).toEqual([[200], true]);
  clock.advance(MINUTE_MS);
  expect([await statusesOf(third), await isStolen()]).toEqual([[404], false]);
  expect((await account.attempt("readTheftLink", { id })).status).toBe(404);

  const fourth = await report(vehicle);
  await account.call("removeVehicle", { id });
  expect(await statusesOf(fourth)).toEqual([404]);
});

test("a guest is not told, and a former manager's link ends but not the owner's", async () => {
  const vehicle = await world.vehicle();
  const { id, account } = vehicle;
  const guest = await world.person(vehicle, "guest", { until: clock.now() + DAY_MS });
  const [leaver, maker] = [
    await world.person(vehicle, "manager"),
    await world.person(vehicle, "manager"),
  ];
  const alone = await report(vehicle, maker);
  expect((await guest.call("listVehicles"))[0]).not.toHaveProperty("stolen");
  await account.call("endGrant", { id: maker.grant.id });
  expect(await statusesOf(alone)).toEqual([404]);
  expect((await account.call("listVehicles"))[0]).not.toHaveProperty("stolen");

  const links = [await report(vehicle, leaver), await account.call("readTheftLink", { id })];
  expect(await statusesOf(...links)).toEqual([200, 200]);
  await leaver.call("deleteAccount", { body: { password: PASSWORD } });
  expect(await statusesOf(...links)).toEqual([404, 200]);
  expect(await account.call("readTheftLink", { id })).toEqual({ ...links[1], reportedBy: null });
});

test("events export by their filters, metric unless asked, with text that stays text", async () => {
  const vehicle = await world.vehicle({ names: { name: "=1+1" }, fix: fixAt(51.5, -0.12, 80) });
  const { id, link, account } = vehicle;
  const cold = reading({ interiorTempC: -5 });
  await link.report({ state: cold, events: [{ code: 101, zoneId: "door_fl" }] });
  await world.db.query(
    `INSERT INTO events (id, vehicle_id, occurred_at, code, category, snapshot)
     SELECT gen_random_uuid(), vehicle_id, occurred_at, 501, 'heater', snapshot
     FROM events, generate_series(1, 2000) WHERE vehicle_id = $1`,
    [id],
  );
  await account.call("changeProfile", {
    body: { distanceIn: "miles", temperatureIn: "fahrenheit" },
  });
  const rows = async (query, person = account) =>
    (await person.call("exportEvents", { id, query })).trim().split("\r\n");

  expect(await rows({ category: "heater" })).toHaveLength(2001);
  expect(await rows({})).toHaveLength(2002);
  expect(await rows({ category: "alarm" })).toEqual([
    expect.stringContaining("Speed (km/h),Interior (°C)"),
    expect.stringMatching(
      /^'=1\+1,,[\d :-]+,UTC,Alarm,101,.*,Front left door,.*,51.50000,-0.12000,80,-5.0,/,
    ),
  ]);
  const german = { locale: "de-DE", distanceIn: "miles", temperatureIn: "fahrenheit" };
  expect(await rows({ category: "alarm", ...german })).toEqual([
    expect.stringContaining("Tempo (mph);Innen (°F)"),
    expect.stringContaining(";-0,12000;50;23,0;"),
  ]);

  clock.advance(MINUTE_MS);
  expect(await rows({ category: "heater", from: toInstant(clock.now()) })).toHaveLength(1);
  const guest = await world.person(vehicle, "guest", { until: clock.now() + DAY_MS });
  expect(await rows({ category: "heater" }, guest)).toHaveLength(1);
});

test("after a restore, links are ended and timers are off", async () => {
  const vehicle = await world.vehicle();
  const link = await report(vehicle);
  const until = toInstant(clock.now() + 9 * DAY_MS);
  const body = { time: "07:00", weekdays: [1], timeZone: "UTC", minutes: 30, until };
  await vehicle.account.call("addHeaterTimer", { id: vehicle.id, body });
  expect(await afterRestore(world.db, clock.now())).toContain("Heater timers switched off: 1");
  expect(await statusesOf(link)).toEqual([404]);
  expect(await world.db.query("SELECT FROM heater_timers WHERE next_at IS NOT NULL")).toEqual([]);
});
