import { z } from "zod";
import { HEATER_MINUTES } from "./command";
import type { EventCategory } from "./event";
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

export const notifyLevelSchema = z.enum(["push", "silent", "off"]);
export type NotifyLevel = z.infer<typeof notifyLevelSchema>;

export const notifyMatrixSchema = z.object({
  alarm: notifyLevelSchema,
  security: notifyLevelSchema,
  service: notifyLevelSchema,
  engine: notifyLevelSchema,
  heater: notifyLevelSchema,
  gas: notifyLevelSchema.refine((level): boolean => level === "push", "must stay at push"),
  emergency: notifyLevelSchema.refine((level): boolean => level !== "off", "can't be off"),
});
export type NotifyMatrix = z.infer<typeof notifyMatrixSchema>;

export function allowsNotifyLevel(category: EventCategory, level: NotifyLevel): boolean {
  return notifyMatrixSchema.shape[category].safeParse(level).success;
}

export const settingsChangeSchema = unitSettingsSchema.extend({ notify: notifyMatrixSchema });
export type SettingsChange = z.infer<typeof settingsChangeSchema>;

export const settingsSchema = settingsChangeSchema.extend({
  vehicleId: z.uuid(),
  version: z.int().describe("Rises with each change that the unit must confirm."),
  status: z.enum(["synced", "pending", "failed"]).describe("The unit's answer to `version`."),
  updatedAt: instantSchema,
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: SettingsChange = {
  shockSens: 5,
  tiltSens: 5,
  heaterDefaultMin: 30,
  heaterTargetC: 20,
  heaterCutoffV: 11.8,
  notify: {
    alarm: "push",
    security: "off",
    service: "silent",
    engine: "off",
    heater: "silent",
    gas: "push",
    emergency: "push",
  },
};
