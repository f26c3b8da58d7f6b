import { iso1A2Code } from "@rapideditor/country-coder";
import type { Coordinates } from "@vanwarden/contract";

/** The ISO alpha-2 code, or null on the high seas. */
export function countryAt({ lat, lon }: Coordinates): string | null {
  return iso1A2Code([lon, lat], { level: "territory" });
}
