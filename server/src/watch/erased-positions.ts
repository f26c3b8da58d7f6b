import { ERASED_POSITION } from "@vanwarden/contract";
import type { Fix } from "../geo/fix";
import type { EventBatch } from "./event-batch";
import type { RedatedBatch } from "./redated-events";
import type { StepResult } from "./watch-input";
import type { AccurateFix, WatchMemory, WatchState } from "./watch-state";

/** The times of which no position may be kept, in order. Each ends just before `toMs`. */
export type ErasedSpans = readonly { fromMs: number; toMs: number }[];

export function isErasedAt(spans: ErasedSpans, ms: number): boolean {
  return ms < Number(spans.findLast(({ fromMs }) => fromMs <= ms)?.toMs);
}

function unlessErased(spans: ErasedSpans, fix: AccurateFix | null | undefined) {
  return fix && !isErasedAt(spans, fix.t) ? fix : undefined;
}

/** So that a new field with a position can't be overlooked. */
type FieldWithFix = {
  [Name in keyof WatchMemory]-?: NonNullable<WatchMemory[Name]> extends Fix | readonly Fix[]
    ? Name
    : never;
}[keyof WatchMemory];

export function forgetErased(state: WatchState, spans: ErasedSpans): WatchState {
  const { memory } = state;
  const fixes: { [Name in FieldWithFix]: WatchMemory[Name] } = {
    lastFix: unlessErased(spans, memory.lastFix) ?? null,
    doubted: memory.doubted.filter((fix) => unlessErased(spans, fix)),
    roughFix: unlessErased(spans, memory.roughFix),
    backlogFix: unlessErased(spans, memory.backlogFix),
    lostAt: unlessErased(spans, memory.lostAt),
  };
  // An armed vehicle is guarded from where it stands now.
  const anchor =
    memory.guard?.anchor && (unlessErased(spans, memory.guard.anchor) ?? fixes.lastFix);
  const guard = memory.guard && { ...memory.guard, anchor: anchor ?? null };
  const endedGuard = unlessErased(spans, memory.endedGuard?.anchor) && memory.endedGuard;
  return { ...state, memory: { ...memory, ...fixes, guard, endedGuard } };
}

function eraseFromBatch<Batch extends EventBatch | RedatedBatch>(
  batch: Batch,
  spans: ErasedSpans,
): Batch {
  const { position, snapshot, events } = batch;
  const times = [snapshot.fixAt, ...events.map(({ occurredAt }) => occurredAt)];
  if (!position || !times.some((at) => at && isErasedAt(spans, Date.parse(at)))) return batch;
  return { ...batch, position: null, snapshot: { ...snapshot, ...ERASED_POSITION } };
}

/** Late backlog still raises its events and alarms, but brings no position back. */
export function withoutErased(result: StepResult, spans: ErasedSpans): StepResult {
  return {
    ...result,
    state: forgetErased(result.state, spans),
    events: result.events.map((batch) => eraseFromBatch(batch, spans)),
    redated: result.redated?.map((batch) => eraseFromBatch(batch, spans)),
    measurements: result.measurements.map((each) =>
      each.fix && isErasedAt(spans, each.fix.t) ? { ...each, fix: null } : each,
    ),
  };
}
