import { categoryOfCode, toInstant } from "@vanwarden/contract";
import { queuePushes } from "../alerts/queue-pushes";
import type { FindPlace } from "../geo/find-place";
import type { Notice } from "../platform/bus/publish";
import type { Queryable } from "../platform/database/database";
import type { Incident } from "./event-batch";

export type IncidentContext = { now: number; findPlace: FindPlace };

/** Stores events together with their pushes, and returns the notices to announce. */
export async function storeIncidents(
  tx: Queryable,
  { now, findPlace }: IncidentContext,
  incidents: Incident[],
): Promise<Notice[]> {
  if (incidents.length === 0) return [];
  const pushedIds = await queuePushes(tx, incidents, now);

  const rows = incidents.map(({ position, snapshot, events }) => ({
    vehicleId: snapshot.vehicleId,
    lat: position?.lat,
    lon: position?.lon,
    place: position && findPlace(position),
    snapshot,
    events: events.map((event) => ({
      ...event,
      category: categoryOfCode(event.code),
      pushedAt: pushedIds.has(event.eventId) ? toInstant(now) : null,
    })),
  }));
  await tx.query(
    `INSERT INTO events (id, vehicle_id, occurred_at, code, category, zone_id, command_id, lat, lon,
                         place, snapshot, pushed_at)
     SELECT "eventId", "vehicleId", "occurredAt", code, category, "zoneId", "commandId", lat, lon,
            place, snapshot, "pushedAt"
     FROM json_to_recordset($1) AS incident(
            "vehicleId" uuid, lat float8, lon float8, place json, snapshot json, events json),
          json_to_recordset(incident.events) AS event(
            "eventId" uuid, "occurredAt" timestamptz, code int, category text, "zoneId" text,
            "commandId" uuid, "pushedAt" timestamptz)`,
    [JSON.stringify(rows)],
  );

  const notices = incidents.flatMap(({ userId, events }) =>
    events.map(({ eventId }): Notice => ["event", userId, eventId]),
  );
  return pushedIds.size > 0 ? [...notices, ["pushes"]] : notices;
}
