import type { PushPayload } from "@vanwarden/contract";

type PushPermission = "granted" | "denied" | "undetermined";

/** Alarms can be exempted from `do_not_disturb`, but not from its stricter form, `total_silence`. */
export type AlarmSound = "audible" | "muted" | "do_not_disturb" | "total_silence";

export type PushChannel = {
  /** Asks for permission if it may. Null when this phone or this build can't get pushes. */
  register(): Promise<string | null>;
  onReceive(listener: (payload: PushPayload) => void): () => void;
  /** Also reports the tap that started the app. */
  onOpen(listener: (payload: PushPayload) => void): () => void;
  permissionStatus(): Promise<PushPermission>;
  /** Reports at once, and whenever the user may have changed it. */
  watchAlarmSound(listener: (sound: AlarmSound) => void): () => void;
  /** Opens the page of the system's settings that makes alarms audible. */
  openSoundSettings(sound: AlarmSound): Promise<void>;
};
