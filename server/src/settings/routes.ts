import type { Handlers } from "../access/handlers";
import type { Context } from "../platform/context";
import { saveSettings } from "./change-settings";
import { readSettings } from "./settings-store";

export function settingsRoutes(context: Context): Handlers<"readSettings" | "saveSettings"> {
  return {
    readSettings: ({ vehicle }) => readSettings(context.db, vehicle.id),
    saveSettings: ({ vehicle, body }) => saveSettings(context, vehicle, body),
  };
}
