import type { Place } from "@vanwarden/contract";
import type { Queryable } from "../platform/database/database";
import type { PushedEvent } from "./push-text";

export type AlertedEvent = PushedEvent & {
  eventId: string;
  vehicleId: string;
  occurredAt: string;
  isRequested?: boolean;
  byId?: string;
};

type StoredAlert = AlertedEvent & {
  vehicleName: string;
  plate: string | null;
  place: Place | null;
  fixAt: string | null;
};

/** Stored events in the given order, as far as a repeated push or a mail tells of them. */
export function readStoredAlerts(tx: Queryable, eventIds: string[]) {
  return tx.query<StoredAlert>(
    `SELECT e.id AS "eventId", v.id AS "vehicleId", v.name AS "vehicleName", v.plate, e.code, e.place,
       e.occurred_at AS "occurredAt", e.snapshot ->> 'fixAt' AS "fixAt",
       (SELECT zone FROM json_array_elements(e.snapshot -> 'zones') AS zone
        WHERE zone ->> 'id' = e.zone_id LIMIT 1) AS zone
     FROM events e JOIN vehicles v ON v.id = e.vehicle_id WHERE e.id = ANY($1)
     ORDER BY array_position($1, e.id)`,
    [eventIds],
  );
}
