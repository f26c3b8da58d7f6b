import type { Fix, Point } from "../geo/fix";
import type { NewSpan } from "./fix-inbox";
import {
  conclude,
  type FoundTrip,
  feed,
  newTripFinder,
  rememberedFixes,
  type TripFinder,
  UNSETTLED,
} from "./rules/trip-finder";

const MIN_CHECKPOINT_FIXES = 32;
const MAX_CHECKPOINT_FIXES = 200;

export type Checkpoint = { atMs: number; finder: string };
export type NewCheckpoint = Checkpoint & { vehicleId: string; points: Point[] };

/**
 * One vehicle's trips being found again, from the last checkpoint before its new fixes. It stops at
 * the first checkpoint behind them that comes out as it was, so the work never spans the history.
 */
export type Rework = {
  span: NewSpan;
  finder: TripFinder;
  resumedAtMs: number;
  /** No trip that it finds can begin before this. */
  earliestStartMs: number;
  /** The time of the last fix fed, or UNSETTLED once all are. */
  reachedMs: number;
  done: boolean;
  trips: FoundTrip[];
};

export function resumeFinder(checkpoint: Checkpoint | null | undefined) {
  const finder: TripFinder = checkpoint ? JSON.parse(checkpoint.finder) : newTripFinder();
  return { finder, atMs: checkpoint?.atMs ?? -1 };
}

export function beginRework(span: NewSpan, checkpoint: Checkpoint | undefined): Rework {
  const { finder, atMs } = resumeFinder(checkpoint);
  const { movement, stop, recent } = finder.splitter;
  const earliestStartMs = (movement?.start ?? stop?.anchor ?? recent[0])?.t ?? 0;
  return {
    span,
    finder,
    earliestStartMs,
    resumedAtMs: atMs,
    reachedMs: atMs,
    done: false,
    trips: [],
  };
}

export type ReworkPage = { fixes: Fix[]; checkpoints: Checkpoint[]; isLast: boolean };

/** Feeds the next fixes, and returns the checkpoints to write: the old ones among them, and new ones. */
export function advanceRework(rework: Rework, page: ReworkPage): NewCheckpoint[] {
  const { finder, span } = rework;
  const stored = new Map(page.checkpoints.map((each) => [each.atMs, each.finder]));
  const written: NewCheckpoint[] = [];
  const unfed: Fix[] = [];

  for (const fix of page.fixes) {
    unfed.push(fix);
    const endsPage = fix === page.fixes.at(-1);
    const isDue = stored.has(fix.t) || unfed.length >= MAX_CHECKPOINT_FIXES;
    if (!isDue && !endsPage) continue;

    const fed = unfed.splice(0);
    const { points, trips } = feed(finder, fed);
    rework.trips.push(...trips);
    rework.reachedMs = fix.t;
    // A short tail is cheaper to feed again next time than to store.
    const isShort = fed.length < Math.max(MIN_CHECKPOINT_FIXES, rememberedFixes(finder) / 4);
    if (!isDue && page.isLast && isShort) break;

    const state = JSON.stringify(finder);
    written.push({ vehicleId: span.vehicleId, atMs: fix.t, finder: state, points });
    rework.done = fix.t >= span.toMs && stored.get(fix.t) === state;
    if (rework.done) return written;
  }

  if (page.isLast) {
    rework.trips.push(...conclude(finder).trips);
    rework.reachedMs = UNSETTLED;
    rework.done = true;
  }
  return written;
}
