import { randomUUID } from "node:crypto";
import { HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { apiClient } from "../../dev/tools/api-client";
import { issueCards } from "../../dev/tools/local-server";
import { readEnvironment } from "../../server/src/platform/process/environment";
import { linkCard, PASSWORD } from "../support/accounts";
import { waitingFor } from "../support/locks";
import { range } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();

const statusOf = async (route, body, from) =>
  (await apiClient(world.url).attempt(route, { body }, { "X-Forwarded-For": from })).status;
const signIn = (email, password = PASSWORD, from = "192.0.2.1") =>
  statusOf("signIn", { email, password }, from);
const atOnce = (count, request) => Promise.all(range(1, count).map(request));
const countOf = (statuses, wanted) => statuses.filter((status) => status === wanted).length;

test("ten failures block one address for 15 minutes, and the owner still gets in elsewhere", async () => {
  const { email } = (await world.account()).user;
  await atOnce(10, () => signIn(email, "guess"));
  expect(
    await apiClient(world.url).attempt(
      "signIn",
      { body: { email, password: PASSWORD } },
      { "X-Forwarded-For": "192.0.2.1" },
    ),
  ).toMatchObject({ status: 429, body: { code: "rate_limited" } });
  expect(await signIn(email, PASSWORD, "192.0.2.2")).toBe(200);
  world.clock.advance(15 * MINUTE_MS);
  expect(await signIn(email)).toBe(200);
});

test.each([
  ["an IPv6 /64", (n) => `2001:db8:0:1:${n}::${n}`, "2001:db8:0:2::1"],
  [
    "an IPv4 address in both spellings",
    (n) => `${n % 2 ? "::ffff:" : ""}192.0.2.1`,
    "::ffff:192.0.2.2",
  ],
  ["what the proxy adds to a forged header", (n) => `198.51.100.${n}, 192.0.2.1`, "192.0.2.2"],
])("%s counts as one address", async (_, addressOf, neighbour) => {
  const { email } = (await world.account()).user;
  expect(countOf(await atOnce(12, (n) => signIn(email, "guess", addressOf(n))), 429)).toBe(2);
  expect(await signIn(email, PASSWORD, neighbour)).toBe(200);
});

test.each([
  [{}, 1],
  [{ HOST: "localhost" }, 1],
  [{ HOST: "::1" }, 1],
  [{ HOST: "0.0.0.0" }, 0],
  [{ HOST: "::" }, 0],
  [{ TRUST_PROXY: "none" }, 0],
  [{ HOST: "0.0.0.0", TRUST_PROXY: "2" }, 2],
])("only a server on loopback trusts a proxy unasked: %j trusts %d", (settings, proxies) => {
  expect(readEnvironment({ DATABASE_URL: world.databaseUrl, ...settings }).TRUST_PROXY).toBe(
    proxies,
  );
});

test("200 failures from all addresses together block the email, but not its signed-in phone", async () => {
  const account = await world.account();
  const { email } = account.user;
  const statuses = await atOnce(210, (n) => signIn(email, "guess", `192.0.2.${n}`));
  expect([countOf(statuses, 401), countOf(statuses, 429)]).toEqual([200, 10]);
  expect(await signIn(email, PASSWORD, "192.0.2.250")).toBe(429);

  const body = { password: PASSWORD, newPassword: "a better password" };
  expect((await account.attempt("changePassword", { body })).status).toBe(204);
});

test("ten failures on a signed-in phone block that phone alone", async () => {
  const stolen = await world.account();
  const { token } = await stolen.call("signIn", { body: { ...stolen.user, password: PASSWORD } });
  const change = async (phone, password) =>
    (
      await phone.attempt("changePassword", {
        body: { password, newPassword: "a better password" },
      })
    ).status;

  await atOnce(10, () => stolen.attempt("deleteAccount", { body: { password: "guess" } }));
  expect(await change(stolen, PASSWORD)).toBe(429);
  expect(await change(apiClient(world.url, token), PASSWORD)).toBe(204);
});

test("failures counted while the clock ran ahead don't block the present", async () => {
  const { email } = (await world.account()).user;
  world.clock.advance(2 * HOUR_MS);
  await atOnce(10, () => signIn(email, "guess"));
  world.clock.advance(-2 * HOUR_MS);
  expect(await signIn(email)).toBe(200);
});

test("one address registers 100 accounts in an hour", async () => {
  const register = (from = "192.0.2.1") =>
    statusOf(
      "register",
      { email: `${randomUUID()}@example.com`, password: PASSWORD, displayName: "A" },
      from,
    );
  const statuses = await atOnce(103, () => register());
  expect([countOf(statuses, 201), countOf(statuses, 429)]).toEqual([100, 3]);
  expect(await register("192.0.2.2")).toBe(201);
  world.clock.advance(HOUR_MS);
  expect(await register()).toBe(201);
});

test("others sign in and add a vehicle while most of one client's sign-ins still wait", async () => {
  const [flooder, other] = [await world.account(), await world.account()];
  const [card] = await issueCards(world.databaseUrl, 1);
  const answered = [];
  const flood = atOnce(60, async () => answered.push(await signIn(flooder.user.email)));
  await expect.poll(() => answered.length).toBeGreaterThan(0);

  await Promise.all([
    other.call("readProfile"),
    linkCard(other, card),
    other.call("signIn", { body: { ...other.user, password: PASSWORD } }),
  ]);
  expect(answered.length).toBeLessThan(40);
  await flood;
  expect(countOf(answered, 200)).toBe(60);
});

test("a password that changes between its check and the sign-in lets nobody in", async () => {
  const { id, email } = (await world.account()).user;
  let answer;
  await world.db.transaction(async (tx) => {
    await tx.query("UPDATE users SET password_hash = 'changed' WHERE id = $1", [id]);
    answer = signIn(email);
    await expect.poll(() => waitingFor(tx)).toHaveLength(1);
  });
  expect(await answer).toBe(401);
});
