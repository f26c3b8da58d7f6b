import { GUARD_LIMITS, MINUTE_MS, SECOND_MS } from "@vanwarden/contract";
import { apartM } from "../geo/distance";
import type { Measurement } from "./admission";
import { isStanding } from "./movement";
import type { AccurateFix, WatchMemory } from "./watch-state";

const UNMOVED_WITHIN_M = GUARD_LIMITS.active_security.movedM;
// A receiver's first fixes after a pause are often further off than it says.
const FIXES_TO_COUNT_AS_AWAY = 3;
const UNDER_ROOF_AFTER_MS = 10 * MINUTE_MS;
const FIX_FOUND_WITHIN_MS = 90 * SECOND_MS;

/** Contact is lost. */
export function awaitReturn(memory: WatchMemory): void {
  const { lastFix, heardMs } = memory;
  memory.lostAt = lastFix ?? undefined;
  memory.awaited = { fixesAway: 0, isUnderRoof: heardMs - (lastFix?.t ?? 0) > UNDER_ROOF_AFTER_MS };
}

export function stopAwaitingReturn(memory: WatchMemory): void {
  memory.lostAt = undefined;
  memory.awaited = undefined;
}

function standsAt(place: AccurateFix | undefined, fix: AccurateFix): boolean {
  return Boolean(
    place && isStanding(fix) && apartM(place, fix) <= UNMOVED_WITHIN_M + fix.accuracyM,
  );
}

/** True when this shows the vehicle where contact was lost. Once it has been away, nothing does. */
export function isBackUnmoved(memory: WatchMemory, measurement: Measurement): boolean {
  const { atMs, fix, roughFix, state, isBacklog } = measurement;
  const { lostAt, awaited } = memory;
  if (!awaited || atMs <= (lostAt?.t ?? 0)) return false;

  if (fix) {
    const fixesAway = standsAt(lostAt, fix) ? 0 : awaited.fixesAway + 1;
    memory.awaited = { fixesAway, isUnderRoof: false };
    if (fixesAway >= FIXES_TO_COUNT_AS_AWAY) stopAwaitingReturn(memory);
    return fixesAway === 0 && !isBacklog;
  }

  // One that had no fix before either would soon find one, had it been taken out.
  const isUnderRoof = awaited.isUnderRoof && !roughFix && !state?.ignition;
  const backMs = awaited.backMs ?? (isBacklog ? undefined : atMs);
  memory.awaited = { ...awaited, isUnderRoof, backMs };
  return isUnderRoof && atMs - (backMs ?? atMs) >= FIX_FOUND_WITHIN_MS;
}
