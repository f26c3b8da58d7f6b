import {
  categoryOfCode,
  EXCEEDED_LIMITS,
  eventTypeOf,
  isUrgent,
  LIMIT_CODES,
  type Reading,
  SWELL_CODES,
} from "@vanwarden/contract";
import type { RaisedEvent } from "./event-batch";
import { temporaryModeAt } from "./temporary/mode-at";
import type { WatchMemory, WatchState } from "./watch-state";

const { shaken: SHAKEN, tilted: TILTED } = SWELL_CODES;

/** As service events they open no alarm, and show nowhere as one. */
const ON_A_FERRY: Partial<Record<number, number>> = {
  120: SHAKEN,
  160: SHAKEN,
  161: SHAKEN,
  121: TILTED,
  162: TILTED,
};

/**
 * Of the events that a unit raises itself, these are recorded but alert no one: shock and tilt on a
 * ferry, and a limit's code in the workshop or after the watch has alerted for that episode.
 */
export function muteEvents(
  memory: WatchMemory,
  events: RaisedEvent[],
  atMs: number,
): RaisedEvent[] {
  if (!memory.temporaryModes && !memory.episodes) return events;
  const mode = temporaryModeAt(memory, atMs);
  return events.map((event) => {
    const code = mode === "ferry" ? ON_A_FERRY[event.code] : undefined;
    const limit = EXCEEDED_LIMITS.find((name) => LIMIT_CODES[name] === event.code);
    const isMuted = code || (limit && (mode === "workshop" || memory.episodes?.[limit]?.alerted));
    return isMuted ? { ...event, code: code ?? event.code, detail: { muted: true } } : event;
  });
}

type Report = { events: RaisedEvent[]; reading: Reading | undefined; isBacklog: boolean };

/**
 * A native unit knows nothing of Ferry, and keeps `alarm` set after a shock. That is left out of the
 * reading until the unit takes it back, or has another cause for it.
 */
export function muteAlarmFlag(watch: WatchState, { events, reading, isBacklog }: Report): void {
  const { memory } = watch;
  if (!memory.temporaryModes && !memory.alarmFlag) return;

  const isTakenBack = reading && !isBacklog && !reading.alarm;
  if (isTakenBack) memory.alarmFlag = undefined;
  const hasCause =
    (watch.reading?.alarm && !isTakenBack) ||
    events.some(({ code }) => isUrgent(categoryOfCode(code)) && !eventTypeOf(code)?.calm) ||
    reading?.zones.some(({ state }) => state === "triggered");
  if (hasCause) memory.alarmFlag = "real";
  else if (events.some(({ code }) => code === SHAKEN || code === TILTED))
    memory.alarmFlag ??= "muted";
  if (reading && memory.alarmFlag === "muted") reading.alarm = false;
}
