import type { Point } from "../../geo/fix";
import {
  cleanInto,
  type FixCleaner,
  ignitionMattersFrom,
  newFixCleaner,
  type Sample,
} from "./fix-cleaner";
import { forgetIgnitionBefore, ignitionAt } from "./ignition";
import type { Movement, TripContext } from "./movement";
import { forgetSpentFixes } from "./speeds";
import { IDLING_ENDS_TRIP_AFTER_MS, TRIP_ENDS_AFTER_MS } from "./stops";
import { breakOff, newTripSplitter, splitTrips, type TripSplitter } from "./trip-splitter";

/**
 * All that the rules remember of the samples so far. It is small, plain JSON: the finder can resume
 * from a stored copy, and two equal copies give equal trips from there on.
 */
export type TripFinder = FixCleaner & {
  splitter: TripSplitter;
  heardMs: number;
  trackEndMs: number;
  /** Cuts that no point has passed yet. */
  cutsMs?: number[];
};

/** The time of the fix that ended a trip is its `settledMs`. This stands in until one does. */
export const UNSETTLED = Number.MAX_SAFE_INTEGER;

export type FoundTrip = Movement & {
  settledMs: number;
  /** If nothing more is heard, it is in progress until then. */
  openUntilMs: number | null;
};
export type FoundTrack = { points: Point[]; trips: FoundTrip[] };

export function newTripFinder(): TripFinder {
  return { ...newFixCleaner(), splitter: newTripSplitter(), heardMs: 0, trackEndMs: -UNSETTLED };
}

/** The oldest point that the splitter has not yet given to a trip, or stands at. */
function oldestPoint({ splitter: { movement, stop, recent, last } }: TripFinder): Point | null {
  return movement?.end ?? stop?.anchor ?? recent[0] ?? last;
}

function connect(
  finder: TripFinder,
  settledMs: () => number,
  found: FoundTrack = { points: [], trips: [] },
) {
  const context: TripContext = {
    ignition: finder.ignition,
    onPoint(point) {
      // A trip can begin at the very point where the one before ended.
      if (point.t > finder.trackEndMs) found.points.push(point);
      finder.trackEndMs = point.t;
    },
    onTrip: (trip) => found.trips.push({ ...trip, settledMs: settledMs(), openUntilMs: null }),
  };
  const cleaner = cleanInto(finder, (point) => {
    passCuts(finder, point, context);
    splitTrips(finder.splitter, point, context);
  });
  return { found, context, cleaner };
}

/** Ends the trip at a cut before this point. The next begins at its last point, so no distance is lost. */
function passCuts(finder: TripFinder, point: Point, context: TripContext) {
  const { cutsMs, splitter } = finder;
  if (!cutsMs?.some((ms) => ms < point.t)) return;
  const later = cutsMs.filter((ms) => ms >= point.t);
  finder.cutsMs = later.length > 0 ? later : undefined;
  breakOff(splitter, context);
  if (splitter.last) splitter.recent = [splitter.last];
}

function forgetPositions(finder: TripFinder) {
  const { ignition, heardMs } = finder;
  Object.assign(finder, newTripFinder(), { heardMs, cutsMs: undefined });
  finder.ignition.isWired = ignition.isWired;
}

/** Feeds samples in time order. What it returns is final: no later sample changes it. */
export function feed(finder: TripFinder, samples: Sample[]): FoundTrack {
  const settledMs = () => finder.heardMs;
  let { found, context, cleaner } = connect(finder, settledMs);
  for (const sample of samples) {
    finder.heardMs = sample.t;
    cleaner.take(sample, oldestPoint(finder));
    if (sample.boundary === "cut") finder.cutsMs = [...(finder.cutsMs ?? []), sample.t];
    if (sample.boundary !== "erased") continue;
    cleaner.flush();
    breakOff(finder.splitter, context);
    forgetPositions(finder);
    ({ context, cleaner } = connect(finder, settledMs, found));
  }
  forgetSpentFixes(finder.speeds);
  forgetIgnitionBefore(
    finder.ignition,
    ignitionMattersFrom(finder, oldestPoint(finder), finder.heardMs),
  );
  return found;
}

function openUntil({ end, carried }: Movement, { ignition, heardMs }: TripFinder): number {
  const aliveMs = !carried && ignitionAt(ignition, heardMs) ? heardMs : end.t;
  return Math.min(aliveMs + TRIP_ENDS_AFTER_MS, end.t + IDLING_ENDS_TRIP_AFTER_MS);
}

/** What the rest amounts to if nothing more comes. It uses the finder up. */
export function conclude(finder: TripFinder): FoundTrack {
  const { found, context, cleaner } = connect(finder, () => UNSETTLED);
  cleaner.flush();
  const ended = found.trips.length;
  breakOff(finder.splitter, context);
  const open = found.trips.slice(ended).at(-1);
  if (open) open.openUntilMs = openUntil(open, finder);
  return found;
}

/** No trip that is still to be found can begin before this. */
export function earliestStartMs({ splitter, outliers, heardMs }: TripFinder): number {
  const { movement, stop, recent } = splitter;
  return (movement?.start ?? stop?.anchor ?? recent[0])?.t ?? (outliers.lastFixMs ? 0 : heardMs);
}

/** While the vehicle stands between two trips: the time from which the next would begin. */
export function parkedAtMs({ splitter: { movement, stop } }: TripFinder): number | undefined {
  return movement ? undefined : stop?.leaving[0].t;
}

export function rememberedFixes({ detour, speeds, splitter }: TripFinder): number {
  const { recent, stop } = splitter;
  return detour.fixes.length + speeds.fixes.length + recent.length + (stop?.leaving.length ?? 0);
}
