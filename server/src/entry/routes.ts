import type { Handlers } from "../access/handlers";
import { accountRoutes } from "../accounts/routes";
import { deviceRoutes } from "../alerts/routes";
import { commandRoutes } from "../commands/routes";
import { eventRoutes } from "../events/routes";
import type { Context } from "../platform/context";
import { settingsRoutes } from "../settings/routes";
import { trendRoutes } from "../trends/routes";
import { tripRoutes } from "../trips/routes";
import { vehicleRoutes } from "../vehicles/routes";
import type { Worker } from "./worker/start-worker";

type RouteNeeds = { context: Context; attempts: Context; worker: Worker; deliversPushes: boolean };

export function allRoutes({ context, attempts, worker, deliversPushes }: RouteNeeds): Handlers {
  return {
    async health() {
      await context.db.query("SELECT");
    },
    ...accountRoutes(attempts),
    ...deviceRoutes(context, deliversPushes),
    ...vehicleRoutes(context, attempts),
    ...commandRoutes(context),
    ...eventRoutes(context),
    ...tripRoutes(context, (point) => worker.run("findPlace", point)),
    ...trendRoutes(context),
    ...settingsRoutes(context),
  };
}
