import {
  cancelQuerySchema,
  commandQuerySchema,
  commandRequestSchema,
  commandSchema,
} from "../command";
import type { RouteTable } from "./route-spec";

export const COMMAND_ROUTES = {
  sendCommand: {
    method: "post",
    path: "/vehicles/:id/commands",
    summary: "Send a command",
    needs: "command",
    body: commandRequestSchema,
    query: commandQuerySchema,
    repeatable: true,
    answer: commandSchema,
    creates: true,
    failures: [
      "command_pending",
      "not_fitted",
      "gas_alarm",
      "on_ferry",
      "in_workshop",
      "battery_low",
      "zones_open",
    ],
  },
  readCommand: {
    method: "get",
    path: "/commands/:id",
    summary: "Read a command",
    needs: "watch",
    answer: commandSchema,
  },
  cancelCommand: {
    method: "delete",
    path: "/commands/:id",
    summary: "Withdraw a command, or stop waiting for one that has gone to the unit",
    needs: "command",
    query: cancelQuerySchema,
    answer: commandSchema,
    failures: ["not_cancellable"],
  },
} as const satisfies RouteTable;
