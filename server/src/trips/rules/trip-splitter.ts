import { MINUTE_MS } from "@vanwarden/contract";
import { apartM, geodesicM } from "../../geo/distance";
import { impliedKmh, isReachable, type MaybeJump, type Point, ROLLING_KMH } from "../../geo/fix";
import {
  arrivalIndex,
  haltPoints,
  keepStanding,
  STANDING_AFTER_MS,
  type Stop,
  staysNear,
} from "./stops";

export const TRIP_ENDS_AFTER_MS = 15 * MINUTE_MS;
export const TRIP_BEYOND_M = 200;
const GAP_CROSSING_KMH = 20;
// A receiver in a tunnel repeats its last position for a while, and then catches up at once.
const FROZEN_FOR_MS = 2 * MINUTE_MS;

export type Movement = {
  start: Point;
  end: Point;
  distanceM: number;
  maxKmh: number;
  /** It has got far enough from its start to count. */
  isTrip: boolean;
  /** Earlier fixes confirm where it began. */
  leftAStop: boolean;
};

/** Cuts checked points into trips. */
export type TripSplitter = {
  last: Point | null;
  /** While moving: the latest points, which may yet turn out to be the start of a stop. */
  recent: Point[];
  stop: Stop | null;
  movement: Movement | null;
};

export type TripOutput = { onPoint(point: Point): void; onTrip(trip: Movement): void };

export function newTripSplitter(): TripSplitter {
  return { last: null, recent: [], stop: null, movement: null };
}

function extend(splitter: TripSplitter, points: Point[], output: TripOutput) {
  for (const point of points) {
    splitter.movement ??= {
      start: point,
      end: point,
      distanceM: 0,
      maxKmh: 0,
      isTrip: false,
      leftAStop: splitter.stop !== null,
    };
    const { movement } = splitter;
    movement.distanceM += geodesicM(movement.end, point);
    movement.maxKmh = Math.max(movement.maxKmh, point.kmh);
    movement.isTrip ||= apartM(movement.start, point) >= TRIP_BEYOND_M;
    movement.end = point;
    output.onPoint(point);
  }
}

function endMovement(splitter: TripSplitter, output: TripOutput) {
  if (splitter.movement?.isTrip) output.onTrip(splitter.movement);
  splitter.movement = null;
}

/** Ends whatever is under way at the last point, as when nothing more is heard. */
export function breakOff(splitter: TripSplitter, output: TripOutput): void {
  extend(splitter, splitter.recent.splice(0), output);
  endMovement(splitter, output);
  splitter.stop = null;
}

function whileStanding(splitter: TripSplitter, stop: Stop, point: Point, output: TripOutput) {
  keepStanding(stop, point);
  if (point.t - stop.anchor.t >= TRIP_ENDS_AFTER_MS) endMovement(splitter, output);
}

function pullAway(splitter: TripSplitter, stop: Stop, output: TripOutput) {
  const [lastAtRest, ...rolling] = stop.leaving;
  extend(splitter, [...(splitter.movement ? haltPoints(stop) : [lastAtRest]), ...rolling], output);
  splitter.stop = null;
}

function whileMoving(splitter: TripSplitter, point: Point, output: TripOutput) {
  const { recent } = splitter;
  recent.push(point);
  while (recent[0] && !staysNear(recent[0], [point])) {
    extend(splitter, recent.splice(0, 1), output);
  }

  for (let [first] = recent; first && point.t - first.t >= STANDING_AFTER_MS; [first] = recent) {
    if (staysNear(first, recent)) return comeToRest(splitter, first, point, output);
    extend(splitter, recent.splice(0, 1), output);
  }
}

/** The very first fix has no neighbour before it to show that it is a stray. */
function isFalseStart({ start, end, leftAStop }: Movement, anchor: Point): boolean {
  const isOneStep = start.t === end.t && anchor.t - start.t <= TRIP_ENDS_AFTER_MS;
  return isOneStep && !leftAStop && start.kmh < ROLLING_KMH;
}

function comeToRest(splitter: TripSplitter, first: Point, point: Point, output: TripOutput) {
  const approach = splitter.recent.splice(0, arrivalIndex(splitter.recent, first, point) + 1);
  const resting = splitter.recent.splice(0);
  const anchor = approach.at(-1) ?? first;
  if (splitter.movement && isFalseStart(splitter.movement, anchor)) splitter.movement = null;
  // A vehicle that was standing from the first fix on has not moved yet.
  if (splitter.movement) extend(splitter, approach, output);

  const stop: Stop = { anchor, restingAt: (resting[0] ?? anchor).t, leaving: [anchor] };
  splitter.stop = stop;
  for (const each of resting) whileStanding(splitter, stop, each, output);
}

/** Within a trip, a jump that the time since the freeze can explain was really driven. */
function catchesUp({ movement, stop }: TripSplitter, last: Point, point: Point): boolean {
  const frozenAt = Math.min(last.t - FROZEN_FOR_MS, stop?.anchor.t ?? last.t);
  return Boolean(movement?.isTrip) && isReachable({ ...last, t: frozenAt }, point);
}

function isSlowGap(last: Point, point: Point): boolean {
  return point.t - last.t > TRIP_ENDS_AFTER_MS && impliedKmh(last, point) < GAP_CROSSING_KMH;
}

export function splitTrips(
  splitter: TripSplitter,
  next: Point & MaybeJump,
  output: TripOutput,
): void {
  const point = { t: next.t, lat: next.lat, lon: next.lon, kmh: next.kmh };
  const { last } = splitter;
  if (last && (next.jump ? !catchesUp(splitter, last, point) : isSlowGap(last, point))) {
    breakOff(splitter, output);
    // A gap that ends where it began was a stop.
    if (staysNear(last, [point]))
      splitter.stop = { anchor: last, restingAt: point.t, leaving: [last] };
  }
  splitter.last = point;

  const { stop } = splitter;
  if (stop && staysNear(stop.anchor, [point])) {
    whileStanding(splitter, stop, point, output);
    return;
  }
  if (stop) pullAway(splitter, stop, output);
  whileMoving(splitter, point, output);
}
