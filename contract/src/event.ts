import { z } from "zod";
import { csvOptionsSchema } from "./csv";
import { eventDetailSchema } from "./event-detail";
import { personSchema } from "./person";
import { placeSchema } from "./place";
import { cursorParam, optionalParam, pageOf, timeRangeSchema } from "./query";
import { vehicleStateSchema } from "./state";
import { instantSchema } from "./time";

/** In the order of their codes' hundreds. */
export const EVENT_CATEGORIES = [
  "alarm",
  "security",
  "service",
  "engine",
  "heater",
  "gas",
  "emergency",
] as const;

export const eventCategorySchema = z.enum(EVENT_CATEGORIES);
export type EventCategory = z.infer<typeof eventCategorySchema>;

/** The hundreds decide, so that a gas code from newer firmware still alerts. */
export function categoryOfCode(code: number): EventCategory {
  return EVENT_CATEGORIES[Math.floor(code / 100) - 1] ?? "service";
}

export function isUrgent(category: EventCategory): boolean {
  return category === "alarm" || category === "gas" || category === "emergency";
}

const eventSourceSchema = z.enum(["unit", "fob", "command", "timer", "person", "server"]);
export type EventSource = z.infer<typeof eventSourceSchema>;

export const vehicleEventSchema = z.object({
  id: z.uuid(),
  vehicleId: z.uuid(),
  code: z.int(),
  category: eventCategorySchema,
  zoneId: z.string().nullable(),
  commandId: z.uuid().nullable(),
  alarmId: z.uuid().nullable().describe("The alarm that it opened, joined, took or closed."),
  source: eventSourceSchema
    .optional()
    .describe("Always sent. `person` is for what someone did in the app without a command."),
  by: personSchema.nullable().describe("Who did it, or sent its command."),
  detail: eventDetailSchema.nullish(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  address: z.string().nullable(),
  place: placeSchema.nullable(),
  snapshot: vehicleStateSchema,
  occurredAt: instantSchema,
});
export type VehicleEvent = z.infer<typeof vehicleEventSchema>;

const eventFilterSchema = timeRangeSchema.safeExtend({
  category: optionalParam(eventCategorySchema),
});

export const eventExportSchema = eventFilterSchema.safeExtend(csvOptionsSchema.shape);
export type EventExport = z.infer<typeof eventExportSchema>;

export const eventQuerySchema = eventFilterSchema.safeExtend({ cursor: cursorParam });
export type EventQuery = z.infer<typeof eventQuerySchema>;

export const eventPageSchema = pageOf(vehicleEventSchema);
export type EventPage = z.infer<typeof eventPageSchema>;
