import {
  pastPositionSchema,
  positionQuerySchema,
  trackQuerySchema,
  tripExportSchema,
  tripPageSchema,
  tripQuerySchema,
  tripSchema,
} from "../trip";
import type { RouteTable } from "./route-spec";

export const TRIP_ROUTES = {
  listTrips: {
    method: "get",
    path: "/vehicles/:id/trips",
    summary: "List the trips that overlap a range, newest first",
    needs: "history",
    query: tripQuerySchema,
    answer: tripPageSchema,
    failures: ["rate_limited"],
  },
  exportTrips: {
    method: "get",
    path: "/vehicles/:id/trips.csv",
    summary: "Export trips for a spreadsheet",
    needs: "history",
    query: tripExportSchema,
    download: "text/csv",
    failures: ["rate_limited"],
  },
  readTrip: {
    method: "get",
    path: "/trips/:id",
    summary: "Read a trip with its track",
    needs: "history",
    query: trackQuerySchema,
    answer: tripSchema,
    failures: ["rate_limited"],
  },
  exportTrack: {
    method: "get",
    path: "/trips/:id/track.gpx",
    summary: "Export a trip as GPX 1.1",
    needs: "history",
    download: "application/gpx+xml",
    failures: ["rate_limited"],
  },
  readPastPosition: {
    method: "get",
    path: "/vehicles/:id/position",
    summary: "Find the place and speed at a moment",
    needs: "history",
    query: positionQuerySchema,
    answer: pastPositionSchema,
    failures: ["rate_limited"],
  },
} as const satisfies RouteTable;
