import type { PushPayload } from "@vanwarden/contract";

export type PushPermission = "granted" | "denied" | "undetermined";

export type PushChannel = {
  /** Asks for permission if it may. Null when this phone or this build can't get pushes. */
  register(): Promise<string | null>;
  onReceive(listener: (payload: PushPayload) => void): () => void;
  /** Also reports the tap that started the app. */
  onOpen(listener: (payload: PushPayload) => void): () => void;
  permissionStatus(): Promise<PushPermission>;
};
