import { type Capabilities, type Fittings, NATIVE_CAPABILITIES } from "@vanwarden/contract";
import type { Equipment } from "./equipment";

export function capabilitiesOf(equipment: Equipment | null): Capabilities {
  if (!equipment) return NATIVE_CAPABILITIES;
  const { staysConnected, measures, zones, outputs } = equipment;
  return {
    guardedBy: "server",
    staysConnected,
    measures,
    hasZones: zones.length > 0,
    hasSiren: outputs.includes("siren"),
    settings: outputs.includes("heater") ? ["heaterDefaultMin", "heaterCutoffV"] : [],
  };
}

export function fittingsOf({ hasGasContact, measures, outputs }: Equipment): Fittings {
  return {
    hasGasSensor: hasGasContact,
    hasOutsideTemp: measures.includes("outsideTempC"),
    heaterType: outputs.includes("heater") ? "aftermarket" : "none",
  };
}
