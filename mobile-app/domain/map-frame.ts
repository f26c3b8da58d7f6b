import type { Coordinates } from "@vanwarden/contract";
import type { MapFrame } from "./ports/map-scene";

const MARGIN = 1.35;
const SMALLEST_SPAN_DEGREES = 0.006;

export type Size = { width: number; height: number };

function extent(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { middle: (min + max) / 2, span: Math.max(SMALLEST_SPAN_DEGREES, (max - min) * MARGIN) };
}

/** Counts on past 180° where that is the shorter way round: the widest empty stretch is left out. */
function unwrap(longitudes: number[]): number[] {
  const sorted = [...longitudes].sort((a, b) => a - b);
  const gaps = sorted.map((lon, index) => lon - (sorted[index - 1] ?? Number(sorted.at(-1)) - 360));
  const westmost = gaps.indexOf(Math.max(...gaps));
  return sorted.map((lon, index) => (index < westmost ? lon + 360 : lon));
}

type Framed = { pins: Coordinates[]; track?: { points: Coordinates[] }; follow?: Coordinates };

/** The area that shows all of a scene. */
export function frameOf({ pins, track, follow }: Framed): MapFrame {
  const spots = [...pins, ...(track?.points ?? [])];
  const north = extent(spots.map(({ lat }) => lat));
  const east = extent(unwrap(spots.map(({ lon }) => lon)));
  // With its end in the middle, a track has only half the map.
  const room = follow && track ? 2 : 1;
  return {
    lat: north.middle,
    lon: east.middle > 180 ? east.middle - 360 : east.middle,
    latSpan: Math.min(170, north.span * room),
    lonSpan: Math.min(350, east.span * room),
  };
}

/** How much shorter a degree of longitude is than one of latitude. */
export const narrowingAt = (lat: number) => Math.cos((lat * Math.PI) / 180);

/** Pixels for each degree of longitude at which the frame just fits. */
export function scaleToFit({ lat, latSpan, lonSpan }: MapFrame, { width, height }: Size): number {
  return Math.min(width / lonSpan, (height * narrowingAt(lat)) / latSpan);
}
