import type { events as english } from "../en/events";

export const events: typeof english = {
  events: {
    event: "Ereignis",
    category: "Kategorie",
    categories: {
      all: "Alle",
      alarm: "Alarm",
      security: "Sicherheit",
      service: "Service",
      engine: "Motor",
      heater: "Heizung",
      gas: "Gas",
      emergency: "Notfall",
    },
    empty: "Noch keine Ereignisse",
    emptyDetail: "Was das Gerät bemerkt, erscheint hier.",
    noMatch: "Keine passenden Ereignisse",
    source: "Auslöser",
    sources: {
      command: "Befehl aus der App",
      timer: "Heiztimer",
      person: "Aktion in der App",
      fob: "Handsender",
      unit: "Das Gerät selbst",
      server: "Überwachung durch Vanwarden",
    },
    byApp: "Per App",
    byName: "Von {{name}}",
    person: "Person",
    zone: "Zone",
    place: "Ort",
    toDashboard: "Zur Übersicht",
  },
};
