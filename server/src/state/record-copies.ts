import type { UnitRecord } from "./unit-records";

const KEPT_FOR_MS = 10_000;

/** The records of units that report often, as last committed. A copy spares their next batch a read. */
export function createRecordCopies() {
  const recent = new Map<string, { atMs: number; copy?: UnitRecord }>();
  let sweptAtMs = 0;

  return {
    /** Folding changes the copy, so it counts again only once it is handed back after the commit. */
    take(serial: string): UnitRecord | undefined {
      const entry = recent.get(serial);
      const copy = entry?.copy;
      if (entry) entry.copy = undefined;
      return copy;
    },

    handBack(records: UnitRecord[], now: number) {
      if (Math.abs(now - sweptAtMs) > KEPT_FOR_MS) {
        sweptAtMs = now;
        for (const [serial, { atMs }] of recent)
          if (now - atMs > KEPT_FOR_MS) recent.delete(serial);
      }
      for (const copy of records) {
        const entry = recent.get(copy.serial);
        // A parked unit reports too rarely for its copy to be worth the memory.
        if (entry) Object.assign(entry, { atMs: now, copy });
        else recent.set(copy.serial, { atMs: now });
      }
    },
  };
}
