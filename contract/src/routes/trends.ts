import { z } from "zod";
import { timeRangeSchema } from "../query";
import { trendHourSchema } from "../trend";
import type { RouteTable } from "./route-spec";

export const TREND_ROUTES = {
  readTrends: {
    method: "get",
    path: "/vehicles/:id/trends",
    summary: "Read hourly voltage and temperatures, oldest first",
    needs: "history",
    query: timeRangeSchema,
    answer: z.array(trendHourSchema),
  },
} as const satisfies RouteTable;
