import type { Coordinates } from "@vanwarden/contract";

/** The world in strips of about a kilometre, as far south and north as roads go. */
export const STRIPS = { fromLat: -56, perDegree: 100, count: 12_800 };

/** Where each strip meets a coast, from west to east: onto land, off it, and so on. */
export type PackedCoasts = { lons: Float32Array; stripEnds: Uint32Array };

export function isWithinCoasts(
  { lons, stripEnds }: PackedCoasts,
  { lat, lon }: Coordinates,
): boolean {
  const strip = Math.round((lat - STRIPS.fromLat) * STRIPS.perDegree);
  if (strip < 0 || strip >= STRIPS.count) return false;
  const coasts = lons.subarray(stripEnds[strip - 1], stripEnds[strip]);
  return coasts.findLastIndex((coast) => coast <= lon) % 2 === 0;
}
