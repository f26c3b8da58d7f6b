import { type ArmMode, GUARD_LIMITS, MINUTE_MS } from "@vanwarden/contract";
import { apartM } from "../geo/distance";
import { isGuardedFix } from "./temporary/mode-at";
import type { AccurateFix, Guard, GuardedMode, WatchMemory } from "./watch-state";

const ANCHOR_WITHIN_MS = 10 * MINUTE_MS;
const FIXES_TO_COUNT_AS_MOVED = 3;
const STANDING_BELOW_KMH = 10;

export function isStanding({ kmh }: AccurateFix): boolean {
  return (kmh ?? 0) < STANDING_BELOW_KMH;
}

/** A change of mode ends the moved episode, and the new mode measures from where the vehicle is. */
export function beginGuard(memory: WatchMemory, sinceMs: number, otherModeMs: number): void {
  const { lastFix } = memory;
  const anchor = lastFix && sinceMs - lastFix.t <= ANCHOR_WITHIN_MS ? lastFix : null;
  memory.guard = { sinceMs, otherModeMs, anchor, fixesBeyond: 0, moved: false };
}

type PastState = { atMs: number; fix: AccurateFix | null; isSameMode: boolean };

/** Backlog can show that the mode began earlier or later than it seemed, and so in another place. */
export function redateGuard(memory: WatchMemory, past: PastState, reportedMs: number): void {
  const { atMs, fix, isSameMode } = past;
  const { guard } = memory;
  if (!guard || atMs <= guard.otherModeMs) return;
  if (isSameMode) {
    if (fix && atMs < guard.sinceMs) memory.guard = { ...guard, sinceMs: atMs, anchor: fix };
  } else if (atMs < guard.sinceMs) {
    memory.guard = { ...guard, otherModeMs: atMs };
  } else {
    beginGuard(memory, Math.max(atMs, reportedMs), atMs);
  }
}

export function measureFromAnchor(
  memory: WatchMemory,
  before: Guard,
  mode: GuardedMode,
  fixes: AccurateFix[],
): Guard {
  const guard = { ...before };
  if (guard.anchor && !isGuardedFix(memory, guard.anchor)) guard.anchor = null;
  for (const fix of fixes) {
    // A fix from before arming can arrive late.
    if (fix.t < guard.sinceMs - ANCHOR_WITHIN_MS || !isGuardedFix(memory, fix)) continue;
    if (!guard.anchor || fix.t <= guard.sinceMs) guard.anchor = fix;
    const isBeyond = apartM(guard.anchor, fix) > GUARD_LIMITS[mode].movedM + fix.accuracyM;
    guard.fixesBeyond = isBeyond ? guard.fixesBeyond + 1 : 0;
    guard.moved ||= guard.fixesBeyond >= FIXES_TO_COUNT_AS_MOVED;
  }
  return guard;
}

/** True when these good fixes start a moved episode. */
export function detectMove(memory: WatchMemory, mode: ArmMode, fixes: AccurateFix[]): boolean {
  if (!memory.guard || memory.guard.moved || mode === "disarmed") return false;
  memory.guard = measureFromAnchor(memory, memory.guard, mode, fixes);
  return memory.guard.moved;
}
