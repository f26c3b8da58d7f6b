import { type Fix, impliedKmh, isReachable } from "../../geo/fix";
import {
  FLAT_OUT_KMH,
  isNear,
  type MaybeJump,
  ORDINARY_GAP_MS,
  reportsRest,
  reportsRolling,
  wasCarried,
} from "./evidence";
import { type IgnitionLog, ignitionAt, stayedOff, wasEverOff } from "./ignition";
import type { SpeedCheck } from "./speeds";

// From rest to rest within minutes, no ferry or tow averages more.
const QUICKEST_TOW_KMH = 20;
// Nor does an errand. A slower one gives the very same fixes as a stray, and counts.
const QUICKEST_ERRAND_KMH = 65;
// One on each side could be the start and the end of an errand.
const IDLING_FIXES = 3;

type Around = [earlier: Fix, before: Fix, fix: Fix, after: Fix & MaybeJump, later: Fix];

/** It idled on one spot both before and after, and no fix saw it move. */
function interruptsIdling([earlier, before, fix, after, later]: Around, ignition: IgnitionLog) {
  if (!isNear(before, after) || ![before, fix, after].every(reportsRest)) return false;
  if (impliedKmh(before, fix) <= QUICKEST_ERRAND_KMH) return false;
  const idledAt = [earlier, before, after, later]
    .filter((each) => isNear(before, each) && ignitionAt(ignition, each.t))
    .map(({ t }) => t);
  return (
    idledAt.length >= IDLING_FIXES &&
    !wasEverOff(ignition, Math.min(...idledAt), Math.max(...idledAt))
  );
}

/** Between a drive and its parking place, this fix alone would need a tow that is over in minutes. */
function needsQuickTow([earlier, before, fix, after, later]: Around, ignition: IgnitionLog) {
  const isParked = (from: Fix, to: Fix) => isNear(from, to) && stayedOff(ignition, from.t, to.t);
  const isQuickTow = (from: Fix, to: Fix) =>
    !isNear(from, to) &&
    impliedKmh(from, to) > QUICKEST_TOW_KMH &&
    wasCarried(from, to, ignition, FLAT_OUT_KMH);
  const isAtStart = isParked(earlier, before) && isQuickTow(before, fix);
  const isAtEnd = reportsRest(fix) && isQuickTow(fix, after) && isParked(after, later);
  return (isAtStart || isAtEnd) && !wasCarried(before, after, ignition);
}

function isLoneStray(around: Around, ignition: IgnitionLog): boolean {
  const [earlier, before, fix, after] = around;
  if (reportsRolling(fix) || after.jump || !isReachable(before, after)) return false;
  if (Math.max(before.t - earlier.t, fix.t - before.t, after.t - fix.t) > ORDINARY_GAP_MS)
    return false;
  return interruptsIdling(around, ignition) || needsQuickTow(around, ignition);
}

/** Some strays show only by two good fixes on each side. Until then they still wait for a speed. */
export function dropLoneStray({ fixes, next }: SpeedCheck, ignition: IgnitionLog): void {
  const index = fixes.length - 3;
  if (index < Math.max(2, next)) return;
  if (isLoneStray(fixes.slice(-5) as Around, ignition)) fixes.splice(index, 1);
}
