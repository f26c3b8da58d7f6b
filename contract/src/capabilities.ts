import { z } from "zod";
import { unitSettingsSchema } from "./settings";
import { readingSchema } from "./state";

const measureSchema = readingSchema
  .keyof()
  .extract([
    "ignition",
    "batteryV",
    "engineTempC",
    "interiorTempC",
    "outsideTempC",
    "gsmLevel",
    "gpsSats",
    "gasPpm",
  ]);
export type Measure = z.infer<typeof measureSchema>;

/** What a kind of unit can do. Whether this one has a heater or a gas sensor is in its fittings. */
export const capabilitiesSchema = z.object({
  guardedBy: z
    .enum(["unit", "server"])
    .describe("The server guards a tracker, which takes mobile coverage."),
  staysConnected: z
    .boolean()
    .describe("False when it may send nothing for hours, so that its silence means nothing."),
  measures: z.array(measureSchema).describe("Of these values of a state, those that it can give."),
  hasZones: z.boolean(),
  hasSiren: z.boolean(),
  settings: z.array(unitSettingsSchema.keyof()).describe("The settings that have an effect."),
});
export type Capabilities = z.infer<typeof capabilitiesSchema>;

export const NATIVE_CAPABILITIES: Capabilities = {
  guardedBy: "unit",
  staysConnected: true,
  measures: measureSchema.options,
  hasZones: true,
  hasSiren: true,
  settings: unitSettingsSchema.keyof().options,
};
