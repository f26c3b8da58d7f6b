import { z } from "zod";
import { csvOptionsSchema } from "./csv";
import { placeSchema } from "./place";
import { cursorParam, instantParam, optionalParam, pageOf, timeRangeSchema } from "./query";
import { rentalNameSchema } from "./rental";
import { instantSchema } from "./time";

const trackPointSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  kmh: z.number(),
  t: instantSchema,
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

const tripSummarySchema = z.object({
  id: z.uuid(),
  vehicleId: z.uuid(),
  startAt: instantSchema,
  endAt: instantSchema,
  startAddress: z.string().nullable(),
  endAddress: z.string().nullable(),
  startPlace: placeSchema.nullable(),
  endPlace: placeSchema.nullable(),
  distanceKm: z.number(),
  maxKmh: z.number(),
  avgKmh: z.number(),
  inProgress: z.boolean(),
  carried: z
    .boolean()
    .default(false)
    .describe("It moved with the ignition off: on a ferry, a train or a tow truck."),
  positionsErased: z
    .literal(true)
    .optional()
    .describe("Its track and addresses were erased, wholly or in part. Its figures stay."),
});
export type TripSummary = z.infer<typeof tripSummarySchema>;

export const tripSchema = tripSummarySchema.extend({ points: z.array(trackPointSchema) });
export type Trip = z.infer<typeof tripSchema>;

const amountParam = optionalParam(z.coerce.number({ error: "must be a number" }).min(0).max(1e6));

const tripFilterSchema = timeRangeSchema.safeExtend({
  minKm: amountParam.describe("At least this distance, also when rounded to 0.1 km."),
  overKmh: amountParam.describe("A top speed of more than this, when rounded to whole km/h."),
  distanceIn: csvOptionsSchema.shape.distanceIn.describe(
    "With `miles`, those two filters round to 0.1 mi and whole mph instead. All figures stay metric.",
  ),
});
export type TripFilter = z.infer<typeof tripFilterSchema>;

export const tripQuerySchema = tripFilterSchema.safeExtend({ cursor: cursorParam });

export const tripExportSchema = tripFilterSchema.safeExtend(csvOptionsSchema.shape);
export type TripExport = z.infer<typeof tripExportSchema>;

export const tripPageSchema = pageOf(tripSummarySchema).extend({
  totals: z.object({
    trips: z.int().describe("All that match, carried ones too."),
    distanceKm: z.number().describe("Driven."),
    durationMin: z.number().describe("Driven."),
    carriedKm: z.number().default(0),
  }),
});
export type TripPage = z.infer<typeof tripPageSchema>;

export const trackQuerySchema = z.object({
  maxPoints: optionalParam(z.coerce.number({ error: "must be a number" }).int().min(3)),
});

export const positionQuerySchema = z.object({ at: instantParam });

export const pastPositionSchema = z.object({
  status: z.enum(["driving", "parked", "unknown"]),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  kmh: z.number().nullable(),
  minuteKmh: z
    .object({ min: z.number(), max: z.number() })
    .nullable()
    .describe("The lowest and highest speed within that minute of the clock."),
  carried: z.boolean().default(false).describe("The trip is a carried one, so nobody was driving."),
  address: z.string().nullable(),
  place: placeSchema.nullable(),
  erased: z.literal(true).optional().describe("It is `unknown` because positions were erased."),
  fixAt: instantSchema.nullable().describe("The time of the nearest fix behind the answer."),
  tripId: z
    .uuid()
    .nullable()
    .describe("The trip under way at that time, or else within that minute."),
  rental: rentalNameSchema.nullable().describe("Who had the vehicle at that time."),
});
