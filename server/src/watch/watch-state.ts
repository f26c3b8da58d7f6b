import type { AlarmCause, Reading } from "@vanwarden/contract";
import type { Fix } from "../geo/fix";
import type { TrackerMemory } from "./tracker/tracker-memory";

export type AccurateFix = Fix & { accuracyM: number };

export type AlarmKind = "gas" | "panic" | "moved" | "intrusion" | "contact";

export type Temperatures = Partial<Pick<Reading, "engineTempC" | "interiorTempC" | "outsideTempC">>;

/** One spell in an arm mode. */
type Guard = {
  /** The earliest time known in this mode, and the latest known in another. Backlog narrows them. */
  sinceMs: number;
  otherModeMs: number;
  anchor: AccurateFix | null;
  fixesBeyond: number;
  moved: boolean;
};

/** What the rules remember of a vehicle. A change to its shape needs a step in `upgradeMemory`. */
export type WatchMemory = {
  version: 2;
  /** The good fix with the latest time. */
  lastFix: AccurateFix | null;
  doubted: AccurateFix[];
  /** A fix too inaccurate for any rule, which is shown for want of a recent good one. */
  roughFix?: AccurateFix | null;
  /** The latest time on this connection that the unit's clock was believed for. */
  unitClock?: readonly [epoch: number, atMs: number];
  /** Temperatures that only the next reading can bear out. */
  doubtedC?: Readonly<Temperatures>;
  /** While backlog comes in: what its reports so far have said, to judge the next one by. */
  backlogFix?: AccurateFix;
  backlogC?: Readonly<{ atMs: number; believed: Temperatures; doubted?: Temperatures }>;
  guard: Readonly<Guard> | null;
  /** When the latest report was stored, be it backlog. */
  heardMs: number;
  contactLost: boolean;
  /** The present silence is put down to us: for as long as other units share it, or until `dueMs`. */
  excused?: "while_shared" | "until_due";
  batteryReadMs: number;
  batteryLowSinceMs: number | null;
  batteryWarned: boolean;
  causes: Readonly<Partial<Record<AlarmKind, AlarmCause>>>;
  /** When each part that can fail was last known to work, or to have this fault. */
  parts?: Readonly<Record<string, { atMs: number; fault?: number }>>;
  /** While the last owner's backlog may still come: since when this connection has sent none. */
  inherited?: Readonly<{ epoch: number; quietSinceMs: number }>;
  tracker?: Readonly<TrackerMemory>;
};

export type WatchState = {
  /** The unit's latest live state, and the time of its latest live report. */
  reading: Readonly<Reading> | null;
  reportedMs: number | null;
  /** When the watch must be stepped again if nothing else happens. */
  dueMs: number | null;
  memory: WatchMemory;
};

export function newWatchState(): WatchState {
  return {
    reading: null,
    reportedMs: null,
    dueMs: null,
    memory: {
      version: 2,
      lastFix: null,
      doubted: [],
      guard: null,
      heardMs: 0,
      contactLost: false,
      batteryReadMs: 0,
      batteryLowSinceMs: null,
      batteryWarned: false,
      causes: {},
    },
  };
}

type Version1 = Omit<WatchMemory, "version" | "lastFix" | "heardMs"> & {
  version?: never;
  pin: AccurateFix | null;
};

export type StoredMemory = WatchMemory | Version1;

export function upgradeMemory(stored: StoredMemory, reportedMs: number | null): WatchMemory {
  if (stored.version === 2) return stored;
  const { pin, ...unchanged } = stored;
  return { ...unchanged, version: 2, lastFix: pin, heardMs: reportedMs ?? 0 };
}
