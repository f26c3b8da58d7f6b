import { z } from "zod";
import { eventPageSchema, eventQuerySchema } from "../event";
import { PLACES_PER_REQUEST, placeSchema } from "../place";
import { optionalParam } from "../query";
import type { RouteTable } from "./route-spec";

const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const FLEET_ROUTES = {
  listFleetEvents: {
    method: "get",
    path: "/events",
    summary: "List the events of all of the caller's vehicles, newest first",
    needs: "history",
    query: eventQuerySchema.safeExtend({
      include: optionalParam(z.enum(["all", "serious"])).describe(
        "`all` by default. `serious` is alarms, limits and faults. A `category` is always listed whole.",
      ),
    }),
    answer: eventPageSchema,
  },
  findPlaces: {
    // Not a GET, which would leave positions in a proxy's log.
    method: "post",
    path: "/places",
    summary: "Name the place of each position, or null where no town is near",
    needs: "sign_in",
    body: z.object({ positions: z.array(positionSchema).max(PLACES_PER_REQUEST) }),
    answer: z.array(placeSchema.nullable()),
    failures: ["rate_limited"],
  },
} as const satisfies RouteTable;
