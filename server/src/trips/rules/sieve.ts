import { apartM } from "../../places/distance";
import { type Fix, impliedKmh, isReachable, judgeFix, type MaybeLeap, reportsRest } from "./fix";

const LONE_BEYOND_M = 100;

/** Lets good fixes through, in time order. One is held back until the next shows that it is no stray. */
export type Sieve = { passed: Fix | null; held: Fix | null; doubted: Fix[] };

type Emit = (fix: Fix & MaybeLeap) => void;

export function emptySieve(): Sieve {
  return { passed: null, held: null, doubted: [] };
}

/** Far from two neighbours that agree: in place, in being at rest, or on a speed that rules the detour out. */
function isLone(before: Fix, fix: Fix, after: Fix): boolean {
  const outM = apartM(before, fix);
  if (outM <= LONE_BEYOND_M) return false;
  const [backM, directM] = [apartM(fix, after), apartM(before, after)];
  if (backM <= LONE_BEYOND_M) return false;
  if (Math.min(outM, backM) > 2 * directM) return true;
  if (reportsRest(before) && reportsRest(fix) && outM + backM > 2 * directM) return true;

  const paceKmh = Math.max(impliedKmh(before, after), before.kmh ?? 0, after.kmh ?? 0);
  return Math.min(impliedKmh(before, fix), impliedKmh(fix, after)) > 1.5 * paceKmh + 30;
}

export function releaseHeld(sieve: Sieve, emit: Emit): void {
  const { passed, held } = sieve;
  if (!held) return;
  emit(passed && !isReachable(passed, held) ? { ...held, leap: true } : held);
  sieve.passed = held;
  sieve.held = null;
}

export function sift(sieve: Sieve, fix: Fix, emit: Emit): void {
  const { accepted, doubted, overruled } = judgeFix(sieve.held, sieve.doubted, fix);
  sieve.doubted = doubted;
  if (overruled) sieve.held = null;

  for (const next of accepted) {
    const { passed, held } = sieve;
    if (!(passed && held && isLone(passed, held, next))) releaseHeld(sieve, emit);
    sieve.held = next;
  }
}
