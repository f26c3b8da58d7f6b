import { DAY_MS, HOUR_MS } from "@vanwarden/contract";
import type { Handlers } from "../access/handlers";
import type { Context } from "../platform/context";
import { readTrendHours } from "./trend-store";

const DEFAULT_SPAN_MS = 30 * DAY_MS;

export function trendRoutes({ db, clock }: Context): Handlers<"readTrends"> {
  return {
    readTrends({ vehicle: { id }, query: { from, to } }) {
      const toMs = to ? Date.parse(to) : clock.now() + HOUR_MS;
      return readTrendHours(db, id, from ? Date.parse(from) : toMs - DEFAULT_SPAN_MS, toMs);
    },
  };
}
