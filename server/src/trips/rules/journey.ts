import { MINUTE_MS } from "@vanwarden/contract";
import { apartM, geodesicM } from "../../places/distance";
import { impliedKmh, isReachable, type MaybeLeap, type Point, ROLLING_KMH } from "./fix";
import {
  arrivalIndex,
  haltPoints,
  keepStanding,
  STANDING_AFTER_MS,
  type Stand,
  staysNear,
} from "./standing";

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
  leftAStand: boolean;
};

/** Cuts checked points into trips. */
export type Journey = {
  last: Point | null;
  /** While moving: the latest points, which may yet turn out to be the start of a stand. */
  recent: Point[];
  stand: Stand | null;
  movement: Movement | null;
};

export type JourneyOutput = { onPoint(point: Point): void; onTrip(trip: Movement): void };

export function emptyJourney(): Journey {
  return { last: null, recent: [], stand: null, movement: null };
}

function extend(journey: Journey, points: Point[], output: JourneyOutput) {
  for (const point of points) {
    journey.movement ??= {
      start: point,
      end: point,
      distanceM: 0,
      maxKmh: 0,
      isTrip: false,
      leftAStand: journey.stand !== null,
    };
    const { movement } = journey;
    movement.distanceM += geodesicM(movement.end, point);
    movement.maxKmh = Math.max(movement.maxKmh, point.kmh);
    movement.isTrip ||= apartM(movement.start, point) >= TRIP_BEYOND_M;
    movement.end = point;
    output.onPoint(point);
  }
}

function endMovement(journey: Journey, output: JourneyOutput) {
  if (journey.movement?.isTrip) output.onTrip(journey.movement);
  journey.movement = null;
}

/** Ends whatever is under way at the last point, as when nothing more is heard. */
export function breakOff(journey: Journey, output: JourneyOutput): void {
  extend(journey, journey.recent.splice(0), output);
  endMovement(journey, output);
  journey.stand = null;
}

function whileStanding(journey: Journey, stand: Stand, point: Point, output: JourneyOutput) {
  keepStanding(stand, point);
  if (point.t - stand.anchor.t >= TRIP_ENDS_AFTER_MS) endMovement(journey, output);
}

function pullAway(journey: Journey, stand: Stand, output: JourneyOutput) {
  const [lastAtRest, ...rolling] = stand.leaving;
  extend(journey, [...(journey.movement ? haltPoints(stand) : [lastAtRest]), ...rolling], output);
  journey.stand = null;
}

function whileMoving(journey: Journey, point: Point, output: JourneyOutput) {
  const { recent } = journey;
  recent.push(point);
  while (recent[0] && !staysNear(recent[0], [point])) {
    extend(journey, recent.splice(0, 1), output);
  }

  for (let [first] = recent; first && point.t - first.t >= STANDING_AFTER_MS; [first] = recent) {
    if (staysNear(first, recent)) return comeToRest(journey, first, point, output);
    extend(journey, recent.splice(0, 1), output);
  }
}

/** The very first fix has no neighbour before it to show that it is a stray. */
function isFalseStart({ start, end, leftAStand }: Movement, anchor: Point): boolean {
  const isOneStep = start.t === end.t && anchor.t - start.t <= TRIP_ENDS_AFTER_MS;
  return isOneStep && !leftAStand && start.kmh < ROLLING_KMH;
}

function comeToRest(journey: Journey, first: Point, point: Point, output: JourneyOutput) {
  const approach = journey.recent.splice(0, arrivalIndex(journey.recent, first, point) + 1);
  const resting = journey.recent.splice(0);
  const anchor = approach.at(-1) ?? first;
  if (journey.movement && isFalseStart(journey.movement, anchor)) journey.movement = null;
  // A vehicle that was standing from the first fix on has not moved yet.
  if (journey.movement) extend(journey, approach, output);

  const stand: Stand = { anchor, restingAt: (resting[0] ?? anchor).t, leaving: [anchor] };
  journey.stand = stand;
  for (const each of resting) whileStanding(journey, stand, each, output);
}

/** Within a trip, a leap that the time since the freeze can explain was really driven. */
function catchesUp({ movement, stand }: Journey, last: Point, point: Point): boolean {
  const frozenAt = Math.min(last.t - FROZEN_FOR_MS, stand?.anchor.t ?? last.t);
  return Boolean(movement?.isTrip) && isReachable({ ...last, t: frozenAt }, point);
}

function isSlowGap(last: Point, point: Point): boolean {
  return point.t - last.t > TRIP_ENDS_AFTER_MS && impliedKmh(last, point) < GAP_CROSSING_KMH;
}

export function travel(journey: Journey, next: Point & MaybeLeap, output: JourneyOutput): void {
  const point = { t: next.t, lat: next.lat, lon: next.lon, kmh: next.kmh };
  const { last } = journey;
  if (last && (next.leap ? !catchesUp(journey, last, point) : isSlowGap(last, point))) {
    breakOff(journey, output);
    // A gap that ends where it began was a stand.
    if (staysNear(last, [point]))
      journey.stand = { anchor: last, restingAt: point.t, leaving: [last] };
  }
  journey.last = point;

  const { stand } = journey;
  if (stand && staysNear(stand.anchor, [point])) {
    whileStanding(journey, stand, point, output);
    return;
  }
  if (stand) pullAway(journey, stand, output);
  whileMoving(journey, point, output);
}
