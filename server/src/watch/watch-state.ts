import type { AlarmCause } from "@vanwarden/contract";
import type { Fix } from "../geo/fix";

export type PinFix = Fix & { accuracyM: number };

export type AlarmKind = "gas" | "panic" | "moved" | "intrusion" | "contact";

/** One spell in an arm mode. */
export type Guard = {
  /** The earliest time known in this mode, and the latest known in another. Backlog narrows them. */
  sinceMs: number;
  otherModeMs: number;
  anchor: PinFix | null;
  fixesBeyond: number;
  moved: boolean;
};

/** What the server remembers of a vehicle from one report to the next. */
export type Watch = {
  /** The good fix with the latest time. */
  pin: PinFix | null;
  doubted: PinFix[];
  guard: Guard | null;
  contactLost: boolean;
  batteryReadMs: number;
  batteryLowSinceMs: number | null;
  batteryWarned: boolean;
  causes: Partial<Record<AlarmKind, AlarmCause>>;
  /** While the last owner's backlog may still come: since when this connection has sent none. */
  inherited?: { epoch: number; quietSinceMs: number };
};

export function newWatch(): Watch {
  return {
    pin: null,
    doubted: [],
    guard: null,
    contactLost: false,
    batteryReadMs: 0,
    batteryLowSinceMs: null,
    batteryWarned: false,
    causes: {},
  };
}
