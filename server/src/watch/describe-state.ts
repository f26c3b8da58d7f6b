import { type Reading, toInstant, type VehicleState } from "@vanwarden/contract";
import { activeAlarms } from "./alarms";
import { openFaults } from "./faults";
import { exceededLimits } from "./limits/episode";
import { shownFix } from "./position";
import { UNKNOWN_READING } from "./reading";
import { presentTemporaryMode } from "./temporary/mode-at";
import { type AccurateFix, newWatchState, type WatchMemory } from "./watch-state";

export type StateDescription = Omit<VehicleState, "vehicleId" | "revision">;

export function describeFindings(memory: WatchMemory, reported: Reading | null) {
  const alarms = activeAlarms(reported ?? UNKNOWN_READING, memory);
  const span = presentTemporaryMode(memory);
  return {
    alarm: alarms.length > 0,
    alarmCause: alarms.map((kind) => memory.causes[kind]).find(Boolean) ?? null,
    moved: alarms.includes("moved"),
    contactLost: memory.contactLost,
    faults: openFaults(memory),
    exceeded: exceededLimits(memory.episodes),
    temporaryMode: span && { kind: span.kind, until: toInstant(span.toMs) },
    positionOnly: reported ? undefined : (true as const),
  };
}

/** The state as phones get it: what the unit measured, with what the watch has concluded. */
export function describeState(
  memory: WatchMemory,
  reported: Reading | null,
  atMs: number,
  fix = shownFix(memory),
): StateDescription {
  // V8 takes ten times as long over an object that begins with a spread and then adds fields.
  return {
    lat: fix?.lat ?? null,
    lon: fix?.lon ?? null,
    accuracyM: fix?.accuracyM ?? null,
    kmh: fix?.kmh ?? null,
    fixAt: fix && toInstant(fix.t),
    reportedAt: toInstant(atMs),
    ...(reported ?? UNKNOWN_READING),
    ...describeFindings(memory, reported),
  };
}

/** For backlog, of whose time the watch's present conclusions say nothing. */
export function describePast(reading: Reading, atMs: number, fix: AccurateFix | null) {
  return describeState(newWatchState().memory, reading, atMs, fix);
}
