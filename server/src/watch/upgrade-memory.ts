import type { Episode } from "./limits/episode";
import type { AccurateFix, WatchMemory } from "./watch-state";

type Version1 = Omit<WatchMemory, "version" | "lastFix" | "heardMs"> & {
  version?: never;
  pin: AccurateFix | null;
  batteryLowSinceMs: number | null;
  batteryWarned: boolean;
};

export type StoredMemory = WatchMemory | Version1;

export function upgradeMemory(stored: StoredMemory, reportedMs: number | null): WatchMemory {
  if (stored.version === 2) return stored;
  const { pin, batteryLowSinceMs, batteryWarned, ...unchanged } = stored;
  const battery: Episode = {
    side: batteryLowSinceMs === null ? "near" : "beyond",
    sinceMs: batteryLowSinceMs ?? 0,
    count: 1,
    alerted: batteryWarned || undefined,
  };
  const episodes = batteryWarned || batteryLowSinceMs ? { batteryBelowV: battery } : undefined;
  return { ...unchanged, version: 2, lastFix: pin, heardMs: reportedMs ?? 0, episodes };
}
