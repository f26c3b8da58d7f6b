import { eventPageSchema, eventQuerySchema, vehicleEventSchema } from "../event";
import type { RouteTable } from "./route-spec";

export const EVENT_ROUTES = {
  listEvents: {
    method: "get",
    path: "/vehicles/:id/events",
    summary: "List events, newest first",
    needs: "history",
    query: eventQuerySchema,
    answer: eventPageSchema,
  },
  readEvent: {
    method: "get",
    path: "/events/:id",
    summary: "Read an event",
    needs: "history",
    answer: vehicleEventSchema,
  },
} as const satisfies RouteTable;
