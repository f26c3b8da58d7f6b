import { fixtures, launch } from "./launch";

const platform = process.env.EXPO_OS;
let phone;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, "error").mockClear();
});
afterEach(() => {
  phone.screen.unmount();
  jest.clearAllTimers();
  expect(require("@sentry/react-native").captureException).not.toHaveBeenCalled();
  expect(console.error).not.toHaveBeenCalled();
});

async function signedIn(device) {
  phone = launch(device);
  await phone.signIn();
}

async function visit(link, text, inside = () => {}) {
  await phone.tap(link);
  await phone.sees(text);
  await inside();
  await phone.tap("Back");
}

const layOutChart = () =>
  phone.fire(phone.screen.getByRole("slider"), "layout", {
    nativeEvent: { layout: { width: 320 } },
  });

test("every screen renders", async () => {
  phone = launch();
  await visit("Create account", "Your name or company");
  await phone.signIn();
  await phone.sees("FR-HB 207");
  await visit("Add vehicle", "Unit serial");

  await phone.tap("Big Blue");
  await phone.sees(/^All closed/);
  await visit("Heater", "Factory-fitted heater");
  await visit("Gas", "No gas alarm");
  await visit("Additional zones", "Bike rack");
  await visit("Battery", "Lowest", layOutChart);

  await phone.tap("Map");
  await phone.sees(/^Position from/);
  expect(phone.screen.UNSAFE_getByType("Circle").props.radius).toBe(6);
  await phone.tap("Open in maps");
  expect(require("expo-linking").openURL).toHaveBeenCalledWith(
    `${platform === "ios" ? "https://maps.apple.com/?daddr=" : "geo:0,0?q="}45.900000,6.130000`,
  );

  await phone.tap("Events");
  await phone.tap("Any date");
  await phone.sees("Date range");
  await phone.tap("Cancel");
  await visit("Armed with the fob", "The fob");

  await phone.tap("Trips");
  await visit("Annecy → Annecy", "Average", async () => {
    await layOutChart();
    expect(phone.screen.UNSAFE_getByType("Polyline").props.coordinates).toHaveLength(2);
  });
  await phone.tap("Export as CSV");
  expect(require("expo-sharing").shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/Big-Blue-Trips\.csv$/),
    { mimeType: "text/csv" },
  );
  await visit("Where was it?", "Date", async () => {
    await phone.type("Time", "8:00");
    await phone.tap("Look up");
    await phone.sees("Parked at Annecy, France");
  });

  await phone.tap("Settings");
  await phone.sees("Shock sensor");
  await visit("Rename vehicle", "Plate (optional)");
  await phone.tap("Back");

  await phone.tap("Account");
  await phone.sees("Notifications are on");
  await visit("Edit profile", "Email");
  await visit("Change password", "New password");
  await visit("Delete account", "Delete everything");
  await phone.tap("Sign out");
  await phone.sees(/^Forgot your password/);
  expect(require("expo-notifications").dismissAllNotificationsAsync).toHaveBeenCalled();
});

test("pulling the Dashboard down fetches the state again", async () => {
  await signedIn();
  await phone.tap("Big Blue");
  await phone.sees(/^All closed/);
  globalThis.device.requests.length = 0;
  await phone.fire(
    phone.screen.UNSAFE_getAllByType(require("react-native").RefreshControl).at(-1),
    "refresh",
  );
  expect(globalThis.device.requests).toContainEqual({ name: "listVehicles" });
});

test("the push token is registered, and the tap that started the app opens its event after sign-in", async () => {
  const { id: eventId, vehicleId, category } = fixtures.readEvent;
  await signedIn({ launchTap: { eventId, vehicleId, category, tag: eventId } });
  await phone.sees("The fob");
  expect(globalThis.device.requests).toContainEqual({
    name: "registerDevice",
    body: { token: "native-token", platform, language: "en" },
  });
  const channels = require("expo-notifications").setNotificationChannelAsync.mock.calls.map(
    ([id]) => id,
  );
  expect([...new Set(channels)]).toEqual(platform === "ios" ? [] : ["alarm", "updates", "silent"]);
});

test("a build without push keys or a map key still works, and says what it lacks", async () => {
  await signedIn({ hasPushKeys: false, build: { serverUrl: "https://vanwarden.example" } });
  await phone.tap("Big Blue");
  await phone.sees("Alerts won't reach a closed app");
  await phone.tap("Map");
  await phone.sees("45.90000, 6.13000");
  expect(phone.screen.UNSAFE_queryAllByType("MapView")).toHaveLength(platform === "ios" ? 1 : 0);
});

test("denied permission is asked for once, and the banner opens the system's settings", async () => {
  await signedIn({ permission: "denied" });
  await phone.tap("Account");
  await phone.tap("Open settings");
  expect(require("expo-notifications").requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(require("expo-linking").openSettings).toHaveBeenCalled();
});

test("a token that outlived a reinstall is erased, not used", async () => {
  phone = launch({
    keychain: new Map([["sign-in", JSON.stringify({ token: "old", userId: "old" })]]),
  });
  await phone.sees(/^Forgot your password/);
  expect([...globalThis.device.keychain]).toEqual([]);
});

test("Sentry starts from the build's DSN, and gets no email, token or position", async () => {
  phone = launch();
  await phone.sees("Sign in");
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
