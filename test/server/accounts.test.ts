import { DAY_MS } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { apiClient } from "../../dev/tools/api-client";
import { linkCard, PASSWORD, registerPhone } from "../support/accounts";
import { dump } from "../support/dump";
import { doorAlarm, driveAt, range } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
const signIn = (email, password = PASSWORD) =>
  apiClient(world.url).attempt("signIn", { body: { email, password } });
const register = (body) =>
  apiClient(world.url).attempt("register", {
    body: { email: "a@example.com", password: PASSWORD, displayName: "A", ...body },
  });

test("an email is the same whatever its case and stray spaces", async () => {
  expect(await register({ email: " Desk@Example.COM " })).toMatchObject({
    status: 201,
    body: { user: { email: "desk@example.com" } },
  });
  expect((await signIn("DESK@example.com  ")).status).toBe(200);
  expect(await register({ email: "desk@example.com" })).toMatchObject({
    status: 409,
    body: { code: "email_taken" },
  });
});

test.each([
  ["password", "too short"],
  ["password", "x".repeat(201)],
  ["email", "nobody"],
  ["displayName", "  "],
  ["displayName", "\u200B \u200D\u2060"],
  ["displayName", "\u3164\u2800\uFE0F"],
  ["displayName", "Van \uFFFF"],
])("registering with a bad %s names the field", async (field, value) => {
  expect(await register({ [field]: value })).toMatchObject({
    status: 400,
    body: { code: "invalid", message: expect.stringContaining(field) },
  });
});

test("an unknown email and a wrong password get the same answer", async () => {
  const { user } = await world.account();
  const wrong = await signIn(user.email, "not the password");
  expect(wrong.status).toBe(401);
  expect((await signIn("nobody@example.com")).body).toEqual(wrong.body);
});

test("no token, password or unit key is stored readable", async () => {
  const { account, card } = await world.vehicle();
  const stored = await dump(world.db);
  for (const secret of [account.token, PASSWORD, card.key]) {
    expect(stored).not.toContain(secret);
    expect(stored).not.toContain(Buffer.from(secret).toString("hex"));
  }
});

test("signing out ends that token and its socket, and no other", async () => {
  const account = await world.account();
  const other = (await signIn(account.user.email)).body;
  const [phone, otherPhone] = [await world.phone(account), await world.phone(other)];

  expect((await account.attempt("signOut")).status).toBe(204);
  await expect.poll(() => phone.socket.connected).toBe(false);
  expect((await account.attempt("readProfile")).status).toBe(401);
  await expect(world.phone(account)).rejects.toThrow("unauthorized");
  expect(otherPhone.socket.connected).toBe(true);
});

test("changing the password takes the old one, and signs other phones out", async () => {
  const account = await world.account();
  const other = apiClient(world.url, (await signIn(account.user.email)).body.token);
  const change = (password) =>
    account.attempt("changePassword", { body: { password, newPassword: "a better password" } });

  expect(await change("wrong")).toMatchObject({ status: 403, body: { code: "wrong_password" } });
  expect((await change(PASSWORD)).status).toBe(204);
  expect((await account.attempt("readProfile")).status).toBe(200);
  expect((await other.attempt("readProfile")).status).toBe(401);
  expect((await signIn(account.user.email)).status).toBe(401);
  expect((await signIn(account.user.email, "a better password")).status).toBe(200);
});

test("a phone that missed the answer to its password change is told that it worked", async () => {
  const account = await world.account();
  const change = (phone, newPassword = "a better password") =>
    phone
      .attempt("changePassword", { body: { password: PASSWORD, newPassword } })
      .then(({ status }) => status);

  expect(await Promise.all([change(account), change(account)])).toEqual([204, 204]);
  const other = apiClient(
    world.url,
    (await signIn(account.user.email, "a better password")).body.token,
  );
  expect(await change(account)).toBe(204);
  expect(await change(account, "yet another password")).toBe(403);
  expect(await change(other)).toBe(403);
});

test.each(["👨‍👩‍👧", "می‌خواهم", "हिन्दी", "❤️", "-"])(
  "the name %s stays as it is",
  async (displayName) => {
    const account = await world.account();
    expect(await account.call("changeProfile", { body: { displayName } })).toMatchObject({
      displayName,
    });
  },
);

test("the name changes freely, and the email only with the password", async () => {
  const account = await world.account();
  const change = (body) => account.attempt("changeProfile", { body });
  expect((await change({ displayName: "  Alpine   Rentals " })).body.displayName).toBe(
    "Alpine Rentals",
  );
  expect((await change({ email: "moved@example.com" })).status).toBe(400);
  expect(
    (await change({ email: (await world.account()).user.email, password: PASSWORD })).status,
  ).toBe(409);
  expect((await change({ email: "moved@example.com", password: PASSWORD })).body.email).toBe(
    "moved@example.com",
  );
});

test("deleting an account erases all its data and frees its unit", async () => {
  const { account, link, id, card } = await world.vehicle();
  await registerPhone(account, "doomed-phone");
  await link.report(doorAlarm());
  await link.backlog(driveAt(80, world.clock.now() - DAY_MS, 60));
  await world.tripsSettled();

  expect((await account.attempt("deleteAccount", { body: { password: "wrong" } })).status).toBe(
    403,
  );
  expect((await account.attempt("deleteAccount", { body: { password: PASSWORD } })).status).toBe(
    204,
  );
  const stored = await dump(world.db);
  for (const trace of [id, account.user.id, account.user.email, "doomed-phone"])
    expect(stored).not.toContain(trace);
  expect(await linkCard(await world.account(), card)).toMatchObject({ state: null });
});

test("a token outlasts any number of winters in use, and ends after a year of disuse", async () => {
  const [used, unused] = [await world.account(), await world.account()];
  for (const _ of range(1, 2)) {
    world.clock.advance(300 * DAY_MS);
    expect((await used.attempt("readProfile")).status).toBe(200);
  }
  expect((await unused.attempt("readProfile")).status).toBe(401);
});
