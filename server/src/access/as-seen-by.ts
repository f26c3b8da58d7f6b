import { type OpenAlarm, type OpenRental, permits, type Vehicle } from "@vanwarden/contract";
import { type AlarmRecord, alarmSince } from "../watch/alarm-record";
import type { Viewer } from "./vehicle-access";

export type StoredAlarm = AlarmRecord & Pick<OpenAlarm, "takenBy">;

/** A vehicle as it is stored, which no one may be sent before `asSeenBy`. */
export type StoredVehicle = Omit<Vehicle, "role" | "rental" | "openAlarm"> & {
  openAlarm: StoredAlarm | null;
  rental: (OpenRental & { guestIds: string[] }) | null;
};

function rentalSeenBy({ rental }: StoredVehicle, { role, userId }: Viewer): OpenRental | null {
  if (!rental) return null;
  const { guestIds, ...shown } = rental;
  return permits(role, "rent_out") || guestIds.includes(userId) ? shown : null;
}

function alarmSeenBy({ openAlarm }: StoredVehicle, { since }: Viewer): OpenAlarm | null {
  const seen = openAlarm && alarmSince(openAlarm, since);
  return seen && !seen.closing ? { ...seen.summary, takenBy: openAlarm.takenBy } : null;
}

export function asSeenBy(vehicle: StoredVehicle, viewer: Viewer): Vehicle {
  const stolen = permits(viewer.role, "report_stolen") ? vehicle.stolen : undefined;
  return {
    ...vehicle,
    role: viewer.role,
    historyFrom: viewer.since ?? undefined,
    roleUntil: viewer.until ?? undefined,
    stolen,
    openAlarm: alarmSeenBy(vehicle, viewer),
    rental: rentalSeenBy(vehicle, viewer),
  };
}
