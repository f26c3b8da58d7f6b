import { readFile } from "node:fs/promises";
import { deserialize } from "node:v8";
import type { Coordinates } from "@vanwarden/contract";
import { Router } from "express";
import { z } from "zod";
import type { PackedTowns } from "../../server/src/geo/gazetteer";
import { GAZETTEER_FILE } from "../../server/src/paths";
import { type Viewport, viewportAt } from "../tools/viewport";
import { loadOutlines } from "./outlines";

const ONE_TOWN_IN_PX = 70;
// A map of Europe has no use for a village, however empty its surroundings.
const SMALLEST_RADIUS_PX = 0.35;

export type BaseMap = { land: string; towns: (Coordinates & { name: string })[] };

const viewSchema = z.record(z.enum(["lat", "lon", "scale", "width", "height"]), z.coerce.number());

/** The largest town in each square of the view, the largest first. */
function townsIn(
  view: Viewport,
  { lats, lons, radiiKm, names, nameEnds }: PackedTowns,
): BaseMap["towns"] {
  const bySquare = new Map<string, BaseMap["towns"][number]>();
  const north = view.toCoordinates({ x: 0, y: 0 }).lat;
  const south = view.toCoordinates({ x: 0, y: view.height }).lat;
  const smallestKm = (SMALLEST_RADIUS_PX * view.metresPerPixel) / 1000;
  lats.forEach((lat, id) => {
    if (lat < south || lat > north || Number(radiiKm[id]) < smallestKm) return;
    const lon = Number(lons[id]);
    const { x, y } = view.toPixel({ lat, lon });
    if (x < 0 || x > view.width) return;
    const square = `${Math.floor(x / ONE_TOWN_IN_PX)}/${Math.floor(y / ONE_TOWN_IN_PX)}`;
    if (!bySquare.has(square))
      bySquare.set(square, { lat, lon, name: names.slice(nameEnds[id - 1], nameEnds[id]) });
  });
  return [...bySquare.values()];
}

/** Gives the browser's map its land and its towns. */
export async function mapRoutes(): Promise<Router> {
  const towns: PackedTowns = deserialize(await readFile(GAZETTEER_FILE));
  const drawLand = await loadOutlines();
  return Router().get("/base-map", (request, response) => {
    const { lat, lon, scale, ...size } = viewSchema.parse(request.query);
    const view = viewportAt({ lat, lon }, scale, size);
    const map: BaseMap = { land: drawLand(view), towns: townsIn(view, towns) };
    response.set("Access-Control-Allow-Origin", "*").json(map);
  });
}
