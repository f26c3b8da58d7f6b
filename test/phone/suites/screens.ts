import { doorAlarm, reading } from "../../support/reports";
import { newDevice } from "../device";
import { eventually, launch, platform, signedIn, world } from "../launch";

async function sharedFile(mimeType) {
  const { shareAsync } = require("expo-sharing");
  await eventually(() =>
    expect(shareAsync).toHaveBeenLastCalledWith(expect.any(String), { mimeType }),
  );
  return new (require("expo-file-system").File)(shareAsync.mock.lastCall[0]);
}

async function visitSettingsScreens(app) {
  const share = jest.spyOn(require("react-native").Share, "share").mockResolvedValue({});
  async function shares(button, text) {
    await app.tap(button);
    await eventually(() => expect(share.mock.lastCall[0].message).toContain(text));
  }

  await app.visit("Alert me when", "Pet inside");
  await app.visit("Ferry and Workshop", "Start Ferry");
  await app.visit("Exceptions", "Alarm · Push");
  await app.visit("Apply to other vehicles", "Choose vehicles");
  await app.visit("People", "With access", () =>
    app.visit("Invite someone", "Create invitation", async () => {
      await app.tap("Create invitation");
      await shares("Share invitation", "vanwarden://");
    }),
  );
  await app.visit("Rentals", "No rentals yet", async () => {
    await app.tap("Hand over");
    await app.type("Reference", "B-1");
    await app.visit("Hand over", "Statement", async () => {
      await shares("Share the statement", "B-1");
      await app.visit("Return", "Confirm return");
      await app.visit("Correct", "Reference");
    });
    await app.visit("All vehicles", "B-1");
  });
  await app.visit("Report stolen", "Call the police first", async () => {
    await app.tap("Make a link for the police");
    await shares("Share link", world.url);
  });
  await app.visit("Position history", "Keep positions");
  await app.visit("New PIN", "Make a new PIN");
}

test("every screen renders, exports reach the share sheet, and signing out leaves no file", async () => {
  const app = await launch(newDevice());
  const layOutChart = () =>
    app.fire(app.screen.getByRole("adjustable"), "layout", {
      nativeEvent: { layout: { width: 320 } },
    });
  const splash = require("expo-splash-screen");
  expect(splash.preventAutoHideAsync).toHaveBeenCalled();
  expect(splash.hide).not.toHaveBeenCalled();
  await app.visit("Create account", "Your name or company");
  expect(splash.hide).toHaveBeenCalled();
  await app.visit("Forgot password", "Send code", async () => {
    await app.type("Email", "owner@example.com");
    await app.visit("Send code", "Send a new code");
  });
  const { account, parkedAt } = await world.owner();
  await world.addParkedVehicles(account, 1);
  await app.signIn(account);
  await app.sees("FR-HB 207");
  await app.visit("Add vehicle", "Unit serial", () =>
    app.visit("I have an invitation", "Invitation code"),
  );
  await app.visit("Events", "Nothing serious");

  await app.tap("Big Blue");
  await app.sees(/^All closed/);
  await app.visit("Heater", "Factory-fitted heater", async () => {
    await app.tap("Add a timer");
    await app.tap("Save");
    await app.sees(/^Every day/);
  });
  await app.visit("Gas", "No gas alarm", () => app.tap("Call 112"));
  expect(require("expo-linking").openURL).toHaveBeenCalledWith("tel:112");
  await app.visit("Additional zones", /Bike/);
  await app.visit("Battery", "Lowest", layOutChart);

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
  await app.visit("Armed with the fob", "The fob");

  await app.tap("Trips");
  await app.visit(/→ Annecy$/, "Average", async () => {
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
  await app.visit("Where was it?", "Date", async () => {
    const parked = new Date(parkedAt);
    await app.type("Date", parked.toLocaleDateString("sv"));
    await app.type("Time", parked.toLocaleTimeString("sv"));
    await app.tap("Look up");
    await app.sees("Parked at Annecy, France");
  });

  await app.tap("Settings");
  await app.sees("Shock sensor");
  await app.visit("Rename vehicle", "Plate (optional)");
  await visitSettingsScreens(app);
  await app.tap("Back");

  await app.tap("Account");
  await app.sees("Notifications are on");
  await app.visit("Confirm", "Send a new code");
  await app.visit("Edit profile", "Email");
  await app.visit("Change password", "New password");
  await app.visit("Delete account", "Delete everything");
  await app.tap("Sign out");
  await app.sees("Forgot password");
  expect(require("expo-notifications").dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(require("expo-file-system").Paths.cache.list()).toEqual([]);
});

test("a command runs over the real link, VoiceOver follows it, and the next launch shows its result without a network", async () => {
  const { app, device, van } = await signedIn();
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

  const offline = await launch(device, { isOnline: false });
  await offline.tap("Big Blue");
  await offline.sees(/12\.3/);
  await offline.sees("No connection");
});

test("the fleet map counts 200 vehicles in markers that never come, go or change order", async () => {
  const app = await launch(newDevice());
  const { account, van } = await world.owner();
  await world.addParkedVehicles(account, 199);
  await app.signIn(account);
  await app.tap("Show on a map");
  const markers = () => app.screen.UNSAFE_queryAllByType("Marker");
  const labels = () => markers().flatMap(({ props }) => props.children.props["aria-label"] ?? []);
  await eventually(() =>
    expect(labels().reduce((sum, label) => sum + (Number.parseInt(label, 10) || 1), 0)).toBe(200),
  );
  const first = markers();

  const region = { latitude: 45.9, longitude: 6.1, latitudeDelta: 0.1, longitudeDelta: 0.1 };
  app.fire(app.screen.UNSAFE_getByType("MapView"), "touchStart");
  app.fire(app.screen.UNSAFE_getByType("MapView"), "regionChangeComplete", region);
  await van.link.report(doorAlarm());
  await eventually(() => expect(labels()).toEqual(["Big Blue · Alarm"]));
  expect(markers().map((marker) => first.indexOf(marker))).toEqual(
    first.map(({ props }) => props.zIndex),
  );
});
