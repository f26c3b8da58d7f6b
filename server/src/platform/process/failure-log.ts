import type { Logger } from "pino";

/** For work that is tried again and again: logs when it starts to fail, and when it works again. */
export function createFailureLog(log: Logger, what: string) {
  let isFailing = false;
  return {
    isFailing: () => isFailing,
    failed(err: unknown) {
      if (!isFailing) log.warn({ err }, `Could not ${what}; will try again.`);
      isFailing = true;
    },
    succeeded() {
      if (isFailing) log.info(`Can ${what} again.`);
      isFailing = false;
    },
  };
}
