import { SECOND_MS } from "@vanwarden/contract";
import type { Clock } from "../platform/context";
import { createGatherer } from "../platform/gatherer";

const GATHER_FOR_MS = SECOND_MS;
// Longer than from one report of a driving unit to its next.
const QUIET_AFTER_MS = 10 * SECOND_MS;

/** Passes ids on together, once a second. One goes at once if it has been quiet, or if all have. */
export function createStateGatherer(clock: Clock, passOn: (id: string) => void) {
  const quietFromMs = new Map<string, number>();
  const gatherer = createGatherer(GATHER_FOR_MS, passOn, () => {
    const now = clock.now();
    for (const [id, fromMs] of quietFromMs) if (fromMs <= now) quietFromMs.delete(id);
  });

  return {
    add(id: string) {
      const now = clock.now();
      gatherer.add(id, now < (quietFromMs.get(id) ?? 0));
      quietFromMs.set(id, now + QUIET_AFTER_MS);
    },
    delete: gatherer.delete,
  };
}
