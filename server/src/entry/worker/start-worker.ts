import type { Logger } from "pino";
import { Piscina } from "piscina";
import { WORKER_FILE } from "../../paths";
import { BadData, DatabaseUnavailable } from "../../platform/database/errors";
import type { Task, TaskAnswer, TaskCall, THREADS, ThreadName, ThreadSettings } from "./threads";

type TasksOf<Name extends ThreadName> = ReturnType<(typeof THREADS)[Name]>;

export type Workers = ReturnType<typeof startWorkers>;

// More room means fewer collections, which matters little for work on history.
const YOUNG_HEAP_MB = { reports: 48, trips: 12 };
// Work on history gives way when cores are short. Only on Linux does a thread have its own niceness.
const NICENESS = { reports: 0, trips: process.platform === "linux" ? 5 : 0 };

/** One more thread, which starts with its first task and is replaced if it dies. */
function startWorker<Tasks extends Record<string, Task>>(settings: ThreadSettings, log: Logger) {
  const thread = new Piscina<TaskCall, TaskAnswer>({
    filename: WORKER_FILE,
    workerData: settings,
    execArgv: [],
    minThreads: 0,
    idleTimeout: Number.POSITIVE_INFINITY,
    maxThreads: 1,
    concurrentTasksPerWorker: 64,
    // Its database connections need its event loop between tasks too.
    atomics: "disabled",
    resourceLimits: {
      maxOldGenerationSizeMb: 512,
      maxYoungGenerationSizeMb: YOUNG_HEAP_MB[settings.thread],
    },
    niceIncrement: NICENESS[settings.thread],
    recordTiming: false,
  }).on("error", (err) => log.error({ err }, "A worker thread failed."));

  async function run<Name extends keyof Tasks>(
    name: Name,
    ...input: Parameters<Tasks[Name]>
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    const { result, unavailable, failure, isBadData } = await thread.run({ name, input });
    if (unavailable !== undefined) throw new DatabaseUnavailable(unavailable);
    if (failure !== undefined) throw isBadData ? new BadData(failure) : new Error(failure);
    return result as Awaited<ReturnType<Tasks[Name]>>;
  }

  async function stop() {
    if (thread.threads.length === 0) return thread.close();
    await thread.run({ name: "close", input: [] }).finally(() => thread.close());
  }

  return { run, stop };
}

export function startWorkers(databaseUrl: string, log: Logger) {
  const settings = { databaseUrl, logLevel: log.level };
  return {
    reports: startWorker<TasksOf<"reports">>({ ...settings, thread: "reports" }, log),
    trips: startWorker<TasksOf<"trips">>({ ...settings, thread: "trips" }, log),
  };
}
