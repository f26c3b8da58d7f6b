import type { Coordinates } from "@vanwarden/contract";
import type { FindPlace } from "../../geo/find-place";
import { openDatabase } from "../../platform/database/database";
import { createDownloadTasks } from "../../trips/download-tasks";
import { estimatePosition } from "../../trips/read-past-position";
import { inOneSnapshot } from "../../trips/snapshot";
import { updateTrips } from "../../trips/update-trips";

const LONGEST_REST_MS = 2000;

/** Each round costs something for every vehicle, so the longer one takes, the longer the next waits. */
function withRests(round: () => Promise<boolean>) {
  let restsUntil = 0;
  return async () => {
    const startedAt = performance.now();
    if (startedAt < restsUntil) return false;
    const more = await round();
    const now = performance.now();
    if (!more) restsUntil = now + Math.min(LONGEST_REST_MS, 5 * (now - startedAt));
    return more;
  };
}

/** Work on history, for which no alarm may wait. */
export function createTripTasks(databaseUrl: string, findPlace: FindPlace) {
  // Two for updates, and one each for downloads and look-ups, which come one at a time.
  const db = openDatabase(databaseUrl, 4);
  return {
    updateTrips: withRests(() => updateTrips(db, findPlace)),
    ...createDownloadTasks(db),
    estimatePosition: (vehicleId: string, at: number) =>
      inOneSnapshot(db, (tx) => estimatePosition(tx, vehicleId, at)),
    findPlace: async (point: Coordinates) => findPlace(point),
    findPlaces: async (points: Coordinates[]) => points.map(findPlace),
    close: db.close,
  };
}
