import type { tracker as english } from "../en/tracker";

export const tracker: typeof english = {
  tracker: {
    limits: "Dieser Schutz braucht Mobilfunkempfang.",
    limitsWithHeater:
      "Dieser Schutz braucht Mobilfunkempfang, und eine geschaltete Heizung meldet nicht, ob sie brennt.",
    silenceIsNormal:
      "Im Stand sendet dieser Tracker oft nichts. Funkstille löst deshalb keinen Alarm aus.",
    quiet: "Seit über einem Tag keine Meldung",
    quietDetail: "Vielleicht steht das Fahrzeug nur. Prüfe, ob der Tracker Strom und Empfang hat.",
    latestTrip: "Letzte Fahrt",
    panicDetail: "Die Sirene ertönt 3 Minuten lang oder bis du sie abstellst.",
    heater: "Am Tracker angeschlossen",
    heaterOn: "Eingeschaltet",
    heaterUnproven: "Der Tracker schaltet die Heizung nur. Ob sie brennt, erkennt er nicht.",
    gasContact:
      "Der Gaswarner meldet dem Tracker nur seinen Alarm, keine Messwerte und keine Störungen. Prüfe ihn mit seiner Testtaste.",
    zonesClosed: "Erfasste Zonen zu",
    noZones: "An diesem Tracker sind keine Türen oder Zonen angeschlossen",
    notMeasured: "Das misst dieser Tracker nicht",
    removeDetail:
      "Ereignisse und Fahrten werden endgültig gelöscht, und das Fahrzeug wird nicht mehr überwacht.",
  },
};
