import { MINUTE_MS } from "@vanwarden/contract";

// A unit sends its present state first and its backlog right after, so a later live report ends that.
const MAY_OWE = `reported_ms < reconnected_ms + ${MINUTE_MS}`;

/**
 * The assignment for a unit that connects again. A tracker may be set to keep every connection short,
 * so only a native unit's short one counts as broken off.
 */
export const NOTE_OWED_BACKLOG = `backlog_from_ms = CASE WHEN equipment IS NULL AND ${MAY_OWE}
  THEN least(backlog_from_ms, reported_ms) ELSE reported_ms END`;

/** SQL for the time from which this vehicle's backlog may still come, or null. */
export function backlogOwedFrom(vehicleId: string): string {
  return `(SELECT backlog_from_ms FROM units
    WHERE serial = (SELECT unit_serial FROM vehicles WHERE id = ${vehicleId}) AND ${MAY_OWE})`;
}
