import { createReportTasks } from "./report-tasks";
import { createTripTasks } from "./trip-tasks";

/** The work that computes a lot, which would otherwise hold up every socket and request. */
export const THREADS = { reports: createReportTasks, trips: createTripTasks };

export type ThreadName = keyof typeof THREADS;
export type ThreadSettings = { thread: ThreadName; databaseUrl: string; logLevel: string };

export type Task = (...input: never[]) => Promise<unknown>;
export type TaskCall = { name: PropertyKey; input: never[] };
export type TaskAnswer = {
  result?: unknown;
  unavailable?: string;
  failure?: string;
  isBadData?: boolean;
};
