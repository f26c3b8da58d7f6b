/** Runs like the real one, and can be pushed ahead. */
export function adjustableClock() {
  let aheadMs = 0;
  return {
    now: () => Date.now() + aheadMs,
    advance(ms) {
      aheadMs += ms;
    },
  };
}
