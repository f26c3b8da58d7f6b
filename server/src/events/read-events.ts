import {
  EVENT_CATALOGUE,
  EVENT_CATEGORIES,
  type EventPage,
  type EventQuery,
  mayKnowOf,
  type Role,
  roleSchema,
  toInstant,
  type VehicleEvent,
} from "@vanwarden/contract";
import { eventSeenBy } from "../access/as-seen-by";
import { personWithId } from "../access/person";
import type { Access } from "../access/vehicle-access";
import type { Queryable } from "../platform/database/database";
import { PAGE_LIMIT, readCursor, toPage } from "../platform/http/paging";

export const EVENT_COLUMNS = `id, vehicle_id AS "vehicleId", code, category, zone_id AS "zoneId",
  command_id AS "commandId", lat, lon, place ->> 'en' AS address, place, snapshot, detail,
  source, ${personWithId("by_id")} AS by, alarm_id AS "alarmId", occurred_at AS "occurredAt"`;

/** Always true. A query needs it to use the index by vehicle and time alone. */
export const OF_ANY_CATEGORY = "arrival > 0";

const CODES = Object.keys(EVENT_CATALOGUE).map(Number);

/** The event codes that each role may not know of, as the text of an SQL array. */
export const HIDDEN_CODES = new Map<Role, string>(
  roleSchema.options.map((role) => [role, `{${CODES.filter((code) => !mayKnowOf(role, code))}}`]),
);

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

export function toEventPage(rows: EventRow[], access: Access[]): EventPage {
  const viewers = new Map(access.map((each) => [each.id, each]));
  const page = toPage(
    rows,
    ({ arrival, ...event }) => event,
    (row) => [Date.parse(row.occurredAt), row.arrival],
  );
  const items = page.items.flatMap((event) => {
    const viewer = viewers.get(event.vehicleId);
    return viewer ? eventSeenBy(event, viewer) : [];
  });
  return { ...page, items };
}

export async function readEventPage(
  db: Queryable,
  vehicle: Access,
  query: EventQuery,
): Promise<EventPage> {
  const { category, from = "-infinity" } = query;

  // A page from each category, merged: one index serves every filter at the same small cost.
  const rows = await db.query<EventRow>(
    `SELECT ${EVENT_COLUMNS}, arrival FROM (
       SELECT newest.* FROM unnest($2::text[]) AS wanted(name), LATERAL (
         SELECT * FROM events
         WHERE vehicle_id = $1 AND category = wanted.name AND code <> ALL($6::int[])
           AND occurred_at >= greatest($3::timestamptz, $7) AND (occurred_at, arrival) < ($4, $5)
         ORDER BY occurred_at DESC, arrival DESC LIMIT ${PAGE_LIMIT}
       ) AS newest
       ORDER BY occurred_at DESC, arrival DESC LIMIT ${PAGE_LIMIT}
     ) AS page`,
    [
      vehicle.id,
      category ? [category] : EVENT_CATEGORIES,
      from,
      ...pageBound(query),
      HIDDEN_CODES.get(vehicle.role),
      vehicle.since,
    ],
  );
  return toEventPage(rows, [vehicle]);
}
