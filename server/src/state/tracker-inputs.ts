import type { TrackerMemory } from "../watch/tracker/tracker-memory";
import type { WatchMemory } from "../watch/watch-state";

/**
 * What a tracker's inputs have said is most of its record. It has a column of its own, which a mere
 * position leaves alone, and which no phone's read needs.
 */
export type TrackerInputs = Partial<Pick<TrackerMemory, "spans" | "readMs">> & { raw?: RawValues };

/** By the tracker's own numbers, for an installer. */
export type RawValues = [io: number, value: number][];

export function withoutInputs(memory: WatchMemory): WatchMemory {
  const { tracker } = memory;
  return tracker ? { ...memory, tracker: { ...tracker, spans: {}, readMs: {} } } : memory;
}

export function withInputs(memory: WatchMemory, inputs: TrackerInputs | null): WatchMemory {
  const { tracker } = memory;
  const { spans = {}, readMs = {} } = inputs ?? {};
  return tracker ? { ...memory, tracker: { ...tracker, spans, readMs } } : memory;
}
