import { PASSWORD } from "../support/accounts";
import { fixAt } from "../support/reports";
import { expect, test } from "./support/fixtures";

test("sign-in errors show inline, beside what to do about a forgotten password", async ({
  world,
  launch,
}) => {
  const app = await launch(world.url);
  await app.signIn("nobody", "");
  await expect(app.toast).toHaveText([/Enter an email address/, "Enter your password."]);
  await app.signIn(world.account.user.email, "not the password");
  await expect(app.text("The email or password is wrong.")).toBeVisible();
  await expect(app.text(/^Forgot your password\?/)).toBeVisible();
});

test("an account is created, edited, and deleted", async ({ world, launch }) => {
  const app = await launch(world.url);
  await app.tap("Create account");
  await app.fill({
    "Your name or company": "Alpine",
    Email: "Desk@Example.com",
    Password: "short",
  });
  await app.tap("Create account");
  await expect(app.toast).toHaveText("Use 10 to 200 characters.");
  await app.fill({ Password: PASSWORD });
  await app.field("Password").press("Enter");

  await app.tab("Account");
  await expect(app.text("desk@example.com")).toBeVisible();
  await app.tap("Edit profile");
  await app.fill({ "Your name or company": "Alpine Rentals" });
  await app.tap("Back");
  await app.tap("Cancel");
  await app.tap("Save");
  await expect(app.text("Alpine Rentals")).toBeVisible();

  await app.tap("Delete account");
  await app.fill({ Password: "wrong" });
  await app.tap("Delete everything");
  await expect(app.text("The password is wrong.")).toBeVisible();
  await app.fill({ Password: PASSWORD });
  await app.tap("Delete everything");
  await expect(app.toast).toHaveText("Your account has been deleted");
  await app.signIn("desk@example.com");
  await expect(app.text("The email or password is wrong.")).toBeVisible();
  await expect(app.text(/^You were signed out/)).toHaveCount(0);
});

test("changing the password signs another phone out, and tells it so", async ({
  world,
  open,
  launch,
}) => {
  const other = await launch(world.url);
  await other.signIn(world.account.user.email);
  await expect(other.text("No vehicles yet")).toBeVisible();

  const app = await open("/account/password");
  await app.fill({ "Current password": PASSWORD, "New password": "a better password" });
  await app.tap("Change password");
  await expect(app.toast).toHaveText("Password changed");
  await expect(other.text(/^You were signed out/)).toBeVisible();
});

test("the theme and the language can be chosen, and outlast a restart", async ({ fake }) => {
  const app = await fake.open("/account");
  await app.tap(app.radio("Dark"));
  await app.tap(app.radio("Deutsch"));
  await app.page.reload();
  await expect(app.heading("Konto")).toHaveCSS("color", "rgb(255, 255, 255)");
});

test("Do Not Disturb shows on Dashboard and Account, and a test alert then arrives and opens nothing", async ({
  world,
  open,
}) => {
  const app = await open(`${(await world.vehicle()).path}?push=do_not_disturb`);
  await expect(app.text("Do Not Disturb is on")).toBeVisible();
  await app.tap("Back");
  await app.tab("Account");
  await app.tap("Open settings");
  await app.tap(/System settings/);
  await expect(app.text("Notifications are on")).toBeVisible();

  await app.tap("Send a test alert");
  await app.tap(/An alarm sounds like this/);
  await expect(app.heading("Account")).toBeVisible();
});

test("an open Account and an open trend follow changes made elsewhere", async ({ world, open }) => {
  const vehicle = await world.vehicle();
  const [account, trend] = [await open("/account"), await open(`${vehicle.path}/trends/batteryV`)];
  await expect(account.text("Test account")).toBeVisible();
  await expect(trend.text("Lowest")).toBeVisible();

  await world.account.call("changeProfile", { body: { displayName: "Alpine Rentals" } });
  vehicle.unit.firmware.board.reading.batteryV = 12.1;
  vehicle.unit.firmware.report(true);
  await expect(account.text("Alpine Rentals")).toBeVisible();
  await expect(trend.page.getByText("Lowest").locator("../..")).toContainText("12.1");
});

test("the fleet map keeps its zoom behind a vehicle and the list", async ({ world, open }) => {
  await world.vehicle();
  await world.vehicle({ names: { name: "Adria" }, fix: fixAt(45.95, 6.2) });
  const app = await open("/");
  await app.tap("Show on a map");
  const pin = app.button("Adria · Disarmed");
  const framed = await pin.boundingBox();
  await app.tap("Zoom out");
  await expect.poll(() => pin.boundingBox()).not.toEqual(framed);
  const zoomed = await pin.boundingBox();

  for (const [away, back] of [
    [pin, "Back"],
    ["Show as a list", "Show on a map"],
  ]) {
    await app.tap(away);
    await app.tap(back);
    await expect.poll(() => pin.boundingBox()).toEqual(zoomed);
  }
});
