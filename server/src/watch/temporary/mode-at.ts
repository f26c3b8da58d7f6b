import { MINUTE_MS, type TemporaryModeKind } from "@vanwarden/contract";
import type { Fix } from "../../geo/fix";
import type { TemporaryModeSpan, WatchMemory } from "../watch-state";

// A little more than the time between a parked unit's reports.
const STANDS_FOR_MS = 3 * MINUTE_MS;
const STANDING_BELOW_KMH = 2;

export function presentTemporaryMode({
  temporaryModes,
}: WatchMemory): TemporaryModeSpan | undefined {
  const last = temporaryModes?.at(-1);
  return last?.isOver ? undefined : last;
}

export function temporaryModeAt(
  { temporaryModes }: WatchMemory,
  atMs: number,
): TemporaryModeKind | undefined {
  return temporaryModes?.findLast(({ fromMs, toMs }) => fromMs <= atMs && atMs < toMs)?.kind;
}

/**
 * False for a fix that the vehicle may rightly have left behind: one during Ferry or Workshop and,
 * once that is over, any before its end, unless the vehicle stood there just then.
 */
export function isGuardedFix({ temporaryModes }: WatchMemory, { t, kmh }: Fix): boolean {
  const last = temporaryModes?.at(-1);
  if (!last) return true;
  if (!last.isOver) return t < last.fromMs;
  const isStanding = kmh !== null && kmh < STANDING_BELOW_KMH && t > last.fromMs;
  return t > last.toMs - (isStanding ? STANDS_FOR_MS : 0);
}
