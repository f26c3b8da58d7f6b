import type { AlarmCause, ArmMode, Reading, TemporaryModeKind } from "@vanwarden/contract";
import type { Fix } from "../geo/fix";
import type { AlarmRecord } from "./alarm-record";
import type { Episodes } from "./limits/episode";
import type { TrackerMemory } from "./tracker/tracker-memory";

export type AccurateFix = Fix & { accuracyM: number };

export type AlarmKind = "gas" | "panic" | "moved" | "intrusion" | "contact";

export type Temperatures = Partial<Pick<Reading, "engineTempC" | "interiorTempC" | "outsideTempC">>;

/** The watch for movement during one arm mode. */
export type Guard = {
  /** The earliest time known in this mode, and the latest known in another. Backlog narrows them. */
  sinceMs: number;
  otherModeMs: number;
  anchor: AccurateFix | null;
  fixesBeyond: number;
  /** The same count for a tracker's fixes that come behind a newer one. */
  lateFixesBeyond?: number;
  moved: boolean;
};

export type GuardedMode = Exclude<ArmMode, "disarmed">;

/** `heardMs` is when the first record from after its end came. */
type EndedGuard = Guard & { mode: GuardedMode; untilMs: number; heardMs?: number };

/** A time on a ferry or in the workshop. While it lasts, `guestId` is the guest who set its end. */
export type TemporaryModeSpan = {
  kind: TemporaryModeKind;
  fromMs: number;
  toMs: number;
  guestId?: string;
  isOver?: true;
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
  /** That of a tracker's last mode, until its backlog has had time to come. */
  endedGuard?: Readonly<EndedGuard>;
  /** When the latest report was stored, be it backlog. */
  heardMs: number;
  contactLost: boolean;
  /** The present silence is put down to us: for as long as other units share it, or until `dueMs`. */
  excused?: "while_shared" | "until_due";
  batteryReadMs: number;
  episodes?: Episodes;
  /** For fixes that come behind a newer one: their runs, and up to when each limit has alerted. */
  lateRuns?: Readonly<{ atMs: number; episodes: Episodes }>;
  toldUntilMs?: Readonly<Partial<Record<keyof Episodes, number>>>;
  /** Oldest first. Past ones are kept for a while, to judge backlog by. */
  temporaryModes?: readonly TemporaryModeSpan[];
  /** Why a native unit's `alarm` is set, for as long as a ferry may be the reason. */
  alarmFlag?: "muted" | "real";
  causes: Readonly<Partial<Record<AlarmKind, AlarmCause>>>;
  /** Absent unless one is open. */
  alarm?: Readonly<AlarmRecord>;
  /** Where it was when contact was lost, and what shows so far whether it still is. */
  lostAt?: AccurateFix;
  awaited?: Readonly<{ fixesAway: number; isUnderRoof: boolean; backMs?: number }>;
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
  /** The same for the silence limit, Ferry and Workshop. */
  checkMs: number | null;
  memory: WatchMemory;
};

export function newWatchState(): WatchState {
  return {
    reading: null,
    reportedMs: null,
    dueMs: null,
    checkMs: null,
    memory: {
      version: 2,
      lastFix: null,
      doubted: [],
      guard: null,
      heardMs: 0,
      contactLost: false,
      batteryReadMs: 0,
      causes: {},
    },
  };
}
