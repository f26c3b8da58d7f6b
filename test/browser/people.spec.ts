import { HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { newAccount, PASSWORD } from "../support/accounts";
import { letIn, offerOf } from "../support/people";
import { expect, test } from "./support/fixtures";

const GONE = "This vehicle is no longer in your account";

const savedOn = (phone) =>
  expect.poll(async () =>
    JSON.stringify(JSON.parse((await phone.storage())["server-data"] ?? "{}").clientState ?? {}),
  );

test("a link survives a restart and a new account, and revoking empties the guest's phone", async ({
  world,
  open,
  launch,
  site,
}) => {
  const van = await world.vehicle();
  const owner = await open(`${van.path}/settings`);
  await owner.tap("People");
  await owner.tap("Invite someone");
  await owner.tap("Create invitation");
  await owner.tap("Share invitation");
  const shared = owner.page.locator(".system-banner");
  const [, path] = /vanwarden:\/(\S+)/.exec(await shared.textContent());
  await owner.tap(shared);
  await owner.tap("Done");

  const guest = await launch(world.url, undefined, path);
  await expect(guest.text("You have an invitation")).toBeVisible();
  await guest.page.goto(site.url);
  await guest.tap("Create account");
  await guest.fill({
    "Your name or company": "Test guest",
    Email: `guest-${world.account.user.email}`,
    Password: PASSWORD,
  });
  await guest.tap("Create account");
  await expect(guest.text("The owner sees the vehicle's position and trips")).toBeVisible();
  await guest.tap("Join");
  await guest.tab("Settings");
  await expect(guest.button("Leave")).toBeVisible();
  await expect(guest.button("People").or(guest.page.getByRole("slider"))).toHaveCount(0);
  await savedOn(guest).toContain(van.id);

  await owner.tap("Revoke access for Test guest");
  await owner.tap("Revoke");
  await expect(owner.text("Test guest")).toBeHidden();
  await expect(guest.text(GONE)).toBeVisible();
  await savedOn(guest).not.toContain(van.id);
});

test("a typed code outlasts a lost answer, waits for its start, and can be left", async ({
  world,
  launch,
}) => {
  const van = await world.vehicle();
  const body = offerOf(world.clock, van, "manager", { from: world.clock.now() + MINUTE_MS });
  const { code } = await world.account.call("createGrant", { body });
  const phone = await launch(world.url, await newAccount(world.url));
  await phone.tap("I have an invitation");
  await phone.fill({ "Invitation code": code.toLowerCase().replaceAll("-", " ") });
  await phone.tap("Continue");
  const loseAnswer = (route) => route.fetch().then(() => route.abort());
  await phone.page.route("**/grants/accept", loseAnswer, { times: 1 });
  await phone.tap("Join");
  await expect(phone.text(/^The server can't be reached. Check/)).toBeVisible();
  await phone.tap("Join");
  await expect(phone.text(/^Appears here on/)).toBeVisible();

  world.clock.advance(MINUTE_MS);
  await phone.tap(/Big Blue/);
  await phone.tab("Settings");
  await phone.tap("Leave");
  await phone.tap(phone.dialog.getByRole("button", { name: "Leave" }));
  await expect(phone.text("No vehicles yet")).toBeVisible();
});

test("a phone that is offline at the end forgets the vehicle by itself", async ({
  world,
  launch,
}) => {
  const van = await world.vehicle();
  const offer = offerOf(world.clock, van, "guest", { until: world.clock.now() + HOUR_MS });
  const guest = await letIn(world.account, await newAccount(world.url), offer);
  const phone = await launch(world.url, guest, van.path, { ownClock: true });
  await savedOn(phone).toContain(van.card.serial);

  await phone.page.context().setOffline(true);
  await phone.page.clock.fastForward(HOUR_MS + MINUTE_MS);
  await expect(phone.text(GONE)).toBeVisible();
  await savedOn(phone).not.toContain(van.id);
});
