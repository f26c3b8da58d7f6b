import { z } from "zod";
import { COUNTRY_NAMES } from "./country-names";
import type { Language } from "./language";

export const COUNTRY_CODES = Object.keys(COUNTRY_NAMES);

export const countrySchema = z
  .string()
  .trim()
  .toUpperCase()
  // What plates and the EU's forms say.
  .overwrite((code) => code.replace(/^UK$/, "GB").replace(/^EL$/, "GR"))
  .refine((code) => code in COUNTRY_NAMES, "must be a two-letter ISO country code, such as DE");

export function countryName(code: string, language: Language): string {
  const [en = code, de = en] = COUNTRY_NAMES[code] ?? [];
  return { en, de }[language];
}
