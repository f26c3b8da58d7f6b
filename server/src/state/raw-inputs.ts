import { timeOf } from "../watch/tracker/date-records";
import type { TrackerRecord } from "../watch/tracker/tracker-record";

// More than any model has, so that nonsense can't make a unit's row grow without end.
const MAX_INPUTS = 500;

/** A tracker's cursor: what an installer may see of it, also before it has an owner. */
type RawInputs = { heardMs: number; newestMs: number; raw: [io: number, value: number][] };

export function withRawInputs(cursor: unknown, records: TrackerRecord[], now: number): RawInputs {
  const before = cursor as RawInputs | null;
  let newestMs = Math.min(before?.newestMs ?? 0, now);
  let raw = before?.raw ?? [];
  for (const record of records.toSorted((a, b) => timeOf(a) - timeOf(b))) {
    const isOlder = timeOf(record) < newestMs;
    if (!isOlder) newestMs = timeOf(record);
    if (!record.raw?.size) continue;
    const values = new Map(raw.length > MAX_INPUTS ? [] : raw);
    for (const [io, value] of record.raw) if (!isOlder || !values.has(io)) values.set(io, value);
    raw = [...values];
  }
  return { heardMs: now, newestMs, raw };
}
