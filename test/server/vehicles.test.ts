import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant, vehicleSchema } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { issueCards } from "../../dev/tools/local-server";
import { linkCard } from "../support/accounts";
import { dump } from "../support/dump";
import { doorAlarm, driveAt, fixAt, range, reading, withCodes } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
const newCard = async () => (await issueCards(world.databaseUrl, 1))[0];
const add = (account, unitSerial, pin, name = "Van") =>
  account.attempt("addVehicle", { body: { unitSerial, pin, name } });
const wrongPin = ({ pin }) => (pin === "0000" ? "1111" : "0000");

test("a serial typed in groups links the unit, which is asked for its state at once", async () => {
  const [account, card] = [await world.account(), await newCard()];
  const link = await world.link(card, { heaterType: "aftermarket" });
  const { status, body } = await add(
    account,
    ` ${card.serial.slice(0, 5)} ${card.serial.slice(5)}`,
    `${card.pin} `,
    " Big  Blue ",
  );

  expect(status).toBe(201);
  expect(vehicleSchema.parse(body)).toMatchObject({
    unitSerial: card.serial,
    name: "Big Blue",
    plate: null,
    heaterType: "aftermarket",
    state: null,
    openCommand: null,
  });
  await link.next("poll");
  await link.report({ state: reading() });
  const [listed] = await account.call("listVehicles");
  expect(vehicleSchema.parse(listed)).toEqual(listed);
  expect(listed).toMatchObject({
    additionalZones: [{ id: "bike_rack" }],
    state: { batteryV: 12.7, lat: null, fixAt: null },
  });
});

test("an unknown serial and a wrong PIN look the same, also for a linked unit", async () => {
  const { card } = await world.unheardVehicle();
  const account = await world.account();
  const unknown = await add(account, "0000000000", card.pin);
  expect(unknown).toMatchObject({ status: 404, body: { message: "Unit not found or PIN wrong" } });
  expect((await add(account, card.serial, wrongPin(card))).body).toEqual(unknown.body);
  expect(await add(account, card.serial, card.pin)).toMatchObject({
    status: 409,
    body: { code: "already_linked" },
  });
});

test("adding your own unit again gives that vehicle as it is, also when both arrive at once", async () => {
  const [account, card] = [await world.account(), await newCard()];
  const [first, twin] = await Promise.all([1, 2].map(() => add(account, card.serial, card.pin)));
  const later = await add(account, card.serial, card.pin, "Another name");
  for (const answer of [twin, later])
    expect(answer).toMatchObject({ status: 201, body: { id: first.body.id, name: "Van" } });
  expect((await add(account, card.serial, wrongPin(card))).status).toBe(404);
  expect(await account.call("listVehicles")).toHaveLength(1);
});

test("of several accounts that add one unit at once, one gets it", async () => {
  const card = await newCard();
  const accounts = await Promise.all(range(1, 4).map(world.account));
  const answers = await Promise.all(accounts.map((account) => add(account, card.serial, card.pin)));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
});

test("a fleet can be added all at once without tripping the PIN limit", async () => {
  const account = await world.account();
  await Promise.all(
    (await issueCards(world.databaseUrl, 30)).map((card) => linkCard(account, card)),
  );
  expect(await account.call("listVehicles")).toHaveLength(30);
});

test("names stay text, and a change leaves out what it doesn't mention", async () => {
  const { account, id } = await world.unheardVehicle({ plate: "M-RV 1" });
  const change = (body) => account.attempt("changeVehicle", { id, body });
  const name = "'); DROP TABLE vehicles; -- <b>🚐";
  expect((await change({ name })).body).toMatchObject({ name, plate: "M-RV 1" });
  expect((await change({ plate: " " })).body).toMatchObject({ name, plate: null });
  expect((await change({ name: "🚐".repeat(40) })).status).toBe(200);
  expect((await change({ name: "x".repeat(41) })).status).toBe(400);
});

test("reports of a unit without an owner are acknowledged and not kept", async () => {
  const [account, card] = [await world.account(), await newCard()];
  expect(await (await world.link(card)).report(doorAlarm())).toEqual({ type: "ack", seq: 1 });
  const { id } = await linkCard(account, card);
  expect(await account.call("readState", { id })).toBeNull();
  expect((await account.call("listEvents", { id })).items).toEqual([]);
});

test("removing a vehicle ends its command and erases even a long history", async () => {
  const vehicle = await world.vehicle();
  const { account, id, link } = vehicle;
  await link.backlog(driveAt(1, world.clock.now() - 30 * DAY_MS, 10_500));
  await link.report(doorAlarm());
  await world.tripsSettled();
  const phone = await world.phone(account);
  await vehicle.command("disarm");

  expect((await account.attempt("removeVehicle", { id })).status).toBe(204);
  await expect.poll(() => phone.all("vehicle:removed")).toEqual([{ vehicleId: id }]);
  expect(phone.all("command:update").at(-1).status).toBe("failed");
  expect((await account.attempt("listEvents", { id })).status).toBe(404);
  expect((await link.report(doorAlarm())).type).toBe("ack");
  await expect.poll(async () => (await dump(world.db)).includes(id), { interval: 250 }).toBe(false);
  expect(phone.all("event:new")).toEqual([]);
});

test("a later owner sees nothing from before, even when it arrives late or undated", async () => {
  const { account, id: oldId, card, link } = await world.vehicle({ fix: fixAt(48) });
  await account.call("removeVehicle", { id: oldId });
  const buyer = await world.account();
  const before = toInstant(world.clock.now() - MINUTE_MS);
  const { id } = await linkCard(buyer, card);

  await link.backlog([
    ...driveAt(80, world.clock.now() - HOUR_MS, 20),
    { ...withCodes(101), at: before, fix: fixAt(48) },
    { ...withCodes(102), at: "2007-01-01T00:00:00Z" },
  ]);
  await link.report(withCodes(201));
  await world.tripsSettled();

  expect((await buyer.call("listEvents", { id })).items).toMatchObject([{ code: 201 }]);
  expect((await buyer.call("listTrips", { id })).items).toEqual([]);
  expect(await buyer.call("readState", { id })).toMatchObject({ lat: null });

  // Once the old backlog is through, an undated alarm is the buyer's own.
  world.clock.advance(2 * MINUTE_MS);
  await link.report();
  await link.backlog([{ ...withCodes(103), at: "2007-01-01T00:00:00Z" }]);
  expect((await buyer.call("listEvents", { id })).items[0].code).toBe(103);
});

test("ten wrong PINs block the account for an hour, and the serial for a day", async () => {
  const [account, card, otherCard] = [await world.account(), await newCard(), await newCard()];
  for (const _ of range(1, 10)) await add(account, card.serial, wrongPin(card));
  expect((await add(account, otherCard.serial, otherCard.pin)).status).toBe(429);
  world.clock.advance(HOUR_MS);
  expect((await add(account, otherCard.serial, otherCard.pin)).status).toBe(201);
  expect((await add(await world.account(), card.serial, card.pin)).status).toBe(429);
  world.clock.advance(DAY_MS);
  expect((await add(account, card.serial, card.pin)).status).toBe(201);
});
