import { GUARD_LIMITS, type Reading } from "@vanwarden/contract";
import { runChecks } from "../checks";
import { type EventBatch, recordEvents } from "../event-batch";
import { followFaults } from "../faults";
import { shownFix } from "../position";
import { UNKNOWN_READING } from "../reading";
import { judgeSilence } from "../silence";
import type { StepResult, WatchConfig, WatchInput } from "../watch-input";
import type { WatchState } from "../watch-state";
import { applyEquipment } from "./apply-equipment";
import { applyRecords } from "./apply-records";
import { carryOut } from "./carry-out";
import { dateRecords } from "./date-records";
import { endHeaterOnTime, heaterEndsMs, superviseHeater } from "./heater";
import { endPanicOnTime } from "./siren";
import { confirmOrder, noteSwitch, renewHold } from "./switches";
import { NEW_TRACKER_MEMORY } from "./tracker-memory";
import type { TrackerConfig, TrackerStep } from "./tracker-step";

// A deadline further off than this is taken for a clock's mistake, and looked at all the time.
const LONGEST_WAIT_MS = GUARD_LIMITS.armed.silenceMs;

function nextDeadline(step: TrackerStep): number | null {
  const { silenceDueMs, panicEndsMs } = step.tracker;
  const timers = [heaterEndsMs(step), panicEndsMs].filter((ms) => ms !== undefined);
  if (timers.length === 0) return silenceDueMs;
  return Math.min(...timers, silenceDueMs ?? Number.POSITIVE_INFINITY, step.now + LONGEST_WAIT_MS);
}

function isUnchanged(before: Reading, after: Reading): boolean {
  return (Object.keys(after) as (keyof Reading)[]).every((name) => before[name] === after[name]);
}

function apply(step: TrackerStep, input: WatchInput, handoverMs: number | null) {
  switch (input.kind) {
    case "records": {
      const records = dateRecords(step, input.records, handoverMs);
      const redated = applyRecords(step, records);
      return { measurements: records.map(({ measurement }) => measurement), redated };
    }
    case "command":
      return { failure: carryOut(step, input.command) };
    case "switching":
      return void noteSwitch(step, input.change);
    case "was_on_already":
      return void renewHold(step, input.change);
    case "switched":
      return void confirmOrder(step, input.order);
    case "deadline":
      endHeaterOnTime(step);
      endPanicOnTime(step);
      return void step.raise(judgeSilence(step.watch, input.isSilenceShared, step));
    case "temporary_mode":
    case "limits_changed":
      return;
    default:
      return void applyEquipment(step);
  }
}

/** A step for a tracker's vehicle, for which the watch also does what a native unit does itself. */
export function guardTracker(
  watch: WatchState,
  input: WatchInput,
  watchConfig: WatchConfig,
  config: TrackerConfig,
): StepResult {
  const { now, outage, handoverMs, limits, atlas, newId } = watchConfig;
  const { memory, reading: before } = watch;
  const reading = { ...(before ?? UNKNOWN_READING) };
  const tracker = { ...(memory.tracker ?? NEW_TRACKER_MEMORY) };
  memory.tracker = tracker;
  watch.reading = reading;
  watch.dueMs = tracker.silenceDueMs;

  const batches: EventBatch[] = [];
  const raise: TrackerStep["raise"] = (events, when) => {
    if (events.length === 0) return;
    const occurrence = { events, atMs: now, fix: shownFix(memory), ...when };
    followFaults(memory, { events, before: null, after: null }, occurrence.atMs);
    batches.push(...recordEvents(watch, occurrence, newId));
  };
  const step = { watch, reading, tracker, config, limits, atlas, now, outage, newId, raise };
  runChecks(watch, input, watchConfig, raise);
  const outcome = apply(step, input, handoverMs);
  superviseHeater(step);

  // A reading that is the same object is not written again.
  if (before && isUnchanged(before, reading)) watch.reading = before;
  tracker.steppedMs = now;
  tracker.silenceDueMs = watch.dueMs;
  watch.dueMs = nextDeadline(step);
  return { state: watch, events: batches, measurements: [], ...outcome };
}
