import { z } from "zod";
import { measurementSystemSchema } from "./measurement";
import { optionalParam } from "./query";
import { isKnownToIntl, timeZoneSchema } from "./time-zone";

/** What every CSV export takes beside its filter. */
export const csvOptionsSchema = z.object({
  timeZone: optionalParam(timeZoneSchema).describe(
    "The zone of the times in the file. UTC by default.",
  ),
  locale: optionalParam(
    z.string().refine((locale) => isKnownToIntl(locale, "UTC"), "must be a locale such as de-DE"),
  ).describe("Sets the headings, and semicolons where the decimal mark is a comma."),
  distanceIn: optionalParam(measurementSystemSchema.shape.distanceIn).describe(
    "For the distances and speeds in the file. `km` by default.",
  ),
  temperatureIn: optionalParam(measurementSystemSchema.shape.temperatureIn).describe(
    "For the temperatures in the file. `celsius` by default.",
  ),
});
export type CsvOptions = z.infer<typeof csvOptionsSchema>;
