import { judgeFix } from "../geo/fix";
import type { AccurateFix, WatchMemory } from "./watch-state";

/** Returns the fixes that the vehicle has moved along: none, this one, or three that overruled the last. */
export function followFix(memory: WatchMemory, fix: AccurateFix): AccurateFix[] {
  const { lastFix, guard } = memory;
  if (lastFix && fix.t < lastFix.t) return [];
  const isRepeat = (other: AccurateFix | null) =>
    other?.t === fix.t && other.lat === fix.lat && other.lon === fix.lon;
  if (isRepeat(lastFix) || memory.doubted.some(isRepeat)) return [];

  const { accepted, doubted, overruled } = judgeFix(lastFix, memory.doubted, fix);
  if (overruled && guard && guard.anchor?.t === lastFix?.t)
    memory.guard = { ...guard, anchor: null };
  accepted.sort((a, b) => a.t - b.t);
  memory.doubted = doubted;
  memory.lastFix = accepted.at(-1) ?? lastFix;
  return accepted;
}
