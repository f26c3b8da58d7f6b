import type { EventTypes } from "./event-type";

export const ENGINE_EVENTS = {
  401: { icon: "key-variant", en: "Ignition on", de: "Zündung an" },
  402: { icon: "key-variant", en: "Ignition off", de: "Zündung aus" },
  403: { icon: "engine", en: "Engine started", de: "Motor gestartet" },
  404: { icon: "engine-off", en: "Engine stopped", de: "Motor abgestellt" },
  405: { icon: "coolant-temperature", en: "Engine overheating", de: "Motor überhitzt" },
  406: { icon: "timer-sand", en: "Idling for a long time", de: "Langer Leerlauf" },
  407: { icon: "car-battery", en: "Alternator not charging", de: "Lichtmaschine lädt nicht" },
  408: { icon: "gas-station", en: "Fuel low", de: "Wenig Kraftstoff" },
  410: { icon: "road-variant", en: "Drive started", de: "Fahrt begonnen" },
  411: { icon: "parking", en: "Drive ended", de: "Fahrt beendet" },
  412: { icon: "speedometer", en: "High speed", de: "Hohe Geschwindigkeit" },
  413: { icon: "car-brake-alert", en: "Harsh braking", de: "Starkes Bremsen" },
  414: { icon: "speedometer", en: "Harsh acceleration", de: "Starkes Beschleunigen" },
  415: { icon: "car-traction-control", en: "Harsh cornering", de: "Scharfe Kurvenfahrt" },
  416: { icon: "door-open", en: "Driving with something open", de: "Fahrt mit offener Zone" },
  417: { icon: "power-plug", en: "Started on shore power", de: "Start mit Landstromkabel" },
  418: { icon: "stairs", en: "Driving with the step out", de: "Fahrt mit ausgefahrener Stufe" },
} as const satisfies EventTypes;
