import { BATTERY_LOW_V, MINUTE_MS, voltageScale } from "@vanwarden/contract";
import type { WatchMemory } from "./watch-state";

const LOW_FOR_MS = 10 * MINUTE_MS;
// Well above the warning level, so that a voltage hovering around it warns once.
const RECOVERED_ABOVE_V = 12.4;
const VOLTAGE_STANDS_FOR_MS = 5 * MINUTE_MS;

/** The voltage to show: the one reported or, for a while, the one before it. */
export function currentVoltage(
  memory: WatchMemory,
  { reported, before }: { reported: number | undefined; before: number | null },
  atMs: number,
): number | null {
  if (reported !== undefined) memory.batteryReadMs = atMs;
  return reported ?? (atMs - memory.batteryReadMs > VOLTAGE_STANDS_FOR_MS ? null : before);
}

/** True when this voltage starts a low-battery episode. */
export function detectLowBattery(
  memory: WatchMemory,
  batteryV: number | null,
  atMs: number,
): boolean {
  if (batteryV === null) return false;
  const volts = batteryV / voltageScale(batteryV);
  if (volts > RECOVERED_ABOVE_V) memory.batteryWarned = false;
  memory.batteryLowSinceMs = volts < BATTERY_LOW_V ? (memory.batteryLowSinceMs ?? atMs) : null;

  const lowForMs = atMs - (memory.batteryLowSinceMs ?? atMs);
  if (memory.batteryWarned || lowForMs < LOW_FOR_MS) return false;
  memory.batteryWarned = true;
  return true;
}
