import { type Reading, WATCH_CODES } from "@vanwarden/contract";
import type { Measurement } from "./admission";
import { fromUnit, type Occurrence } from "./event-batch";
import { followFaults } from "./faults";
import { checkBattery } from "./limits/battery";
import { checkInterior } from "./limits/interior";
import { checkTravel } from "./limits/travel";
import { beginGuard, detectMove, redateGuard } from "./movement";
import { muteAlarmFlag, muteEvents } from "./muting";
import { followPosition, lastKnownFix, shownFix } from "./position";
import { currentVoltage, toReading, UNKNOWN_READING } from "./reading";
import { renewContact } from "./silence";
import { filterTemperatures } from "./temperatures";
import type { WatchConfig } from "./watch-input";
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
  config: WatchConfig,
): Occurrence {
  const { memory, reading: before } = watch;
  const { atMs, state, isBacklog } = measurement;

  const from = memory.lastFix;
  const { travelled, goodFix } = followPosition(memory, measurement);
  const reading =
    state && Object.assign(toReading(state, before), filterTemperatures(watch, measurement));
  const ofUnit = muteEvents(memory, measurement.events.map(fromUnit), atMs);
  muteAlarmFlag(watch, { events: ofUnit, reading, isBacklog });
  const setting = (isBacklog ? applyBacklog : applyLive)(watch, measurement, { reading, goodFix });

  const { armMode, batteryV, ignition } = watch.reading ?? UNKNOWN_READING;
  const events = [...renewContact(watch, config), ...ofUnit];
  followFaults(memory, { events, before, after: watch.reading }, atMs);
  if (detectMove(memory, armMode, travelled)) events.push({ code: WATCH_CODES.moved });

  const check = { memory, limits: config.limits, events };
  checkTravel(check, config.atlas, {
    from,
    travelled,
    goodFix,
    ignition: state?.ignition ?? (ignition && !isBacklog),
  });
  if (!isBacklog) checkBattery(check, batteryV, atMs);
  if (!isBacklog && state) checkInterior(check, state.interiorTempC, atMs);
  return { events, atMs, isUndated: measurement.isUndated, ...setting };
}
