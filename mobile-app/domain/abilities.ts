import {
  type ArmMode,
  type Capabilities,
  type Fittings,
  isDoneAtOnce,
  type Vehicle,
} from "@vanwarden/contract";

export type EquippedVehicle = Fittings & Pick<Vehicle, "capabilities" | "additionalZones">;
export type GuardMode = Exclude<ArmMode, "disarmed">;

/** A tracker only reports and switches, and leaves the guarding to the server. */
export function isTracker({ guardedBy }: Capabilities): boolean {
  return guardedBy === "server";
}

export function sendsOnlyPositions({ measures, hasZones }: Capabilities): boolean {
  return measures.length === 0 && !hasZones;
}

/** With nothing to switch off, Stay Home would be Armed by another name. */
export function modesOf(capabilities: Capabilities, current?: ArmMode): GuardMode[] {
  return sendsOnlyPositions(capabilities) && current !== "stay_home"
    ? ["armed", "active_security"]
    : ["armed", "active_security", "stay_home"];
}

/** Before the first report there is no state, so a mode that is set at once would show nowhere. */
export function offersArming(vehicle: Pick<Vehicle, "state" | "capabilities">): boolean {
  return vehicle.state !== null || !isDoneAtOnce(vehicle, "arm");
}

/** A native unit has spare inputs, so it offers additional zones even before one is wired. */
export function offersAdditionalZones({ capabilities, additionalZones }: EquippedVehicle): boolean {
  return !isTracker(capabilities) || additionalZones.length > 0;
}
