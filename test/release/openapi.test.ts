import { randomUUID } from "node:crypto";
import { DEFAULT_SETTINGS, HOUR_MS, MINUTE_MS, ROUTES, toInstant } from "@vanwarden/contract";
import { afterAll, expect, test } from "vitest";
import { describeApi } from "../../dev/openapi/describe-api";
import { apiClient } from "../../dev/tools/api-client";
import { issueCards } from "../../dev/tools/local-server";
import { PASSWORD } from "../support/accounts";
import { startMail } from "../support/mail";
import { answerMismatches, operations, published, requestMismatches } from "../support/openapi";
import {
  doorAlarm,
  driveAt,
  fixAt,
  range,
  reading,
  withCodes,
  zonesWith,
} from "../support/reports";
import { ROUTE_SAMPLES } from "../support/route-samples";
import { setUpWorld } from "../support/world";

const mail = await startMail();
afterAll(mail.stop);
const world = setUpWorld({ mailSender: mail.sender });

async function checkedAttempt(client, name, input = {}) {
  const answer = await client.attempt(name, input);
  expect([...requestMismatches(name, input), ...answerMismatches(name, answer)], name).toEqual([]);
  return answer;
}

async function checkedCall(client, name, input) {
  const { status, body } = await checkedAttempt(client, name, input);
  expect(status, `${name}: ${body?.message}`).toBeLessThan(300);
  return body;
}

test("docs/openapi.json is what `npm run openapi` makes of the contract", () => {
  expect(published).toEqual(describeApi());
});

test("the file takes the emails and cutoffs that the server takes, and not just anything", () => {
  const signIn = (email) => requestMismatches("signIn", { body: { email, password: PASSWORD } });
  expect(["a@example.com", "jürgen+van@büro.example"].flatMap(signIn)).toEqual([]);
  expect(["nobody", "a b@example.com"].flatMap(signIn)).toHaveLength(2);

  const save = (tenths) =>
    requestMismatches("saveSettings", {
      id: randomUUID(),
      body: { ...DEFAULT_SETTINGS, heaterCutoffV: tenths / 10 },
    });
  expect(range(110, 125).flatMap(save)).toEqual([]);
  expect([109, 126].flatMap(save)).toHaveLength(2);
});

test("the requests and answers of an account's life fit the file", async () => {
  const tried = new Set();
  let client = apiClient(world.url);

  function call(name, input) {
    tried.add(name);
    return checkedCall(client, name, input);
  }
  const refusalOf = async (name, input) => (await checkedAttempt(client, name, input)).body.code;

  /** Every GET that needs no more than one of these ids, which go by the first part of the path. */
  async function readAll(ids) {
    for (const [name, { method, path }] of Object.entries(ROUTES)) {
      const input = path.includes(":id") ? { id: ids[path.split("/")[1]] } : {};
      if (method === "get" && requestMismatches(name, input).length === 0) await call(name, input);
    }
  }

  // An account
  const login = { email: "walk@example.com", password: PASSWORD };
  const registration = { body: { ...login, displayName: "Walk" } };
  expect(await refusalOf("readProfile")).toBe("unauthorized");
  client = apiClient(world.url, (await call("register", registration)).token);
  expect(await refusalOf("register", registration)).toBe("email_taken");
  await mail.next(login.email);
  await call("sendConfirmation");
  await call("confirmEmail", { body: { code: await mail.nextCode(login.email) } });
  await call("signOut");
  await call("forgotPassword", { body: { email: login.email } });
  const reset = { body: { ...login, code: await mail.nextCode(login.email) } };
  await call("resetPassword", reset);
  expect(await refusalOf("resetPassword", reset)).toBe("wrong_code");
  client = apiClient(world.url, (await call("signIn", { body: login })).token);
  await call("changeProfile", { body: { email: "walker@example.com", password: PASSWORD } });
  await call("registerDevice", { body: { token: "phone", platform: "ios" } });
  await call("sendTestAlert");

  // A vehicle that has never been heard, where most things are null
  const [card] = await issueCards(world.databaseUrl, 1);
  const { id } = await call("addVehicle", {
    body: { unitSerial: card.serial, pin: card.pin, name: "Big Blue" },
  });
  const startMs = world.clock.now() - 3 * HOUR_MS;
  const midway = { id, query: { at: toInstant(startMs + 10 * MINUTE_MS) } };
  await call("makeTheftLink", { id });
  await readAll({ vehicles: id });
  await call("readPastPosition", midway);

  // Its history, with an event that has no position and one that has
  const link = await world.link(card);
  await link.report(withCodes(301));
  await link.backlog(driveAt(80, startMs, 20));
  await link.report({ ...doorAlarm(), fix: fixAt(48.24) });
  await world.tripsSettled();
  const events = await call("listEvents", { id, query: { from: toInstant(startMs) } });
  const trips = await call("listTrips", { id, query: { minKm: 1.5, overKmh: 50 } });
  await call("readTrip", { id: trips.items[0].id, query: { maxPoints: 10 } });
  await call("exportTrips", { id, query: { timeZone: "Europe/Berlin", locale: "de-DE" } });
  await call("readPastPosition", midway);

  // Commands and changes
  await link.report({ state: reading({ zones: zonesWith("door_fl", { state: "open" }) }) });
  expect(await refusalOf("sendCommand", { id, body: { type: "arm" } })).toBe("zones_open");
  await link.drop();
  world.clock.advance(HOUR_MS);
  const command = await call("sendCommand", {
    id,
    body: { type: "heater_start", params: { minutes: 30 } },
    idempotencyKey: "once",
  });
  await call("changeVehicle", { id, body: { name: "Old Blue", plate: null } });
  await call("saveSettings", { id, body: { ...DEFAULT_SETTINGS, heaterCutoffV: 11.7 } });
  await readAll({
    vehicles: id,
    events: events.items[0].id,
    trips: trips.items[0].id,
    commands: command.id,
  });

  // Taking it all back
  await call("cancelCommand", { id: command.id });
  await call("removeVehicle", { id });
  expect(await refusalOf("readState", { id })).toBe("not_found");
  await call("changePassword", { body: { password: PASSWORD, newPassword: `${PASSWORD}!` } });
  await call("deleteAccount", { body: { password: `${PASSWORD}!` } });

  expect(
    Object.keys(operations).filter((name) => !tried.has(name) && !ROUTE_SAMPLES[name]),
    "routes left out",
  ).toEqual([]);
});

test.each(Object.entries(ROUTE_SAMPLES))("the sample of %s fits the file", async (name, sample) => {
  const vehicle = await world.vehicle();
  await checkedCall(vehicle.account, name, await sample({ world, vehicle }));
});
