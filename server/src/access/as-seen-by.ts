import {
  type Command,
  mayKnowOf,
  OFFLINE_AFTER_MS,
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

const NO_POSITION = { lat: null, lon: null, accuracyM: null, kmh: null, fixAt: null };
const NO_PLACE = { lat: null, lon: null, address: null, place: null };

/** A position that was no longer live at the viewer's start may show where someone else has been. */
export function isEarlierPosition(
  { fixAt }: Pick<VehicleState, "fixAt">,
  { since }: Pick<Viewer, "since">,
): boolean {
  return Boolean(since && fixAt && Date.parse(fixAt) < Date.parse(since) - OFFLINE_AFTER_MS);
}

/** An alarm that is still on shows, but not what raised it before the viewer's time. */
export function stateSeenBy(whole: VehicleState, viewer: Viewer): VehicleState {
  const state = isEarlierPosition(whole, viewer) ? { ...whole, ...NO_POSITION } : whole;
  const hasEarlierCause = state.alarmCause && state.alarmCause.occurredAt < (viewer.since ?? "");
  return hasEarlierCause ? { ...state, alarmCause: null } : state;
}

/** Empty when the viewer may not know of it. */
export function eventSeenBy(event: VehicleEvent, viewer: Viewer): VehicleEvent[] {
  if (event.occurredAt < (viewer.since ?? "") || !mayKnowOf(viewer.role, event.code)) return [];
  const seen = { ...event, snapshot: stateSeenBy(event.snapshot, viewer) };
  return [isEarlierPosition(event.snapshot, viewer) ? { ...seen, ...NO_PLACE } : seen];
}

/** An earlier command shows while it can still act on the vehicle, but not who sent it. */
export function commandSeenBy(command: Command, { since }: Viewer): Command {
  return command.sentAt < (since ?? "") ? { ...command, sentBy: null } : command;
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
    openCommand: vehicle.openCommand && commandSeenBy(vehicle.openCommand, viewer),
    rental: rentalSeenBy(vehicle, viewer),
  };
}
