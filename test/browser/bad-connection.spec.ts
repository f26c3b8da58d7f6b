import { MINUTE_MS } from "@vanwarden/contract";
import { expect, test } from "./support/fixtures";

const withClock = { ownClock: true };
const disarmByFob = ({ fixtures }) =>
  Object.assign(fixtures.readState, { armMode: "disarmed", revision: 2 });
const callsTo = (fake, name) => fake.calls.filter((each) => each === name).length;

/** Waits out the fetch that follows the socket's connection. */
async function settled(fake, app) {
  await expect.poll(() => callsTo(fake, "listVehicles")).toBeGreaterThanOrEqual(2);
  await expect(app.text("Armed")).toBeVisible();
}

for (const [how, fault] of [
  ["can't be reached", { drop: true }],
  ["refuses", { reject: "unavailable" }],
]) {
  test(`after a restart with a server that ${how}, every screen shows what it had`, async ({
    fake,
  }) => {
    const app = await fake.open();
    const screens = {
      Map: /^Position from/,
      Events: "Armed with the fob",
      Trips: "Annecy → Annecy",
      Settings: "Shock sensor",
      Dashboard: "Battery",
    };
    async function visitAll(check) {
      for (const [tab, content] of Object.entries(screens)) {
        await app.tab(tab);
        await expect(app.text(content)).toBeVisible();
        await check(expect(app.text(/^Last updated/)));
      }
    }
    await visitAll((notice) => notice.toHaveCount(0));
    await app.setInBackground(true);

    fake.faults["*"] = fault;
    await app.page.reload();
    await visitAll((notice) => notice.toBeVisible());
    await expect(app.text("Server not available")).toBeVisible();
    await expect(app.button("Disarm")).toBeDisabled();

    // A failed fetch must neither empty the saved cache nor put the token into it.
    await app.setInBackground(true);
    const saved = (await app.storage())["server-data"];
    expect(saved).toContain("Big Blue");
    expect(saved).not.toContain(fake.fixtures.signIn.token);

    await app.setInBackground(false);
    await expect(app.text("Server not available")).toBeVisible();
    fake.faults = {};
    await expect(app.button("Disarm")).toBeEnabled();
  });
}

test("Disarm pressed as the network drops is not sent when it returns, nor after a restart", async ({
  fake,
}) => {
  const app = await fake.open();
  const context = app.page.context();
  await context.route(
    "**/commands?*",
    (route) => context.setOffline(true).then(() => route.abort()),
    { times: 1 },
  );
  await app.tap("Disarm");
  await expect(app.toast).toContainText("It won't be sent again.");

  await context.setOffline(false);
  await expect(app.button("Disarm")).toBeEnabled();
  await app.page.reload();
  await expect(app.button("Disarm")).toBeEnabled();
  expect(fake.calls).not.toContain("sendCommand");
});

test("a slow call shows a spinner, and a 409 a toast", async ({ fake }) => {
  fake.faults.sendCommand = { delayMs: 1500, reject: "command_pending" };
  const app = await fake.open();
  await app.tap("Disarm");
  await expect(app.button("Disarm")).toHaveAttribute("aria-busy", "true");
  await expect(app.toast).toHaveText("Another command is still pending.");
});

test("an open command is polled while the socket is down", async ({ fake }) => {
  fake.refusesSockets = true;
  const app = await fake.open();
  await app.tap("Disarm");
  await expect(app.text("Waiting for confirmation…")).toBeVisible();
  disarmByFob(fake);
  fake.fixtures.readCommand.status = "done";
  await expect(app.button("Arm")).toBeEnabled();
});

test("a command times out at its expiry even when nothing is heard", async ({ fake }) => {
  const app = await fake.open(fake.path, withClock);
  await app.tap("Disarm");
  await expect(app.text("Waiting for confirmation…")).toBeVisible();
  await app.page.context().setOffline(true);
  await app.page.clock.fastForward(MINUTE_MS);
  await expect(app.toast).toContainText("Timeout: Disarm not confirmed");
});

test("the app refetches when its socket reconnects", async ({ fake }) => {
  const app = await fake.open();
  await settled(fake, app);
  fake.io.once("connection", () => disarmByFob(fake));
  for (const socket of fake.io.sockets.sockets.values()) socket.conn.close();
  await expect(app.text("Disarmed")).toBeVisible();
});

test("a resumed app shows nothing as live until it has refetched", async ({ fake }) => {
  const app = await fake.open();
  await settled(fake, app);
  await app.setInBackground(true);
  disarmByFob(fake);
  fake.faults.listVehicles = { delayMs: 1500 };
  await app.setInBackground(false);
  await expect(app.text("Not live")).toBeVisible();
  await expect(app.text("Disarmed")).toBeVisible();
});

test("with no message at all, a card turns Offline after 10 minutes", async ({ fake }) => {
  const app = await fake.open("/", withClock);
  await settled(fake, app);
  await app.page.clock.setSystemTime(Date.now() + 9 * MINUTE_MS);
  await expect(app.button(/Armed.*9 min ago/)).toBeVisible();
  await app.page.clock.setSystemTime(Date.now() + 10 * MINUTE_MS);
  await expect(app.text("Offline · was armed")).toBeVisible();
  await expect(app.radio("Offline 1")).toBeVisible();
});

test("a phone that is offline for 11 minutes keeps the last Offline count, also after a restart", async ({
  fake,
}) => {
  const app = await fake.open("/", withClock);
  await settled(fake, app);
  fake.faults["*"] = { drop: true };
  await app.page.context().setOffline(true);
  await expect(app.text("No connection")).toBeVisible();
  await app.page.clock.setSystemTime(Date.now() + 11 * MINUTE_MS);
  await expect(app.button(/Not live.*11 min ago/)).toBeVisible();
  await expect(app.radio("Offline 0")).toBeVisible();

  await app.setInBackground(true);
  await app.page.context().setOffline(false);
  await app.page.reload();
  await expect(app.button(/Not live.*11 min ago/)).toBeVisible();
  await expect(app.radio("Offline 0")).toBeVisible();
});

test("a 401 clears the token and everything cached", async ({ fake }) => {
  const app = await fake.open();
  await expect.poll(app.storage).toHaveProperty("server-data");
  fake.faults["*"] = { reject: "unauthorized" };
  fake.io.disconnectSockets();
  await expect(app.button("Sign in")).toBeVisible();
  await expect.poll(async () => Object.keys(await app.storage())).toEqual(["push-token"]);
});

test("a sign-out made offline clears the phone at once, and reaches the server later", async ({
  fake,
}) => {
  const app = await fake.open("/account");
  await expect.poll(app.storage).toHaveProperty("server-data");
  await app.page.context().setOffline(true);
  await app.tap("Sign out");
  await expect(app.button("Sign in")).toBeVisible();
  expect(await app.storage()).not.toHaveProperty("server-data");
  expect(fake.calls).not.toContain("signOut");

  await app.page.context().setOffline(false);
  await expect.poll(() => fake.calls).toContain("signOut");
  await expect.poll(async () => Object.keys(await app.storage())).toEqual(["push-token"]);
});

test("with nothing cached, a failure says what to do and recovers", async ({ fake }) => {
  fake.faults["*"] = { drop: true };
  const app = await fake.open("/");
  await expect(app.text(/Check your connection/)).toBeVisible();
  await app.tap("Try again");
  fake.faults = {};
  await expect(app.button(/Big Blue/)).toBeVisible();
});

test("a crash is reported, and shows a way back", async ({ fake }) => {
  fake.fixtures.listEvents.items[0].snapshot = null;
  const app = await fake.open();
  await settled(fake, app);
  const report = app.page.evaluate(
    () =>
      new Promise((resolve) =>
        addEventListener("vanwarden:crash", ({ detail }) => resolve(detail)),
      ),
  );
  await app.tab("Events");
  expect(await report).toContain("TypeError");

  await app.tap("Back to the start");
  await expect(app.button(/Big Blue.*Armed/)).toBeVisible();
  expect(app.complaints.splice(0)).toEqual([expect.stringContaining("TypeError")]);
});
