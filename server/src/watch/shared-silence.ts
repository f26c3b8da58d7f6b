import { type ArmMode, type Coordinates, SECOND_MS } from "@vanwarden/contract";
import { apartM } from "../geo/distance";

const MIN_FLEET = 20;
const JAMMER_REACH_M = 2000;
// A little more than the time between a unit's reports.
const LATE_AFTER_MS = { activeSecurity: 45 * SECOND_MS, otherwise: 150 * SECOND_MS };

/** Units that fall silent at one moment were last heard within this time of each other. */
export const TOGETHER_WITHIN_MS = LATE_AFTER_MS.otherwise;

export type HeardUnit = {
  serial: string;
  heardMs: number;
  position: Coordinates | null;
};

export type FleetUnit = HeardUnit & {
  armMode: ArmMode | null;
  connected: boolean;
  isTracker: boolean;
};

function isSilent({ armMode, connected, heardMs, isTracker }: FleetUnit, now: number): boolean {
  // A tracker reports as often as its installer chose. Only Active Security demands a quick pace.
  if (isTracker && armMode !== "active_security") return !connected;
  const pace = armMode === "active_security" ? "activeSecurity" : "otherwise";
  return !connected || now - heardMs > LATE_AFTER_MS[pace];
}

/**
 * True when most of the fleet fell silent with this unit, so that the fault is ours. But units that
 * stand close together may all be jammed.
 */
export function sharesSilence(unit: HeardUnit, fleet: FleetUnit[], now: number): boolean {
  const { serial, heardMs, position } = unit;
  const alive = fleet.filter((other) => other.heardMs >= heardMs - TOGETHER_WITHIN_MS);
  const silent = alive.filter(
    (other) => other.heardMs <= heardMs + TOGETHER_WITHIN_MS && isSilent(other, now),
  );
  if (alive.length < MIN_FLEET || silent.length <= alive.length / 2) return false;

  const isNeighbour = (other: FleetUnit) =>
    other.serial !== serial &&
    position &&
    other.position &&
    apartM(position, other.position) <= JAMMER_REACH_M;
  return !silent.some(isNeighbour);
}
