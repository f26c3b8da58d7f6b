import type { Context } from "../context";
import type { Handlers } from "../http/handlers";
import { requireOwnVehicle } from "../vehicles/ownership";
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
