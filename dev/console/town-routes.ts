import { Router } from "express";
import { loadGazetteer } from "../../server/src/geo/gazetteer";

/** Gives the browser's map its names: the town for each "lat,lon" in `near`. */
export async function townRoutes(): Promise<Router> {
  const findTown = await loadGazetteer();
  return Router().get("/towns", (request, response) => {
    const towns = String(request.query.near)
      .split(";")
      .flatMap((spot) => {
        const [lat = 0, lon = 0] = spot.split(",").map((degrees) => Number(degrees) || 0);
        return findTown({ lat, lon }) ?? [];
      });
    response.set("Access-Control-Allow-Origin", "*").json(towns);
  });
}
