import { MINUTE_MS } from "@vanwarden/contract";
import type { Observation } from "../../watch/observation";

const HALF_OF_32_BITS = 2 ** 31;
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

/** The number of the last stored report, and the latest time that any has claimed. */
export type Cursor = { seq: number; atMs: number };

export const FIRST_CURSOR: Cursor = { seq: 0, atMs: 0 };

/**
 * The cursor after this report, or null when it is a repeat. A counter can restart or wrap, so a low
 * number that is dated after all that is stored is no repeat.
 */
export function countOn(
  cursor: Cursor,
  { seq, claimedMs, arrivedMs }: Pick<Observation, "claimedMs" | "arrivedMs"> & { seq: number },
  isFirstOfConnection: boolean,
): Cursor | null {
  const atMs = claimedMs ?? 0;
  // One report that was dated in the future must not make every later one look old.
  const isPresent = Math.abs(atMs - arrivedMs) <= CLOCK_TOLERANCE_MS;
  const latestMs = isPresent && cursor.atMs > arrivedMs + CLOCK_TOLERANCE_MS ? 0 : cursor.atMs;

  const hasWrapped = cursor.seq - seq > HALF_OF_32_BITS;
  const hasRestarted = atMs > latestMs && (seq < cursor.seq || isFirstOfConnection);
  const isNew = seq > cursor.seq || hasWrapped || hasRestarted;
  return isNew ? { seq, atMs: Math.max(latestMs, atMs) } : null;
}
