import type { UnitRecord } from "./unit-records";

const KEPT_FOR_MS = 10_000;

/** The records of units that report often, as last committed. A copy spares their next batch a read. */
export function createRecordCopies() {
  const recent = new Map<string, { atMs: number; copy?: UnitRecord }>();
  let sweptAtMs = 0;

  return {
    of: (serials: string[]) => serials.flatMap((serial) => recent.get(serial)?.copy ?? []),

    keep(records: UnitRecord[], now: number) {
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
