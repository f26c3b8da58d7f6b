import type { Coordinates } from "@vanwarden/contract";

const METRES_PER_DEGREE = 111_320;
const RADIANS = Math.PI / 180;

export type Pixel = { x: number; y: number };
type Size = { width: number; height: number };

export const mercator = (lat: number) => Math.asinh(Math.tan(lat * RADIANS)) / RADIANS;

export const wrap = (lon: number) => lon - 360 * Math.round(lon / 360);

export type Viewport = ReturnType<typeof viewportAt>;

/** A Mercator view. `scale` is in pixels for each degree of longitude. */
export function viewportAt(centre: Coordinates, scale: number, size: Size) {
  const metresPerPixel = (METRES_PER_DEGREE * Math.cos(centre.lat * RADIANS)) / scale;
  return {
    ...size,
    centre,
    scale,
    metresPerPixel,
    toPixel: ({ lat, lon }: Coordinates): Pixel => ({
      x: size.width / 2 + wrap(lon - centre.lon) * scale,
      y: size.height / 2 - (mercator(lat) - mercator(centre.lat)) * scale,
    }),
    toCoordinates: ({ x, y }: Pixel): Coordinates => ({
      lon: wrap(centre.lon + (x - size.width / 2) / scale),
      lat:
        Math.atan(Math.sinh((mercator(centre.lat) - (y - size.height / 2) / scale) * RADIANS)) /
        RADIANS,
    }),
  };
}
