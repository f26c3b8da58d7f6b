import type { EventTypes } from "./event-type";

export const HEATER_EVENTS = {
  501: { icon: "fire", en: "Heater started", de: "Heizung gestartet" },
  502: { icon: "fire-off", en: "Heater stopped", de: "Heizung gestoppt" },
  503: { icon: "timer-check", en: "Heating time is over", de: "Heizzeit abgelaufen" },
  504: {
    icon: "thermometer-check",
    en: "Target temperature reached",
    de: "Zieltemperatur erreicht",
  },
  505: {
    icon: "gesture-tap-button",
    en: "Heater started at its panel",
    de: "Heizung am Bedienteil gestartet",
  },
  506: { icon: "lock-open-check", en: "Heater lock-out cleared", de: "Heizungssperre aufgehoben" },
  520: { icon: "fire-alert", en: "Heater did not start", de: "Heizung nicht angesprungen" },
  521: { icon: "fire-alert", en: "Heater flame went out", de: "Flamme der Heizung erloschen" },
  522: { icon: "thermometer-alert", en: "Heater overheated", de: "Heizung überhitzt" },
  523: {
    icon: "battery-alert",
    en: "Heater stopped: low voltage",
    de: "Heizung aus: Unterspannung",
  },
  524: { icon: "flash-alert", en: "Heater stopped: high voltage", de: "Heizung aus: Überspannung" },
  525: { icon: "fuel", en: "Heater fuel pump fault", de: "Dosierpumpe der Heizung gestört" },
  526: { icon: "pump", en: "Heater coolant pump fault", de: "Umwälzpumpe der Heizung gestört" },
  527: { icon: "fan-alert", en: "Heater fan fault", de: "Heizungsgebläse gestört" },
  528: { icon: "flash-off", en: "Heater glow plug fault", de: "Glühstift der Heizung gestört" },
  529: { icon: "lock-alert", en: "Heater locked out", de: "Heizung gesperrt" },
  530: { icon: "lan-disconnect", en: "Heater does not answer", de: "Heizung antwortet nicht" },
  531: { icon: "gas-cylinder", en: "Heater stopped by a gas alarm", de: "Heizung aus: Gasalarm" },
} as const satisfies EventTypes;
