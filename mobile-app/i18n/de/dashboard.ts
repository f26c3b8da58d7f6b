import type { dashboard as english } from "../en/dashboard";

export const dashboard: typeof english = {
  modes: {
    title: "Was die Modi tun",
    names: {
      disarmed: "Unscharf",
      armed: "Scharf",
      active_security: "Aktivschutz",
      stay_home: "An Bord",
    },
    was: {
      disarmed: "war unscharf",
      armed: "war scharf",
      active_security: "war im Aktivschutz",
      stay_home: "war im An-Bord-Modus",
    },
    lines: {
      armed:
        "Überwacht Öffnungen, Erschütterung und Neigung. Meldet 10 Minuten Funkstille oder {{distance}} Bewegung.",
      active_security:
        "Wie „Scharf“, meldet aber schon 90 Sekunden Funkstille oder {{distance}} Bewegung.",
      stay_home:
        "Zum Schlafen im Fahrzeug: überwacht die Öffnungen, ohne Erschütterung und Neigung.",
    },
    trackerLines: {
      armed:
        "Überwacht angeschlossene Öffnungen und die Zündung. Meldet Abschleppen, 10 Minuten Funkstille oder {{distance}} Bewegung.",
      armedWithoutZones:
        "Meldet Zündung, Abschleppen, 10 Minuten Funkstille oder {{distance}} Bewegung.",
      stay_home: "Zum Schlafen im Fahrzeug: wie „Scharf“, ohne den Abschleppsensor.",
      move: "Meldet {{distance}} Bewegung.",
    },
    isOn: "{{mode}} ist an",
    switchToArmed: "Zu „Scharf“ wechseln",
  },
  status: {
    alarm: "Alarm",
    panic: "Panikalarm",
    gas: "Gasalarm",
    gasAdvice:
      "Alle sofort raus! Türen offen lassen, keine Flammen, keine Schalter. Wähle draußen den Notruf.",
    offline: "Offline",
    contactLost: "Kein Kontakt",
    unconfirmed: "Nicht aktuell",
    "new": "Noch keine Meldung",
    newDetail: "Das Gerät meldet sich, sobald es Strom und Empfang hat.",
    positionOnly: "Nur Position",
    allClosed: "Alles zu",
    zoneOpen: "{{zone}} offen",
    zoneUnknown: "{{zone}} unbekannt",
    zonesOpen: "{{n}} Zonen nicht zu",
    seen: "{{age}} gemeldet",
    signal: "Mobilfunk {{gsm}} von 5, {{sats}} GPS-Satelliten",
  },
  sensors: {
    title: "Sensoren",
    batteryV: "Batterie",
    engineTempC: "Motor",
    interiorTempC: "Innen",
    outsideTempC: "Außen",
    mode: "Modus",
    ignition: "Zündung",
    gsm: "Mobilfunk",
    gps: "GPS-Satelliten",
  },
};
