import type { Device, PushPayload } from "@vanwarden/contract";

export type Push = {
  id: number;
  token: string;
  platform: Device["platform"];
  title: string;
  message: string;
  payload: PushPayload;
  silent: boolean;
  urgent: boolean;
  /** How long the platform may hold it for a phone that is offline. */
  holdForS: number;
  isRetry: boolean;
};

export type PushOutcome = "sent" | "failed" | "dead_token";

export const MAX_PUSHES_PER_SEND = 100;
export const SEND_WITHIN_MS = 8000;

/** Gives one outcome for each push, within SEND_WITHIN_MS. */
export type PushSender = (pushes: Push[]) => Promise<PushOutcome[]>;
