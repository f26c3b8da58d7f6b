import { z } from "zod";
import { permits, type Role } from "./access";
import { HEATER_MINUTES } from "./command";
import { personSchema } from "./person";
import { steppedNumber } from "./stepped-range";
import { instantSchema } from "./time";
import { timeZoneSchema } from "./time-zone";

export const TIMER_LIMITS = { perVehicle: 3, days: 60, movedM: 500 } as const;

/** The events that say why a timer did not start the heater. */
export const TIMER_CODES = {
  offline: 540,
  battery_low: 541,
  gas_alarm: 542,
  on_ferry: 543,
  in_workshop: 544,
  fault: 545,
  moved: 546,
  no_position: 547,
  not_fitted: 548,
  running: 549,
  displaced: 550,
  missed: 551,
  refused: 552,
  unconfirmed: 553,
} as const;
export type SkipReason = keyof typeof TIMER_CODES;

/** Whoever set the timer hears of these with sound. A heater that runs already is worth waking no one. */
export function isFailedTimerStart(code: number): boolean {
  return code !== TIMER_CODES.running && Object.values<number>(TIMER_CODES).includes(code);
}

const timeRule = "must be a time of day such as 07:00";
const weekdayRule = "must list days from 1 for Monday to 7 for Sunday";

export const newHeaterTimerSchema = z.object({
  time: z
    .string({ error: timeRule })
    .overwrite((text) =>
      text
        .trim()
        .replace(/^(\d\d?)[:.](\d\d)(:00)?$/, "$1:$2")
        .padStart(5, "0"),
    )
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/, timeRule)
    .describe("A time that the clocks skip starts an hour later, and a doubled one only once."),
  weekdays: z
    .array(z.int(weekdayRule).min(1, weekdayRule).max(7, weekdayRule), weekdayRule)
    .min(1, weekdayRule)
    .overwrite((days) => [...new Set(days)].sort())
    .describe("Monday is 1."),
  timeZone: timeZoneSchema,
  minutes: steppedNumber(HEATER_MINUTES),
  until: instantSchema.describe(
    `At most ${TIMER_LIMITS.days} days away. It is cut to the end of the caller's access.`,
  ),
});

export type NewHeaterTimer = z.infer<typeof newHeaterTimerSchema>;

export const heaterTimerChangeSchema = newHeaterTimerSchema
  .extend({
    enabled: z
      .boolean()
      .describe("True ties the timer to where the vehicle stands now, also if it was on."),
  })
  .partial();
export type HeaterTimerChange = z.infer<typeof heaterTimerChangeSchema>;

export const heaterTimerSchema = z.object({
  id: z.uuid(),
  vehicleId: z.uuid(),
  time: z.string(),
  weekdays: z.array(z.int()),
  timeZone: z.string(),
  minutes: z.int(),
  until: instantSchema,
  enabled: z.boolean(),
  setBy: personSchema.describe("Who made it. It ends with their access."),
  nextAt: instantSchema.nullable().describe("Null when it is off, or no start is left."),
  skipCode: z
    .int()
    .nullable()
    .describe("The event code with which the next start will be skipped if nothing changes."),
});
export type HeaterTimer = z.infer<typeof heaterTimerSchema>;

/** Everyone sees all timers, since they may sleep beside the heater. A guest changes only their own. */
export function mayChangeTimer(role: Role, userId: string, { setBy }: Pick<HeaterTimer, "setBy">) {
  return setBy.id === userId || permits(role, "configure");
}
