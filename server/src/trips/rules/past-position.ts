import { type Coordinates, MINUTE_MS } from "@vanwarden/contract";
import type { Point } from "../../geo/fix";
import { between, isRepeat, reportsTravel } from "./evidence";
import type { TimeSpan } from "./ignition";
import { STANDING_AFTER_MS } from "./stops";

// A fine may rest on the answer, so no speed is made up for the middle of a longer silence.
const INTERPOLATE_WITHIN_MS = 3 * MINUTE_MS;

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
  return {
    status: "driving",
    ...between(before, after, share),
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
