import { ARMS_INTO, type CommandRequest, OFFLINE_AFTER_MS } from "@vanwarden/contract";
import type { OutputSwitch } from "./equipment";
import { HEATER_CODES, setHeater } from "./heater";
import { setBypass, setMode } from "./modes";
import { PANIC_HOLD_S, setPanic } from "./siren";
import type { TrackerStep } from "./tracker-step";

type TrackerCommand = CommandRequest & { id: string };

const MODE_CODES = { armed: 201, disarmed: 202, active_security: 210, stay_home: 211 } as const;

/** What the tracker must confirm before the command is done. Null when the server alone does it. */
export function switchFor({ type, params }: CommandRequest): OutputSwitch | null {
  switch (type) {
    case "panic_on":
      return { output: "siren", on: true, holdS: PANIC_HOLD_S };
    case "panic_off":
      return { output: "siren", on: false };
    case "heater_start":
      return { output: "heater", on: true, holdS: Number(params.minutes) * 60 };
    case "heater_stop":
      return { output: "heater", on: false };
    default:
      return null;
  }
}

/** Carries out a command whose switch, if it has one, is confirmed. Returns why not, if it can't. */
export function obey(step: TrackerStep, { id, type, params }: TrackerCommand): string | undefined {
  const { watch, reading, tracker, now } = step;
  const { zoneId, minutes } = params;
  const note = (code: number) => step.raise([{ code, zoneId, commandId: id }]);
  // A commit whose answer was lost is tried again.
  if (tracker.lastCommandId === id) return;
  tracker.lastCommandId = id;

  if (type === "panic_on" || type === "panic_off") {
    setPanic(step, type === "panic_on");
    note(reading.panic ? 701 : 702);
  } else if (type === "heater_start" || type === "heater_stop") {
    const wasOn = reading.heaterOn;
    setHeater(step, type === "heater_start", now, minutes);
    if (reading.heaterOn) note(HEATER_CODES.started);
    else if (wasOn) note(HEATER_CODES.stopped);
  } else if (zoneId) {
    setBypass(step, zoneId, type === "zone_off");
    note(type === "zone_on" ? 240 : 241);
  } else {
    const mode = type === "disarm" ? "disarmed" : ARMS_INTO[type];
    if (!mode) return "not_fitted";
    const isRunning = reading.ignition && now - (watch.reportedMs ?? 0) <= OFFLINE_AFTER_MS;
    // The present mode, sent again, silences the siren, also with the ignition forced on.
    if (isRunning && mode !== "disarmed" && mode !== reading.armMode) {
      note(213);
      return "ignition_on";
    }
    setMode(step, mode);
    note(MODE_CODES[mode]);
  }
}
