import { type Grant, roleSchema } from "@vanwarden/contract";
import type { FleetChange, KnownVehicle, VehiclesById } from "./fleet";

export function covers({ vehicleId, owner }: Grant, vehicle: KnownVehicle): boolean {
  return vehicleId ? vehicleId === vehicle.id : owner.id === vehicle.userId;
}

/** Whether some of what could be fetched about a vehicle before may no longer be seen. */
export function hasNarrowed(before: KnownVehicle, after: KnownVehicle): boolean {
  const weakness = ({ role }: KnownVehicle) => roleSchema.options.indexOf(role);
  return (
    weakness(after) > weakness(before) || (after.historyFrom ?? "") > (before.historyFrom ?? "")
  );
}

export function accessEndOf({ roleUntil }: Pick<KnownVehicle, "roleUntil">): number {
  return roleUntil ? Date.parse(roleUntil) : Infinity;
}

export function nextAccessEnd(vehicles: VehiclesById): number {
  return Object.values(vehicles).reduce(
    (next, each) => Math.min(next, accessEndOf(each)),
    Infinity,
  );
}

export function accessRanOut(now: number): FleetChange {
  return (vehicles) => {
    for (const vehicle of Object.values(vehicles))
      if (accessEndOf(vehicle) <= now) delete vehicles[vehicle.id];
  };
}
