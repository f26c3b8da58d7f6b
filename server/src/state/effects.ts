import { randomUUID } from "node:crypto";
import type { Measurement } from "../watch/admission";
import type { AlarmRecord } from "../watch/alarm-record";
import { withoutErased } from "../watch/erased-positions";
import type { EventBatch } from "../watch/event-batch";
import type { Atlas } from "../watch/limits/countries";
import type { RedatedBatch } from "../watch/redated-events";
import type { Listening } from "../watch/silence";
import { step } from "../watch/step";
import type { WatchInput } from "../watch/watch-input";
import type { UnitRecord } from "./unit-records";

/** What one transaction does to one unit. */
export type Effects = {
  before: Readonly<UnitRecord>;
  after: UnitRecord;
  events: EventBatch[];
  redated?: RedatedBatch[];
  alarms: AlarmRecord[];
  measurements: Measurement[];
  /** Why a command was not carried out. */
  failure?: string;
};

export function noEffects(record: UnitRecord): Effects {
  return { before: record, after: { ...record }, events: [], alarms: [], measurements: [] };
}

/** Steps the watch, and gathers what there is to write. */
export function applyInput(
  effects: Effects,
  input: WatchInput,
  { now, outage }: Listening,
  atlas: Atlas | null = null,
): Effects {
  const { watch, handoverMs, tracker, limits, erased } = effects.after;
  const config = { now, outage, handoverMs, tracker, limits, atlas, newId: randomUUID };
  const result = step(watch, input, config);
  const { state, events, redated, alarm, measurements, failure } = erased
    ? withoutErased(result, erased)
    : result;
  effects.after.watch = state;
  effects.events.push(...events);
  if (redated?.length) effects.redated = [...(effects.redated ?? []), ...redated];
  if (alarm) effects.alarms.push(alarm);
  effects.measurements.push(...measurements);
  effects.failure = failure;
  return effects;
}
