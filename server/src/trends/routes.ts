import { DAY_MS, HOUR_MS } from "@vanwarden/contract";
import type { Handlers } from "../access/handlers";
import { sinceMsOf } from "../access/vehicle-access";
import type { Context } from "../platform/context";
import { readTrendHours } from "./trend-store";

const DEFAULT_SPAN_MS = 30 * DAY_MS;

export function trendRoutes({ db, clock }: Context): Handlers<"readTrends"> {
  return {
    readTrends({ vehicle, query: { from, to } }) {
      const toMs = to ? Date.parse(to) : clock.now() + HOUR_MS;
      const fromMs = from ? Date.parse(from) : toMs - DEFAULT_SPAN_MS;
      // The hour in which a guest's time begins also holds what came before.
      const firstHourMs = Math.ceil(sinceMsOf(vehicle) / HOUR_MS) * HOUR_MS;
      return readTrendHours(db, vehicle.id, Math.max(fromMs, firstHourMs), toMs);
    },
  };
}
