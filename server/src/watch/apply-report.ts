import { type ReportedState, WATCH_CODES } from "@vanwarden/contract";
import { isReachable } from "../geo/fix";
import type { Measurement } from "./admission";
import { currentVoltage, detectLowBattery } from "./battery";
import type { Occurrence } from "./event-batch";
import { followFaults } from "./faults";
import { beginGuard, detectMove, redateGuard } from "./movement";
import { followFix } from "./position";
import { toReading, UNKNOWN_READING } from "./reading";
import { type Listening, renewContact } from "./silence";
import type { WatchState } from "./watch-state";

function setReading(watch: WatchState, state: ReportedState, atMs: number) {
  const { memory, reading: before, reportedMs } = watch;
  const reading = toReading(state, before);
  if (reading.armMode === "disarmed") memory.guard = null;
  else if (reading.armMode !== before?.armMode) beginGuard(memory, atMs, reportedMs ?? atMs);

  const voltages = { reported: state.batteryV, before: reading.batteryV };
  reading.batteryV = currentVoltage(memory, voltages, atMs);
  watch.reading = reading;
}

/** Runs every rule over one report, in their order. */
export function applyReport(
  watch: WatchState,
  measurement: Measurement,
  listening: Listening,
): Occurrence {
  const { memory, reading: before } = watch;
  const { atMs, state, fix, isBacklog, isUndated } = measurement;

  const travelled = fix ? followFix(memory, fix) : [];
  const goodFix = fix && memory.lastFix && isReachable(memory.lastFix, fix) ? fix : null;
  if (!isBacklog) {
    if (state) setReading(watch, state, atMs);
    watch.reportedMs = atMs;
    memory.contactLost = false;
  }

  const { armMode, batteryV } = watch.reading ?? UNKNOWN_READING;
  if (isBacklog && state?.armMode && !isUndated) {
    const past = { atMs, fix: goodFix, isSameMode: state.armMode === armMode };
    redateGuard(memory, past, watch.reportedMs ?? atMs);
  }

  const events = [...renewContact(watch, listening), ...measurement.events];
  followFaults(memory, { events, before, after: watch.reading }, atMs);
  if (detectMove(memory, armMode, travelled)) events.push({ code: WATCH_CODES.moved });
  if (!isBacklog && detectLowBattery(memory, batteryV, atMs))
    events.push({ code: WATCH_CODES.batteryLow });

  const pastReading = isBacklog && state ? toReading(state, watch.reading) : undefined;
  return { events, atMs, fix: goodFix, pastReading };
}
