import { UNSETTLED } from "./rules/trip-finder";

/** SQL for the time of a vehicle's latest report that has been worked into its trips. */
export function workedInUntil(vehicleId: string): string {
  const waitingFrom = `coalesce((SELECT from_ms FROM new_spans WHERE vehicle_id = ${vehicleId}), ${UNSETTLED})`;
  return `greatest(
    (SELECT max(at_ms) FROM fixes WHERE vehicle_id = ${vehicleId} AND at_ms < ${waitingFrom}
       AND num_nonnulls(lat, ignition) > 0 AND boundary IS DISTINCT FROM 'erased'),
    (SELECT max(p.to_ms) FROM fix_packs p WHERE vehicle_id = ${vehicleId} AND p.to_ms < ${waitingFrom}))`;
}
