import { MINUTE_MS } from "@vanwarden/contract";
import { impliedKmh, isReachable, type Point } from "../../geo/fix";
import {
  BRISK_KMH,
  engineExplains,
  isNear,
  isRepeat,
  keepsPace,
  type MaybeJump,
  outruns,
  ROLLING_KMH,
  wasCarried,
} from "./evidence";
import { bridgeGap, droveOffAt, isCarriedStep } from "./gaps";
import { type IgnitionLog, ignitionAt } from "./ignition";
import {
  beginMovement,
  extendMovement,
  finishMovement,
  type Movement,
  type Step,
  type TripContext,
} from "./movement";
import {
  arrivalIndex,
  endsTrip,
  haltPoints,
  IDLING_ENDS_TRIP_AFTER_MS,
  keepStanding,
  STANDING_AFTER_MS,
  type Stop,
  TRIP_ENDS_AFTER_MS,
} from "./stops";

// A receiver in a tunnel lags behind for a while, and then catches up at once.
const LAGS_FOR_MS = 2 * MINUTE_MS;

/** Cuts checked points into trips. */
export type TripSplitter = {
  last: Point | null;
  /** Since when the position has been exactly that of `last`. */
  repeatedSinceMs: number;
  /** While moving: the latest points, which may yet turn out to be the start of a stop. */
  recent: Step[];
  stop: Stop | null;
  movement: Movement | null;
};

export function newTripSplitter(): TripSplitter {
  return { last: null, repeatedSinceMs: 0, recent: [], stop: null, movement: null };
}

function extend(splitter: TripSplitter, steps: Step[], context: TripContext) {
  for (const step of steps) {
    splitter.movement = splitter.movement
      ? extendMovement(splitter.movement, step, context)
      : beginMovement(step, { carried: false, leftAStop: splitter.stop !== null }, context);
  }
}

function endMovement(splitter: TripSplitter, context: TripContext) {
  if (splitter.movement) finishMovement(splitter.movement, context);
  splitter.movement = null;
}

/** Ends whatever is under way at the last point, as when nothing more is heard. */
export function breakOff(splitter: TripSplitter, context: TripContext): void {
  extend(splitter, splitter.recent.splice(0), context);
  endMovement(splitter, context);
  splitter.stop = null;
}

function whileStanding(splitter: TripSplitter, stop: Stop, step: Step, context: TripContext) {
  keepStanding(stop, step);
  // A frozen position looks like standing until it catches up.
  const mayBeFrozen =
    splitter.repeatedSinceMs - stop.anchor.t < STANDING_AFTER_MS &&
    step.t - stop.anchor.t < IDLING_ENDS_TRIP_AFTER_MS &&
    ignitionAt(context.ignition, step.t) === (splitter.movement?.carried ? false : null);
  if (!mayBeFrozen && endsTrip(stop.anchor, step.t, context.ignition))
    endMovement(splitter, context);
}

function pullAway(splitter: TripSplitter, stop: Stop, context: TripContext) {
  const [lastAtRest, ...rolling] = stop.leaving;
  const untilMs = (rolling.at(-1) ?? lastAtRest).t;
  if (endsTrip(stop.anchor, untilMs, context.ignition)) endMovement(splitter, context);
  extend(splitter, [...(splitter.movement ? haltPoints(stop) : [lastAtRest]), ...rolling], context);
  splitter.stop = null;
}

function whileMoving(splitter: TripSplitter, step: Step, context: TripContext) {
  const { recent } = splitter;
  recent.push(step);
  while (recent[0] && !isNear(recent[0], step)) extend(splitter, recent.splice(0, 1), context);

  while (recent[0] && step.t - recent[0].t >= STANDING_AFTER_MS) {
    const [first] = recent;
    if (recent.every((each) => isNear(first, each)))
      return comeToRest(splitter, first, step, context);
    extend(splitter, recent.splice(0, 1), context);
  }
}

/** The very first fix has no neighbour before it to show that it is a stray. */
function isFalseStart(
  { start, end, leftAStop }: Movement,
  anchor: Point,
  { ignition }: TripContext,
) {
  const isOneStep = start.t === end.t && anchor.t - start.t <= TRIP_ENDS_AFTER_MS;
  return isOneStep && !leftAStop && !engineExplains(ignition, start, anchor);
}

function comeToRest(splitter: TripSplitter, first: Step, step: Step, context: TripContext) {
  const approach = splitter.recent.splice(0, arrivalIndex(splitter.recent, first, step) + 1);
  const resting = splitter.recent.splice(0);
  const anchor = approach.at(-1) ?? first;
  if (splitter.movement && isFalseStart(splitter.movement, anchor, context))
    splitter.movement = null;
  // A vehicle that was standing from the first fix on has not moved yet.
  if (splitter.movement) extend(splitter, approach, context);

  const stop: Stop = { anchor, restingAt: (resting[0] ?? anchor).t, leaving: [anchor] };
  splitter.stop = stop;
  for (const each of resting) whileStanding(splitter, stop, each, context);
}

function advance(splitter: TripSplitter, step: Step, context: TripContext) {
  const { stop } = splitter;
  if (stop && isNear(stop.anchor, step)) return whileStanding(splitter, stop, step, context);
  if (stop) pullAway(splitter, stop, context);
  whileMoving(splitter, step, context);
}

/** Takes the step as driven or carried, with its departure and arrival if they lie within it. */
function cover(splitter: TripSplitter, from: Point, to: Point, context: TripContext) {
  const { ignition } = context;
  const { movement } = splitter;
  const carried = isCarriedStep(from, to, movement, ignition);
  // A ferry that keeps its pace moved throughout the step, whenever the ignition was on.
  const keptGoing = Boolean(movement?.carried) && keepsPace(impliedKmh(from, to), from.kmh);
  const { departure, arrival = to } = bridgeGap(from, to, carried || keptGoing, ignition);
  if (departure) {
    advance(splitter, departure, context);
    if (splitter.stop && endsTrip(from, arrival.t, ignition)) endMovement(splitter, context);
  }
  advance(splitter, carried ? { ...arrival, carried } : arrival, context);
  if (arrival !== to) advance(splitter, to, context);
}

/** If the stop was a frozen position that now catches up: the last point that was true. */
function frozenAt(
  splitter: TripSplitter,
  last: Point,
  next: Point & MaybeJump,
  ignition: IgnitionLog,
) {
  const { stop, movement, repeatedSinceMs } = splitter;
  if (!stop || isNear(last, next)) return null;
  const kmh = impliedKmh(last, next);
  if (!next.jump && !(kmh > BRISK_KMH && outruns(kmh, next.kmh))) return null;
  // With no sign of travel on either side, a receiver has corrected itself.
  if (!movement?.isTrip && next.kmh < ROLLING_KMH && !wasCarried(last, next, ignition)) return null;

  const since = { ...last, t: Math.max(repeatedSinceMs, stop.anchor.t) };
  const from = movement?.isTrip ? stop.anchor : since;
  return isReachable(from, next) ? from : null;
}

export function splitTrips(splitter: TripSplitter, next: Point & MaybeJump, context: TripContext) {
  const point = { t: next.t, lat: next.lat, lon: next.lon, kmh: next.kmh };
  const { ignition } = context;
  const last = splitter.last ?? point;
  const frozen = frozenAt(splitter, last, next, ignition);
  if (!isRepeat(last, point) || last === point) splitter.repeatedSinceMs = point.t;
  splitter.last = point;

  if (frozen && splitter.stop) splitter.stop.leaving = [frozen];
  const lagged = { ...last, t: last.t - LAGS_FOR_MS };
  if (next.jump && !frozen && !(splitter.movement?.isTrip && isReachable(lagged, point))) {
    breakOff(splitter, context);
    return advance(splitter, point, context);
  }

  const droveOff = splitter.recent.at(-1)?.carried && droveOffAt(last, point, ignition);
  if (droveOff) cover(splitter, last, droveOff, context);
  cover(splitter, droveOff ?? frozen ?? last, point, context);
}
