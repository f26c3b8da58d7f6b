import { once } from "node:events";
import { request } from "node:http";
import { DEFAULT_SETTINGS, failureSchema, ROUTES, vehicleStateSchema } from "@vanwarden/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { PASSWORD } from "../support/accounts";
import { recordingLog } from "../support/log";
import { operations } from "../support/openapi";
import { doorAlarm, fixAt } from "../support/reports";
import { ROUTE_SAMPLES } from "../support/route-samples";
import { openSite } from "../support/site";
import { setUpWorld } from "../support/world";

const SEED = 20270107;

const { log, lines: warnings } = recordingLog("warn");
const world = setUpWorld({ log });

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }),
  fc.constantFrom(
    "\u0000",
    "a\ud800",
    "",
    " ",
    "0000-01-01T00:00:00Z",
    "9999-12-31T23:59:59Z",
    "2027-01-01T00:00:00+23:59",
    "' OR 1=1 --",
    "x".repeat(3000),
    1e308,
    5e-324,
    -1,
    2 ** 31,
    2 ** 53,
    { toString: 1 },
  ),
);

function pathsIn(value) {
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);
}

/** A sound value with junk in one place, which gets deeper than junk throughout. */
const spoiled = (sound) =>
  fc.tuple(fc.constantFrom(...pathsIn(sound)), junk).map(([path, value]) => {
    const copy = structuredClone(sound);
    path.slice(0, -1).reduce((inner, key) => inner[key], copy)[path.at(-1)] = value;
    return copy;
  });

const login = {
  email: "junk@example.com",
  password: "not the password",
  displayName: "Junk",
  newPassword: PASSWORD,
};
const SOUND_BODIES = {
  registerDevice: { token: "t", platform: "ios", language: "de" },
  addVehicle: { unitSerial: "0000000000", pin: "0000", name: "Van", plate: "A" },
  changeVehicle: { name: "Van", plate: "A" },
  sendCommand: { type: "zone_on", params: { zoneId: "awning" } },
  saveSettings: DEFAULT_SETTINGS,
};

const text = junk.map((value) =>
  typeof value === "string" ? value.toWellFormed() : JSON.stringify(value),
);

test.each(Object.entries(ROUTES).filter(([name]) => name !== "signOut"))(
  "junk on %s gets a clear refusal, never a 500",
  async (name, spec) => {
    const vehicle = await world.vehicle();
    const sample = (await ROUTE_SAMPLES[name]?.({ world, vehicle })) ?? {};
    const described = operations[name].requestBody?.content["application/json"].schema;
    const unsetFields = Object.keys(described?.properties ?? {}).map((field) => [field, undefined]);
    const sound = {
      ...Object.fromEntries(unsetFields),
      ...(SOUND_BODIES[name] ?? sample.body ?? login),
    };
    const parameter = fc.constantFrom(...Object.keys(spec.query?.shape ?? { unknown: 0 }));
    const input = fc.record({
      id: fc.oneof({ weight: 5, arbitrary: fc.constant(sample.id) }, text),
      query: fc
        .dictionary(parameter, text, { maxKeys: 2 })
        .map((query) => ({ ...sample.query, ...query })),
      body: spec.body
        ? fc.oneof(junk, { weight: 4, arbitrary: spoiled(sound) })
        : fc.constant(undefined),
    });
    await fc.assert(
      fc.asyncProperty(input, async (sent) => {
        const { status, body } = await vehicle.account.attempt(name, sent);
        expect(status, warnings.at(-1)).toBeLessThan(500);
        if (status >= 400) expect(failureSchema.parse(body).message).not.toBe("");
      }),
      { seed: SEED, numRuns: spec.body || spec.query ? 50 : 10 },
    );
  },
);

test("junk in any part of a frame keeps the link up, and never costs an event beside it", async () => {
  const vehicle = await world.withPhone(world.vehicle());
  const { state } = doorAlarm();
  const sound = {
    at: new Date().toISOString(),
    backlog: false,
    fix: fixAt(48),
    state: { ...state, zones: state.zones.slice(0, 1) },
    event: { zoneId: "door_fl", commandId: vehicle.id },
  };
  const otherFrames = fc.oneof(
    junk,
    spoiled({ type: "result", id: vehicle.id, ok: false, error: "no" }),
    spoiled({ type: "receipt", id: vehicle.id }),
    spoiled({ type: "settings_result", version: 1, ok: true }),
    spoiled({ type: "hello", hasGasSensor: true, heaterType: "none" }),
  );

  await fc.assert(
    fc.asyncProperty(spoiled(sound), otherFrames, async ({ event, ...report }, other) => {
      vehicle.link.send(other);
      expect(
        (
          await vehicle.link.report({
            ...report,
            events: [{ zoneId: event?.zoneId, commandId: event?.commandId, code: 201 }],
          })
        ).type,
      ).toBe("ack");
      vehicleStateSchema.parse(await vehicle.state());
    }),
    { seed: SEED, numRuns: 500 },
  );
  await world.tripsSettled();
  expect(await world.db.query("SELECT FROM events WHERE code = 201")).toHaveLength(500);
  expect(warnings).toEqual([]);
});

test("broken JSON gets 400, and an oversized body 413 before it has been sent", async () => {
  const { url } = world;
  const broken = await fetch(`${url}/auth/login`, { method: "POST", body: '{"email":' });
  expect([broken.status, (await broken.json()).code]).toEqual([400, "invalid"]);
  expect((await fetch(`${url}/events/%E0%A4%A`)).status).toBe(400);

  const upload = request(`${url}/auth/login`, {
    method: "POST",
    headers: { "Content-Length": 1e9 },
  });
  upload.write("{");
  const [response] = await once(upload, "response");
  upload.destroy();
  expect(response.statusCode).toBe(413);
});

test("logs hold no token, password, PIN, key or position, even when things fail", async () => {
  const site = await openSite();
  const server = await site.server();
  const { account, card, link, id } = await site.vehicle(server);
  site.relay.errors = { [`phone-${id}`]: `phone-${id} is not valid` };
  await link.report(doorAlarm());
  await site.db.query("ALTER TABLE events ADD UNIQUE (lat)");
  await site.db.query("ALTER TABLE sessions ADD CHECK (false) NOT VALID");

  await link.report({ ...doorAlarm(), fix: fixAt(47.654321) });
  link.post({ ...doorAlarm(), fix: fixAt(47.654321) });
  await account.attempt("signIn", { body: { email: account.user.email, password: PASSWORD } });
  await fetch(`${server.url}/auth/login`, { method: "POST", body: `{"password":"${PASSWORD}",` });

  for (const line of [
    "Could not serve a unit",
    "A request failed",
    "Could not deliver android pushes",
  ])
    await expect.poll(server.output).toContain(line);
  for (const secret of [
    account.token,
    account.user.email,
    PASSWORD,
    `"${card.pin}"`,
    card.key,
    "47.654",
    `phone-${id}`,
  ]) {
    expect(server.output()).not.toContain(secret);
  }
});
