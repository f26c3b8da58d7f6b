import type { IconName } from "@/design-system";
import type { KnownVehicle } from "@/domain/fleet";
import { isInAlarm, stalenessOf } from "@/domain/vehicle-status";
import type { Copy } from "@/i18n/copy";
import { MODE_LOOKS, STALE_ICON } from "../status/vehicle-view";

export const MARKER_KINDS = ["alarm", "armed", "disarmed", "positionOnly", "stale"] as const;
export type MarkerKind = (typeof MARKER_KINDS)[number];

export const MARKER_ICONS: Record<MarkerKind, IconName> = {
  alarm: "alarm-light",
  armed: MODE_LOOKS.armed.icon,
  disarmed: MODE_LOOKS.disarmed.icon,
  positionOnly: "map-marker",
  stale: STALE_ICON,
};

export function markerKind(vehicle: KnownVehicle, now: number, phoneIsLive: boolean): MarkerKind {
  const { state } = vehicle;
  if (isInAlarm(vehicle)) return "alarm";
  if (!state || stalenessOf(vehicle, now, phoneIsLive)) return "stale";
  if (state.positionOnly) return "positionOnly";
  return state.armMode === "disarmed" ? "disarmed" : "armed";
}

export function nameMarkerKind({ t }: Copy, kind: MarkerKind, phoneIsLive: boolean): string {
  if (kind === "stale") return t(phoneIsLive ? "status.offline" : "status.unconfirmed");
  return t(kind === "armed" || kind === "disarmed" ? `modes.names.${kind}` : `status.${kind}`);
}
