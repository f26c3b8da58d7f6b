import { limitsChangeSchema, limitsSchema } from "../limits";
import { temporaryModeSchema } from "../temporary-mode";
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
  startTemporaryMode: {
    method: "put",
    path: "/vehicles/:id/temporary-mode",
    summary: "Start Ferry or Workshop, or change its end. Guests may use only Ferry.",
    needs: "command",
    body: temporaryModeSchema,
    answer: temporaryModeSchema,
    failures: ["forbidden"],
  },
  endTemporaryMode: {
    method: "delete",
    path: "/vehicles/:id/temporary-mode",
    summary: "End Ferry or Workshop now",
    needs: "command",
    failures: ["forbidden"],
  },
} as const satisfies RouteTable;
