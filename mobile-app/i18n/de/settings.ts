import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  settings: {
    sensors: "Empfindlichkeit",
    sensorsHint:
      "10 reagiert auf die kleinste Bewegung. Stelle weniger ein, wenn Wind oder Verkehr Alarm auslösen.",
    shockSens: "Erschütterung",
    tiltSens: "Neigung",
    heaterDefaultMin: "Standarddauer",
    heaterTargetC: "Zieltemperatur",
    heaterCutoffV: "Abschaltgrenze",
    notifications: "Mitteilungen",
    notificationsHint:
      "„Push“ meldet mit Ton, „Leise“ ohne. Gas wird immer gemeldet, und Notfälle lassen sich nicht abschalten.",
    levels: {
      push: "Push",
      silent: "Leise",
      off: "Aus",
    },
    applying: "Wird übernommen…",
    applyingDetail: "Das Gerät muss noch bestätigen.",
    applyingOffline: "Das Gerät ist offline. Es erhält die Einstellungen, sobald es wieder da ist.",
    refused: "Das Gerät hat die Einstellungen abgelehnt",
    refusedDetail: "Es arbeitet mit den bisherigen weiter.",
    vehicle: "Fahrzeug",
    rename: "Fahrzeug umbenennen",
    remove: "Fahrzeug entfernen",
    removeQuestion: "{{name}} entfernen?",
    removeDetail:
      "Ereignisse und Fahrten werden endgültig gelöscht, und du erhältst keine Alarme mehr. Ein scharfes Gerät bleibt scharf.",
    removeConfirm: "Entfernen",
  },
};
