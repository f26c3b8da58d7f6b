import { HOUR_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { disturb } from "../../dev/unit/security";
import { newVehicle } from "../support/accounts";
import { driveAt, fixAt } from "../support/reports";
import { expect, test } from "./support/fixtures";

const named = (name, options) => ({ names: { name }, ...options });

test("the desk's morning: trouble is on top with its reason, and its events are a tap away", async ({
  world,
  open,
}) => {
  const { account } = world;
  const quiet = await world.vehicle(named("Van 1", { state: { armMode: "armed" } }));
  const faulty = await world.vehicle(named("Van 2"));
  const { id } = await world.vehicle(named("Van 3", { fix: fixAt(48.14, 11.58) }));
  await world.vehicle(named("Van 4", { state: { batteryV: 11.5 } }));
  await newVehicle(account, world.databaseUrl, { name: "Van 5" });
  const [startAt, dueAt] = [3, 1].map((hours) => toInstant(Date.now() - hours * HOUR_MS));
  await account.call("handOver", { id, body: { reference: "B-17", startAt, dueAt } });

  const app = await open();
  await expect(app.text("3 need attention")).toBeVisible();
  await expect(app.button(/^Van/)).toHaveText([
    /Van 5.*No report yet/,
    /Van 4.*low/,
    /Van 3.*Munich, Germany.*Overdue/,
    /Van 1/,
    /Van 2/,
  ]);

  // A reason that comes under a finger moves no card.
  await app.button(/^Van 2/).hover();
  await app.page.mouse.down();
  const before = await app.button(/^Van 2/).boundingBox();
  quiet.unit.temper = "rejects";
  await account.call("saveSettings", { id: quiet.id, body: { shockSens: 9 } });
  await expect(app.button(/^Van 1.*Settings refused/)).toBeVisible();
  expect(await app.button(/^Van 2/).boundingBox()).toEqual(before);
  await app.page.mouse.move(0, 0);
  await app.page.mouse.up();

  await app.tap("Events");
  await expect(app.button(/^Rental overdue.*Van 3/)).toBeVisible();
  for (const code of [305, 521]) faulty.act((board) => board.note(code));
  await expect(app.button(/Van 2/)).toHaveText([/Heater flame went out/]);
  await app.tap(app.radio("Everything"));
  await expect(app.button(/Van 2/)).toHaveCount(2);
  await app.tap("Back");
  await expect(app.text("5 need attention")).toBeVisible();

  // Three stand in one yard: the first tap zooms in, and the second lists them.
  await app.tap("Show on a map");
  quiet.act((board) => disturb(board, "shock"));
  await app.tap("3 vehicles · 1 in alarm");
  await expect(app.button(/^Van 3/)).toHaveCount(0);
  await app.tap("3 vehicles · 1 in alarm");
  await app.tap(/^Van 1/);
  await expect(app.heading("Van 1")).toBeVisible();
});

test("one setting goes to every vehicle, through a dropped connection and a refusal", async ({
  world,
  open,
}) => {
  const source = await world.vehicle(named("Van 1"));
  const [willing, refusing] = [
    await world.vehicle(named("Van 2")),
    await world.vehicle(named("Van 3")),
  ];
  const phone = await world.tracker("osmand", named("Van 4"));
  await newVehicle(world.account, world.databaseUrl, { name: "Van 5" });
  refusing.unit.temper = "rejects";
  await world.account.call("saveSettings", { id: source.id, body: { shockSens: 8, tiltSens: 2 } });
  await world.account.call("saveLimits", { id: source.id, body: { speedAboveKmh: 110 } });

  const app = await open(`${source.path}/settings`);
  const check = (name) => app.tap(app.page.getByRole("checkbox", { name }));
  await app.tap("Apply to other vehicles");
  await check("Shock sensor 8 / 10");
  await check("Faster than");
  await app.tap("Choose vehicles");
  await check("All other vehicles");
  await app.page.route(`**/vehicles/${willing.id}/settings`, (route) => route.abort(), {
    times: 1,
  });
  await app.tap("Apply to 4 vehicles");
  await expect(app.text("Van 2").locator("..")).toContainText("Not sent");

  await app.tap("Try again");
  await expect(app.text("1 of 4")).toBeVisible();
  for (const [name, why] of [
    ["Van 3", "refused"],
    ["Van 4", "Not equipped for “Shock sensor”"],
    ["Van 5", "offline"],
  ])
    await expect(app.text(name).locator("..")).toContainText(why);

  refusing.unit.temper = willing.unit.temper;
  await app.tap("Try again");
  await expect(app.text("2 of 4")).toBeVisible();
  for (const { unit } of [willing, refusing])
    expect(unit.firmware.board.settings).toMatchObject({ shockSens: 8, tiltSens: 5 });
  expect(await world.account.call("readLimits", { id: phone.id })).toMatchObject({
    speedAboveKmh: 110,
  });
});

test("card, Dashboard and Map say where it is, and how fast only while that is live", async ({
  world,
  open,
}) => {
  await world.vehicle({
    state: { ignition: true, interiorTempC: 19.5 },
    history: driveAt(90, Date.now() - 11 * MINUTE_MS, 10),
    fix: { ...fixAt(48 + 16.5 / 111.2), kmh: 90 },
  });
  const app = await open();
  await expect(app.button(/^Big Blue/)).toHaveText(/Germany.*19\.5\s°C.*Heater.*Off.*90\skm\/h/);
  await app.tap(/^Big Blue/);
  await app.tap("What the modes do");
  await expect(app.dialog).toContainText("For sleeping inside");
  await app.tap("OK");

  await app.tap(/Germany · 90\skm\/h$/);
  await expect(app.text(/^90\skm\/h$/)).toBeVisible();
  await expect(
    app.page.getByRole("img", { name: "Map", exact: true }).locator("polyline"),
  ).toBeAttached();
  await app.page.context().setOffline(true);
  await expect(app.text(/km\/h/)).toHaveCount(0);
  await expect(app.text(/, Germany$/)).toBeVisible();
});
