import type { Coordinates } from "@vanwarden/contract";
import type { FindPlace } from "../../geo/find-place";
import { openDatabase } from "../../platform/database/database";
import { updateTrips } from "../../trips/update-trips";

/** Work on history, for which no alarm may wait. */
export function createTripTasks(databaseUrl: string, findPlace: FindPlace) {
  const db = openDatabase(databaseUrl, 2);
  return {
    updateTrips: () => updateTrips(db, findPlace),
    findPlace: async (point: Coordinates) => findPlace(point),
    close: db.close,
  };
}
