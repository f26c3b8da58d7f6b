import { z } from "zod";
import {
  alertChoicesChangeSchema,
  alertChoicesSchema,
  DEFAULT_ALERT_CHOICES,
  type NotifyMatrix,
} from "./alert-choices";
import { HEATER_MINUTES } from "./command";
import { steppedNumber } from "./stepped-range";
import { instantSchema } from "./time";

export const SETTING_RANGES = {
  shockSens: { min: 1, max: 10, step: 1 },
  tiltSens: { min: 1, max: 10, step: 1 },
  heaterDefaultMin: HEATER_MINUTES,
  heaterTargetC: { min: 15, max: 30, step: 1 },
  heaterCutoffV: { min: 11, max: 12.5, step: 0.1 },
} as const;

/** The settings that the unit holds. A change to one waits for its confirmation. */
export const unitSettingsSchema = z.object({
  shockSens: steppedNumber(SETTING_RANGES.shockSens),
  tiltSens: steppedNumber(SETTING_RANGES.tiltSens),
  heaterDefaultMin: steppedNumber(SETTING_RANGES.heaterDefaultMin),
  heaterTargetC: steppedNumber(SETTING_RANGES.heaterTargetC),
  heaterCutoffV: steppedNumber(SETTING_RANGES.heaterCutoffV),
});
export type UnitSettings = z.infer<typeof unitSettingsSchema>;

export type SettingValues = UnitSettings & { notify: NotifyMatrix };

export const settingsChangeSchema = unitSettingsSchema
  .extend(alertChoicesChangeSchema.shape)
  .partial()
  .refine((change) => Object.keys(change).length > 0, "must name a setting")
  .meta({
    minProperties: 1,
    description:
      "What is left out stays as it is. Naming one of the unit's values asks it again, unless it has confirmed them all.",
  });
export type SettingsChange = z.infer<typeof settingsChangeSchema>;

export function concernsUnit(change: SettingsChange): boolean {
  return Object.keys(change).some((name) => name in SETTING_RANGES);
}

export const settingsSchema = unitSettingsSchema.extend({
  ...alertChoicesSchema.shape,
  vehicleId: z.uuid(),
  version: z.int().describe("Rises with each change that the unit must confirm."),
  status: z
    .enum(["synced", "pending", "failed"])
    .describe("Whether the unit has confirmed these values, has yet to answer, or refused them."),
  confirmed: unitSettingsSchema
    .nullable()
    .describe("What the unit last confirmed, which is what counts. Null when that is not known."),
  requestedAt: instantSchema.nullable().describe("While `pending`: when it was last asked for."),
  updatedAt: instantSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

/**
 * The values to show and enforce. Before the unit's first confirmation, those on their way to it stand
 * in. Null once it has refused those too: then only the unit knows.
 */
export function settingsInForce(
  settings: UnitSettings & Pick<Settings, "status" | "confirmed">,
): UnitSettings | null {
  return settings.confirmed ?? (settings.status === "failed" ? null : settings);
}

export const DEFAULT_SETTINGS: SettingValues = {
  shockSens: 5,
  tiltSens: 5,
  heaterDefaultMin: 30,
  heaterTargetC: 20,
  heaterCutoffV: 11.8,
  notify: DEFAULT_ALERT_CHOICES.notify,
};
