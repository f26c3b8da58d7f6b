import { DAY_MS, MINUTE_MS } from "@vanwarden/contract";
import { apartM } from "../../geo/distance";
import { type Fix, impliedKmh, type Point } from "../../geo/fix";
import { FREQUENT_WITHIN_MS, toWholeSteps } from "./coarsen";
import { isNear, isRepeat, ORDINARY_GAP_MS, reportsRest, reportsTravel } from "./evidence";
import { cleanInto, type Sample } from "./fix-cleaner";
import { type IgnitionLog, ignitionAt, stayedOff, timeOnMs, wasEverOff } from "./ignition";
import { TRIP_BEYOND_M } from "./movement";
import type { PositionEstimate } from "./past-position";
import { IDLING_ENDS_TRIP_AFTER_MS, TRIP_ENDS_AFTER_MS } from "./stops";
import type { TripFinder } from "./trip-finder";

// Into a garage and out again, the ignition is on without a fix.
const PARKING_TAKES_MS = 3 * MINUTE_MS;
// One missed fix doubles the step that follows it.
const CATCHING_UP_FACTOR = 1.5;

/** Fixes at exactly one position, and the first that lies elsewhere. */
type Repeats = { sinceMs: number; last: Point | null; next: Point | null };

function followRepeats(repeats: Repeats, point: Point, at: number) {
  if (repeats.next) return;
  if (repeats.last && isRepeat(repeats.last, point)) repeats.last = point;
  else if (point.t <= at) Object.assign(repeats, { sinceMs: point.t, last: point });
  else repeats.next = point;
}

function mayBeFrozen({ sinceMs, last }: Repeats, ignition: IgnitionLog): boolean {
  if (!last || last.t === sinceMs || last.t - sinceMs >= IDLING_ENDS_TRIP_AFTER_MS) return false;
  return !wasEverOff(ignition, sinceMs, last.t);
}

/** Without speeds, only the way on tells a halt from a frozen position. Until then, the engine does. */
function seemsFrozen(repeats: Repeats, ignition: IgnitionLog): boolean {
  const { last, next } = repeats;
  if (!last || !mayBeFrozen(repeats, ignition)) return false;
  if (!next) return ignitionAt(ignition, last.t) === true;
  return !isNear(last, next) && impliedKmh(last, next) > CATCHING_UP_FACTOR * next.kmh;
}

export function stayedBetween(before: Fix, after: Fix, ignition: IgnitionLog): boolean {
  if (apartM(before, after) >= TRIP_BEYOND_M) return false;
  if (after.t - before.t <= ORDINARY_GAP_MS) return true;
  const [fromMs, toMs] = [before.t + PARKING_TAKES_MS, after.t - PARKING_TAKES_MS];
  if (stayedOff(ignition, fromMs, toMs)) return true;
  if (timeOnMs(ignition, fromMs, toMs) > 0) return false;
  return after.t - before.t <= DAY_MS && !reportsTravel(before);
}

/** A fix at rest speaks for a short while, unless the engine has run or the vehicle turns up elsewhere. */
function stillStands(before: Point, after: Point | null, at: number, ignition: IgnitionLog) {
  const ageMs = at - before.t;
  if (!reportsRest(before) || ageMs > TRIP_ENDS_AFTER_MS) return false;
  if (stayedOff(ignition, before.t, at)) return true;
  return ageMs <= MINUTE_MS || (!after && timeOnMs(ignition, before.t, at) === 0);
}

/** Looks for evidence that the vehicle stood at `at`, in the samples that follow an earlier finder. */
export function findParking(finder: TripFinder, at: number) {
  const { ignition, splitter } = finder;
  let before = splitter.last;
  let after: Point | null = null;
  let hasSpeeds = typeof finder.outliers.held?.kmh === "number";
  let predatesIgnition = false;
  const repeats: Repeats = { sinceMs: splitter.repeatedSinceMs, last: before, next: null };
  const cleaner = cleanInto(finder, (point) => {
    if (point.t <= at) before = point;
    else after ??= point;
    followRepeats(repeats, point, at);
  });

  return {
    /** True once later samples can't change the answer. */
    take: (samples: Sample[]) =>
      samples.some((sample) => {
        if (sample.boundary === "erased") {
          cleaner.flush();
          if (sample.t > at) return true;
          before = repeats.last = null;
        }
        hasSpeeds ||= "kmh" in sample && sample.kmh !== null;
        predatesIgnition ||= sample.ignition === null;
        cleaner.take(sample, before);
        return after && (hasSpeeds || repeats.next || !mayBeFrozen(repeats, ignition));
      }),

    conclude(): PositionEstimate | null {
      cleaner.flush();
      if (!before || (!hasSpeeds && seemsFrozen(repeats, ignition))) return null;
      const stood =
        (after && stayedBetween(before, after, ignition)) ||
        stillStands(before, after, at, ignition);
      // Rounded where packing may do so, which then changes no answer.
      const isFrequent = after && after.t - before.t < FREQUENT_WITHIN_MS;
      const { lat, lon } = isFrequent && !predatesIgnition ? toWholeSteps(before) : before;
      return stood ? { status: "parked", lat, lon, kmh: 0, fixMs: before.t } : null;
    },
  };
}
