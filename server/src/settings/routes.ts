import type { Handlers } from "../access/handlers";
import { readChoicesOn } from "../alerts/alert-choices";
import type { Context } from "../platform/context";
import { saveSettings } from "./change-settings";
import { readSettings } from "./settings-store";

export function settingsRoutes(context: Context): Handlers<"readSettings" | "saveSettings"> {
  return {
    async readSettings({ vehicle, userId }) {
      const chooser = { vehicleId: vehicle.id, userId };
      const [settings, choicesOf] = await Promise.all([
        readSettings(context.db, vehicle.id),
        readChoicesOn(context.db, [vehicle.id]),
      ]);
      return { ...settings, ...choicesOf(chooser) };
    },
    saveSettings: ({ vehicle, body }) => saveSettings(context, vehicle, body),
  };
}
