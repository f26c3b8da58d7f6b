import {
  EVENT_CATALOGUE,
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
import { PAGE_LIMIT, readCursor, toCursor, toPage } from "../platform/http/paging";

export const EVENT_COLUMNS = `id, vehicle_id AS "vehicleId", code, category, zone_id AS "zoneId",
  command_id AS "commandId", lat, lon, place ->> 'en' AS address, place, snapshot, detail,
  source, ${personWithId("by_id")} AS by, alarm_id AS "alarmId", occurred_at AS "occurredAt"`;

/** Always true. A query needs it to use the index by vehicle and time alone. */
export const OF_ANY_CATEGORY = "arrival > 0";

const EVENTS_PER_CHUNK = 1000;

const CODES = Object.keys(EVENT_CATALOGUE).map(Number);

/** The event codes that each role may not know of, as the text of an SQL array. */
export const HIDDEN_CODES = new Map<Role, string>(
  roleSchema.options.map((role) => [role, `{${CODES.filter((code) => !mayKnowOf(role, code))}}`]),
);

export function readEventsByIds(db: Queryable, ids: string[]): Promise<VehicleEvent[]> {
  return db.query(`SELECT ${EVENT_COLUMNS} FROM events WHERE id = ANY($1)`, [ids]);
}

type EventRow = VehicleEvent & { arrival: number };

const sortKeyOf = ({ occurredAt, arrival }: EventRow) => [Date.parse(occurredAt), arrival];

/** The time and arrival before which a page's events lie. */
export function pageBound({ cursor, to = "infinity" }: EventQuery) {
  const [cursorMs, cursorArrival] = readCursor(cursor, 2);
  const followsCursor = cursorMs !== undefined && !(cursorMs >= Date.parse(to));
  return followsCursor ? [toInstant(cursorMs), cursorArrival] : [to, 0];
}

export function toEventPage(rows: EventRow[], access: Access[]): EventPage {
  const viewers = new Map(access.map((each) => [each.id, each]));
  const page = toPage(rows, ({ arrival, ...event }) => event, sortKeyOf);
  const items = page.items.flatMap((event) => {
    const viewer = viewers.get(event.vehicleId);
    return viewer ? eventSeenBy(event, viewer) : [];
  });
  return { ...page, items };
}

function readNewest(db: Queryable, vehicle: Access, query: EventQuery, limit: number) {
  const { category, from = "-infinity" } = query;
  return db.query<EventRow>(
    `SELECT ${EVENT_COLUMNS}, arrival FROM events
     WHERE vehicle_id = $1 AND ${category ? "category = $7" : OF_ANY_CATEGORY}
       AND code <> ALL($2::int[]) AND occurred_at >= greatest($3::timestamptz, $4)
       AND (occurred_at, arrival) < ($5, $6)
     ORDER BY occurred_at DESC, arrival DESC LIMIT ${limit}`,
    [
      vehicle.id,
      HIDDEN_CODES.get(vehicle.role),
      from,
      vehicle.since,
      ...pageBound(query),
      ...(category ? [category] : []),
    ],
  );
}

export async function readEventPage(
  db: Queryable,
  vehicle: Access,
  query: EventQuery,
): Promise<EventPage> {
  return toEventPage(await readNewest(db, vehicle, query, PAGE_LIMIT), [vehicle]);
}

/** Newest first, in chunks. */
export async function* readAllEvents(db: Queryable, vehicle: Access, filter: EventQuery) {
  let cursor: string | undefined;
  do {
    const rows = await readNewest(db, vehicle, { ...filter, cursor }, EVENTS_PER_CHUNK);
    const last = rows[EVENTS_PER_CHUNK - 1];
    cursor = last && toCursor(sortKeyOf(last));
    yield rows.flatMap((row) => eventSeenBy(row, vehicle));
  } while (cursor);
}
