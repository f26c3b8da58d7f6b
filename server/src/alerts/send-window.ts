import { MAX_PUSHES_PER_SEND, SEND_WITHIN_MS } from "./push-sender";

const SIZES = { smallest: 6, first: 20, largest: MAX_PUSHES_PER_SEND };
const AIM_MS = 1000;
// A relay may be slow to answer however little it is given, and giving it less would not help.
const SLOWER_THAN_QUICKEST = 1.25;

/** `inFlight` counts the pushes that were under way once the request had left, its own included. */
type Answer = { inFlight: number; tookMs: number; sentAny: boolean };

/**
 * How many pushes may be at the relay at once: what it sends in about a second. It queues whatever
 * it is given and sends that even after we hang up, so more would only delay the next alarm, time
 * out, and go twice. Its answers show all of its load, so several processes share it unarranged.
 */
export function createSendWindow() {
  let size = SIZES.first;
  let quickestMs = Number.POSITIVE_INFINITY;

  return {
    size: () => Math.round(size),

    adjust({ inFlight, tookMs, sentAny }: Answer) {
      if (sentAny) quickestMs = Math.min(quickestMs, tookMs);
      const aimMs = Math.min(
        Math.max(AIM_MS, quickestMs * SLOWER_THAN_QUICKEST),
        SEND_WITHIN_MS / 2,
      );
      // A quick failure says nothing about how much the relay can send.
      const most = Math.min(sentAny ? 2 * size : size, SIZES.largest);
      size = Math.max(SIZES.smallest, Math.min((inFlight * aimMs) / tookMs, most));
    },

    /** After a pause nothing is known of the relay. */
    reset() {
      size = SIZES.first;
      quickestMs = Number.POSITIVE_INFINITY;
    },
  };
}
