import { randomUUID } from "node:crypto";
import { HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { afterAll, afterEach, beforeEach, describe, expect, test } from "vitest";
import { apiClient, registerAccount } from "../../dev/tools/api-client";
import { afterRestore } from "../../server/src/entry/admin/after-restore";
import { mailOutbox } from "../../server/src/mail/mail-outbox";
import { PASSWORD } from "../support/accounts";
import { dump } from "../support/dump";
import { recordingLog } from "../support/log";
import { startMail } from "../support/mail";
import { doorAlarm, fixAt, range } from "../support/reports";
import { setUpWorld } from "../support/world";

const NEW_PASSWORD = "a brand new password";

const { log, lines } = recordingLog();
const mail = await startMail(log);
afterAll(mail.stop);
const world = setUpWorld({ mailSender: mail.sender, log });

const open = (route, body, address = "198.51.100.1") =>
  apiClient(world.url).attempt(route, { body }, { "X-Forwarded-For": address });
const forgot = (email, address) => open("forgotPassword", { email }, address);
const reset = (email, code) => open("resetPassword", { email, code, password: NEW_PASSWORD });
const confirm = (account, code) => account.attempt("confirmEmail", { body: { code } });
const confirmed = async () => mail.confirm(await world.account());
const resetCode = (email) => forgot(email).then(() => mail.nextCode(email));
const otherThan = (code, n = 1) => String((Number(code) + n) % 1e8).padStart(8, "0");
const waiting = () => world.db.query("SELECT attempts FROM mails");
const allSent = () => expect.poll(waiting).toEqual([]);
const refusal = (responseCode) => (done) =>
  done(Object.assign(new Error("No such user: someone@example.com"), { responseCode }));

function behave() {
  for (const name of Object.keys(mail.hooks)) delete mail.hooks[name];
}

beforeEach(() => void lines.splice(0));
afterEach(behave);

describe("confirming", () => {
  test("a code confirms the address once, also typed with spaces, and other phones hear of it", async () => {
    const account = await world.account();
    expect(await account.call("readServer")).toEqual({ sendsMail: true });
    expect(account.user.emailConfirmed).toBe(false);
    const [phone, stranger] = [await world.phone(account), await world.phone(await confirmed())];
    const code = await mail.nextCode(account.user.email);
    expect(await dump(world.db)).not.toContain(code);

    expect((await confirm(account, otherThan(code))).body.code).toBe("wrong_code");
    expect((await confirm(account, ` ${code.slice(0, 4)} ${code.slice(4)}\n`)).status).toBe(204);
    expect((await confirm(account, code)).body.code).toBe("wrong_code");
    await expect.poll(() => phone.all("profile:update")).toMatchObject([{ emailConfirmed: true }]);
    expect(JSON.stringify(stranger.heard)).not.toContain(account.user.id);
  });

  test("a new address starts unconfirmed, and the old one's codes end", async () => {
    const account = await confirmed();
    const oldCode = await resetCode(account.user.email);
    const move = (email) => account.call("changeProfile", { body: { email, password: PASSWORD } });

    expect(await move("own@example.com")).toMatchObject({ emailConfirmed: false });
    const ownCode = await mail.nextCode("own@example.com");
    await move("foreign@example.com");
    await mail.next("foreign@example.com");
    expect((await confirm(account, ownCode)).status).toBe(403);
    await move(account.user.email);
    expect((await reset(account.user.email, oldCode)).status).toBe(403);
  });

  test("a new code replaces the last, five times an hour", async () => {
    const account = await world.account();
    const codes = [await mail.nextCode(account.user.email)];
    for (const _ of range(2, 5)) {
      await account.call("sendConfirmation");
      codes.push(await mail.nextCode(account.user.email));
    }
    expect((await account.attempt("sendConfirmation")).status).toBe(429);
    expect((await confirm(account, codes[3])).status).toBe(403);
    expect((await confirm(account, codes[4])).status).toBe(204);
  });

  test("mail is in the language of the registration, the profile or the latest phone", async () => {
    const email = "sprache@example.com";
    const body = { email, password: PASSWORD, displayName: "Buy pills", language: "de-AT" };
    const account = await registerAccount(world.url, body);
    const again = () => account.call("sendConfirmation").then(() => mail.next(email));
    expect(await mail.next(email)).toMatchObject({
      subject: "Bestätige deine E-Mail für Vanwarden",
      text: expect.not.stringContaining("pills"),
    });
    await account.call("changeProfile", { body: { language: "en" } });
    expect((await again()).subject).toMatch(/^Confirm/);
    await account.call("registerDevice", { body: { token: "t", platform: "ios", language: "de" } });
    expect((await again()).subject).toMatch(/^Bestätige/);
  });

  test.each(["x,second@example.com", "x<second@example.com>", "x:second@example.com;"])(
    "the address %s mails nobody else",
    async (email) => {
      await registerAccount(world.url, { email, password: PASSWORD, displayName: "A" });
      await allSent();
      expect(mail.unreadOf("second@example.com")).toEqual([]);
    },
  );
});

describe("a forgotten password", () => {
  test("a reset signs every phone out, lifts a lock, and works once", async () => {
    const account = await confirmed();
    const { email } = account.user;
    const phone = await world.phone(account);
    for (const _ of range(1, 10)) await open("signIn", { email, password: "wrong" });
    expect((await open("signIn", { email, password: PASSWORD })).status).toBe(429);

    const code = await resetCode(email);
    const answers = await Promise.all([reset(` ${email.toUpperCase()}`, code), reset(email, code)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 403]);
    const { token } = answers.find(({ status }) => status === 200).body;
    expect(await apiClient(world.url, token).call("readProfile")).toMatchObject({ email });
    expect((await account.attempt("readProfile")).status).toBe(401);
    await expect.poll(() => phone.socket.connected).toBe(false);
    expect((await open("signIn", { email, password: PASSWORD })).status).toBe(401);
    expect((await open("signIn", { email, password: NEW_PASSWORD })).status).toBe(200);
  });

  test("confirmed, unconfirmed and unknown addresses get the same answers, also past the limit", async () => {
    const unconfirmed = (await world.account()).user.email;
    const confirmationCode = await mail.nextCode(unconfirmed);
    const emails = [(await confirmed()).user.email, unconfirmed, "nobody@example.com"];
    const answers = new Map(emails.map((email) => [email, []]));
    for (const n of range(1, 7)) {
      await Promise.all(
        emails.map(async (email) => {
          const both = [
            await forgot(email, `198.51.100.${n}`),
            await reset(email, confirmationCode),
          ];
          answers.get(email).push(...both.map(({ status, body }) => [status, body]));
        }),
      );
      await allSent();
    }
    const [first, ...others] = answers.values();
    expect(others).toEqual([first, first]);
    expect(first.slice(-2)).toMatchObject([
      [204, ""],
      [403, { code: "wrong_code" }],
    ]);
    expect(emails.map((email) => mail.unreadOf(email).length)).toEqual([5, 0, 0]);
  });

  test("one network can ask for 100 codes an hour", async () => {
    const { email } = (await confirmed()).user;
    const forUnknown = () => forgot(`${randomUUID()}@example.com`, "192.0.2.7");
    for (const _ of range(1, 5)) await Promise.all(range(1, 20).map(forUnknown));
    expect((await forgot(email, "192.0.2.7")).status).toBe(204);
    await allSent();
    expect(mail.unreadOf(email)).toEqual([]);
    world.clock.advance(HOUR_MS);
    await forgot(email, "192.0.2.7");
    expect((await mail.next(email)).subject).toBe("Reset your Vanwarden password");
  });

  test("a code allows five tries, however many come at once", async () => {
    const { email, id } = (await confirmed()).user;
    const guess = (code, times) =>
      Promise.all(
        range(1, times).map((n) =>
          open(
            "resetPassword",
            { email, code: otherThan(code, n), password: PASSWORD },
            `192.0.2.${n}`,
          ),
        ),
      );
    const spent = await resetCode(email);
    await guess(spent, 12);
    const tries = await world.db.query("SELECT tries FROM mail_codes WHERE user_id = $1", [id]);
    expect(tries).toEqual([{ tries: 5 }]);
    expect((await reset(email, spent)).status).toBe(403);

    const code = await resetCode(email);
    await guess(code, 4);
    expect((await reset(email, code)).status).toBe(200);
  });

  test("a code ends after 30 minutes, with a new password, and after a restore", async () => {
    const account = await confirmed();
    const { email } = account.user;
    const body = { password: PASSWORD, newPassword: `${PASSWORD}!` };
    for (const [meanwhile, status] of [
      [() => world.clock.advance(30 * MINUTE_MS), 403],
      [() => account.call("changePassword", { body }), 403],
      [() => afterRestore(world.db, world.clock.now()), 403],
      [() => world.clock.advance(29 * MINUTE_MS), 200],
    ]) {
      const code = await resetCode(email);
      await meanwhile();
      expect((await reset(email, code)).status).toBe(status);
    }
  });
});

describe("an SMTP server that fails", () => {
  test.each([
    ["a passing refusal", "onRcptTo", 451],
    ["a refused sender", "onMailFrom", 550],
  ])("after %s the mail is tried again, and its code works", async (_, hook, responseCode) => {
    mail.hooks[hook] = refusal(responseCode);
    const account = await world.account();
    await expect.poll(() => lines.join()).toContain(`with ${responseCode}`);
    world.clock.advance(MINUTE_MS);
    expect(await mailOutbox.oldestAgeMs(world)).toBeGreaterThan(MINUTE_MS);
    behave();
    await mail.confirm(account);
    await expect.poll(() => lines.join()).toContain("Can send mail again");
    expect(lines.join()).not.toContain("@example.com");
  });

  test("a recipient that is refused for good is logged without its address, and not tried again", async () => {
    mail.hooks.onRcptTo = refusal(550);
    const { user } = await world.account();
    await allSent();
    expect(mail.unreadOf(user.email)).toEqual([]);
    expect(lines.join()).toContain("refused for good. The SMTP server answered RCPT TO with 550");
    expect(lines.join()).not.toContain("@example.com");
  });

  test("a code's mail expires with the code", async () => {
    mail.hooks.onConnect = refusal(421);
    const { user } = await world.account();
    await expect.poll(() => lines.join()).toContain("Could not send mail");
    world.clock.advance(30 * MINUTE_MS);
    behave();
    await confirmed();
    await mailOutbox.dropExpired({ ...world, log });
    await allSent();
    expect(mail.unreadOf(user.email)).toEqual([]);
    expect(lines.join()).toContain("Gave up on mails");
  });

  test("one that hangs delays no answer, push or stop, and gets all of the mail later", async () => {
    const vehicle = await world.vehicle();
    await vehicle.account.call("registerDevice", { body: { token: "hang", platform: "ios" } });
    await allSent();
    let hanging = 0;
    mail.hooks.onConnect = () => hanging++;
    const accounts = await Promise.all(range(1, 7).map(world.account));
    await expect.poll(() => hanging).toBe(5);

    await vehicle.link.report(doorAlarm());
    await expect.poll(() => world.pushesOf(vehicle)).toHaveLength(1);
    expect(lines.join()).not.toContain("Could not send mail");

    behave();
    await world.restart(2000);
    expect(lines.join()).toContain("The server is stopping");
    for (const account of accounts) await mail.confirm(account);
  });
});

describe("an alarm's mail", () => {
  const alarm = ({ link }) => link.report({ ...doorAlarm(), fix: fixAt(48.24) });

  test("a vehicle's name stays text in the subject and the body", async () => {
    const name = "=?UTF-8?Q?a?= <b>Bcc: x@y.zz";
    const vehicle = await world.vehicle({ names: { name, plate: "MÜ-1" } });
    const { email } = (await mail.confirm(vehicle.account)).user;
    await alarm(vehicle);
    const { to, subject, text } = await mail.next(email);
    expect(to).toEqual([email]);
    expect(subject).toBe(`${name}: Door opened while armed · Front left door`);
    expect(text).toContain(`Vehicle: ${name} (MÜ-1)\nTime: `);
    expect(text).toContain(`Place: ${(await vehicle.events())[0].address}`);
  });

  test("a guest's names no place from before their time", async () => {
    const vehicle = await world.vehicle({ fix: fixAt(48.24) });
    const owner = await mail.confirm(vehicle.account);
    world.clock.advance(HOUR_MS);
    const guest = await mail.confirm(await world.person(vehicle, "guest"));
    await vehicle.link.report(doorAlarm());
    expect((await mail.next(owner.user.email)).text).toContain("Place: ");
    expect((await mail.next(guest.user.email)).text).not.toContain("Place: ");
  });

  test("its time is in the person's zone", async () => {
    const vehicle = await world.vehicle();
    const { email } = (await mail.confirm(vehicle.account)).user;
    await vehicle.account.call("changeProfile", { body: { timeZone: "Asia/Kolkata" } });
    await alarm(vehicle);
    expect((await mail.next(email)).text).toMatch(/^Time: .* GMT\+5:30$/m);
  });

  test("one that waits is dropped when its person's access ends", async () => {
    const vehicle = await world.vehicle();
    const until = world.clock.now() + MINUTE_MS;
    const guest = await mail.confirm(await world.person(vehicle, "guest", { until }));
    await allSent();
    mail.hooks.onConnect = refusal(421);
    await alarm(vehicle);
    await expect.poll(() => lines.join()).toContain("Could not send mail");
    world.clock.advance(MINUTE_MS);
    behave();
    await allSent();
    expect(mail.unreadOf(guest.user.email)).toEqual([]);
  });
});
