import type { equipment as english } from "../en/equipment";

export const equipment: typeof english = {
  heater: {
    title: "Heizung",
    types: {
      original: "Heizung ab Werk",
      aftermarket: "Nachgerüstete Heizung",
      none: "Dieses Fahrzeug hat keine Heizung",
    },
    heating: "Heizt",
    left: "noch {{left}} · bis {{time}}",
    wasOn: "hat geheizt",
    wasOff: "war aus",
    target: "Ziel",
    settings: "Heizungseinstellungen",
    startedSince: "Seitdem wurde sie wieder gestartet.",
    garage: "Nie in einer geschlossenen Garage heizen: Die Abgase können tödlich sein.",
    advice: {
      fuel: "Prüfe Tank, Ansaugung und Auspuff, bevor du es wieder versuchst. Mehrere Fehlstarts sperren die Heizung.",
      airflow: "Lass sie abkühlen und halte die Warmluftauslässe frei.",
      charge: "Lade die Batterie, bevor du wieder startest.",
      charger: "Lass Ladegerät und Lichtmaschine prüfen.",
      locked:
        "Sie hat sich nach mehreren Störungen gesperrt. Zum Entsperren hilft die Anleitung oder eine Werkstatt.",
      gas: "Kläre die Ursache des Gasalarms, bevor du wieder startest.",
      workshop: "Prüfe die Sicherung. Tritt es wieder auf, muss sie in die Werkstatt.",
    },
  },
  gas: {
    title: "Gas",
    none: "Dieses Fahrzeug hat keinen Gassensor",
    clear: "Kein Gasalarm",
    wasClear: "hatte keinen Gasalarm",
    fault: "Störung",
    hadFault: "hatte eine Störung",
    advice: {
      sensor: "Ein Leck kann unbemerkt bleiben. Dreh die Gasflasche zu und lass den Sensor prüfen.",
      stuckOpen: "Dreh die Gasflasche von Hand zu und lass das Ventil prüfen.",
      stuckClosed: "Es kann kein Gas strömen. Lass das Ventil prüfen.",
    },
    noReading: "Kein Messwert",
    reading: "Messwert",
    valve: "Ventil",
    open: "Offen",
    closed: "Zu",
    noValve: "Dieses Fahrzeug hat kein fernbedienbares Ventil.",
    question: "Gasventil öffnen?",
    questionDetail: "Gas strömt dann zu allen Geräten. Der Kocher muss zugedreht sein.",
  },
};
