import { PASSWORD } from "../support/accounts";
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
