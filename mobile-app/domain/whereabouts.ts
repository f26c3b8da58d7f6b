import type { Coordinates, Place, TrackPoint, Trip } from "@vanwarden/contract";
import type { KnownVehicle } from "./fleet";
import { narrowingAt } from "./map-frame";
import { isDriving, positionOf, type VehicleStatus } from "./vehicle-status";

const METRES_PER_DEGREE = 111_200;
// A place is given to the kilometre, and so stands while the next one is on its way.
const PLACE_HOLDS_M = 1000;
const ASK_AGAIN_M = { driving: 500, standing: 50 };

type Located = Pick<KnownVehicle, "state" | "lookedUp">;

function metresFromLookUp({ state, lookedUp }: Located): number {
  const position = state && positionOf(state);
  if (!position || !lookedUp) return Number.POSITIVE_INFINITY;
  const east = (position.lon - lookedUp.lon) * narrowingAt(position.lat);
  return Math.hypot(position.lat - lookedUp.lat, east) * METRES_PER_DEGREE;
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
