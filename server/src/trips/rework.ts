import type { Point } from "../geo/fix";
import {
  type Checkpoint,
  isFirstFormat,
  type NewCheckpoint,
  parseFinder,
  rememberedTimes,
  resumeFinder,
} from "./checkpoint";
import type { Sample } from "./rules/fix-cleaner";
import type { TimeSpan } from "./rules/ignition";
import {
  conclude,
  earliestStartMs,
  type FoundTrip,
  feed,
  parkedAtMs,
  rememberedFixes,
  type TripFinder,
  UNSETTLED,
} from "./rules/trip-finder";

const MIN_CHECKPOINT_SAMPLES = 32;
const MAX_CHECKPOINT_SAMPLES = 200;
// Every checkpoint of a parked year remembers where that began, so they can all change.
const PAUSE_AFTER_SAMPLES = 20_000;

/** Times between which a vehicle got new samples. */
export type NewSpan = TimeSpan & { vehicleId: string };

/**
 * One vehicle's trips being found again, from the last checkpoint before its new samples. It stops at
 * the first checkpoint behind them that comes out as it was, so the work never spans the history.
 */
export type Rework = {
  span: NewSpan;
  finder: TripFinder;
  resumedAtMs: number;
  /** No trip that it finds can begin before this. */
  earliestStartMs: number;
  /** The time of the last sample fed, or UNSETTLED once all are. */
  reachedMs: number;
  done: boolean;
  /** It stopped short, and a new span must carry on from `reachedMs`. */
  isPaused: boolean;
  samplesBeyondSpan: number;
  trips: FoundTrip[];
  /** The times of the fixes fed, but for those that version 1.0.0 stored. */
  newFixMs: number[];
};

export function beginRework(span: NewSpan, checkpoint: Checkpoint | undefined): Rework {
  const { finder, atMs } = resumeFinder(checkpoint);
  return {
    span,
    finder,
    earliestStartMs: earliestStartMs(finder),
    resumedAtMs: atMs,
    reachedMs: atMs,
    done: false,
    isPaused: false,
    samplesBeyondSpan: 0,
    trips: [],
    newFixMs: [],
  };
}

/**
 * A checkpoint of the first format never comes out as it was. It can stand once neither it nor the
 * rework is in a trip that began before the last new sample, and it remembers no fix that may have
 * been erased. Returns the track up to it if so.
 */
function joinFirstFormat({ finder, span }: Rework, stored: string, points: Point[]) {
  const [ours, theirs] = [finder, parseFinder(stored)].map(({ splitter }) => {
    const { movement, stop, recent } = splitter;
    const openSinceMs = (movement?.start ?? stop?.leaving[0] ?? recent[0])?.t ?? 0;
    return { isPast: openSinceMs > span.toMs, trackEndMs: movement?.end.t ?? openSinceMs - 1 };
  });
  if (!ours?.isPast || !theirs?.isPast) return null;
  const known = rememberedTimes(JSON.stringify(finder));
  if (rememberedTimes(stored).some((t) => t <= span.toMs && !known.includes(t))) return null;
  return [...points, ...conclude(finder).points].filter(({ t }) => t <= theirs.trackEndMs);
}

/** Between trips, those found so far and those stored for later can't overlap. */
function shouldPause({ finder, samplesBeyondSpan }: Rework, stored: string | undefined): boolean {
  if (!stored || samplesBeyondSpan < PAUSE_AFTER_SAMPLES) return false;
  return parkedAtMs(finder) !== undefined && parkedAtMs(finder) === parkedAtMs(parseFinder(stored));
}

export type ReworkPage = {
  samples: Sample[];
  checkpoints: Checkpoint[];
  isPack: boolean;
  isLast: boolean;
};

/** Feeds the next samples, and returns the checkpoints to write: the old ones among them, and new ones. */
export function advanceRework(rework: Rework, page: ReworkPage): NewCheckpoint[] {
  const { finder, span } = rework;
  const storedAt = new Map(page.checkpoints.map((each) => [each.atMs, each.finder]));
  const written: NewCheckpoint[] = [];
  const unfed: Sample[] = [];

  for (const sample of page.samples) {
    unfed.push(sample);
    if ("lat" in sample && sample.ignition !== null) rework.newFixMs.push(sample.t);
    const stored = storedAt.get(sample.t);
    if (sample.t > span.toMs) rework.samplesBeyondSpan += 1;
    const isDue = stored !== undefined || (!page.isPack && unfed.length >= MAX_CHECKPOINT_SAMPLES);
    if (!isDue && sample !== page.samples.at(-1)) continue;

    const fed = unfed.splice(0);
    const { points, trips } = feed(finder, fed);
    rework.trips.push(...trips);
    rework.reachedMs = sample.t;
    // A short tail is cheaper to feed again next time than to store.
    const isShort = fed.length < Math.max(MIN_CHECKPOINT_SAMPLES, rememberedFixes(finder) / 4);
    if (!isDue && page.isLast && isShort) break;

    const joined = stored && isFirstFormat(stored) && joinFirstFormat(rework, stored, points);
    const state = joined ? stored : JSON.stringify(finder);
    written.push({
      vehicleId: span.vehicleId,
      atMs: sample.t,
      finder: state,
      points: joined || points,
      sampleCount: fed.length,
    });
    rework.isPaused = stored !== state && shouldPause(rework, stored);
    rework.done = rework.isPaused || (sample.t >= span.toMs && stored === state);
    if (rework.done) return written;
  }

  if (page.isLast) {
    rework.trips.push(...conclude(finder).trips);
    rework.reachedMs = UNSETTLED;
    rework.done = true;
  }
  return written;
}
