import { DAY_MS, HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { apartM } from "../../geo/distance";
import { type Fix, impliedKmh, isReachable } from "../../geo/fix";
import {
  BRISK_KMH,
  engineExplains,
  isNear,
  isRepeat,
  type MaybeJump,
  outruns,
  reportsRest,
  reportsRolling,
  reportsTravel,
  wasCarried,
} from "./evidence";
import { type IgnitionLog, ignitionAt, stayedOff, timeOnMs } from "./ignition";

const MAX_HELD_FIXES = 600;
// From rest, a vehicle averages about this much of the speed that it reaches.
const PULLING_AWAY_SHARE = 0.7;
const SHORTEST_ERRAND_MS = 3 * MINUTE_MS;
// A receiver that has just woken can be wrong for this long.
const SETTLING_MS = 3 * MINUTE_MS;
/** Fixes that follow the road at a distance do so for less than this, and a longer gap can hide a drive. */
const A_WHILE_MS = 15 * MINUTE_MS;

type HeldFix = Fix & MaybeJump;

/** Holds back the fixes after a step that nothing bears out. If the track steps back, they were strays. */
export type Detour = {
  before: Fix | null;
  from: Fix | null;
  fixes: HeldFix[];
  /** It left a standstill, and has shown no sign of travel since. */
  isFromRest: boolean;
};

type Emit = (fix: HeldFix) => void;
type Ends = { from: Fix; first: HeldFix; last: HeldFix };

export function newDetour(): Detour {
  return { before: null, from: null, fixes: [], isFromRest: false };
}

function endsOf({ from, fixes }: Detour): Ends | null {
  const [first, last] = [fixes[0], fixes.at(-1)];
  return from && first && last ? { from, first, last } : null;
}

function isAbrupt(from: Fix, to: HeldFix): boolean {
  if (to.jump) return true;
  if (!reportsTravel(from) && !reportsTravel(to)) return false;
  const kmh = impliedKmh(from, to);
  return kmh > BRISK_KMH && outruns(kmh, Math.max(from.kmh ?? 0, to.kmh ?? 0));
}

function outrunsPullingAway(from: Fix, to: Fix): boolean {
  const pullsAway = reportsRest(from) && reportsTravel(to) && to.t - from.t <= MINUTE_MS;
  return pullsAway && outruns(impliedKmh(from, to), (to.kmh ?? 0) * PULLING_AWAY_SHARE);
}

/** The ignition went on or off within this step, which is longer than the engine can account for. */
function isLeapAtSwitch(from: Fix, to: Fix, ignition: IgnitionLog): boolean {
  const wasSwitched = ignitionAt(ignition, from.t) !== ignitionAt(ignition, to.t);
  return wasSwitched && !isNear(from, to) && wasCarried(from, to, ignition);
}

function leavesRestUnseen({ before, from }: Detour, fix: Fix, ignition: IgnitionLog): boolean {
  if (!from || (reportsTravel(from) && reportsTravel(fix)) || isNear(from, fix)) return false;
  const wasAtRest =
    !before || isNear(before, from) || (reportsRolling(before) && reportsRest(from));
  if (stayedOff(ignition, from.t, fix.t))
    return wasAtRest || !stayedOff(ignition, before.t, from.t);
  if (!reportsTravel(fix) && isLeapAtSwitch(from, fix, ignition)) return true;
  const isTooQuick = fix.t - from.t < SHORTEST_ERRAND_MS || impliedKmh(from, fix) > BRISK_KMH;
  const deniesTravel = fix.kmh === null ? isTooQuick : !reportsTravel(fix);
  return wasAtRest && deniesTravel && !engineExplains(ignition, from, fix);
}

function showsNoTravel({ from, first, last }: Ends, fix: Fix, ignition: IgnitionLog) {
  if (isNear(first, fix)) return true;
  if (reportsTravel(last) && reportsTravel(fix)) return false;
  if (apartM(first, fix) < apartM(from, first) / 4) return true;
  const mayBeSettling = reportsRest(fix) && timeOnMs(ignition, first.t, fix.t) <= SETTLING_MS;
  if (mayBeSettling && ignitionAt(ignition, fix.t) && wasCarried(from, first, ignition))
    return true;
  return fix.t - first.t <= HOUR_MS && stayedOff(ignition, from.t, fix.t);
}

function returnsToRest({ from, first, last }: Ends, fix: HeldFix, ignition: IgnitionLog): boolean {
  if (engineExplains(ignition, last, fix)) return false;
  // The drive may have gone on for a little after its last good fix.
  const endsTheDrive = stayedOff(ignition, first.t, fix.t) && !wasCarried(from, fix, ignition);
  if (endsTheDrive && !isNear(last, fix) && isLeapAtSwitch(from, first, ignition)) return true;
  // The vehicle may have set off before its receiver recovered.
  const isSudden = impliedKmh(last, fix) > BRISK_KMH || outrunsPullingAway(last, fix);
  if (!isNear(from, fix)) return isSudden && apartM(from, fix) < apartM(last, fix);
  if (isNear(last, fix)) return false;
  if (isSudden || impliedKmh(from, first) > BRISK_KMH) return true;
  if (stayedOff(ignition, from.t, last.t)) return true;

  // With no ignition to go by, a long stay or two long gaps were an errand.
  const shorterGapMs = Math.min(first.t - from.t, fix.t - last.t);
  return shorterGapMs <= A_WHILE_MS && last.t - first.t <= HOUR_MS;
}

function returnsToRoad({ from, first, last }: Ends, fix: HeldFix, ignition: IgnitionLog): boolean {
  // At a trip's end one of the steps is slow, as fixes are sparse there. Two slow ones were a ferry.
  const areLeaps = isAbrupt(from, first)
    ? isAbrupt(last, fix) || (!isNear(last, fix) && wasCarried(last, fix, ignition))
    : isAbrupt(last, fix) && wasCarried(from, first, ignition);
  if (!areLeaps || !isReachable(from, fix)) return false;
  if (first.jump && fix.jump && last.t - first.t <= MINUTE_MS) return true;
  const bothSteps = { lat: fix.lat + first.lat - from.lat, lon: fix.lon + first.lon - from.lon };
  return apartM(last, bothSteps) < Math.min(apartM(from, first), apartM(last, fix));
}

function mayReturnToRoad(
  { before }: Detour,
  { from, first }: Ends,
  fix: Fix,
  ignition: IgnitionLog,
) {
  if (!isAbrupt(from, first))
    return fix.t - first.t <= SETTLING_MS && isLeapAtSwitch(from, first, ignition);
  // A frozen position that catches up has left no road, and nor has a track that was as fast before.
  const isExplained =
    before &&
    (isRepeat(before, from) || !outruns(impliedKmh(from, first), impliedKmh(before, from)));
  return fix.t - first.t <= (isExplained ? MINUTE_MS : A_WHILE_MS);
}

export function releaseDetour(detour: Detour, emit: Emit): void {
  for (const fix of detour.fixes.splice(0)) {
    [detour.before, detour.from] = [detour.from, fix];
    emit(fix);
  }
}

export function skipDetours(detour: Detour, next: HeldFix, ignition: IgnitionLog, emit: Emit) {
  let fix = next;
  const ends = endsOf(detour);
  if (
    ends &&
    ((detour.isFromRest && returnsToRest(ends, fix, ignition)) ||
      returnsToRoad(ends, fix, ignition))
  ) {
    detour.fixes = [];
    fix = { ...fix, jump: isReachable(ends.from, fix) ? undefined : true };
  } else if (ends) {
    const held = detour.fixes.length;
    detour.isFromRest &&= fix.t - ends.first.t <= DAY_MS && showsNoTravel(ends, fix, ignition);
    if (
      held < MAX_HELD_FIXES &&
      (detour.isFromRest || mayReturnToRoad(detour, ends, fix, ignition))
    ) {
      detour.fixes.push(fix);
      return;
    }
    releaseDetour(detour, emit);
  }

  detour.fixes = [fix];
  detour.isFromRest = leavesRestUnseen(detour, fix, ignition);
  const { from } = detour;
  const isLeap = from && (isAbrupt(from, fix) || isLeapAtSwitch(from, fix, ignition));
  if (!detour.isFromRest && !isLeap) releaseDetour(detour, emit);
}

/** The vehicle has only just appeared somewhere else, and may well be back in a moment. */
export function mayBeStrays(detour: Detour): boolean {
  const ends = endsOf(detour);
  if (!ends || !detour.isFromRest) return false;
  const { from, first, last } = ends;
  const isRecent = first.t - from.t <= A_WHILE_MS && last.t - first.t < A_WHILE_MS;
  return isRecent && isNear(first, last);
}
