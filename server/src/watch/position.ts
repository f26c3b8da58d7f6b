import { MINUTE_MS } from "@vanwarden/contract";
import { isReachable, judgeFix } from "../geo/fix";
import type { Measurement } from "./admission";
import type { AccurateFix, WatchMemory } from "./watch-state";

const GOOD_FIX_STANDS_FOR_MS = 10 * MINUTE_MS;

/** A wide circle is better than no position, or than one from long ago. */
export function shownFix({ lastFix, roughFix }: WatchMemory): AccurateFix | null {
  const isOutdated = roughFix && (!lastFix || roughFix.t - lastFix.t > GOOD_FIX_STANDS_FOR_MS);
  return isOutdated ? roughFix : lastFix;
}

function noteRoughFix(memory: WatchMemory, fix: AccurateFix): void {
  if (fix.t >= Math.max(memory.roughFix?.t ?? 0, memory.lastFix?.t ?? 0)) memory.roughFix = fix;
}

/** For an event that came without a fix. */
export function lastKnownFix(memory: WatchMemory, atMs: number): AccurateFix | null {
  const candidates = [shownFix(memory), memory.lastFix, memory.backlogFix];
  return candidates.find((fix) => fix && fix.t <= atMs) ?? null;
}

/** Returns the fixes that the vehicle has moved along: none, this one, or three that overruled the last. */
function followFix(memory: WatchMemory, fix: AccurateFix): AccurateFix[] {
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
  if (accepted.length > 0 && fix.t >= Number(memory.roughFix?.t)) memory.roughFix = undefined;
  return accepted;
}

/** `goodFix` is the measurement's own, unless the vehicle can't have been there. */
export function followPosition(memory: WatchMemory, { fix, roughFix }: Measurement) {
  if (roughFix) noteRoughFix(memory, roughFix);
  const travelled = fix ? followFix(memory, fix) : [];
  const goodFix = fix && memory.lastFix && isReachable(memory.lastFix, fix) ? fix : null;
  return { travelled, goodFix };
}
