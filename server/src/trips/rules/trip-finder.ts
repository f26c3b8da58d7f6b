import { type Fix, type MaybeJump, type Point, ROLLING_KMH, reportsRest } from "../../geo/fix";
import { type Detour, emptyDetour, releaseDetour, skipDetours } from "./detours";
import {
  filterOutliers,
  newOutlierFilter,
  type OutlierFilter,
  releaseHeld,
} from "./outlier-filter";
import { emptySpeedCheck, forgetSpentFixes, releaseSpeeds, type SpeedCheck } from "./speeds";
import { staysNear } from "./stops";
import {
  breakOff,
  type Movement,
  newTripSplitter,
  splitTrips,
  type TripOutput,
  type TripSplitter,
} from "./trip-splitter";

/**
 * All that the rules remember of the fixes so far. It is small, plain JSON: the finder can resume
 * from a stored copy, and two equal copies give equal trips from there on.
 */
export type TripFinder = {
  outliers: OutlierFilter;
  detour: Detour;
  speeds: SpeedCheck;
  splitter: TripSplitter;
};

/** The time of the fix that ended a trip is its `settledMs`. This stands in until one does. */
export const UNSETTLED = Number.MAX_SAFE_INTEGER;

export type FoundTrip = Movement & { settledMs: number };
export type FoundTrack = { points: Point[]; trips: FoundTrip[] };

export function newTripFinder(): TripFinder {
  return {
    outliers: newOutlierFilter(),
    detour: emptyDetour(),
    speeds: emptySpeedCheck(),
    splitter: newTripSplitter(),
  };
}

function connect({ outliers, detour, speeds, splitter }: TripFinder, settledMs: () => number) {
  const found: FoundTrack = { points: [], trips: [] };
  const output: TripOutput = {
    onPoint: (point) => found.points.push(point),
    onTrip: (trip) => found.trips.push({ ...trip, settledMs: settledMs() }),
  };
  const toSplitter = (point: Point & MaybeJump) => splitTrips(splitter, point, output);
  const toSpeeds = (fix: Fix & MaybeJump) => speeds.fixes.push(fix);
  const toDetour = (fix: Fix & MaybeJump) => skipDetours(detour, fix, toSpeeds);
  return {
    found,
    output,
    take(fix: Fix) {
      filterOutliers(outliers, fix, toDetour);
      releaseSpeeds(speeds, toSplitter, false);
    },
    flush(withLastFix: boolean) {
      if (withLastFix) releaseHeld(outliers, toDetour);
      releaseDetour(detour, toSpeeds);
      releaseSpeeds(speeds, toSplitter, true);
    },
  };
}

/** Feeds fixes in time order. What it returns is final: no later fix changes it. */
export function feed(finder: TripFinder, fixes: Fix[]): FoundTrack {
  let now = 0;
  const { found, take } = connect(finder, () => now);
  for (const fix of fixes) {
    now = fix.t;
    take(fix);
  }
  forgetSpentFixes(finder.speeds);
  return found;
}

/** Nothing vouches for the last fix yet, and a parked vehicle's stray must not show as a trip. */
function mayEndOnStray({
  outliers: { passed, held },
  speeds,
  splitter: { stop },
}: TripFinder): boolean {
  if (!passed || !held || (held.kmh ?? 0) >= ROLLING_KMH) return false;
  if (stop && staysNear(stop.anchor, [passed])) return true;
  // A towed vehicle may report rest all the way, so that counts only after it has reported speed.
  const hasStopped =
    reportsRest(passed) && speeds.fixes.some(({ kmh }) => Number(kmh) >= ROLLING_KMH);
  return hasStopped && !staysNear(passed, [held]);
}

/** What the rest amounts to if no more fixes come. It uses the finder up. */
export function conclude(finder: TripFinder): FoundTrack {
  const { found, output, flush } = connect(finder, () => UNSETTLED);
  flush(!mayEndOnStray(finder));
  breakOff(finder.splitter, output);
  return found;
}

export function rememberedFixes({ speeds, splitter }: TripFinder): number {
  return speeds.fixes.length + splitter.recent.length + (splitter.stop?.leaving.length ?? 0);
}
