import { MINUTE_MS } from "@vanwarden/contract";
import { apartM, geodesicM } from "../../geo/distance";
import { impliedKmh, type Point } from "../../geo/fix";
import { isRepeat, keepsPace } from "./evidence";
import { type IgnitionLog, ignitionAt } from "./ignition";

export const TRIP_BEYOND_M = 200;
const MAX_UNDECIDED_STEPS = 600;
const LONGEST_RUN_ABOARD_MS = 15 * MINUTE_MS;

/** A point, and whether the vehicle got there without its engine. */
export type Step = Point & { carried?: true };

export type Movement = {
  start: Point;
  end: Point;
  distanceM: number;
  maxKmh: number;
  carried: boolean;
  /** It has got far enough from its start to count. */
  isTrip: boolean;
  /** Earlier fixes confirm where it began. */
  leftAStop: boolean;
  /** Steps since `end` that stand still or are of the other kind. After 200 m they are a trip of their own. */
  undecided: Step[];
};

export type TripContext = {
  ignition: IgnitionLog;
  onPoint(point: Point): void;
  onTrip(trip: Movement): void;
};

const toPoint = ({ t, lat, lon, kmh }: Step): Point => ({ t, lat, lon, kmh });

/** Two trips can share a point, and the tow truck's speed there is not the driver's. */
function ownKmh(point: Point, carried: boolean, ignition: IgnitionLog): number {
  return (ignitionAt(ignition, point.t) === false) === carried ? point.kmh : 0;
}

export function beginMovement(
  step: Step,
  kind: Pick<Movement, "carried" | "leftAStop">,
  context: TripContext,
): Movement {
  const start = toPoint(step);
  context.onPoint(start);
  const maxKmh = ownKmh(start, kind.carried, context.ignition);
  return { start, end: start, distanceM: 0, maxKmh, isTrip: false, undecided: [], ...kind };
}

function addSteps(movement: Movement, steps: Step[], { ignition, onPoint }: TripContext) {
  for (const step of steps) {
    const point = toPoint(step);
    movement.distanceM += geodesicM(movement.end, point);
    movement.maxKmh = Math.max(movement.maxKmh, ownKmh(point, movement.carried, ignition));
    movement.isTrip ||= apartM(movement.start, point) >= TRIP_BEYOND_M;
    movement.end = point;
    onPoint(point);
  }
}

function hasLeft({ end, undecided }: Movement): boolean {
  return apartM(end, undecided.at(-1) ?? end) >= TRIP_BEYOND_M;
}

/** The ignition has come on, but the vehicle goes on just as the ferry or train did. */
function mayBeAboard({ carried, end, undecided }: Movement, step: Step): boolean {
  const isBrief =
    step.t - end.t <= LONGEST_RUN_ABOARD_MS && undecided.length <= MAX_UNDECIDED_STEPS;
  return carried && isBrief && keepsPace(impliedKmh(end, step), end.kmh);
}

export function finishMovement(movement: Movement, context: TripContext): void {
  emitTrip(hasLeft(movement) ? changeKind(movement, context) : movement, context);
}

function emitTrip(movement: Movement, context: TripContext) {
  addSteps(movement, movement.undecided.splice(0), context);
  if (!movement.isTrip) return;
  // Where no fix saw it under way, it went at least as fast as its average.
  const averageKmh = (movement.distanceM / (movement.end.t - movement.start.t)) * 3600;
  if (movement.maxKmh < averageKmh / 2) movement.maxKmh = Math.ceil(averageKmh * 10) / 10;
  context.onTrip(movement);
}

/** Driven turns into carried, or back. Standing in between belongs to neither trip. */
function changeKind(movement: Movement, context: TripContext): Movement {
  const steps = movement.undecided.splice(0);
  const carried = !movement.carried;
  let next = { ...movement, carried, maxKmh: ownKmh(movement.end, carried, context.ignition) };
  if (movement.isTrip) {
    emitTrip(movement, context);
    const standing = steps.splice(
      0,
      steps.findIndex((step) => !isRepeat(movement.end, step)),
    );
    next = beginMovement(standing.at(-1) ?? movement.end, { carried, leftAStop: true }, context);
  }
  addSteps(next, steps, context);
  return next;
}

/** Returns the movement that is under way after this step. */
export function extendMovement(movement: Movement, step: Step, context: TripContext): Movement {
  const { undecided, end, carried } = movement;
  const carriesOn = Boolean(step.carried) === carried && !isRepeat(undecided.at(-1) ?? end, step);
  undecided.push(step);
  if (!carriesOn && hasLeft(movement) && !mayBeAboard(movement, step))
    return changeKind(movement, context);
  if (carriesOn || undecided.length > MAX_UNDECIDED_STEPS) {
    addSteps(movement, undecided.splice(0), context);
  }
  return movement;
}
