import type { Coordinates } from "@vanwarden/contract";
import type { FindPlace } from "../../geo/find-place";
import { openDatabase, PLANNED_ONCE } from "../../platform/database/database";
import { runDeadlines } from "../../state/deadlines";
import { recordBeat } from "../../state/pulse";
import { createReportStore } from "../../state/store-reports";
import { REPORT_LANES } from "../../state/unit-report";

/** The alarm's path. The pulse shares its connections, and so stops whenever they fail. */
export function createReportTasks(databaseUrl: string, findPlace: FindPlace) {
  // One more for urgent reports, and one for the deadlines.
  const db = openDatabase(databaseUrl, REPORT_LANES + 2, PLANNED_ONCE);
  return {
    connect: () => db.query("SELECT"),
    storeReports: createReportStore(db, findPlace),
    recordBeat: recordBeat.bind(null, db),
    runDeadlines: runDeadlines.bind(null, db, findPlace),
    findPlace: async (point: Coordinates) => findPlace(point),
    close: db.close,
  };
}
