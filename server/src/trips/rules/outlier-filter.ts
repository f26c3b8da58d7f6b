import { SECOND_MS } from "@vanwarden/contract";
import { apartM } from "../../geo/distance";
import { type Fix, impliedKmh, isReachable, judgeFix } from "../../geo/fix";
import {
  BRISK_KMH,
  engineExplains,
  isNear,
  isRepeat,
  keepsPace,
  type MaybeJump,
  ORDINARY_GAP_MS,
  outruns,
  reportsRest,
  reportsRolling,
  reportsTravel,
  wasCarried,
} from "./evidence";
import { type IgnitionLog, stayedOff } from "./ignition";

const QUICKEST_TURN_MS = 30 * SECOND_MS;

/** Lets good fixes through, in time order. One is held back until the next shows that it is no stray. */
export type OutlierFilter = {
  passed: Fix | null;
  /** How fast the track came to `passed`. */
  paceKmh: number;
  held: Fix | null;
  doubted: Fix[];
  lastFixMs: number;
};

type Emit = (fix: Fix & MaybeJump) => void;
type Corner = [before: Fix, fix: Fix, after: Fix];

export function newOutlierFilter(): OutlierFilter {
  return { passed: null, paceKmh: 0, held: null, doubted: [], lastFixMs: 0 };
}

/** By its shape alone, a real turn between sparse fixes looks just like a stray. */
function isOutlier([before, fix, after]: Corner, paceKmh: number, ignition: IgnitionLog): boolean {
  if (isNear(before, fix) || isNear(fix, after)) return false;
  const [outM, backM, directM] = [apartM(before, fix), apartM(fix, after), apartM(before, after)];
  const legKmh = Math.min(impliedKmh(before, fix), impliedKmh(fix, after));
  const aroundKmh = Math.max(impliedKmh(before, after), before.kmh ?? 0, after.kmh ?? 0);
  const isSharp = outM + backM > 2 * directM;
  // At a trip's end, it alone would need a tow truck.
  const needsCarrying =
    isSharp && (wasCarried(before, fix, ignition) || wasCarried(fix, after, ignition));
  const isBrief = after.t - before.t <= ORDINARY_GAP_MS;
  if (needsCarrying && isBrief && !wasCarried(before, after, ignition)) return true;

  const turnsBack =
    Math.min(outM, backM) > 2 * directM || (reportsRest(before) && reportsRest(fix) && isSharp);
  if (!turnsBack && !outruns(legKmh, aroundKmh)) return false;

  if (after.t - before.t < QUICKEST_TURN_MS) return true;
  if (reportsTravel(before) && reportsTravel(after) && !outruns(legKmh, aroundKmh)) return false;
  if (engineExplains(ignition, before, fix) && engineExplains(ignition, fix, after)) return false;
  if (stayedOff(ignition, before.t, fix.t)) return true;
  if (reportsTravel(fix)) return legKmh > BRISK_KMH || outruns(legKmh, fix.kmh ?? 0);
  return !keepsPace(legKmh, paceKmh);
}

export function releaseHeld(filter: OutlierFilter, emit: Emit): void {
  const { passed, held } = filter;
  if (!held) return;
  emit(passed && !isReachable(passed, held) ? { ...held, jump: true } : held);
  // A unit that has just reported speed is believed when it reports rest.
  const hasStopped = !passed || (reportsRolling(passed) && reportsRest(held));
  filter.paceKmh = hasStopped ? 0 : impliedKmh(passed, held);
  filter.passed = held;
  filter.held = null;
}

export function filterOutliers(filter: OutlierFilter, fix: Fix, ignition: IgnitionLog, emit: Emit) {
  // A receiver that has lost the sky repeats its last fix, speed and all.
  const latest = filter.doubted.at(-1) ?? filter.held;
  const followsGap = fix.t - filter.lastFixMs > ORDINARY_GAP_MS;
  filter.lastFixMs = fix.t;
  if (latest && !followsGap && isRepeat(latest, fix) && [latest, fix].every(reportsRolling)) return;

  const { accepted, doubted, overruled } = judgeFix(filter.held, filter.doubted, fix);
  filter.doubted = doubted;
  if (overruled) filter.held = null;

  for (const next of accepted) {
    const { passed, held, paceKmh } = filter;
    const isStray = passed && held && isOutlier([passed, held, next], paceKmh, ignition);
    if (!isStray) releaseHeld(filter, emit);
    filter.held = next;
  }
}
