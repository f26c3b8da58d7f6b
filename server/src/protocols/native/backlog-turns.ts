import { setImmediate } from "node:timers/promises";
import PQueue from "p-queue";

const BLOCKS_STORED_AT_ONCE = 6;
const SOCKETS_READ_AT_ONCE = 12;
// Each of them holds up to 128 KiB that the system has already handed over.
const MAX_PAUSED_SOCKETS = 50;
const WELCOMES_AT_ONCE = 200;
const FIRST_REPORT_WITHIN_MS = 1000;

export type BacklogTurns = ReturnType<typeof createBacklogTurns>;

/** Backlog is read and stored a little at a time, so that nothing live waits behind it. */
export function createBacklogTurns() {
  const reading = new PQueue({ concurrency: SOCKETS_READ_AT_ONCE });
  const welcoming = new PQueue({ concurrency: WELCOMES_AT_ONCE });
  const paceWelcomes = () =>
    reading.size > MAX_PAUSED_SOCKETS ? welcoming.pause() : welcoming.start();
  reading.on("add", paceWelcomes).on("next", paceWelcomes);

  return {
    storing: new PQueue({ concurrency: BLOCKS_STORED_AT_ONCE }),
    toRead: () => reading.add(() => setImmediate()),

    /**
     * A welcome starts another backlog, so it waits while more arrives than can be read. The newest
     * goes first, or it would wait for a whole rush. Gives what to call when the unit has reported.
     */
    toWelcome: () =>
      new Promise<() => void>((begin) => {
        const turn = () =>
          new Promise<void>((end) => {
            setTimeout(end, FIRST_REPORT_WITHIN_MS).unref();
            begin(end);
          });
        void welcoming.add(turn, { priority: performance.now() });
      }),
  };
}
