import type { Coordinates } from "@vanwarden/contract";
import { createDownloadTasks } from "../../downloads/download-tasks";
import { erasePositions } from "../../erasure/erase-positions";
import type { FindPlace } from "../../geo/find-place";
import { openDatabase } from "../../platform/database/database";
import { outdateStatementsWithin } from "../../rentals/outdated-statements";
import { keepStatements, updateStatement, updateStatements } from "../../rentals/update-statements";
import { createTheftPageTask } from "../../theft/page-task";
import { readCut } from "../../trips/cut-trips";
import { packFixes } from "../../trips/pack-fixes";
import { estimatePosition } from "../../trips/read-past-position";
import { inOneSnapshot } from "../../trips/snapshot";
import { updateTrips } from "../../trips/update-trips";

const LONGEST_PAUSE_MS = 2000;

/** Each round costs something for every vehicle, so the longer one takes, the longer the next waits. */
function withPauses(round: (now: number) => Promise<boolean>) {
  let pausedUntil = 0;
  return async (now: number) => {
    const startedAt = performance.now();
    if (startedAt < pausedUntil) return false;
    const more = await round(now);
    const endedAt = performance.now();
    if (!more) pausedUntil = endedAt + Math.min(LONGEST_PAUSE_MS, 5 * (endedAt - startedAt));
    return more;
  };
}

/** Work on history, for which no alarm may wait. */
export function createTripTasks(databaseUrl: string, findPlace: FindPlace) {
  // Two for updates, and one each for downloads, look-ups, statements and theft pages, which come in turn.
  const db = openDatabase(databaseUrl, 6);
  return {
    updateTrips: withPauses((now) =>
      updateTrips(db, findPlace, (tx, spans) => outdateStatementsWithin(tx, spans, now)),
    ),
    updateStatement: updateStatement.bind(null, db),
    updateStatements: updateStatements.bind(null, db),
    packFixes: () => packFixes(db),
    erasePositions: (now: number) =>
      erasePositions({ db, findPlace, keepFigures: keepStatements.bind(null, db) }, now),
    ...createDownloadTasks(db, findPlace),
    readCut: readCut.bind(null, db, findPlace),
    estimatePosition: (vehicleId: string, at: number, sinceMs: number) =>
      inOneSnapshot(db, (tx) => estimatePosition(tx, vehicleId, at, sinceMs)),
    readTheftPage: createTheftPageTask(db, findPlace),
    findPlace: async (point: Coordinates) => findPlace(point),
    findPlaces: async (points: Coordinates[]) => points.map(findPlace),
    close: db.close,
  };
}
