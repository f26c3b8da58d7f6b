import { type Capabilities, NATIVE_CAPABILITIES } from "./capabilities";
import type { Command, CommandRequest, CommandType } from "./command";
import { type ArmMode, type Reading, type VehicleState, voltageScale } from "./state";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "./time";
import type { Fittings } from "./vehicle";
import { additionalZonesOf, type Zone, zonesBlockingArming } from "./zone";

export const COMMAND_TIMEOUT_MS = 60 * SECOND_MS;

const SAFE_AT_ANY_TIME: readonly CommandType[] = [
  "arm",
  "active_security",
  "zone_on",
  "heater_stop",
  "gas_close",
];

/** How long a command waits for an offline unit. Nothing may disarm or light a burner hours later. */
export function queueWaitMs(type: CommandType): number {
  return SAFE_AT_ANY_TIME.includes(type) ? 12 * HOUR_MS : 10 * MINUTE_MS;
}

export function isOpenCommand({ status }: Pick<Command, "status">): boolean {
  return status === "pending" || status === "delivered";
}

/** The mode that each arming command selects. */
export const ARMS_INTO: Partial<Record<CommandType, Exclude<ArmMode, "disarmed">>> = {
  arm: "armed",
  active_security: "active_security",
  stay_home: "stay_home",
};

export type CommandRefusal =
  | { code: "not_fitted" }
  | { code: "gas_alarm" }
  | { code: "on_ferry" | "in_workshop" }
  | { code: "battery_low"; batteryV: number; cutoffV: number }
  | { code: "zones_open"; zones: Zone[] };

/** Without capabilities, it is a native unit. */
type Equipped = Fittings & { capabilities?: Capabilities };

export type CommandSituation = {
  fittings: Equipped;
  reading: (Reading & Pick<VehicleState, "temporaryMode">) | null;
  heaterCutoffV: number;
};

/** Why a vehicle in this situation refuses the command, or null when it takes it. */
export function findRefusal(
  { type, params }: CommandRequest,
  { fittings, reading, heaterCutoffV }: CommandSituation,
): CommandRefusal | null {
  if (!isFitted({ type, params }, fittings, reading)) return { code: "not_fitted" };
  if (reading === null) return null;

  const { gasAlarm, batteryV, temporaryMode } = reading;
  if (gasAlarm && (type === "heater_start" || type === "gas_open")) return { code: "gas_alarm" };
  if (type === "heater_start" && temporaryMode)
    return { code: temporaryMode.kind === "ferry" ? "on_ferry" : "in_workshop" };
  if (type === "heater_start" && batteryV !== null) {
    const cutoffV = heaterCutoffV * voltageScale(batteryV);
    if (batteryV < cutoffV) return { code: "battery_low", batteryV, cutoffV };
  }

  const zones = ARMS_INTO[type] ? zonesBlockingArming(reading.zones) : [];
  const isAccepted = ({ id }: Zone) =>
    params.force && (params.acceptedZoneIds?.includes(id) ?? true);
  return zones.every(isAccepted) ? null : { code: "zones_open", zones };
}

function isFitted({ type, params }: CommandRequest, vehicle: Equipped, reading: Reading | null) {
  if (!takesCommand(vehicle, type)) return false;
  if (type === "gas_open" || type === "gas_close") return reading?.gasValveOpen !== null;
  if (type !== "zone_on" && type !== "zone_off") return true;
  return additionalZonesOf(reading?.zones ?? []).some((zone) => zone.id === params.zoneId);
}

/** False when the vehicle lacks the equipment, whatever its state. */
export function takesCommand(vehicle: Equipped, type: CommandType): boolean {
  const { guardedBy, hasSiren, hasZones } = vehicle.capabilities ?? NATIVE_CAPABILITIES;
  switch (type) {
    case "heater_start":
    case "heater_stop":
      return vehicle.heaterType !== "none";
    case "gas_open":
    case "gas_close":
      return vehicle.hasGasSensor && guardedBy === "unit";
    case "panic_on":
    case "panic_off":
      return hasSiren;
    case "zone_on":
    case "zone_off":
      return hasZones;
    default:
      return true;
  }
}

/** True when the server carries the command out by itself, even while the vehicle is offline. */
export function isDoneAtOnce(vehicle: Pick<Equipped, "capabilities">, type: CommandType): boolean {
  const { guardedBy, staysConnected } = vehicle.capabilities ?? NATIVE_CAPABILITIES;
  if (guardedBy === "unit") return false;
  if (ARMS_INTO[type]) return !staysConnected;
  return type === "disarm" || type === "zone_on" || type === "zone_off";
}
