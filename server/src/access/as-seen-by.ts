import { type OpenRental, permits, type Vehicle } from "@vanwarden/contract";
import type { Viewer } from "./vehicle-access";

/** A vehicle as it is stored, which no one may be sent before `asSeenBy`. */
export type StoredVehicle = Omit<Vehicle, "role" | "rental"> & {
  rental: (OpenRental & { guestIds: string[] }) | null;
};

function rentalSeenBy({ rental }: StoredVehicle, { role, userId }: Viewer): OpenRental | null {
  if (!rental) return null;
  const { guestIds, ...shown } = rental;
  return permits(role, "rent_out") || guestIds.includes(userId) ? shown : null;
}

export function asSeenBy(vehicle: StoredVehicle, viewer: Viewer): Vehicle {
  const stolen = permits(viewer.role, "report_stolen") ? vehicle.stolen : undefined;
  return { ...vehicle, role: viewer.role, stolen, rental: rentalSeenBy(vehicle, viewer) };
}
