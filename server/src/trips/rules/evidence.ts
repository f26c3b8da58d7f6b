import { type Coordinates, MINUTE_MS, SECOND_MS } from "@vanwarden/contract";
import { apartM } from "../../geo/distance";
import type { Fix } from "../../geo/fix";
import { type IgnitionLog, timeOnMs, wasSwitchedOn } from "./ignition";

/** The track could not have reached this fix from the one before it. */
export type MaybeJump = { jump?: true };

export const ROLLING_KMH = 4;
/** No drive averages more in a straight line, unless its fixes say so. */
export const BRISK_KMH = 130;
export const RECENT_START_MS = 15 * MINUTE_MS;
// Trackers that report every five minutes are ordinary.
export const ORDINARY_GAP_MS = 6 * MINUTE_MS;
const NEAR_M = 100;
// A receiver that stands still reports less than this, nearly always.
const DRIFT_KMH = 15;
const STARTING_AND_STOPPING_MS = 30 * SECOND_MS;

export const travelMs = (metres: number, kmh: number) => (metres / kmh) * 3600;

export const isNear = (a: Coordinates, b: Coordinates) => apartM(a, b) <= NEAR_M;

export const isRepeat = (a: Coordinates, b: Coordinates) => a.lat === b.lat && a.lon === b.lon;

export const reportsRest = ({ kmh }: Fix) => kmh !== null && kmh < ROLLING_KMH;

export const reportsRolling = ({ kmh }: Fix) => kmh !== null && kmh >= ROLLING_KMH;

export const reportsTravel = ({ kmh }: Fix) => kmh !== null && kmh >= DRIFT_KMH;

/** Far faster than a vehicle going at about `paceKmh` gets between two fixes. */
export const outruns = (kmh: number, paceKmh: number) => kmh > 1.5 * paceKmh + 30;

/** It was started, and ran long enough for this step. An ignition that is simply left on shows nothing. */
export function engineExplains(ignition: IgnitionLog, from: Fix, to: Fix): boolean {
  const neededMs = STARTING_AND_STOPPING_MS + travelMs(apartM(from, to), BRISK_KMH);
  return (
    wasSwitchedOn(ignition, from.t - RECENT_START_MS, to.t) &&
    timeOnMs(ignition, from.t, to.t) >= neededMs
  );
}
