import { ACCOUNT_ROUTES } from "./accounts";
import { ALARM_ROUTES } from "./alarms";
import { COMMAND_ROUTES } from "./commands";
import { DEVICE_ROUTES } from "./devices";
import { EVENT_ROUTES } from "./events";
import { FLEET_ROUTES } from "./fleet";
import { GRANT_ROUTES } from "./grants";
import { HEATER_TIMER_ROUTES } from "./heater-timers";
import { LIMIT_ROUTES } from "./limits";
import { MAIL_ROUTES } from "./mail";
import { RENTAL_ROUTES } from "./rentals";
import type { RouteTable } from "./route-spec";
import { SETTINGS_ROUTES } from "./settings";
import { THEFT_LINK_ROUTES } from "./theft-links";
import { TREND_ROUTES } from "./trends";
import { TRIP_ROUTES } from "./trips";
import { VEHICLE_ROUTES } from "./vehicles";

export type { RouteSpec } from "./route-spec";

/** The phone API. The server's router, the app's client and the OpenAPI file all follow this table. */
export const ROUTES = {
  health: {
    method: "get",
    path: "/health",
    summary: "Answers while reports can be stored",
    open: true,
  },
  ...ACCOUNT_ROUTES,
  ...MAIL_ROUTES,
  ...DEVICE_ROUTES,
  ...VEHICLE_ROUTES,
  ...GRANT_ROUTES,
  ...COMMAND_ROUTES,
  ...EVENT_ROUTES,
  ...ALARM_ROUTES,
  ...FLEET_ROUTES,
  ...TRIP_ROUTES,
  ...TREND_ROUTES,
  ...SETTINGS_ROUTES,
  ...LIMIT_ROUTES,
  ...RENTAL_ROUTES,
  ...HEATER_TIMER_ROUTES,
  ...THEFT_LINK_ROUTES,
} as const satisfies RouteTable;
