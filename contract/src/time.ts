import { z } from "zod";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const YEAR_3000_MS = Date.UTC(3000, 0);

export const instantSchema = z.iso
  .datetime({ offset: true, abort: true, error: "must be a time such as 2027-01-07T10:00:00Z" })
  .refine((text) => {
    const ms = Date.parse(text);
    return ms >= 0 && ms < YEAR_3000_MS;
  }, "must lie between the years 1970 and 2999");

export function toInstant(ms: number): string {
  return new Date(ms).toISOString();
}
