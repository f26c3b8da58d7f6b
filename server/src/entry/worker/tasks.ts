import type { Coordinates } from "@vanwarden/contract";
import { createFindPlace } from "../../geo/find-place";
import { loadGazetteer } from "../../geo/gazetteer";
import { openDatabase } from "../../platform/database/database";
import { createLog } from "../../platform/process/log";
import { createSilenceWatch } from "../../state/deadlines";
import { createReportStore } from "../../state/store-reports";
import { REPORT_LANES } from "../../state/unit-report";
import { updateTrips } from "../../trips/update-trips";

export type WorkerSettings = { databaseUrl: string; logLevel: string };

export type Tasks = Awaited<ReturnType<typeof createTasks>>;

/** The work that computes a lot, which would otherwise hold up every socket and request. */
export async function createTasks({ databaseUrl, logLevel }: WorkerSettings) {
  const findPlace = createFindPlace(await loadGazetteer(), createLog(logLevel));
  const [reports, jobs] = [openDatabase(databaseUrl, REPORT_LANES), openDatabase(databaseUrl, 3)];
  return {
    storeReports: createReportStore(reports, findPlace),
    watchSilence: createSilenceWatch(jobs, findPlace),
    updateTrips: () => updateTrips(jobs, findPlace),
    findPlace: async (point: Coordinates) => findPlace(point),
    close: () => Promise.all([reports.close(), jobs.close()]),
  };
}
