import { commandSchema, commandTypeSchema, HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { describe, expect, test } from "vitest";
import { range, reading, zonesWith } from "../support/reports";
import { setUpWorld } from "../support/world";

const world = setUpWorld();
const lifetimeMs = ({ expiresAt, sentAt }) => Date.parse(expiresAt) - Date.parse(sentAt);

describe("for an online vehicle", () => {
  test("a command goes from pending to delivered to done, and phones see its effect first", async () => {
    const vehicle = await world.vehicle();
    const phone = await world.phone(vehicle.account);
    const { status, body } = await vehicle.command("arm");
    expect(status).toBe(201);
    expect(commandSchema.parse(body)).toMatchObject({ status: "pending", queued: false });
    expect(lifetimeMs(body)).toBe(60_000);

    const { id, command } = await vehicle.link.next("command");
    expect([id, command]).toEqual([body.id, "arm"]);
    vehicle.link.send({ type: "receipt", id });
    vehicle.link.post({ state: reading({ armMode: "armed" }) });
    vehicle.link.send({ type: "result", id, ok: true });

    const steps = () => [
      ...new Set(phone.heard.map(({ message }) => message.status ?? message.armMode)),
    ];
    await expect.poll(steps).toEqual(["pending", "delivered", "armed", "done"]);
  });

  test("a command that the unit rejects fails with its reason", async () => {
    const { link, account, command } = await world.vehicle();
    await command("arm");
    const { id } = await link.next("command");
    link.send({ type: "result", id, ok: false, error: "ignition_on" });
    await expect
      .poll(() => account.call("readCommand", { id }))
      .toMatchObject({ status: "failed", error: "ignition_on" });
  });

  test("silence times it out after 60 seconds, and a late result changes nothing", async () => {
    const vehicle = await world.vehicle();
    const phone = await world.phone(vehicle.account);
    const { body } = await vehicle.command("arm");
    await vehicle.link.next("command");
    world.clock.advance(50_000);
    expect(await vehicle.statusOf(body)).toBe("pending");
    world.clock.advance(10_000);
    await expect.poll(() => phone.all("command:update").at(-1).status).toBe("timeout");

    vehicle.link.send({ type: "result", id: body.id, ok: true });
    await vehicle.link.report();
    expect(await vehicle.statusOf(body)).toBe("timeout");
  });

  test("only one command is open at a time, however many race", async () => {
    const vehicle = await world.vehicle();
    const answers = await Promise.all(range(1, 8).map(() => vehicle.command("arm")));
    const [accepted, ...refused] = answers.sort((a, b) => a.status - b.status);
    expect(refused.map(({ body }) => body.code)).toEqual(Array(7).fill("command_pending"));
    expect((await vehicle.account.call("listVehicles"))[0].openCommand.id).toBe(accepted.body.id);
  });

  test("a repeated Idempotency-Key returns the first command, also after it has ended", async () => {
    const { account, id } = await world.vehicle();
    const send = () =>
      account.call("sendCommand", { id, body: { type: "disarm" }, idempotencyKey: "once" });
    const [first, second] = await Promise.all([send(), send()]);
    world.clock.advance(MINUTE_MS);
    expect(second.id).toBe(first.id);
    expect(await send()).toMatchObject({ id: first.id, status: "timeout" });
  });

  test("a request that a stalled network delivers after its deadline creates no command", async () => {
    const { account, id } = await world.vehicle();
    const query = { notAfter: new Date(world.clock.now() - 1).toISOString() };
    expect(
      (await account.attempt("sendCommand", { id, query, body: { type: "disarm" } })).status,
    ).toBe(400);
    expect(await account.call("listVehicles")).toMatchObject([{ openCommand: null }]);
  });

  test("an open command is sent again after a reconnect, with its expiry unchanged", async () => {
    const vehicle = await world.vehicle();
    await vehicle.command("arm");
    const sent = await vehicle.link.next("command");
    expect(await (await world.link(vehicle.card)).next("command")).toEqual(sent);
  });

  const stopWaiting = ({ account }, { id }) =>
    account.call("cancelCommand", { id, query: { evenIfSent: "true" } });

  test("stopping the wait ends a sent command at once, for good, and makes room for the next", async () => {
    const vehicle = await world.vehicle();
    const phone = await world.phone(vehicle.account);
    const { body } = await vehicle.command("arm");
    await vehicle.link.next("command");
    const ended = await stopWaiting(vehicle, body);
    expect(ended).toMatchObject({ status: "timeout", error: "abandoned" });
    await expect.poll(() => phone.all("command:update").at(-1)).toEqual(ended);

    const link = await world.link(vehicle.card);
    link.send({ type: "result", id: body.id, ok: true });
    await link.report();
    await vehicle.command("gas_close");
    expect((await link.next("command")).command).toBe("gas_close");
    expect(await stopWaiting(vehicle, body)).toEqual(ended);
  });

  test("a command that never went to the unit shows that, when stopped and when timed out", async () => {
    const vehicle = await world.vehicle();
    await vehicle.link.drop();
    await world.restart();
    const stopped = await stopWaiting(vehicle, (await vehicle.command("arm")).body);
    expect(stopped).toMatchObject({ status: "failed", error: "cancelled", dispatchedAt: null });

    const { id } = (await vehicle.command("arm")).body;
    world.clock.advance(MINUTE_MS);
    expect(await vehicle.account.call("readCommand", { id })).toMatchObject({
      status: "timeout",
      dispatchedAt: null,
    });
  });

  test("a command from when the clock ran two hours ahead neither blocks nor runs late", async () => {
    world.clock.advance(2 * HOUR_MS);
    const vehicle = await world.vehicle();
    const { body } = await vehicle.command("disarm");
    await vehicle.link.drop();
    world.clock.advance(-2 * HOUR_MS);

    const link = await world.link(vehicle.card);
    await link.report({ state: reading() });
    expect(await vehicle.statusOf(body)).toBe("timeout");
    await vehicle.command("arm");
    expect((await link.next("command")).command).toBe("arm");
  });

  const trunkOpen = { state: { zones: zonesWith("trunk", { state: "open" }) } };
  const heat = ["heater_start", { minutes: 30 }];
  test.each([
    [400, "invalid", ["fly"], {}],
    [400, "invalid", ["heater_start", { minutes: 12 }], {}],
    [400, "invalid", ["heater_start", { minutes: 125 }], {}],
    [400, "invalid", ["zone_on"], {}],
    [422, "not_fitted", heat, { fittings: { heaterType: "none" }, state: { gasAlarm: true } }],
    [422, "not_fitted", ["gas_close"], { fittings: { hasGasSensor: false } }],
    [422, "not_fitted", ["gas_open"], { state: { gasValveOpen: null } }],
    [422, "not_fitted", ["zone_off", { zoneId: "trunk" }], {}],
    [422, "gas_alarm", heat, { state: { gasAlarm: true, batteryV: 11.2 } }],
    [422, "gas_alarm", ["gas_open"], { state: { gasAlarm: true } }],
    [422, "battery_low", heat, { state: { batteryV: 11.79 } }],
    [201, undefined, heat, { state: { batteryV: 11.8 } }],
    [422, "battery_low", heat, { state: { batteryV: 23.59 } }],
    [201, undefined, heat, { state: { batteryV: 23.6 } }],
    [422, "zones_open", ["arm", { force: true, acceptedZoneIds: ["hood"] }], trunkOpen],
    [201, undefined, ["arm", { force: true, acceptedZoneIds: ["hood", "trunk"] }], trunkOpen],
    [
      422,
      "zones_open",
      ["stay_home"],
      { state: { zones: zonesWith("trunk", { state: "unknown" }) } },
    ],
    [
      201,
      undefined,
      ["stay_home", { force: true }],
      { state: { zones: zonesWith("trunk", { state: "open" }) } },
    ],
    [
      201,
      undefined,
      ["arm"],
      { state: { zones: zonesWith("bike_rack", { state: "open", guarded: false }) } },
    ],
  ])("the server answers %i %s to %j", async (status, code, request, situation) => {
    const answer = await (await world.vehicle(situation)).command(...request);
    expect([answer.status, answer.body.code]).toEqual([status, code]);
  });
});

describe("for an offline vehicle", () => {
  async function offlineVehicle() {
    const vehicle = await world.vehicle();
    await vehicle.link.drop();
    world.clock.advance(10 * MINUTE_MS + 1);
    return vehicle;
  }

  /** Reconnects, and resolves once whatever that state releases would have been sent. */
  async function comeBack({ card }, state) {
    const link = await world.link(card);
    await link.report({ state: reading(state) });
    await link.report();
    return link;
  }

  test("commands that are safe at any time wait 12 hours, and the others 10 minutes", async () => {
    const vehicle = await offlineVehicle();
    const patient = ["arm", "active_security", "zone_on", "heater_stop", "gas_close"];
    for (const type of commandTypeSchema.options) {
      const { body } = await vehicle.command(type, { minutes: 30, zoneId: "bike_rack" });
      expect([type, body.queued, lifetimeMs(body)]).toEqual([
        type,
        true,
        patient.includes(type) ? 12 * HOUR_MS : 10 * MINUTE_MS,
      ]);
      expect(await vehicle.account.call("cancelCommand", { id: body.id })).toMatchObject({
        status: "failed",
        error: "cancelled",
      });
    }
    expect((await comeBack(vehicle)).received("command")).toEqual([]);
  });

  test("a queued command goes after the first fresh state, and has 60 seconds from then", async () => {
    const vehicle = await offlineVehicle();
    const { body } = await vehicle.command("arm");
    world.clock.advance(5 * HOUR_MS);
    const link = await world.link(vehicle.card);
    await link.backlog([{ state: reading() }]);
    await link.report();
    expect(link.received("command")).toEqual([]);

    await link.report({ state: reading() });
    const { expiresAt } = await link.next("command");
    expect((Date.parse(expiresAt) - world.clock.now()) / MINUTE_MS).toBeCloseTo(1, 0);
    expect((await vehicle.account.attempt("cancelCommand", { id: body.id })).status).toBe(409);
  });

  test("a queued heater start fails unsent when the unit returns with a gas alarm", async () => {
    const vehicle = await offlineVehicle();
    const { body } = await vehicle.command("heater_start", { minutes: 30 });
    expect((await comeBack(vehicle, { gasAlarm: true })).received("command")).toEqual([]);
    expect(await vehicle.account.call("readCommand", { id: body.id })).toMatchObject({
      status: "failed",
      error: "gas_alarm",
    });
  });

  test("a queued 'Arm anyway' fails unsent when the unit returns with another zone open", async () => {
    const vehicle = await offlineVehicle();
    const { body } = await vehicle.command("arm", { force: true, acceptedZoneIds: ["hood"] });
    const link = await comeBack(vehicle, { zones: zonesWith("trunk", { state: "open" }) });
    await expect.poll(() => vehicle.statusOf(body)).toBe("failed");
    expect(link.received("command")).toEqual([]);
  });

  test("a queued disarm is never sent five hours and a restart later", async () => {
    const vehicle = await offlineVehicle();
    const { body } = await vehicle.command("disarm");
    await world.restart(5 * HOUR_MS);
    expect((await comeBack(vehicle)).received("command")).toEqual([]);
    expect(await vehicle.statusOf(body)).toBe("timeout");
  });
});

test("no unit can answer another's command", async () => {
  const [vehicle, other] = [await world.vehicle(), await world.vehicle()];
  const { body } = await vehicle.command("arm");
  await vehicle.link.next("command");
  other.link.send({ type: "result", id: body.id, ok: true });
  await other.link.report();
  expect(await vehicle.statusOf(body)).toBe("pending");
});
