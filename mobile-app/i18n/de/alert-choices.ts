import type { alertChoices as english } from "../en/alert-choices";

export const alertChoices: typeof english = {
  alertChoices: {
    holds: {
      alarm: "Einbruch, Stöße, Abschleppen und Kontaktverlust im scharfen Zustand",
      security: "Scharf schalten, Entschärfen und Türen im Alltag",
      service: "Batterie, Empfang, Hitze, Frost und Störungen",
      engine: "Zündung, Tempo und Fahrweise",
      heater: "Starts, Stopps, Timer und Störungen",
      gas: "Gasaustritt, Ventil und Sensor",
      emergency: "Panik, SOS, Unfall und Feuer",
    },
    own: "Diese Auswahl gilt nur für dich.",
    exceptions: "Ausnahmen",
    counted: "Ausnahmen ({{n}})",
    intro:
      "Ein Ereignis folgt seiner Kategorie, und ein eingestellter Grenzwert meldet mit Ton. Tippe auf ein Ereignis, um das zu ändern.",
    search: "Ereignis suchen",
    yours: "Deine Ausnahmen",
    usual: "Normal",
    noMatch: "Kein Ereignis passt",
    noMatchDetail: "Hier steht nur, was bei diesem Fahrzeug vorkommen kann.",
  },
};
