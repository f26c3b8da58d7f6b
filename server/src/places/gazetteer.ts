import { readFile } from "node:fs/promises";
import { deserialize } from "node:v8";
import type { Coordinates } from "@vanwarden/contract";
import { around } from "geokdbush";
import KDBush from "kdbush";
import { GAZETTEER_FILE } from "../paths";

export type PackedTowns = {
  index: ArrayBuffer;
  lats: Float32Array;
  lons: Float32Array;
  names: string;
  nameEnds: Uint32Array;
};

export type Town = Coordinates & { name: string };
export type NearestTown = (point: Coordinates, withinKm: number) => Town | null;

export async function loadGazetteer(): Promise<NearestTown> {
  const { index, lats, lons, names, nameEnds }: PackedTowns = deserialize(
    await readFile(GAZETTEER_FILE),
  );
  const tree = KDBush.from(index);

  return ({ lat, lon }, withinKm) => {
    const [id] = around(tree, lon, lat, 1, withinKm);
    if (id === undefined) return null;
    const name = names.slice(nameEnds[id - 1], nameEnds[id]);
    return { name, lat: Number(lats[id]), lon: Number(lons[id]) };
  };
}
