import type { LiveMessages } from "@vanwarden/contract";

export type LiveListener = {
  messages: LiveMessages;
  /** Messages are lost while it is disconnected. */
  onConnected(connected: boolean): void;
};

/** Keeps reconnecting until the function that it returns is called. */
export type LiveFeed = (token: string, listener: LiveListener) => () => void;
