import { deviceReceiptSchema, deviceSchema } from "../push";
import type { RouteTable } from "./route-spec";

export const DEVICE_ROUTES = {
  registerDevice: {
    method: "put",
    path: "/devices",
    summary: "Send this sign-in's pushes to a push token",
    needs: "sign_in",
    body: deviceSchema,
    answer: deviceReceiptSchema,
  },
  sendTestAlert: {
    method: "post",
    path: "/devices/test",
    summary: "Send this sign-in a test alert, as loud as an alarm",
    needs: "sign_in",
    failures: ["no_push_relay", "no_push_token", "rate_limited"],
  },
} as const satisfies RouteTable;
