import { HOUR_MS, MINUTE_MS, toInstant } from "@vanwarden/contract";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { startLocalServer } from "../../dev/tools/local-server";
import { PASSWORD, registerPhone } from "../support/accounts";
import { startMail } from "../support/mail";
import { doorAlarm, fixAt, range, reading, withCodes } from "../support/reports";
import { teltonikaVehicle } from "../support/trackers";
import { setUpWorld } from "../support/world";

// A token that starts with the name of an outcome gets that from the relay.
const pushes = [];
async function pushSender(batch) {
  pushes.push(...batch);
  return batch.map(({ token }) => token.match(/^(dead_token|failed)/)?.[0] ?? "sent");
}
const mail = await startMail();
afterAll(mail.stop);
const senders = { pushSender, mailSender: mail.sender };
const world = setUpWorld(senders);

const alarmOf = async (account) => (await account.call("listVehicles"))[0].openAlarm;
const asPerson = ({ user: { id, displayName } }) => ({ id, displayName });
const pushesTo = ({ user }) => pushes.filter(({ token }) => token === user.id);
const mailsTo = ({ user }) =>
  mail.unreadOf(user.email).filter(({ subject }) => subject.startsWith("Big Blue"));
const addPhone = (account, prefix = "") => registerPhone(account, prefix + account.user.id);

async function after(ms) {
  world.clock.advance(ms);
  await world.allSent();
}

async function carryOut({ link }, code) {
  const { id } = await link.next("command");
  await link.report({ state: reading(), events: [{ code, commandId: id }] });
  link.send({ type: "result", id, ok: true });
  await link.report();
  return id;
}

test("a command and its event name the person, by their present name, until they are gone", async () => {
  const vehicle = await world.vehicle();
  const partner = await world.person(vehicle, "manager");
  const sent = await partner.call("sendCommand", { id: vehicle.id, body: { type: "disarm" } });
  expect(sent.sentBy).toEqual(asPerson(partner));
  await carryOut(vehicle, 202);
  await partner.call("changeProfile", { body: { displayName: "Test partner" } });
  expect(await vehicle.events()).toMatchObject([
    { source: "command", commandId: sent.id, by: { displayName: "Test partner" } },
  ]);

  await partner.call("deleteAccount", { body: { password: PASSWORD } });
  expect(await vehicle.events()).toMatchObject([{ source: "command", by: null }]);
  expect(await vehicle.account.call("readCommand", sent)).toMatchObject({ sentBy: null });
});

test("a unit can't put an event down to another vehicle's command, nor a fob's to any", async () => {
  const [vehicle, other] = [await world.vehicle(), await world.vehicle()];
  const [own, foreign] = [await vehicle.command("disarm"), await other.command("disarm")];
  await vehicle.link.next("command");
  await other.link.next("command");
  const events = [
    { code: 202, commandId: foreign.body.id },
    { code: 204, commandId: own.body.id },
    { code: 301 },
  ];
  await vehicle.link.report({ events });
  expect(await vehicle.events()).toMatchObject(
    ["unit", "fob", "unit"].map((source) => ({ source, by: null, commandId: null })),
  );
});

test("phones have the alarm before its event, it outlasts the fob, and Disarm closes it", async () => {
  const vehicle = await world.vehicle();
  const { account, link } = vehicle;
  const phone = await world.phone(account);
  await link.report(doorAlarm());
  await expect.poll(() => phone.all("event:new")).toHaveLength(1);
  const [{ id: eventId, alarmId: id, occurredAt: openedAt }] = phone.all("event:new");
  const openAlarm = { id, code: 101, eventId, openedAt, takenBy: null };
  expect(phone.all("vehicle:update").at(-1)).toMatchObject({ openAlarm });

  await link.report(withCodes(120, 204, 401));
  expect(await alarmOf(account)).toMatchObject(openAlarm);
  await vehicle.command("disarm");
  expect(await alarmOf(account)).toMatchObject(openAlarm);
  await carryOut(vehicle, 202);
  await expect.poll(() => phone.all("vehicle:update").at(-1).openAlarm).toBeNull();
  expect(await account.call("readAlarm", { id })).toMatchObject({
    closedWith: "disarm",
    closedBy: asPerson(account),
    timeline: [101, 120, 204, 401, 202].map((code) => ({ code })),
  });
});

test("of two who take it at once one has it, and two who close it at once both leave their note", async () => {
  const vehicle = await world.vehicle();
  const both = [vehicle.account, await world.person(vehicle, "manager")];
  await vehicle.link.report(doorAlarm());
  const { id } = await alarmOf(vehicle.account);

  const taken = await Promise.all(both.map(({ call }) => call("takeAlarm", { id })));
  expect(both.map(asPerson)).toContainEqual(taken[0].takenBy);
  expect(taken[1].takenBy).toEqual(taken[0].takenBy);

  const notes = ["Wind", "'); <b>Cat</b>"];
  const close = ({ call }, n) => call("closeAlarm", { id, body: { note: ` ${notes[n]}\n` } });
  await Promise.all([...both.map(close), ...both.map(close)]);
  const closed = await both[0].call("closeAlarm", { id });
  expect(closed.notes.map(({ text }) => text).sort()).toEqual(notes.toSorted());
  expect(closed.note).toBe(notes[both.findIndex(({ user }) => user.id === closed.closedBy.id)]);
  expect(await vehicle.codes()).toEqual([216, 215, 101]);
  expect([await alarmOf(both[1]), (await vehicle.state()).alarm]).toEqual([null, true]);

  await vehicle.link.report(withCodes(120));
  await both[0].call("closeAlarm", { id });
  expect(await alarmOf(both[0])).toMatchObject({ code: 120, takenBy: null });
});

test("an earlier alarm is hidden from a guest, whose Disarm leaves it, until gas joins it", async () => {
  const vehicle = await world.vehicle();
  await vehicle.link.report(withCodes(101));
  const { id } = await alarmOf(vehicle.account);
  world.clock.advance(MINUTE_MS);
  const guest = await world.person(vehicle, "guest");
  expect(await alarmOf(guest)).toBeNull();
  for (const route of ["readAlarm", "takeAlarm", "closeAlarm"])
    expect((await guest.attempt(route, { id })).status).toBe(404);
  await guest.call("sendCommand", { id: vehicle.id, body: { type: "disarm" } });
  await carryOut(vehicle, 202);

  await vehicle.link.report(withCodes(601));
  await guest.call("takeAlarm", { id });
  const closed = await guest.call("closeAlarm", { id, body: { note: "Hob" } });
  expect(closed).toMatchObject({
    note: "Hob",
    timeline: [601, 215, 216].map((code) => ({ code })),
  });
  expect(await alarmOf(guest)).toBeNull();
  await expect.poll(() => alarmOf(vehicle.account)).toMatchObject({ id, code: 101, takenBy: null });
  await vehicle.account.call("closeAlarm", { id, body: { note: "The renter before" } });
  expect(await guest.call("readAlarm", { id })).toEqual({ ...closed, takenBy: null });
});

test("a long timeline gives its start and its end", async () => {
  const { account, link } = await world.vehicle();
  await link.report(withCodes(101, ...range(1, 50).map(() => 120), 204));
  const { timeline } = await account.call("readAlarm", await alarmOf(account));
  expect([timeline.length, timeline[0].code, timeline.at(-1).code]).toEqual([20, 101, 204]);
  expect(timeline.findIndex(({ followsGap }) => followsGap)).toBe(10);
});

test("a tracker's siren is silenced with the door open and the ignition on", async () => {
  const wiring = { zones: [{ io: 2, kind: "side_door", openWhen: 1 }], outputs: { siren: 1 } };
  const { account, link, command, state } = await teltonikaVehicle(world, { wiring });
  await link.report({ io: { 2: 0, 239: 0 } });
  await command("arm");
  await link.report({ io: { 2: 1, 239: 1 } });
  await expect.poll(() => link.commands).toHaveLength(1);
  link.reply("DOUT1:1 Timeout:30s");

  expect((await command("arm", { force: true })).body.status).toBe("done");
  await expect.poll(() => link.commands.at(-1)).toBe("setdigout 0??");
  await link.report({ io: { 2: 1, 239: 1, 66: 12_000 } });
  expect(await state()).toMatchObject({ armMode: "armed", alarm: false });
  expect(await alarmOf(account)).not.toBeNull();
  await command("disarm");
  expect(await alarmOf(account)).toBeNull();
});

test("lost contact closes when the van is back where it stood", async () => {
  const { account, link, events } = await world.vehicle({
    state: { armMode: "armed" },
    fix: fixAt(48),
  });
  world.clock.advance(11 * MINUTE_MS);
  await expect.poll(events).toMatchObject([{ code: 151, source: "server" }]);
  const alarm = await alarmOf(account);
  await link.report({ state: reading(), fix: fixAt(48.0001) });
  expect(await account.call("readAlarm", alarm)).toMatchObject({ closedWith: "contact" });
});

test("two servers repeat and mail once, by each person's choices and present access", async () => {
  const second = await startLocalServer({
    databaseUrl: world.databaseUrl,
    clock: world.clock,
    ...senders,
  });
  onTestFinished(second.stop);
  const vehicle = await world.vehicle();
  const owner = vehicle.account;
  const [deaf, choosy, revoked] = await Promise.all(
    [1, 2, 3].map(() => world.person(vehicle, "manager")),
  );
  const people = [owner, deaf, choosy, revoked];
  for (const person of people) await addPhone(await mail.confirm(person));
  await deaf.call("saveSettings", { id: vehicle.id, body: { notify: { alarm: "off" } } });
  await choosy.call("saveSettings", { id: vehicle.id, body: { notifyExceptions: { 120: "off" } } });

  await vehicle.link.report(withCodes(120, 101));
  const countsAfter = async (minutes) => {
    await after(minutes * MINUTE_MS);
    return people.map((person) => `${pushesTo(person).length}+${mailsTo(person).length}`).join(" ");
  };
  expect(await countsAfter(1)).toBe("2+0 0+0 1+0 2+0");
  expect(await countsAfter(1)).toBe("3+0 0+0 2+0 3+0");
  await owner.call("endGrant", revoked.grant);
  expect(await countsAfter(3)).toBe("4+1 0+0 3+1 3+0");
  expect(await countsAfter(10)).toBe("5+1 0+0 4+1 3+0");
  expect(await countsAfter(60)).toBe("5+1 0+0 4+1 3+0");
  expect(pushesTo(owner).at(-1).message).toBe("Shock alarm · 15 minutes ago");
  expect(mailsTo(choosy)[0].subject).toBe("Big Blue: Door opened while armed");
});

test("a cause that someone has set to silent doesn't mute the repeats of another", async () => {
  const { id, account, link } = await world.vehicle();
  await addPhone(account);
  await account.call("saveSettings", { id, body: { notifyExceptions: { 120: "silent" } } });
  await link.report(withCodes(120, 101, 120));
  await after(0);
  await after(2 * MINUTE_MS);
  expect(pushesTo(account)[3]).toMatchObject({ message: "Door opened while armed", silent: false });
});

test("mail goes at once without a token or with a dead one, also for backlog", async () => {
  const vehicle = await world.vehicle();
  const people = [vehicle.account, await world.person(vehicle, "manager")];
  const unconfirmed = await world.person(vehicle, "manager");
  for (const person of people) await mail.confirm(person);
  await addPhone(people[1], "dead_token");
  world.clock.advance(2 * HOUR_MS);
  await vehicle.link.backlog([{ ...doorAlarm(), at: toInstant(world.clock.now() - HOUR_MS) }]);
  await after(0);
  expect(mailsTo(people[0])).toHaveLength(1);
  await after(3000);
  expect(mailsTo(people[1])).toHaveLength(1);
  await after(HOUR_MS);
  expect([...people, unconfirmed].map((person) => mailsTo(person).length)).toEqual([1, 1, 0]);
});

test("taking stops the repeats, until the taker's access ends or something graver happens", async () => {
  const vehicle = await world.vehicle();
  const owner = vehicle.account;
  const guest = await world.person(vehicle, "guest");
  await addPhone(owner);
  await vehicle.link.report(withCodes(101));
  await guest.call("takeAlarm", await alarmOf(guest));
  await vehicle.link.report(withCodes(120));
  await after(20 * MINUTE_MS);
  expect([pushesTo(owner).length, (await alarmOf(owner)).takenBy]).toEqual([2, asPerson(guest)]);

  await owner.call("endGrant", guest.grant);
  await expect.poll(() => pushesTo(owner)).toHaveLength(3);
  const { takenBy } = await owner.call("takeAlarm", await alarmOf(owner));
  expect(takenBy).toEqual(asPerson(owner));
  await vehicle.link.report(withCodes(601));
  expect(await alarmOf(owner)).toMatchObject({ code: 601, takenBy: null });
  await after(2 * MINUTE_MS);
  expect(pushesTo(owner).slice(3)).toMatchObject([
    { message: "Gas alarm" },
    { message: "Gas alarm" },
  ]);
});

test.each(["takeAlarm", "closeAlarm"])(
  "%s withdraws the repeats and mail that wait",
  async (route) => {
    const { id, account, link } = await world.vehicle();
    await addPhone(await mail.confirm(account), "failed");
    mail.hooks.onRcptTo = (done) => done(Object.assign(new Error("Later"), { responseCode: 451 }));
    onTestFinished(() => delete mail.hooks.onRcptTo);
    const waiting = () =>
      world.db.query(
        "SELECT FROM pushes WHERE vehicle_id = $1 UNION ALL SELECT FROM mails WHERE vehicle_id = $1",
        [id],
      );

    await link.report(withCodes(101));
    world.clock.advance(5 * MINUTE_MS);
    await expect.poll(waiting).toHaveLength(3);
    await account.call(route, await alarmOf(account));
    expect(await waiting()).toHaveLength(1);
  },
);
