import { limitsChangeSchema, limitsSchema } from "../limits";
import type { RouteTable } from "./route-spec";

export const LIMIT_ROUTES = {
  readLimits: {
    method: "get",
    path: "/vehicles/:id/limits",
    summary: "Read the limits that alert",
    needs: "watch",
    answer: limitsSchema,
  },
  saveLimits: {
    method: "put",
    path: "/vehicles/:id/limits",
    summary: "Save the limits that alert",
    needs: "configure",
    body: limitsChangeSchema,
    answer: limitsSchema,
    failures: ["not_fitted"],
  },
} as const satisfies RouteTable;
