import type { Logger } from "pino";
import { Piscina } from "piscina";
import { WORKER_FILE } from "../../paths";
import { BadData, DatabaseUnavailable } from "../../platform/database/errors";
import type { Tasks, WorkerSettings } from "./tasks";

export type TaskCall = { name: keyof Tasks; input: unknown[] };
export type TaskAnswer = {
  result?: unknown;
  unavailable?: string;
  failure?: string;
  isBadData?: boolean;
};

type Result<Name extends keyof Tasks> = Awaited<ReturnType<Tasks[Name]>>;

export type Worker = ReturnType<typeof startWorker>;

/** One more thread for the tasks. It is replaced if it dies. */
export function startWorker(databaseUrl: string, log: Logger) {
  const thread = new Piscina<TaskCall, TaskAnswer>({
    filename: WORKER_FILE,
    workerData: { databaseUrl, logLevel: log.level } satisfies WorkerSettings,
    execArgv: [],
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: 64,
    // Its database connections need its event loop between tasks too.
    atomics: "disabled",
    resourceLimits: { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 48 },
  }).on("error", (err) => log.error({ err }, "The worker thread failed."));

  async function run<Name extends keyof Tasks>(
    name: Name,
    ...input: Parameters<Tasks[Name]>
  ): Promise<Result<Name>> {
    const { result, unavailable, failure, isBadData } = await thread.run({ name, input });
    if (unavailable !== undefined) throw new DatabaseUnavailable(unavailable);
    if (failure !== undefined) throw isBadData ? new BadData(failure) : new Error(failure);
    return result as Result<Name>;
  }

  return { run, stop: () => run("close").finally(() => thread.destroy()) };
}
