import { PUSH_CHANNELS } from "@vanwarden/contract";
import {
  AndroidAudioUsage,
  AndroidImportance,
  getNotificationChannelAsync,
  type NotificationChannelInput,
  setNotificationChannelAsync,
} from "expo-notifications";
import { Platform } from "react-native";

type Loudness = keyof typeof PUSH_CHANNELS;
export type ChannelNames = Record<Loudness, string>;

// Android takes these only as it first creates a channel. From then on they are the user's.
const DEFAULTS: Record<Loudness, Omit<NotificationChannelInput, "name">> = {
  urgent: {
    importance: AndroidImportance.MAX,
    enableVibrate: true,
    // Both are requests that the system may ignore.
    bypassDnd: true,
    audioAttributes: { usage: AndroidAudioUsage.ALARM },
  },
  routine: { importance: AndroidImportance.DEFAULT, enableVibrate: true },
  silent: { importance: AndroidImportance.LOW, enableVibrate: false },
};

export async function createChannels(names: ChannelNames): Promise<void> {
  for (const loudness of Object.keys(DEFAULTS) as Loudness[]) {
    await setNotificationChannelAsync(PUSH_CHANNELS[loudness], {
      name: names[loudness],
      ...DEFAULTS[loudness],
    });
  }
}

/** Null where there are no channels: on iOS, and before Android 8. */
export async function readAlarmChannel() {
  return Platform.OS === "android" ? getNotificationChannelAsync(PUSH_CHANNELS.urgent) : null;
}
