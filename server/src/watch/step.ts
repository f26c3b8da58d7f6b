import { GUARD_LIMITS, MINUTE_MS, WATCH_CODES } from "@vanwarden/contract";
import { isReachable } from "../geo/fix";
import { type Findings, type LiveVehicle, recordEvents } from "../state/effects";
import { type Arrival, admit, type Measurement } from "./admission";
import { detectLowBattery } from "./battery";
import { beginGuard, detectMove, movePin, redateGuard } from "./movement";
import { toReading, UNKNOWN_READING } from "./reading";

const VOLTAGE_STANDS_FOR_MS = 5 * MINUTE_MS;

function setLiveState(vehicle: LiveVehicle, { atMs, state }: Measurement, now: number) {
  if (state) {
    const reading = toReading(state, vehicle.reading);
    const { watch, reportedMs } = vehicle;
    if (reading.armMode === "disarmed") watch.guard = null;
    else if (reading.armMode !== vehicle.reading?.armMode)
      beginGuard(watch, atMs, reportedMs ?? atMs);

    if (state.batteryV !== undefined) watch.batteryReadMs = atMs;
    if (atMs - watch.batteryReadMs > VOLTAGE_STANDS_FOR_MS) reading.batteryV = null;
    vehicle.reading = reading;
  }
  const { armMode } = vehicle.reading ?? UNKNOWN_READING;
  vehicle.reportedMs = atMs;
  vehicle.watch.contactLost = false;
  vehicle.contactDueMs = armMode === "disarmed" ? null : now + GUARD_LIMITS[armMode].silenceMs;
}

/** Folds one report into its vehicle, and adds what it brings to `findings`. */
export function applyReport(findings: Findings, arrival: Arrival, now: number): void {
  const { vehicle } = findings;
  const measurement = admit(vehicle, arrival);
  if (!measurement) return;
  const { atMs, state, fix } = measurement;
  const { vehicleId, watch } = vehicle;
  const { backlog } = arrival.report;

  if (fix) findings.fixes.push({ vehicleId, t: atMs, lat: fix.lat, lon: fix.lon, kmh: fix.kmh });
  if (state) findings.samples.push({ vehicleId, atMs, state });

  const travelled = fix ? movePin(watch, fix) : [];
  const goodFix = fix && watch.pin && isReachable(watch.pin, fix) ? fix : null;
  if (!backlog) setLiveState(vehicle, measurement, now);
  if (!backlog && state) findings.hasNewReading = true;

  const { armMode, batteryV } = vehicle.reading ?? UNKNOWN_READING;
  if (backlog && state?.armMode && !measurement.isUndated) {
    redateGuard(
      watch,
      { atMs, fix: goodFix, isSameMode: state.armMode === armMode },
      vehicle.reportedMs ?? atMs,
    );
  }

  const events = [...measurement.events];
  if (detectMove(watch, armMode, travelled)) events.push({ code: WATCH_CODES.moved });
  if (!backlog && detectLowBattery(watch, batteryV, atMs))
    events.push({ code: WATCH_CODES.batteryLow });

  recordEvents(findings, events, {
    atMs,
    fix: goodFix,
    pastReading: backlog && state ? toReading(state, vehicle.reading) : undefined,
  });
}
