import type { Language } from "@vanwarden/contract";
import { createInstance } from "i18next";
import { de } from "./de";
import { en } from "./en";

export const DICTIONARIES = { en, de };

export function createTranslator(language: Language) {
  const translator = createInstance();
  void translator.init({
    lng: language,
    resources: { [language]: { translation: DICTIONARIES[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return translator;
}
