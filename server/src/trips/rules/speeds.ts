import { type Fix, impliedKmh, MAX_KMH, type Point } from "../../geo/fix";
import type { MaybeJump } from "./evidence";

// Over less time, a few metres of noise would read as speed.
const STRETCH_MS = 5000;
const STRETCHES = 3;
const DERIVE_WITHIN_S = 20;
const STEADY_WITHIN_KMH = 4;
const ABOVE_TRACK_KMH = 5;
const BELOW_TRACK_KMH = 10;
const SHORTEST_BURST_S = 10;
const BURST_KMH_PER_S = 1;
const HIGHEST_BURST_KMH = 50;

/** Gives each good fix a speed that can be billed on. `fixes[next]` is the first still without one. */
export type SpeedCheck = { fixes: (Fix & MaybeJump)[]; next: number };

type Emit = (point: Point & MaybeJump) => void;

/** The track's speed up to `end`, which lies `seconds` away from the fix being checked. */
type Stretch = { end: Fix; kmh: number; seconds: number };
type Sides = [behind: Stretch[], ahead: Stretch[]];

export function newSpeedCheck(): SpeedCheck {
  return { fixes: [], next: 0 };
}

/** The index of the nearest fix at least 5 s away, or one beyond the list. It halves, since fixes can be dense. */
function endOfStretch(fixes: Fix[], from: number, step: 1 | -1): number {
  const timeOf = (index: number) => (fixes[index] as Fix).t;
  let near = from;
  let far = step > 0 ? fixes.length : -1;
  while (Math.abs(far - near) > 1) {
    const middle = (near + far) >> 1;
    if (Math.abs(timeOf(middle) - timeOf(from)) < STRETCH_MS) near = middle;
    else far = middle;
  }
  return far;
}

/** Up to `count` stretches of at least 5 s, leading away from `fixes[index]`. */
function stretchesFrom(fixes: Fix[], index: number, step: 1 | -1, count: number): Stretch[] {
  const stretches: Stretch[] = [];
  const origin = fixes[index] as Fix;
  for (let [at, start] = [index, origin]; stretches.length < count;) {
    at = endOfStretch(fixes, at, step);
    const end = fixes[at];
    if (!end) break;
    stretches.push({
      end,
      kmh: impliedKmh(start, end),
      seconds: Math.abs(end.t - origin.t) / 1000,
    });
    start = end;
  }
  return stretches;
}

const speedsOf = (stretches: Stretch[]) =>
  stretches.map(({ kmh }) => kmh).filter((kmh) => kmh <= MAX_KMH);

/** The stretch on each side that is this many away. */
const ring = ([behind, ahead]: Sides, index: number) =>
  [behind[index], ahead[index]].filter((stretch) => stretch !== undefined);

/** The lower median of the stretches close by, so that neither noise nor a jump can raise it. */
function deriveKmh(fix: Fix, sides: Sides): number {
  const close = sides.flatMap((side) =>
    side.filter(({ seconds }, index) => index === 0 || seconds <= DERIVE_WITHIN_S),
  );
  const speeds = speedsOf(close).sort((a, b) => a - b);
  // At either end of the track there are too few for a median.
  const isAtEnd = sides.some((side) => side.length < STRETCHES);
  const median = speeds[isAtEnd ? 0 : Math.floor((speeds.length - 1) / 2)] ?? 0;

  // At a steady speed, the noise of one stretch cancels that of the next.
  const mean = speeds.reduce((sum, kmh) => sum + kmh, 0) / speeds.length;
  const smoothed = median - mean < STEADY_WITHIN_KMH ? mean : median;

  // A fix beside the road lengthens both of its own stretches, so one without it must agree.
  const [before = fix, after = fix] = ring(sides, 0).map(({ end }) => end);
  const withoutFix = Math.max(impliedKmh(before, after), ...speedsOf(ring(sides, 1)));
  return Math.round(Math.min(median, smoothed, withoutFix) * 10) / 10;
}

/** How far a brief change of speed can lie from a stretch's average, going by the mark that it left there. */
function burstKmh(sides: Sides, extreme: typeof Math.max): number {
  const seconds = Math.min(...ring(sides, 0).map((stretch) => stretch.seconds));
  const mark = extreme(...speedsOf(ring(sides, 0))) - extreme(...speedsOf(ring(sides, 1)));
  return seconds * Math.min(BURST_KMH_PER_S, Math.abs(mark) / SHORTEST_BURST_S);
}

function liesBetween(kmh: number, speeds: number[], below = 0, above = 0): boolean {
  return (
    kmh >= Math.min(...speeds) - BELOW_TRACK_KMH - below &&
    kmh <= Math.max(...speeds) + ABOVE_TRACK_KMH + above
  );
}

function checkAgainstTrack(fix: Fix, sides: Sides): number {
  const [derived, beside] = [deriveKmh(fix, sides), speedsOf(ring(sides, 0))];
  if (fix.kmh === null || fix.kmh > MAX_KMH || beside.length === 0) return derived;

  // No road is shorter than the straight line, so a unit that is always below that reads low.
  const readsLow = ring(sides, 0).every(({ end, kmh }) => (end.kmh ?? 0) < kmh - BELOW_TRACK_KMH);
  const dip = readsLow ? 0 : burstKmh(sides, Math.min);
  const peak = Math.min(HIGHEST_BURST_KMH, burstKmh(sides, Math.max));
  return liesBetween(fix.kmh, [derived, ...beside], dip, peak) ? fix.kmh : derived;
}

/** Null while later fixes could still change the answer. */
function speedOf(fix: Fix, { fixes, next }: SpeedCheck, atEnd: boolean): number | null {
  const { kmh } = fix;
  if (kmh !== null && liesBetween(kmh, speedsOf(stretchesFrom(fixes, next, -1, 1)))) return kmh;

  const ahead = stretchesFrom(fixes, next, 1, STRETCHES);
  if (!atEnd && ahead.length < STRETCHES) return null;
  return checkAgainstTrack(fix, [stretchesFrom(fixes, next, -1, STRETCHES), ahead]);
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
  const oldest = stretchesFrom(check.fixes, check.next - 1, -1, STRETCHES)[STRETCHES - 1];
  if (oldest) check.next -= check.fixes.splice(0, check.fixes.indexOf(oldest.end)).length;
}
