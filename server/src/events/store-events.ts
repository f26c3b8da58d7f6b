import { categoryOfCode, toInstant, type VehicleState } from "@vanwarden/contract";
import { toPhones } from "../access/topics";
import { pushesQueued } from "../alerts/add-pushes";
import { queuePushes } from "../alerts/queue-pushes";
import type { FindPlace } from "../geo/find-place";
import type { BusMessage } from "../platform/bus/topic";
import type { Queryable } from "../platform/database/database";
import type { EventBatch } from "../watch/event-batch";
import { storeAlarms, toAlarmRows, type VehicleAlarm } from "./store-alarms";

export type EventContext = { now: number; findPlace: FindPlace };
export type VehicleEvents = EventBatch<VehicleState>;

/** Stores events together with their pushes and alarms, and returns the messages to publish. */
export async function storeEvents(
  tx: Queryable,
  { now, findPlace }: EventContext,
  batches: VehicleEvents[],
  alarms: VehicleAlarm[],
): Promise<BusMessage[]> {
  if (batches.length + alarms.length === 0) return [];
  const pushed = await queuePushes(tx, batches, now);

  const rows = batches.map(({ position, snapshot, events }) => ({
    vehicleId: snapshot.vehicleId,
    lat: position?.lat,
    lon: position?.lon,
    place: position && findPlace(position),
    snapshot,
    events: events.map((event) => ({
      ...event,
      category: categoryOfCode(event.code),
      pushedAt: pushed.has(event.eventId) ? toInstant(now) : null,
      pushedLate: pushed.get(event.eventId)?.isLate ?? false,
      pushedTo: pushed.get(event.eventId)?.deviceIds,
    })),
  }));
  await tx.execute(
    `WITH ${storeAlarms("$2")}
     INSERT INTO events (id, vehicle_id, occurred_at, code, category, zone_id, command_id, lat, lon,
                         place, snapshot, detail, pushed_at, pushed_late, source, by_id, alarm_id, pushed_to)
     SELECT "eventId", "vehicleId", "occurredAt", code, category, "zoneId", c.id, lat, lon,
            place, snapshot, detail, "pushedAt", "pushedLate",
            CASE c.from_timer WHEN true THEN 'timer' WHEN false THEN 'command' ELSE source END,
            coalesce(c.sent_by, "byId"), "alarmId", "pushedTo"
     FROM json_to_recordset($1) AS batch(
            "vehicleId" uuid, lat float8, lon float8, place json, snapshot json, events json),
          json_to_recordset(batch.events) AS event(
            "eventId" uuid, "occurredAt" timestamptz, code int, category text, "zoneId" text,
            "commandId" uuid, "pushedAt" timestamptz, "pushedLate" boolean, source text,
            "byId" uuid, "alarmId" uuid, detail json, "pushedTo" bigint[])
     -- A unit may name any id, so only a command that went to this vehicle counts.
     LEFT JOIN LATERAL (
       SELECT id, sent_by, from_timer FROM commands
       WHERE id = "commandId" AND vehicle_id = "vehicleId" AND dispatched_at IS NOT NULL LIMIT 1
     ) c ON true`,
    [JSON.stringify(rows), toAlarmRows(alarms, now)],
  );

  const messages = batches.flatMap(({ snapshot, events }) =>
    events.map(({ eventId }) => toPhones.message(["event", snapshot.vehicleId, eventId])),
  );
  return pushed.size > 0 ? [...messages, pushesQueued.message(null)] : messages;
}
