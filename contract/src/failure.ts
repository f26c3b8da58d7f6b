import { z } from "zod";
import { rentalPeriodSchema } from "./rental";
import { zoneSchema } from "./zone";

export const FAILURE_STATUS = {
  invalid: 400,
  unauthorized: 401,
  wrong_password: 403,
  wrong_code: 403,
  forbidden: 403,
  not_found: 404,
  email_taken: 409,
  already_linked: 409,
  pin_replaced: 409,
  command_pending: 409,
  not_cancellable: 409,
  no_push_relay: 409,
  no_push_token: 409,
  no_mail_server: 409,
  rental_overlap: 409,
  rental_returned: 409,
  too_many_timers: 409,
  own_invitation: 409,
  too_many_grants: 409,
  too_large: 413,
  not_fitted: 422,
  gas_alarm: 422,
  on_ferry: 422,
  in_workshop: 422,
  battery_low: 422,
  zones_open: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type FailureCode = keyof typeof FAILURE_STATUS;

export const failureSchema = z.object({
  code: z.enum(Object.keys(FAILURE_STATUS) as FailureCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional().describe("With `invalid`: what is wrong."),
  zones: z.array(zoneSchema).optional().describe("With `zones_open`."),
  batteryV: z.number().optional().describe("With `battery_low`."),
  cutoffV: z.number().optional().describe("With `battery_low`."),
  rental: rentalPeriodSchema.optional().describe("With `rental_overlap`: the other one."),
  retryAfterS: z.int().optional().describe("With `rate_limited`."),
});
export type Failure = z.infer<typeof failureSchema>;
