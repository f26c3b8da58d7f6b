import type { ArmMode, EventCode } from "@vanwarden/contract";
import type { Output, OutputSwitch } from "./equipment";
import type { Span } from "./spans";
import type { Levels } from "./tracker-record";

/** How the vehicle was guarded from `sinceMs` on. A bypass begins a new period within one mode. */
export type Period = { sinceMs: number; mode: ArmMode; modeSinceMs: number; bypassed: string[] };

/** A switch that the watch wants, kept until the tracker confirms it. */
export type Order = { id: string; change: OutputSwitch; expiresMs?: number; cause?: EventCode };

/** What the watch keeps for a tracker, and a native unit keeps by itself. */
export type TrackerMemory = {
  /** Oldest first, without the fields that say nothing. */
  periods: readonly (Pick<Period, "sinceMs" | "mode"> & Partial<Period>)[];
  /** The recent past of each contact and zone, into which a late record can be fitted. */
  spans: Readonly<Record<string, Span[]>>;
  /** When each value of the reading was taken. */
  readMs: Readonly<Partial<Record<keyof Levels | "heaterOn", number>>>;
  /** When a record with a possible time last arrived. */
  clockRightMs?: number;
  orders: Readonly<Partial<Record<Output, Order>>>;
  /** For an output that may be on: when it should go off by itself. */
  holdEndsMs?: Readonly<Partial<Record<Output, number>>>;
  panicEndsMs?: number;
  lastCommandId?: string;
  /** The watch's `dueMs` is the earliest of this, the heater's end and the end of Panic. */
  silenceDueMs: number | null;
  steppedMs: number;
};

export const NEW_TRACKER_MEMORY: TrackerMemory = {
  periods: [],
  spans: {},
  readMs: {},
  orders: {},
  silenceDueMs: null,
  steppedMs: 0,
};
