import { apartM } from "../../geo/distance";
import {
  type Fix,
  impliedKmh,
  isReachable,
  judgeFix,
  type MaybeJump,
  reportsRest,
} from "../../geo/fix";

const OUTLIER_BEYOND_M = 100;

/** Lets good fixes through, in time order. One is held back until the next shows that it is no stray. */
export type OutlierFilter = { passed: Fix | null; held: Fix | null; doubted: Fix[] };

type Emit = (fix: Fix & MaybeJump) => void;

export function newOutlierFilter(): OutlierFilter {
  return { passed: null, held: null, doubted: [] };
}

/** Far from two neighbours that agree: in place, in being at rest, or on a speed that rules the detour out. */
function isOutlier(before: Fix, fix: Fix, after: Fix): boolean {
  const outM = apartM(before, fix);
  if (outM <= OUTLIER_BEYOND_M) return false;
  const [backM, directM] = [apartM(fix, after), apartM(before, after)];
  if (backM <= OUTLIER_BEYOND_M) return false;
  if (Math.min(outM, backM) > 2 * directM) return true;
  if (reportsRest(before) && reportsRest(fix) && outM + backM > 2 * directM) return true;

  const paceKmh = Math.max(impliedKmh(before, after), before.kmh ?? 0, after.kmh ?? 0);
  return Math.min(impliedKmh(before, fix), impliedKmh(fix, after)) > 1.5 * paceKmh + 30;
}

export function releaseHeld(outliers: OutlierFilter, emit: Emit): void {
  const { passed, held } = outliers;
  if (!held) return;
  emit(passed && !isReachable(passed, held) ? { ...held, jump: true } : held);
  outliers.passed = held;
  outliers.held = null;
}

export function filterOutliers(outliers: OutlierFilter, fix: Fix, emit: Emit): void {
  const { accepted, doubted, overruled } = judgeFix(outliers.held, outliers.doubted, fix);
  outliers.doubted = doubted;
  if (overruled) outliers.held = null;

  for (const next of accepted) {
    const { passed, held } = outliers;
    if (!(passed && held && isOutlier(passed, held, next))) releaseHeld(outliers, emit);
    outliers.held = next;
  }
}
