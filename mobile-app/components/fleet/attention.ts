import { rentalStatus } from "@vanwarden/contract";
import type { KnownVehicle } from "@/domain/fleet";
import { countsAsOffline, isLongQuiet, theftReportOf } from "@/domain/vehicle-status";
import { exceededNow } from "../limits/limit-view";
import { hasRefusedSettings } from "../status/marks";
import { batteryLook } from "../status/vehicle-view";

function isSilent(vehicle: KnownVehicle, now: number) {
  const { state, capabilities, openAlarm } = vehicle;
  // A car deck and a workshop are expected to have no signal.
  if (state?.temporaryMode) return false;
  return (
    countsAsOffline(vehicle, now) ||
    state?.contactLost ||
    state?.exceeded?.includes("silentForMin") ||
    isLongQuiet({ state, capabilities, openAlarm, staleness: null, now })
  );
}

/** Silence and the battery are reasons of their own, with or without a limit. */
export function isOtherLimit(name: string): boolean {
  return name !== "silentForMin" && name !== "batteryBelowV";
}

/** Why a vehicle may need someone, the most urgent first. */
const TESTS = {
  stolen: theftReportOf,
  limit: ({ state }, now) => exceededNow(state, now).some(isOtherLimit),
  silent: isSilent,
  battery: ({ state }) => state && batteryLook(state.batteryV, state.exceeded).isLow,
  overdue: ({ rental }, now) => rental && rentalStatus(rental, now) === "overdue",
  fault: ({ state }) => state?.faults,
  settings: hasRefusedSettings,
} satisfies Record<string, (vehicle: KnownVehicle, now: number) => unknown>;

export const REASONS = Object.keys(TESTS) as (keyof typeof TESTS)[];

export function reasonsForAttention(vehicle: KnownVehicle, now: number) {
  return REASONS.filter((reason) => TESTS[reason](vehicle, now));
}
