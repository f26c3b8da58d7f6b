import { z } from "zod";
import { vehicleStateSchema } from "../state";
import {
  addedVehicleSchema,
  newPinSchema,
  newVehicleSchema,
  pinSchema,
  retentionSchema,
  vehicleChangeSchema,
  vehicleSchema,
} from "../vehicle";
import type { RouteTable } from "./route-spec";

export const VEHICLE_ROUTES = {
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
    answer: addedVehicleSchema,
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
  renewPin: {
    method: "post",
    path: "/vehicles/:id/pin",
    summary: "Give the unit a new PIN, in place of the one on its card",
    needs: "renew_pin",
    answer: newPinSchema,
  },
  confirmPin: {
    method: "post",
    path: "/vehicles/:id/pin/confirm",
    summary: "Say that the new PIN is written down",
    needs: "renew_pin",
    body: pinSchema,
    answer: vehicleSchema,
    failures: ["pin_replaced"],
  },
  setRetention: {
    method: "put",
    path: "/vehicles/:id/retention",
    summary: "Set how long positions are kept. Older ones are erased now, and then once a day.",
    needs: "erase",
    body: retentionSchema,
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
} as const satisfies RouteTable;
