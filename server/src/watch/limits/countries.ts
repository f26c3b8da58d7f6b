import type { Coordinates } from "@vanwarden/contract";
import type { Fix } from "../../geo/fix";
import type { Side } from "./episode";
import { followLimit, type LimitCheck } from "./limit-check";

export type Atlas = {
  /** A territory, then the country that it belongs to. Their waters count too. */
  countriesAt(point: Coordinates): string[];
  isOnLand(point: Coordinates): boolean;
};

const THREE_FIXES = { count: 3, ms: 0 };
const RULE = { beyond: THREE_FIXES, clear: THREE_FIXES };
const KM_PER_DEGREE = 111.2;

// The atlas puts some of Europe's border towns up to 1.5 km into the wrong country.
const BORDER_RINGS_KM = [1, 2, 3];

/** On a ring, about a kilometre apart. */
function pointsAround({ lat, lon }: Coordinates, km: number): Coordinates[] {
  const kmPerLon = KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  return Array.from({ length: 6 * km }, (_, index) => {
    const angle = (2 * Math.PI * index) / (6 * km);
    return {
      lat: lat + (km * Math.cos(angle)) / KM_PER_DEGREE,
      lon: lon + (km * Math.sin(angle)) / kmPerLon,
    };
  });
}

/** The coasts are coarse too, and leave some seafronts out. But a ship does not stand there. */
function isAshore(atlas: Atlas, fix: Fix): boolean {
  return atlas.isOnLand(fix) || (fix.kmh === 0 && pointsAround(fix, 1).some(atlas.isOnLand));
}

export function checkCountry(check: LimitCheck, atlas: Atlas | null, fix: Fix): void {
  const allowed = check.limits?.countries;
  if (!allowed || !atlas) return;
  const isAllowed = (codes: string[]) => codes.some((code) => allowed.includes(code));
  const here = atlas.countriesAt(fix);

  const judge = (): Side => {
    if (isAllowed(here)) return "clear";
    // From the alert on, it counts as abroad until it is back.
    if (check.memory.episodes?.countries?.alerted) return "beyond";
    if (here.length === 0 || !isAshore(atlas, fix)) return "near";
    const nearby = BORDER_RINGS_KM.flatMap((km) => pointsAround(fix, km));
    return nearby.some((point) => isAllowed(atlas.countriesAt(point))) ? "near" : "beyond";
  };
  followLimit(check, "countries", RULE, {
    side: judge(),
    atMs: fix.t,
    detail: { country: here[0] },
  });
}
