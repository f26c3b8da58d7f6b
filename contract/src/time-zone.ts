import { z } from "zod";

export function isKnownToIntl(locale: string, timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat(locale, { timeZone }));
  } catch {
    return false;
  }
}

const error = "must be a zone such as Europe/Berlin";

export const timeZoneSchema = z
  .string({ error })
  .trim()
  .refine((zone) => isKnownToIntl("en", zone), error);
