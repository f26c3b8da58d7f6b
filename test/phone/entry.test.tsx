import { doorAlarm, reading } from "../support/reports";
import { newDevice } from "./device";
import { eventually, launch } from "./launch";
import { receivedWhileOpen, tappedInTray } from "./push-shapes";

const { world } = globalThis;
const platform = process.env.EXPO_OS;
let app;

beforeEach(() => void jest.spyOn(console, "error").mockClear());
afterEach(async () => {
  await app.kill();
  expect(console.error).not.toHaveBeenCalled();
});

async function signedIn(changes) {
  const device = newDevice(changes);
  app = launch(device);
  const { account, van } = await world.owner();
  await app.signIn(account);
  return { device, account, van };
}

async function relaunch(device, changes) {
  await app.kill();
  app = launch(Object.assign(device, changes));
}

const pushTo = ({ pushToken }, text) =>
  eventually(() => {
    const entry = world.relayEntries.find(
      ({ tokens, message }) => tokens[0] === pushToken && text.test(message),
    );
    expect(entry).toMatchObject({ platform: platform === "ios" ? 1 : 2 });
    return JSON.parse(JSON.stringify(entry));
  });

async function visit(link, text, inside = () => {}) {
  await app.tap(link);
  await app.sees(text);
  await inside();
  await app.tap("Back");
}

const layOutChart = () =>
  app.fire(app.screen.getByRole("slider"), "layout", {
    nativeEvent: { layout: { width: 320 } },
  });

async function sharedFile(mimeType) {
  const { shareAsync } = require("expo-sharing");
  await eventually(() =>
    expect(shareAsync).toHaveBeenLastCalledWith(expect.any(String), { mimeType }),
  );
  return new (require("expo-file-system").File)(shareAsync.mock.lastCall[0]);
}

test("every screen renders, exports reach the share sheet, and signing out leaves no file", async () => {
  app = launch(newDevice());
  const splash = require("expo-splash-screen");
  expect(splash.preventAutoHideAsync).toHaveBeenCalled();
  expect(splash.hide).not.toHaveBeenCalled();
  await visit("Create account", "Your name or company");
  expect(splash.hide).toHaveBeenCalled();
  await app.signIn((await world.owner()).account);
  const parked = new Date();
  await app.sees("FR-HB 207");
  await visit("Add vehicle", "Unit serial");

  await app.tap("Big Blue");
  await app.sees(/^All closed/);
  await visit("Heater", "Factory-fitted heater");
  await visit("Gas", "No gas alarm");
  await visit("Additional zones", "E-Bikes");
  await visit("Battery", "Lowest", layOutChart);

  await app.tap("Map");
  await app.sees(/^Position from/);
  expect(app.screen.UNSAFE_getByType("Circle").props.radius).toBe(5);
  await app.tap("Open in maps");
  expect(require("expo-linking").openURL).toHaveBeenCalledWith(
    `${platform === "ios" ? "https://maps.apple.com/?daddr=" : "geo:0,0?q="}45.900000,6.130000`,
  );

  await app.tap("Events");
  await app.tap("Any date");
  await app.sees("Date range");
  await app.tap("Cancel");
  await visit("Armed with the fob", "The fob");

  await app.tap("Trips");
  await visit(/→ Annecy$/, "Average", async () => {
    await layOutChart();
    expect(app.screen.UNSAFE_getByType("Polyline").props.coordinates.at(-1)).toEqual({
      latitude: expect.closeTo(45.9, 5),
      longitude: 6.13,
    });
  });
  await app.tap("Export as CSV");
  const csv = await sharedFile("text/csv");
  expect(csv.name).toBe("Big-Blue-Trips.csv");
  expect(csv.textSync()).toMatch(/Big Blue.*Annecy/);
  await visit("Where was it?", "Date", async () => {
    await app.type("Date", parked.toLocaleDateString("sv"));
    await app.type("Time", parked.toLocaleTimeString("sv"));
    await app.tap("Look up");
    await app.sees("Parked at Annecy, France");
  });

  await app.tap("Settings");
  await app.sees("Shock sensor");
  await visit("Rename vehicle", "Plate (optional)");
  await app.tap("Back");

  await app.tap("Account");
  await app.sees("Notifications are on");
  await visit("Edit profile", "Email");
  await visit("Change password", "New password");
  await visit("Delete account", "Delete everything");
  await app.tap("Sign out");
  await app.sees(/^Forgot your password/);
  expect(require("expo-notifications").dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(require("expo-file-system").Paths.cache.list()).toEqual([]);
});

test("an alarm sounds in the open app, and its tap opens the event from the tray, also from a cold start", async () => {
  const { device, account, van } = await signedIn();
  await app.tap("Account");
  await app.sees("Notifications are on");
  expect(Object.keys(device.channels)).toEqual(
    platform === "ios" ? [] : ["alarm", "updates", "silent"],
  );

  await van.link.report(doorAlarm());
  const alarm = await pushTo(device, /door/i);
  const [[handler]] = require("expo-notifications").setNotificationHandler.mock.calls;
  expect(await handler.handleNotification(receivedWhileOpen(alarm))).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
  device.emit("push", receivedWhileOpen(alarm));
  device.emit("tap", tappedInTray(alarm));
  await app.sees("The unit itself");

  await relaunch(device, { launchTap: tappedInTray(alarm), keychain: new Map() });
  await app.signIn(account);
  await app.sees("The unit itself");

  if (platform === "android") {
    await relaunch(device, { launchTap: tappedInTray(alarm) });
    await app.sees("FR-HB 207");
    expect(app.screen.queryByText("The unit itself")).toBeNull();
  }
});

test("a command runs over the real link, VoiceOver follows it, and the next launch shows its result without a network", async () => {
  const { device, van } = await signedIn();
  await app.tap("Big Blue");
  await app.sees(/^All closed/);
  await app.tap("Disarm");
  const { id } = await van.link.next("command");
  await app.sees("Waiting for confirmation…");
  van.link.send({ type: "result", id, ok: true });
  await van.link.report({ state: reading({ batteryV: 12.3 }) });
  await app.sees(/12\.3/);
  const { announceForAccessibilityWithOptions } = require("react-native").AccessibilityInfo;
  await eventually(() =>
    expect(announceForAccessibilityWithOptions.mock.calls.map(([text]) => text).join("\n")).toMatch(
      platform === "ios" ? /Waiting for confirmation.*\nDisarmed\. All closed/s : /^$/,
    ),
  );

  const fetch = jest.spyOn(world.network, "fetch");
  app.fire(
    app.screen.UNSAFE_getAllByType(require("react-native").RefreshControl).at(-1),
    "refresh",
  );
  await eventually(() =>
    expect(fetch.mock.calls.map(([{ url }]) => url)).toContain(`${world.url}/vehicles`),
  );
  fetch.mockRestore();

  await relaunch(device, { isOnline: false });
  await app.tap("Big Blue");
  await app.sees(/12\.3/);
  await app.sees("No connection");
});

test("the fleet map holds 200 pins, and an alarm makes a new map where the last one was", async () => {
  app = launch(newDevice());
  const { account, van } = await world.owner();
  await world.addParkedVehicles(account, 199);
  await app.signIn(account);
  await app.tap("Show on a map");
  const pins = () => app.screen.UNSAFE_queryAllByType("Marker").map(({ props }) => props);
  await eventually(() => expect(pins()).toHaveLength(200));

  const region = { latitude: 45.9, longitude: 6.1, latitudeDelta: 0.1, longitudeDelta: 0.1 };
  app.fire(app.screen.UNSAFE_getByType("MapView"), "touchStart");
  app.fire(app.screen.UNSAFE_getByType("MapView"), "regionChangeComplete", region);
  await van.link.report(doorAlarm());
  await eventually(() =>
    expect(pins().filter(({ zIndex }) => zIndex > 0)).toMatchObject([
      { title: "Big Blue · Alarm" },
    ]),
  );
  expect(app.screen.UNSAFE_getByType("MapView").props.initialRegion).toEqual(region);
});

test("a build without push keys or a map key still works, and says what it lacks", async () => {
  await signedIn({ pushToken: null, build: { hasAndroidMapKey: false } });
  await app.tap("Big Blue");
  await app.sees("Alerts won't reach a closed app");
  await app.tap("Map");
  await app.sees("45.90000, 6.13000");
  expect(app.screen.UNSAFE_queryAllByType("MapView")).toHaveLength(platform === "ios" ? 1 : 0);
});

test("denied permission is asked for once, and each thing that silences an alarm leads to its setting", async () => {
  const { device } = await signedIn({ permission: "denied" });
  await app.tap("Account");
  await app.tap("Open settings");
  expect(require("expo-notifications").requestPermissionsAsync).toHaveBeenCalledTimes(1);
  const { openSettings, sendIntent } = require("expo-linking");
  await eventually(() => expect(openSettings).toHaveBeenCalled());

  async function setOnPhone(changes, alarmChannel, notice) {
    Object.assign(device, changes);
    device.channels.alarm &&= { ...device.channels.alarm, ...alarmChannel };
    app.leaveAndReturn();
    await app.sees(notice);
  }
  async function leadsTo(...intent) {
    await app.tap("Open settings");
    await eventually(() => expect(sendIntent).toHaveBeenLastCalledWith(...intent));
  }

  await setOnPhone(
    { permission: "granted", allowsSound: false },
    { sound: null },
    "Alarms are muted",
  );
  if (platform === "ios") {
    await app.tap("Open settings");
    await eventually(() => expect(openSettings).toHaveBeenCalledTimes(2));
    return setOnPhone({ allowsSound: true }, {}, "Notifications are on");
  }
  await setOnPhone({ interruptionFilter: 2 }, { sound: "default" }, /Let alarms override it/);
  await leadsTo("android.settings.CHANNEL_NOTIFICATION_SETTINGS", [
    { key: "android.provider.extra.APP_PACKAGE", value: "com.vanwarden.app" },
    { key: "android.provider.extra.CHANNEL_ID", value: "alarm" },
  ]);
  await setOnPhone({}, { bypassDnd: true }, "Notifications are on");
  await setOnPhone({ interruptionFilter: 3 }, {}, /allows no exception/);
  await leadsTo("android.settings.SOUND_SETTINGS");
  await setOnPhone({ interruptionFilter: 1 }, { importance: 4 }, "Alarms are muted");
});

test("a token that outlived a reinstall is erased, not used", async () => {
  const keychain = new Map([["sign-in", JSON.stringify({ token: "old", userId: "old" })]]);
  app = launch(newDevice({ keychain }));
  await app.sees(/^Forgot your password/);
  expect([...keychain]).toEqual([]);
});

test("Sentry starts from the build's DSN, and gets no email, token or position", async () => {
  app = launch(newDevice());
  await app.sees("Sign in");
  const [[options]] = require("@sentry/react-native").init.mock.calls;
  expect(options).toMatchObject({
    dsn: "https://key@sentry.example/1",
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
  });

  const secrets = ["desk@example.com", "4f".repeat(32), "45.8992"];
  const value = `Failed for ${secrets.join(" ")}`;
  const sent = JSON.stringify(
    options.beforeSend({
      message: value,
      user: { email: secrets[0] },
      extra: { value },
      exception: { values: [{ value }] },
    }),
  );
  expect(sent).toContain("Failed for");
  for (const secret of secrets) expect(sent).not.toContain(secret);
});
