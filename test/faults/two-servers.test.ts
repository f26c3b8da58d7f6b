import { DEFAULT_SETTINGS } from "@vanwarden/contract";
import { expect, test } from "vitest";
import { apiClient } from "../../dev/tools/api-client";
import { issueCards } from "../../dev/tools/local-server";
import { newAccount, PASSWORD } from "../support/accounts";
import { letIn, offerOf } from "../support/people";
import { openPhone } from "../support/phone-socket";
import { openLink } from "../support/raw-link";
import { doorAlarm, range, withCodes } from "../support/reports";
import { openSite } from "../support/site";

test("everything crosses between two servers that started at once, and each push goes once", async () => {
  const site = await openSite();
  const [phoneSide, unitSide] = await Promise.all([site.server(), site.server()]);
  const { account, id, link, card, command } = await site.vehicle(phoneSide, unitSide);
  const phone = await openPhone(phoneSide.url, account.token);
  const latest = (name) => expect.poll(() => phone.all(name).at(-1));

  await link.report(doorAlarm());
  await latest("state:update").toMatchObject({ alarm: true });
  await latest("event:new").toMatchObject({ code: 101 });

  await command("disarm");
  link.send({ type: "result", id: (await link.next("command")).id, ok: true });
  await latest("command:update").toMatchObject({ status: "done" });

  await link.next("settings");
  await account.call("saveSettings", { id, body: { ...DEFAULT_SETTINGS, shockSens: 2 } });
  link.send({ type: "settings_result", version: (await link.next("settings")).version, ok: true });
  await latest("settings:update").toMatchObject({ shockSens: 2, status: "synced" });

  for (const _ of range(1, 40)) await link.report(withCodes(601));
  await expect.poll(() => site.db.query("SELECT FROM pushes")).toEqual([]);
  expect(site.relay.seen).toHaveLength(41);
  expect(new Set(site.relay.seen.map(({ data }) => data.eventId)).size).toBe(41);

  await openLink(phoneSide.url, card);
  expect(await link.closed).toBe(4000);

  const elsewhere = apiClient(unitSide.url, account.token);
  const guest = await letIn(
    account,
    await newAccount(phoneSide.url),
    offerOf(Date, { id }, "guest"),
  );
  const guestPhone = await openPhone(phoneSide.url, guest.token);
  await elsewhere.call("endGrant", guest.grant);
  expect((await guest.attempt("readState", { id })).status).toBe(404);
  await expect.poll(() => guestPhone.all("vehicle:removed")).toEqual([{ vehicleId: id }]);

  await elsewhere.call("removeVehicle", { id });
  await latest("vehicle:removed").toEqual({ vehicleId: id });
  await elsewhere.call("signOut");
  await expect.poll(() => phone.socket.connected).toBe(false);
});

test("guess limits hold across processes, parallel guesses, forged addresses and a restart", async () => {
  const site = await openSite();
  const servers = await Promise.all([site.server(), site.server()]);
  const { user, token } = await newAccount(servers[0].url);
  const [{ serial, pin }] = await issueCards(site.databaseUrl, 1);
  const guesses = {
    signIn: (isRight) => ({ email: user.email, password: isRight ? PASSWORD : "a guess" }),
    addVehicle: (isRight) => ({
      unitSerial: serial,
      pin: isRight ? pin : String(9999 - Number(pin)).padStart(4, "0"),
      name: "Van",
    }),
  };

  for (const [route, guess] of Object.entries(guesses)) {
    const answers = await Promise.all(
      range(1, 30).map((n) =>
        apiClient(servers[n % 2].url, token).attempt(
          route,
          { body: guess(false) },
          { "X-Forwarded-For": `192.0.2.${n}, 127.0.0.1` },
        ),
      ),
    );
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(20);
  }
  await Promise.all(servers.map((server) => server.stop("SIGKILL")));
  const restarted = apiClient((await site.server()).url, token);
  for (const [route, guess] of Object.entries(guesses))
    expect((await restarted.attempt(route, { body: guess(true) })).status).toBe(429);
});
