import { randomUUID } from "node:crypto";
import { type Reading, type ReportedEvent, toInstant } from "@vanwarden/contract";
import type { Incident } from "../events/event-batch";
import type { TrendSample } from "../trends/trend-store";
import type { VehicleFix } from "../trips/fix-inbox";
import { updateCauses } from "../watch/alarms";
import { describeState, type StoredState } from "../watch/describe-state";
import { UNKNOWN_READING } from "../watch/reading";
import { newWatch, type PinFix } from "../watch/watch-state";

/** A vehicle while one transaction works on it. */
export type LiveVehicle = StoredState & {
  userId: string;
  contactDueMs: number | null;
  /** When the unit changed hands. Null for its first owner. */
  handoverMs: number | null;
  hasQueuedCommand: boolean;
};

/** What one transaction adds to one vehicle. */
export type Findings = {
  vehicle: LiveVehicle;
  hasNewReading: boolean;
  incidents: Incident[];
  fixes: VehicleFix[];
  samples: TrendSample[];
};

export function newFindings(vehicle: LiveVehicle): Findings {
  vehicle.revision += 1;
  return { vehicle, hasNewReading: false, incidents: [], fixes: [], samples: [] };
}

/** `pastReading` is given for a late event, which keeps its own snapshot. */
type Moment = { atMs: number; fix: PinFix | null; pastReading?: Reading };

export function recordEvents(
  { vehicle, incidents }: Findings,
  reported: ReportedEvent[],
  { atMs, fix, pastReading }: Moment,
) {
  const events = reported.map(({ code, zoneId = null, commandId = null }) => ({
    eventId: randomUUID(),
    code,
    zoneId,
    commandId,
    occurredAt: toInstant(atMs),
  }));
  const reading = vehicle.reading ?? UNKNOWN_READING;
  updateCauses(
    vehicle.watch,
    reading,
    events.map(({ commandId, ...cause }) => cause),
  );
  if (events.length === 0) return;

  const snapshot = pastReading
    ? describeState({ ...vehicle, watch: { ...newWatch(), pin: fix } }, pastReading, atMs)
    : describeState(vehicle, reading, vehicle.reportedMs ?? atMs);
  incidents.push({ userId: vehicle.userId, position: fix, snapshot, events });
}
