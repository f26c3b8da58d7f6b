import { MINUTE_MS } from "@vanwarden/contract";
import { type Fix, isReachable, type MaybeLeap } from "./fix";

const PROBATION_MS = MINUTE_MS;

/** Holds back the fixes after a leap. If the track soon leaps back, they were never driven. */
export type Detour = { from: Fix | null; fixes: (Fix & MaybeLeap)[] };

type Emit = (fix: Fix & MaybeLeap) => void;

export function emptyDetour(): Detour {
  return { from: null, fixes: [] };
}

export function releaseDetour(detour: Detour, emit: Emit): void {
  for (const fix of detour.fixes.splice(0)) {
    detour.from = fix;
    emit(fix);
  }
}

export function skipDetours(detour: Detour, fix: Fix & MaybeLeap, emit: Emit): void {
  if (fix.leap && detour.from && isReachable(detour.from, fix)) {
    detour.fixes = [{ ...fix, leap: undefined }];
  } else {
    detour.fixes.push(fix);
  }
  const [first = fix] = detour.fixes;
  if (!first.leap || fix.t - first.t > PROBATION_MS) releaseDetour(detour, emit);
}
