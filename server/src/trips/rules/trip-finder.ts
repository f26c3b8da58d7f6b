import type { Fix, MaybeLeap, Point } from "./fix";
import {
  breakOff,
  emptyJourney,
  type Journey,
  type JourneyOutput,
  type Movement,
  travel,
} from "./journey";
import { emptySieve, releaseHeld, type Sieve, sift } from "./sieve";
import { checkSpeed, emptySpeedCheck, releaseSpeeds, type SpeedCheck } from "./speeds";
import { ROLLING_KMH } from "./standing";

/**
 * All that the rules remember of the fixes so far. It is small, plain JSON: the finder can resume
 * from a stored copy, and two equal copies give equal trips from there on.
 */
export type TripFinder = { sieve: Sieve; speeds: SpeedCheck; journey: Journey };

/** The time of the fix that ended a trip is its `settledMs`. This stands in until one does. */
export const UNSETTLED = Number.MAX_SAFE_INTEGER;

export type FoundTrip = Movement & { settledMs: number };
export type Findings = { points: Point[]; trips: FoundTrip[] };

export function newTripFinder(): TripFinder {
  return { sieve: emptySieve(), speeds: emptySpeedCheck(), journey: emptyJourney() };
}

function connect({ speeds, journey }: TripFinder, settledMs: () => number) {
  const findings: Findings = { points: [], trips: [] };
  const output: JourneyOutput = {
    onPoint: (point) => findings.points.push(point),
    onTrip: (trip) => findings.trips.push({ ...trip, settledMs: settledMs() }),
  };
  const toJourney = (point: Point & MaybeLeap) => travel(journey, point, output);
  const toSpeeds = (fix: Fix & MaybeLeap) => checkSpeed(speeds, fix, toJourney);
  return { findings, output, toJourney, toSpeeds };
}

/** Feeds fixes in time order. What it returns is final: no later fix changes it. */
export function feed(finder: TripFinder, fixes: Fix[]): Findings {
  let now = 0;
  const { findings, toSpeeds } = connect(finder, () => now);
  for (const fix of fixes) {
    now = fix.t;
    sift(finder.sieve, fix, toSpeeds);
  }
  return findings;
}

/** What the rest amounts to if no more fixes come. It uses the finder up. */
export function conclude(finder: TripFinder): Findings {
  const { sieve, speeds, journey } = finder;
  const { findings, output, toJourney, toSpeeds } = connect(finder, () => UNSETTLED);

  // Nothing vouches for the last fix yet, and a parked vehicle's stray must not show as a trip.
  const isParked = journey.stand !== null && (sieve.held?.kmh ?? 0) < ROLLING_KMH;
  if (!isParked) releaseHeld(sieve, toSpeeds);
  releaseSpeeds(speeds, toJourney, true);
  if (isParked && journey.stand === null) {
    releaseHeld(sieve, toSpeeds);
    releaseSpeeds(speeds, toJourney, true);
  }
  breakOff(journey, output);
  return findings;
}

export function rememberedFixes({ speeds, journey }: TripFinder): number {
  return speeds.fixes.length + journey.recent.length + (journey.stand?.leaving.length ?? 0);
}
