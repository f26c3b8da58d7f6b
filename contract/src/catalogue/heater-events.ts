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
  540: {
    icon: "timer-off-outline",
    en: "Heater timer skipped: the vehicle is offline",
    de: "Heiztimer ausgelassen: Fahrzeug offline",
  },
  541: {
    icon: "timer-off-outline",
    en: "Heater timer skipped: battery too low",
    de: "Heiztimer ausgelassen: Batterie zu schwach",
  },
  542: {
    icon: "timer-off-outline",
    en: "Heater timer skipped: gas alarm",
    de: "Heiztimer ausgelassen: Gasalarm",
  },
  543: {
    icon: "timer-off-outline",
    en: "Heater timer skipped: on a ferry",
    de: "Heiztimer ausgelassen: auf der Fähre",
  },
  544: {
    icon: "timer-off-outline",
    en: "Heater timer skipped: in the workshop",
    de: "Heiztimer ausgelassen: in der Werkstatt",
  },
  545: {
    icon: "timer-off-outline",
    en: "Heater timer skipped: the heater has a fault",
    de: "Heiztimer ausgelassen: Heizung gestört",
  },
  546: {
    icon: "timer-off-outline",
    en: "Heater timer skipped: the vehicle has moved",
    de: "Heiztimer ausgelassen: Fahrzeug steht woanders",
  },
  547: {
    icon: "timer-off-outline",
    en: "Heater timer skipped: position unknown",
    de: "Heiztimer ausgelassen: Position unbekannt",
  },
  548: {
    icon: "timer-off-outline",
    en: "Heater timer skipped: no heater is fitted",
    de: "Heiztimer ausgelassen: keine Heizung eingebaut",
  },
  549: {
    icon: "timer-off-outline",
    en: "Heater timer skipped: already heating",
    de: "Heiztimer ausgelassen: Heizung läuft schon",
  },
  550: {
    icon: "timer-off-outline",
    en: "Heater timer skipped: another command came first",
    de: "Heiztimer ausgelassen: anderer Befehl hatte Vorrang",
  },
  551: {
    icon: "timer-off-outline",
    en: "Heater timer skipped: the service was down",
    de: "Heiztimer ausgelassen: Dienst war ausgefallen",
  },
  552: {
    icon: "timer-alert-outline",
    en: "Heater timer: the unit refused the start",
    de: "Heiztimer: Gerät hat den Start abgelehnt",
  },
  553: {
    icon: "timer-alert-outline",
    en: "Heater timer: the start was not confirmed",
    de: "Heiztimer: Start nicht bestätigt",
  },
} as const satisfies EventTypes;
