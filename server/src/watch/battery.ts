import { MINUTE_MS } from "@vanwarden/contract";
import type { WatchMemory } from "./watch-state";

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
