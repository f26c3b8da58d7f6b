import { ALARM_CODES } from "@vanwarden/contract";
import { admit } from "./admission";
import { applyReport } from "./apply-report";
import { planCheck, runChecks } from "./checks";
import { type EventBatch, type Occurrence, type RaisedEvent, recordEvents } from "./event-batch";
import { redateFuture } from "./future";
import { followAlarm } from "./open-alarm";
import { shownFix } from "./position";
import { judgeSilence } from "./silence";
import { guardTracker } from "./tracker/guard-tracker";
import type { StepResult, WatchConfig, WatchInput } from "./watch-input";
import { newWatchState, type WatchState } from "./watch-state";

/** Nothing of one owner's time is kept for the next. */
function stateToStep(before: WatchState, input: WatchInput, { now, handoverMs }: WatchConfig) {
  if (input.kind !== "claimed" && input.kind !== "removed")
    return { ...before, memory: { ...before.memory } };
  const state = newWatchState();
  if (input.kind === "claimed" && handoverMs !== null)
    state.memory.inherited = { epoch: input.epoch, quietSinceMs: now };
  return state;
}

function runRules(state: WatchState, input: WatchInput, config: WatchConfig): StepResult {
  const { now, handoverMs, tracker, newId } = config;
  const batches: EventBatch[] = [];
  const record = (occurrence: Occurrence) =>
    batches.push(...recordEvents(state, occurrence, newId));
  const raise = (events: RaisedEvent[], when?: { atMs: number }) =>
    record({ events, atMs: now, fix: shownFix(state.memory), ...when });

  if (input.kind === "close_alarm") raise([{ code: ALARM_CODES.closed, byId: input.byId }]);
  else if (input.kind === "event") raise([input.event]);
  else if (tracker) return guardTracker(state, input, config, tracker);
  else runChecks(state, input, config, raise);
  if (input.kind === "deadline") raise(judgeSilence(state, input.isSilenceShared, config));

  const measurement = input.kind === "report" && admit(state.memory, input, handoverMs);
  if (measurement) record(applyReport(state, measurement, config));
  return { state, events: batches, measurements: measurement ? [measurement] : [] };
}

/**
 * All that the server concludes about a vehicle. It is pure: the rules set fields of a shallow copy,
 * and replace whatever lies deeper.
 */
export function step(before: WatchState, input: WatchInput, config: WatchConfig): StepResult {
  const state = stateToStep(before, input, config);
  redateFuture(state, config.now);
  const result = runRules(state, input, config);
  state.checkMs = planCheck(state, config);
  result.alarm = followAlarm(result, input, config);
  return result;
}
