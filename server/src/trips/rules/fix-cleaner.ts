import type { Fix, Point } from "../../geo/fix";
import { type Detour, mayBeStrays, newDetour, releaseDetour, skipDetours } from "./detours";
import { type MaybeJump, RECENT_START_MS } from "./evidence";
import { type Ignition, type IgnitionLog, newIgnitionLog, noteIgnition } from "./ignition";
import { dropLoneStray } from "./lone-strays";
import {
  filterOutliers,
  newOutlierFilter,
  type OutlierFilter,
  releaseHeld,
} from "./outlier-filter";
import { newSpeedCheck, releaseSpeeds, type SpeedCheck } from "./speeds";

/** No trip reaches across either. A cut lies at a frozen trip's end, and the other where fixes are gone. */
type Boundary = "cut" | "erased";

/** What a unit said about one moment: a fix, its ignition, or both. */
export type Sample = (Fix | { t: number }) & { ignition?: Ignition; boundary?: Boundary };

/** Turns samples into points that can be trusted: good fixes, without detours, with checked speeds. */
export type FixCleaner = {
  ignition: IgnitionLog;
  outliers: OutlierFilter;
  detour: Detour;
  speeds: SpeedCheck;
};

export function newFixCleaner(): FixCleaner {
  return {
    ignition: newIgnitionLog(),
    outliers: newOutlierFilter(),
    detour: newDetour(),
    speeds: newSpeedCheck(),
  };
}

/** How far back the ignition still matters, given the oldest point that the cleaner's reader holds. */
export function ignitionMattersFrom(cleaner: FixCleaner, oldest: Fix | null, now: number): number {
  return ((oldest ?? cleaner.speeds.fixes[0] ?? cleaner.outliers.held)?.t ?? now) - RECENT_START_MS;
}

export function cleanInto(cleaner: FixCleaner, emit: (point: Point & MaybeJump) => void) {
  const { ignition, outliers, detour, speeds } = cleaner;
  const toSpeeds = (fix: Fix & MaybeJump) => {
    speeds.fixes.push(fix);
    dropLoneStray(speeds, ignition);
  };
  const toDetour = (fix: Fix & MaybeJump) => skipDetours(detour, fix, ignition, toSpeeds);
  return {
    take(sample: Sample, oldest: Fix | null) {
      const { t } = sample;
      if (sample.ignition !== undefined) {
        noteIgnition(ignition, t, sample.ignition, ignitionMattersFrom(cleaner, oldest, t));
      }
      if (!("lat" in sample)) return;
      const fix = { t, lat: sample.lat, lon: sample.lon, kmh: sample.kmh };
      filterOutliers(outliers, fix, ignition, toDetour);
      releaseSpeeds(speeds, emit, false);
    },

    /** Nothing vouches for the last fixes yet, and a parked vehicle's strays must not show as a trip. */
    flush() {
      releaseHeld(outliers, toDetour);
      if (!mayBeStrays(detour)) releaseDetour(detour, toSpeeds);
      releaseSpeeds(speeds, emit, true);
    },
  };
}
