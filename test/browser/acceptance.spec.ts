import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { issueCards } from "../../dev/tools/local-server";
import { moveZone } from "../../dev/unit/security";
import { drivesInARow } from "../support/itinerary";
import { withCodes } from "../support/reports";
import { expect, test } from "./support/fixtures";

test("acceptance 1: a new account shows 'No vehicles yet' with an Add button", async ({
  world,
  launch,
}) => {
  const app = await launch(world.url);
  await app.signIn(` ${world.account.user.email.toUpperCase()} `);
  await expect(app.text("No vehicles yet")).toBeVisible();
  await expect(app.button("Add vehicle")).toBeVisible();
});

test("acceptance 2: a valid serial and PIN add the vehicle and open its Dashboard", async ({
  world,
  open,
}) => {
  const [card] = await issueCards(world.databaseUrl, 1);
  await world.startUnit(card);
  const app = await open();
  await app.tap("Add vehicle");
  await app.fill({
    "Unit serial": card.serial.replace(/\d{5}/, "$& "),
    "Unit PIN": card.pin,
    Name: " Big Blue ",
  });
  await app.tap("Add vehicle");

  await expect(app.heading("Big Blue")).toBeVisible();
  await expect(app.text("All closed · seen just now")).toBeVisible();
  await app.tap("Back");
  await expect(app.button(/Big Blue.*Disarmed.*12\.7\sV.*just now/)).toBeVisible();
});

test("acceptance 3: a wrong PIN shows 'Unit not found or PIN wrong' and adds nothing", async ({
  world,
  open,
}) => {
  const [{ serial, pin }] = await issueCards(world.databaseUrl, 1);
  const app = await open("/add-vehicle");
  await app.fill({
    "Unit serial": serial,
    "Unit PIN": pin === "0000" ? "1111" : "0000",
    Name: "Van",
  });
  await app.tap("Add vehicle");

  await expect(app.text("Unit not found or PIN wrong")).toBeVisible();
  await expect(app.field("Unit serial")).toHaveValue(serial);
  expect(await world.account.call("listVehicles")).toEqual([]);
});

test("acceptance 4: Arm with the trunk open lists it, and 'Arm anyway' arms", async ({
  world,
  open,
}) => {
  const vehicle = await world.vehicle();
  const app = await open(vehicle.path);
  await expect(app.text("Disarmed")).toBeVisible();
  vehicle.act((board) => moveZone(board, "trunk", true));
  await expect(app.text(/^Trunk open/)).toBeVisible();

  await app.tap("Arm");
  await expect(app.dialog).toContainText("Trunk");
  await app.tap("Cancel");
  expect(await vehicle.codes()).toEqual([222]);

  await app.tap("Arm");
  await app.tap("Arm anyway");
  await expect(app.text("Armed")).toBeVisible();
  await expect(app.button("Disarm")).toBeEnabled();
});

test("acceptance 5: a unit that doesn't respond shows a timeout and a toast after 60 seconds", async ({
  world,
  open,
}) => {
  const vehicle = await world.vehicle();
  vehicle.unit.temper = "ignores";
  const app = await open(vehicle.path);
  await app.tap("Arm");
  await expect(app.text("Waiting for confirmation…")).toBeVisible();

  world.clock.advance(MINUTE_MS);
  await expect(app.toast).toHaveText("Big Blue · Timeout: Arm not confirmed");
  await expect(app.text("Timeout: Arm not confirmed")).toBeVisible();
  await expect(app.button("Arm")).toBeEnabled();
});

test("acceptance 6: the heater at 11.2 V with a cutoff of 11.8 V is refused with 'Battery too low'", async ({
  world,
  open,
}) => {
  const vehicle = await world.vehicle({ state: { batteryV: 11.2 } });
  const app = await open(vehicle.path);
  await app.tap("Heater");
  await app.tap("Start heater");

  await expect(app.text("Battery too low")).toBeVisible();
  await expect(app.text("The battery has 11.2 V, and the cutoff is 11.8 V.")).toBeVisible();
  expect((await vehicle.state()).heaterOn).toBe(false);
});

test("acceptance 7: a vehicle without a gas sensor shows no gas control", async ({
  world,
  open,
}) => {
  const app = await open((await world.vehicle({ fittings: { hasGasSensor: false } })).path);
  await expect(app.button("Heater")).toBeVisible();
  await expect(app.button("Gas")).toHaveCount(0);
});

test("acceptance 8: the alarm filter lists only alarm events, newest first", async ({
  world,
  open,
}) => {
  const history = [
    [120, 5],
    [201, 4],
    [101, 1],
    [601, 2],
    [121, 3],
  ].map(([code, minutes]) => ({
    ...withCodes(code),
    at: toInstant(Date.now() - minutes * MINUTE_MS),
  }));
  const app = await open(`${(await world.vehicle({ history })).path}/events`);
  const rows = app.button(/\d\d:\d\d/);
  await expect(rows).toHaveCount(5);
  await app.tap(app.radio("Alarm"));
  await expect(rows).toHaveText([/Door opened while armed/, /Tilt or towing alarm/, /Shock alarm/]);
});

test("acceptance 9: a speed threshold of 100 km/h lists only faster trips", async ({
  world,
  open,
}) => {
  const history = drivesInARow(
    [80, 120, 100, 101].map((kmh, n) => [kmh, Date.now() - DAY_MS + n * 3 * HOUR_MS, 15]),
  );
  const app = await open(`${(await world.vehicle({ history, fix: null })).path}/trips`);
  await expect(app.button(/→/)).toHaveCount(4);
  await app.fill({ "Over km/h": "100" });
  await expect(app.button(/→/)).toHaveText([/101\skm\/h/, /120\skm\/h/]);
  await expect(app.text("2 trips · 55.2 km · 30 min")).toBeVisible();
});

test("acceptance 10: the emergency category's off option is disabled", async ({ world, open }) => {
  const app = await open(`${(await world.vehicle()).path}/settings`);
  const option = (name) =>
    app.page.getByRole("radiogroup", { name: "Emergency" }).getByRole("radio", { name });
  await expect(option("Push")).toBeChecked();
  await expect(option("Silent")).toBeEnabled();
  await expect(option("Off")).toBeDisabled();
});

test("acceptance 11: a door on an armed vehicle pushes an alert that opens its event", async ({
  world,
  open,
}) => {
  const vehicle = await world.vehicle({ state: { armMode: "armed" } });
  const app = await open("/account");
  await expect(app.text("Notifications are on")).toBeVisible();
  vehicle.act((board) => moveZone(board, "side_door", true));

  await app.tap("Notification: Big Blue, Door opened while armed · Side door");
  await expect(app.heading("Door opened while armed")).toBeVisible();
  await expect(app.text("Annecy, France").last()).toBeVisible();
  await expect(app.text("Triggered")).toBeVisible();
  await expect(app.page).toHaveURL(new RegExp((await vehicle.events())[0].id));
});

test("acceptance 12: in airplane mode the Dashboard shows 'Last updated' and disables commands", async ({
  world,
  open,
}) => {
  await world.vehicle({ state: { armMode: "armed" } });
  const app = await open();
  await expect(app.button(/Big Blue.*Armed/)).toBeVisible();
  await app.page.context().setOffline(true);
  await app.tap(/Big Blue/);

  await expect(app.text(/^Last updated \d\d:\d\d$/)).toBeVisible();
  await expect(app.text(/^was armed/)).toBeVisible();
  await expect(app.button(/^Battery 12\.7/)).toBeVisible();
  for (const name of [
    "Disarm",
    "Active Security",
    "Stay Home",
    "Heater",
    "Additional zones",
    "Gas",
    /^Panic/,
  ]) {
    await expect(app.button(name)).toBeDisabled();
  }
  await app.page.context().setOffline(false);
  await expect(app.button("Disarm")).toBeEnabled();
  await expect(app.text(/^Last updated/)).toHaveCount(0);
});
