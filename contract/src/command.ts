import { z } from "zod";
import { personSchema } from "./person";
import { instantParam, optionalParam } from "./query";
import { steppedNumber } from "./stepped-range";

import { instantSchema } from "./time";
import { zoneIdSchema } from "./zone";

export const HEATER_MINUTES = { min: 10, max: 120, step: 5 } as const;

export const commandTypeSchema = z.enum([
  "arm",
  "disarm",
  "active_security",
  "stay_home",
  "panic_on",
  "panic_off",
  "heater_start",
  "heater_stop",
  "zone_on",
  "zone_off",
  "gas_open",
  "gas_close",
]);
export type CommandType = z.infer<typeof commandTypeSchema>;

const commandParamsSchema = z
  .object({
    force: z.boolean(),
    acceptedZoneIds: z.array(z.string()),
    minutes: z.number(),
    zoneId: z.string(),
  })
  .partial();
export type CommandParams = z.infer<typeof commandParamsSchema>;

export const commandRequestSchema: z.ZodType<CommandRequest> = z.discriminatedUnion(
  "type",
  [
    z.object({
      type: commandTypeSchema.extract(["arm", "active_security", "stay_home"]),
      params: z
        .object({
          force: z.boolean().optional(),
          acceptedZoneIds: z
            .array(zoneIdSchema)
            .max(128)
            .optional()
            .describe("With `force`: only these zones may be open. Without it, any may."),
        })
        .default({}),
    }),
    z.object({
      type: commandTypeSchema.extract(["heater_start"]),
      params: z.object({ minutes: steppedNumber(HEATER_MINUTES) }),
    }),
    z.object({
      type: commandTypeSchema.extract(["zone_on", "zone_off"]),
      params: z.object({ zoneId: zoneIdSchema }),
    }),
    z.object({
      type: commandTypeSchema.extract([
        "disarm",
        "panic_on",
        "panic_off",
        "heater_stop",
        "gas_open",
        "gas_close",
      ]),
      params: z.object({}).default({}),
    }),
  ],
  { error: `must be one of ${commandTypeSchema.options.join(", ")}` },
);
export type CommandRequest = { type: CommandType; params: CommandParams };

export const commandQuerySchema = z.object({
  notAfter: optionalParam(instantParam).describe(
    "Refuse it if the request arrives later than this.",
  ),
});

export const cancelQuerySchema = z.object({
  evenIfSent: optionalParam(z.enum(["true", "false"])).describe(
    "Also end a command that has gone to the unit, which may still act on it. An ended one is returned as it is.",
  ),
});

const commandStatusSchema = z.enum(["pending", "delivered", "done", "failed", "timeout"]);

export const commandSchema = z.object({
  id: z.uuid(),
  vehicleId: z.uuid(),
  type: commandTypeSchema,
  params: commandParamsSchema,
  status: commandStatusSchema,
  error: z
    .string()
    .nullable()
    .describe(
      "Why it failed: a refusal's code, `cancelled`, `access_ended`, `rejected`, or the unit's own word. A timeout has `abandoned` if a user stopped waiting.",
    ),
  queued: z.boolean().describe("It was sent while the vehicle was offline."),
  sentAt: instantSchema,
  sentBy: personSchema
    .nullable()
    .describe("Null once their account is deleted, and for a guest whose time began later."),
  fromTimer: z.boolean().default(false).describe("A heater timer sent it, which `sentBy` had set."),
  dispatchedAt: instantSchema
    .nullable()
    .describe(
      "When it first went to the unit. Until then it can be withdrawn, and has had no effect.",
    ),
  expiresAt: instantSchema,
});
export type Command = z.infer<typeof commandSchema>;
