import { z } from "zod";
import type { Capabilities, Measure } from "./capabilities";
import { countrySchema } from "./country";
import { BATTERY_LOW_V, voltageScale } from "./state";

/** The battery's is for 12 V. */
const LIMIT_RANGES = {
  interiorAboveC: { min: -30, max: 70 },
  interiorBelowC: { min: -30, max: 70 },
  batteryBelowV: { min: 9.5, max: 14.5 },
  speedAboveKmh: { min: 10, max: 250 },
  silentForMin: { min: 5, max: 7 * 24 * 60 },
} as const;
type NumericLimit = keyof typeof LIMIT_RANGES;

function within(name: NumericLimit) {
  const { min, max } = LIMIT_RANGES[name];
  const error = `must be ${min} to ${max}, or null`;
  return z.number({ error }).min(min, error).max(max, error);
}

const VOLTS = LIMIT_RANGES.batteryBelowV;
const voltsSchema = z
  .number()
  .refine(
    (volts) => volts >= VOLTS.min * voltageScale(volts) && volts <= VOLTS.max * voltageScale(volts),
    `must be ${VOLTS.min} to ${VOLTS.max}, twice that for 24 V, or null`,
  );

/** Null is off. */
export const limitsSchema = z.object({
  interiorAboveC: within("interiorAboveC").nullable(),
  interiorBelowC: within("interiorBelowC").nullable(),
  batteryBelowV: voltsSchema
    .nullable()
    .describe("For 12 V or for 24 V. It is doubled or halved to suit the vehicle."),
  speedAboveKmh: within("speedAboveKmh").nullable(),
  silentForMin: within("silentForMin").int("must be whole minutes").nullable(),
  countries: z
    .array(countrySchema)
    .overwrite((codes) => [...new Set(codes)])
    .nullable()
    .describe("The allowed countries. An empty list is taken as null."),
});
export type Limits = z.infer<typeof limitsSchema>;
export type LimitName = keyof Limits;
export const LIMIT_NAMES = limitsSchema.keyof().options;

// A misspelt name must not pass for a limit that is set.
export const limitsChangeSchema = z
  .strictObject(limitsSchema.partial().shape)
  .describe("What is left out stays as it is. Null is off.");

export const DEFAULT_LIMITS: Limits = {
  interiorAboveC: null,
  interiorBelowC: null,
  batteryBelowV: BATTERY_LOW_V,
  speedAboveKmh: null,
  silentForMin: null,
  countries: null,
};

const MEASURE_FOR: Partial<Record<LimitName, Measure>> = {
  interiorAboveC: "interiorTempC",
  interiorBelowC: "interiorTempC",
  batteryBelowV: "batteryV",
};

/** False when the unit doesn't measure what the limit is about. */
export function takesLimit({ measures }: Pick<Capabilities, "measures">, name: LimitName): boolean {
  const measure = MEASURE_FOR[name];
  return !measure || measures.includes(measure);
}

/** The part of `wanted` that differs from `present`. */
export function changedLimits(present: Limits, wanted: Partial<Limits>): Partial<Limits> {
  const entries = LIMIT_NAMES.flatMap((name) => {
    const value = wanted.countries?.length === 0 && name === "countries" ? null : wanted[name];
    return value === undefined || String(value) === String(present[name]) ? [] : [[name, value]];
  });
  return Object.fromEntries(entries);
}

/** With both, every temperature would be too warm or too cold. */
export function temperatureLimitsCross({ interiorAboveC, interiorBelowC }: Limits): boolean {
  return interiorAboveC !== null && interiorBelowC !== null && interiorBelowC >= interiorAboveC;
}

/** The battery limit as it counts for a vehicle that has this voltage. */
export function batteryLimitAt(limitV: number, batteryV: number): number {
  return (limitV * voltageScale(batteryV)) / voltageScale(limitV);
}
