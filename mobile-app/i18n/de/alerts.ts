import type { alerts as english } from "../en/alerts";

export const alerts: typeof english = {
  alerts: {
    reaches: "Mitteilungen sind an",
    checking: "Mitteilungen werden geprüft…",
    denied: "Mitteilungen sind aus",
    unreached: "Bei geschlossener App kommen keine Alarme an",
    why: {
      reaches: "Alarme erreichen dieses Telefon auch bei geschlossener App.",
      checking: "Das dauert einen Moment.",
      denied: "Du erfährst von keinem Alarm.",
      no_token: "Dieses Telefon ließ sich nicht für Push einrichten.",
      no_relay: "Der Server ist nicht für Push eingerichtet.",
      unregistered: "Der Server hat dieses Telefon noch nicht bestätigt.",
    },
    openSettings: "Einstellungen",
    channels: {
      urgent: "Alarme, Gas und Notfälle",
      routine: "Andere Ereignisse",
      silent: "Leise Ereignisse",
    },
  },
};
