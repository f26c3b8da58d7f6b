import { requireOwnVehicle } from "../access/vehicle-access";
import type { Context } from "../platform/context";
import type { Handlers } from "../platform/http/handlers";
import { readSettings, saveSettings } from "./settings-store";

export function settingsRoutes(context: Context): Handlers<"readSettings" | "saveSettings"> {
  return {
    async readSettings({ userId, id }) {
      await requireOwnVehicle(context.db, userId, id);
      return readSettings(context.db, id);
    },
    saveSettings: ({ userId, id, body }) => saveSettings(context, userId, id, body),
  };
}
