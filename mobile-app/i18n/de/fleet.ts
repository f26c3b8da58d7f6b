import type { fleet as english } from "../en/fleet";

export const fleet: typeof english = {
  fleet: {
    add: "Fahrzeug hinzufügen",
    addIntro: "Seriennummer und PIN stehen auf der Karte, die dem Gerät beilag.",
    unitNotFound: "Gerät nicht gefunden oder PIN falsch",
    alreadyAdded: "Dieses Gerät ist schon in deinem Konto, als {{name}}",
    empty: "Noch keine Fahrzeuge",
    emptyDetail: "Halte die Karte deines Geräts bereit.",
    noMatch: "Keine passenden Fahrzeuge",
    search: "Name oder Kennzeichen",
    clearSearch: "Leeren",
    filter: "Filter",
    filters: {
      all: "Alle",
      alarm: "Alarm",
      offline: "Offline",
    },
    showMap: "Auf der Karte zeigen",
    showList: "Als Liste zeigen",
    unplaced: "Ohne Position: {{n}}",
    low: "schwach",
    settingsRefused: "Einstellungen abgelehnt",
    attention: {
      one: "1 Fahrzeug prüfen",
      many: "{{n}} Fahrzeuge prüfen",
      none: "Nichts zu prüfen",
      noneElse: "Sonst nichts zu prüfen",
    },
    events: {
      serious: "Wichtiges",
      all: "Alles",
      calm: "Nichts Wichtiges",
      calmDetail: "Hier erscheinen Alarme, Grenzwerte und Störungen all deiner Fahrzeuge.",
    },
    gone: "Dieses Fahrzeug ist nicht mehr in deinem Konto",
    toList: "Zu deinen Fahrzeugen",
  },
};
