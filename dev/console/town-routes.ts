import { Router } from "express";
import { loadGazetteer } from "../../server/src/places/gazetteer";

const WITHIN_KM = 200;

/** Gives the browser's map its names: the nearest town to each "lat,lon" in `near`. */
export async function townRoutes(): Promise<Router> {
  const nearestTown = await loadGazetteer();
  return Router().get("/towns", (request, response) => {
    const towns = String(request.query.near)
      .split(";")
      .flatMap((spot) => {
        const [lat = 0, lon = 0] = spot.split(",").map((degrees) => Number(degrees) || 0);
        return nearestTown({ lat, lon }, WITHIN_KM) ?? [];
      });
    response.set("Access-Control-Allow-Origin", "*").json(towns);
  });
}
