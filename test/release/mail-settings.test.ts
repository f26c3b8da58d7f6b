import { hostname } from "node:os";
import { expect, onTestFinished, test } from "vitest";
import { apiClient } from "../../dev/tools/api-client";
import { startMailbox } from "../../dev/tools/mailbox";
import { createSmtpSender } from "../../server/src/mail/smtp-sender";
import { readEnvironment } from "../../server/src/platform/process/environment";
import { newAccount } from "../support/accounts";
import { privateCertificate } from "../support/certificate";
import { recordingLog } from "../support/log";
import { openSite } from "../support/site";

const MAIL_FROM = "Vans <alerts@example.com>";
const read = (settings) =>
  readEnvironment({ DATABASE_URL: "postgres://localhost/x", MAIL_FROM, ...settings });

async function mailboxWithLogin(options) {
  const logins = [];
  const mailbox = await startMailbox({
    authOptional: false,
    allowInsecureAuth: true,
    onAuth({ username, password }, _session, done) {
      logins.push([username, password]);
      done(null, { user: username });
    },
    ...options,
  });
  onTestFinished(mailbox.stop);
  return { ...mailbox, logins };
}

test.each([
  ["mail.example.com", "such as smtp://user:password@mail.example.com:587"],
  ["https://mail.example.com", "such as smtp://"],
  ["smtp://", "a host and a port"],
  ["smtp://mail.example.com:99999", "a host and a port"],
  ["smtp://me:secret#1@mail.example.com", "%23 for #"],
  ["smtp://me:secret%@mail.example.com", "%25 for %"],
  ["smtp://me@mail.example.com", "both a user and a password"],
  ["smtp://mail.example.com:465", "smtps://"],
  ["smtp://mail.example.com?tls.rejectUnauthorized=false", "no option other than"],
  ["smtp://me:secret@mail.example.com?ignoreTLS=true", "password unencrypted"],
])("SMTP_URL=%s gets one sentence, without the password", (SMTP_URL, words) => {
  expect(() => read({ SMTP_URL })).toThrow(words);
  expect(() => read({ SMTP_URL })).toThrow(/^Set SMTP_URL to (?!.*secret).*\.$/);
});

test.each(["Vans", "a@example.com, b@example.com"])("MAIL_FROM=%s gets one", (from) => {
  const settings = { SMTP_URL: "smtp://mail.example.com", MAIL_FROM: from };
  expect(() => read(settings)).toThrow("Set MAIL_FROM to the one address");
});

test.each([
  ["smtp://me%40example.com:secret@mail.example.com", "me@example.com"],
  ["smtp://127.0.0.1:25", `vanwarden@${hostname()}`],
])("without MAIL_FROM, %s sends from its login or else from this machine", (SMTP_URL, address) => {
  expect(read({ SMTP_URL, MAIL_FROM: "" }).MAIL_FROM).toEqual({ name: "Vanwarden", address });
});

test.each([
  ["offers no TLS", { disabledCommands: ["STARTTLS"] }, "STARTTLS"],
  ["has an untrusted certificate", { disabledCommands: [], logger: false }, "certificate"],
])("a remote server that %s gets no password", async (_, options, reason) => {
  const mailbox = await mailboxWithLogin(options);
  const remote = read({ SMTP_URL: "smtp://me:secret@mail.example.com" });
  // The settings of a remote host, pointed at our own.
  const server = { ...remote.SMTP_URL, host: "127.0.0.1", port: Number(new URL(mailbox.url).port) };
  const send = await createSmtpSender({ server, from: remote.MAIL_FROM, ...recordingLog() });
  await expect(send({ to: "a@example.com", subject: "A", text: "B" })).rejects.toThrow(reason);
  expect([mailbox.logins, mailbox.mails]).toEqual([[], []]);
});

test("the built server logs in and mails with SMTP_URL and no relay, and says so when it has none", async () => {
  const [site, mailbox] = [await openSite(), await mailboxWithLogin()];
  const plain = await site.server();
  const account = await newAccount(plain.url);
  const { email } = account.user;
  expect(await account.call("readServer")).toEqual({ sendsMail: false });
  expect((await account.attempt("sendConfirmation")).body.code).toBe("no_mail_server");
  expect((await account.attempt("forgotPassword", { body: { email } })).status).toBe(204);
  expect(await site.db.query("SELECT FROM mails")).toEqual([]);

  const SMTP_URL = mailbox.url.replace("//", "//me%40example.com:p%23ss@");
  const { url } = await site.server({ SMTP_URL, MAIL_FROM, PUSH_RELAY_URL: "" });
  const { call } = apiClient(url, account.token);
  await call("sendConfirmation");
  await call("confirmEmail", { body: { code: await mailbox.nextCode(email) } });
  expect(mailbox.logins).toEqual([["me@example.com", "p#ss"]]);
});

test.each([
  ["smtps", "TLS from the start"],
  ["smtp", "STARTTLS"],
])("%s:// delivers to a server that takes a login only over %s", async (scheme) => {
  const { file, ...certificate } = await privateCertificate();
  const mailbox = await mailboxWithLogin({
    ...certificate,
    secure: scheme === "smtps",
    allowInsecureAuth: false,
    disabledCommands: [],
  });
  const site = await openSite();
  const SMTP_URL = mailbox.url.replace("smtp://", `${scheme}://me:secret@`);
  const { url } = await site.server({ SMTP_URL, NODE_EXTRA_CA_CERTS: file });
  const { user } = await newAccount(url);
  expect(await mailbox.nextCode(user.email)).toMatch(/^\d{8}$/);
});
