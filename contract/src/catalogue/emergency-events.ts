import type { EventTypes } from "./event-type";

export const EMERGENCY_EVENTS = {
  701: { icon: "bullhorn", en: "Panic on", de: "Panikalarm an" },
  702: { icon: "bullhorn-outline", en: "Panic off", de: "Panikalarm aus", calm: true },
  703: { icon: "remote", en: "Panic from the fob", de: "Panikalarm vom Handsender" },
  704: { icon: "alarm-light", en: "SOS button pressed", de: "SOS-Taste gedrückt" },
  705: { icon: "account-alert", en: "Disarmed under duress", de: "Unter Zwang entschärft" },
  710: { icon: "car-emergency", en: "Crash detected", de: "Unfall erkannt" },
  711: { icon: "rotate-right", en: "Rollover detected", de: "Überschlag erkannt" },
  712: { icon: "smoke", en: "Smoke detected", de: "Rauch erkannt" },
  713: { icon: "fire-alert", en: "Rapid heat rise inside", de: "Schneller Hitzeanstieg innen" },
  714: { icon: "home-flood", en: "Water on the floor", de: "Wasser im Fahrzeug" },
} as const satisfies EventTypes;
