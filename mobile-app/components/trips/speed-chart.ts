import { MINUTE_MS, type RouteAnswer, type TrackPoint } from "@vanwarden/contract";
import { positionOf } from "@/domain/vehicle-status";

// "Where was it?" gives no speed inside a longer gap either.
const SHORTEST_GAP_MS = 3 * MINUTE_MS;
const SPARSEST_REPORTS_MS = 6 * MINUTE_MS;
// Thinning leaves points closer together than this share of the trip.
const THINNED_SHARE = 1 / 120;

/** What "Where was it?" answered for one moment. */
export type Lookup = { at: string; found: RouteAnswer<"readPastPosition"> };

/** A thinned track has no point at the moment that was looked up, so it gets one. */
export function withLookup(points: TrackPoint[], lookup: Lookup | undefined): TrackPoint[] {
  const position = lookup && positionOf(lookup.found);
  if (!position || lookup.found.kmh === null) return points;
  const { at } = lookup;
  if (points.every(({ t }) => t > at) || points.every(({ t }) => t < at)) return points;
  return [
    ...points.filter(({ t }) => t < at),
    { ...position, kmh: lookup.found.kmh, t: at },
    ...points.filter(({ t }) => t > at),
  ];
}

export function toSpeedChart(points: TrackPoint[]) {
  const times = points.map(({ t }) => Date.parse(t));
  const steps = times.map((time, index) => time - (times[index - 1] ?? time));
  const usualStepMs = [...steps].sort((a, b) => a - b)[Math.floor(steps.length / 2)] ?? 0;
  const longestStepMs = Math.max(
    SHORTEST_GAP_MS,
    Math.min(SPARSEST_REPORTS_MS, 2 * usualStepMs),
    (Number(times.at(-1)) - Number(times[0])) * THINNED_SHARE,
  );

  return points.map(({ lat, lon, kmh }, index) => {
    const isHalt = points[index - 1]?.lat === lat && points[index - 1]?.lon === lon;
    const followsGap = Number(steps[index]) > longestStepMs && !isHalt;
    return { x: Number(times[index]), y: kmh, low: 0, high: kmh, followsGap };
  });
}
