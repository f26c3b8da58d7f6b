import {
  categoryOfCode,
  EVENT_CATALOGUE,
  mayKnowOf,
  type Vehicle,
  zoneEventCodes,
} from "@vanwarden/contract";
import { type EquippedVehicle, isTracker, sendsOnlyPositions } from "./abilities";

type WiredVehicle = EquippedVehicle & Pick<Vehicle, "state" | "role">;

const ALL_CODES = Object.keys(EVENT_CATALOGUE).map(Number);
const TIMER_CODES = ALL_CODES.filter((code) => code >= 540 && code < 560);

/** The server raises a tracker's events, from what is wired to it. */
function trackerCodes(vehicle: WiredVehicle): number[] {
  const { capabilities, state, additionalZones } = vehicle;
  const { measures, staysConnected, hasSiren } = capabilities;
  const groups: [isPossible: boolean, codes: number[]][] = [
    [true, [150, 201, 202, 210, 215, 216, 344, 345, 346, 347, 365, 366, 390, 412]],
    [staysConnected, [151, 370]],
    [!sendsOnlyPositions(capabilities), [121, 130, 133, 134, 211, 307, 308, 349, 704, 710]],
    [measures.includes("ignition"), [107, 213, 401, 402]],
    [measures.includes("batteryV"), [301]],
    [measures.includes("interiorTempC"), [360, 361, 362]],
    [additionalZones.length > 0, [240, 241]],
    [vehicle.heaterType !== "none", [501, 502, 503, 523, 531, ...TIMER_CODES]],
    [vehicle.hasGasSensor, [601, 611]],
    [hasSiren, [701, 702]],
  ];
  return [
    ...groups.flatMap(([isPossible, codes]) => (isPossible ? codes : [])),
    ...(state?.zones ?? []).flatMap(({ kind }) => Object.values(zoneEventCodes(kind))),
  ];
}

/** The event types that this vehicle can have, in the catalogue's order. */
export function eventCodesOf(vehicle: WiredVehicle): number[] {
  const known = ALL_CODES.filter((code) => mayKnowOf(vehicle.role, code));
  if (isTracker(vehicle.capabilities)) {
    const possible = trackerCodes(vehicle);
    return known.filter((code) => possible.includes(code));
  }
  const missing = [vehicle.heaterType === "none" && "heater", !vehicle.hasGasSensor && "gas"];
  return known.filter((code) => !missing.includes(categoryOfCode(code)));
}
