import { type ArmMode, BATTERY_LOW_V } from "@vanwarden/contract";
import type { IconName, Tone } from "@/design-system";

const BATTERY_SCALE_V = { empty: 11, full: 13.2 };

export const STALE_ICON: IconName = "cloud-off-outline";

export const MODE_LOOKS: Record<ArmMode, { icon: IconName; tone: Tone }> = {
  disarmed: { icon: "lock-open-variant", tone: "quiet" },
  armed: { icon: "shield-lock", tone: "safe" },
  active_security: { icon: "radar", tone: "safe" },
  stay_home: { icon: "bed", tone: "safe" },
};

export function batteryLook(volts: number | null): { share: number; isLow: boolean; tone: Tone } {
  const { empty, full } = BATTERY_SCALE_V;
  const isLow = volts !== null && volts < BATTERY_LOW_V;
  const share = volts === null ? 0 : Math.max(0.06, (volts - empty) / (full - empty));
  return { share, isLow, tone: isLow ? "caution" : "safe" };
}
