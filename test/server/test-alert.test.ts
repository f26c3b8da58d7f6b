import { HOUR_MS } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { apiClient } from "../../dev/tools/api-client";
import { PASSWORD, registerPhone } from "../support/accounts";
import { setUpWorld } from "../support/world";

const sent = [];
const world = setUpWorld({
  pushSender: async (pushes) => pushes.map((push) => sent.push(push) && "sent"),
});

test("a test alert goes to this sign-in alone, as loudly as an alarm, and is never held", async () => {
  const account = await world.account();
  const body = { email: account.user.email, password: PASSWORD };
  await registerPhone(
    apiClient(world.url, (await account.call("signIn", { body })).token),
    "partner",
  );
  expect(await account.attempt("sendTestAlert")).toMatchObject({
    status: 409,
    body: { code: "no_push_token" },
  });

  await registerPhone(account, "mine", { language: "de" });
  await account.call("sendTestAlert");
  await world.allSent();
  expect(sent).toMatchObject([
    {
      token: "mine",
      message: "Testalarm · So klingt ein Alarm",
      payload: { category: "test" },
      urgent: true,
      silent: false,
      holdForS: 0,
    },
  ]);
});

test("a sign-in gets one every ten seconds, also when it asks twice at once or the clock ran ahead", async () => {
  const account = await world.account();
  await registerPhone(account, "eager");
  const answers = await Promise.all([1, 2].map(() => account.attempt("sendTestAlert")));
  expect(answers.sort((a, b) => a.status - b.status)).toMatchObject([
    { status: 204 },
    { status: 429, body: { code: "rate_limited", retryAfterS: expect.closeTo(10, -1) } },
  ]);

  for (const stepMs of [10_000, 2 * HOUR_MS, -2 * HOUR_MS]) {
    world.clock.advance(stepMs);
    expect((await account.attempt("sendTestAlert")).status).toBe(204);
  }
});
