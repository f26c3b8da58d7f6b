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
    summary: "Save the caller's alert choices, and the unit's settings, which a guest can't change",
    needs: "watch",
    body: settingsChangeSchema,
    answer: settingsSchema,
    failures: ["forbidden"],
  },
} as const satisfies RouteTable;
