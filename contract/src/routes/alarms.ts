import { alarmClosingSchema, alarmSchema } from "../alarm";
import type { RouteTable } from "./route-spec";

export const ALARM_ROUTES = {
  readAlarm: {
    method: "get",
    path: "/alarms/:id",
    summary: "Read an alarm with its timeline",
    needs: "history",
    answer: alarmSchema,
  },
  takeAlarm: {
    method: "post",
    path: "/alarms/:id/take",
    summary: "Take an alarm on, which stops its repeats. The first to take it keeps it.",
    needs: "command",
    answer: alarmSchema,
  },
  closeAlarm: {
    method: "post",
    path: "/alarms/:id/close",
    summary: "Close an alarm. A guest closes only what happened in their time.",
    needs: "command",
    body: alarmClosingSchema.default({}),
    answer: alarmSchema,
  },
} as const satisfies RouteTable;
