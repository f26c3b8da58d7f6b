import { accountRoutes } from "../accounts/routes";
import { deviceRoutes } from "../alerts/routes";
import { commandRoutes } from "../commands/routes";
import { eventRoutes } from "../events/routes";
import type { Context } from "../platform/context";
import type { Handlers } from "../platform/http/handlers";
import { settingsRoutes } from "../settings/routes";
import { trendRoutes } from "../trends/routes";
import { tripRoutes } from "../trips/routes";
import { vehicleRoutes } from "../vehicles/routes";

export function allRoutes(context: Context, guessing: Context, deliversPushes: boolean): Handlers {
  return {
    async health() {
      await context.db.query("SELECT");
    },
    ...accountRoutes(guessing),
    ...deviceRoutes(context, deliversPushes),
    ...vehicleRoutes(context, guessing),
    ...commandRoutes(context),
    ...eventRoutes(context),
    ...tripRoutes(context),
    ...trendRoutes(context),
    ...settingsRoutes(context),
  };
}
