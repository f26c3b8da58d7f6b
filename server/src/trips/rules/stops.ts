import { HOUR_MS, MINUTE_MS } from "@vanwarden/contract";
import { apartM } from "../../geo/distance";
import { impliedKmh, type Point } from "../../geo/fix";
import { ROLLING_KMH } from "./evidence";
import { type IgnitionLog, timeOnMs } from "./ignition";

export const STANDING_AFTER_MS = 2 * MINUTE_MS;
export const TRIP_ENDS_AFTER_MS = 15 * MINUTE_MS;
export const IDLING_ENDS_TRIP_AFTER_MS = HOUR_MS;

// Inside the 100 m, this and the speed tell the last and first metres of a drive from drift.
const AT_REST_WITHIN_M = 25;

export type Stop = {
  /** Where and when the vehicle came to rest. */
  anchor: Point;
  /** The time of the first fix after that. */
  restingAt: number;
  /** The last fix at rest, and any since that look like pulling away. */
  leaving: [Point, ...Point[]];
};

/** Standing ends a trip after 15 minutes, or as soon after as the ignition is not on, or after an hour. */
export function endsTrip(anchor: Point, untilMs: number, ignition: IgnitionLog): boolean {
  const overdueMs = untilMs - anchor.t - TRIP_ENDS_AFTER_MS;
  if (overdueMs < 0) return false;
  if (untilMs - anchor.t >= IDLING_ENDS_TRIP_AFTER_MS) return true;
  return timeOnMs(ignition, untilMs - overdueMs - 1, untilMs) <= overdueMs;
}

/** `recent` has stayed near `first` for two minutes, but may begin with rolling to a halt. */
export function arrivalIndex(recent: Point[], first: Point, last: Point): number {
  const index = recent.findIndex((point) => apartM(point, last) <= AT_REST_WITHIN_M);
  const approach = recent.slice(1, index + 1);
  const rolled =
    impliedKmh(first, approach.at(-1) ?? first) >= ROLLING_KMH &&
    approach.some((point) => point.kmh >= ROLLING_KMH);
  return rolled ? index : 0;
}

export function keepStanding(stop: Stop, point: Point): void {
  const pullsAway =
    point.kmh >= ROLLING_KMH &&
    apartM(stop.anchor, point) > AT_REST_WITHIN_M &&
    impliedKmh(stop.leaving[0], point) >= ROLLING_KMH;
  if (pullsAway) stop.leaving.push(point);
  else stop.leaving = [point];
}

/** A halt within a trip, pinned to its anchor so that drift adds no distance. */
export function haltPoints({ anchor, restingAt, leaving: [lastAtRest] }: Stop): Point[] {
  return [...new Set([restingAt, lastAtRest.t])]
    .filter((t) => t > anchor.t && t <= lastAtRest.t)
    .map((t) => ({ t, lat: anchor.lat, lon: anchor.lon, kmh: 0 }));
}
