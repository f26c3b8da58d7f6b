import {
  DAY_MS,
  GRANTS_PER_VEHICLE,
  HOUR_MS,
  invitationLink,
  MINUTE_MS,
  toInstant,
} from "@vanwarden/contract";
import { beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { withAccessCheck } from "../../server/src/access/check-access";
import { openDatabase } from "../../server/src/platform/database/database";
import { TextStream } from "../../server/src/platform/http/streams";
import { addVehicle, newVehicle, PASSWORD, registerPhone } from "../support/accounts";
import { letIn, offerOf } from "../support/people";
import { doorAlarm, range, reading } from "../support/reports";
import { setUpWorld } from "../support/world";

const relay = { isDown: false, tried: [], sent: [] };
const world = setUpWorld({
  async pushSender(batch) {
    relay[relay.isDown ? "tried" : "sent"].push(...batch.map(({ token }) => token));
    return batch.map(() => (relay.isDown ? "failed" : "sent"));
  },
});
const { clock } = world;

const tryInviting = (account, vehicle, role, span) =>
  account.attempt("createGrant", { body: offerOf(clock, vehicle, role, span) });
const invite = async (...args) => (await tryInviting(...args)).body;
const accept = (account, { code }) => account.attempt("acceptGrant", { body: { code } });
const alsoAs = (person, vehicle, role, span) =>
  letIn(vehicle.account, person, offerOf(clock, vehicle, role, span));
const idsOf = (things) => things.map(({ id }) => id).sort();
const inAnHour = () => clock.now() + HOUR_MS;

/** Runs `work` past a grant's end, while no job can apply it. */
async function pastUnappliedEnd({ id, until }, work) {
  const db = openDatabase(world.databaseUrl, 1);
  onTestFinished(db.close);
  await db.transaction(async (tx) => {
    await tx.query("SET LOCAL idle_in_transaction_session_timeout = 0");
    await tx.query("SELECT FROM grants WHERE id = $1 FOR SHARE", [id]);
    clock.advance(Date.parse(until) - clock.now());
    await work();
  });
}

describe("an invitation", () => {
  let vehicle;
  let owner;
  beforeAll(async () => {
    vehicle = await world.unheardVehicle();
    owner = vehicle.account;
  });

  test("can be looked at first, works once, and is stored only as a hash", async () => {
    const { code, id } = await owner.call("createGrant", {
      body: { ...offerOf(clock, vehicle, "guest"), note: "Pays late" },
    });
    const [{ row }] = await world.db.query("SELECT g::text AS row FROM grants g WHERE id = $1", [
      id,
    ]);
    expect(row.replaceAll("-", "")).not.toContain(code.replaceAll("-", ""));

    const rivals = [await world.account(), await world.account()];
    const offered = { vehicleName: "Big Blue", role: "guest", user: null, note: null };
    const pasted = { code: `Look: ${invitationLink(code.toLowerCase())}.` };
    expect(await rivals[0].call("previewGrant", { body: pasted })).toMatchObject(offered);
    expect((await accept(owner, { code })).body.code).toBe("own_invitation");

    const answers = await Promise.all(rivals.map((rival) => accept(rival, { code })));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 404]);
    const unknown = await accept(owner, { code: "nonsense" });
    for (const account of [...rivals, owner])
      expect((await accept(account, { code })).body).toEqual(unknown.body);
  });

  test("is good for a week past its start, and then fails like an unknown one", async () => {
    const person = await world.account();
    const body = await invite(owner, vehicle, "manager", { from: clock.now() + 10 * DAY_MS });
    clock.advance(17 * DAY_MS - MINUTE_MS);
    expect((await person.attempt("previewGrant", { body })).status).toBe(200);
    clock.advance(MINUTE_MS);
    const expired = await accept(person, body);
    expect(expired.status).toBe(404);
    expect(expired.body).toEqual((await accept(person, { code: "nonsense" })).body);
    expect(idsOf(await owner.call("listGrants"))).not.toContain(body.id);
  });

  test.each([
    [6, 200],
    [8, 404],
  ])("that starts %d days ago is made, and its code answers %d", async (days, status) => {
    const made = await tryInviting(owner, vehicle, "guest", { from: clock.now() - days * DAY_MS });
    expect(made.status).toBe(201);
    expect((await accept(await world.account(), made.body)).status).toBe(status);
  });

  test("allows ten wrong codes an hour, looked at or tried", async () => {
    const person = await world.account();
    const invitation = await invite(owner, vehicle, "guest");
    const answers = await Promise.all(
      range(1, 14).map((n) =>
        person.attempt(n % 2 ? "previewGrant" : "acceptGrant", { body: { code: `guess ${n}` } }),
      ),
    );
    expect(answers.filter(({ status }) => status === 404)).toHaveLength(10);
    expect((await accept(person, invitation)).status).toBe(429);
    clock.advance(HOUR_MS);
    expect((await accept(person, invitation)).status).toBe(200);
  });

  test("whose answer was lost is replaced by the retry", async () => {
    const request = { body: offerOf(clock, vehicle, "guest"), idempotencyKey: "once" };
    const lost = await owner.call("createGrant", request);
    const kept = await owner.call("createGrant", request);
    const listed = idsOf(await owner.call("listGrants"));
    expect([listed.includes(lost.id), listed.includes(kept.id)]).toEqual([false, true]);
  });

  test.each([
    ["vehicleId", () => ({ vehicleId: null })],
    ["until", () => ({ until: null })],
    ["until", (now) => ({ until: toInstant(now - 1) })],
    ["until", (now) => ({ from: toInstant(now + DAY_MS), until: toInstant(now + HOUR_MS) })],
    ["role", () => ({ role: "owner" })],
  ])("is refused with a wrong %s", async (field, change) => {
    const body = { ...offerOf(clock, vehicle, "guest"), ...change(clock.now()) };
    expect(Object.keys((await owner.attempt("createGrant", { body })).body.fields)).toEqual([
      field,
    ]);
  });

  test("is refused past a vehicle's limit", async () => {
    await world.db.query(
      `INSERT INTO grants (owner_id, vehicle_id, role, starts_at, code_expires_at)
       SELECT $1, $2, 'guest', $3, $3 FROM generate_series(1, ${GRANTS_PER_VEHICLE})`,
      [owner.user.id, vehicle.id, toInstant(inAnHour())],
    );
    expect((await invite(owner, vehicle, "guest")).code).toBe("too_many_grants");
  });
});

test("each sees and ends only the grants that their role allows", async () => {
  const vehicle = await world.unheardVehicle();
  const other = await newVehicle(vehicle.account, world.databaseUrl);
  const partner = await world.person(vehicle, "manager", { allVehicles: true });
  const manager = await world.person(vehicle, "manager");
  const guest = await world.person(vehicle, "guest");
  const elsewhere = await world.person(other, "guest");
  const grantsOf = (...holders) => idsOf(holders.map(({ grant }) => grant));
  const seenBy = async (account, query) => idsOf(await account.call("listGrants", { query }));
  const ends = async (account, { grant }) => (await account.attempt("endGrant", grant)).status;

  expect(await seenBy(partner)).toEqual(grantsOf(partner, manager, guest, elsewhere));
  expect(await seenBy(partner, { mine: true })).toEqual(grantsOf(partner));
  expect(await seenBy(vehicle.account, { vehicleId: other.id })).toEqual(
    grantsOf(partner, elsewhere),
  );
  expect(await seenBy(manager)).toEqual(grantsOf(partner, manager, guest));
  expect(await seenBy(manager, { vehicleId: other.id })).toEqual([]);
  expect(await seenBy(guest)).toEqual(grantsOf(guest));
  expect(JSON.stringify(await partner.call("listGrants"))).not.toContain("@");

  expect([await ends(manager, partner), await ends(manager, elsewhere)]).toEqual([403, 404]);
  expect([await ends(guest, manager), await ends(manager, guest)]).toEqual([404, 204]);
  expect([await ends(manager, manager), await ends(elsewhere, elsewhere)]).toEqual([204, 204]);
  expect(await seenBy(vehicle.account)).toEqual(grantsOf(partner));
});

test("the owner and the vehicle's managers hear of each change to its grants, and nobody else", async () => {
  const vehicle = await world.unheardVehicle();
  const other = await newVehicle(vehicle.account, world.databaseUrl);
  const guest = await world.account();
  const accounts = [
    await world.person(other, "manager"),
    await world.person(vehicle, "manager", { from: inAnHour() }),
    guest,
    await world.person(vehicle, "manager"),
    await world.person(vehicle, "manager", { allVehicles: true }),
    vehicle.account,
  ];
  await world.jobsDone();
  const phones = await Promise.all(accounts.map(world.phone));

  const { grant } = await alsoAs(guest, vehicle, "guest", { from: inAnHour() });
  await guest.call("endGrant", grant);
  await expect
    .poll(() => phones.map((phone) => phone.all("grants:update").length))
    .toEqual([0, 0, 0, 3, 3, 3]);
});

test("a manager's invitations neither exceed nor outlive their own right", async () => {
  const vehicle = await world.unheardVehicle();
  const manager = await world.person(vehicle, "manager", { until: inAnHour() });
  const friend = await world.account();
  expect((await tryInviting(manager, vehicle, "manager")).status).toBe(403);
  expect((await tryInviting(manager, vehicle, "guest", { from: inAnHour() })).status).toBe(403);
  await accept(friend, await invite(manager, vehicle, "manager", { allVehicles: true }));
  expect(await friend.call("listVehicles")).toEqual([]);

  const unused = await invite(manager, vehicle, "guest");
  expect(unused.until).toBe(manager.grant.until);
  expect((await accept(manager, unused)).body.code).toBe("own_invitation");
  const guest = await letIn(manager, await world.account(), offerOf(clock, vehicle, "guest"));
  await vehicle.account.call("endGrant", manager.grant);
  expect((await accept(friend, unused)).status).toBe(404);
  expect(await vehicle.account.call("listGrants")).toEqual([guest.grant]);
});

test("a guest's phone gains the vehicle at the start, and loses it at the end", async () => {
  const vehicle = await world.unheardVehicle();
  const from = inAnHour();
  const guest = await world.person(vehicle, "guest", { from, until: from + HOUR_MS });
  const phone = await world.phone(guest);
  expect(await guest.call("listVehicles")).toEqual([]);
  expect(await guest.call("listGrants")).toEqual([guest.grant]);

  clock.advance(HOUR_MS);
  await expect
    .poll(() => phone.all("vehicle:update"))
    .toMatchObject([
      { role: "guest", historyFrom: guest.grant.from, roleUntil: guest.grant.until },
    ]);
  clock.advance(HOUR_MS);
  await expect.poll(() => phone.all("vehicle:removed")).toEqual([{ vehicleId: vehicle.id }]);
  expect(await guest.call("listGrants")).toEqual([]);
});

test("a clock that ran past a guest's end leaves them their commands, and their end", async () => {
  const vehicle = await world.unheardVehicle();
  const guest = await world.person(vehicle, "guest", { until: inAnHour() });
  const phone = await world.phone(guest);
  await world.after(2 * HOUR_MS);
  await expect.poll(() => phone.all("vehicle:removed")).toHaveLength(1);

  clock.advance(-2 * HOUR_MS);
  await expect.poll(() => phone.heard.at(-1).name).toBe("vehicle:update");
  const command = await guest.call("sendCommand", { id: vehicle.id, body: { type: "arm" } });
  clock.advance(HOUR_MS);
  await expect.poll(() => vehicle.statusOf(command)).toBe("failed");
});

test("a grant for all vehicles follows them as they come, go and are sold", async () => {
  const first = await world.unheardVehicle();
  const partner = await world.person(first, "manager", { allVehicles: true });
  const unused = await invite(first.account, first, "guest");
  const phone = await world.phone(partner);
  const second = await newVehicle(first.account, world.databaseUrl);
  await expect
    .poll(() => phone.all("vehicle:update"))
    .toMatchObject([{ id: second.id, role: "manager" }]);

  await first.account.call("removeVehicle", first);
  const buyer = await world.account();
  await addVehicle(buyer, first.card);
  expect(idsOf(await partner.call("listVehicles"))).toEqual([second.id]);
  expect((await accept(buyer, unused)).status).toBe(404);

  await first.account.call("deleteAccount", { body: { password: PASSWORD } });
  await expect.poll(() => phone.all("vehicle:removed")).toHaveLength(2);
  expect(await partner.call("listGrants")).toEqual([]);
});

describe("when access ends", () => {
  async function withQueuedCommand(role, span) {
    const vehicle = await world.unheardVehicle();
    const person = await world.person(vehicle, role, span);
    const command = await person.call("sendCommand", { id: vehicle.id, body: { type: "disarm" } });
    return { vehicle, person, read: () => vehicle.account.call("readCommand", command) };
  }
  const ENDED = { status: "failed", error: "access_ended" };

  test("a second grant keeps what it allows", async () => {
    const { vehicle, person, read } = await withQueuedCommand("manager");
    const asGuest = await alsoAs(person, vehicle, "guest");
    await invite(person, vehicle, "guest");
    await world.jobsDone();
    const phone = await world.phone(person);

    await vehicle.account.call("endGrant", person.grant);
    await expect.poll(() => phone.heard).toMatchObject([{ message: { role: "guest" } }]);
    expect(await read()).toMatchObject({ status: "pending" });
    expect(await vehicle.account.call("listGrants")).toEqual([asGuest.grant]);

    await person.call("endGrant", asGuest.grant);
    expect(await read()).toMatchObject(ENDED);
  });

  test("with the account, its queued command and unused codes go too", async () => {
    const { vehicle, person, read } = await withQueuedCommand("manager");
    await invite(person, vehicle, "guest");
    await person.call("deleteAccount", { body: { password: PASSWORD } });
    expect(await read()).toMatchObject(ENDED);
    expect(await vehicle.account.call("listGrants")).toEqual([]);
  });

  test("a command that is being stored just then does not stay queued", async () => {
    const vehicle = await world.unheardVehicle();
    const guest = await world.person(vehicle, "guest");
    const db = openDatabase(world.databaseUrl, 1);
    onTestFinished(db.close);
    const blocked = () =>
      world.db.query(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      );

    const requests = await db.transaction(async (tx) => {
      await tx.query("SELECT FROM units WHERE serial = $1 FOR UPDATE", [vehicle.card.serial]);
      const sending = guest.call("sendCommand", { id: vehicle.id, body: { type: "arm" } });
      await expect.poll(blocked).toHaveLength(1);
      let isRevoked = false;
      const revoking = vehicle.account.call("endGrant", guest.grant).then(() => {
        isRevoked = true;
      });
      await expect.poll(async () => isRevoked || (await blocked()).length > 1).toBe(true);
      return [sending, revoking];
    });
    const [command] = await Promise.all(requests);
    expect(await vehicle.account.call("readCommand", command)).toMatchObject(ENDED);
  });

  test("by time, a queued command does not go to a unit that returns just then", async () => {
    const until = clock.now() + MINUTE_MS;
    const { vehicle, person, read } = await withQueuedCommand("guest", { until });
    let link;
    await pastUnappliedEnd(person.grant, async () => {
      link = await world.link(vehicle.card);
      await link.report({ state: reading({ armMode: "armed" }) });
      // Settings leave by the same way, behind any command.
      await vehicle.account.call("saveSettings", { id: vehicle.id, body: { shockSens: 1 } });
      await expect.poll(() => link.received("settings").at(-1)?.shockSens).toBe(1);
    });
    await expect.poll(read).toMatchObject(ENDED);
    expect(link.received("command")).toEqual([]);
  });

  test("by time, a push that waited for the relay is not sent", async () => {
    const vehicle = await world.vehicle();
    const guest = await world.person(vehicle, "guest", { until: clock.now() + MINUTE_MS });
    await registerPhone(guest, "guest");
    await registerPhone(vehicle.account, "owner");
    relay.isDown = true;
    await vehicle.link.report(doorAlarm());
    await expect.poll(() => relay.tried).toContain("guest");

    await pastUnappliedEnd(guest.grant, async () => {
      relay.isDown = false;
      await expect.poll(() => relay.sent).toContain("owner");
    });
    await world.jobsDone();
    expect(relay.sent).not.toContain("guest");
  });

  test("a manager who stays on as a guest gets no waiting push from before that time", async () => {
    const vehicle = await world.vehicle();
    const manager = await world.person(vehicle, "manager");
    await registerPhone(manager, "manager");
    relay.isDown = true;
    await vehicle.link.report(doorAlarm());
    await expect.poll(() => relay.tried).toContain("manager");

    await alsoAs(manager, vehicle, "guest");
    await vehicle.account.call("endGrant", manager.grant);
    relay.isDown = false;
    clock.advance(MINUTE_MS);
    await world.jobsDone();
    expect(relay.sent).not.toContain("manager");
  });

  test("a running download breaks off", async () => {
    const { id, account } = await world.unheardVehicle();
    const guest = await world.person({ id, account }, "guest");
    const exportTrips = async () => ({ text: new TextStream(["first", "second"]) });
    const handle = withAccessCheck(world, { exportTrips });
    const input = { id, parse: () => ({}) };
    const { chunks } = (await handle("exportTrips", input, { userId: guest.user.id })).text;

    expect((await chunks.next()).value).toBe("first");
    await account.call("endGrant", guest.grant);
    await expect(chunks.next()).rejects.toThrow("Not found");
  });
});
