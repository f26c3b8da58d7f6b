import type { Handlers } from "../access/handlers";
import type { Context } from "../platform/context";
import { found } from "../platform/http/refusal";
import { readEventPage, readEventsByIds } from "./read-events";

export function eventRoutes({ db }: Context): Handlers<"listEvents" | "readEvent"> {
  return {
    listEvents: ({ vehicle, query }) => readEventPage(db, vehicle.id, query),
    readEvent: ({ id }) => readEventsByIds(db, [id]).then(found),
  };
}
