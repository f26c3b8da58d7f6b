import { z } from "zod";
import { instantSchema } from "./time";

const spreadSchema = z.object({ min: z.number(), mean: z.number(), max: z.number() }).nullable();

export const trendHourSchema = z.object({
  hour: instantSchema,
  batteryV: spreadSchema,
  engineTempC: spreadSchema,
  interiorTempC: spreadSchema,
  outsideTempC: spreadSchema,
});
export type TrendHour = z.infer<typeof trendHourSchema>;
export type TrendMeasure = Exclude<keyof TrendHour, "hour">;
