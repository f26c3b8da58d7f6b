import AsyncStorage from "@react-native-async-storage/async-storage";
import { type PushPayload, pushPayloadSchema } from "@vanwarden/contract";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { PushChannel } from "@/domain/ports/push-channel";
import { openSoundSettings, watchAlarmSound } from "./alarm-sound";
import { type ChannelNames, createChannels, readAlarmChannel } from "./android-channels";

const LAUNCH_TAP = "launch-tap";
const TOKEN_WITHIN_MS = 15_000;

function withPayload(
  { request }: Notifications.Notification,
  listener: (payload: PushPayload) => void,
) {
  const { data } = pushPayloadSchema.safeParse(request.content.data);
  if (data) listener(data);
}

/** Android repeats the tap that once started the app when it starts it again from Recents. */
async function isRepeatedTap({ request }: Notifications.Notification): Promise<boolean> {
  if (Platform.OS !== "android") return false;
  // By message, because a second push about the same event is a new tap.
  const last = await AsyncStorage.getItem(LAUNCH_TAP);
  AsyncStorage.setItem(LAUNCH_TAP, request.identifier).catch(() => {});
  return last === request.identifier;
}

/** Null in a build without push keys. iOS would otherwise wait for ever while it is offline. */
async function fetchToken(): Promise<string | null> {
  const givingUp = new Promise<null>((resolve) => setTimeout(() => resolve(null), TOKEN_WITHIN_MS));
  const token = await Promise.race([Notifications.getDevicePushTokenAsync(), givingUp]).catch(
    () => null,
  );
  return token && String(token.data);
}

export function createPushChannel(channelNames: ChannelNames): PushChannel {
  let hasAsked = false;

  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      // Android's channel decides for itself, and showing no sound there would hide an alarm's banner.
      const isLoud = Platform.OS === "android" || Boolean(request.content.sound);
      return {
        shouldShowBanner: isLoud,
        shouldShowList: true,
        shouldPlaySound: isLoud,
        shouldSetBadge: false,
      };
    },
  });

  return {
    async register() {
      if (Platform.OS === "android") await createChannels(channelNames);
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      // Android's prompt counts as leaving the app, and coming back registers again.
      if (!granted && canAskAgain && !hasAsked) {
        hasAsked = true;
        await Notifications.requestPermissionsAsync();
      }
      // Also when denied: alerts then work from the moment they are allowed in the system's settings.
      return fetchToken();
    },

    async permissionStatus() {
      const { status } = await Notifications.getPermissionsAsync();
      const alarms = await readAlarmChannel();
      return alarms?.importance === Notifications.AndroidImportance.NONE ? "denied" : status;
    },

    watchAlarmSound,
    openSoundSettings,

    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        withPayload(notification, listener),
      );
      return () => subscription.remove();
    },

    onOpen(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(
        ({ notification }) => withPayload(notification, listener),
      );
      const launch = Notifications.getLastNotificationResponse();
      Notifications.clearLastNotificationResponse();
      if (launch) {
        withPayload(launch.notification, async (payload) => {
          if (!(await isRepeatedTap(launch.notification))) listener(payload);
        });
      }
      return () => subscription.remove();
    },
  };
}

export function onPushTokenChange(listener: () => void): () => void {
  let known: unknown;
  // Fetching the token fires this too, so only a different one counts.
  const subscription = Notifications.addPushTokenListener(({ data }) => {
    if (data !== known) listener();
    known = data;
  });
  return () => subscription.remove();
}

export const clearNotifications = Notifications.dismissAllNotificationsAsync;
