import {
  type ExceededLimit,
  isOffline,
  permitsTemporaryMode,
  type Role,
  type TemporaryModeKind,
  type VehicleState,
} from "@vanwarden/contract";
import type { IconName, Quantity } from "@/design-system";
import type { Copy } from "@/i18n/copy";
import { describeMoment } from "@/i18n/phrases";
import type { Mark } from "../status/marks";

export const HOUR_MIN = 60;
export const DAY_MIN = 24 * HOUR_MIN;

export const LIMIT_ICONS: Record<ExceededLimit, IconName> = {
  interiorAboveC: "thermometer-high",
  interiorBelowC: "snowflake-alert",
  interiorProbe: "thermometer-alert",
  batteryBelowV: "car-battery",
  speedAboveKmh: "speedometer",
  silentForMin: "access-point-off",
  countries: "earth",
};

export const TEMPORARY_MODE_ICONS: Record<TemporaryModeKind, IconName> = {
  ferry: "ferry",
  workshop: "wrench",
};

/** The most urgent first. A cabin may still be hot after its unit fell silent, but a speed is long past. */
export function exceededNow(state: VehicleState | null, now: number): ExceededLimit[] {
  return (state?.exceeded ?? []).filter(
    (name) => name !== "speedAboveKmh" || !isOffline(state, now),
  );
}

export function exceededMarks({ t }: Copy, state: VehicleState | null, now: number) {
  return exceededNow(state, now).map((name): Mark & { name: ExceededLimit } => ({
    name,
    icon: LIMIT_ICONS[name],
    label: t(`limits.exceeded.${name}`),
    tone: "caution",
  }));
}

export function temporaryModeMark(
  copy: Copy,
  state: VehicleState | null,
  now: number,
): Mark | null {
  if (!state?.temporaryMode) return null;
  const { kind, until } = state.temporaryMode;
  return {
    icon: TEMPORARY_MODE_ICONS[kind],
    label: copy.t(`temporaryMode.${kind}.until`, { time: describeMoment(copy, until, now) }),
    tone: state.heaterOn ? "caution" : "quiet",
  };
}

export function temporaryModeTitle({ t }: Copy, role: Role): string {
  return t(
    permitsTemporaryMode(role, "workshop") ? "temporaryMode.title" : "temporaryMode.ferry.name",
  );
}

export function describeDuration({ t, formats }: Copy, minutes: number): Quantity {
  if (minutes < HOUR_MIN) return formats.minutes(minutes);
  const [per, unit] = minutes > 2 * DAY_MIN ? [DAY_MIN, t("limits.days")] : [HOUR_MIN, "h"];
  return { value: formats.number(minutes / per), unit };
}
