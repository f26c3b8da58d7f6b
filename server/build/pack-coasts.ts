import { createRequire } from "node:module";
import { serialize } from "node:v8";
import { feature } from "topojson-client";
import { type PackedCoasts, STRIPS } from "../src/geo/coasts";

type Corner = [lon: number, lat: number];
type Land = { features: { geometry: { coordinates: Corner[][][] } }[] };

const stripOf = (lat: number) => (lat - STRIPS.fromLat) * STRIPS.perDegree;

/** Natural Earth's coasts. */
function readCoasts(): Corner[][] {
  const world = createRequire(import.meta.url)("world-atlas/land-10m.json");
  const land = feature(world, world.objects.land) as unknown as Land;
  return land.features.flatMap(({ geometry }) => geometry.coordinates.flat());
}

/** Countries' borders lie far out at sea, so it takes the coasts to tell a ferry from a road. */
export function packCoasts(): Buffer {
  const strips = Array.from({ length: STRIPS.count }, (): number[] => []);
  for (const coast of readCoasts()) {
    coast.forEach(([lon, lat], index) => {
      const [nextLon, nextLat] = coast[index + 1] ?? [lon, lat];
      const [from, to] = [stripOf(lat), stripOf(nextLat)];
      const eastward = Math.abs(nextLon - lon) > 180 ? 0 : nextLon - lon;
      for (let strip = Math.ceil(Math.min(from, to)); strip < Math.max(from, to); strip++)
        strips[strip]?.push(lon + (eastward * (strip - from)) / (to - from));
    });
  }

  const lonsOfStrips = strips.map((lons, strip) => {
    lons.sort((a, b) => a - b);
    // Siberia and Fiji reach across the date line, so some strips begin on land.
    const atlanticLon = strip < stripOf(60) ? -30 : 0;
    return lons.filter((lon) => lon < atlanticLon).length % 2 ? [-180, ...lons] : lons;
  });
  let stripEnd = 0;
  const packed: PackedCoasts = {
    lons: Float32Array.from(lonsOfStrips.flat()),
    stripEnds: Uint32Array.from(lonsOfStrips, ({ length }) => {
      stripEnd += length;
      return stripEnd;
    }),
  };
  return serialize(packed);
}
