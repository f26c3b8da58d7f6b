import { z } from "zod";

export const LANGUAGES = ["en", "de"] as const;
export type Language = (typeof LANGUAGES)[number];

/** "de-AT" reads German, and a language that we don't speak reads English. */
export function languageOfTag(tag: string): Language {
  const primary = tag.trim().toLowerCase().split(/[-_]/)[0];
  return LANGUAGES.find((language) => language === primary) ?? "en";
}

export const languageTagSchema = z.string().max(40).transform(languageOfTag);
