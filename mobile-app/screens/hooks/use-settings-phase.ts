import type { Settings } from "@vanwarden/contract";
import { useConnection } from "@/composition/connection";
import { useClockValue } from "@/composition/use-clock";
import type { KnownVehicle } from "@/domain/fleet";
import { settingsPhaseOf } from "@/domain/settings-phase";
import { isUnitSilent } from "@/domain/vehicle-status";
import { useStaleness } from "./use-staleness";

export function useSettingsPhase(vehicle: KnownVehicle, settings: Settings) {
  const isLive = useConnection() === "live";
  const unitIsOffline = isUnitSilent(useStaleness(vehicle));
  return useClockValue((now) => settingsPhaseOf(settings, { isLive, unitIsOffline }, now));
}
