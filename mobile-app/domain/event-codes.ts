import {
  ALARM_CODES,
  categoryOfCode,
  EVENT_CATALOGUE,
  EVENT_CATEGORIES,
  type EventCategory,
  LIMIT_CODES,
  LIMIT_NAMES,
  mayKnowOf,
  RENTAL_OVERDUE,
  SWELL_CODES,
  TEMPORARY_MODE_CODES,
  TIMER_CODES,
  TRACKER_CODES,
  takesLimit,
  type Vehicle,
  WATCH_CODES,
  zoneEventCodes,
} from "@vanwarden/contract";
import { type EquippedVehicle, isTracker, modesOf, sendsOnlyPositions } from "./abilities";

const ALL_CODES = Object.keys(EVENT_CATALOGUE).map(Number);

function codesIn(table: number | boolean | object): number[] {
  return typeof table === "number" ? [table] : Object.values(table).flatMap(codesIn);
}

/** The server raises a tracker's events by these tables, from what is wired to it. */
function trackerCodes(vehicle: EquippedVehicle): number[] {
  const { capabilities, additionalZones, heaterType, hasGasSensor } = vehicle;
  const { measures, staysConnected, hasSiren } = capabilities;
  const { modes, armingRefused, bypass, heater, panic, contacts } = TRACKER_CODES;
  const { ignition, gas, ...detectors } = contacts;
  return codesIn([
    [ALARM_CODES, TEMPORARY_MODE_CODES, RENTAL_OVERDUE, modes.disarmed],
    modesOf(capabilities).map((mode) => modes[mode]),
    LIMIT_NAMES.map((name) => takesLimit(capabilities, name) && LIMIT_CODES[name]),
    measures.includes("interiorTempC") && LIMIT_CODES.interiorProbe,
    staysConnected ? WATCH_CODES : WATCH_CODES.moved,
    !sendsOnlyPositions(capabilities) && [detectors, SWELL_CODES.tilted],
    measures.includes("ignition") && [ignition, armingRefused],
    additionalZones.length > 0 && bypass,
    heaterType !== "none" && [heater, TIMER_CODES],
    hasGasSensor && gas,
    hasSiren && panic,
  ]);
}

/** The event types that this vehicle can have, in the catalogue's order. */
export function eventCodesOf(vehicle: EquippedVehicle & Pick<Vehicle, "state" | "role">): number[] {
  const known = ALL_CODES.filter((code) => mayKnowOf(vehicle.role, code));
  if (isTracker(vehicle.capabilities)) {
    const ofZones = codesIn(vehicle.state?.zones.map(({ kind }) => zoneEventCodes(kind)) ?? []);
    const possible = [...trackerCodes(vehicle), ...ofZones];
    return known.filter((code) => possible.includes(code));
  }
  const missing = [vehicle.heaterType === "none" && "heater", !vehicle.hasGasSensor && "gas"];
  return known.filter((code) => !missing.includes(categoryOfCode(code)));
}

/** The categories in which this vehicle can have events. */
export function categoriesOf(vehicle: EquippedVehicle): readonly EventCategory[] {
  if (!isTracker(vehicle.capabilities)) return EVENT_CATEGORIES;
  const possible = trackerCodes(vehicle).map(categoryOfCode);
  return EVENT_CATEGORIES.filter((category) => possible.includes(category));
}
