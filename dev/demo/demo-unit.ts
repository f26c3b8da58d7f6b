import { type Coordinates, type ReportedFix, SECOND_MS } from "@vanwarden/contract";
import type { UnitCard } from "../../server/src/units/registry";
import type { Random } from "../tools/random";
import type { SimulatedOsmand } from "../tracker/simulated-osmand";
import type { SimulatedTeltonika } from "../tracker/simulated-teltonika";
import { type DriveStep, planDrive } from "../unit/drive";
import { disturb, pressFob } from "../unit/security";
import { SimulatedUnit } from "../unit/simulated-unit";
import { nextLeg } from "./roads";

export type DemoUnit = {
  name: string;
  card: UnitCard;
  unit: SimulatedUnit | SimulatedTeltonika | SimulatedOsmand;
  road: Coordinates[];
  random: Random;
};

type Way = "driven" | "towed" | "ferried";
export type SetOff = (how: Way) => void;

const FERRY = { kmh: 36, seconds: 180, degreesPerS: 10 / 111_200 };

/** A short crossing due north, whether or not there is water. */
function planCrossing(from: ReportedFix): DriveStep[] {
  return Array.from({ length: FERRY.seconds + 1 }, (_, second) => ({
    afterMs: second * SECOND_MS,
    fix: {
      ...from,
      lat: from.lat + second * FERRY.degreesPerS,
      kmh: second < FERRY.seconds ? FERRY.kmh : 0,
    },
  }));
}

/** The driver disarms with the fob first. A tracker has none, so an armed one raises the alarm. */
export function setOff({ unit, road, random }: DemoUnit, how: Way): void {
  if (unit.isMoving || !unit.fix) return;
  const isArmedUnit =
    unit instanceof SimulatedUnit && unit.firmware.board.reading.armMode !== "disarmed";
  if (how === "driven" && isArmedUnit) unit.firmware.act(pressFob);
  if (how === "ferried" && isArmedUnit) unit.firmware.act((board) => disturb(board, "tilt"));
  const steps =
    how === "ferried"
      ? planCrossing(unit.fix)
      : planDrive(nextLeg(road, unit.fix, random), random(80, 115), 1, random);
  unit.move(steps, how === "driven");
}
