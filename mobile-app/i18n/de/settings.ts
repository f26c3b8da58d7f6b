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
    cutoffAt24V: "Dieses Fahrzeug hat 24 V, die Grenze zählt also doppelt: {{cutoff}}.",
    notifications: "Mitteilungen",
    notificationsHint: "„Push“ meldet mit Ton, „Leise“ ohne.",
    lockedLevels: {
      gas: "Gas wird immer gemeldet, und Notfälle lassen sich nicht abschalten.",
      emergency: "Notfälle lassen sich nicht abschalten.",
    },
    levels: {
      push: "Push",
      silent: "Leise",
      off: "Aus",
    },
    applying: "Wird übernommen…",
    unconfirmed: "Nicht bestätigt",
    refused: "Das Gerät hat die Einstellungen abgelehnt",
    phases: {
      applying: "Das Gerät muss noch bestätigen.",
      unitOffline: "Das Gerät ist offline. Es erhält die Einstellungen, sobald es wieder da ist.",
      phoneOffline: "Die Antwort des Geräts erscheint, sobald dieses Telefon verbunden ist.",
      unconfirmed: "Das Gerät hat nicht geantwortet und nutzt vielleicht noch die alten Werte.",
      refused: "Es arbeitet mit den bisherigen weiter.",
    },
    confirmedValue: "Bestätigt: {{value}}",
    restore: "Zurücksetzen",
    vehicle: "Fahrzeug",
    rename: "Fahrzeug umbenennen",
    remove: "Fahrzeug entfernen",
    removeQuestion: "{{name}} entfernen?",
    removeDetail:
      "Ereignisse und Fahrten werden endgültig gelöscht, und du erhältst keine Alarme mehr. Ein scharfes Gerät bleibt scharf.",
    removeConfirm: "Entfernen",
  },
};
