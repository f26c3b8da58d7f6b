import { workerData } from "node:worker_threads";
import { createFindPlace } from "../../geo/find-place";
import { loadGazetteer } from "../../geo/gazetteer";
import { DatabaseUnavailable, isBadData } from "../../platform/database/errors";
import { createLog, describeError } from "../../platform/process/log";
import { type Task, type TaskAnswer, type TaskCall, THREADS, type ThreadSettings } from "./threads";

const { thread, databaseUrl, logLevel }: ThreadSettings = workerData;
const findPlace = createFindPlace(await loadGazetteer(), createLog(logLevel));
const tasks: Record<PropertyKey, Task> = THREADS[thread](databaseUrl, findPlace);

export default async function runTask({ name, input }: TaskCall): Promise<TaskAnswer> {
  try {
    return { result: await tasks[name]?.(...input) };
  } catch (error) {
    // An error loses its class on the way between threads.
    if (error instanceof DatabaseUnavailable) return { unavailable: error.reason };
    return { failure: JSON.stringify(describeError(error)), isBadData: isBadData(error) };
  }
}
