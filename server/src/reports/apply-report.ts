import { GUARD_LIMITS, type Report, type ReportedEvent, WATCH_CODES } from "@vanwarden/contract";
import { isReachable, isUsable } from "../trips/rules/fix";
import { detectLowBattery } from "../watch/battery";
import { beginGuard, detectMove, movePin } from "../watch/movement";
import type { PinFix } from "../watch/watch";
import { type Findings, type LiveVehicle, recordEvents } from "./findings";
import { toReading, UNKNOWN_READING } from "./reading";
import { timeOfReport } from "./report-time";

export type Arrival = { epoch: number; arrivedMs: number; report: Report };

type Measurement = Pick<Report, "state"> & {
  atMs: number;
  fix: PinFix | null;
  events: ReportedEvent[];
};

/** The part of a report that this vehicle's owner may see, under a time that can be right. */
function admit(
  { handover }: LiveVehicle,
  { report, arrivedMs, epoch }: Arrival,
): Measurement | null {
  const { backlog, state, events = [] } = report;
  const { atMs, trusted } = timeOfReport(report, arrivedMs);
  const isUndated = backlog && !trusted;

  if (handover) {
    // Undated backlog may be the last owner's until the unit has had a connection to empty it on.
    if (isUndated && epoch <= handover.epoch + 1) return null;
    if (atMs < handover.atMs)
      return backlog ? null : { atMs: arrivedMs, state, fix: null, events: [] };
  }
  const fix = report.fix && !isUndated && isUsable(report.fix) ? { ...report.fix, t: atMs } : null;
  return { atMs, state, fix, events };
}

function setLiveState(vehicle: LiveVehicle, { atMs, state }: Measurement, now: number) {
  if (state) {
    const reading = toReading(state, vehicle.reading);
    if (reading.armMode !== vehicle.reading?.armMode)
      beginGuard(vehicle.watch, reading.armMode, atMs);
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
  if (!backlog) setLiveState(vehicle, measurement, now);
  if (!backlog && state) findings.hasNewReading = true;

  const { armMode, batteryV } = vehicle.reading ?? UNKNOWN_READING;
  // It was disarmed and armed again while out of reach, so it may rightly stand somewhere else.
  if (backlog && state?.armMode === "disarmed" && watch.guard && atMs > watch.guard.sinceMs) {
    beginGuard(watch, armMode, atMs);
  }

  const events = [...measurement.events];
  if (detectMove(watch, armMode, travelled)) events.push({ code: WATCH_CODES.moved });
  if (!backlog && detectLowBattery(watch, batteryV, atMs))
    events.push({ code: WATCH_CODES.batteryLow });

  recordEvents(findings, events, {
    atMs,
    fix: fix && watch.pin && isReachable(watch.pin, fix) ? fix : null,
    pastReading: backlog && state ? toReading(state, vehicle.reading) : undefined,
  });
}
