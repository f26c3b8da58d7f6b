import { HOUR_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { parse } from "csv-parse/sync";
import { disturb, pressFob } from "../../dev/unit/security";
import { newVehicle } from "../support/accounts";
import { driveAt, fixAt, range, reading } from "../support/reports";
import { test as base, expect } from "./support/fixtures";
import { RECENT_MORNING_MS as morning, typed } from "./support/times";

/** Every job starts at the vehicle list, and may take four taps. */
const test = base.extend({
  async desk({ open }, provide) {
    let app;
    await provide(async () => {
      app = await open();
      return app;
    });
    expect(app.taps).toBeLessThanOrEqual(4);
  },
});

async function smallFleet(world) {
  await world.vehicle({ names: { name: "Adria 10", plate: "M-RV 410" }, fix: fixAt(46, 14) });
  await world.vehicle({
    names: { name: "Adria 9", plate: "M-RV 409" },
    fix: fixAt(47, 11),
    state: { batteryV: 11.5 },
  });
  await newVehicle(world.account, world.databaseUrl, { name: "Tromsø" });
  return world.vehicle({ names: { name: "Léman Bleu" }, state: { armMode: "armed" } });
}

const namesInOrder = (app) =>
  app
    .button(/now|contact/)
    .evaluateAll((cards) =>
      cards
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((card) => card.querySelector("[dir=auto]").textContent),
    );

const twoTrips = {
  fix: null,
  history: [
    ...driveAt(120, morning, 20),
    ...driveAt(0, morning + 21 * MINUTE_MS, 2, 48 + 40 / 111.2),
    ...driveAt(60, morning + 5 * HOUR_MS, 10, 48 + 40 / 111.2),
  ],
};

test("job 1: find one vehicle, whatever the case, accents, spaces and dashes", async ({
  world,
  desk,
}) => {
  (await smallFleet(world)).act((board) => disturb(board, "shock"));
  const app = await desk();
  await expect
    .poll(() => namesInOrder(app))
    .toEqual(["Léman Bleu", "Tromsø", "Adria 9", "Adria 10"]);
  await expect(app.page.getByRole("radio")).toHaveText(["All 4", "Alarm 1", "Offline 1"]);
  await expect(app.text("11.5 V · low")).toBeVisible();

  for (const [typed, name] of [
    ["LEMANbleu", "Léman Bleu"],
    ["tromso", "Tromsø"],
    ["mrv-409 ", "Adria 9"],
  ]) {
    await app.fill({ "Search name or plate": typed });
    await expect.poll(() => namesInOrder(app)).toEqual([name]);
  }
  await app.tap("Clear");
  await app.tap(app.radio("Offline 1"));
  await expect.poll(() => namesInOrder(app)).toEqual(["Tromsø"]);
});

test("job 1: rows keep their places under a finger, and sort once it lifts", async ({
  world,
  desk,
}) => {
  const armed = await smallFleet(world);
  const app = await desk();
  await app.button(/^Adria 9/).hover();
  await app.page.mouse.down();
  armed.act((board) => disturb(board, "shock"));
  await expect(app.button(/^Léman Bleu.*Alarm/)).toBeVisible();
  await expect(app.radio("Alarm 1")).toBeVisible();
  expect((await namesInOrder(app))[0]).toBe("Tromsø");

  await app.page.mouse.move(0, 0);
  await app.page.mouse.up();
  await expect.poll(async () => (await namesInOrder(app))[0]).toBe("Léman Bleu");
});

test("job 2: see where they all are, and open one by its pin", async ({ world, desk }) => {
  (await smallFleet(world)).act((board) => disturb(board, "shock"));
  const app = await desk();
  await app.tap("Show on a map");
  await expect(app.button(/ · (Alarm|Disarmed)$/)).toHaveCount(3);
  await expect(app.text("Without a position: 1")).toBeVisible();
  await app.tap(app.radio("Alarm 1"));
  await expect(app.button(/ · (Alarm|Disarmed)$/)).toHaveCount(1);
  await app.tap("Léman Bleu · Alarm");
  await expect(app.heading("Léman Bleu")).toBeVisible();
});

test("job 3: answer a speeding fine", async ({ world, desk }) => {
  await world.vehicle(twoTrips);
  const app = await desk();
  await app.tap(/Big Blue/);
  await app.tab("Trips");
  await app.tap("Where was it?");
  await expect(app.text(/time zone Europe\/Berlin/)).toBeVisible();

  for (const [minutes, answer] of [
    [-60, "No data for this moment"],
    [25, /^Parked at .*Germany$/],
    [10.5, "Driving at 120 km/h"],
  ]) {
    const [day, time] = typed(morning + minutes * MINUTE_MS);
    await app.fill({ Date: day, Time: time });
    await app.field("Time").press("Enter");
    await expect(app.text(answer)).toBeVisible();
  }
  await app.tap("Show the trip");
  await expect(app.text(/^\d\d:10:30 · 120\skm\/h$/)).toBeVisible();
});

test("job 4: bill a rental from the filtered trips as CSV", async ({ world, desk }) => {
  await world.vehicle({ ...twoTrips, names: { name: "=1+1" } });
  const app = await desk();
  await app.tap(/=1\+1/);
  await app.tab("Trips");
  await app.fill({ "At least km": "12,5 km" });
  await expect(app.text(/^1 trip ·/)).toBeVisible();
  expect(parse(await app.download("Export as CSV"), { columns: true, bom: true })).toMatchObject([
    { Vehicle: "'=1+1", "Distance (km)": "40.00", "Time zone": "Europe/Berlin" },
  ]);
});

test("job 4: hand over one trip as GPX", async ({ world, desk }) => {
  await world.vehicle({ ...twoTrips, names: { name: "<b>&" } });
  const app = await desk();
  await app.tap(/<b>&/);
  await app.tab("Trips");
  await app.tap(/→.*120/);
  const read = await app.page.evaluate(
    (text) => {
      const gpx = new DOMParser().parseFromString(text, "application/xml");
      return [
        gpx.documentElement.namespaceURI,
        gpx.querySelector("name").textContent,
        gpx.querySelectorAll("trkpt").length,
      ];
    },
    await app.download("Export as GPX"),
  );
  expect(read).toEqual(["http://www.topografix.com/GPX/1/1", "<b>&", 21]);
});

test("job 5: know who disarmed", async ({ world, desk }) => {
  const vehicle = await world.vehicle({ state: { armMode: "armed" } });
  const { body } = await vehicle.command("disarm");
  await expect.poll(() => vehicle.statusOf(body)).toBe("done");
  vehicle.act(pressFob);
  vehicle.act(pressFob);

  const app = await desk();
  await app.tap(/Big Blue/);
  await app.tab("Events");
  await expect(app.button(/^Disarmed with the fob/)).not.toContainText("Test account");
  await app.tap(/^Disarmed \d.*By Test account/);
  await expect(app.text("Command from the app")).toBeVisible();
});

test("job 6: catch a flat battery in its chart", async ({ world, desk }) => {
  const history = range(1, 200).map((hours) => ({
    at: toInstant(Date.now() - hours * HOUR_MS),
    state: reading({ batteryV: { 100: 11.4, 190: 10.9 }[hours] ?? 12.3 }),
  }));
  await world.vehicle({ history });
  const app = await desk();
  await app.tap(/Big Blue/);
  await app.tap(/^Battery/);
  const lowest = app.text("Lowest").locator("../..");
  await expect(lowest).toContainText("12.3 V");
  await app.tap(app.radio("7 days"));
  await expect(lowest).toContainText("11.4 V");
  await app.tap(app.radio("30 days"));
  await expect(lowest).toContainText("10.9 V");
});

test("an owner of one motor home sees neither the search nor the fleet map", async ({ fake }) => {
  const app = await fake.open("/");
  await expect(app.button(/Big Blue/)).toBeVisible();
  await expect(app.field("Search name or plate").or(app.button("Show on a map"))).toHaveCount(0);
});
