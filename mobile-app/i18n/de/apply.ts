import type { apply as english } from "../en/apply";

export const apply: typeof english = {
  apply: {
    title: "Auf andere Fahrzeuge übertragen",
    saveFirst: "Speichere zuerst deine Änderungen.",
    intro: "Wähle, was übertragen wird. Alles andere bleibt, wie es ist.",
    groups: {
      settings: "Sensoren und Heizung",
      limits: "Grenzwerte",
      alerts: "Deine Mitteilungen",
    },
    countries: "Erlaubte Länder",
    exceptions: "Ausnahmen: {{n}}",
    chooseVehicles: "Fahrzeuge wählen",
    allOthers: "Alle anderen Fahrzeuge",
    allFound: "Alle Treffer",
    toOne: "Auf 1 Fahrzeug übertragen",
    toMany: "Auf {{n}} Fahrzeuge übertragen",
    count: "{{n}} von {{total}}",
    stages: {
      sending: "Wird übertragen…",
      open: "übertragen · die übrigen stehen unten",
      done: "übertragen und bestätigt",
    },
    quoted: "„{{name}}“",
    cantTake: "Nicht ausgestattet für {{names}}.",
    guest: "Als Gast kannst du nur deine eigenen Mitteilungen ändern.",
    limitsCross:
      "Die Temperatur wurde ausgelassen: Sie passt nicht zum anderen Grenzwert dieses Fahrzeugs.",
    refused: "Das Gerät hat die Einstellungen abgelehnt und behält seine bisherigen.",
    unsent: "Nicht gesendet, weil die Verbindung abgerissen ist.",
    noAccess: "Du darfst dieses Fahrzeug nicht mehr ändern.",
    stop: {
      title: "Übertragen beenden?",
      body: "Einige Fahrzeuge haben die Werte noch nicht bekommen und behalten ihre eigenen.",
      confirm: "Beenden",
    },
  },
};
