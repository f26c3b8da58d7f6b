import type { Coordinates } from "@vanwarden/contract";
import { openDatabase } from "../database/database";
import { createFindPlace } from "../places/find-place";
import { loadGazetteer } from "../places/gazetteer";
import { createLog } from "../process/log";
import { createReportCommitter } from "../reports/commit-reports";
import { REPORT_LANES } from "../reports/sent-report";
import { updateTrips } from "../trips/update-trips";
import { createSilenceWatch } from "../watch/silence";

export type WorkerSettings = { databaseUrl: string; logLevel: string };

export type Tasks = Awaited<ReturnType<typeof createTasks>>;

/** The work that computes a lot, which would otherwise hold up every socket and request. */
export async function createTasks({ databaseUrl, logLevel }: WorkerSettings) {
  const findPlace = createFindPlace(await loadGazetteer(), createLog(logLevel));
  const [reports, chores] = [openDatabase(databaseUrl, REPORT_LANES), openDatabase(databaseUrl, 3)];
  return {
    commitReports: createReportCommitter(reports, findPlace),
    watchSilence: createSilenceWatch(chores, findPlace),
    updateTrips: () => updateTrips(chores, findPlace),
    findPlace: async (point: Coordinates) => findPlace(point),
    close: () => Promise.all([reports.close(), chores.close()]),
  };
}
