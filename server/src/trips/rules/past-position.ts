import { type Coordinates, DAY_MS, MINUTE_MS } from "@vanwarden/contract";
import { apartM } from "../../geo/distance";
import type { Point } from "../../geo/fix";
import { isRepeat, ORDINARY_GAP_MS, reportsRest, reportsTravel } from "./evidence";
import { cleanInto, type Sample } from "./fix-cleaner";
import { type IgnitionLog, stayedOff, type TimeSpan, timeOnMs } from "./ignition";
import { TRIP_BEYOND_M } from "./movement";
import { STANDING_AFTER_MS, TRIP_ENDS_AFTER_MS } from "./stops";
import type { TripFinder } from "./trip-finder";

// A fine may rest on the answer, so no speed is made up for the middle of a longer silence.
const INTERPOLATE_WITHIN_MS = 3 * MINUTE_MS;
// Into a garage and out again, the ignition is on without a fix.
const PARKING_TAKES_MS = 3 * MINUTE_MS;

export type PositionEstimate = Coordinates & {
  status: "driving" | "parked";
  kmh: number;
  fixMs: number;
};

/** A fine names a minute, not a second. */
export function minuteOf(at: number): TimeSpan {
  const fromMs = Math.floor(at / MINUTE_MS) * MINUTE_MS;
  return { fromMs, toMs: fromMs + MINUTE_MS - 1 };
}

function pointsInMinute(points: Point[], at: number): Point[] {
  const { fromMs, toMs } = minuteOf(at);
  return points.filter(({ t }) => t >= fromMs && t <= toMs);
}

/** Null where the track shows nothing but the speed at `at` itself. */
export function speedsInMinute(points: Point[], at: number, kmh: number) {
  const speeds = pointsInMinute(points, at).map((point) => point.kmh);
  return speeds.length > 0
    ? { min: Math.min(kmh, ...speeds), max: Math.max(kmh, ...speeds) }
    : null;
}

function drivingBetween(before: Point, after: Point, at: number): PositionEstimate {
  const share = before === after ? 0 : (at - before.t) / (after.t - before.t);
  const wrap = (degrees: number) => degrees - 360 * Math.round(degrees / 360);
  return {
    status: "driving",
    lat: before.lat + (after.lat - before.lat) * share,
    lon: wrap(before.lon + wrap(after.lon - before.lon) * share),
    kmh: Math.round((before.kmh + (after.kmh - before.kmh) * share) * 10) / 10,
    fixMs: (share <= 0.5 ? before : after).t,
  };
}

/** "standing" where the track shows no movement, which `findParking` must still bear out. */
export function whereOnTrack(points: Point[], at: number): PositionEstimate | "standing" | null {
  const [before, after] = [points.findLast(({ t }) => t <= at), points.find(({ t }) => t >= at)];
  if (!before || !after) return "standing";
  const gapMs = after.t - before.t;
  if (gapMs >= STANDING_AFTER_MS && isRepeat(before, after)) return "standing";
  if (gapMs <= INTERPOLATE_WITHIN_MS) return drivingBetween(before, after, at);

  const seen = pointsInMinute([before, after], at).find(reportsTravel);
  return seen ? drivingBetween(seen, seen, at) : null;
}

function stayedBetween(before: Point, after: Point, ignition: IgnitionLog): boolean {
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
  let before = finder.splitter.last;
  let after: Point | null = null;
  const cleaner = cleanInto(finder, (point) => {
    if (point.t <= at) before = point;
    else after ??= point;
  });

  return {
    /** True once later samples can't change the answer. */
    take: (samples: Sample[]) =>
      samples.some((sample) => {
        cleaner.take(sample, before);
        return after;
      }),

    conclude(): PositionEstimate | null {
      cleaner.flush();
      if (!before) return null;
      const { ignition } = finder;
      const stood =
        (after && stayedBetween(before, after, ignition)) ||
        stillStands(before, after, at, ignition);
      const { lat, lon, t } = before;
      return stood ? { status: "parked", lat, lon, kmh: 0, fixMs: t } : null;
    },
  };
}
