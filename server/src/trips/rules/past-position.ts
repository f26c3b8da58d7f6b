import { type Coordinates, DAY_MS, MINUTE_MS } from "@vanwarden/contract";
import { apartM } from "../../geo/distance";
import type { Fix, Point } from "../../geo/fix";
import { filterOutliers, newOutlierFilter, releaseHeld } from "./outlier-filter";
import { STANDING_AFTER_MS } from "./stops";
import { TRIP_BEYOND_M, TRIP_ENDS_AFTER_MS } from "./trip-splitter";

// A fine may rest on the answer, so no speed is made up for the middle of a longer silence.
const INTERPOLATE_WITHIN_MS = 3 * MINUTE_MS;

export type PositionEstimate = Coordinates & {
  status: "driving" | "parked";
  kmh: number;
  fixMs: number;
};

function around<Kind extends Fix>(fixes: Kind[], at: number) {
  return [fixes.findLast((fix) => fix.t <= at), fixes.find((fix) => fix.t >= at)] as const;
}

function parkedAt({ lat, lon, t }: Fix): PositionEstimate {
  return { status: "parked", lat, lon, kmh: 0, fixMs: t };
}

export function whereOnTrack(points: Point[], at: number): PositionEstimate | null {
  const [before, after] = around(points, at);
  if (!before || !after) return null;

  const gapMs = after.t - before.t;
  if (gapMs >= STANDING_AFTER_MS && apartM(before, after) === 0) return parkedAt(before);
  if (gapMs > INTERPOLATE_WITHIN_MS) return null;

  const share = gapMs === 0 ? 0 : (at - before.t) / gapMs;
  const nearest = share <= 0.5 ? before : after;
  const between = (from: number, to: number) => from + (to - from) * share;
  const crossesDateLine = Math.abs(after.lon - before.lon) > 180;
  return {
    status: "driving",
    lat: between(before.lat, after.lat),
    lon: crossesDateLine ? nearest.lon : between(before.lon, after.lon),
    kmh: Math.round(between(before.kmh, after.kmh) * 10) / 10,
    fixMs: nearest.t,
  };
}

/** For a moment outside every trip, from the raw fixes on both sides of it. */
export function whereParked(fixes: Fix[], at: number): PositionEstimate | null {
  const good: Fix[] = [];
  const outliers = newOutlierFilter();
  const keep = (fix: Fix) => good.push(fix);
  for (const fix of fixes) filterOutliers(outliers, fix, keep);
  releaseHeld(outliers, keep);

  const [before, after] = around(good, at);
  if (!before) return null;
  const stayed = after && after.t - before.t <= DAY_MS && apartM(before, after) < TRIP_BEYOND_M;
  return stayed || at - before.t <= TRIP_ENDS_AFTER_MS ? parkedAt(before) : null;
}
