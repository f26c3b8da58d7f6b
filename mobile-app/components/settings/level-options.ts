import { allowsNotifyLevel, type EventCategory, notifyLevelSchema } from "@vanwarden/contract";
import type { Copy } from "@/i18n/copy";

export function levelOptions({ t }: Copy, category: EventCategory) {
  return notifyLevelSchema.options.map((value) => ({
    value,
    label: t(`settings.levels.${value}`),
    disabled: !allowsNotifyLevel(category, value),
  }));
}
