import { type Fix, impliedKmh, MAX_KMH, type MaybeLeap, type Point } from "./fix";

const STRETCH_MS = 5000;
const STRETCHES = 3;
const TRACK_TOLERANCE_KMH = 10;
const BRAKING_KMH_PER_S = 10;

/** Gives each good fix a speed that can be billed on. `fixes[next]` is the first still without one. */
export type SpeedCheck = { fixes: (Fix & MaybeLeap)[]; next: number };

type Emit = (point: Point & MaybeLeap) => void;

export function emptySpeedCheck(): SpeedCheck {
  return { fixes: [], next: 0 };
}

/** The ends of up to three stretches of at least 5 s, leading away from `fixes[index]`. */
function stretchEnds(fixes: Fix[], index: number, step: 1 | -1): Fix[] {
  const ends: Fix[] = [];
  let from = fixes[index];
  for (let at = index + step; from && at >= 0 && ends.length < STRETCHES; at += step) {
    const to = fixes[at];
    if (!to) break;
    if (Math.abs(to.t - from.t) < STRETCH_MS) continue;
    ends.push(to);
    from = to;
  }
  return ends;
}

function speedsAlong(start: Fix, ends: Fix[]): number[] {
  return ends.map((end, index) => impliedKmh(ends[index - 1] ?? start, end));
}

/** The median of the three nearest stretches, which one jump can't move. */
function deriveKmh(behind: number[], ahead: number[]): number {
  const nearest = [behind[0], ahead[0], behind[1], ahead[1], behind[2], ahead[2]]
    .filter((kmh) => kmh !== undefined)
    .slice(0, STRETCHES)
    .sort((a, b) => a - b);
  const lowerHalf = nearest.slice(0, Math.ceil(nearest.length / 2));
  return Math.round((lowerHalf.findLast((kmh) => kmh <= MAX_KMH) ?? 0) * 10) / 10;
}

const secondsApart = (a: Fix, b: Fix) => Math.abs(a.t - b.t) / 1000;

function checkedKmh(fix: Fix, neighbours: Fix[], endsBehind: Fix[], endsAhead: Fix[]): number {
  const kmh = fix.kmh !== null && fix.kmh <= MAX_KMH ? fix.kmh : null;
  const agreeing = neighbours.filter((other) => {
    const tolerance = Math.min(20, 5 + 5 * secondsApart(fix, other));
    return kmh !== null && other.kmh !== null && Math.abs(kmh - other.kmh) <= tolerance;
  }).length;
  if (kmh !== null && agreeing === 2) return kmh;

  const behind = speedsAlong(fix, endsBehind);
  const ahead = speedsAlong(fix, endsAhead);
  const beside = [...behind.slice(0, 1), ...ahead.slice(0, 1)].filter((each) => each <= MAX_KMH);
  if (kmh === null || beside.length === 0) return deriveKmh(behind, ahead);

  // One agreeing neighbour may share the glitch, so the track must at least come near.
  const ceiling = (Math.max(...beside) + TRACK_TOLERANCE_KMH) * (agreeing + 1);
  const brakingS = Math.min(...neighbours.map((other) => secondsApart(fix, other)));
  const floor = Math.min(...beside) - TRACK_TOLERANCE_KMH - BRAKING_KMH_PER_S * brakingS;
  return kmh <= ceiling && kmh >= floor ? kmh : deriveKmh(behind, ahead);
}

/** Emits the fixes that have enough track around them, or all of them when `atEnd`. */
export function releaseSpeeds(check: SpeedCheck, emit: Emit, atEnd: boolean): void {
  const { fixes } = check;
  for (let fix = fixes[check.next]; fix; fix = fixes[check.next]) {
    const ahead = stretchEnds(fixes, check.next, 1);
    if (!atEnd && ahead.length === 0) return;
    const behind = stretchEnds(fixes, check.next, -1);
    if (!atEnd && behind.length + ahead.length < STRETCHES) return;

    const neighbours = [fixes[check.next - 1], fixes[check.next + 1]].filter((each) => !!each);
    emit({ ...fix, kmh: checkedKmh(fix, neighbours, behind, ahead) });

    const oldestNeeded = behind[STRETCHES - 1];
    const spent = oldestNeeded ? fixes.splice(0, fixes.indexOf(oldestNeeded)).length : 0;
    check.next += 1 - spent;
  }
}

export function checkSpeed(check: SpeedCheck, fix: Fix & MaybeLeap, emit: Emit): void {
  check.fixes.push(fix);
  releaseSpeeds(check, emit, false);
}
