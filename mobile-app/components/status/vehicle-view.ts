import {
  type ArmMode,
  BATTERY_LOW_V,
  type Capabilities,
  type ExceededLimit,
  GUARD_LIMITS,
  type VehicleState,
  voltageScale,
} from "@vanwarden/contract";
import type { IconName, Tone } from "@/design-system";
import { type GuardMode, isTracker, sendsOnlyPositions } from "@/domain/abilities";
import type { VehicleStatus } from "@/domain/vehicle-status";
import type { Copy } from "@/i18n/copy";
import { withUnit } from "@/i18n/formats";

const BATTERY_SCALE_V = { empty: 11, full: 13.2 };

export const STALE_ICON: IconName = "cloud-off-outline";

export const MODE_LOOKS: Record<ArmMode, { icon: IconName; tone: Tone }> = {
  disarmed: { icon: "lock-open-variant", tone: "quiet" },
  armed: { icon: "shield-lock", tone: "safe" },
  active_security: { icon: "radar", tone: "safe" },
  stay_home: { icon: "bed", tone: "safe" },
};

/** A live state's arm mode, where the unit has told it. */
export function modeLook(
  { t }: Copy,
  { armMode, positionOnly }: VehicleState,
): { icon: IconName; tone: Tone; label: string } {
  if (positionOnly) return { icon: "map-marker", tone: "quiet", label: t("status.positionOnly") };
  return { ...MODE_LOOKS[armMode], label: t(`modes.names.${armMode}`) };
}

/** The mode of a state that is not live. The server holds a tracker's, so silence can't age that. */
export function describeLastMode(
  { t }: Copy,
  mode: ArmMode,
  { capabilities, staleness }: Pick<VehicleStatus, "capabilities" | "staleness">,
): string {
  const isCurrent = isTracker(capabilities) && staleness !== "unconfirmed";
  return t(`modes.${isCurrent ? "names" : "was"}.${mode}`);
}

/** What a mode guards on this vehicle. */
export function explainMode(
  { t, formats }: Copy,
  mode: GuardMode,
  capabilities: Capabilities,
): string {
  const limit = { distance: withUnit(formats.metres(GUARD_LIMITS[mode].movedM)) };
  if (sendsOnlyPositions(capabilities)) return t("modes.trackerLines.move", limit);
  if (!isTracker(capabilities) || mode === "active_security")
    return t(`modes.lines.${mode}`, limit);
  if (mode === "stay_home") return t("modes.trackerLines.stay_home");
  return t(`modes.trackerLines.${capabilities.hasZones ? "armed" : "armedWithoutZones"}`, limit);
}

/** A flat battery shows as low whatever its limit, and before that has alerted. */
export function batteryLook(
  volts: number | null,
  exceeded: ExceededLimit[] = [],
): { share: number; isLow: boolean; tone: Tone } {
  const { empty, full } = BATTERY_SCALE_V;
  const as12V = volts === null ? null : volts / voltageScale(volts);
  const isLow = as12V !== null && (as12V < BATTERY_LOW_V || exceeded.includes("batteryBelowV"));
  const share = as12V === null ? 0 : Math.max(0.06, (as12V - empty) / (full - empty));
  return { share, isLow, tone: isLow ? "caution" : "safe" };
}
