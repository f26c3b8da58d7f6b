import { MINUTE_MS } from "@vanwarden/contract";
import { startHeater } from "../../dev/unit/appliances";
import { pressFob } from "../../dev/unit/security";
import { expect, test } from "./support/fixtures";

test.use({ viewport: { width: 320, height: 568 } });

test("an offline van's low battery is refused before any question, until it is charged", async ({
  world,
  open,
}) => {
  const vehicle = await world.vehicle({ state: { batteryV: 11.2 } });
  vehicle.unit.radio.switchOff();
  world.clock.advance(11 * MINUTE_MS);
  const app = await open(`${vehicle.path}/heater`);
  await expect(app.text("Offline")).toBeVisible();
  await app.tap("Start heater");
  await expect(app.text("Battery too low")).toBeInViewport({ ratio: 1 });
  await expect(app.dialog).toHaveCount(0);

  vehicle.act(({ reading }) => Object.assign(reading, { batteryV: 12.7 }));
  vehicle.unit.radio.switchOn();
  await expect(app.text("Battery too low")).toHaveCount(0);
});

test("'Arm failed' goes when the fob arms, and does not come back", async ({ world, open }) => {
  const vehicle = await world.vehicle();
  vehicle.unit.temper = "rejects";
  const app = await open(vehicle.path);
  await app.tap("Arm");
  await expect(app.text("Arm failed")).toBeInViewport({ ratio: 1 });
  for (const mode of ["Armed", "Disarmed"]) {
    vehicle.act(pressFob);
    await expect(app.text(mode)).toBeVisible();
    await expect(app.text("Arm failed")).toHaveCount(0);
  }
});

test("in airplane mode, the heater's button is disabled and says that it was heating", async ({
  world,
  open,
}) => {
  const vehicle = await world.vehicle();
  vehicle.act((board) => startHeater(board, 30));
  const app = await open(vehicle.path);
  await expect(app.button(/^Heater · \d\d/)).toBeEnabled();
  await app.page.context().setOffline(true);
  await expect(app.button("Heater · was heating")).toBeDisabled();
});
