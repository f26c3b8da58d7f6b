import {
  COUNTRY_CODES,
  countryName,
  countrySchema,
  LANGUAGES,
  type Language,
} from "@vanwarden/contract";
import { fold, searchFor } from "./name-search";

export const EU_COUNTRIES =
  "AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK".split(" ");

/** By code, or by name in any language. A code comes first, then the names that start so. */
export function findCountries(typed: string, language: Language): string[] {
  const matches = searchFor(typed);
  const named = COUNTRY_CODES.filter((code) =>
    LANGUAGES.some((each) => matches(countryName(code, each))),
  );
  const starting = named.filter((code) =>
    fold(countryName(code, language)).startsWith(fold(typed)),
  );
  const code = countrySchema.safeParse(typed).data;
  return [...new Set([...(code ? [code] : []), ...starting, ...named])];
}
