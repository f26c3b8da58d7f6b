import { doorAlarm } from "../../support/reports";
import { eventually, launch, platform, signedIn, world } from "../launch";
import { receivedWhileOpen, tappedInTray } from "../push-shapes";

const pushTo = ({ pushToken }, text) =>
  eventually(() => {
    const entry = world.relayEntries.find(
      ({ tokens, message }) => tokens[0] === pushToken && text.test(message),
    );
    expect(entry).toMatchObject({ platform: platform === "ios" ? 1 : 2 });
    return JSON.parse(JSON.stringify(entry));
  });

test("a test alert opens nothing, and an alarm sounds and opens its event, also from a cold start", async () => {
  const { app, device, account, van } = await signedIn();
  await app.tap("Account");
  await app.sees("Notifications are on");
  expect(Object.keys(device.channels)).toEqual(
    platform === "ios" ? [] : ["alarm", "updates", "silent"],
  );

  await app.tap("Send a test alert");
  await app.sees(/^Test alert sent/);
  device.emit("tap", tappedInTray(await pushTo(device, /^Test alert/)));
  await app.tap("Send a test alert");
  await app.sees(/^One was just sent/);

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
  await app.visit("Close alarm", "Note (optional)");

  const signedOut = await launch(device, { launchTap: tappedInTray(alarm), keychain: new Map() });
  await signedOut.signIn(account);
  await signedOut.sees("The unit itself");

  if (platform === "android") {
    const fromRecents = await launch(device, { launchTap: tappedInTray(alarm) });
    await fromRecents.sees("FR-HB 207");
    expect(fromRecents.screen.queryByText("The unit itself")).toBeNull();
  }
});

test("denied permission is asked for once, and each thing that silences an alarm leads to its setting", async () => {
  const { app, device } = await signedIn({ permission: "denied" });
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
