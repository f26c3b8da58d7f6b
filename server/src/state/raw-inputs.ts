import { timeOf } from "../watch/tracker/date-records";
import type { TrackerRecord } from "../watch/tracker/tracker-record";
import type { UnitRecord } from "./unit-records";

// More than any model has, so that nonsense can't make a unit's row grow without end.
const MAX_INPUTS = 500;

type TrackerCursor = { heardMs: number; newestMs: number };

/** Notes what an installer may see of a tracker, also before it has an owner. */
export function noteRawInputs(unit: UnitRecord, records: TrackerRecord[], now: number): void {
  let newestMs = Math.min((unit.cursor as TrackerCursor | null)?.newestMs ?? 0, now);
  let raw = unit.rawValues ?? [];
  for (const record of records.toSorted((a, b) => timeOf(a) - timeOf(b))) {
    const isOlder = timeOf(record) < newestMs;
    if (!isOlder) newestMs = timeOf(record);
    if (!record.raw?.size) continue;
    const values = new Map(raw.length > MAX_INPUTS ? [] : raw);
    for (const [io, value] of record.raw) if (!isOlder || !values.has(io)) values.set(io, value);
    raw = [...values];
  }
  unit.cursor = { heardMs: now, newestMs } satisfies TrackerCursor;
  unit.rawValues = raw;
}
