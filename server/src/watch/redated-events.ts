import { type AlarmCause, type Reading, toInstant } from "@vanwarden/contract";
import { describePast, type StateDescription } from "./describe-state";
import type { EventBatch, Occurrence } from "./event-batch";

/** Stored events that older records have shown to have happened before `toldAt`. */
export type RedatedBatch<Snapshot = StateDescription> = Pick<
  EventBatch<Snapshot>,
  "position" | "snapshot"
> & { events: (Omit<AlarmCause, "eventId"> & { toldAt: string })[] };

export function toRedatedBatch(
  { events, atMs, fix, pastReading }: Occurrence & { pastReading: Reading },
  toldMs: number,
): RedatedBatch {
  const times = { occurredAt: toInstant(atMs), toldAt: toInstant(toldMs) };
  return {
    position: fix,
    snapshot: describePast(pastReading, atMs, fix),
    events: events.map(({ code, zoneId = null }) => ({ code, zoneId, ...times })),
  };
}

/** The same object, unless its event is one of these. */
export function redateCause<Cause extends AlarmCause>(
  cause: Cause,
  { events }: RedatedBatch,
): Cause {
  const event = events.find(
    ({ code, zoneId, toldAt }) =>
      code === cause.code && zoneId === cause.zoneId && toldAt === cause.occurredAt,
  );
  return event ? { ...cause, occurredAt: event.occurredAt } : cause;
}
