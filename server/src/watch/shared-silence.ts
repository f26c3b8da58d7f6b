import { type ArmMode, type Coordinates, SECOND_MS } from "@vanwarden/contract";
import { apartM } from "../geo/distance";
import type { Outage } from "./silence";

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
  reconnectedMs: number | null;
  isTracker: boolean;
};

function isSilent({ armMode, connected, heardMs, isTracker }: FleetUnit, now: number): boolean {
  // A tracker reports as often as its installer chose. Only Active Security demands a quick pace.
  if (isTracker && armMode !== "active_security") return !connected;
  const pace = armMode === "active_security" ? "activeSecurity" : "otherwise";
  return !connected || now - heardMs > LATE_AFTER_MS[pace];
}

/** The units that were reporting when this one fell silent, if they are enough to judge by. */
function peersOf({ heardMs }: HeardUnit, fleet: FleetUnit[]): FleetUnit[] {
  const alive = fleet.filter((other) => other.heardMs >= heardMs - TOGETHER_WITHIN_MS);
  return alive.length >= MIN_FLEET ? alive : [];
}

/** If most units have had to connect again since this one was heard, they were all cut off until then. */
export function findSharedOutage(unit: HeardUnit, fleet: FleetUnit[]): Outage | null {
  const peers = peersOf(unit, fleet);
  const returns = peers
    .map(({ reconnectedMs }) => reconnectedMs ?? 0)
    .filter((ms) => ms > unit.heardMs);
  const toMs = returns.sort((a, b) => a - b)[Math.floor(peers.length / 2)];
  return toMs ? { fromMs: unit.heardMs, toMs } : null;
}

/**
 * True when most of the fleet fell silent with this unit, so that the fault is ours. But units that
 * stand close together may all be jammed.
 */
export function sharesSilence(unit: HeardUnit, fleet: FleetUnit[], now: number): boolean {
  const { serial, heardMs, position } = unit;
  const peers = peersOf(unit, fleet);
  const silent = peers.filter(
    (other) => other.heardMs <= heardMs + TOGETHER_WITHIN_MS && isSilent(other, now),
  );
  // Many parked units are not due yet, so fewer will do when nobody at all is heard.
  const isAnyHeard = peers.some((other) => now - other.heardMs <= LATE_AFTER_MS.activeSecurity);
  if (silent.length <= peers.length / (isAnyHeard ? 2 : 4)) return false;

  const isNeighbour = (other: FleetUnit) =>
    other.serial !== serial &&
    position &&
    other.position &&
    apartM(position, other.position) <= JAMMER_REACH_M;
  return !silent.some(isNeighbour);
}
