import type { Logger } from "pino";
import { createFailureLog } from "./process/failure-log";

export type Job = {
  /** Runs it now, or once more if it is running. */
  wake(): void;
  stop(): Promise<void>;
};

/** Repeats `work`, never overlapping. When it answers true, more is waiting and it runs again at once. */
export function startJob(
  log: Logger,
  name: string,
  everyMs: number,
  work: () => Promise<unknown>,
): Job {
  const failures = createFailureLog(log, name);
  let running: Promise<void> | null = null;
  let wanted = false;
  let stopped = false;

  async function run() {
    while (wanted && !stopped) {
      wanted = false;
      try {
        if ((await work()) === true) wanted = true;
        failures.succeeded();
      } catch (err) {
        failures.failed(err);
      }
    }
    running = null;
  }

  function wake() {
    wanted = true;
    if (!stopped) running ??= run();
  }

  const timer = setInterval(wake, everyMs);
  wake();

  return {
    wake,
    async stop() {
      stopped = true;
      clearInterval(timer);
      await running;
    },
  };
}
