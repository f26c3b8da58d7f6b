import { DAY_MS, HOUR_MS } from "@vanwarden/contract";
import { requireOwnVehicle } from "../access/vehicle-access";
import type { Context } from "../platform/context";
import type { Handlers } from "../platform/http/handlers";
import { readTrendHours } from "./trend-store";

const DEFAULT_SPAN_MS = 30 * DAY_MS;

export function trendRoutes({ db, clock }: Context): Handlers<"readTrends"> {
  return {
    async readTrends({ userId, id, query: { from, to } }) {
      await requireOwnVehicle(db, userId, id);
      const toMs = to ? Date.parse(to) : clock.now() + HOUR_MS;
      return readTrendHours(db, id, from ? Date.parse(from) : toMs - DEFAULT_SPAN_MS, toMs);
    },
  };
}
