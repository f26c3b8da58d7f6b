import { setImmediate } from "node:timers/promises";
import PQueue from "p-queue";

const BLOCKS_STORED_AT_ONCE = 6;
const SOCKETS_READ_AT_ONCE = 12;
// Each of them holds up to 128 KiB that the system has already handed over.
const MAX_PAUSED_SOCKETS = 12;
const WELCOMES_AT_ONCE = { most: 200, least: 4 };
const FIRST_REPORT_WITHIN_MS = 1000;

export type BacklogTurns = ReturnType<typeof createBacklogTurns>;

/** Backlog is read and stored a little at a time, so that nothing live waits behind it. */
export function createBacklogTurns() {
  const reading = new PQueue({ concurrency: SOCKETS_READ_AT_ONCE });
  const storing = new PQueue({ concurrency: BLOCKS_STORED_AT_ONCE });
  const welcoming = new PQueue({ concurrency: WELCOMES_AT_ONCE.most });
  function paceWelcomes() {
    if (reading.size > MAX_PAUSED_SOCKETS) return welcoming.pause();
    welcoming.concurrency = Math.max(WELCOMES_AT_ONCE.least, WELCOMES_AT_ONCE.most - storing.size);
    welcoming.start();
  }
  reading.on("add", paceWelcomes).on("next", paceWelcomes);

  return {
    storing,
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
