import { z } from "zod";

export type SteppedRange = { min: number; max: number; step: number };

/** A slider's 11.799999 is 11.8; a value that is really between two steps is refused. */
export function steppedNumber({ min, max, step }: SteppedRange) {
  const error = `must be ${min} to ${max} in steps of ${step}`;
  return z
    .number({ error })
    .overwrite((value) => Math.round(value * 1000) / 1000)
    .min(min, { error, abort: true })
    .max(max, { error, abort: true })
    .refine((value) => Math.round(value * 1000) % Math.round(step * 1000) === 0, error)
    .meta({ multipleOf: step });
}
