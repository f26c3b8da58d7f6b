import { MINUTE_MS } from "@vanwarden/contract";
import { setGasLeak, stopHeater } from "../../dev/unit/appliances";
import { moveZone } from "../../dev/unit/security";
import { expect, test } from "./support/fixtures";

test("selecting an arm mode replaces the one before", async ({ world, open }) => {
  const vehicle = await world.vehicle();
  const app = await open(vehicle.path);
  const mode = () => expect.poll(async () => (await vehicle.state()).armMode);

  await app.tap("Active Security");
  await mode().toBe("active_security");
  await app.tap("Stay Home");
  await expect(app.text("Stay Home")).toHaveCount(2);
  await mode().toBe("stay_home");
  await app.tap("Stay Home");
  await app.tap("Switch to Armed");
  await mode().toBe("armed");
  await app.tap("Disarm");
  await expect(app.text("Disarmed")).toBeVisible();
});

test("a pending command disables the others, survives a restart and shows on a second phone", async ({
  world,
  open,
}) => {
  const vehicle = await world.vehicle();
  vehicle.unit.temper = "ignores";
  const [first, second] = [await open(vehicle.path), await open(vehicle.path)];
  await first.tap("Arm");
  await expect(second.button("Arm")).toHaveAttribute("aria-busy", "true");
  await first.page.reload();

  for (const app of [first, second]) {
    await expect(app.text("Waiting for confirmation…")).toBeVisible();
    for (const name of ["Stay Home", "Heater", /^Panic/])
      await expect(app.button(name)).toBeDisabled();
  }
  vehicle.unit.temper = "obeys";
  vehicle.unit.radio.switchOn();
  for (const app of [first, second]) await expect(app.button("Disarm")).toBeEnabled();
});

test("a command that the unit rejects shows why, until it is dismissed", async ({
  world,
  open,
}) => {
  const app = await open((await world.vehicle({ state: { ignition: true } })).path);
  await app.tap("Arm");
  await expect(app.toast).toContainText("Arm failed");
  await expect(app.text("Switch the ignition off first.")).toBeVisible();
  await app.tap("OK");
  await expect(app.text("Arm failed")).toHaveCount(0);
});

test("an offline vehicle asks before it queues a command, which can be cancelled", async ({
  world,
  open,
}) => {
  const vehicle = await world.vehicle();
  vehicle.unit.radio.switchOff();
  // Only the server's clock moves, as for a phone that is set 11 minutes slow.
  world.clock.advance(11 * MINUTE_MS);
  const app = await open(vehicle.path);
  await expect(app.text("Offline")).toBeVisible();

  await app.tap("Stay Home");
  await expect(app.dialog).toContainText("up to 10 minutes");
  await app.tap("Queue command");
  await expect(app.text("Waiting for the unit")).toBeVisible();
  await app.tap("Stop waiting");
  await expect(app.toast).toContainText("Stay Home cancelled");

  await app.tap("Arm");
  await expect(app.dialog).toContainText("up to 12 hours");
  await app.tap("Queue command");
  await expect(app.text("Waiting for the unit")).toBeVisible();
  vehicle.unit.radio.switchOn();
  await expect(app.text("Armed")).toBeVisible();
});

test("Panic needs a 2 s hold, survives a drifting thumb, and stops with one tap", async ({
  world,
  open,
}) => {
  const vehicle = await world.vehicle();
  const app = await open(vehicle.path);
  const { mouse } = app.page;
  await app.page.evaluate(() =>
    addEventListener("vanwarden:haptics", ({ detail }) =>
      localStorage.setItem(`felt-${detail}`, "yes"),
    ),
  );

  await app.button(/^Panic/).click({ delay: 700 });
  await expect(app.dialog).toHaveCount(0);
  expect(await vehicle.codes()).toEqual([]);

  const { x, y, width } = await app.button(/^Panic/).boundingBox();
  await mouse.down();
  await expect(app.text("Keep holding…")).toBeVisible();
  await mouse.move(x + width / 2 + 30, y + 20);
  await expect(app.button("Stop panic")).toBeVisible();
  await mouse.up();
  expect(await vehicle.codes()).toEqual([701]);

  await app.tap("Stop panic");
  await expect(app.text("Disarmed")).toBeVisible();
  expect(await app.storage()).toMatchObject({ "felt-touch": "yes", "felt-success": "yes" });
});

test("a screen reader reaches Panic without holding, through a question", async ({
  world,
  open,
}) => {
  const app = await open((await world.vehicle()).path);
  await expect(app.button(/^Panic/)).toBeEnabled();
  await app.button(/^Panic/).dispatchEvent("click");
  await expect(app.dialog).toContainText("Sound the panic alarm?");
  await app.tap("Panic");
  await expect(app.button("Stop panic")).toBeEnabled();
});

test("what a vehicle doesn't have is left out, or shown as a dash", async ({ world, open }) => {
  const app = await open(
    (await world.vehicle({ fittings: { heaterType: "none", hasOutsideTemp: false }, fix: null }))
      .path,
  );
  await expect(app.button("Outside —")).toBeVisible();
  await expect(app.button("Heater")).toHaveCount(0);
  await app.tab("Map");
  await expect(app.text("Position not available")).toBeVisible();
});

test("the heater starts for the chosen time, counts down, stops, and explains a fault", async ({
  world,
  open,
}) => {
  const vehicle = await world.vehicle();
  const app = await open(vehicle.path);
  await app.tap("Heater");
  await app.tap("Duration: more");
  await app.tap("Start heater");
  await expect(app.text(/^34:5\d left/)).toBeVisible();
  await expect(app.text(/closed garage/)).toBeVisible();

  vehicle.act((board) => stopHeater(board, 521));
  await expect(app.text("Heater flame went out")).toBeVisible();
  await expect(app.text(/Check the fuel level/)).toBeVisible();
  await app.tap("Start heater");
  await app.tap("Stop heater");
  await expect(app.text("Off")).toBeVisible();

  await app.tap("Heater settings");
  await expect(app.text("Low-battery cutoff")).toBeInViewport();
});

test("the gas valve opens after a question, and a gas alarm tells people to get out", async ({
  world,
  open,
}) => {
  const vehicle = await world.vehicle();
  const app = await open(vehicle.path);
  await app.tap("Gas");
  await app.tap("Open valve");
  await expect(app.dialog).toContainText("Open the gas valve?");
  expect((await vehicle.state()).gasValveOpen).toBe(false);
  await app.tap("Open valve");
  await expect(app.button("Close valve")).toBeEnabled();

  vehicle.act((board) => setGasLeak(board, true));
  await expect(app.button("Open valve")).toBeDisabled();
  await app.page.goBack();
  await app.button(/^Gas alarm.*Get everyone out now/).press("Enter");
  await expect(app.heading("Gas alarm")).toBeVisible();
});

test("a bypassed additional zone doesn't stand in the way of arming", async ({ world, open }) => {
  const vehicle = await world.vehicle();
  const app = await open(vehicle.path);
  await app.tap("Additional zones");
  await app.tap(app.page.getByRole("switch", { name: /^Guard .*Bike/ }));
  vehicle.act((board) => moveZone(board, "bike_rack", true));
  await expect(app.text("Open · not guarded")).toBeVisible();

  await app.tap("Back");
  await app.tap("Arm");
  await expect(app.text("Armed")).toBeVisible();
});

test("a unit that sends only positions shows its place, and claims nothing else", async ({
  fake,
}) => {
  Object.assign(fake.fixtures.readState, { positionOnly: true, armMode: "disarmed", zones: [] });
  const app = await fake.open("/");
  await app.tap(/Big Blue.*Position only/);
  await expect(app.button("Arm")).toBeVisible();
  await expect(app.text("Position only")).toBeVisible();
  await expect(app.text(/^(Disarmed|\d\/5)$/)).toHaveCount(0);
  await app.tab("Map");
  await expect(app.text("45.90000, 6.13000")).toBeVisible();
});
