import { DAY_MS, toInstant } from "@vanwarden/contract";
import { newAccount, newVehicle } from "../support/accounts";
import { itinerary } from "../support/itinerary";
import { expect, test } from "./support/fixtures";

test("a buyer sees the new PIN once, and is reminded until one is written down", async ({
  world,
  open,
}) => {
  const {
    account: seller,
    id,
    card,
  } = await newVehicle(await newAccount(world.url), world.databaseUrl);
  await seller.call("removeVehicle", { id });
  const app = await open("/add-vehicle");
  await app.fill({ "Unit serial": card.serial, "Unit PIN": card.pin, Name: "Bought" });
  await app.tap("Add vehicle");
  await expect(app.text(/^\d{4}$/)).toBeVisible();
  await expect.poll(async () => JSON.stringify(await app.storage())).toContain("Bought");
  expect(JSON.stringify(await app.storage())).not.toContain("newPin");

  await app.tap("Back");
  await app.tap(app.text("Bought"));
  await app.tap("New PIN");
  await app.tap("Make a new PIN");
  await app.tap(app.dialog.getByRole("button", { name: "Make a new PIN" }));
  const pin = await app.text(/^\d{4}$/).textContent();
  await app.tap("I have written it down");
  await expect(app.heading("Bought")).toBeVisible();
  await expect(app.text(/^The new PIN may not/)).toHaveCount(0);
  await world.account.call("addVehicle", {
    body: { unitSerial: card.serial, pin, name: "Bought" },
  });
});

test("erasing says first what will go, and then the phone has it no longer", async ({
  world,
  open,
}) => {
  const plan = itinerary({ startMs: Date.now() - DAY_MS, everyS: 30 })
    .drive(20, 60)
    .park(30);
  const { id, path, trips } = await world.vehicle({ history: plan.reports(), fix: null });
  const [{ endPlace }] = await trips();
  const [startAt, dueAt] = [-5, 40].map((minute) => toInstant(plan.at(minute)));
  const body = { reference: "R-7", startAt, dueAt, returnedAt: dueAt };
  await world.account.call("handOver", { id, body });
  const app = await open(`${path}/trips`);
  const saved = async () => JSON.stringify(await app.storage());
  await expect.poll(saved).toContain(endPlace.town);

  await app.tab("Settings");
  await app.tap("Rentals");
  await app.tap(app.text("R-7"));
  await app.tap("Erase positions");
  await expect(app.dialog).toContainText("Trips affected1");
  await app.tap("Erase for good");
  await expect(app.text("Positions erased")).toBeVisible();
  await app.tap("Back");
  await app.tap("Back");
  await app.tab("Trips");
  await app.tap(app.text("Positions erased"));
  await expect(app.text(/Its times and figures stay/)).toBeVisible();
  await expect.poll(saved).not.toContain(endPlace.town);
});
