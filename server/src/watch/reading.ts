import { MINUTE_MS, type Reading, type ReportedState, type Zone } from "@vanwarden/contract";
import type { WatchMemory } from "./watch-state";

const VOLTAGE_STANDS_FOR_MS = 5 * MINUTE_MS;

/** What is assumed of a vehicle that has told us nothing: above all, not that it is armed. */
export const UNKNOWN_READING: Reading = {
  armMode: "disarmed",
  alarm: false,
  panic: false,
  ignition: false,
  engineTempC: null,
  interiorTempC: null,
  outsideTempC: null,
  batteryV: null,
  gsmLevel: 0,
  gpsSats: 0,
  heaterOn: false,
  heaterEndsAt: null,
  gasPpm: null,
  gasAlarm: false,
  gasValveOpen: null,
  zones: [],
};

function isSameZone(a: Zone, b: Zone | undefined): boolean {
  return (
    a.id === b?.id &&
    a.kind === b.kind &&
    a.label === b.label &&
    a.state === b.state &&
    a.guarded === b.guarded
  );
}

/** Zones that are the same object need no further look, and keep no new copy alive. */
function currentZones(reported: Zone[] | undefined, before: Zone[]): Zone[] {
  const zones = reported ?? before.map((zone): Zone => ({ ...zone, state: "unknown" }));
  const isSame =
    zones.length === before.length && zones.every((zone, n) => isSameZone(zone, before[n]));
  return isSame ? before : zones;
}

export function toReading(state: ReportedState, previous: Reading | null): Reading {
  const before = previous ?? UNKNOWN_READING;
  return {
    ...state,
    armMode: state.armMode ?? before.armMode,
    alarm: state.alarm ?? before.alarm,
    panic: state.panic ?? before.panic,
    ignition: state.ignition ?? before.ignition,
    batteryV: state.batteryV ?? before.batteryV,
    heaterOn: state.heaterOn ?? before.heaterOn,
    gasAlarm: state.gasAlarm ?? before.gasAlarm,
    gasValveOpen: state.gasValveOpen === undefined ? before.gasValveOpen : state.gasValveOpen,
    zones: currentZones(state.zones, before.zones),
  };
}

/** The voltage to show: the one reported or, for a while, the one before it. */
export function currentVoltage(
  memory: WatchMemory,
  { reported, before }: { reported: number | undefined; before: number | null },
  atMs: number,
): number | null {
  if (reported !== undefined) memory.batteryReadMs = atMs;
  return reported ?? (atMs - memory.batteryReadMs > VOLTAGE_STANDS_FOR_MS ? null : before);
}
