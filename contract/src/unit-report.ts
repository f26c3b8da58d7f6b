import { z } from "zod";
import { categoryOfCode, isUrgent } from "./event";
import { armModeSchema } from "./state";
import { firmwareText } from "./text";
import { instantSchema, toInstant } from "./time";
import { zoneIdSchema, zoneKindSchema, zoneStateSchema } from "./zone";

// One odd value never costs the rest of a report, so every part below falls back on its own.

const MAX_ZONES = 128;
const MAX_EVENTS = 1000;

const orAbsent = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);
const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().catch(null);

function usableItems<Item extends z.ZodType>(item: Item) {
  return z.array(orNull(item)).transform((items) => items.filter((each) => each !== null));
}

const flag = orAbsent(z.union([z.boolean(), z.literal([0, 1]).transform(Boolean)]));
const temperature = orNull(z.number().min(-90).max(250));
const countUpTo = (max: number) =>
  z
    .number()
    .overwrite((value) => Math.min(max, Math.max(0, Math.round(value))))
    .catch(0);

const fixSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  accuracyM: z.number().min(0),
  kmh: orNull(z.number().min(0).max(2000)),
});
export type ReportedFix = z.infer<typeof fixSchema>;

const reportedZoneSchema = z.object({
  id: zoneIdSchema,
  kind: zoneKindSchema.catch("additional"),
  label: firmwareText(80).catch(""),
  state: zoneStateSchema.catch("unknown"),
  guarded: z.boolean().catch(true),
});

/** A value that comes out absent was unusable, and the one before it stands. */
const reportedStateSchema = z.object({
  armMode: orAbsent(armModeSchema),
  alarm: flag,
  panic: flag,
  ignition: flag,
  engineTempC: temperature,
  interiorTempC: temperature,
  outsideTempC: temperature,
  batteryV: orAbsent(z.number().min(0).max(60)),
  gsmLevel: countUpTo(5),
  gpsSats: countUpTo(99),
  heaterOn: flag,
  heaterEndsAt: orNull(instantSchema.transform((text) => toInstant(Date.parse(text)))),
  gasPpm: orNull(z.number().min(0).max(1e6)),
  gasAlarm: flag,
  gasValveOpen: orAbsent(z.boolean().nullable()),
  zones: orAbsent(usableItems(reportedZoneSchema).transform((zones) => zones.slice(0, MAX_ZONES))),
});
export type ReportedState = z.infer<typeof reportedStateSchema>;

const reportedEventSchema = z.object({
  code: z.union([
    z.int32(),
    z
      .string()
      .regex(/^\d{1,9}$/)
      .transform(Number),
  ]),
  zoneId: orAbsent(zoneIdSchema),
  commandId: orAbsent(z.uuid()),
});
export type ReportedEvent = z.infer<typeof reportedEventSchema>;

function urgentFirstWhenTooMany(events: ReportedEvent[]): ReportedEvent[] {
  if (events.length <= MAX_EVENTS) return events;
  const urgency = ({ code }: ReportedEvent) => Number(isUrgent(categoryOfCode(code)));
  return events.sort((a, b) => urgency(b) - urgency(a)).slice(0, MAX_EVENTS);
}

export const reportSchema = z.object({
  type: z.literal("report"),
  seq: z.int().min(0),
  at: orAbsent(instantSchema),
  backlog: flag,
  fix: orAbsent(fixSchema),
  state: orAbsent(reportedStateSchema),
  events: orAbsent(usableItems(reportedEventSchema).transform(urgentFirstWhenTooMany)),
});
export type Report = z.infer<typeof reportSchema>;

/** Several times as quick, for what runs with every record. Only a server can compile code. */
export function compileReportParts() {
  const { fix, state } = reportSchema.shape;
  return { fixSchema: z.compile(fix), stateSchema: z.compile(state) };
}
