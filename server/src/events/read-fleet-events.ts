import type { EventPage, RouteInput } from "@vanwarden/contract";
import type { Access } from "../access/vehicle-access";
import { columnsOf, type Queryable } from "../platform/database/database";
import { PAGE_LIMIT } from "../platform/http/paging";
import {
  EVENT_COLUMNS,
  HIDDEN_CODES,
  OF_ANY_CATEGORY,
  pageBound,
  toEventPage,
} from "./read-events";

const NEWEST_FIRST = "ORDER BY occurred_at DESC, arrival DESC";

// Only a guest's vehicle has hidden codes, so for all others the index alone answers.
const IS_NOT_HIDDEN = `(hidden = '{}' OR (
  SELECT code <> ALL(hidden::int[]) FROM events e
  WHERE ${OF_ANY_CATEGORY}
    AND (e.vehicle_id, e.occurred_at, e.arrival) = (vehicle, events.occurred_at, events.arrival)))`;

/**
 * Only the vehicles whose newest events would fill a page can have any on it. So this costs one look
 * into an index for each vehicle, however long the history is.
 */
export async function readFleetEventPage(
  db: Queryable,
  vehicles: Access[],
  query: RouteInput<"listFleetEvents">["query"],
): Promise<EventPage> {
  const { category, include, from = "-infinity" } = query;
  const isIncluded = include === "serious" ? "is_serious(code)" : OF_ANY_CATEGORY;
  const isWanted = category ? "category = $7" : isIncluded;
  const newestOfVehicle = (limit: number) => `LATERAL (
    SELECT occurred_at, arrival FROM events
    WHERE vehicle_id = vehicle AND ${isWanted}
      AND occurred_at >= greatest(since, $3) AND (occurred_at, arrival) < ($4, $5)
      AND ${IS_NOT_HIDDEN}
    ${NEWEST_FIRST} LIMIT ${limit}
  ) AS newest`;

  return toEventPage(
    await db.query(
      `WITH leading_vehicles AS (
         SELECT vehicle, hidden,
           -- Nothing older than the last of those newest events can be on the page.
           greatest(since, CASE count(*) OVER () WHEN ${PAGE_LIMIT} THEN min(occurred_at) OVER () END) AS since
         FROM (
           SELECT * FROM unnest($1::uuid[], $2::timestamptz[], $6::text[]) AS seen(vehicle, since, hidden),
             ${newestOfVehicle(1)}
           ${NEWEST_FIRST} LIMIT ${PAGE_LIMIT}
         ) AS first
       ), page AS (
         SELECT vehicle AS vehicle_id, occurred_at, arrival
         FROM leading_vehicles, ${newestOfVehicle(PAGE_LIMIT)}
         ${NEWEST_FIRST} LIMIT ${PAGE_LIMIT}
       )
       SELECT ${EVENT_COLUMNS}, arrival
       FROM page JOIN events USING (vehicle_id, occurred_at, arrival)
       WHERE events.${OF_ANY_CATEGORY} ${NEWEST_FIRST}`,
      [
        ...columnsOf(vehicles, "id", "since"),
        from,
        ...pageBound(query),
        vehicles.map(({ role }) => HIDDEN_CODES.get(role)),
        ...(category ? [category] : []),
      ],
    ),
    vehicles,
  );
}
