import { eventTitle, eventTypeOf, permits } from "@vanwarden/contract";
import type { IconName, Tone } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import type { Copy } from "@/i18n/copy";

/** One fact about a vehicle, as its card and its Dashboard both show it. */
export type Mark = { icon: IconName; label: string; tone: Tone };

export function eventIcon(code: number): IconName {
  return eventTypeOf(code)?.icon ?? "wrench";
}

export function faultMark({ language }: Copy, code: number): Mark {
  return {
    icon: eventIcon(code),
    label: eventTitle(code, language),
    tone: "caution",
  };
}

/** Only for someone who can do something about it. */
export function hasRefusedSettings({ settingsRefused, role }: KnownVehicle): boolean {
  return settingsRefused === true && permits(role, "configure");
}

export function refusedSettingsMark({ t }: Copy, vehicle: KnownVehicle): Mark | false {
  return (
    hasRefusedSettings(vehicle) && {
      icon: "tune-variant",
      label: t("fleet.settingsRefused"),
      tone: "caution",
    }
  );
}
