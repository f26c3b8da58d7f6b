import {
  type AlarmCause,
  type Coordinates,
  type Reading,
  type ReportedEvent,
  toInstant,
} from "@vanwarden/contract";
import { updateCauses } from "./alarms";
import { describeState, type StateDescription } from "./describe-state";
import { UNKNOWN_READING } from "./reading";
import { type AccurateFix, newWatchState, type WatchState } from "./watch-state";

/** What happened in one step. `pastReading` is given for backlog, which keeps its own snapshot. */
export type Occurrence = {
  events: ReportedEvent[];
  atMs: number;
  fix: AccurateFix | null;
  pastReading?: Reading;
};

/** The events of one step, which share its position and snapshot. */
export type EventBatch<Snapshot = StateDescription> = {
  position: Coordinates | null;
  snapshot: Snapshot;
  events: (AlarmCause & { commandId: string | null })[];
};

export function recordEvents(
  watch: WatchState,
  { events: reported, atMs, fix, pastReading }: Occurrence,
  newId: () => string,
): EventBatch | null {
  const events = reported.map(({ code, zoneId = null, commandId = null }) => ({
    eventId: newId(),
    code,
    zoneId,
    commandId,
    occurredAt: toInstant(atMs),
  }));
  const reading = watch.reading ?? UNKNOWN_READING;
  const causes = events.map(({ commandId, ...cause }) => cause);
  updateCauses(watch.memory, reading, causes);
  if (events.length === 0) return null;

  const snapshot = pastReading
    ? describeState(newWatchState().memory, pastReading, atMs, fix)
    : describeState(watch.memory, reading, watch.reportedMs ?? atMs, fix);
  return { position: fix, snapshot, events };
}
