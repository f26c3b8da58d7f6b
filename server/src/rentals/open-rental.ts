import { toInstant } from "@vanwarden/contract";
import type { StoredVehicle } from "../access/as-seen-by";

export type StoredOpenRental = {
  id: string;
  reference: string;
  startMs: number;
  dueMs: number;
  guestIds: string[];
};

/** SQL for the rental from which the vehicle `v` has not returned. */
export const OPEN_RENTAL = `(
  SELECT json_build_object('id', r.id, 'reference', reference, 'startMs', start_ms, 'dueMs', due_ms,
    'guestIds', ARRAY(SELECT user_id FROM grants WHERE rental_id = r.id AND user_id IS NOT NULL))
  FROM rentals r WHERE r.vehicle_id = v.id AND returned_ms IS NULL)`;

export function toOpenRental(stored: StoredOpenRental | null): StoredVehicle["rental"] {
  if (!stored) return null;
  const { startMs, dueMs, ...rental } = stored;
  return { ...rental, startAt: toInstant(startMs), dueAt: toInstant(dueMs) };
}
