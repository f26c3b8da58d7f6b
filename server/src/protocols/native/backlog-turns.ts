import { setImmediate } from "node:timers/promises";
import PQueue from "p-queue";

const BLOCKS_STORED_AT_ONCE = 8;
const SOCKETS_READ_AT_ONCE = 32;
// Each of them holds up to 128 KiB that the system has already handed over.
const MAX_PAUSED_SOCKETS = 500;

export type BacklogTurns = ReturnType<typeof createBacklogTurns>;

/** Backlog is read and stored a little at a time, so that nothing live waits behind it. */
export function createBacklogTurns() {
  const reading = new PQueue({ concurrency: SOCKETS_READ_AT_ONCE });
  const toRead = () => reading.add(() => setImmediate());
  return {
    storing: new PQueue({ concurrency: BLOCKS_STORED_AT_ONCE }),
    toRead,
    /** A welcome starts another backlog, so it waits while more arrives than can be read. */
    async toWelcome() {
      while (reading.size > MAX_PAUSED_SOCKETS) await reading.onSizeLessThan(MAX_PAUSED_SOCKETS);
    },
  };
}
