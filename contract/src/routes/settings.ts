import { settingsChangeSchema, settingsSchema } from "../settings";
import type { RouteTable } from "./route-spec";

export const SETTINGS_ROUTES = {
  readSettings: {
    method: "get",
    path: "/vehicles/:id/settings",
    summary: "Read the settings",
    needs: "watch",
    answer: settingsSchema,
  },
  saveSettings: {
    method: "put",
    path: "/vehicles/:id/settings",
    summary: "Save the settings",
    needs: "configure",
    body: settingsChangeSchema,
    answer: settingsSchema,
  },
} as const satisfies RouteTable;
