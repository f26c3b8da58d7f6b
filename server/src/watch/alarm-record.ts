import { type Alarm, type AlarmCause, CAUSE_KINDS, causeKindOf } from "@vanwarden/contract";

export type Closing = { atMs: number; how: NonNullable<Alarm["closedWith"]>; byId?: string };

/** `knownMs` is when it was stored, which for backlog is long after it happened. */
export type Cause = AlarmCause & { knownMs: number; closed?: Closing };

/** An alarm is open for as long as one of its causes is. */
export type AlarmRecord = {
  id: string;
  /** When it opened, or last called for everyone's attention anew. */
  raisedMs: number;
  /** Oldest first. Of many that are alike, only the first and the latest. */
  causes: readonly Cause[];
};

export function openCauses({ causes }: Pick<AlarmRecord, "causes">): Cause[] {
  return causes.filter(({ closed }) => !closed);
}

export function isSince({ occurredAt }: AlarmCause, since: string | null): boolean {
  return !since || occurredAt >= since;
}

/** The lower, the graver. */
export function gravityOf({ code }: AlarmCause): number {
  return CAUSE_KINDS.indexOf(causeKindOf(code) ?? "contact");
}

/** The one to tell of comes first: recent before long past, then grave before slight. */
export function rankCauses(causes: readonly Cause[], raisedMs: number): Cause[] {
  const isPast = ({ knownMs }: Cause) => Number(knownMs < raisedMs);
  return causes.toSorted((a, b) => isPast(a) - isPast(b) || gravityOf(a) - gravityOf(b));
}

/** The alarm as if it had no causes from before `since`. Null if it has no others. */
export function alarmSince({ id, raisedMs, causes: all }: AlarmRecord, since: string | null) {
  const causes = all.filter((cause) => isSince(cause, since));
  const open = openCauses({ causes });
  const [first] = causes;
  const [main] = rankCauses(open.length > 0 ? open : causes, raisedMs);
  if (!first || !main) return null;

  const { eventId, code, zoneId, occurredAt } = main;
  const closings = causes.flatMap(({ closed }) => closed ?? []).sort((a, b) => b.atMs - a.atMs);
  return {
    summary: { id, eventId, code, zoneId, occurredAt, openedAt: first.occurredAt },
    closing: open.length > 0 ? undefined : closings[0],
  };
}
