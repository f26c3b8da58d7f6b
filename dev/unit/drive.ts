import type { Coordinates, ReportedFix } from "@vanwarden/contract";
import { apartM } from "../../server/src/geo/distance";
import type { Random } from "../tools/random";

export type DriveStep = { afterMs: number; fix: ReportedFix };

const TOWN_WITHIN_M = 1200;
const TOWN_KMH = 45;
const ACCELERATION_KMH_PER_S = 2;

export function parkedFix({ lat, lon }: Coordinates): ReportedFix {
  return { lat, lon, accuracyM: 6, kmh: 0 };
}

function between(from: Coordinates, to: Coordinates, share: number, aside = 0): Coordinates {
  const [north, east] = [to.lat - from.lat, to.lon - from.lon];
  return {
    lat: from.lat + north * share + east * aside,
    lon: from.lon + east * share - north * aside,
  };
}

function refine(line: Coordinates[], split: (from: Coordinates, to: Coordinates) => Coordinates[]) {
  const inner = line.slice(1).flatMap((to, index) => split(line[index] ?? to, to));
  return [...line.slice(0, 1), ...inner, ...line.slice(-1)];
}

/** Bends the straight lines between towns, and then rounds the corners. */
function windingRoad(towns: Coordinates[], random: Random): Coordinates[] {
  let road = refine(towns, (from, to) =>
    [0.1, 0.37, 0.63, 0.9].map((share) => between(from, to, share, random(-0.06, 0.06))),
  );
  for (let pass = 0; pass < 3; pass++) {
    road = refine(road, (from, to) => [between(from, to, 0.25), between(from, to, 0.75)]);
  }
  return road;
}

export function planDrive(
  towns: Coordinates[],
  cruiseKmh: number,
  everyS: number,
  random: Random,
): DriveStep[] {
  const [start, ...ahead] = windingRoad(towns, random);
  if (!start) return [];
  const steps: DriveStep[] = [{ afterMs: 0, fix: parkedFix(start) }];
  let here = start;
  let kmh = 0;
  let traffic = 1;

  while (ahead.length > 0) {
    if (random(0, 90) < everyS) traffic = random(0.8, 1.04);
    const inTown = towns.some((town) => apartM(town, here) < TOWN_WITHIN_M);
    const change = (inTown ? TOWN_KMH : cruiseKmh) * traffic - kmh;
    kmh += Math.sign(change) * Math.min(Math.abs(change) * 0.6, ACCELERATION_KMH_PER_S * everyS);

    for (let leftM = (kmh / 3.6) * everyS; leftM > 0 && ahead[0];) {
      const stretchM = apartM(here, ahead[0]);
      here = stretchM > leftM ? between(here, ahead[0], leftM / stretchM) : (ahead.shift() ?? here);
      leftM -= stretchM;
    }
    const fix = { ...parkedFix(here), kmh: ahead.length > 0 ? Math.round(kmh) : 0 };
    steps.push({ afterMs: steps.length * everyS * 1000, fix });
  }
  return steps;
}
