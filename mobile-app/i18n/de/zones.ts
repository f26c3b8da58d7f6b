import type { zones as english } from "../en/zones";

export const zones: typeof english = {
  zones: {
    title: "Zonen",
    additional: "Zusatzzonen",
    openings: "Türen und Öffnungen",
    none: "Dieses Fahrzeug hat keine Zusatzzonen. Eine Werkstatt kann etwa Fahrradträger oder Markise anschließen.",
    guardHint: "Eine überwachte Zone löst in jedem scharfen Modus Alarm aus.",
    guard: "{{zone}} überwachen",
    unguarded: "nicht überwacht",
    states: {
      closed: "Geschlossen",
      open: "Offen",
      triggered: "Ausgelöst",
      unknown: "Unbekannt",
    },
  },
};
