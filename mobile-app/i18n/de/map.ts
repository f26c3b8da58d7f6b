import type { map as english } from "../en/map";

export const map: typeof english = {
  map: {
    label: "Karte",
    unavailable: "Position nicht verfügbar",
    unavailableDetail: "Das Gerät braucht freie Sicht zum Himmel, um seine Position zu finden.",
    noMaps: "Diese Version der App kann keine Karten zeigen.",
    locating: "Ort wird gesucht…",
    from: "Position von {{time}}",
    accuracy: "auf {{metres}} genau",
    cluster: "{{n}} Fahrzeuge",
    clusterAlarms: "{{n}} mit Alarm",
    here: "{{n}} Fahrzeuge hier",
    backToMap: "Zurück zur Karte",
    open: "In Karten öffnen",
    noApp: "Es ließ sich keine Karten-App öffnen.",
  },
};
