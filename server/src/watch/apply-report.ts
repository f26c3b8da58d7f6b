import { type Reading, WATCH_CODES } from "@vanwarden/contract";
import type { Measurement } from "./admission";
import { currentVoltage, detectLowBattery } from "./battery";
import { fromUnit, type Occurrence } from "./event-batch";
import { followFaults } from "./faults";
import { beginGuard, detectMove, redateGuard } from "./movement";
import { followPosition, lastKnownFix, shownFix } from "./position";
import { toReading, UNKNOWN_READING } from "./reading";
import { type Listening, renewContact } from "./silence";
import { filterTemperatures } from "./temperatures";
import type { AccurateFix, WatchState } from "./watch-state";

/** What a report shows once its fix and temperatures have been judged. */
type Judged = { reading: Reading | undefined; goodFix: AccurateFix | null };

type Setting = Pick<Occurrence, "fix" | "pastReading">;

function applyLive(watch: WatchState, measurement: Measurement, judged: Judged): Setting {
  const { atMs, fixMs = atMs, state } = measurement;
  const { memory, reading: before, reportedMs } = watch;
  const { reading, goodFix } = judged;
  if (reading) {
    if (reading.armMode === "disarmed") memory.guard = null;
    else if (reading.armMode !== before?.armMode) beginGuard(memory, fixMs, reportedMs ?? atMs);
    const voltages = { reported: state?.batteryV, before: reading.batteryV };
    reading.batteryV = currentVoltage(memory, voltages, atMs);
    watch.reading = reading;
  }
  watch.reportedMs = atMs;
  memory.contactLost = false;
  memory.backlogFix = undefined;
  return { fix: goodFix ?? shownFix(memory) };
}

function applyBacklog(watch: WatchState, measurement: Measurement, judged: Judged): Setting {
  const { memory, reportedMs } = watch;
  const { atMs, state, isUndated } = measurement;
  const { reading, goodFix } = judged;
  if (isUndated) return { fix: null, pastReading: reading };

  if (state?.armMode) {
    const isSameMode = state.armMode === watch.reading?.armMode;
    redateGuard(memory, { atMs, fix: goodFix, isSameMode }, reportedMs ?? atMs);
  }
  memory.backlogFix = goodFix ?? memory.backlogFix;
  return { fix: goodFix ?? lastKnownFix(memory, atMs), pastReading: reading };
}

/** Runs every rule over one report, in their order. */
export function applyReport(
  watch: WatchState,
  measurement: Measurement,
  listening: Listening,
): Occurrence {
  const { memory, reading: before } = watch;
  const { atMs, state, isBacklog } = measurement;

  const { travelled, goodFix } = followPosition(memory, measurement);
  const reading =
    state && Object.assign(toReading(state, before), filterTemperatures(watch, measurement));
  const setting = (isBacklog ? applyBacklog : applyLive)(watch, measurement, { reading, goodFix });

  const { armMode, batteryV } = watch.reading ?? UNKNOWN_READING;
  const events = [...renewContact(watch, listening), ...measurement.events.map(fromUnit)];
  followFaults(memory, { events, before, after: watch.reading }, atMs);
  if (detectMove(memory, armMode, travelled)) events.push({ code: WATCH_CODES.moved });
  if (!isBacklog && detectLowBattery(memory, batteryV, atMs))
    events.push({ code: WATCH_CODES.batteryLow });
  return { events, atMs, isUndated: measurement.isUndated, ...setting };
}
