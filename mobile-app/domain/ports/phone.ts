import type { Coordinates } from "@vanwarden/contract";

/** Reports whether there is a network, until the function that it returns is called. */
export type Connectivity = (listener: (online: boolean) => void) => () => void;

export type SystemLinks = {
  openSettings(): Promise<void>;
  /** The person still has to press Call. */
  openDialer(number: string): Promise<void>;
  openDirections(destination: Coordinates): Promise<void>;
};

export type ShareSheet = {
  share(file: { name: string; mediaType: string; content: Uint8Array }): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the app's own copies of what was shared. */
  forget(): Promise<void>;
};

export type Haptics = (feel: "touch" | "success" | "failure") => void;

export type CrashReporter = (error: unknown) => void;
