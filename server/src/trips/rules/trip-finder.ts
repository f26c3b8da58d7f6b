import { type Detour, emptyDetour, releaseDetour, skipDetours } from "./detours";
import { type Fix, type MaybeLeap, type Point, ROLLING_KMH, reportsRest } from "./fix";
import {
  breakOff,
  emptyJourney,
  type Journey,
  type JourneyOutput,
  type Movement,
  travel,
} from "./journey";
import { emptySieve, releaseHeld, type Sieve, sift } from "./sieve";
import { emptySpeedCheck, forgetSpentFixes, releaseSpeeds, type SpeedCheck } from "./speeds";
import { staysNear } from "./standing";

/**
 * All that the rules remember of the fixes so far. It is small, plain JSON: the finder can resume
 * from a stored copy, and two equal copies give equal trips from there on.
 */
export type TripFinder = { sieve: Sieve; detour: Detour; speeds: SpeedCheck; journey: Journey };

/** The time of the fix that ended a trip is its `settledMs`. This stands in until one does. */
export const UNSETTLED = Number.MAX_SAFE_INTEGER;

export type FoundTrip = Movement & { settledMs: number };
export type Findings = { points: Point[]; trips: FoundTrip[] };

export function newTripFinder(): TripFinder {
  return {
    sieve: emptySieve(),
    detour: emptyDetour(),
    speeds: emptySpeedCheck(),
    journey: emptyJourney(),
  };
}

function connect({ sieve, detour, speeds, journey }: TripFinder, settledMs: () => number) {
  const findings: Findings = { points: [], trips: [] };
  const output: JourneyOutput = {
    onPoint: (point) => findings.points.push(point),
    onTrip: (trip) => findings.trips.push({ ...trip, settledMs: settledMs() }),
  };
  const toJourney = (point: Point & MaybeLeap) => travel(journey, point, output);
  const toSpeeds = (fix: Fix & MaybeLeap) => speeds.fixes.push(fix);
  const toDetour = (fix: Fix & MaybeLeap) => skipDetours(detour, fix, toSpeeds);
  return {
    findings,
    output,
    take(fix: Fix) {
      sift(sieve, fix, toDetour);
      releaseSpeeds(speeds, toJourney, false);
    },
    flush(withLastFix: boolean) {
      if (withLastFix) releaseHeld(sieve, toDetour);
      releaseDetour(detour, toSpeeds);
      releaseSpeeds(speeds, toJourney, true);
    },
  };
}

/** Feeds fixes in time order. What it returns is final: no later fix changes it. */
export function feed(finder: TripFinder, fixes: Fix[]): Findings {
  let now = 0;
  const { findings, take } = connect(finder, () => now);
  for (const fix of fixes) {
    now = fix.t;
    take(fix);
  }
  forgetSpentFixes(finder.speeds);
  return findings;
}

/** Nothing vouches for the last fix yet, and a parked vehicle's stray must not show as a trip. */
function mayEndOnStray({
  sieve: { passed, held },
  speeds,
  journey: { stand },
}: TripFinder): boolean {
  if (!passed || !held || (held.kmh ?? 0) >= ROLLING_KMH) return false;
  if (stand && staysNear(stand.anchor, [passed])) return true;
  // A towed vehicle may report rest all the way, so that counts only after it has reported speed.
  const hasStopped =
    reportsRest(passed) && speeds.fixes.some(({ kmh }) => Number(kmh) >= ROLLING_KMH);
  return hasStopped && !staysNear(passed, [held]);
}

/** What the rest amounts to if no more fixes come. It uses the finder up. */
export function conclude(finder: TripFinder): Findings {
  const { findings, output, flush } = connect(finder, () => UNSETTLED);
  flush(!mayEndOnStray(finder));
  breakOff(finder.journey, output);
  return findings;
}

export function rememberedFixes({ speeds, journey }: TripFinder): number {
  return speeds.fixes.length + journey.recent.length + (journey.stand?.leaving.length ?? 0);
}
