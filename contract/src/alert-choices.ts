import { z } from "zod";
import { eventTypeOf } from "./catalogue";
import { categoryOfCode, type EventCategory } from "./event";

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

function objectionTo(category: EventCategory, level: NotifyLevel): string | undefined {
  return notifyMatrixSchema.shape[category].safeParse(level).error?.issues[0]?.message;
}

export function allowsNotifyLevel(category: EventCategory, level: NotifyLevel): boolean {
  return !objectionTo(category, level);
}

const codeKey = z.string().regex(/^[1-9]\d\d$/);

/** One person's choices for one vehicle. */
export const alertChoicesSchema = z.object({
  notify: notifyMatrixSchema.describe("The caller's own level for each category."),
  notifyExceptions: z
    .record(codeKey, notifyLevelSchema)
    .default({})
    .describe("The caller's own levels for single event codes, which go before `notify`."),
});
export type AlertChoices = z.infer<typeof alertChoicesSchema>;

export const alertChoicesChangeSchema = z
  .object({
    notify: notifyMatrixSchema.partial(),
    notifyExceptions: z
      .record(codeKey, notifyLevelSchema.nullable())
      .superRefine((levels, context) => {
        for (const [key, level] of Object.entries(levels)) {
          const code = Number(key);
          const message = eventTypeOf(code)
            ? level && objectionTo(categoryOfCode(code), level)
            : "must be a known event code";
          if (message) context.addIssue({ code: "custom", path: [key], message });
        }
      })
      .describe("By event code. Null ends an exception."),
  })
  .partial();
export type AlertChoicesChange = z.infer<typeof alertChoicesChangeSchema>;

export const DEFAULT_ALERT_CHOICES: AlertChoices = {
  notify: {
    alarm: "push",
    security: "off",
    service: "silent",
    engine: "off",
    heater: "silent",
    gas: "push",
    emergency: "push",
  },
  notifyExceptions: {},
};

/** `isRequested` marks an alert that someone asked for, as by setting a limit. It beats the category. */
export function notifyLevelOf(
  code: number,
  { notify, notifyExceptions }: AlertChoices,
  isRequested = false,
): NotifyLevel {
  return notifyExceptions[code] ?? (isRequested ? "push" : notify[categoryOfCode(code)]);
}
