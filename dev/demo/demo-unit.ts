import type { Coordinates } from "@vanwarden/contract";
import type { UnitCard } from "../../server/src/units/registry";
import type { Random } from "../tools/random";
import type { SimulatedOsmand } from "../tracker/simulated-osmand";
import type { SimulatedTeltonika } from "../tracker/simulated-teltonika";
import { planDrive } from "../unit/drive";
import { pressFob } from "../unit/security";
import { SimulatedUnit } from "../unit/simulated-unit";
import { nextLeg } from "./roads";

export type DemoUnit = {
  name: string;
  card: UnitCard;
  unit: SimulatedUnit | SimulatedTeltonika | SimulatedOsmand;
  road: Coordinates[];
  random: Random;
};

export type SetOff = (how: "driven" | "towed") => void;

/** The driver disarms with the fob first. A tracker has none, so an armed one raises the alarm. */
export function setOff({ unit, road, random }: DemoUnit, how: "driven" | "towed"): void {
  if (unit.isMoving || !unit.fix) return;
  const isArmedUnit =
    unit instanceof SimulatedUnit && unit.firmware.board.reading.armMode !== "disarmed";
  if (how === "driven" && isArmedUnit) unit.firmware.act(pressFob);
  const steps = planDrive(nextLeg(road, unit.fix, random), random(80, 115), 1, random);
  unit.move(steps, how === "driven");
}
