import {
  type NotifyMatrix,
  notifyMatrixSchema,
  type SettingValues,
  type UnitSettings,
  unitSettingsSchema,
} from "@vanwarden/contract";

export type SettingsDraft = UnitSettings & NotifyMatrix;

export function toDraft(settings: SettingValues): SettingsDraft {
  return { ...unitSettingsSchema.parse(settings), ...settings.notify };
}

export function fromDraft(draft: SettingsDraft): SettingValues {
  return { ...unitSettingsSchema.parse(draft), notify: notifyMatrixSchema.parse(draft) };
}

export function differences(a: SettingsDraft, b: SettingsDraft) {
  return (Object.keys(a) as (keyof SettingsDraft)[]).filter((name) => a[name] !== b[name]);
}
