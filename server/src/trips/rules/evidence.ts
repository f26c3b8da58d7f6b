import { type Coordinates, MINUTE_MS, SECOND_MS } from "@vanwarden/contract";
import { apartM } from "../../geo/distance";
import type { Fix } from "../../geo/fix";
import {
  drivableSpans,
  type IgnitionLog,
  timeOnMs,
  totalMs,
  wasEverOff,
  wasSwitchedOn,
} from "./ignition";

/** The track could not have reached this fix from the one before it. */
export type MaybeJump = { jump?: true };

export const ROLLING_KMH = 4;
/** No drive averages more in a straight line, unless its fixes say so. */
export const BRISK_KMH = 130;
/** For some minutes any drive may hold this, whether or not a fix says so. */
export const FLAT_OUT_KMH = 150;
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

export function between(from: Coordinates, to: Coordinates, share: number): Coordinates {
  const wrap = (degrees: number) => degrees - 360 * Math.round(degrees / 360);
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: wrap(from.lon + wrap(to.lon - from.lon) * share),
  };
}

export const reportsRest = ({ kmh }: Fix) => kmh !== null && kmh < ROLLING_KMH;

export const reportsRolling = ({ kmh }: Fix) => kmh !== null && kmh >= ROLLING_KMH;

export const reportsTravel = ({ kmh }: Fix) => kmh !== null && kmh >= DRIFT_KMH;

/** Far faster than a vehicle going at about `paceKmh` gets between two fixes. */
export const outruns = (kmh: number, paceKmh: number) => kmh > 1.5 * paceKmh + 30;

export const keepsPace = (kmh: number, paceKmh: number) => Math.abs(kmh - paceKmh) < paceKmh / 4;

/** The ignition was not on for long enough to drive this step, even at `topKmh`. */
export function wasCarried(from: Fix, to: Fix, ignition: IgnitionLog, topKmh = 0): boolean {
  if (!wasEverOff(ignition, from.t, to.t)) return false;
  const fastestKmh = Math.max(BRISK_KMH, 1.1 * Math.max(from.kmh ?? 0, to.kmh ?? 0, topKmh));
  return totalMs(drivableSpans(ignition, from.t, to.t)) < travelMs(apartM(from, to), fastestKmh);
}

/** It was started, and ran long enough for this step. An ignition that is simply left on shows nothing. */
export function engineExplains(ignition: IgnitionLog, from: Fix, to: Fix): boolean {
  const neededMs = STARTING_AND_STOPPING_MS + travelMs(apartM(from, to), BRISK_KMH);
  return (
    wasSwitchedOn(ignition, from.t - RECENT_START_MS, to.t) &&
    timeOnMs(ignition, from.t, to.t) >= neededMs
  );
}
