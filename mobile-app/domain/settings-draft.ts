import {
  type NotifyMatrix,
  notifyMatrixSchema,
  type SettingsChange,
  type SettingValues,
  type UnitSettings,
  unitSettingsSchema,
} from "@vanwarden/contract";

export type SettingsDraft = UnitSettings & NotifyMatrix;

export function toDraft(settings: SettingValues): SettingsDraft {
  return { ...unitSettingsSchema.parse(settings), ...settings.notify };
}

export function toChange(edits: Partial<SettingsDraft>): SettingsChange {
  return {
    ...unitSettingsSchema.partial().parse(edits),
    notify: notifyMatrixSchema.partial().parse(edits),
  };
}
