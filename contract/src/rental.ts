import { z } from "zod";
import { csvOptionsSchema } from "./csv";
import { cursorParam, optionalParam, pageOf } from "./query";
import { typedLine } from "./text";
import { instantSchema } from "./time";

const REFERENCE_MAX = 80;
const INCLUDED_KM_MAX = 1_000_000;

export const RENTAL_OVERDUE = 390;
/** Speeding is counted against this while the vehicle has no speed limit. */
export const DEFAULT_SPEED_LIMIT_KMH = 130;

const statementSchema = z.object({
  status: z
    .enum(["updating", "running", "awaiting_unit", "estimated", "final"])
    .describe(
      "`updating` while new reports are being worked in, `awaiting_unit` until the unit has reported up to the return and has had time for its backlog, and `estimated` if its times were set after the positions had been erased. Backlog that fills a gap changes even a `final` one.",
    ),
  drivenKm: z.number(),
  carriedKm: z.number().describe("On a ferry, a train or a tow truck. It is never excess."),
  excessKm: z.number().describe("Driven beyond `includedKm`. 0 where that is unlimited."),
  maxKmh: z.number().describe("While driven."),
  speeding: z
    .object({
      limitKmh: z.number().describe("The vehicle's speed limit, as it was at the return."),
      isDefaultLimit: z.boolean(),
      times: z.int(),
      minutes: z.number(),
    })
    .describe("Spells of at least 30 s above the limit."),
  countries: z.array(z.string()).describe("ISO alpha-2, in the order of the first visit."),
  alarms: z.array(z.object({ code: z.int(), times: z.int() })).describe("By event code."),
  reportedUntil: instantSchema
    .nullable()
    .describe("Up to when the unit has reported, at most the return."),
  gaps: z
    .array(z.object({ from: instantSchema, to: instantSchema }))
    .describe("Times without reports or positions, in which it may have driven further."),
  shorterGaps: z
    .object({ times: z.int(), minutes: z.number() })
    .optional()
    .describe("Those that `gaps` leaves out, when there are many."),
});
export type Statement = z.infer<typeof statementSchema>;

export const rentalNameSchema = z.object({ id: z.uuid(), reference: z.string() });
export type RentalName = z.infer<typeof rentalNameSchema>;

export const openRentalSchema = rentalNameSchema.extend({
  startAt: instantSchema,
  dueAt: instantSchema,
});
export type OpenRental = z.infer<typeof openRentalSchema>;

export const rentalPeriodSchema = openRentalSchema.extend({
  returnedAt: instantSchema.nullable().describe("The next rental may begin at this very instant."),
});
export type RentalPeriod = z.infer<typeof rentalPeriodSchema>;

export const rentalSchema = rentalPeriodSchema.extend({
  vehicleId: z.uuid(),
  includedKm: z.number().nullable().describe("Null is unlimited."),
  positionsErased: z.boolean(),
  statement: statementSchema,
});
export type Rental = z.infer<typeof rentalSchema>;

export const rentalPageSchema = pageOf(rentalSchema);

export const newRentalSchema = z.object({
  reference: typedLine(1, REFERENCE_MAX),
  startAt: instantSchema.optional().describe("Now by default."),
  dueAt: instantSchema,
  includedKm: z.number().min(0).max(INCLUDED_KM_MAX).nullish(),
  returnedAt: instantSchema
    .nullish()
    .describe("For a past rental. One that was due before a later one began defaults to `dueAt`."),
});
export type NewRental = z.infer<typeof newRentalSchema>;

export const rentalChangeSchema = newRentalSchema
  .partial()
  .extend({ returnedAt: instantSchema.nullish().describe("Null undoes the return.") });
export type RentalChange = z.infer<typeof rentalChangeSchema>;

export const rentalReturnSchema = z
  .object({
    at: instantSchema.optional().describe("Without it: now, or as it is if already returned."),
  })
  .default({});

const rentalFilterSchema = z.object({ vehicleId: optionalParam(z.uuid().toLowerCase()) });
export const rentalQuerySchema = rentalFilterSchema.extend({ cursor: cursorParam });
export const rentalExportSchema = rentalFilterSchema.extend(csvOptionsSchema.shape);
export type RentalExport = z.infer<typeof rentalExportSchema>;

export type RentalStatus = "upcoming" | "running" | "overdue" | "returned";

export function rentalStatus(
  { startAt, dueAt, returnedAt }: OpenRental & { returnedAt?: string | null },
  now: number,
): RentalStatus {
  if (returnedAt) return "returned";
  if (now >= Date.parse(dueAt)) return "overdue";
  return now < Date.parse(startAt) ? "upcoming" : "running";
}

type RentalTimes = { startMs: number; dueMs: number; returnedMs: number | null };

/** The rules for a rental's times, which the form and the server both apply. */
export function rentalTimeProblems({ startMs, dueMs, returnedMs }: RentalTimes, now: number) {
  const rules = [
    { field: "dueAt", problem: "before_start", isBroken: dueMs <= startMs },
    { field: "returnedAt", problem: "before_start", isBroken: (returnedMs ?? Infinity) <= startMs },
    { field: "returnedAt", problem: "in_future", isBroken: (returnedMs ?? 0) > now },
  ] as const;
  return rules.filter(({ isBroken }) => isBroken);
}
