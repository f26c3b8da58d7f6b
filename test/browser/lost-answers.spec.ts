import { issueCards } from "../../dev/tools/local-server";
import { PASSWORD } from "../support/accounts";
import { expect, test } from "./support/fixtures";

/** The server carries out the next change, and the phone never hears of it. */
function loseNextAnswer({ page }, { url }) {
  return page.route(`${url}/**`, async (route) => {
    if (route.request().method() === "GET" || route.request().url().endsWith("/devices"))
      return route.fallback();
    await route.fetch();
    await route.abort();
    await page.unrouteAll();
  });
}

async function submitTwice(app, world, label) {
  await loseNextAnswer(app, world);
  await app.tap(label);
  await expect(app.text(/^It may have gone through/)).toBeVisible();
  await app.tap(label);
}

test("each change to an account ends in the truth when its answer is lost", async ({
  world,
  launch,
}) => {
  const app = await launch(world.url);
  await app.tap("Create account");
  await app.fill({
    "Your name or company": "Alpine",
    Email: world.account.user.email,
    Password: "not their password",
  });
  await app.tap("Create account");
  await expect(app.text("That email already has an account.")).toBeVisible();
  await app.fill({ Email: "lost@example.com", Password: PASSWORD });
  await submitTwice(app, world, "Create account");

  await app.tab("Account");
  await app.tap("Edit profile");
  await app.fill({ Email: "found@example.com", Password: PASSWORD });
  await submitTwice(app, world, "Save");
  await expect(app.text("found@example.com")).toBeVisible();

  await app.tap("Change password");
  await app.fill({ "Current password": PASSWORD, "New password": "a better password" });
  await submitTwice(app, world, "Change password");
  await expect(app.toast).toHaveText("Password changed");

  await app.tap("Delete account");
  await app.fill({ Password: "a better password" });
  await loseNextAnswer(app, world);
  await app.tap("Delete everything");
  await expect(app.toast).toHaveText("Your account has been deleted");
  await expect(app.button("Sign in")).toBeVisible();
  await expect(app.text(/^You were signed out/)).toHaveCount(0);
});

test("adding your own unit opens it, after a lost answer or under another name", async ({
  world,
  open,
}) => {
  const [card] = await issueCards(world.databaseUrl, 1);
  const app = await open("/");
  async function fillIn(name) {
    await app.tap("Add vehicle");
    await app.fill({ "Unit serial": card.serial, "Unit PIN": card.pin, Name: name });
  }

  await fillIn("Big Blue");
  await submitTwice(app, world, "Add vehicle");
  await expect(app.heading("Big Blue")).toBeVisible();
  await expect(app.toast).toHaveCount(0);

  await app.tap("Back");
  await fillIn("Little Red");
  await app.tap("Add vehicle");
  await expect(app.heading("Big Blue")).toBeVisible();
  await expect(app.toast).toHaveText("This unit is already in your account, as Big Blue");
});

test("removing a vehicle that is gone already succeeds", async ({ fake }) => {
  fake.faults.removeVehicle = { reject: "not_found" };
  const app = await fake.open(`${fake.path}/settings`);
  await app.tap("Remove vehicle");
  await app.tap("Remove");
  await expect(app.heading("Vehicles")).toBeVisible();
  await expect(app.toast).toHaveCount(0);
});
