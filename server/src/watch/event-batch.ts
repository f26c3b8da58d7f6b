import {
  type AlarmCause,
  type Coordinates,
  type EventDetail,
  type EventSource,
  type Reading,
  type ReportedEvent,
  toInstant,
} from "@vanwarden/contract";
import { updateCauses } from "./alarms";
import { describePast, describeState, type StateDescription } from "./describe-state";
import { UNKNOWN_READING } from "./reading";
import type { AccurateFix, WatchState } from "./watch-state";

/** `isRequested`: a person has set the limit behind it, so it alerts with sound. */
type Particulars = { byId?: string; detail?: EventDetail; isRequested?: boolean };

/** Without a source it comes from the person `byId`, or else from the server. */
export type RaisedEvent = ReportedEvent & Particulars & { source?: EventSource };

const FOB_CODES = [203, 204, 703];

/** What a fob did is never put down to a command, and so to a person. */
export function fromUnit(event: ReportedEvent): RaisedEvent {
  return FOB_CODES.includes(event.code)
    ? { ...event, source: "fob", commandId: undefined }
    : { ...event, source: "unit" };
}

/** What happened at one moment. `pastReading` is given for backlog, which keeps its own snapshot. */
export type Occurrence = {
  events: RaisedEvent[];
  atMs: number;
  fix: AccurateFix | null;
  pastReading?: Reading;
  /** It is backlog whose own time can't be right, so it is older than `atMs` says. */
  isUndated?: boolean;
};

/** The events of one moment, which share its position and snapshot. */
export type EventBatch<Snapshot = StateDescription> = {
  isUndated: boolean;
  position: Coordinates | null;
  snapshot: Snapshot;
  events: (AlarmCause &
    Particulars & { commandId: string | null; alarmId?: string; source: EventSource })[];
};

export function recordEvents(
  watch: WatchState,
  { events: reported, atMs, fix, pastReading, isUndated = false }: Occurrence,
  newId: () => string,
): EventBatch[] {
  const events = reported.map(
    ({ code, zoneId = null, commandId = null, source, byId, detail, isRequested }) => ({
      eventId: newId(),
      code,
      zoneId,
      commandId,
      source: source ?? (byId ? "person" : "server"),
      byId,
      detail,
      isRequested,
      occurredAt: toInstant(atMs),
    }),
  );
  const reading = watch.reading ?? UNKNOWN_READING;
  const causes = events.map(({ eventId, code, zoneId, occurredAt }) => ({
    eventId,
    code,
    zoneId,
    occurredAt,
  }));
  updateCauses(watch.memory, reading, causes);
  if (events.length === 0) return [];

  const snapshot = pastReading
    ? describePast(pastReading, atMs, fix)
    : describeState(watch.memory, reading, watch.reportedMs ?? atMs, fix);
  return [{ isUndated, position: fix, snapshot, events }];
}
