import type { Coordinates } from "@vanwarden/contract";
import { countryAt } from "../../geo/country";
import { apartM } from "../../geo/distance";

const LOOK_EVERY_M = 500;
// About a kilometre, which is more than the borders on the map are off.
const MARGIN_DEGREES = 0.01;

function isWellInside({ lat, lon }: Coordinates, country: string): boolean {
  return [-MARGIN_DEGREES, MARGIN_DEGREES].every(
    (margin) =>
      countryAt({ lat: lat + margin, lon }) === country &&
      countryAt({ lat, lon: lon + margin }) === country,
  );
}

/** In the order of the first visit. A road along a border visits only its own side. */
export function countriesAlong(track: Coordinates[]): string[] {
  const visited = new Set<string>();
  let looked: Coordinates | undefined;
  for (const point of track) {
    if (looked && apartM(looked, point) < LOOK_EVERY_M) continue;
    looked = point;
    const country = countryAt(point);
    if (country && !visited.has(country) && isWellInside(point, country)) visited.add(country);
  }
  return [...visited];
}
