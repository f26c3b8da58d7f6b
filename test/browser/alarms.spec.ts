import { MINUTE_MS } from "@vanwarden/contract";
import { moveZone, pressFob, setIgnition } from "../../dev/unit/security";
import { newAccount } from "../support/accounts";
import { letIn } from "../support/people";
import { fixAt } from "../support/reports";
import { expect, test } from "./support/fixtures";

test("a thief forces a door, finds the fob and drives off, and it stays an alarm until closed", async ({
  world,
  open,
  launch,
}) => {
  const { unit, act, path } = await world.vehicle({ state: { armMode: "armed" } });
  const partner = await letIn(world.account, await newAccount(world.url), { role: "manager" });
  await partner.call("changeProfile", { body: { displayName: "Test partner" } });
  act((board) => moveZone(board, "side_door", true));
  act(pressFob);
  act((board) => moveZone(board, "side_door", false));
  act((board) => setIgnition(board, true));
  await unit.settled();
  world.clock.advance(MINUTE_MS);
  unit.firmware.fix = fixAt(45.912, 6.127, 60);
  unit.firmware.report(false);

  const app = await open("/");
  await app.tap(app.radio(/^Alarm\D*1/));
  await app.tap(/^Big Blue.*Alarm.*Disarmed.*Door opened while armed · Side door · \d/);
  await app.tap(/^Alarm.*Door opened while armed · Side door · \d/);
  await expect(app.text("Disarmed with the fob")).toBeVisible();
  await expect(app.text(/^Position from .* · 60.km\/h/)).toBeVisible();
  await expect(app.button("Silence, stay armed")).toBeHidden();

  const other = await launch(world.url, partner, path);
  await other.tap(/^Alarm/);
  await other.tap("I'm on it");
  await expect(app.text("Test partner is on it")).toBeVisible();
  await expect(app.text("Alarm taken on")).toBeVisible();

  await app.tap("Close alarm");
  await app.fill({ "Note (optional)": "The police have it." });
  await app.tap("Close alarm");
  await expect(other.text("The police have it.")).toBeVisible();
  await app.tap("Go to the Dashboard");
  await expect(app.text("Disarmed")).toBeVisible();
});

test("Silence works with the forced door open and the engine running, and keeps the alarm", async ({
  world,
  open,
}) => {
  const native = await world.vehicle({ state: { armMode: "stay_home" } });
  const tracker = await world.tracker("teltonika", { names: { name: "Tracked" } });
  await world.account.call("sendCommand", { id: tracker.id, body: { type: "arm" } });
  native.act((board) => moveZone(board, "side_door", true));
  native.act((board) => setIgnition(board, true));
  tracker.unit.firmware.moveZone("Side door", true);
  tracker.unit.firmware.setIgnition(true);
  const { reading } = native.unit.firmware.board;
  const sirens = { "Big Blue": () => reading.alarm, Tracked: () => tracker.unit.isSirenOn };

  const app = await open("/");
  for (const [name, isSounding] of Object.entries(sirens)) {
    await expect.poll(isSounding).toBe(true);
    await app.tap(new RegExp(`^${name}`));
    await app.tap(/^Alarm/);
    await app.tap("Silence, stay armed");
    await expect.poll(isSounding).toBe(false);
    await expect(app.button("Silence, stay armed")).toBeHidden();
    await app.tap("Go to the Dashboard");
    await expect(app.button(/^Alarm.*Door opened while armed/)).toBeVisible();
    await app.tap("Disarm");
    await expect(app.text("Disarmed")).toBeVisible();
    await app.tap("Back");
  }
});

test("a van with only a phone in it is driven off, and its alarm follows it", async ({
  world,
  open,
}) => {
  const { id, unit, path } = await world.tracker("osmand");
  await world.account.call("sendCommand", { id, body: { type: "arm" } });
  for (const lat of [45.915, 45.925, 45.935]) {
    world.clock.advance(MINUTE_MS);
    unit.buffered.push({
      at: new Date(world.clock.now()).toISOString(),
      fix: fixAt(lat, 6.127, 67),
    });
  }
  const app = await open(path);
  await app.tap(/^Alarm.*Moved while armed/);
  await expect(app.text(/^Position from .* · 67.km\/h/)).toBeVisible();
  await expect(app.button("Silence, stay armed")).toBeHidden();
  await app.tap("Call 112");
  await expect(app.page.getByText("A phone would offer to call 112.")).toBeVisible();
});
