import { DEFAULT_SETTINGS, MINUTE_MS } from "@vanwarden/contract";
import { expect, test } from "./support/fixtures";

const stepper = (app, name) => app.page.getByRole("group", { name });
const level = (app, category, name) =>
  app.page.getByRole("radiogroup", { name: category }).getByRole("radio", { name });

test("'Applying…' lasts until the unit answers, and says when it is offline or refuses", async ({
  world,
  open,
}) => {
  const { unit, path } = await world.vehicle();
  const app = await open(`${path}/settings`);
  await app.tap("Low-battery cutoff: more");
  unit.radio.switchOff();
  await app.tap("Save");
  await expect(app.text("Applying…")).toBeVisible();
  world.clock.advance(11 * MINUTE_MS);
  await app.page.reload();
  await expect(app.text(/^The unit is offline/)).toBeVisible();

  unit.temper = "rejects";
  unit.radio.switchOn();
  await expect(app.text("The unit refused these settings")).toBeVisible();
  unit.temper = "obeys";
  await app.tap("Try again");
  await expect(app.toast).toHaveText("Saved");
  await expect(app.text("Applying…")).toHaveCount(0);
  expect(unit.firmware.board.settings.heaterCutoffV).toBe(11.9);
});

test("refused values are shown beside the confirmed ones, which can be restored", async ({
  world,
  open,
}) => {
  const { unit, path } = await world.vehicle({ state: { batteryV: 25.4 } });
  const app = await open(`${path}/settings`);
  await expect(app.text(/the cutoff counts double: 23\.6\sV/)).toBeVisible();
  await app.tap("Target temperature: more");
  unit.temper = "rejects";
  await app.tap("Save");
  await expect(app.text("The unit refused these settings")).toBeVisible();
  await expect(stepper(app, "Target temperature")).toContainText(/Confirmed: 20\s°C21\s°C/);

  await app.tap("Restore");
  await expect(app.toast).toHaveText("Saved");
  await expect(stepper(app, "Target temperature")).toContainText(/temperature20\s°C/);
});

test("an unanswered change is 'Not confirmed' after a minute, and notifications save meanwhile", async ({
  world,
  open,
}) => {
  const { unit, path } = await world.vehicle();
  const app = await open(`${path}/settings`);
  await app.tap("Tilt sensor: more");
  unit.temper = "ignores";
  await app.tap("Save");
  await expect(app.text("Applying…")).toBeVisible();

  world.clock.advance(MINUTE_MS);
  await app.tap(level(app, "Engine", "Push"));
  await app.tap("Save");
  await expect(app.toast).toHaveText("Saved");
  await expect(app.text("Not confirmed")).toBeVisible();

  await app.tap("Try again");
  await expect(app.text("Applying…")).toBeVisible();
  unit.temper = "obeys";
  world.clock.advance(MINUTE_MS / 4);
  await expect(app.text("Applying…")).toHaveCount(0);
  expect(unit.firmware.board.settings.tiltSens).toBe(6);
});

test("a save sends only what was edited, and keeps an edit made while it is under way", async ({
  world,
  open,
}) => {
  const app = await open(`${(await world.vehicle()).path}/settings`);
  await app.tap("Shock sensor: more");
  const held = new Promise((hold) => app.page.route("**/settings", hold, { times: 1 }));
  await app.tap("Save");
  const save = await held;
  expect(save.request().postDataJSON()).toEqual({ shockSens: 6, notify: {} });

  await app.tap("Shock sensor: less");
  await save.continue();
  await expect(app.button("Save")).toBeEnabled();
  await expect(stepper(app, "Shock sensor")).toContainText("5 / 10");
});

test("a rename follows another phone's plate, keeps what is typed, and saves only that", async ({
  world,
  open,
}) => {
  const { id, path } = await world.vehicle();
  const app = await open(`${path}/settings`);
  await app.tap("Rename vehicle");
  await app.fill({ Name: "Mine" });
  await world.account.call("changeVehicle", { id, body: { name: "Theirs", plate: "M-NEU 1" } });
  await expect(app.field(/^Plate/)).toHaveValue("M-NEU 1");

  const saving = app.page.waitForRequest((request) => request.method() === "PATCH");
  await app.tap("Save");
  expect((await saving).postDataJSON()).toEqual({ name: "Mine" });
});

test("a live update moves untouched fields, and never an edited one", async ({ world, open }) => {
  const { id, path } = await world.vehicle();
  const app = await open(`${path}/settings`);
  await app.tap("Shock sensor: more");
  await world.account.call("saveSettings", {
    id,
    body: { ...DEFAULT_SETTINGS, shockSens: 1, tiltSens: 9 },
  });
  await expect(stepper(app, "Tilt sensor")).toContainText("9 / 10");
  await expect(stepper(app, "Shock sensor")).toContainText("6 / 10");

  await app.tap(level(app, "Engine", "Push"));
  await app.tap("Save");
  await expect(app.toast).toHaveText("Saved");
  expect(await world.account.call("readSettings", { id })).toMatchObject({
    shockSens: 6,
    tiltSens: 9,
    notify: { engine: "push" },
  });
});

test("leaving with unsaved changes asks first, by the back button or by a tab", async ({
  world,
  open,
}) => {
  const app = await open(`${(await world.vehicle()).path}/settings`);
  await app.tap("Shock sensor: less");
  await app.tap("Back");
  await expect(app.dialog).toContainText("Discard your changes?");
  await app.tap("Cancel");
  await expect(stepper(app, "Shock sensor")).toContainText("4 / 10");

  await app.tab("Dashboard");
  await app.tap("Discard");
  await expect(app.button("Arm")).toBeVisible();
  await app.tab("Settings");
  await expect(stepper(app, "Shock sensor")).toContainText("5 / 10");

  await app.tap("Shock sensor: less");
  await app.tap("Back");
  await app.tap("Discard");
  await expect(app.heading("Vehicles")).toBeVisible();
});

test("a vehicle is renamed, and removed only after a confirmation", async ({ world, open }) => {
  const { id, path } = await world.vehicle();
  const [app, other] = [await open(`${path}/settings`), await open(path)];
  const name = "<b>{{name}} & $t(x)";
  await app.tap("Rename vehicle");
  await app.fill({ Name: name });
  await app.tap("Save");
  await expect(other.heading(name)).toBeVisible();

  await app.tap("Remove vehicle");
  await expect(app.dialog).toContainText(`Remove ${name}?`);
  expect(await world.account.call("listVehicles")).toHaveLength(1);
  await app.tap("Remove");
  await expect(app.text("No vehicles yet")).toBeVisible();
  await expect(other.text("This vehicle is no longer in your account")).toBeVisible();
  expect((await world.account.attempt("listEvents", { id })).status).toBe(404);
});
