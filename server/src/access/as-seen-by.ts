import type { Vehicle } from "@vanwarden/contract";
import type { Viewer } from "./vehicle-access";

/** A vehicle as it is stored, which no one may be sent before `asSeenBy`. */
export type StoredVehicle = Omit<Vehicle, "role">;

export function asSeenBy(vehicle: StoredVehicle, { role }: Viewer): Vehicle {
  return { ...vehicle, role };
}
