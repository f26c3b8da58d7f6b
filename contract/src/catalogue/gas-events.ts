import type { EventTypes } from "./event-type";

export const GAS_EVENTS = {
  601: { icon: "gas-cylinder", en: "Gas alarm", de: "Gasalarm" },
  602: { icon: "propane-tank", en: "Propane or butane detected", de: "Propan oder Butan erkannt" },
  603: { icon: "molecule-co", en: "Carbon monoxide detected", de: "Kohlenmonoxid erkannt" },
  604: { icon: "sleep", en: "Narcotic gas detected", de: "Narkosegas erkannt" },
  605: { icon: "molecule-co2", en: "Too much carbon dioxide", de: "Zu viel Kohlendioxid" },
  610: { icon: "trending-up", en: "Gas level rising", de: "Gaswert steigt", calm: true },
  611: {
    icon: "check-circle",
    en: "Gas level back to normal",
    de: "Gaswert wieder normal",
    calm: true,
  },
  620: { icon: "valve-open", en: "Gas valve opened", de: "Gasventil geöffnet", calm: true },
  621: { icon: "valve-closed", en: "Gas valve closed", de: "Gasventil geschlossen", calm: true },
  622: {
    icon: "valve-closed",
    en: "Gas valve shut by the alarm",
    de: "Gasventil wegen Alarm geschlossen",
    calm: true,
  },
  630: {
    icon: "pipe-valve",
    en: "Gas valve stuck open",
    de: "Gasventil schließt nicht",
    calm: true,
  },
  631: {
    icon: "pipe-valve",
    en: "Gas valve stuck closed",
    de: "Gasventil öffnet nicht",
    calm: true,
  },
  632: {
    icon: "smoke-detector-alert",
    en: "Gas sensor fault",
    de: "Gassensor gestört",
    calm: true,
  },
  633: {
    icon: "smoke-detector-off",
    en: "Gas sensor disconnected",
    de: "Gassensor getrennt",
    calm: true,
  },
  634: {
    icon: "calendar-alert",
    en: "Gas sensor needs replacing",
    de: "Gassensor muss ersetzt werden",
    calm: true,
  },
  635: {
    icon: "check-circle",
    en: "Gas sensor works again",
    de: "Gassensor wieder bereit",
    calm: true,
  },
} as const satisfies EventTypes;
