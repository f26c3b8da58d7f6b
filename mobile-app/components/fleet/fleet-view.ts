import type { KnownVehicle } from "@/domain/fleet";
import { findByName, type Named } from "@/domain/name-search";
import { countsAsOffline, isInAlarm } from "@/domain/vehicle-status";
import type { Copy } from "@/i18n/copy";
import type { Mark } from "../status/marks";
import { REASONS, reasonsForAttention } from "./attention";

export const FLEET_FILTERS = ["all", "alarm", "offline"] as const;
export type FleetFilter = (typeof FLEET_FILTERS)[number];

/** Only what decides a vehicle's place in the list, so that most updates leave the list alone. */
export type FleetEntry = Named & {
  alarm: boolean;
  offline: boolean;
  /** The most urgent reason why it needs someone. */
  reason: (typeof REASONS)[number] | undefined;
};

export function toEntry(vehicle: KnownVehicle, now: number): FleetEntry {
  return {
    id: vehicle.id,
    name: vehicle.name,
    plate: vehicle.plate,
    alarm: isInAlarm(vehicle),
    offline: countsAsOffline(vehicle, now),
    reason: reasonsForAttention(vehicle, now)[0],
  };
}

function rankOf({ alarm, reason }: FleetEntry): number {
  if (alarm) return -1;
  return reason ? REASONS.indexOf(reason) : REASONS.length;
}

export function arrangeFleet(entries: FleetEntry[], search: string): Record<FleetFilter, string[]> {
  const found = findByName(entries, search).sort((a, b) => rankOf(a) - rankOf(b));
  const idsOf = (some: FleetEntry[]) => some.map(({ id }) => id);
  return {
    all: idsOf(found),
    alarm: idsOf(found.filter(({ alarm }) => alarm)),
    offline: idsOf(found.filter(({ offline }) => offline)),
  };
}

export function summarizeAttention({ t }: Copy, entries: FleetEntry[], isLive: boolean): Mark {
  const n = entries.filter(({ reason }) => reason).length;
  if (n > 0)
    return {
      icon: "alert",
      tone: "caution",
      label: t(`fleet.attention.${n === 1 ? "one" : "many"}`, { n }),
    };
  if (!isLive) return { icon: "cloud-off-outline", tone: "quiet", label: t("status.unconfirmed") };
  const hasAlarm = entries.some(({ alarm }) => alarm);
  return {
    icon: "check",
    tone: "quiet",
    label: t(`fleet.attention.${hasAlarm ? "noneElse" : "none"}`),
  };
}
