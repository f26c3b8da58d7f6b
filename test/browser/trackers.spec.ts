import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@vanwarden/contract";
import { expect, test } from "./support/fixtures";

test("a door on an armed Teltonika gives a push, the event and 30 s of siren, and Disarm needs no signal", async ({
  world,
  open,
}) => {
  const { unit: tracker } = await world.tracker("teltonika");
  const app = await open("/account");
  await expect(app.text("Notifications are on")).toBeVisible();
  await app.tab("Vehicles");
  await app.tap(/^Big Blue/);
  await expect(app.text(/needs mobile coverage.*heater can't prove that it burns/)).toBeVisible();
  await expect(app.button(/^Interior/)).toBeVisible();
  await expect(app.button(/^Engine/)).toBeHidden();
  await app.tap("Arm");
  await expect(app.text("Armed")).toBeVisible();
  expect(tracker.isSirenOn).toBe(false);

  tracker.firmware.moveZone("Side door", true);
  await app.tap("Notification: Big Blue, Door opened while armed · Side door");
  await expect(app.heading("Door opened while armed")).toBeVisible();
  await expect(app.text("Triggered")).toBeVisible();
  await expect.poll(() => tracker.isSirenOn).toBe(true);

  tracker.radio.switchOff();
  world.clock.advance(30 * SECOND_MS);
  await expect.poll(() => tracker.isSirenOn).toBe(false);

  world.clock.advance(11 * MINUTE_MS);
  await app.tap("Go to the Dashboard");
  await app.page.reload();
  await app.tap("Disarm");
  await expect(app.text(/^Disarmed · seen 1\d min ago/)).toBeVisible();
});

test("a phone that has stood still for hours arms at once, and offers nothing that it lacks", async ({
  world,
  open,
}) => {
  const { path } = await world.tracker("osmand");
  world.clock.advance(3 * HOUR_MS);
  const app = await open(path);
  await app.tap("Arm");
  await expect(app.text("Armed")).toBeVisible();
  await expect(app.button(/^Position from.*3 h ago/)).toBeVisible();
  await expect(app.button(/Panic|Stay Home|Heater|Gas|ones|Battery|Interior/)).toHaveCount(0);

  await app.tab("Settings");
  await expect(app.text("Notifications")).toBeVisible();
  await expect(app.page.getByRole("slider")).toHaveCount(0);
});
