import { MAX_UNACKNOWLEDGED, MINUTE_MS } from "@vanwarden/contract";
import type { Observation } from "../../watch/observation";

const HALF_OF_32_BITS = 2 ** 31;
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

export type Cursor = {
  /** The number of the last stored report, and the latest time that any has claimed. */
  seq: number;
  atMs: number;
  /** The same among reports that were dated in the future, which must not make later ones look old. */
  futureMs?: number;
};

export const FIRST_CURSOR: Cursor = { seq: 0, atMs: 0 };

/**
 * The cursor after this report, or null when it is a repeat. A counter can restart or wrap, so a low
 * number that is dated after all that is stored is no repeat.
 */
export function countOn(
  cursor: Cursor,
  seq: number,
  { claimedMs, arrivedMs, isBacklog }: Observation,
  isFirstOfConnection: boolean,
): Cursor | null {
  const atMs = claimedMs ?? 0;
  const isFuture = atMs > arrivedMs + CLOCK_TOLERANCE_MS;
  const isLatest = atMs > (isFuture ? (cursor.futureMs ?? 0) : cursor.atMs);
  const fall = cursor.seq - seq;

  const isFromBeforeWrap = -fall > HALF_OF_32_BITS && !isLatest && isFirstOfConnection;
  // A power cut resets the clock with the counter, but no repeat lies this far back.
  const lostItsPlace = isFirstOfConnection && !isBacklog && fall > MAX_UNACKNOWLEDGED;
  const hasRestarted = lostItsPlace || (isLatest && (fall > 0 || isFirstOfConnection));
  const isNew = fall < 0 ? !isFromBeforeWrap || !atMs : hasRestarted || fall > HALF_OF_32_BITS;
  if (!isNew) return null;
  return {
    seq,
    atMs: isLatest && !isFuture ? atMs : cursor.atMs,
    futureMs: isLatest && isFuture ? atMs : cursor.futureMs,
  };
}
