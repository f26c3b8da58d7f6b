import { type Fix, impliedKmh, MAX_KMH, type MaybeJump, type Point } from "../../geo/fix";

const STRETCH_MS = 5000;
const STRETCHES = 3;
const TRACK_TOLERANCE_KMH = 10;
const BRAKING_KMH_PER_S = 10;

/** Gives each good fix a speed that can be billed on. `fixes[next]` is the first still without one. */
export type SpeedCheck = { fixes: (Fix & MaybeJump)[]; next: number };

type Emit = (point: Point & MaybeJump) => void;

export function emptySpeedCheck(): SpeedCheck {
  return { fixes: [], next: 0 };
}

/** The ends of up to three stretches of at least 5 s, leading away from `fixes[index]`. */
function stretchEnds(fixes: Fix[], index: number, step: 1 | -1): Fix[] {
  const ends: Fix[] = [];
  let fromMs = Number(fixes[index]?.t);
  for (let at = index + step; at >= 0 && at < fixes.length && ends.length < STRETCHES; at += step) {
    const to = fixes[at] as Fix;
    if (Math.abs(to.t - fromMs) < STRETCH_MS) continue;
    ends.push(to);
    fromMs = to.t;
  }
  return ends;
}

function speedsAlong(start: Fix, ends: Fix[]): number[] {
  return ends.map((end, index) => impliedKmh(ends[index - 1] ?? start, end));
}

/** The median of three stretches that share no fix, so that one stray or jump can't move it. */
function deriveKmh(behind: number[], ahead: number[]): number {
  const nearest = [behind[0], ahead[1], behind[2], ahead[0], ahead[2], behind[1]]
    .filter((kmh) => kmh !== undefined)
    .slice(0, STRETCHES)
    .sort((a, b) => a - b);
  const lowerHalf = nearest.slice(0, Math.ceil(nearest.length / 2));
  return Math.round((lowerHalf.findLast((kmh) => kmh <= MAX_KMH) ?? 0) * 10) / 10;
}

const secondsApart = (a: Fix, b: Fix) => Math.abs(a.t - b.t) / 1000;

function agrees(fix: Fix, other: Fix | undefined): boolean {
  if (fix.kmh === null || fix.kmh > MAX_KMH || !other || other.kmh === null) return false;
  return Math.abs(fix.kmh - other.kmh) <= Math.min(20, 5 + 5 * secondsApart(fix, other));
}

function checkAgainstTrack(fix: Fix, neighbours: Fix[], behind: number[], ahead: number[]): number {
  const { kmh } = fix;
  const beside = [...behind.slice(0, 1), ...ahead.slice(0, 1)].filter((each) => each <= MAX_KMH);
  if (kmh === null || kmh > MAX_KMH || beside.length === 0) return deriveKmh(behind, ahead);

  // One agreeing neighbour may share the glitch, so the track must at least come near.
  const leeway = neighbours.some((other) => agrees(fix, other)) ? 2 : 1;
  const ceiling = (Math.max(...beside) + TRACK_TOLERANCE_KMH) * leeway;
  const brakingS = Math.min(...neighbours.map((other) => secondsApart(fix, other)));
  const floor = Math.min(...beside) - TRACK_TOLERANCE_KMH - BRAKING_KMH_PER_S * brakingS;
  return kmh <= ceiling && kmh >= floor ? kmh : deriveKmh(behind, ahead);
}

/** Null while later fixes could still change the answer. */
function speedOf(fix: Fix, { fixes, next }: SpeedCheck, atEnd: boolean): number | null {
  const neighbours = fixes.slice(Math.max(0, next - 1), next + 2).filter((other) => other !== fix);
  if (agrees(fix, neighbours[0]) && agrees(fix, neighbours[1])) return fix.kmh;

  const ahead = stretchEnds(fixes, next, 1);
  if (!atEnd && ahead.length < 2) return null;
  const behind = stretchEnds(fixes, next, -1);
  if (!atEnd && behind.length + ahead.length < STRETCHES) return null;
  return checkAgainstTrack(fix, neighbours, speedsAlong(fix, behind), speedsAlong(fix, ahead));
}

/** Emits the fixes whose speed is settled, or all of them when `atEnd`. */
export function releaseSpeeds(check: SpeedCheck, emit: Emit, atEnd: boolean): void {
  while (check.next < check.fixes.length) {
    const fix = check.fixes[check.next] as Fix;
    const kmh = speedOf(fix, check, atEnd);
    if (kmh === null) return;
    emit({ ...fix, kmh });
    check.next += 1;
  }
}

/** Drops the fixes that no stretch can reach back to any more. */
export function forgetSpentFixes(check: SpeedCheck): void {
  const oldestNeeded = stretchEnds(check.fixes, check.next - 1, -1)[STRETCHES - 1];
  if (oldestNeeded) check.next -= check.fixes.splice(0, check.fixes.indexOf(oldestNeeded)).length;
}
