import type { EventPage, RouteInput } from "@vanwarden/contract";
import type { Access } from "../access/vehicle-access";
import { columnsOf, type Queryable } from "../platform/database/database";
import { PAGE_LIMIT } from "../platform/http/paging";
import { EVENT_COLUMNS, pageBound, toEventPage } from "./read-events";

const NEWEST_FIRST = "ORDER BY occurred_at DESC, arrival DESC";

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
  const isWanted = category ? "category = $6" : include === "all" || "is_serious(code)";
  const newestOfVehicle = (limit: number) => `LATERAL (
    SELECT occurred_at, arrival FROM events
    WHERE vehicle_id = vehicle AND ${isWanted}
      AND occurred_at >= greatest(since, $3) AND (occurred_at, arrival) < ($4, $5)
    ${NEWEST_FIRST} LIMIT ${limit}
  ) AS newest`;

  return toEventPage(
    await db.query(
      `WITH leading_vehicles AS (
         SELECT vehicle, since
         FROM unnest($1::uuid[], $2::timestamptz[]) AS seen(vehicle, since), ${newestOfVehicle(1)}
         ${NEWEST_FIRST} LIMIT ${PAGE_LIMIT}
       ), page AS (
         SELECT vehicle AS vehicle_id, occurred_at, arrival
         FROM leading_vehicles, ${newestOfVehicle(PAGE_LIMIT)}
         ${NEWEST_FIRST} LIMIT ${PAGE_LIMIT}
       )
       SELECT ${EVENT_COLUMNS}, arrival
       FROM page JOIN events USING (vehicle_id, occurred_at, arrival) ${NEWEST_FIRST}`,
      [
        ...columnsOf(vehicles, "id", "since"),
        from,
        ...pageBound(query),
        ...(category ? [category] : []),
      ],
    ),
  );
}
