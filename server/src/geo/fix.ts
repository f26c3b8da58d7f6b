import type { Coordinates, ReportedFix } from "@vanwarden/contract";
import { apartM } from "./distance";

/** `t` is in milliseconds since 1970. */
export type Fix = Coordinates & { t: number; kmh: number | null };

/** A fix whose speed has been checked or derived. */
export type Point = Fix & { kmh: number };

export const MAX_KMH = 250;
const MAX_ACCURACY_M = 100;
const FIXES_TO_OVERRULE = 3;

export function isUsable({ lat, lon, accuracyM }: ReportedFix): boolean {
  return accuracyM <= MAX_ACCURACY_M && !(lat === 0 && lon === 0);
}

export function impliedKmh(from: Fix, to: Fix): number {
  // Below a second, a metre of noise would read as great speed.
  return (apartM(from, to) / Math.max(1000, Math.abs(to.t - from.t))) * 3600;
}

export function isReachable(from: Fix, to: Fix): boolean {
  return impliedKmh(from, to) <= MAX_KMH;
}

type Verdict<Kind> = { accepted: Kind[]; doubted: Kind[]; overruled: boolean };

/** Rejects a fix that can't be reached from the last good one, until three such agree. */
export function judgeFix<Kind extends Fix>(
  lastGood: Kind | null,
  doubted: Kind[],
  fix: Kind,
): Verdict<Kind> {
  if (!lastGood || isReachable(lastGood, fix)) {
    return { accepted: [fix], doubted: [], overruled: false };
  }
  const lastDoubted = doubted.at(-1);
  const agreeing = lastDoubted && isReachable(lastDoubted, fix) ? [...doubted, fix] : [fix];
  return agreeing.length < FIXES_TO_OVERRULE
    ? { accepted: [], doubted: agreeing, overruled: false }
    : { accepted: agreeing, doubted: [], overruled: true };
}
