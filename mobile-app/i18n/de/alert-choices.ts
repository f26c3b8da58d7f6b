import type { alertChoices as english } from "../en/alert-choices";

export const alertChoices: typeof english = {
  alertChoices: {
    holds: {
      alarm: "Einbruch, Erschütterung, Abschleppen und Funkstille, solange es scharf ist",
      security: "Scharf, unscharf und Türen im Alltag",
      service: "Batterie, Empfang, Hitze, Frost, Störung",
      engine: "Zündung, Tempo und Fahrweise",
      heater: "Starts, Stopps, Timer und Störungen",
      gas: "Gasaustritt, Ventil und Sensor",
      emergency: "Panik, SOS, Unfall und Feuer",
    },
    own: "Diese Auswahl gilt nur für dich.",
    exceptions: "Ausnahmen",
    counted: "Ausnahmen ({{n}})",
    intro:
      "Ereignisse folgen ihrer Kategorie, gesetzte Grenzwerte melden mit Ton. Tippe auf ein Ereignis, um das zu ändern.",
    search: "Ereignis suchen",
    yours: "Deine Ausnahmen",
    usual: "Standard",
    noMatch: "Kein Ereignis passt",
    noMatchDetail: "Hier steht nur, was bei diesem Fahrzeug vorkommen kann.",
  },
};
