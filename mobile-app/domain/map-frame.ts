import type { MapScene } from "./ports/map-scene";

const MARGIN = 1.35;
const SMALLEST_SPAN_DEGREES = 0.006;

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

/** The area that shows all of a scene, as its middle and its spans in degrees. */
export function frameOf({ pins, track }: Pick<MapScene, "pins" | "track">) {
  const spots = [...pins, ...(track?.points ?? [])];
  const north = extent(spots.map(({ lat }) => lat));
  const east = extent(unwrap(spots.map(({ lon }) => lon)));
  return {
    lat: north.middle,
    lon: east.middle > 180 ? east.middle - 360 : east.middle,
    latSpan: Math.min(170, north.span),
    lonSpan: Math.min(350, east.span),
  };
}
