import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { DAY_MS, MINUTE_MS, ROUTES } from "@vanwarden/contract";
import { beforeAll, expect, test } from "vitest";
import { apiClient } from "../../dev/tools/api-client";
import { newVehicle } from "../support/accounts";
import { letIn, offerOf } from "../support/people";
import { doorAlarm, reading } from "../support/reports";
import { ROUTE_SAMPLES } from "../support/route-samples";
import { setUpWorld } from "../support/world";

// Written apart from the contract's table of roles, so that a mistake there shows here.
const OPEN = ["health", "readServer", "register", "signIn", "forgotPassword", "resetPassword"];
const OF_NO_VEHICLE = [
  ...["signOut", "readProfile", "changeProfile", "changePassword", "deleteAccount"],
  ...["sendConfirmation", "confirmEmail", "registerDevice", "sendTestAlert"],
  ...["addVehicle", "previewGrant", "acceptGrant", "findPlaces"],
];
const OF_A_VEHICLE = [
  {
    expected: { manager: "yes", guest: "yes" },
    routes: [
      ...["listVehicles", "readState", "readSettings", "readLimits"],
      ...["sendCommand", "readCommand", "cancelCommand", "startTemporaryMode", "endTemporaryMode"],
      ...["listEvents", "listFleetEvents", "readEvent", "exportEvents"],
      ...["readAlarm", "takeAlarm", "closeAlarm", "listHeaterTimers", "addHeaterTimer"],
      ...["listTrips", "readTrip", "exportTrips", "exportTrack", "readPastPosition", "readTrends"],
    ],
  },
  { expected: { manager: "yes", guest: "yes", guestBefore: "yes" }, routes: ["listGrants"] },
  {
    expected: { manager: "yes", guest: 403 },
    routes: [
      ...["changeVehicle", "saveSettings", "saveLimits", "createGrant"],
      ...["changeHeaterTimer", "deleteHeaterTimer"],
      ...["makeTheftLink", "readTheftLink", "endTheftLink"],
      "handOver",
    ],
  },
  {
    // Other people's grants and rentals.
    expected: { manager: "yes", guest: 404 },
    routes: [
      ...["endGrant", "listRentals", "exportRentals", "readRental"],
      ...["inviteRenter", "returnRental", "correctRental", "deleteRental"],
    ],
  },
  {
    expected: { manager: 403, guest: 403 },
    routes: ["removeVehicle", "renewPin", "confirmPin", "setRetention"],
  },
  { expected: { manager: 403, guest: 404 }, routes: ["eraseRentalPositions"] },
].flatMap(({ expected, routes }) => routes.map((name) => [name, expected]));

const VEHICLE_MESSAGES = [
  ...["state:update", "event:new", "command:update", "settings:update"],
  ...["vehicle:update", "vehicle:removed"],
];
const STAFF_MESSAGES = ["grants:update"];
const ACCOUNT_MESSAGES = ["profile:update"];

const OUTSIDERS = ["guestBefore", "guestAfter", "revoked", "stranger"];

const world = setUpWorld();
const people = {};

beforeAll(async () => {
  for (const who of [...OUTSIDERS, "guest", "manager", "owner"])
    people[who] = await world.account();
});

/** A new vehicle, on which these people have the standing that they are named for. */
async function vehicleWith(names) {
  const name = randomUUID();
  const vehicle = await newVehicle(people.owner, world.databaseUrl, { name });
  const now = world.clock.now();
  const offers = {
    manager: ["manager"],
    revoked: ["manager"],
    guest: ["guest"],
    guestBefore: ["guest", { from: now + 100 * DAY_MS }],
    guestAfter: ["guest", { until: now + MINUTE_MS }],
  };
  for (const who of names.filter((each) => offers[each])) {
    const offer = offerOf(world.clock, vehicle, ...offers[who]);
    const { grant } = await letIn(people.owner, people[who], offer);
    if (who === "revoked") await people.owner.call("endGrant", grant);
  }
  world.clock.advance(MINUTE_MS);
  const link = await world.link(vehicle.card);
  await link.report({ state: reading() });
  return { ...vehicle, name, link };
}

/** A list that leaves the vehicle out counts as a 404. */
async function outcomeOf(account, name, input, vehicle) {
  const { status, body } = await account.attempt(name, input);
  if (status === 404 && input.id)
    expect(body).toEqual((await account.attempt(name, { ...input, id: randomUUID() })).body);
  if (status >= 300) return status;
  const isList = ROUTES[name].method === "get" && !input.id;
  return !isList || new RegExp(`${vehicle.id}|${vehicle.name}`).test(JSON.stringify(body))
    ? "yes"
    : 404;
}

test("every route declares who may call it, and is known here", () => {
  const names = Object.keys(ROUTES);
  expect(names.filter((name) => !ROUTES[name].open === !ROUTES[name].needs)).toEqual([]);
  expect(names.filter((name) => ROUTES[name].open).sort()).toEqual(OPEN.toSorted());
  expect(names.toSorted()).toEqual(
    [...OPEN, ...OF_NO_VEHICLE, ...OF_A_VEHICLE.map(([name]) => name)].sort(),
  );
});

test("every route but the open ones needs a token, and no answer may be cached", async () => {
  for (const name of Object.keys(ROUTES).filter((each) => !OPEN.includes(each))) {
    for (const token of [undefined, "forged"]) {
      const { status, headers } = await apiClient(world.url, token).attempt(name, {
        id: randomUUID(),
      });
      expect([name, status, headers.get("Cache-Control")]).toEqual([name, 401, "no-store"]);
    }
  }
  for (const token of [undefined, "forged", { $ne: "" }])
    await expect(world.phone({ token })).rejects.toThrow("unauthorized");
});

test("whoever may not call a route learns that before any mistake in their input", async () => {
  const { id } = await vehicleWith(["guest"]);
  const statusOf = async (who) => (await people[who].attempt("handOver", { id, body: {} })).status;
  expect(await Promise.all(["owner", "guest", "stranger"].map(statusOf))).toEqual([400, 403, 404]);
});

test("every socket message reaches those with a role now, and nobody else", async () => {
  const declared = readFileSync(new URL("../../contract/src/live.ts", import.meta.url), "utf8");
  expect(declared.match(/(?<=^ {2}"?)[\w:]+(?="?: \()/gm).sort()).toEqual(
    [...VEHICLE_MESSAGES, ...STAFF_MESSAGES, ...ACCOUNT_MESSAGES].sort(),
  );

  const { id, link, command } = await vehicleWith(Object.keys(people));
  await world.jobsDone();
  const phones = {};
  for (const [who, account] of Object.entries(people)) {
    phones[who] = await world.phone(account);
    phones[who].socket.emit("join", people.owner.user.id);
  }

  await link.report(doorAlarm());
  await command("disarm");
  await people.owner.call("createGrant", { body: offerOf(world.clock, { id }, "guest") });
  await people.owner.call("saveSettings", { id, body: { shockSens: 2 } });
  await people.owner.call("changeVehicle", { id, body: { name: "Secret" } });
  await expect.poll(() => phones.owner.all("vehicle:update").at(-1)?.name).toBe("Secret");
  await people.owner.call("removeVehicle", { id });
  await expect.poll(() => phones.owner.all("vehicle:removed")).toHaveLength(1);

  for (const [who, { heard, all }] of Object.entries(phones)) {
    await people[who].call("changeProfile", { body: { displayName: who } });
    const wanted = [...ACCOUNT_MESSAGES, ...(OUTSIDERS.includes(who) ? [] : VEHICLE_MESSAGES)];
    if (who === "owner" || who === "manager") wanted.push(...STAFF_MESSAGES);
    await expect
      .poll(() => new Set(heard.map(({ name }) => name)), { message: who })
      .toEqual(new Set(wanted));
    expect(all("profile:update")).toMatchObject([{ displayName: who }]);
  }
});

test.each(OF_A_VEHICLE)("%s answers the owner, %o, and 404 to all others", async (name, roles) => {
  const outsiders = Object.fromEntries(OUTSIDERS.map((who) => [who, 404]));
  const expected = { ...outsiders, ...roles, owner: "yes" };
  // A change that goes through may leave nothing for the next person to change.
  const changers = Object.keys(roles).filter(
    (who) => ROUTES[name].method !== "get" && roles[who] === "yes",
  );
  const others = Object.keys(expected).filter((who) => !changers.includes(who));

  const outcomes = {};
  for (const callers of [others, ...changers.map((who) => [who])]) {
    const vehicle = await vehicleWith(callers);
    const input = await ROUTE_SAMPLES[name]({ world, vehicle });
    for (const who of callers) outcomes[who] = await outcomeOf(people[who], name, input, vehicle);
    await vehicle.link.drop();
  }
  expect(outcomes).toEqual(expected);
});
