import { SECOND_MS } from "@vanwarden/contract";
import type { Clock } from "../platform/context";

const GATHER_FOR_MS = SECOND_MS;
// Longer than from one report of a driving unit to its next.
const QUIET_AFTER_MS = 10 * SECOND_MS;

/** Passes ids on together, once a second. One goes at once if it has been quiet, or if all have. */
export function createGatherer(clock: Clock, passOn: (id: string) => void) {
  const gathered = new Set<string>();
  const quietFromMs = new Map<string, number>();
  let timer: NodeJS.Timeout | null = null;

  function release() {
    const now = clock.now();
    for (const [id, fromMs] of quietFromMs) if (fromMs <= now) quietFromMs.delete(id);
    if (gathered.size > 0) timer?.refresh();
    else timer = null;
    gathered.forEach(passOn);
    gathered.clear();
  }

  return {
    add(id: string) {
      const now = clock.now();
      if (timer && now < (quietFromMs.get(id) ?? 0)) gathered.add(id);
      else passOn(id);
      quietFromMs.set(id, now + QUIET_AFTER_MS);
      timer ??= setTimeout(release, GATHER_FOR_MS).unref();
    },
    delete: (id: string) => gathered.delete(id),
  };
}
