import { toInstant } from "@vanwarden/contract";

/** Runs like the real one, and can be pushed ahead. */
export function adjustableClock() {
  let aheadMs = 0;
  const now = () => Date.now() + aheadMs;
  return {
    now,
    instantIn: (ms) => toInstant(now() + ms),
    advance(ms) {
      aheadMs += ms;
    },
  };
}
