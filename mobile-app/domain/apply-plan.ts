import {
  categoryOfCode,
  EVENT_CATALOGUE,
  EVENT_CATEGORIES,
  type EventCategory,
  LIMIT_NAMES,
  type LimitName,
  type Limits,
  permits,
  type Settings,
  type SettingsChange,
  takesLimit,
  type UnitSettings,
  unitSettingsSchema,
  type Vehicle,
} from "@vanwarden/contract";
import type { EquippedVehicle } from "./abilities";
import { pick } from "./edits";
import { categoriesOf } from "./event-codes";

export type SettingName = keyof UnitSettings;
/** A category stands for its alert level together with its exceptions. */
export type ValueName = SettingName | LimitName | EventCategory;

/** One vehicle's values, and which of them go to others. */
export type Template = { settings: Settings; limits: Limits; chosen: ReadonlySet<ValueName> };

/** What one vehicle is sent, and what it can't take. Sending it twice does no harm. */
export type ApplyPlan = {
  settings: SettingsChange;
  limits: Partial<Limits>;
  skipped: ValueName[];
  isGuest: boolean;
};

const SETTING_NAMES = unitSettingsSchema.keyof().options;

function takesSetting({ capabilities }: EquippedVehicle, name: SettingName, hasHeater: boolean) {
  return capabilities.settings.includes(name) && (hasHeater || !name.startsWith("heater"));
}

export function valuesToApply(source: EquippedVehicle) {
  return {
    settings: SETTING_NAMES.filter((name) =>
      takesSetting(source, name, source.heaterType !== "none"),
    ),
    limits: LIMIT_NAMES.filter((name) => takesLimit(source.capabilities, name)),
    // Gas always pushes.
    alerts: categoriesOf(source).filter((category) => category !== "gas"),
  };
}

/** Names every code of the chosen categories, so that the other vehicle's own exceptions end. */
function alertChange({ settings, chosen }: Template): SettingsChange {
  const categories = EVENT_CATEGORIES.filter((category) => chosen.has(category));
  if (categories.length === 0) return {};
  const codes = Object.keys(EVENT_CATALOGUE).filter((code) =>
    chosen.has(categoryOfCode(Number(code))),
  );
  return {
    notify: pick(settings.notify, categories),
    notifyExceptions: Object.fromEntries(
      codes.map((code) => [code, settings.notifyExceptions[code] ?? null]),
    ),
  };
}

export function planFor(
  template: Template,
  target: EquippedVehicle & Pick<Vehicle, "role" | "state">,
): ApplyPlan {
  const { chosen } = template;
  const mayConfigure = permits(target.role, "configure");
  // A unit that has never reported has not told its fittings either.
  const mayHaveHeater = target.heaterType !== "none" || target.state === null;
  const settings = SETTING_NAMES.filter((name) => chosen.has(name));
  const limits = LIMIT_NAMES.filter((name) => chosen.has(name));
  const skipped: ValueName[] = mayConfigure
    ? [
        ...settings.filter((name) => !takesSetting(target, name, mayHaveHeater)),
        ...limits.filter(
          (name) => template.limits[name] !== null && !takesLimit(target.capabilities, name),
        ),
      ]
    : [...settings, ...limits];
  const isTaken = (name: ValueName) => !skipped.includes(name);

  return {
    settings: { ...pick(template.settings, settings.filter(isTaken)), ...alertChange(template) },
    limits: pick(template.limits, limits.filter(isTaken)),
    skipped,
    isGuest: !mayConfigure,
  };
}

/** How far one vehicle's plan has got. `limitsCross` says that a temperature limit was left out. */
export type ApplyJob = { id: string; name: string; plan: ApplyPlan } & (
  | { stage: "queued" | "unsent" }
  | { stage: "failed"; error: unknown }
  | { stage: "sent"; limitsCross: boolean }
);
