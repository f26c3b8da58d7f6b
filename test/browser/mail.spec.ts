import { startLocalServer } from "../../dev/tools/local-server";
import { startMail } from "../support/mail";
import { test as base, expect } from "./support/fixtures";

const test = base.extend({
  /** A second server on the world's database, which has mail. */
  async mailing({ backend: { database, clock }, site }, provide) {
    const mail = await startMail();
    const server = await startLocalServer({
      databaseUrl: database.url,
      clock,
      mailSender: mail.sender,
      browserOrigins: [site.url],
    });
    await provide({ url: server.url, mail });
    await server.stop();
    await mail.stop();
  },
});

test("an account from before the server had mail confirms its address, and resets its password", async ({
  world,
  mailing: { url, mail },
  launch,
}) => {
  const { email } = world.account.user;
  const app = await launch(url, world.account, "/account");
  await app.tap("Confirm");
  await app.tap("Send a new code");
  const code = await mail.nextCode(email);
  await app.fill({ Code: `${code.slice(0, 4)} ${code.slice(4)}` });
  await app.tap("Confirm");
  await expect(app.text("Your email is confirmed")).toBeVisible();
  await expect(app.text("Confirm your email")).toBeHidden();

  await app.tap("Sign out");
  await app.signIn(email, "forgotten");
  await app.tap("Forgot password");
  await expect(app.field("Email")).toHaveValue(email);
  await app.tap("Send code");
  await app.fill({ Code: code, "New password": "a brand new password" });
  await app.tap("Reset password");
  await expect(app.text("The code is wrong or no longer valid.")).toBeVisible();

  await app.fill({ Code: await mail.nextCode(email) });
  const loseAnswer = (route) => route.fetch().then(() => route.abort());
  await app.page.route(`${url}/auth/reset`, loseAnswer, { times: 1 });
  await app.tap("Reset password");
  await expect(app.text(/^It may have gone through/)).toBeVisible();
  await app.tap("Reset password");
  await expect(app.text("No vehicles yet")).toBeVisible();
});

test("an event type is found, excepted and put back", async ({ world, open }) => {
  const { id, path } = await world.vehicle();
  const exceptions = async () =>
    (await world.account.call("readSettings", { id })).notifyExceptions;
  const app = await open(`${path}/settings`);
  await app.tap("Exceptions");
  await app.fill({ "Search event types": "off panic" });
  await app.tap("Panic off");
  await expect(app.radio("Off")).toBeDisabled();
  await app.tap(app.radio("Silent"));
  await app.tap("Save");
  await expect(app.heading("Your exceptions")).toBeVisible();
  expect(await exceptions()).toEqual({ 702: "silent" });

  await app.tap("Back");
  await app.tap("Exceptions (1)");
  await app.tap("Panic off · Silent");
  await app.tap(app.radio("Default"));
  await app.tap("Save");
  await expect.poll(exceptions).toEqual({});
});
