import { PUSH_CHANNELS } from "@vanwarden/contract";
import Constants from "expo-constants";
import { openSettings, sendIntent } from "expo-linking";
import { AndroidImportance, getPermissionsAsync } from "expo-notifications";
import { AppState, Platform } from "react-native";
import type { AlarmSound } from "@/domain/ports/push-channel";
import { readAlarmChannel } from "./android-channels";

// NotificationManager.INTERRUPTION_FILTER_…
const FILTER = { priority: 2, none: 3, alarms: 4 };

/** An iPhone tells neither its Focus nor its mute switch. */
async function readAlarmSound(): Promise<AlarmSound> {
  const [{ ios, android }, channel] = await Promise.all([
    getPermissionsAsync(),
    readAlarmChannel(),
  ]);
  if (ios?.allowsSound === false) return "muted";
  if (channel && (!channel.sound || channel.importance < AndroidImportance.DEFAULT)) return "muted";

  const filter = android?.interruptionFilter;
  if (filter === FILTER.none || filter === FILTER.alarms) return "total_silence";
  return filter === FILTER.priority && !channel?.bypassDnd ? "do_not_disturb" : "audible";
}

export function watchAlarmSound(listener: (sound: AlarmSound) => void): () => void {
  const report = () => void readAlarmSound().then(listener);
  report();
  // Android's quick settings take the focus, but leave the app active.
  const subscription = AppState.addEventListener(
    Platform.OS === "android" ? "focus" : "change",
    report,
  );
  return () => subscription.remove();
}

export async function openSoundSettings(sound: AlarmSound): Promise<void> {
  if (sound === "total_silence") return sendIntent("android.settings.SOUND_SETTINGS");
  if (!(await readAlarmChannel())) return openSettings();
  return sendIntent("android.settings.CHANNEL_NOTIFICATION_SETTINGS", [
    {
      key: "android.provider.extra.APP_PACKAGE",
      value: Constants.expoConfig?.android?.package ?? "",
    },
    { key: "android.provider.extra.CHANNEL_ID", value: PUSH_CHANNELS.urgent },
  ]);
}
