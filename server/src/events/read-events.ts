import {
  EVENT_CATEGORIES,
  type EventPage,
  type EventQuery,
  toInstant,
  type VehicleEvent,
} from "@vanwarden/contract";
import { personWithId } from "../access/person";
import type { Queryable } from "../platform/database/database";
import { PAGE_LIMIT, readCursor, toPage } from "../platform/http/paging";

export const EVENT_COLUMNS = `id, vehicle_id AS "vehicleId", code, category, zone_id AS "zoneId",
  command_id AS "commandId", lat, lon, place ->> 'en' AS address, place, snapshot, detail,
  source, ${personWithId("by_id")} AS by, alarm_id AS "alarmId", occurred_at AS "occurredAt"`;

export function readEventsByIds(db: Queryable, ids: string[]): Promise<VehicleEvent[]> {
  return db.query(`SELECT ${EVENT_COLUMNS} FROM events WHERE id = ANY($1)`, [ids]);
}

type EventRow = VehicleEvent & { arrival: number };

/** The time and arrival before which a page's events lie. */
export function pageBound({ cursor, to = "infinity" }: EventQuery) {
  const [cursorMs, cursorArrival] = readCursor(cursor, 2);
  const followsCursor = cursorMs !== undefined && !(cursorMs >= Date.parse(to));
  return followsCursor ? [toInstant(cursorMs), cursorArrival] : [to, 0];
}

export function toEventPage(rows: EventRow[]): EventPage {
  return toPage(
    rows,
    ({ arrival, ...event }) => event,
    (row) => [Date.parse(row.occurredAt), row.arrival],
  );
}

export async function readEventPage(
  db: Queryable,
  vehicleId: string,
  query: EventQuery,
): Promise<EventPage> {
  const { category, from = "-infinity" } = query;

  // A page from each category, merged: one index serves every filter at the same small cost.
  const rows = await db.query<EventRow>(
    `SELECT ${EVENT_COLUMNS}, arrival FROM (
       SELECT newest.* FROM unnest($2::text[]) AS wanted(name), LATERAL (
         SELECT * FROM events
         WHERE vehicle_id = $1 AND category = wanted.name
           AND occurred_at >= $3 AND (occurred_at, arrival) < ($4, $5)
         ORDER BY occurred_at DESC, arrival DESC LIMIT ${PAGE_LIMIT}
       ) AS newest
       ORDER BY occurred_at DESC, arrival DESC LIMIT ${PAGE_LIMIT}
     ) AS page`,
    [vehicleId, category ? [category] : EVENT_CATEGORIES, from, ...pageBound(query)],
  );
  return toEventPage(rows);
}
