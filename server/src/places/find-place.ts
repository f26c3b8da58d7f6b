import { iso1A2Code } from "@rapideditor/country-coder";
import type { Coordinates, Language, Place } from "@vanwarden/contract";
import type { Logger } from "pino";
import { apartM, bearingDegrees } from "./distance";
import type { NearestTown } from "./gazetteer";

/** Never throws and never waits: an address is not worth an event. */
export type FindPlace = (point: Coordinates) => Place | null;

const WITHIN_KM = 300;

const WORDING = {
  en: {
    compass: ["N", "NE", "E", "SE", "S", "SW", "W", "NW"],
    of: "of",
    countries: new Intl.DisplayNames("en", { type: "region" }),
  },
  de: {
    compass: ["N", "NO", "O", "SO", "S", "SW", "W", "NW"],
    of: "von",
    countries: new Intl.DisplayNames("de", { type: "region" }),
  },
};

function describe(point: Coordinates, nearestTown: NearestTown): Place | null {
  const town = nearestTown(point, WITHIN_KM);
  if (!town) return null;

  const km = apartM(town, point) / 1000;
  const octant = Math.round(bearingDegrees(town, point) / 45) % 8;
  // The nearest town may lie across a border.
  const country = iso1A2Code([point.lon, point.lat], { level: "territory" });

  const addressIn = (language: Language) => {
    const { compass, of, countries } = WORDING[language];
    const spot = km < 1 ? town.name : `${Math.round(km)} km ${compass[octant]} ${of} ${town.name}`;
    return country ? `${spot}, ${countries.of(country)}` : spot;
  };
  return { town: town.name, en: addressIn("en"), de: addressIn("de") };
}

export function createFindPlace(nearestTown: NearestTown, log: Logger): FindPlace {
  return (point) => {
    try {
      return describe(point, nearestTown);
    } catch (err) {
      log.warn({ err }, "Could not look up an address.");
      return null;
    }
  };
}
