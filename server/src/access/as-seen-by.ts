import {
  mayKnowOf,
  type OpenAlarm,
  type OpenRental,
  permits,
  type Vehicle,
  type VehicleEvent,
  type VehicleState,
} from "@vanwarden/contract";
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

/** An alarm that is still on shows, but not what raised it before the viewer's time. */
export function stateSeenBy(state: VehicleState, { since }: Viewer): VehicleState {
  const isEarlier = since && state.alarmCause && state.alarmCause.occurredAt < since;
  return isEarlier ? { ...state, alarmCause: null } : state;
}

/** Empty when the viewer may not know of it. */
export function eventSeenBy(event: VehicleEvent, viewer: Viewer): VehicleEvent[] {
  if (event.occurredAt < (viewer.since ?? "") || !mayKnowOf(viewer.role, event.code)) return [];
  return [{ ...event, snapshot: stateSeenBy(event.snapshot, viewer) }];
}

export function asSeenBy(vehicle: StoredVehicle, viewer: Viewer): Vehicle {
  const stolen = permits(viewer.role, "report_stolen") ? vehicle.stolen : undefined;
  return {
    role: viewer.role,
    historyFrom: viewer.since ?? undefined,
    roleUntil: viewer.until ?? undefined,
    ...vehicle,
    stolen,
    erasedAt: (vehicle.erasedAt ?? "") > (viewer.since ?? "") ? vehicle.erasedAt : undefined,
    pinUnconfirmed: permits(viewer.role, "renew_pin") ? vehicle.pinUnconfirmed : undefined,
    state: vehicle.state && stateSeenBy(vehicle.state, viewer),
    openAlarm: alarmSeenBy(vehicle, viewer),
    rental: rentalSeenBy(vehicle, viewer),
  };
}
