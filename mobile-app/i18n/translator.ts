import type { Language } from "@vanwarden/contract";
import { createInstance } from "i18next";
import { de } from "./de";
import { en } from "./en";

// Getters, so that only the language in use is loaded.
export const DICTIONARIES = {
  get en() {
    return en;
  },
  get de() {
    return de;
  },
};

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
