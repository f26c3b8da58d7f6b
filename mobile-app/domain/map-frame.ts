import type { MapScene } from "./ports/map-scene";

const MARGIN = 1.35;
const SMALLEST_SPAN_DEGREES = 0.006;

/** The area that shows all of a scene, as its middle and its spans in degrees. */
export function frameOf({ pins, track }: Pick<MapScene, "pins" | "track">) {
  const spots = [...pins, ...(track?.points ?? [])];
  const extent = (values: number[]) => {
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { middle: (min + max) / 2, span: Math.max(SMALLEST_SPAN_DEGREES, (max - min) * MARGIN) };
  };
  const [north, east] = [extent(spots.map(({ lat }) => lat)), extent(spots.map(({ lon }) => lon))];
  return {
    lat: north.middle,
    lon: east.middle,
    latSpan: Math.min(170, north.span),
    lonSpan: Math.min(350, east.span),
  };
}
