import type { Coordinates } from "@vanwarden/contract";
import type { FindPlace } from "../../geo/find-place";
import { openDatabase } from "../../platform/database/database";
import { createDownloadTasks } from "../../trips/download-tasks";
import { estimatePosition } from "../../trips/read-past-position";
import { inOneSnapshot } from "../../trips/snapshot";
import { updateTrips } from "../../trips/update-trips";

/** Work on history, for which no alarm may wait. */
export function createTripTasks(databaseUrl: string, findPlace: FindPlace) {
  // Two for updates, and one each for downloads and look-ups, which come one at a time.
  const db = openDatabase(databaseUrl, 4);
  return {
    updateTrips: () => updateTrips(db, findPlace),
    ...createDownloadTasks(db),
    estimatePosition: (vehicleId: string, at: number) =>
      inOneSnapshot(db, (tx) => estimatePosition(tx, vehicleId, at)),
    findPlace: async (point: Coordinates) => findPlace(point),
    close: db.close,
  };
}
