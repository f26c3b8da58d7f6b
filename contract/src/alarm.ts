import { z } from "zod";
import { eventTypeOf, WATCH_CODES } from "./catalogue";
import { categoryOfCode, vehicleEventSchema } from "./event";
import { personSchema } from "./person";
import { typedLine } from "./text";
import { instantSchema } from "./time";
import { zoneSchema } from "./zone";

/** The gravest first. */
export const CAUSE_KINDS = ["gas", "emergency", "panic", "moved", "intrusion", "contact"] as const;
export type CauseKind = (typeof CAUSE_KINDS)[number];

export const ALARM_CODES = { taken: 215, closed: 216 } as const;

const PANIC_CODES = [701, 703];
const NOTE_MAX = 500;

/** Null for an event that opens no alarm. */
export function causeKindOf(code: number): CauseKind | null {
  if (code === WATCH_CODES.moved) return "moved";
  if (code === WATCH_CODES.contactLost) return "contact";
  if (PANIC_CODES.includes(code)) return "panic";
  if (eventTypeOf(code)?.calm) return null;
  const category = categoryOfCode(code);
  if (category === "gas" || category === "emergency") return category;
  return category === "alarm" ? "intrusion" : null;
}

export const openAlarmSchema = z
  .object({
    id: z.uuid(),
    eventId: z.uuid(),
    code: z.int(),
    zoneId: z.string().nullable(),
    occurredAt: instantSchema,
    openedAt: instantSchema.describe("When its first cause happened."),
    takenBy: personSchema.nullable().describe("A graver cause makes it null again."),
  })
  .describe("`eventId`, `code`, `zoneId` and `occurredAt` are those of its gravest cause.");
export type OpenAlarm = z.infer<typeof openAlarmSchema>;

const timelineEntrySchema = vehicleEventSchema
  .pick({ id: true, code: true, category: true, source: true, by: true, occurredAt: true })
  .extend({
    zone: zoneSchema.pick({ kind: true, label: true }).nullable(),
    followsGap: z.boolean().describe("Events before this one are left out."),
  });
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

export const alarmSchema = z.object({
  ...openAlarmSchema.shape,
  vehicleId: z.uuid(),
  closedAt: instantSchema.nullable(),
  closedBy: personSchema.nullable(),
  closedWith: z
    .enum(["close", "disarm", "panic_off", "contact"])
    .nullable()
    .describe("`contact`: the vehicle was heard again, unmoved."),
  note: z.string().nullable().describe("What `closedBy` wrote."),
  notes: z
    .array(z.object({ text: z.string(), by: personSchema.nullable(), writtenAt: instantSchema }))
    .describe("Also those of others who closed it."),
  timeline: z
    .array(timelineEntrySchema)
    .describe("The first and the latest events while it was open, oldest first."),
});
export type Alarm = z.infer<typeof alarmSchema>;

export const alarmClosingSchema = z.object({ note: typedLine(0, NOTE_MAX).nullish() });
