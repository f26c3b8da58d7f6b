import { z } from "zod";

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null;

/** Gives fields that are newer than `value` their empty value, where they have one: null or []. */
export function withMissingFields(schema: z.core.$ZodType, value: unknown): unknown {
  if (schema instanceof z.ZodNullable)
    return value === undefined || value === null ? null : withMissingFields(schema.unwrap(), value);
  if (schema instanceof z.ZodArray) {
    const items = value ?? [];
    return Array.isArray(items)
      ? items.map((item) => withMissingFields(schema.element, item))
      : value;
  }
  if (!isRecord(value)) return value;

  const fields = (names: string[], schemaAt: (name: string) => z.core.$ZodType) =>
    Object.fromEntries(names.map((name) => [name, withMissingFields(schemaAt(name), value[name])]));
  if (schema instanceof z.ZodObject)
    return fields(Object.keys(schema.shape), (name) => schema.shape[name]);
  return schema instanceof z.ZodRecord ? fields(Object.keys(value), () => schema.valueType) : value;
}
