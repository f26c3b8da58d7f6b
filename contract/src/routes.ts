import { z } from "zod";
import type { Permission } from "./access";
import {
  accountDeletionSchema,
  credentialsSchema,
  passwordChangeSchema,
  profileChangeSchema,
  registrationSchema,
  sessionSchema,
  userSchema,
} from "./account";
import {
  cancelQuerySchema,
  commandQuerySchema,
  commandRequestSchema,
  commandSchema,
} from "./command";
import { eventPageSchema, eventQuerySchema, vehicleEventSchema } from "./event";
import type { FailureCode } from "./failure";
import { deviceReceiptSchema, deviceSchema } from "./push";
import { timeRangeSchema } from "./query";
import { settingsChangeSchema, settingsSchema } from "./settings";
import { vehicleStateSchema } from "./state";
import { trendHourSchema } from "./trend";
import {
  pastPositionSchema,
  positionQuerySchema,
  trackQuerySchema,
  tripExportSchema,
  tripPageSchema,
  tripQuerySchema,
  tripSchema,
} from "./trip";
import { newVehicleSchema, vehicleChangeSchema, vehicleSchema } from "./vehicle";

/**
 * An open route needs no token. A permission is needed for the vehicle to which `:id` belongs.
 * Without an `:id`, the route is about every vehicle for which the caller has that permission.
 */
type RouteAccess = { open: true; needs?: never } | { open?: never; needs: "sign_in" | Permission };

export type RouteSpec = RouteAccess & {
  method: "get" | "post" | "put" | "patch" | "delete";
  path: string;
  summary: string;
  body?: z.ZodType;
  query?: z.ZodObject;
  /** Takes an Idempotency-Key header. */
  repeatable?: true;
  /** A route with neither `answer` nor `download` answers 204. */
  answer?: z.ZodType;
  /** The media type of the file that it answers with. */
  download?: string;
  creates?: true;
  failures?: readonly FailureCode[];
};

/** The phone API. The server's router, the app's client and the OpenAPI file all follow this table. */
export const ROUTES = {
  health: {
    method: "get",
    path: "/health",
    summary: "Answers while reports can be stored",
    open: true,
  },
  register: {
    method: "post",
    path: "/auth/register",
    summary: "Create an account and sign in",
    open: true,
    body: registrationSchema,
    answer: sessionSchema,
    creates: true,
    failures: ["email_taken", "rate_limited"],
  },
  signIn: {
    method: "post",
    path: "/auth/login",
    summary: "Sign in",
    open: true,
    body: credentialsSchema,
    answer: sessionSchema,
    failures: ["unauthorized", "rate_limited"],
  },
  signOut: {
    method: "post",
    path: "/auth/logout",
    summary: "End this token, with its pushes",
    needs: "sign_in",
  },
  readProfile: {
    method: "get",
    path: "/me",
    summary: "Read the profile",
    needs: "sign_in",
    answer: userSchema,
  },
  changeProfile: {
    method: "patch",
    path: "/me",
    summary: "Change the profile",
    needs: "sign_in",
    body: profileChangeSchema,
    answer: userSchema,
    failures: ["wrong_password", "email_taken", "rate_limited"],
  },
  changePassword: {
    method: "put",
    path: "/me/password",
    summary: "Change the password and sign other phones out",
    needs: "sign_in",
    body: passwordChangeSchema,
    failures: ["wrong_password", "rate_limited"],
  },
  deleteAccount: {
    method: "delete",
    path: "/me",
    summary: "Delete the account with all its data",
    needs: "sign_in",
    body: accountDeletionSchema,
    failures: ["wrong_password", "rate_limited"],
  },
  registerDevice: {
    method: "put",
    path: "/devices",
    summary: "Send this sign-in's pushes to a push token",
    needs: "sign_in",
    body: deviceSchema,
    answer: deviceReceiptSchema,
  },
  sendTestAlert: {
    method: "post",
    path: "/devices/test",
    summary: "Send this sign-in a test alert, as loud as an alarm",
    needs: "sign_in",
    failures: ["no_push_relay", "no_push_token", "rate_limited"],
  },
  listVehicles: {
    method: "get",
    path: "/vehicles",
    summary: "List the account's vehicles",
    needs: "watch",
    answer: z.array(vehicleSchema),
  },
  addVehicle: {
    method: "post",
    path: "/vehicles",
    summary: "Link a unit by its serial and PIN",
    needs: "sign_in",
    body: newVehicleSchema,
    answer: vehicleSchema,
    creates: true,
    failures: ["not_found", "already_linked", "rate_limited"],
  },
  changeVehicle: {
    method: "patch",
    path: "/vehicles/:id",
    summary: "Change a vehicle's name or plate",
    needs: "configure",
    body: vehicleChangeSchema,
    answer: vehicleSchema,
  },
  removeVehicle: {
    method: "delete",
    path: "/vehicles/:id",
    summary: "Unlink and erase a vehicle",
    needs: "remove",
  },
  readState: {
    method: "get",
    path: "/vehicles/:id/state",
    summary: "Read the live state, which is null before the unit's first",
    needs: "watch",
    answer: z.union([vehicleStateSchema, z.null()]),
  },
  sendCommand: {
    method: "post",
    path: "/vehicles/:id/commands",
    summary: "Send a command",
    needs: "command",
    body: commandRequestSchema,
    query: commandQuerySchema,
    repeatable: true,
    answer: commandSchema,
    creates: true,
    failures: ["command_pending", "not_fitted", "gas_alarm", "battery_low", "zones_open"],
  },
  readCommand: {
    method: "get",
    path: "/commands/:id",
    summary: "Read a command",
    needs: "watch",
    answer: commandSchema,
  },
  cancelCommand: {
    method: "delete",
    path: "/commands/:id",
    summary: "Withdraw a command, or stop waiting for one that has gone to the unit",
    needs: "command",
    query: cancelQuerySchema,
    answer: commandSchema,
    failures: ["not_cancellable"],
  },
  listEvents: {
    method: "get",
    path: "/vehicles/:id/events",
    summary: "List events, newest first",
    needs: "history",
    query: eventQuerySchema,
    answer: eventPageSchema,
  },
  readEvent: {
    method: "get",
    path: "/events/:id",
    summary: "Read an event",
    needs: "history",
    answer: vehicleEventSchema,
  },
  listTrips: {
    method: "get",
    path: "/vehicles/:id/trips",
    summary: "List the trips that overlap a range, newest first",
    needs: "history",
    query: tripQuerySchema,
    answer: tripPageSchema,
  },
  exportTrips: {
    method: "get",
    path: "/vehicles/:id/trips.csv",
    summary: "Export trips for a spreadsheet",
    needs: "history",
    query: tripExportSchema,
    download: "text/csv",
    failures: ["rate_limited"],
  },
  readTrip: {
    method: "get",
    path: "/trips/:id",
    summary: "Read a trip with its track",
    needs: "history",
    query: trackQuerySchema,
    answer: tripSchema,
    failures: ["rate_limited"],
  },
  exportTrack: {
    method: "get",
    path: "/trips/:id/track.gpx",
    summary: "Export a trip as GPX 1.1",
    needs: "history",
    download: "application/gpx+xml",
    failures: ["rate_limited"],
  },
  readPastPosition: {
    method: "get",
    path: "/vehicles/:id/position",
    summary: "Find the place and speed at a moment",
    needs: "history",
    query: positionQuerySchema,
    answer: pastPositionSchema,
    failures: ["rate_limited"],
  },
  readTrends: {
    method: "get",
    path: "/vehicles/:id/trends",
    summary: "Read hourly voltage and temperatures, oldest first",
    needs: "history",
    query: timeRangeSchema,
    answer: z.array(trendHourSchema),
  },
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
} as const satisfies Record<string, RouteSpec>;
