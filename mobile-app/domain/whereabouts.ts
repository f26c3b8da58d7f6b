import type { Coordinates, Place, TrackPoint, Trip } from "@vanwarden/contract";
import type { KnownVehicle } from "./fleet";
import { narrowingAt } from "./map-frame";
import { isDriving, positionOf, type VehicleStatus } from "./vehicle-status";

const METRES_PER_DEGREE = 111_200;
// A place is given to the kilometre, and so stands while the next one is on its way.
const PLACE_HOLDS_M = 1000;
const SAME_SPOT_M = 50;
const ASK_AGAIN_M = { driving: 500, standing: SAME_SPOT_M };

type Located = Pick<KnownVehicle, "state" | "lookedUp">;

function metresBetween(from: Coordinates | null | undefined, to: Coordinates | null | undefined) {
  if (!from || !to) return Number.POSITIVE_INFINITY;
  const east = (from.lon - to.lon) * narrowingAt(from.lat);
  return Math.hypot(from.lat - to.lat, east) * METRES_PER_DEGREE;
}

function metresFromLookUp({ state, lookedUp }: Located): number {
  return metresBetween(state && positionOf(state), lookedUp);
}

export function standsAt({ state }: Located, position: Coordinates | null): boolean {
  return metresBetween(state && positionOf(state), position) <= SAME_SPOT_M;
}

/** Null where no town is near, and undefined until the present position has been looked up. */
export function placeOf(vehicle: Located): Place | null | undefined {
  return metresFromLookUp(vehicle) < PLACE_HOLDS_M ? vehicle.lookedUp?.place : undefined;
}

export function needsLookUp(vehicle: Located, now: number): boolean {
  const { state } = vehicle;
  if (!state || !positionOf(state)) return false;
  return metresFromLookUp(vehicle) > ASK_AGAIN_M[isDriving(state, now) ? "driving" : "standing"];
}

/** Null unless the vehicle is known to be moving just now. */
export function liveSpeed({ state, staleness, now }: VehicleStatus): number | null {
  return state && !staleness && isDriving(state, now) ? state.kmh : null;
}

export type LivePoint = Omit<TrackPoint, "kmh">;

/** A trip as it was fetched, and on through the positions that have come since. */
export function extendTrack({ points, endAt }: Trip, since: LivePoint[]): Coordinates[] {
  return [...points, ...since.filter(({ t }) => t > endAt)];
}
