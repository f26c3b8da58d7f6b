import type { erasure as english } from "../en/erasure";

export const erasure: typeof english = {
  erased: {
    place: "Gelöscht",
    position: "Position gelöscht",
    positions: "Positionen gelöscht",
    track: "Der Verlauf dieser Fahrt wurde gelöscht. Zeiten und Werte bleiben erhalten.",
    partOfTrack: "Ein Teil des Verlaufs wurde gelöscht. Die Werte gelten für die ganze Fahrt.",
    moment: "Die Positionen aus dieser Zeit wurden gelöscht.",
  },
  erasure: {
    rental: "Positionen löschen",
    rentalQuestion: "Positionen dieser Vermietung löschen?",
    retentionQuestion: "Positionen {{period}} aufbewahren?",
    before: "Alles vor {{day}}",
    goes: "Endgültig gelöscht werden Fahrtverläufe, Adressen, Stellplätze und die Positionen der Ereignisse. „Wo war es?“ kann dann nicht mehr antworten, auch nicht bei einem Bußgeld.",
    stays: "Zeiten, Strecken, Tempo, Ereignisse und Abrechnungen bleiben.",
    daily: "Von nun an wird täglich gelöscht, was dieses Alter erreicht.",
    unreported:
      "Das Gerät hat diese Vermietung nicht vollständig gemeldet. Später gesendete Strecken zählen nicht mehr.",
    trips: "Betroffene Fahrten",
    confirm: "Endgültig löschen",
  },
  retention: {
    title: "Positionsverlauf",
    intro:
      "Positionen geben Fahrten ihren Verlauf und Ereignissen ihren Ort. Teilst du das Fahrzeug, sehen Verwalter alle, Gäste nur ihre eigene Zeit.",
    keep: "Positionen aufbewahren",
    days: "{{n}} Tage",
    always: "Immer",
    alwaysDetail: "Nichts wird gelöscht, bis du das Fahrzeug entfernst.",
    limitedDetail:
      "Ältere Fahrtverläufe und Adressen werden täglich gelöscht. Zeiten, Strecken und Ereignisse bleiben.",
    allVehicles: "Für alle eigenen Fahrzeuge ({{n}})",
  },
};
