import type { AlarmCause } from "@vanwarden/contract";
import type { Fix } from "../trips/rules/fix";

export type PinFix = Fix & { accuracyM: number };

export type AlarmKind = "gas" | "panic" | "moved" | "intrusion" | "contact";

/** One spell in an arm mode. */
export type Guard = {
  sinceMs: number;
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
  batteryLowSinceMs: number | null;
  batteryWarned: boolean;
  causes: Partial<Record<AlarmKind, AlarmCause>>;
};

export function newWatch(): Watch {
  return {
    pin: null,
    doubted: [],
    guard: null,
    contactLost: false,
    batteryLowSinceMs: null,
    batteryWarned: false,
    causes: {},
  };
}
