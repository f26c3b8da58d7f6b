import type { Coordinates } from "@vanwarden/contract";
import type { UnitCard } from "../../server/src/units/registry";
import type { Random } from "../tools/random";
import { planDrive } from "../unit/drive";
import { pressFob } from "../unit/security";
import type { SimulatedUnit } from "../unit/simulated-unit";
import { nextLeg } from "./roads";

export type DemoUnit = {
  name: string;
  card: UnitCard;
  unit: SimulatedUnit;
  road: Coordinates[];
  random: Random;
};

export function setOff({ unit, road, random }: DemoUnit, how: "driven" | "towed"): void {
  const { firmware } = unit;
  if (unit.isMoving || !firmware.fix) return;
  if (how === "driven" && firmware.board.reading.armMode !== "disarmed") firmware.act(pressFob);
  const steps = planDrive(nextLeg(road, firmware.fix, random), random(80, 115), 1, random);
  unit.move(steps, how === "driven");
}
