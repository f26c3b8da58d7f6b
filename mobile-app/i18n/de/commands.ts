import type { commands as english } from "../en/commands";

export const commands: typeof english = {
  commands: {
    names: {
      arm: "Scharf schalten",
      disarm: "Entschärfen",
      active_security: "Aktivschutz",
      stay_home: "An Bord",
      panic_on: "Panikalarm",
      panic_off: "Panikalarm beenden",
      heater_start: "Heizung starten",
      heater_stop: "Heizung stoppen",
      zone_on: "Zone überwachen",
      zone_off: "Zone ausnehmen",
      gas_open: "Ventil öffnen",
      gas_close: "Ventil schließen",
    },
    pending: "Warten auf Bestätigung…",
    waiting: "Warten auf das Gerät",
    waitingDetail: "{{command}} · wartet bis {{time}}",
    done: "{{command}}: erledigt",
    failed: "{{command}}: fehlgeschlagen",
    cancelled: "{{command}}: abgebrochen",
    timeout: "Zeit abgelaufen: „{{command}}“ nicht bestätigt",
    timeoutDetail: "Das Gerät kann es trotzdem ausgeführt haben. Es gilt der angezeigte Zustand.",
    unsent: "Zeit abgelaufen: „{{command}}“ nicht gesendet",
    unsentDetail: "Der Befehl hat das Gerät nie erreicht. Es wurde nichts ausgeführt.",
    stopWaiting: "Nicht mehr warten",
    abandoned: "Warten beendet: „{{command}}“ nicht bestätigt",
    unanswered:
      "„{{command}}“ nicht bestätigt: Der Server antwortet nicht. Der Befehl wird nicht wiederholt.",
    rejected: "Das Gerät hat es abgelehnt.",
    ignitionOn: "Schalte zuerst die Zündung aus.",
    openZones: "Nicht alles ist geschlossen",
    openZonesDetail: "Was jetzt offen ist, wird überwacht, sobald es geschlossen wurde.",
    switchMode: "Von „{{from}}“ zu „{{to}}“ wechseln?",
    armAnyway: "Trotzdem scharf schalten",
    offline: "Das Fahrzeug ist offline",
    waitsHours:
      "Der Befehl wartet bis zu {{n}} Stunden auf das Gerät. So lange kannst du ihn abbrechen.",
    waitsMinutes:
      "Der Befehl wartet bis zu {{n}} Minuten auf das Gerät. So lange kannst du ihn abbrechen.",
    queue: "Befehl vormerken",
    batteryDetail: "Die Batterie hat {{battery}}, die Abschaltgrenze liegt bei {{cutoff}}.",
  },
  panic: {
    hold: "Panik · 2 s halten",
    holding: "Weiter halten…",
    question: "Panikalarm auslösen?",
    questionDetail: "Die Sirene ertönt, bis du sie abstellst.",
  },
};
