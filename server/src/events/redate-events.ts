import { categoryOfCode, type VehicleState } from "@vanwarden/contract";
import type { Queryable } from "../platform/database/database";
import type { RedatedBatch } from "../watch/redated-events";
import type { EventContext } from "./store-events";

/** Gives stored events their earlier time, place and snapshot. Nobody is alerted again. */
export async function redateEvents(
  tx: Queryable,
  { findPlace }: EventContext,
  batches: RedatedBatch<VehicleState>[],
): Promise<void> {
  const rows = batches.flatMap(({ position, snapshot, events }) =>
    events.map((event) => ({
      ...event,
      vehicleId: snapshot.vehicleId,
      category: categoryOfCode(event.code),
      lat: position?.lat,
      lon: position?.lon,
      place: position && findPlace(position),
      snapshot,
    })),
  );
  await tx.execute(
    `UPDATE events e SET occurred_at = "occurredAt", lat = given.lat, lon = given.lon,
       place = given.place, snapshot = given.snapshot
     FROM json_to_recordset($1) AS given(
       "vehicleId" uuid, category text, code int, "zoneId" text, "toldAt" timestamptz,
       "occurredAt" timestamptz, lat float8, lon float8, place json, snapshot json)
     WHERE e.vehicle_id = "vehicleId" AND e.category = given.category AND e.occurred_at = "toldAt"
       AND e.code = given.code AND e.zone_id IS NOT DISTINCT FROM "zoneId"`,
    [JSON.stringify(rows)],
  );
}
