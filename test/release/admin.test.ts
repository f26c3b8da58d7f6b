import { HOUR_MS } from "@vanwarden/contract";
import { parse } from "csv-parse/sync";
import { expect, test } from "vitest";
import { apiClient } from "../../dev/tools/api-client";
import { linkCard, PASSWORD, registerPhone } from "../support/accounts";
import { runAdmin } from "../support/admin";
import { range } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
const admin = (...args) => runAdmin(world, ...args);

test("add-units prints cards that work", async () => {
  const csv = await admin("add-units", "--count", "500");
  const cards = parse(csv, { columns: true });
  expect(csv).toMatch(/^serial,pin,key\n\d{10},\d{4},\w+\n/);
  expect(new Set(cards.map(({ serial }) => serial)).size).toBe(500);
  expect((await linkCard(await world.account(), cards[499])).unitSerial).toBe(cards[499].serial);
  expect((await world.link(cards[499])).welcome.lastSeq).toBe(0);
});

test("reset-unit unlinks the unit, clears its failed attempts and prints a new PIN", async () => {
  const { account, card, id } = await world.vehicle();
  const [phone, buyer] = [await world.phone(account), await world.account()];
  for (const _ of range(1, 10))
    await expect(
      linkCard(buyer, { ...card, pin: card.pin === "0000" ? "1111" : "0000" }),
    ).rejects.toThrow("404");

  const pin = await admin("reset-unit", card.serial.slice(0, 5), card.serial.slice(5));
  await expect.poll(() => phone.all("vehicle:removed")).toEqual([{ vehicleId: id }]);
  expect(await linkCard(buyer, { ...card, pin })).toMatchObject({ state: null });
});

test("reset-password signs every phone out, clears failed attempts and prints a new password", async () => {
  const account = await world.account();
  const phone = await world.phone(account);
  const signIn = async (password) =>
    (await account.attempt("signIn", { body: { email: account.user.email, password } })).status;
  for (const _ of range(1, 10)) await signIn("forgotten");

  const password = await admin("reset-password", account.user.email.toUpperCase());
  await expect.poll(() => phone.socket.connected).toBe(false);
  expect([await signIn(PASSWORD), await signIn(password)]).toEqual([401, 200]);
});

test("after-restore ends sign-ins, pushes, invitations and open commands, resends settings, and says what is left", async () => {
  const { account, card, id, link, command } = await world.vehicle();
  await registerPhone(account, "lost-phone");
  const { type, version, ...values } = await link.next("settings");
  link.send({ type: "settings_result", version, ok: true });
  await expect.poll(() => account.call("readSettings", { id })).toMatchObject({ status: "synced" });
  await link.drop();
  world.clock.advance(HOUR_MS);
  const queued = (await command("heater_start", { minutes: 30 })).body;
  await account.call("createGrant", { body: { role: "manager" } });

  expect(await admin("after-restore")).toMatch(/Open commands ended: 1\n.*sales and removals/s);
  expect((await account.attempt("readProfile")).status).toBe(401);
  expect(await world.db.query("SELECT FROM devices")).toEqual([]);

  const { token } = await account.call("signIn", { body: { ...account.user, password: PASSWORD } });
  const again = apiClient(world.url, token);
  expect(await again.call("readCommand", queued)).toMatchObject({ status: "failed" });
  expect(await again.call("readSettings", { id })).toMatchObject({ status: "pending" });
  expect(await again.call("listGrants")).toEqual([]);
  const back = await world.link(card);
  const resent = await back.next("settings");
  expect(resent).toMatchObject(values);
  expect(resent.version).toBeGreaterThan(version + 1000);
  expect(back.received("command")).toEqual([]);
});

test("a mistake gets a sentence and a failing exit code", async () => {
  await expect(admin("add-units", "--count", "10,000")).rejects.toThrow("in digits only");
  await expect(admin("reset-unit", "123")).rejects.toThrow("No unit has the serial 123.");
  await expect(admin("reset-password", "nobody@example.com")).rejects.toThrow(
    "No account has the email",
  );
});
