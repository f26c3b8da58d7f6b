import { HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { disturb } from "../../dev/unit/security";
import { fixAt } from "../support/reports";
import { expect, test } from "./support/fixtures";

function readTwice({ act }, interiorTempC) {
  for (const _ of [1, 2]) act(({ reading }) => Object.assign(reading, { interiorTempC }));
}

test("with a pet inside, a cabin at 46 °C pushes and turns amber, and later so does frost", async ({
  world,
  open,
}) => {
  const vehicle = await world.vehicle();
  const app = await open(vehicle.path);
  async function choose(...presets) {
    await app.tab("Settings");
    await app.tap("Alert me when");
    for (const preset of presets) await app.tap(preset);
    await app.tap("Save");
    await expect(app.button("Save")).toBeHidden();
    await app.tap("Back");
    await app.tab("Dashboard");
  }

  await choose("Pet inside");
  readTwice(vehicle, 46);
  await expect(app.text("Too warm inside")).toBeVisible();
  await expect(app.button(/^Interior.*46/)).toHaveCSS("background-color", "rgb(249, 217, 160)");
  await app.tap(/Too warm inside · 46 °C, limit 28 °C/);
  await expect(app.text("46 °C, limit 28 °C")).toBeVisible();
  await app.tap("Go to the Dashboard");

  await choose("Pet inside: On", "Frost");
  await expect(app.text("Too warm inside")).toBeHidden();
  readTwice(vehicle, -2);
  await expect(app.text("Too cold inside")).toBeVisible();
  await expect(app.button(/Too cold inside · -2 °C, limit 4 °C/)).toBeVisible();
});

test("a ferry is crossed in Stay Home with the gas closed, and no alarm", async ({
  world,
  open,
}) => {
  const vehicle = await world.vehicle({
    state: { armMode: "armed", gasValveOpen: true },
    fix: fixAt(54.5, 11.23),
  });
  const app = await open(`${vehicle.path}/settings`);
  await app.tap("Ferry and Workshop");
  await app.tap("Start Ferry");
  await app.tap("Close valve");
  await expect(app.text("The gas valve is closed")).toBeVisible();
  vehicle.act((board) => disturb(board, "shock"));
  await app.tap("Stay Home");
  await expect(app.text("Stay Home is on")).toBeVisible();
  await app.tap("Back");
  await app.tab("Dashboard");
  await app.tap("Heater");
  await app.tap("Start heater");
  await expect(app.text("The heater stays off while Ferry is on.")).toBeVisible();
  await app.tap("Back");

  async function reportFrom(lats) {
    for (const lat of lats) {
      world.clock.advance(2 * MINUTE_MS);
      vehicle.unit.firmware.fix = fixAt(lat, 11.23);
      vehicle.act(() => {});
      await vehicle.unit.settled();
    }
  }
  await reportFrom([54.51, 54.52, 54.53]);
  await expect(app.text(/^Ferry until/)).toBeVisible();
  world.clock.advance(3 * HOUR_MS);
  await reportFrom([54.65, 54.65, 54.65]);
  await expect(app.text(/^Ferry until/)).toBeHidden();
  await app.tab("Events");
  await expect(app.button(/Ferry mode on.*Test account/)).toBeVisible();
  await expect(app.text("Ferry mode off")).toBeVisible();
  expect(await vehicle.codes({ category: "alarm" })).toEqual([]);
});

test("allowed countries are found in either language, and follow another phone", async ({
  world,
  open,
}) => {
  const { id, path } = await world.tracker("osmand");
  const app = await open(`${path}/limits`);
  const limit = (name) => app.page.getByRole("switch", { name });
  await app.tap(limit("It leaves the allowed countries"));
  await expect(limit("It gets too warm inside")).toBeHidden();
  await expect(app.button("Save")).toBeDisabled();
  for (const [typed, name] of [
    ["oesterr", "Austria"],
    ["ch", "Switzerland"],
  ]) {
    await app.fill({ "Add a country": typed });
    await app.tap(`Add ${name}`);
  }
  await app.tap("Save");
  await expect(app.toast).toHaveText("Saved");
  expect((await world.account.call("readLimits", { id })).countries).toEqual(["AT", "CH"]);

  await world.account.call("saveLimits", { id, body: { countries: null } });
  await expect(limit("It leaves the allowed countries")).not.toBeChecked();
});
