import { type Reading, toInstant, type VehicleState } from "@vanwarden/contract";
import { activeAlarms } from "./alarms";
import type { Watch } from "./watch-state";

export type StoredState = {
  vehicleId: string;
  revision: number;
  reading: Reading | null;
  watch: Watch;
  reportedMs: number | null;
};

export const STATE_COLUMNS = `v.id AS "vehicleId", u.revision, r.reading, u.watch,
  u.reported_ms AS "reportedMs"`;

export const STATE_TABLES =
  "vehicles v JOIN units u ON u.serial = v.unit_serial JOIN readings r ON r.vehicle_id = v.id";

export function describeState(
  stored: Omit<StoredState, "reading" | "reportedMs">,
  reading: Reading,
  atMs: number,
): VehicleState {
  const { vehicleId, revision, watch } = stored;
  const { pin, causes } = watch;
  const alarms = activeAlarms(reading, watch);
  return {
    vehicleId,
    revision,
    ...reading,
    alarm: alarms.length > 0,
    alarmCause: alarms.map((kind) => causes[kind]).find(Boolean) ?? null,
    moved: alarms.includes("moved"),
    contactLost: watch.contactLost,
    lat: pin?.lat ?? null,
    lon: pin?.lon ?? null,
    accuracyM: pin?.accuracyM ?? null,
    kmh: pin?.kmh ?? null,
    fixAt: pin && toInstant(pin.t),
    reportedAt: toInstant(atMs),
  };
}

export function toVehicleState(stored: StoredState): VehicleState | null {
  const { reading, reportedMs } = stored;
  return reading && reportedMs !== null ? describeState(stored, reading, reportedMs) : null;
}
