import { once } from "node:events";
import type { ServerResponse } from "node:http";
import { SECOND_MS } from "@vanwarden/contract";
import type { Clock } from "../context";

const STALL_LIMIT_MS = 30 * SECOND_MS;
const MAX_HELD_BYTES = 128 * 1024 * 1024;
// What any stream holds: the chunk that waits for its reader.
const CHUNK_BYTES = 256 * 1024;

/** An answer whose text is made as it is read. `heldBytes` is the memory that it needs until then. */
export class TextStream {
  constructor(
    readonly chunks: AsyncIterable<string>,
    readonly heldBytes = 0,
  ) {}
}

type Sending = { heldBytes: number; waitingSinceMs: number; cut: AbortController };

/** Sends each stream at its reader's pace, and cuts off readers that stall or that hold up memory. */
export function createStreamSender(clock: Clock) {
  const open = new Set<Sending>();
  let heldBytes = 0;

  function release(sending: Sending) {
    if (open.delete(sending)) heldBytes -= sending.heldBytes;
    sending.cut.abort();
  }

  function admit(sending: Sending) {
    while (open.size > 0 && heldBytes + sending.heldBytes > MAX_HELD_BYTES) {
      release([...open].reduce((a, b) => (b.waitingSinceMs < a.waitingSinceMs ? b : a)));
    }
    open.add(sending);
    heldBytes += sending.heldBytes;
  }

  return async function send(response: ServerResponse, stream: TextStream): Promise<void> {
    const cut = new AbortController();
    const sending = { heldBytes: stream.heldBytes + CHUNK_BYTES, waitingSinceMs: Infinity, cut };
    admit(sending);
    response.once("close", () => release(sending)).flushHeaders();
    const watchdog = setInterval(() => {
      if (clock.now() - sending.waitingSinceMs > STALL_LIMIT_MS) release(sending);
    }, SECOND_MS);

    try {
      for await (const chunk of stream.chunks) {
        if (response.destroyed) return;
        cut.signal.throwIfAborted();
        sending.waitingSinceMs = clock.now();
        if (!response.write(chunk)) await once(response, "drain", { signal: cut.signal });
        sending.waitingSinceMs = Infinity;
      }
      response.end();
    } catch (error) {
      // To an HTTP/1.0 proxy, a plain close would look like the answer's end.
      response.socket?.resetAndDestroy();
      if (!cut.signal.aborted) throw error;
      response.destroy();
    } finally {
      clearInterval(watchdog);
      release(sending);
    }
  };
}
