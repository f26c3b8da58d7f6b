import { BATTERY_LOW_V, MINUTE_MS } from "@vanwarden/contract";
import type { Watch } from "./watch-state";

const LOW_FOR_MS = 10 * MINUTE_MS;
// Well above the warning level, so that a voltage hovering around it warns once.
const RECOVERED_ABOVE_V = 12.4;

/** True when this voltage starts a low-battery episode. */
export function detectLowBattery(watch: Watch, volts: number | null, atMs: number): boolean {
  if (volts === null) return false;
  if (volts > RECOVERED_ABOVE_V) watch.batteryWarned = false;
  watch.batteryLowSinceMs = volts < BATTERY_LOW_V ? (watch.batteryLowSinceMs ?? atMs) : null;

  const lowForMs = atMs - (watch.batteryLowSinceMs ?? atMs);
  if (watch.batteryWarned || lowForMs < LOW_FOR_MS) return false;
  watch.batteryWarned = true;
  return true;
}
