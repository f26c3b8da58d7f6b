import { eventExportSchema, eventPageSchema, eventQuerySchema, vehicleEventSchema } from "../event";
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
  exportEvents: {
    method: "get",
    path: "/vehicles/:id/events.csv",
    summary: "Export events for a spreadsheet",
    needs: "history",
    query: eventExportSchema,
    download: "text/csv",
    failures: ["rate_limited"],
  },
  readEvent: {
    method: "get",
    path: "/events/:id",
    summary: "Read an event",
    needs: "history",
    answer: vehicleEventSchema,
  },
} as const satisfies RouteTable;
