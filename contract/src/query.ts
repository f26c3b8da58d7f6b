import { z } from "zod";
import { instantSchema, toInstant } from "./time";

/** A query parameter that was left blank counts as left out. */
export function optionalParam<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess((value) => (value === "" ? undefined : value), schema.optional()).optional();
}

/** The unescaped "+" of an offset reaches the server as a space. */
export const instantParam = z
  .string()
  .overwrite((text) => text.trim().replace(/ (\d\d:\d\d)$/, "+$1"))
  .pipe(instantSchema.overwrite((text) => toInstant(Date.parse(text) || 0)))
  .meta({ format: "date-time" });

/** `from` is inclusive and `to` exclusive. */
export const timeRangeSchema = z
  .object({ from: optionalParam(instantParam), to: optionalParam(instantParam) })
  .refine(({ from, to }) => !(from && to && Date.parse(from) > Date.parse(to)), {
    path: ["to"],
    error: "must not lie before from",
  });
export type TimeRange = z.infer<typeof timeRangeSchema>;

export const PAGE_SIZE = 50;

export const cursorParam = optionalParam(z.string().max(200));

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
