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
    kinds: {
      door_fl: "Tür vorn links",
      door_fr: "Tür vorn rechts",
      door_rl: "Tür hinten links",
      door_rr: "Tür hinten rechts",
      side_door: "Aufbautür",
      trunk: "Heckgarage",
      hood: "Motorhaube",
      window: "Fenster",
      sunroof: "Dachluke",
      additional: "Zusatzzone",
    },
  },
};
