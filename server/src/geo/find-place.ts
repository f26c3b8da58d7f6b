import { type Coordinates, countryName, type Language, type Place } from "@vanwarden/contract";
import type { Logger } from "pino";
import { apartM, bearingDegrees } from "./distance";
import type { FindTown } from "./gazetteer";

/** Never throws and never waits: an address is not worth an event. */
export type FindPlace = (point: Coordinates) => Place | null;

const WORDING = {
  en: { compass: ["N", "NE", "E", "SE", "S", "SW", "W", "NW"], of: "of" },
  de: { compass: ["N", "NO", "O", "SO", "S", "SW", "W", "NW"], of: "von" },
};

function describe(point: Coordinates, findTown: FindTown): Place | null {
  const town = findTown(point);
  if (!town) return null;

  const km = apartM(town, point) / 1000;
  const octant = Math.round(bearingDegrees(town, point) / 45) % 8;
  const inTown = km < Math.max(1, town.radiusKm);

  const addressIn = (language: Language) => {
    const { compass, of } = WORDING[language];
    const spot = inTown ? town.name : `${Math.round(km)} km ${compass[octant]} ${of} ${town.name}`;
    return `${spot}, ${countryName(town.country, language)}`;
  };
  return { town: town.name, en: addressIn("en"), de: addressIn("de"), country: town.country };
}

export function createFindPlace(findTown: FindTown, log: Logger): FindPlace {
  return (point) => {
    try {
      return describe(point, findTown);
    } catch (err) {
      log.warn({ err }, "Could not look up an address.");
      return null;
    }
  };
}
