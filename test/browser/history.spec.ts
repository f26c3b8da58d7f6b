import { DAY_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { withDatabase } from "../../dev/tools/databases";
import { tripsSettled } from "../../dev/tools/trips-settled";
import { moveZone } from "../../dev/unit/security";
import { postFixes } from "../../server/src/trips/fix-inbox";
import { fixAt, range, withCodes } from "../support/reports";
import { expect, test } from "./support/fixtures";
import { typed } from "./support/times";

test("events scroll endlessly under day headings, and new ones arrive live", async ({
  world,
  open,
}) => {
  const history = range(1, 130).map((n) => ({
    ...withCodes(9000 + n),
    at: toInstant(Date.now() - 3 * DAY_MS - n * 30 * MINUTE_MS),
  }));
  const vehicle = await world.vehicle({ history });
  const app = await open(`${vehicle.path}/events`);
  await expect(app.text("Service event #9001")).toBeVisible();

  vehicle.act((board) => moveZone(board, "trunk", true));
  await expect(app.heading("Today")).toBeInViewport();
  await expect(app.button(/^Trunk opened.*Annecy, France/)).toBeInViewport();

  await app.text("Service event #9001").hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 3000);
    await expect(app.text("Service event #9130")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test("a day picked in the calendar filters by the phone's own midnight", async ({
  world,
  open,
}) => {
  const [, month, year] = typed(Date.now())[0].split(".").map(Number);
  const lastMonth = (day, hour) => toInstant(Date.UTC(year, month - 2, day, hour, 30));
  const history = [
    [901, 14, 21],
    [902, 14, 23],
    [903, 15, 21],
    [904, 15, 23],
  ].map(([code, ...time]) => ({ ...withCodes(code), at: lastMonth(...time) }));
  const app = await open(`${(await world.vehicle({ history })).path}/events`);

  await app.tap("Any date");
  await app.tap(app.field("Previous month"));
  await app.tap(app.dialog.getByText("15", { exact: true }));
  await app.tap("Apply");
  await expect(app.text(/^Service event/)).toHaveText(["Service event #903", "Service event #902"]);
});

test("the map follows the vehicle, dates its position, and hands it to the maps app", async ({
  world,
  open,
}) => {
  const { unit, path } = await world.vehicle();
  const app = await open(`${path}/map`);
  await expect(app.text(/just now · accurate to 5\sm/)).toBeVisible();
  await expect(app.page.getByRole("img", { name: "Map", exact: true })).toContainText("Annecy");

  unit.firmware.fix = fixAt(45.9053, 6.127);
  unit.firmware.report(false);
  await expect(app.text("45.90530, 6.12700")).toBeVisible();
  await app.tap("Open in maps");
  await expect(app.button(/way to 45\.90530, 6\.12700/)).toBeVisible();

  unit.firmware.fix = undefined;
  world.clock.advance(245 * MINUTE_MS);
  unit.firmware.report(true);
  await app.page.reload();
  await expect(app.text(/^4 h ago/)).toBeVisible();
  await app.tab("Dashboard");
  await expect(app.text("All closed · seen just now")).toBeVisible();
});

test("a 30,000-point trip shows its true top speed, and dragging its chart moves the marker", async ({
  world,
  open,
}) => {
  const { id, path } = await world.vehicle({ fix: null });
  const start = Date.now() - DAY_MS;
  let along = 0;
  const fixes = range(0, 29_999).map((n) => {
    const kmh = 80 + Math.max(0, 39 - Math.abs(n - 17_777));
    along += kmh / 80;
    const [lat, lon] = [46 + along * 0.0002, 11 + Math.sin(along / 3000) * 0.2];
    return { vehicleId: id, t: start + n * 1000, lat, lon, kmh };
  });
  while (fixes.length > 0)
    await withDatabase(world.databaseUrl, (db) =>
      postFixes(db, fixes.splice(0, 10_000), Date.now()),
    );
  await tripsSettled(world.databaseUrl);
  const app = await open(`${path}/trips`);
  await app.tap(/→/);
  await expect(app.text("119 km/h")).toBeVisible();
  await expect(app.text("Average")).toBeVisible();

  const { x, y, width } = await app.page.getByRole("slider").boundingBox();
  const marker = app.page.getByRole("img", { name: /\d\d:\d\d:\d\d · 80/ });
  await app.page.mouse.move(x + width * 0.3, y + 40);
  await app.page.mouse.down();
  const before = await marker.boundingBox();
  await app.page.mouse.move(x + width * 0.9, y + 40, { steps: 5 });
  await expect.poll(async () => (await marker.boundingBox()).y).toBeLessThan(before.y - 80);
  await expect(app.text(/^\d\d:\d\d:\d\d · 80\skm\/h$/)).toBeVisible();
});

test("an event that has only an older position says from when that is", async ({ fake }) => {
  const event = fake.fixtures.readEvent;
  event.snapshot = { ...event.snapshot, fixAt: toInstant(Date.now() - DAY_MS) };
  const app = await fake.open(`${fake.path}/events/${event.id}`);
  await expect(app.text(/^Position from .*\d:\d\d/)).toBeVisible();
});
