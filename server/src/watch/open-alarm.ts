import {
  ALARM_CODES,
  type CauseKind,
  type CommandType,
  causeKindOf,
  eventTypeOf,
  HOUR_MS,
  SECOND_MS,
  WATCH_CODES,
} from "@vanwarden/contract";
import {
  type AlarmRecord,
  type Cause,
  type Closing,
  gravityOf,
  isSince,
  openCauses,
} from "./alarm-record";
import { awaitReturn, isBackUnmoved, stopAwaitingReturn } from "./back-unmoved";
import type { EventBatch } from "./event-batch";
import { type RedatedBatch, redateCause } from "./redated-events";
import type { StepResult, WatchConfig, WatchInput } from "./watch-input";
import type { WatchMemory } from "./watch-state";

const KINDS_CLOSED_BY: Record<"disarm" | "panic_off", (CauseKind | null)[]> = {
  disarm: ["moved", "intrusion", "contact"],
  panic_off: ["panic"],
};
const OWN_CODES: number[] = Object.values(ALARM_CODES);

// An alarm that someone took and forgot must not muffle the next break-in.
const NEW_AFTER_QUIET_MS = 3 * HOUR_MS;
// An event this much older than a command may have crossed it on the way.
const CROSSING_MS = 10 * SECOND_MS;

export function closesAlarms(type: CommandType): type is keyof typeof KINDS_CLOSED_BY {
  return type in KINDS_CLOSED_BY;
}

const byTime = (a: Cause, b: Cause) => Date.parse(a.occurredAt) - Date.parse(b.occurredAt);

function withCause({ id, raisedMs: before, causes }: AlarmRecord, cause: Cause): AlarmRecord {
  const isOutweighed = (other: Cause) =>
    gravityOf(cause) < gravityOf(other) || cause.knownMs - other.knownMs > NEW_AFTER_QUIET_MS;
  const raisedMs = openCauses({ causes }).every(isOutweighed) ? cause.knownMs : before;

  const all = [...causes, cause].sort(byTime);
  // By code, since a person may have chosen to hear of one and not of another.
  const groups = all.map(({ code, closed, knownMs }) =>
    [eventTypeOf(code) ? code : causeKindOf(code), !closed, knownMs < raisedMs].join(),
  );
  const ends = groups.flatMap((group) => [groups.indexOf(group), groups.lastIndexOf(group)]);
  return { id, raisedMs, causes: all.filter((_, index) => ends.includes(index)) };
}

function openOrJoin(memory: WatchMemory, { events }: EventBatch, { now, newId }: WatchConfig) {
  for (const event of events) {
    const { eventId, code, zoneId, occurredAt } = event;
    if (OWN_CODES.includes(code)) event.alarmId = memory.alarm?.id;
    if (!causeKindOf(code) || event.detail?.muted) continue;

    const alarm = memory.alarm ?? { id: newId(), raisedMs: now, causes: [] };
    memory.alarm = withCause(alarm, { eventId, code, zoneId, occurredAt, knownMs: now });
    event.alarmId = alarm.id;
    if (code !== WATCH_CODES.contactLost) continue;
    if (openCauses(alarm).some(isLostContact))
      memory.awaited &&= { ...memory.awaited, backMs: undefined };
    else awaitReturn(memory);
  }
}

function redateCauses(memory: WatchMemory, batch: RedatedBatch) {
  const { alarm } = memory;
  memory.causes = Object.fromEntries(
    Object.entries(memory.causes).map(([kind, cause]) => [
      kind,
      cause && redateCause(cause, batch),
    ]),
  );
  if (!alarm || alarm.causes.every((cause) => redateCause(cause, batch) === cause)) return;
  const causes = alarm.causes.map((cause) => redateCause(cause, batch)).sort(byTime);
  memory.alarm = { ...alarm, causes };
}

function isLostContact({ code }: Cause): boolean {
  return code === WATCH_CODES.contactLost;
}

function close(memory: WatchMemory, closed: Closing, isMeant: (cause: Cause) => boolean) {
  const { alarm } = memory;
  if (!alarm || !openCauses(alarm).some(isMeant)) return;
  const causes = alarm.causes.map((cause) => (isMeant(cause) ? { closed, ...cause } : cause));
  memory.alarm = { ...alarm, causes };
  if (!openCauses({ causes }).some(isLostContact)) stopAwaitingReturn(memory);
}

function closeAsAsked(memory: WatchMemory, input: WatchInput, atMs: number) {
  if (input.kind !== "close_alarm" && input.kind !== "command") return;
  const isSeen = (cause: Cause) => isSince(cause, input.since);
  if (input.kind === "close_alarm")
    return close(memory, { atMs, how: "close", byId: input.byId }, isSeen);

  const { type, sentAt, sentBy, queued } = input.command;
  if (!closesAlarms(type)) return;
  // Its sender can't have meant what came to light later, unless they set it off just then.
  const sentMs = Date.parse(sentAt);
  const isKnown = ({ knownMs, occurredAt }: Cause) =>
    knownMs <= sentMs || (!queued && Date.parse(occurredAt) >= sentMs - CROSSING_MS);
  const isMeant = (cause: Cause) =>
    KINDS_CLOSED_BY[type].includes(causeKindOf(cause.code)) && isKnown(cause) && isSeen(cause);
  close(memory, { atMs, how: type, byId: sentBy?.id }, isMeant);
}

/** The last rule of a step, which sees all of its events. Returns the alarm if it has changed. */
export function followAlarm(
  { state: { memory }, events, redated, measurements, failure }: StepResult,
  input: WatchInput,
  config: WatchConfig,
): AlarmRecord | undefined {
  const before = memory.alarm;
  if (redated) for (const batch of redated) redateCauses(memory, batch);
  for (const batch of events) openOrJoin(memory, batch, config);
  if (!memory.alarm) return;
  if (measurements.some((each) => isBackUnmoved(memory, each)))
    close(memory, { atMs: config.now, how: "contact" }, isLostContact);
  if (!failure) closeAsAsked(memory, input, config.now);

  const after = memory.alarm;
  if (after === before) return;
  if (openCauses(after).length === 0) memory.alarm = undefined;
  return after;
}
