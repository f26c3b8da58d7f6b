import { type Arrival, admit, type Measurement } from "./admission";
import { applyReport } from "./apply-report";
import { type EventBatch, type Occurrence, recordEvents } from "./event-batch";
import { redateFuture } from "./future";
import { shownFix } from "./position";
import { judgeSilence, type Listening } from "./silence";
import { newWatchState, type WatchState } from "./watch-state";

/** The unit was added to an account while its connection was number `epoch`, or removed from it. */
export type WatchChange =
  { kind: "claimed"; epoch: number } | { kind: "removed" } | { kind: "reconfigured" };

export type WatchInput =
  ({ kind: "report" } & Arrival) | { kind: "deadline"; isSilenceShared: boolean } | WatchChange;

type WatchConfig = Listening & {
  /** When the unit changed hands. Null for its first owner. */
  handoverMs: number | null;
  newId(): string;
};

export type StepResult = {
  /** With `dueMs`, the time of the next deadline. */
  state: WatchState;
  events: EventBatch | null;
  /** What of a report belongs in the vehicle's history. */
  measurement: Measurement | null;
};

function applyChange(change: WatchChange, { now, handoverMs }: WatchConfig): WatchState {
  const state = newWatchState();
  if (change.kind === "claimed" && handoverMs !== null)
    state.memory.inherited = { epoch: change.epoch, quietSinceMs: now };
  return state;
}

/**
 * All that the server concludes about a vehicle. It is pure: the rules set fields of a shallow copy,
 * and replace whatever lies deeper.
 */
export function step(before: WatchState, input: WatchInput, config: WatchConfig): StepResult {
  const { now, handoverMs, newId } = config;
  const state = { ...before, memory: { ...before.memory } };
  const record = (occurrence: Occurrence) => recordEvents(state, occurrence, newId);
  redateFuture(state, now);

  switch (input.kind) {
    case "report": {
      const measurement = admit(state.memory, input, handoverMs);
      const events = measurement && record(applyReport(state, measurement, config));
      return { state, events, measurement };
    }
    case "deadline": {
      const events = judgeSilence(state, input.isSilenceShared, config);
      const occurrence = { events, atMs: now, fix: shownFix(state.memory) };
      return { state, events: record(occurrence), measurement: null };
    }
    default:
      return { state: applyChange(input, config), events: null, measurement: null };
  }
}
