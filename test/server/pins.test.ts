import { expect, test } from "vitest";
import { resetUnit } from "../../server/src/entry/admin/resets";
import { linkCard, PASSWORD } from "../support/accounts";
import { osmandVehicle } from "../support/trackers";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
const statusOfAdding = async (account, { serial, pin }) =>
  (await account.attempt("addVehicle", { body: { unitSerial: serial, pin, name: "Van" } })).status;

async function sell({ account: seller, id, card }) {
  await seller.call("removeVehicle", { id });
  const buyer = await world.account();
  const phone = await world.phone(buyer);
  return { seller, buyer, phone, card, bought: await linkCard(buyer, card) };
}

test.each([
  ["unit", () => world.unheardVehicle()],
  ["tracker", () => osmandVehicle(world)],
])("the buyer of a %s gets a new PIN once, and the seller's no longer works", async (_, owned) => {
  const { seller, buyer, phone, card, bought } = await sell(await owned());
  expect(bought.newPin).toMatch(/^\d{4}$/);
  expect(bought.newPin).not.toBe(card.pin);
  await expect.poll(() => phone.all("vehicle:update")).not.toEqual([]);
  expect(JSON.stringify([phone.heard, await buyer.call("listVehicles")])).not.toContain("newPin");
  expect(await statusOfAdding(seller, card)).toBe(404);

  await buyer.call("removeVehicle", { id: bought.id });
  for (const account of [seller, buyer]) expect(await statusOfAdding(account, card)).toBe(404);
  expect(await linkCard(buyer, { ...card, pin: bought.newPin })).not.toHaveProperty("newPin");
});

test("a first owner keeps the printed PIN, also after removing the vehicle", async () => {
  const { account, id, card } = await world.unheardVehicle();
  await account.call("removeVehicle", { id });
  const again = await linkCard(account, card);
  expect([again.newPin, again.pinUnconfirmed]).toEqual([undefined, undefined]);
});

test("a buyer who lost the answer gets the same PIN again, until it is written down", async () => {
  const { buyer, card, bought } = await sell(await world.unheardVehicle());
  const { id, newPin } = bought;
  expect(await linkCard(buyer, card)).toMatchObject({ id, newPin, pinUnconfirmed: true });
  expect(await linkCard(buyer, { ...card, pin: newPin })).not.toHaveProperty("newPin");

  await buyer.call("confirmPin", { id, body: { pin: newPin } });
  expect((await buyer.call("listVehicles"))[0]).not.toHaveProperty("pinUnconfirmed");
  expect(await statusOfAdding(buyer, card)).toBe(404);
});

test("a new PIN replaces every earlier one, and only the latest can be confirmed", async () => {
  const { buyer, card, bought } = await sell(await world.unheardVehicle());
  const { id } = bought;
  const { pin } = await buyer.call("renewPin", { id });
  const outdated = await buyer.attempt("confirmPin", { id, body: { pin: bought.newPin } });
  expect(outdated.body.code).toBe("pin_replaced");
  expect(await buyer.call("listVehicles")).toMatchObject([{ pinUnconfirmed: true }]);

  await buyer.call("removeVehicle", { id });
  expect(await statusOfAdding(buyer, { ...card, pin: bought.newPin })).toBe(404);
  expect(await statusOfAdding(buyer, { ...card, pin })).toBe(201);
});

test("a unit gets a new PIN after its owner's account was deleted, or the operator released it", async () => {
  const { account, card } = await world.unheardVehicle();
  await account.call("deleteAccount", { body: { password: PASSWORD } });
  const { newPin } = await linkCard(await world.account(), card);
  expect(newPin).toMatch(/^\d{4}$/);

  const [pin, next] = [await resetUnit(world.db, card.serial), await world.account()];
  expect(await statusOfAdding(next, { ...card, pin: newPin })).toBe(404);
  expect(await linkCard(next, { ...card, pin })).toHaveProperty("newPin");
});
