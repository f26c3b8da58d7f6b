import { eventSeenBy } from "../access/as-seen-by";
import type { Handlers } from "../access/handlers";
import type { Context } from "../platform/context";
import { found } from "../platform/http/refusal";
import { readEventPage, readEventsByIds } from "./read-events";
import { readFleetEventPage } from "./read-fleet-events";

export function eventRoutes({
  db,
}: Context): Handlers<"listEvents" | "listFleetEvents" | "readEvent"> {
  return {
    listEvents: ({ vehicle, query }) => readEventPage(db, vehicle, query),
    listFleetEvents: ({ vehicles, query }) => readFleetEventPage(db, vehicles, query),
    readEvent: async ({ id, vehicle }) =>
      found((await readEventsByIds(db, [id])).flatMap((event) => eventSeenBy(event, vehicle))),
  };
}
