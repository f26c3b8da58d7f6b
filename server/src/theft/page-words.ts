import { LANGUAGES, type Language } from "@vanwarden/contract";
import escapeHtml from "escape-html";

export const REFRESH_EVERY_S = 15;

export type Wording = Record<Language, string>;

export const WORDS = {
  stolen: { en: "Reported stolen", de: "Als gestohlen gemeldet" },
  plate: { en: "Plate", de: "Kennzeichen" },
  position: { en: "Position", de: "Position" },
  place: { en: "Place", de: "Ort" },
  speed: { en: "Speed", de: "Geschwindigkeit" },
  recorded: { en: "Last position", de: "Letzte Position" },
  old: {
    en: "The vehicle may have moved since.",
    de: "Das Fahrzeug kann inzwischen woanders sein.",
  },
  noPosition: { en: "Position not available", de: "Position nicht verfügbar" },
  trail: { en: "Trail since", de: "Strecke seit" },
  noTrail: { en: "No movement recorded.", de: "Keine Bewegung aufgezeichnet." },
  drawing: {
    en: "North is up. The ring is the start, and the dot the last position.",
    de: "Norden ist oben. Der Ring ist der Anfang, der Punkt die letzte Position.",
  },
  asOf: { en: "As of", de: "Stand" },
  expires: { en: "Link valid until", de: "Link gültig bis" },
  refreshes: {
    en: `This page refreshes itself every ${REFRESH_EVERY_S} seconds.`,
    de: `Diese Seite lädt sich alle ${REFRESH_EVERY_S} Sekunden neu.`,
  },
  gone: { en: "This link is not valid", de: "Dieser Link ist nicht gültig" },
  goneAdvice: {
    en: "It has ended, or was not copied whole. Ask its sender for a new one.",
    de: "Er wurde beendet oder nicht vollständig kopiert. Bitten Sie den Absender um einen neuen.",
  },
  failed: { en: "Not available just now", de: "Gerade nicht verfügbar" },
} satisfies Record<string, Wording>;

/** HTML in both languages, the reader's first: a link is passed on, also across borders. */
export function inBoth(wording: Wording, first: Language): string {
  const others = LANGUAGES.filter((language) => wording[language] !== wording[first]);
  const translations = others.map(
    (language) => `<small lang="${language}">${escapeHtml(wording[language])}</small>`,
  );
  return [escapeHtml(wording[first]), ...translations].join(" ");
}
