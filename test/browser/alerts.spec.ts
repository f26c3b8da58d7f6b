import { disturb } from "../../dev/unit/security";
import { expect, test } from "./support/fixtures";

test("a tapped push opens its event from a cold start, also after signing in", async ({
  world,
  open,
  launch,
}) => {
  const vehicle = await world.vehicle({ state: { armMode: "armed" } });
  vehicle.act((board) => disturb(board, "shock"));
  await vehicle.unit.settled();
  const tap = JSON.stringify({
    eventId: (await vehicle.events())[0].id,
    vehicleId: vehicle.id,
    category: "alarm",
  });

  await expect((await open(`/?tap=${tap}`)).heading("Shock alarm")).toBeVisible();

  const app = await launch(world.url, undefined, `/?tap=${tap}`);
  await app.signIn(world.account.user.email);
  await expect(app.heading("Shock alarm")).toBeVisible();
  await app.tap("Go to the Dashboard");
  await app.tap(/^Alarm.*Shock alarm/);
  await expect(app.heading("Shock alarm")).toBeVisible();
});

test("denied permission shows a banner on Dashboard and Account that links to the system's settings", async ({
  world,
  open,
}) => {
  const app = await open(`${(await world.vehicle()).path}?push=denied`);
  await expect(app.text("Notifications are off")).toBeVisible();
  await app.tap("Back");
  await app.tab("Account");
  await expect(app.text("Notifications are off")).toBeVisible();

  await app.tap("Open settings");
  await app.tap(/System settings/);
  await expect(app.text("Notifications are on")).toBeVisible();
});

test("without a push token the app says so, and announces an alarm itself", async ({
  world,
  open,
}) => {
  const vehicle = await world.vehicle({ state: { armMode: "armed" } });
  const app = await open("/account?push=null");
  await expect(app.text("Alerts won't reach a closed app")).toBeVisible();
  await expect(async () => {
    vehicle.act((board) => disturb(board, "tilt"));
    await expect(app.toast).toHaveText("Big Blue · Tilt or towing alarm", { timeout: 1000 });
  }).toPass();
});

test("a server without a relay is named as the reason that alerts won't arrive", async ({
  fake,
}) => {
  fake.fixtures.registerDevice.delivers = false;
  await expect((await fake.open()).text("The server is not set up to send pushes.")).toBeVisible();
});
