import type { EventTypes } from "./event-type";

export const ALARM_EVENTS = {
  101: { icon: "door-open", en: "Door opened while armed", de: "Tür im scharfen Zustand geöffnet" },
  102: {
    icon: "bag-suitcase",
    en: "Trunk opened while armed",
    de: "Heckgarage im scharfen Zustand geöffnet",
  },
  103: {
    icon: "engine",
    en: "Hood opened while armed",
    de: "Motorhaube im scharfen Zustand geöffnet",
  },
  104: {
    icon: "window-open-variant",
    en: "Window opened while armed",
    de: "Fenster im scharfen Zustand geöffnet",
  },
  105: {
    icon: "window-open",
    en: "Sunroof opened while armed",
    de: "Dachluke im scharfen Zustand geöffnet",
  },
  106: { icon: "vector-square", en: "Additional zone triggered", de: "Zusatzzone ausgelöst" },
  107: { icon: "key-alert", en: "Ignition on while armed", de: "Zündung im scharfen Zustand an" },
  108: { icon: "motion-sensor", en: "Movement inside", de: "Bewegung im Innenraum" },
  109: { icon: "glass-fragile", en: "Glass broken", de: "Glasbruch" },
  110: {
    icon: "car-brake-alert",
    en: "Brake pedal pressed while armed",
    de: "Bremspedal im scharfen Zustand betätigt",
  },
  120: { icon: "vibrate", en: "Shock alarm", de: "Erschütterungsalarm" },
  121: { icon: "angle-acute", en: "Tilt or towing alarm", de: "Neigungs- oder Abschleppalarm" },
  130: {
    icon: "power-plug-off",
    en: "Power cut while armed",
    de: "Strom im scharfen Zustand getrennt",
  },
  131: { icon: "shield-alert", en: "Unit tampered with", de: "Gerät manipuliert" },
  132: { icon: "volume-off", en: "Siren wire cut", de: "Sirenenkabel durchtrennt" },
  133: { icon: "signal-off", en: "Mobile signal jammed", de: "Mobilfunk wird gestört" },
  134: { icon: "crosshairs-off", en: "GPS signal jammed", de: "GPS wird gestört" },
  135: { icon: "key-remove", en: "Unknown fob tried", de: "Fremder Handsender benutzt" },
  136: { icon: "dialpad", en: "Wrong code entered repeatedly", de: "Mehrmals falscher Code" },
  150: { icon: "tow-truck", en: "Moved while armed", de: "Im scharfen Zustand bewegt" },
  151: {
    icon: "access-point-off",
    en: "Contact lost while armed",
    de: "Kontakt im scharfen Zustand verloren",
  },
  160: { icon: "vibrate", en: "Light knock warning", de: "Vorwarnung: leichter Stoß", calm: true },
  161: {
    icon: "vibrate",
    en: "Repeated knocks warning",
    de: "Vorwarnung: mehrere Stöße",
    calm: true,
  },
  162: {
    icon: "angle-acute",
    en: "Slight tilt warning",
    de: "Vorwarnung: leichte Neigung",
    calm: true,
  },
  163: {
    icon: "motion-sensor",
    en: "Someone is close by",
    de: "Vorwarnung: Person am Fahrzeug",
    calm: true,
  },
} as const satisfies EventTypes;
