import {
  ARMS_INTO,
  type Command,
  MINUTE_MS,
  OFFLINE_AFTER_MS,
  TRACKER_CODES,
  WATCH_CODES,
} from "@vanwarden/contract";
import { setHeater } from "./heater";
import { setBypass, setMode } from "./modes";
import { setPanic, silenceSiren } from "./siren";
import type { TrackerStep } from "./tracker-step";

/** Choosing a mode, even the same one, ends an alarm. But not one that came while it was queued. */
function endAlarm(step: TrackerStep, { queued, sentAt }: Command) {
  const isAlarmNewer = step.watch.memory.alarm?.causes.some(
    ({ code, knownMs }) => code !== WATCH_CODES.contactLost && knownMs > Date.parse(sentAt),
  );
  if (queued && isAlarmNewer) return;
  step.reading.alarm = false;
  silenceSiren(step);
}

/** Carries out a command whose switch, if it has one, is confirmed. Returns why not, if it can't. */
export function carryOut(step: TrackerStep, command: Command): string | undefined {
  const { watch, reading, tracker, now } = step;
  const { id, type, params } = command;
  const { zoneId, minutes } = params;
  const note = (code: number) => step.raise([{ code, zoneId, commandId: id }]);
  // A commit whose answer was lost is tried again.
  if (tracker.lastCommandId === id) return;
  tracker.lastCommandId = id;

  if (type === "panic_on" || type === "panic_off") {
    setPanic(step, type === "panic_on");
    note(TRACKER_CODES.panic[reading.panic ? "on" : "off"]);
  } else if (type === "heater_start" || type === "heater_stop") {
    const wasOn = reading.heaterOn;
    setHeater(step, now, type === "heater_start" ? now + Number(minutes) * MINUTE_MS : undefined);
    if (reading.heaterOn) note(TRACKER_CODES.heater.started);
    else if (wasOn) note(TRACKER_CODES.heater.stopped);
  } else if (zoneId) {
    setBypass(step, zoneId, type === "zone_off");
    note(TRACKER_CODES.bypass[type === "zone_on" ? "ended" : "begun"]);
  } else {
    const mode = type === "disarm" ? "disarmed" : ARMS_INTO[type];
    if (!mode) return "not_fitted";
    const isRunning = reading.ignition && now - (watch.reportedMs ?? 0) <= OFFLINE_AFTER_MS;
    // The present mode, sent again, silences the siren, also with the ignition forced on.
    if (isRunning && mode !== "disarmed" && mode !== reading.armMode) {
      note(TRACKER_CODES.armingRefused);
      return "ignition_on";
    }
    setMode(step, mode);
    endAlarm(step, command);
    note(TRACKER_CODES.modes[mode]);
  }
}
