import * as contract from "@vanwarden/contract";
import { z } from "zod";

type JsonSchema = z.core.JSONSchema.BaseSchema;

const NAMED_SCHEMAS: Record<string, z.ZodType> = {
  Zone: contract.zoneSchema,
  Place: contract.placeSchema,
  Command: contract.commandSchema,
  VehicleState: contract.vehicleStateSchema,
  Vehicle: contract.vehicleSchema,
  Event: contract.vehicleEventSchema,
  Settings: contract.settingsSchema,
  User: contract.userSchema,
  Failure: contract.failureSchema,
};

const referenceTo = (name: string) => `#/components/schemas/${name}`;

function simplify({ jsonSchema }: { jsonSchema: JsonSchema }) {
  const { format, minimum, maximum, multipleOf = 1 } = jsonSchema;
  if (format) delete jsonSchema.pattern;
  if (minimum === Number.MIN_SAFE_INTEGER) delete jsonSchema.minimum;
  if (maximum === Number.MAX_SAFE_INTEGER) delete jsonSchema.maximum;
  // Validators divide in floating point, where 11.7 is no multiple of 0.1.
  if (!Number.isInteger(multipleOf)) {
    delete jsonSchema.multipleOf;
    jsonSchema.description = `${jsonSchema.description ?? ""} In steps of ${multipleOf}.`.trim();
  }
}

function convert(schemas: Record<string, z.ZodType>): Record<string, JsonSchema> {
  const registry = z.registry<{ id: string }>();
  for (const [id, schema] of Object.entries(schemas)) registry.add(schema, { id });
  // As input, an object allows fields that it doesn't name, which later versions may add to answers.
  const converted = z.toJSONSchema(registry, { io: "input", uri: referenceTo, override: simplify });
  return Object.fromEntries(
    Object.entries(converted.schemas).map(([name, { $schema, $id, ...schema }]) => [name, schema]),
  );
}

export const namedSchemas = () => convert(NAMED_SCHEMAS);

/** A schema that refers to the named ones instead of repeating them. */
export function toJsonSchema(schema: z.ZodType): JsonSchema {
  const name = Object.keys(NAMED_SCHEMAS).find((each) => NAMED_SCHEMAS[each] === schema);
  if (name) return { $ref: referenceTo(name) };
  return convert({ ...NAMED_SCHEMAS, unnamed: schema }).unnamed ?? {};
}
