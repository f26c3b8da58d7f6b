import { readFile } from "node:fs/promises";
import { deserialize } from "node:v8";
import type { Coordinates } from "@vanwarden/contract";
import { around, distance } from "geokdbush";
import KDBush from "kdbush";
import { GAZETTEER_FILE } from "../paths";
import { countryAt } from "./country";

/** One entry for each town, the largest first. */
export type PackedTowns = {
  index: ArrayBuffer;
  lats: Float32Array;
  lons: Float32Array;
  radiiKm: Float32Array;
  names: string;
  nameEnds: Uint32Array;
  /** What `countries` and `countriesOnMap` point into. */
  countryCodes: (string | null)[];
  countries: Uint16Array;
  /** What `countryAt` says of the town, which differs where a border is coarse or disputed. */
  countriesOnMap: Uint16Array;
};

type Town = Coordinates & { name: string; country: string; radiusKm: number };

/** The largest town that covers a point, or else the nearest. Its own side of a border goes first. */
export type FindTown = (point: Coordinates) => Town | null;

const WITHIN_KM = 300;
const KM_PER_DEGREE = 111;

export async function loadGazetteer(): Promise<FindTown> {
  const towns: PackedTowns = deserialize(await readFile(GAZETTEER_FILE));
  const { lats, lons, radiiKm, names, nameEnds, countryCodes, countries, countriesOnMap } = towns;
  const tree = KDBush.from(towns.index);
  const latSpan = Number(radiiKm[0]) / KM_PER_DEGREE;

  function covering({ lat, lon }: Coordinates): number[] {
    const lonSpan = latSpan / Math.cos((lat * Math.PI) / 180);
    return tree
      .range(lon - lonSpan, lat - latSpan, lon + lonSpan, lat + latSpan)
      .filter((id) => distance(lon, lat, Number(lons[id]), Number(lats[id])) < Number(radiiKm[id]))
      .sort((a, b) => a - b);
  }

  const nearest = ({ lat, lon }: Coordinates, fits?: (id: number) => boolean) =>
    around(tree, lon, lat, 1, WITHIN_KM, fits)[0];

  return (point) => {
    const country = countryAt(point);
    const sameSide = (id: number) =>
      !country || countryCodes[Number(countriesOnMap[id])] === country;
    // The filtered search walks the whole index when the country has no towns, so it comes last.
    const closest = nearest(point);
    if (closest === undefined) return null;
    const id =
      covering(point).find(sameSide) ??
      (sameSide(closest) ? closest : (nearest(point, sameSide) ?? closest));
    return {
      name: names.slice(nameEnds[id - 1], nameEnds[id]),
      country: String(countryCodes[Number(countries[id])]),
      lat: Number(lats[id]),
      lon: Number(lons[id]),
      radiusKm: Number(radiiKm[id]),
    };
  };
}
