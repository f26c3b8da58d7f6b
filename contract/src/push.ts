import { z } from "zod";
import { eventCategorySchema } from "./event";
import { languageTagSchema } from "./language";

/** Android's notification channels: the app creates them, and the server names one in each push. */
export const PUSH_CHANNELS = { urgent: "alarm", routine: "updates", silent: "silent" } as const;

export const deviceSchema = z.object({
  token: z
    .string()
    .trim()
    .regex(/^[!-~]{1,1024}$/, "must be a push token"),
  platform: z.enum(["ios", "android"]),
  language: languageTagSchema.default("en"),
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceReceiptSchema = z.object({
  delivers: z.boolean().describe("False when the server has no push relay."),
});

export const pushPayloadSchema = z.discriminatedUnion("category", [
  z.object({ eventId: z.uuid(), vehicleId: z.uuid(), category: eventCategorySchema }),
  z.object({ category: z.literal("test") }),
]);
export type PushPayload = z.infer<typeof pushPayloadSchema>;
