import { categoryOfCode, countryName } from "@vanwarden/contract";
import type { Quantity } from "@/design-system";
import type { ApplyPlan, Template, ValueName } from "@/domain/apply-plan";
import type { Copy } from "@/i18n/copy";
import { withUnit } from "@/i18n/formats";
import { joinParts } from "@/i18n/phrases";
import { describeDuration } from "../limits/limit-view";

function nameValue({ t }: Copy, name: ValueName): string {
  switch (name) {
    case "shockSens":
    case "tiltSens":
    case "heaterDefaultMin":
    case "heaterTargetC":
    case "heaterCutoffV":
      return t(`settings.${name}`);
    case "interiorAboveC":
    case "interiorBelowC":
    case "batteryBelowV":
    case "speedAboveKmh":
    case "silentForMin":
      return t(`limits.fields.${name}`);
    case "countries":
      return t("apply.countries");
    default:
      return t(`events.categories.${name}`);
  }
}

function showValue(copy: Copy, { settings, limits }: Template, name: ValueName): string {
  const { t, formats, language } = copy;
  const shown = (value: number | null, show: (value: number) => Quantity) =>
    value === null ? t("common.off") : withUnit(show(value));

  switch (name) {
    case "shockSens":
    case "tiltSens":
      return `${settings[name]} / 10`;
    case "heaterDefaultMin":
      return shown(settings[name], formats.minutes);
    case "heaterTargetC":
      return shown(settings[name], formats.celsius);
    case "heaterCutoffV":
      return shown(settings[name], formats.volts);
    case "interiorAboveC":
    case "interiorBelowC":
      return shown(limits[name], formats.celsius);
    case "batteryBelowV":
      return shown(limits[name], formats.volts);
    case "speedAboveKmh":
      return shown(limits[name], formats.kmh);
    case "silentForMin":
      return shown(limits[name], (minutes) => describeDuration(copy, minutes));
    case "countries":
      return (
        limits.countries?.map((code) => countryName(code, language)).join(", ") ?? t("common.off")
      );
    default: {
      const n = Object.keys(settings.notifyExceptions).filter(
        (code) => categoryOfCode(Number(code)) === name,
      ).length;
      return joinParts(
        t(`settings.levels.${settings.notify[name]}`),
        n > 0 && t("apply.exceptions", { n }),
      );
    }
  }
}

export function describeValue(copy: Copy, template: Template, name: ValueName) {
  return { label: nameValue(copy, name), value: showValue(copy, template, name) };
}

export function describeSkipped(copy: Copy, { skipped, isGuest }: ApplyPlan): string | undefined {
  if (skipped.length === 0) return undefined;
  if (isGuest) return copy.t("apply.guest");
  const names = skipped.map((name) => copy.t("apply.quoted", { name: nameValue(copy, name) }));
  return copy.t("apply.cantTake", { names: names.join(", ") });
}
