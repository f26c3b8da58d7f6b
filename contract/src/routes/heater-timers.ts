import { z } from "zod";
import { heaterTimerChangeSchema, heaterTimerSchema, newHeaterTimerSchema } from "../heater-timer";
import type { RouteTable } from "./route-spec";

export const HEATER_TIMER_ROUTES = {
  listHeaterTimers: {
    method: "get",
    path: "/vehicles/:id/heater-timers",
    summary: "List the heater timers, by time of day",
    needs: "watch",
    answer: z.array(heaterTimerSchema),
  },
  addHeaterTimer: {
    method: "post",
    path: "/vehicles/:id/heater-timers",
    summary: "Add a heater timer, which starts only where the vehicle stands now",
    needs: "command",
    body: newHeaterTimerSchema,
    repeatable: true,
    answer: heaterTimerSchema,
    creates: true,
    failures: ["too_many_timers", "not_fitted"],
  },
  changeHeaterTimer: {
    method: "patch",
    path: "/heater-timers/:id",
    summary: "Change a heater timer, or switch it off or on. A guest may only change their own",
    needs: "command",
    body: heaterTimerChangeSchema,
    answer: heaterTimerSchema,
    failures: ["forbidden"],
  },
  deleteHeaterTimer: {
    method: "delete",
    path: "/heater-timers/:id",
    summary: "Delete a heater timer. A guest may only delete their own",
    needs: "command",
    failures: ["forbidden"],
  },
} as const satisfies RouteTable;
