import { readFileSync } from "node:fs";
import { deserialize } from "node:v8";
import { iso1A2Codes } from "@rapideditor/country-coder";
import { COUNTRY_CODES, type Coordinates } from "@vanwarden/contract";
import { COASTS_FILE } from "../paths";
import { isWithinCoasts, type PackedCoasts } from "./coasts";

// The borders also have codes for the EU, the Canaries and mainland France.
const COUNTRIES = new Set(COUNTRY_CODES);

let coasts: PackedCoasts | undefined;

export const atlas = {
  countriesAt: ({ lat, lon }: Coordinates) =>
    iso1A2Codes([lon, lat]).filter((code) => COUNTRIES.has(code)),

  isOnLand(point: Coordinates) {
    // They take memory only once some vehicle has left its countries.
    coasts ??= deserialize(readFileSync(COASTS_FILE)) as PackedCoasts;
    return isWithinCoasts(coasts, point);
  },
};
