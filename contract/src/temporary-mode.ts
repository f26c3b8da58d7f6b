import { z } from "zod";
import { permits, type Role } from "./access";
import { DAY_MS, instantSchema } from "./time";

export const temporaryModeSchema = z.object({
  kind: z.enum(["ferry", "workshop"]),
  until: instantSchema.describe("Ferry lasts at most 4 days, and Workshop at most 30."),
});
export type TemporaryMode = z.infer<typeof temporaryModeSchema>;
export type TemporaryModeKind = TemporaryMode["kind"];

export const TEMPORARY_MODE_CODES = {
  ferry: { on: 346, off: 347 },
  workshop: { on: 344, off: 345 },
} as const;

/** What shock and tilt are recorded as on a ferry. */
export const SWELL_CODES = { shaken: 348, tilted: 349 } as const;

/** The crossing from Denmark to Iceland takes up to three days. */
export const LONGEST_TEMPORARY_MODE_MS = { ferry: 4 * DAY_MS, workshop: 30 * DAY_MS } as const;

/** Whether this role may start, change or end it. */
export function permitsTemporaryMode(role: Role, kind: TemporaryModeKind): boolean {
  return permits(role, kind === "ferry" ? "command" : "configure");
}
