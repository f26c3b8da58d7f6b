import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import { mercator, type Pixel, type Viewport, wrap } from "../tools/viewport";

// The outlines are good to about a kilometre, and closer up would put a harbour in the sea.
const CLOSEST_METRES_PER_PIXEL = 25;

type Ring = ReturnType<typeof toRing>;

/** Longitudes count on past 180°, so that a country which crosses it stays in one piece. */
function toRing(positions: number[][]) {
  let x = Number(positions[0]?.[0]);
  const xs = Float32Array.from(positions, ([lon = 0]) => {
    x += wrap(lon - x);
    return x;
  });
  const ys = Float32Array.from(positions, ([, lat = 0]) => mercator(lat));
  const [west, east] = [Math.min(...xs), Math.max(...xs)];
  return { xs, ys, middle: (west + east) / 2, halfWidth: (east - west) / 2 };
}

/** Whatever lies beyond the view is pressed against its edge, and what adds no corner is left out. */
function trace({ xs, ys, middle, halfWidth }: Ring, { centre, scale, width, height }: Viewport) {
  const east = wrap(middle - centre.lon);
  if ((Math.abs(east) - halfWidth) * scale > width / 2) return "";
  const centreY = mercator(centre.lat);
  const onEdge = (offset: number, side: number) =>
    Math.round(Math.max(0, Math.min(side, side / 2 + offset * scale)));

  const corners: Pixel[] = [];
  xs.forEach((lon, index) => {
    const x = onEdge(lon - middle + east, width);
    const y = onEdge(centreY - Number(ys[index]), height);
    const [before, last] = [corners.at(-2), corners.at(-1)];
    if (last?.x === x && last.y === y) return;
    if ((before?.x === x && last?.x === x) || (before?.y === y && last?.y === y)) corners.pop();
    corners.push({ x, y });
  });
  return corners.length > 3 ? `M${corners.map(({ x, y }) => `${x} ${y}`).join(" ")}Z` : "";
}

/** Draws Natural Earth's countries for a view, as one SVG path. */
export async function loadOutlines(): Promise<(view: Viewport) => string> {
  const file = createRequire(import.meta.url).resolve("world-atlas/countries-10m.json");
  const world: Topology<{ countries: GeometryCollection }> = JSON.parse(
    await readFile(file, "utf8"),
  );
  const rings = feature(world, world.objects.countries)
    .features.flatMap(({ geometry }) => {
      if (geometry.type === "Polygon") return geometry.coordinates;
      return geometry.type === "MultiPolygon" ? geometry.coordinates.flat() : [];
    })
    .map(toRing);

  return (view) =>
    view.metresPerPixel < CLOSEST_METRES_PER_PIXEL
      ? `M0 0H${view.width}V${view.height}H0Z`
      : rings.map((ring) => trace(ring, view)).join("");
}
