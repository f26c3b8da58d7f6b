import { randomUUID } from "node:crypto";
import type { Measurement } from "../watch/admission";
import type { EventBatch } from "../watch/event-batch";
import type { Listening } from "../watch/silence";
import { step, type WatchInput } from "../watch/step";
import type { UnitRecord } from "./unit-records";

/** What one transaction does to one unit. */
export type Effects = {
  before: Readonly<UnitRecord>;
  after: UnitRecord;
  events: EventBatch[];
  measurements: Measurement[];
};

export function noEffects(record: UnitRecord): Effects {
  return { before: record, after: { ...record }, events: [], measurements: [] };
}

/** Steps the watch, and gathers what there is to write. */
export function applyInput(
  effects: Effects,
  input: WatchInput,
  { now, outage }: Listening,
): Effects {
  const { watch, handoverMs } = effects.after;
  const config = { now, outage, handoverMs, newId: randomUUID };
  const { state, events, measurement } = step(watch, input, config);
  effects.after.watch = state;
  if (events) effects.events.push(events);
  if (measurement) effects.measurements.push(measurement);
  return effects;
}
