import type { Handlers } from "../access/handlers";
import { accountRoutes } from "../accounts/routes";
import { alarmRoutes } from "../alarms/routes";
import { deviceRoutes } from "../alerts/routes";
import { commandRoutes } from "../commands/routes";
import { downloadRoutes } from "../downloads/routes";
import { eventRoutes } from "../events/routes";
import { limitRoutes } from "../limits/routes";
import { grantRoutes } from "../people/routes";
import { Refusal } from "../platform/http/refusal";
import { readRentalAt } from "../rentals/read-rentals";
import { rentalRoutes } from "../rentals/routes";
import { settingsRoutes } from "../settings/routes";
import type { StepContext } from "../state/step-unit";
import { theftRoutes } from "../theft/routes";
import { timerRoutes } from "../timers/routes";
import { trendRoutes } from "../trends/routes";
import { tripRoutes } from "../trips/routes";
import { placeRoutes } from "../vehicles/place-routes";
import { vehicleRoutes } from "../vehicles/routes";
import type { Workers } from "./worker/start-worker";

type RouteNeeds = {
  context: StepContext;
  attempts: StepContext;
  workers: Workers;
  deliversPushes: boolean;
  sendsMail: boolean;
  storesReports(): boolean;
};

export function allRoutes(needs: RouteNeeds): Handlers {
  const { context, attempts, workers, deliversPushes, sendsMail, storesReports } = needs;
  return {
    async health() {
      if (!storesReports()) throw new Refusal("unavailable", "Reports can't be stored just now.");
      await context.db.query("SELECT");
    },
    readServer: async () => ({ sendsMail }),
    ...accountRoutes(attempts, sendsMail),
    ...deviceRoutes(context, deliversPushes),
    ...vehicleRoutes(context, attempts),
    ...placeRoutes((positions) => workers.trips.run("findPlaces", positions)),
    ...grantRoutes(context, attempts),
    ...commandRoutes(context),
    ...alarmRoutes(context),
    ...eventRoutes(context),
    ...tripRoutes(
      context,
      {
        readCut: (vehicle) => workers.trips.run("readCut", vehicle),
        estimatePosition: (...args) => workers.trips.run("estimatePosition", ...args),
        findPlace: (point) => workers.trips.run("findPlace", point),
      },
      (vehicle, atMs) => readRentalAt(context.db, vehicle, atMs),
    ),
    ...rentalRoutes(context, {
      updateStatement: (id, now) => workers.trips.run("updateStatement", id, now),
    }),
    ...downloadRoutes(context.clock, {
      openDownload: (request, now) => workers.trips.run("openDownload", request, now),
      readChunk: (id) => workers.trips.run("readChunk", id),
      closeDownload: (id) => workers.trips.run("closeDownload", id),
    }),
    ...trendRoutes(context),
    ...settingsRoutes(context),
    ...limitRoutes(context),
    ...timerRoutes(context),
    ...theftRoutes(context),
  };
}
