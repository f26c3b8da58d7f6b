import type { VehiclesById } from "@/domain/fleet";
import { fold, searchFor } from "@/domain/name-search";
import { countsAsOffline, isDriving, type VehicleStatus } from "@/domain/vehicle-status";
import type { Copy } from "@/i18n/copy";
import { describeAge, joinParts } from "@/i18n/phrases";

export const FLEET_FILTERS = ["all", "alarm", "offline"] as const;
export type FleetFilter = (typeof FLEET_FILTERS)[number];

/** Only what decides a vehicle's place in the list, so that most updates leave the list alone. */
export type FleetEntry = {
  id: string;
  name: string;
  plate: string | null;
  alarm: boolean;
  offline: boolean;
};

export function toEntries(vehicles: VehiclesById, now: number): FleetEntry[] {
  return Object.values(vehicles).map(({ id, name, plate, state, capabilities }) => ({
    id,
    name,
    plate,
    alarm: state?.alarm ?? false,
    offline: countsAsOffline({ state, capabilities }, now),
  }));
}

/** Puts "Adria 9" before "Adria 10". A collator would cross into native code for each comparison. */
function sortKey({ alarm, name, id }: FleetEntry): string {
  return `${alarm ? 0 : 1}${fold(name.replace(/\d+/g, (digits) => digits.padStart(12, "0")))} ${id}`;
}

export function arrangeFleet(entries: FleetEntry[], search: string): Record<FleetFilter, string[]> {
  const matches = searchFor(search);
  const found = entries
    .filter(({ name, plate }) => matches(name) || matches(plate ?? ""))
    .map((entry) => ({ ...entry, key: sortKey(entry) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1));
  const idsOf = (some: FleetEntry[]) => some.map(({ id }) => id);
  return {
    all: idsOf(found),
    alarm: idsOf(found.filter(({ alarm }) => alarm)),
    offline: idsOf(found.filter(({ offline }) => offline)),
  };
}

export function describeContact(copy: Copy, { state, staleness, now }: VehicleStatus): string {
  return joinParts(
    state && !staleness && isDriving(state, now) && copy.t("fleet.driving"),
    describeAge(copy, state?.reportedAt, now),
  );
}
